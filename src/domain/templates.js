const POLICE_FIELDS = [
  {
    name: "specialistsOnScene",
    section: "encounter",
    label: "Specialists on scene",
    isMultiple: true,
    choices: {
      cit_officer: { label: "CIT officer" },
      co_responder: { label: "Co-responder" },
      mobile_crisis_team: { label: "Mobile crisis team" },
    },
  },
  {
    name: "weaponType",
    section: "risk",
    label: "Weapon",
    choices: {
      none: { label: "None" },
      firearm: { label: "Firearm" },
      knife: { label: "Knife" },
      other: { label: "Other" },
    },
  },
  {
    name: "arrestableOffense",
    section: "disposition",
    label: "Arrestable offense",
    choices: {
      none: { label: "None" },
      misdemeanor: { label: "Misdemeanor" },
      felony: { label: "Felony" },
    },
  },
  {
    name: "forceLevel",
    section: "disposition",
    label: "Force used",
    choices: {
      none: { label: "None" },
      handcuffs: { label: "Handcuffs" },
      reportable_force: { label: "Reportable force" },
    },
  },
  {
    name: "commitmentType",
    section: "disposition",
    label: "Commitment",
    choices: {
      none: { label: "None" },
      voluntary: { label: "Voluntary" },
      involuntary: { label: "Involuntary" },
    },
  },
];

const FIRE_FIELDS = [
  {
    name: "incidentType",
    section: "encounter",
    label: "Incident type",
    choices: {
      behavioral: { label: "Behavioral" },
      overdose: { label: "Overdose" },
      altered_mental_status: { label: "Altered mental status" },
      welfare_check: { label: "Welfare check" },
      lift_assist: { label: "Lift assist" },
      other: { label: "Other" },
    },
  },
  {
    name: "responsivenessLevel",
    section: "risk",
    label: "Responsiveness",
    choices: {
      alert: { label: "Alert" },
      verbal: { label: "To voice" },
      painful: { label: "To pain" },
      unresponsive: { label: "Unresponsive" },
    },
  },
  {
    name: "naloxoneResponse",
    section: "risk",
    label: "Response to naloxone",
    choices: {
      not_administered: { label: "Not given" },
      improved: { label: "Improved" },
      unchanged: { label: "Unchanged" },
      worse: { label: "Worse" },
    },
  },
  {
    name: "transportDestination",
    section: "disposition",
    label: "Transport destination",
    choices: {
      none: { label: "None" },
      emergency_department: { label: "Emergency department" },
      mental_health_facility: { label: "Mental health facility" },
      substance_use_facility: { label: "Substance use facility" },
      other: { label: "Other" },
    },
  },
];

/** Each discipline's optional assessment fields, which a case stores under `detailsKey`. */
export const TEMPLATES = {
  police: {
    detailsKey: "policeDetails",
    diversionDescription: "instead of arrest",
    fields: POLICE_FIELDS,
  },
  fire: {
    detailsKey: "fireDetails",
    diversionDescription: "instead of the emergency room",
    fields: FIRE_FIELDS,
  },
};

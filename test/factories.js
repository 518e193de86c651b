import { randomUUID } from "node:crypto";

export const PASSWORD = "correct horse battery";
export const VERIFICATION_CODE = "123456";

const AGENCY_ID = "a0000000-0000-4000-8000-000000000000";
const POLICE_TEAM = {
  teamId: "b0000000-0000-4000-8000-000000000001",
  teamName: "North Precinct",
  discipline: "police",
};
const FIRE_TEAM = {
  teamId: "b0000000-0000-4000-8000-000000000002",
  teamName: "Station 4",
  discipline: "fire",
};

const getCurrentTimestamp = () => new Date().toISOString();

function buildProfile(overrides) {
  return {
    id: randomUUID(),
    agencyId: AGENCY_ID,
    agencyName: "Riverton Public Safety",
    timeZone: "America/Chicago",
    teamId: null,
    teamName: null,
    role: "responder",
    discipline: null,
    displayName: "Dana Okafor",
    email: "police@example.org",
    phone: "+15555550100",
    mfaEnabled: true,
    active: true,
    ...overrides,
  };
}

/** The users of the fake API. */
export const PROFILES = {
  police: buildProfile(POLICE_TEAM),
  fire: buildProfile({
    ...FIRE_TEAM,
    displayName: "Luis Ortega",
    email: "fire@example.org",
  }),
  coordinator: buildProfile({
    role: "coordinator",
    displayName: "Priya Nair",
    email: "coordinator@example.org",
  }),
  admin: buildProfile({
    role: "admin",
    displayName: "Morgan Lee",
    email: "admin@example.org",
  }),
};

/** Builds the argument of `drafts.submitDraft`. */
export function buildAssessment(overrides) {
  return {
    id: randomUUID(),
    discipline: "police",
    encounterAt: getCurrentTimestamp(),
    lat: 44.05207,
    lng: -123.08675,
    locationNote: "5th Ave underpass",
    incidentNumber: null,
    subjectName: null,
    subjectAgeRange: "unknown",
    subjectContact: null,
    consent: true,
    riskSuicide: 1,
    riskViolence: 0,
    riskMedical: 0,
    needs: ["mental_health"],
    disposition: "diverted",
    narrative: "Agreed to talk to the crisis team.",
    ...overrides,
  };
}

/** Builds a complete draft. `overrides.values` is merged into its values. */
export function buildDraft({ values: valueOverrides, ...overrides } = {}) {
  const { id, discipline, ...values } = buildAssessment(valueOverrides);
  return { id, discipline, values, ...overrides };
}

export function buildCase(overrides) {
  const timestamp = getCurrentTimestamp();
  return {
    ...buildAssessment(),
    ...POLICE_TEAM,
    agencyId: AGENCY_ID,
    createdBy: PROFILES.police.id,
    createdByName: PROFILES.police.displayName,
    status: "submitted",
    queuedAt: timestamp,
    submittedAt: timestamp,
    resolvedAt: null,
    endedAt: null,
    updatedAt: timestamp,
    version: 1,
    referrals: [],
    statusEvents: [],
    addenda: [],
    ...overrides,
  };
}

export function buildCaseSummary(overrides) {
  const {
    id,
    status,
    submittedAt,
    riskSuicide,
    riskViolence,
    riskMedical,
    needs,
    disposition,
    version,
  } = buildCase();
  return {
    ...POLICE_TEAM,
    id,
    status,
    submittedAt,
    riskSuicide,
    riskViolence,
    riskMedical,
    needs,
    disposition,
    version,
    ...overrides,
  };
}

export function buildService(overrides) {
  return {
    id: randomUUID(),
    agencyId: AGENCY_ID,
    name: "Eastside Crisis Center",
    categories: ["mental_health"],
    phone: "555-0142",
    hours: "Open 24 hours",
    address: "12 Mill Street",
    active: true,
    ...overrides,
  };
}

export function buildReferral(overrides) {
  const service = buildService();
  return {
    id: randomUUID(),
    caseId: randomUUID(),
    serviceId: service.id,
    serviceName: service.name,
    servicePhone: service.phone,
    note: "",
    outcome: "pending",
    updatedAt: getCurrentTimestamp(),
    ...overrides,
  };
}

function buildCaseEntry(author) {
  return {
    id: randomUUID(),
    caseId: randomUUID(),
    byUserId: author.id,
    byUserName: author.displayName,
    at: getCurrentTimestamp(),
  };
}

export function buildStatusEvent(overrides) {
  return {
    ...buildCaseEntry(PROFILES.coordinator),
    from: "submitted",
    to: "under_review",
    note: "",
    ...overrides,
  };
}

export function buildAddendum(overrides) {
  return {
    ...buildCaseEntry(PROFILES.police),
    text: "Her sister will pick her up.",
    ...overrides,
  };
}

export function buildNotification(overrides) {
  return {
    id: randomUUID(),
    caseId: randomUUID(),
    status: "referred",
    at: getCurrentTimestamp(),
    readAt: null,
    ...overrides,
  };
}

export const LONG_NARRATIVE =
  "He was calm after ten minutes and asked for somewhere to stay tonight. "
    .repeat(60)
    .slice(0, 3999)
    .concat(".");

export const LONG_CASE = {
  locationNote:
    "Under the Fifth Avenue overpass, north side, behind the transit maintenance yard",
  incidentNumber: "27-000412",
  subjectName: "Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh",
  subjectContact: "+15415550188",
  riskSuicide: 3,
  riskViolence: 2,
  needs: ["mental_health", "substance_use", "housing", "medical", "food"],
  narrative: LONG_NARRATIVE,
  policeDetails: {
    specialistsOnScene: ["cit_officer", "mobile_crisis_team"],
    weaponType: "knife",
    arrestableOffense: "misdemeanor",
    forceLevel: "none",
    commitmentType: "voluntary",
  },
};

export const LONG_SERVICE = {
  name: "Greater Willamette Valley Behavioral Health and Family Stabilization Services",
  categories: ["mental_health", "substance_use", "housing", "medical"],
  phone: "(541) 555-0120 ext. 204 (Intake); (800) 555-0121 (After hours); 988",
  hours:
    "Monday to Thursday, 8 AM to 7 PM. Friday, 8 AM to noon. Walk-in assessments on the first and third Saturday of each month. Closed on public holidays.",
  address:
    "Building C, Suite 2400, 18250 Northeast Martin Luther King Jr. Boulevard, Riverton",
};

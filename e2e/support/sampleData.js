import { randomUUID } from "node:crypto";

/** One more service than a case can be referred to. */
export const SERVICES = [
  {
    name: "Eastside Crisis Center",
    categories: ["mental_health"],
    phone: "(541) 555-0110",
    hours: "Open 24 hours",
    address: "410 East Broadway",
  },
  {
    name: "Mill Street Shelter",
    categories: ["housing", "food"],
    phone: "(541) 555-0111",
    hours: "Intake 6 PM to 2 AM",
    address: "88 Mill Street",
  },
  {
    name: "County Mobile Crisis Team",
    categories: ["mental_health"],
    phone: "988",
    hours: "Daily, 8 AM to midnight",
  },
  {
    name: "Riverbend Sobering Center",
    categories: ["substance_use", "medical"],
    phone: "(541) 555-0113",
    hours: "Open 24 hours",
    address: "2150 River Road",
  },
  {
    name: "Harbor Community Clinic",
    categories: ["medical", "mental_health"],
    phone: "(541) 555-0114 ext. 2",
    hours: "Weekdays, 8 AM to 6 PM",
    address: "19 Harbor Avenue",
  },
  {
    name: "Northside Food Pantry",
    categories: ["food", "other"],
    phone: "(541) 555-0115",
    hours: "Tuesday and Friday, 10 AM to 4 PM",
    address: "702 North Alder Street",
  },
];

/** Returns a valid assessment; `fields` must hold its `discipline`. */
export function buildCasePayload(fields) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    queuedAt: now,
    encounterAt: now,
    lat: 44.05207,
    lng: -123.08675,
    locationNote: "Library, east door",
    subjectName: "Jordan Ellis",
    subjectAgeRange: "25_34",
    consent: true,
    riskSuicide: 2,
    riskViolence: 0,
    riskMedical: 1,
    needs: ["mental_health", "housing"],
    disposition: "diverted",
    narrative:
      "Staff called about a person in distress. Calm after a short talk, and agreed to see a counselor today.",
    ...fields,
  };
}

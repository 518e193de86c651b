import { buildService } from "../../test/factories";

import { filterServicesByNeeds, searchServices } from "./serviceSearch";

const clinic = buildService({
  name: "Clínica del Valle",
  categories: ["medical"],
  address: "4 Shelter Bay Road",
});
const shelter = buildService({
  name: "Mill Street Shelter",
  categories: ["housing", "food"],
  address: "88 Mill Street",
});
const services = [clinic, shelter];

// The search yields through timers with no delay.
beforeEach(() => jest.useRealTimers());

test.each([
  ["a typing error", "mill sheltr", [shelter]],
  ["words in another order", "shelter mill", [shelter]],
  ["no diacritics", "clinica", [clinic]],
  ["a need", "housing", [shelter]],
  ["an address", "bay road", [clinic]],
  ["no match", "dentist", []],
])("answers a query with %s", async (_, query, expectedServices) => {
  expect(await searchServices(services, query)).toEqual(expectedServices);
});

test("ranks a name above an address across a large directory", async () => {
  const others = Array.from({ length: 120 }, () => buildService());

  const matches = await searchServices([clinic, ...others, shelter], "shelter");

  expect(matches).toEqual([shelter, clinic]);
});

test("stops searching when the signal aborts", async () => {
  const controller = new AbortController();

  const search = searchServices(services, "shelter", controller.signal);
  controller.abort();

  expect(await search).toEqual([]);
});

test.each([
  [[], services],
  [["food"], [shelter]],
  [["food", "medical"], services],
  [["other"], []],
])("filters by the needs %j", (needs, expectedServices) => {
  expect(filterServicesByNeeds(services, needs)).toEqual(expectedServices);
});

import { buildCase } from "../../../test/factories";

import { filterCases } from "./filterCases";

const openCase = buildCase({
  id: "7f3a91c2-0000-4000-8000-000000000000",
  locationNote: "Harbor Park",
  incidentNumber: "P27-0412",
  subjectName: "Jordan Ellis",
});
const resolvedCase = buildCase({ status: "resolved", needs: ["housing"] });
const queuedCase = buildCase({ status: "queued", isPending: true });
const cases = [openCase, resolvedCase, queuedCase];

test.each([
  ["all", cases],
  ["open", [openCase, queuedCase]],
  ["ended", [resolvedCase]],
  ["unsynced", [queuedCase]],
])("applies the filter %s", (filterName, expectedCases) => {
  expect(filterCases(cases, { filterName, query: "" })).toEqual(expectedCases);
});

test.each([
  ["park HARBOR", [openCase]],
  ["7F3A-91C2", [openCase]],
  ["7f3a91c2", [openCase]],
  ["P27-0412", [openCase]],
  ["housing", [resolvedCase]],
  ["Jordan", []],
])("searches for %j", (query, expectedCases) => {
  expect(filterCases(cases, { filterName: "all", query })).toEqual(
    expectedCases,
  );
});

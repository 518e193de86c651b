import { formatQueueCount, isWaiting, listHighestRisks } from "./queue";

test.each([
  ["submitted", "2027-01-09T12:00:00Z", false],
  ["submitted", "2027-01-09T12:01:00Z", true],
  ["under_review", "2027-01-20T12:00:00Z", false],
])("status=%s at now=%s has isWaiting=%s", (status, now, expected) => {
  const summary = { status, submittedAt: "2027-01-08T12:00:00Z" };

  expect(isWaiting(summary, Date.parse(now))).toBe(expected);
});

test.each([
  [[1, 1, 0], []],
  [[2, 1, 0], ["Moderate suicide risk"]],
  [
    [2, 3, 3],
    ["High violence risk", "High medical risk"],
  ],
])("lists the scores %j as %j", (scores, expectedLabels) => {
  const [riskSuicide, riskViolence, riskMedical] = scores;

  const risks = listHighestRisks({ riskSuicide, riskViolence, riskMedical });

  expect(risks.map(({ label }) => label)).toEqual(expectedLabels);
});

test("marks a count that reached the server's limit", () => {
  expect([999, 1000].map(formatQueueCount)).toEqual(["999", "1,000+"]);
});

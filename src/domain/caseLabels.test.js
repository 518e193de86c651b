import { formatCaseNumber, formatCaseTitle } from "./caseLabels";

test("derives the case number from the first 8 hex digits of the ID", () => {
  expect(formatCaseNumber("7f3a91c2-0000-4000-8000-000000000000")).toBe(
    "7F3A-91C2",
  );
});

test("titles a case by its location note", () => {
  expect(
    formatCaseTitle({ locationNote: "Harbor Park", needs: ["food"] }),
  ).toBe("Harbor Park");
});

test("titles a case without a location note by its needs", () => {
  expect(
    formatCaseTitle({ locationNote: " ", needs: ["housing", "food"] }),
  ).toBe("Housing, Food");
});

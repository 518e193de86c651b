import { formatPhoneSummary, parseDialTargets } from "./dialTargets";

test.each([
  ["(206) 555-0142", ["2065550142"]],
  ["(20 6) 555- 0142", ["2065550142"]],
  ["206/555-0142", ["2065550142"]],
  ["555-0142", ["5550142"]],
  ["+1 206.555.0142", ["+12065550142"]],
  ["+44 20 7946 0958", ["+442079460958"]],
  ["+4520123456", ["+4520123456"]],
  ["1-800-555-TALK (8255)", ["18005558255"]],
  ["Call or text 988", ["988"]],
  ["Dial 2-1-1", ["211"]],
  ["(206) 555-0142 ext. 12", ["2065550142,12"]],
  ["206-555-0142, x 040", ["2065550142,040"]],
  ["(800) 555-0142 24/7 hotline", ["8005550142"]],
  ["(800) 555-0142 24 hour line", ["8005550142"]],
  ["988 or 1-800-555-0142", ["988", "18005550142"]],
  ["(206) 555-0142/(206) 555-0177", ["2065550142", "2065550177"]],
  ["555-0142 555-0177", ["5550142", "5550177"]],
  ["Intake-206-555-0142", ["2065550142"]],
  ["555-0142; 555 0142", ["5550142"]],
  ["(206) 555-0142/Fax: (206) 555-0177", ["2065550142"]],
  ["(206) 555-0142 fax (206) 555-0177", ["2065550142"]],
  ["(206) 555-0142; (206) 555-0177 (fax)", ["2065550142"]],
  ["(206) 555-014", []],
  ["(206) 911-014", []],
  ["Text HOME to 741741", []],
  ["Walk-in only", []],
  ["", []],
])("parses %j as %j", (phoneText, expectedNumbers) => {
  expect(parseDialTargets(phoneText).map(({ url }) => url)).toEqual(
    expectedNumbers.map((number) => `tel:${number}`),
  );
});

test("describes each number with the words of its entry", () => {
  const targets = parseDialTargets(
    "Intake: (206) 555-0142 ext. 2; (206) 555-0177 (After hours)",
  );

  expect(targets).toMatchObject([
    { label: "(206) 555-0142 ext. 2", description: "Intake" },
    { label: "(206) 555-0177", description: "After hours" },
  ]);
});

test.each([
  ["Call or text 988", "Call or text 988"],
  ["555-0142 (Intake); 555-0177; 988", "555-0142 and 2 more"],
])("summarizes %j as %j", (phoneText, expectedSummary) => {
  expect(formatPhoneSummary(phoneText)).toBe(expectedSummary);
});

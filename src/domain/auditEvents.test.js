import { readFileSync } from "node:fs";

import { describeAuditEntry } from "./auditEvents";

const ENTRY = {
  caseId: "7f3a91c2-0000-4000-8000-000000000000",
  caseIds: ["a", "b"],
  targetName: "Tom Becker",
};

function readEventTypes() {
  const apiTypes = readFileSync(
    require.resolve("../network/apiTypes.d.ts"),
    "utf8",
  );
  return /AuditEventType:([^;]+);/.exec(apiTypes)[1].match(/\w+/g);
}

test.each([
  ["case_viewed", "Viewed case 7F3A-91C2"],
  ["queue_listed", "Listed 2 cases in the queue"],
  ["user_deactivated", "Deactivated Tom Becker"],
  ["added_in_a_later_release", "Other activity"],
])("describes %s as %s", (eventType, expected) => {
  expect(describeAuditEntry({ ...ENTRY, eventType })).toBe(expected);
});

test.each(readEventTypes())(
  "has wording for the API's event type %s",
  (eventType) => {
    expect(describeAuditEntry({ ...ENTRY, eventType })).not.toBe(
      "Other activity",
    );
  },
);

import {
  buildAddendum,
  buildAssessment,
  buildCase,
  buildCaseSummary,
  PROFILES,
} from "../../test/factories";
import { applyPendingChanges, updateSummary } from "./pendingChanges";

const user = PROFILES.police;
const buildItem = (entity, payload, overrides) => ({
  id: "item-1",
  entity,
  payload,
  ...overrides,
});
const buildStatusItem = (from, to) => buildItem("status_event", { from, to });

describe("applyPendingChanges", () => {
  test("derives a queued case with every field of a submitted one", () => {
    const payload = { ...buildAssessment(), queuedAt: "2027-01-05T10:00:00Z" };

    const caseRecord = applyPendingChanges(
      undefined,
      [buildItem("case", payload)],
      user,
    );

    expect(caseRecord).toMatchObject({
      ...payload,
      status: "queued",
      isPending: true,
    });
    expect(Object.keys(caseRecord)).toEqual(
      expect.arrayContaining(Object.keys(buildCase())),
    );
  });

  test("returns null for changes to a case that is not on the phone", () => {
    expect(
      applyPendingChanges(undefined, [buildItem("addendum", {})], user),
    ).toBeNull();
  });

  test("applies consecutive status changes in order", () => {
    const items = [
      buildStatusItem("submitted", "under_review"),
      buildStatusItem("under_review", "referred"),
    ];

    expect(applyPendingChanges(buildCase(), items, user)).toMatchObject({
      status: "referred",
      statusEvents: [{ to: "under_review" }, { to: "referred" }],
    });
  });

  test("shows the server's status over a change from an outdated one", () => {
    const items = [buildStatusItem("under_review", "referred")];

    expect(
      applyPendingChanges(buildCase({ status: "resolved" }), items, user)
        .status,
    ).toBe("resolved");
  });

  test("applies an outcome to an unsent referral", () => {
    const items = [
      buildItem("referral", { id: "referral-1" }, { serviceName: "Shelter" }),
      buildItem("referral_outcome", {
        referralId: "referral-1",
        from: "pending",
        to: "accepted",
      }),
    ];

    expect(
      applyPendingChanges(buildCase(), items, user).referrals,
    ).toMatchObject([{ serviceName: "Shelter", outcome: "accepted" }]);
  });

  test("does not repeat an addendum that the server's copy already has", () => {
    const addendum = buildAddendum();

    const caseRecord = applyPendingChanges(
      buildCase({ addenda: [addendum] }),
      [buildItem("addendum", addendum)],
      user,
    );

    expect(caseRecord.addenda).toEqual([addendum]);
  });

  test("flags the case and leaves out a rejected referral", () => {
    const items = [
      buildItem("referral", {}, { isRejected: true, isFlagged: true }),
    ];

    expect(applyPendingChanges(buildCase(), items, user)).toMatchObject({
      isFlagged: true,
      referrals: [],
    });
  });
});

describe("updateSummary", () => {
  const summary = buildCaseSummary({ status: "under_review", version: 2 });

  test.each([
    [
      "a newer copy",
      buildCase({ status: "referred", version: 3 }),
      [],
      "referred",
    ],
    [
      "an older copy",
      buildCase({ status: "submitted", version: 1 }),
      [],
      "under_review",
    ],
    [
      "an unsent change",
      undefined,
      [buildStatusItem("under_review", "referred")],
      "referred",
    ],
  ])(
    "returns the latest status given %s",
    (_, serverCopy, items, expectedStatus) => {
      expect(updateSummary(summary, serverCopy, items).status).toBe(
        expectedStatus,
      );
    },
  );
});

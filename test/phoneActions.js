import { buildAssessment } from "./factories";
import { buildErrorBody } from "./fakeApi/responses";

export const HOUR_MS = 60 * 60_000;

/** Moves the phone's wall clock without running any timer. */
export function shiftWallClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}

/** Submits an assessment, waits for the sync that this starts, and returns the case ID. */
export async function submitCase(phone, overrides) {
  const assessment = buildAssessment(overrides);
  const { drafts, sync } = phone.userData;
  await drafts.submitDraft(assessment);
  await sync.requestSync();
  return assessment.id;
}

/** Lets the 12 hours of the session pass. */
export async function expireSession(phone) {
  shiftWallClock(12 * HOUR_MS);
  await phone.runtime.session.checkExpiry();
}

export async function reconnectPhone(phone) {
  phone.setOnline(true);
  await phone.syncNow();
}

/** Makes the API answer each outbox item that matches `isTarget` with `status` and the error `code`. */
export function forceItemResult(
  phone,
  { status, code },
  isTarget = () => true,
) {
  phone.api.state.getForcedResult = (item) =>
    isTarget(item) ? { status, error: buildErrorBody(code) } : null;
}

export const REJECTED = { status: "rejected", code: "validation_failed" };
export const FAILED = { status: "failed", code: "internal_error" };

export function acceptAllItems(phone) {
  phone.api.state.getForcedResult = () => null;
}

export function getBatchSizes(phone) {
  return phone.api
    .getRequests("POST /outbox")
    .map(({ body }) => body.items.length);
}

/** Returns the raw storage keys of a collection, for all users. */
export function getStoredKeys(phone, collectionName) {
  const keys = [...phone.device.controls.getState().keyValueItems.keys()];
  return keys.filter((key) => key.includes(`/${collectionName}/`));
}

export function getStoredAccount(phone) {
  return JSON.parse(
    phone.device.controls.getState().secureItems.get("v1.account"),
  );
}

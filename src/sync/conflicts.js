import { fetchCase, isCaseUnavailableError } from "./fetchCase";

const CURRENT_VALUE_GETTERS = {
  status_event: (serverCopy) => serverCopy.status,
  referral_outcome: (serverCopy, { referralId }) =>
    serverCopy.referrals.find(({ id }) => id === referralId).outcome,
};

/** Reports whether the server rejected `item` because its `from` value is no longer current. */
export function isConflict(item, result) {
  return (
    result.status === "rejected" &&
    result.error.code === "conflict" &&
    item.entity in CURRENT_VALUE_GETTERS
  );
}

/** Stores the server's value and a notice for the user, then drops `item`. After a failure, the next attempt repeats all three. */
export async function resolveConflict(context, item) {
  const { id, caseId, entity, payload } = item;
  try {
    const serverCopy = await fetchCase(context, caseId);
    const currentValue = CURRENT_VALUE_GETTERS[entity](serverCopy, payload);
    await context.conflicts.saveRecord({
      id,
      caseId,
      entity,
      attemptedValue: payload.to,
      currentValue,
    });
  } catch (error) {
    if (!isCaseUnavailableError(error)) throw error;
  }
  await context.outbox.deleteRecords([id]);
}

import { DAY_MS } from "~/domain/clock";

const ENDED_CASE_RETENTION_MS = 30 * DAY_MS;
const COORDINATOR_CACHE_RETENTION_MS = DAY_MS;

/** Deletes the downloaded copies of `caseIds` and their notifications. Their outbox items stay. */
export async function deleteCases({ cases, inbox }, caseIds) {
  if (caseIds.length === 0) return;
  await inbox.deleteCaseNotifications(caseIds);
  await cases.deleteRecords(caseIds);
}

/** Deletes the downloads whose retention period is over. Needs no connection. */
export async function applyRetention(context) {
  const { role, cases, offlineCopies, metadata, clock } = context;
  const now = clock.getTime();
  const serverTime = now + metadata.getSyncState().clockOffsetMs;

  // The absolute age also expires a copy that was fetched before the clock was set back.
  const isCacheExpired = ({ fetchedAt }) =>
    role === "coordinator" &&
    Math.abs(now - fetchedAt) >= COORDINATOR_CACHE_RETENTION_MS;
  const isCaseExpired = ({ serverCopy: { endedAt } }) =>
    endedAt !== null &&
    serverTime - Date.parse(endedAt) >= ENDED_CASE_RETENTION_MS;
  const getIds = (records) => records.map(({ id }) => id);

  const expiredCases = cases
    .getRecords()
    .filter((record) => isCaseExpired(record) || isCacheExpired(record));
  await deleteCases(context, getIds(expiredCases));
  if (role === "coordinator" && cases.getState().isLoaded) {
    // An unreadable copy has no known age, and a coordinator's sync never replaces it.
    await cases.deleteRecords(cases.getUnloadedIds());
  }
  await offlineCopies.deleteRecords(
    getIds(offlineCopies.getRecords().filter(isCacheExpired)),
  );
}

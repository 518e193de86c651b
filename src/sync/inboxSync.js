import { formatCaseNumber } from "~/domain/caseLabels";
import { splitIntoChunks } from "~/domain/chunks";

const MAX_NOTIFICATION_COUNT = 1000;
const FIRST_PAGE_SIZE = 20;
const MAX_REQUEST_SIZE = 200;

async function sendReadMarks({ api, inbox }) {
  for (const ids of splitIntoChunks(
    inbox.getInbox().unsentReadIds,
    MAX_REQUEST_SIZE,
  )) {
    await api.POST("/notifications/read", { body: { ids } });
    await inbox.acknowledgeReadMarks(ids);
  }
}

/** Resolves with the newest entries. Paging stops once the `storedEntries` supply the remainder. */
async function fetchEntries(api, storedEntries) {
  const entries = [];
  let query = { limit: FIRST_PAGE_SIZE };
  while (entries.length < MAX_NOTIFICATION_COUNT) {
    const page = await api.GET("/notifications", { params: { query } });
    entries.push(...page.items);
    if (page.nextCursor === null) break;

    const overlapIndex = storedEntries.findIndex(
      ({ id }) => id === entries.at(-1).id,
    );
    const mergedEntries = [
      ...entries,
      ...storedEntries.slice(overlapIndex + 1),
    ];
    // A surplus of unread entries means that some stored ones were read on another phone.
    const unreadCount = mergedEntries.filter(
      ({ readAt }) => readAt === null,
    ).length;
    if (overlapIndex >= 0 && unreadCount <= page.unreadCount) {
      return mergedEntries;
    }
    query = { limit: MAX_REQUEST_SIZE, cursor: page.nextCursor };
  }
  return entries;
}

async function presentEntries({ device, preferences, userId }, entries) {
  if (!preferences.getState().areNotificationsEnabled) return;
  const isInForeground = device.appState.getState() !== "background";
  // The inbox holds the entries whether or not the OS displays them.
  await Promise.allSettled(
    entries
      .filter(
        ({ status, readAt }) =>
          readAt === null && !(status === "submitted" && isInForeground),
      )
      .reverse()
      .map(({ id, caseId }) =>
        device.notifications.presentNotification({
          id,
          title: "Case updated",
          body: `Case ${formatCaseNumber(caseId)} was updated.`,
          data: { caseId, userId },
        }),
      ),
  );
}

/**
 * Sends read marks, then downloads and presents new entries. Every entry comes with a case change,
 * so there is nothing to download while `syncCursor` is unchanged.
 */
export async function syncInbox(context, syncCursor) {
  const { api, inbox } = context;
  await sendReadMarks(context);
  const storedInbox = inbox.getInbox();
  if (storedInbox.syncCursor === syncCursor) return;

  const entries = (await fetchEntries(api, storedInbox.entries)).slice(
    0,
    MAX_NOTIFICATION_COUNT,
  );
  await inbox.replaceEntries(entries, syncCursor);

  const isFirstDownload = storedInbox.syncCursor === null;
  if (isFirstDownload) return;
  const storedIds = new Set(storedInbox.entries.map(({ id }) => id));
  await presentEntries(
    context,
    entries.filter(({ id }) => !storedIds.has(id)),
  );
}

import { isCaseChange } from "~/domain/outboxItems";
import { ignoreStorageError } from "~/storage/StorageError";
import { applyRetention } from "~/sync/retention";
import { createSyncEngine } from "~/sync/syncEngine";

import { createCaseActions } from "./caseActions";
import { createQueryClient } from "./queryClient";
import { createUserStores, loadStores } from "./userStores";

/**
 * Opens everything that belongs to one user in one role: stores, API client, sync engine and query
 * cache. With `isRestricted`, only the service directory is loaded, so no earlier case or draft is readable.
 */
export async function openUserData(
  dependencies,
  { user, isRestricted, onProfile, onTokenRefused },
) {
  const { device, clock, userStorage, account, createApi } = dependencies;
  const namespace = await userStorage.openNamespace(user);
  const controller = new AbortController();
  const { signal } = controller;
  const queryClient = createQueryClient();
  const stores = createUserStores({
    namespace,
    device,
    clock,
    onSubmit: sendSubmission,
  });
  const { cases, services, ...smallStores } = stores;
  const { drafts, outbox } = stores;

  function getToken() {
    const { user: accountUser, token } = account.getState();
    return !signal.aborted && accountUser?.id === user.id ? token : null;
  }

  /** Loads the records that are not in memory yet, and deletes those that must not stay on the phone. */
  async function reconcileStorage() {
    await loadStores(stores);
    await drafts.deleteSubmittedDrafts();
    await applyRetention(context).catch(ignoreStorageError);
  }

  function sendSubmission({ isResubmission }) {
    if (isResubmission) sync.resetBackoff();
    sync.requestSync();
  }

  const api = createApi({ getToken, onTokenRefused, signal });
  const context = {
    ...dependencies,
    ...stores,
    userId: user.id,
    role: user.role,
    api,
    signal,
    getToken,
    isSignedIn: () => getToken() !== null,
    reconcileStorage,
    onProfile,
    onCasesChanged: () =>
      queryClient.invalidateQueries({ queryKey: ["leaderboard"] }),
  };
  const sync = createSyncEngine(context);

  if (isRestricted) {
    await services.loadAllRecords();
  } else {
    await loadStores(smallStores);
    await cases.loadRecentCases();
    await drafts.deleteSubmittedDrafts();
    await applyRetention(context).catch(ignoreStorageError);
    // Not awaited: the first screen needs neither the older cases nor the services.
    reconcileStorage();
  }

  const getUnsentChanges = () => outbox.getRecords().filter(isCaseChange);

  return {
    ...stores,
    api,
    sync,
    queryClient,
    caseActions: createCaseActions(context, sync),

    hasUnsentWork: () =>
      drafts.getRecords().length > 0 || getUnsentChanges().length > 0,

    async discardUnsentWork() {
      await drafts.deleteRecords(drafts.getRecords().map(({ id }) => id));
      await outbox.deleteRecords(getUnsentChanges().map(({ id }) => id));
    },

    /** Cancels requests and timers. Once it resolves, no download is written. */
    async close() {
      controller.abort();
      queryClient.clear();
      await namespace.closeDownloads();
    },
  };
}

/** Applies retention to the downloads of every user on the phone except `activeUserId`. */
export async function applyRetentionToOtherUsers(
  { device, clock, userStorage },
  activeUserId,
) {
  const users = await userStorage.listUsersWithDownloads();
  for (const user of users.filter(({ id }) => id !== activeUserId)) {
    const namespace = await userStorage.openNamespace(user);
    const { metadata, cases, inbox, offlineCopies } = createUserStores({
      namespace,
      device,
      clock,
    });
    const stores = { metadata, cases, inbox, offlineCopies };
    await loadStores(stores);
    await applyRetention({ ...stores, role: user.role, clock });
  }
}

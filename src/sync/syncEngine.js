import { createStore } from "zustand/vanilla";

import { createTaskQueue } from "~/domain/taskQueue";
import { isUnreachableError } from "~/network/ApiError";

import { createBackoff } from "./backoff";
import { createChangePuller } from "./changePuller";
import { syncInbox } from "./inboxSync";
import { createOutboxSender } from "./outboxSender";
import { createPushRegistration } from "./pushRegistration";
import { refreshProfile, refreshServices } from "./revisions";

/** Runs one user's sync passes, one at a time. `context` holds that user's API client and stores. */
export function createSyncEngine(context) {
  const { role, clock, connectivity, isSignedIn, reconcileStorage, signal } =
    context;
  const store = createStore(() => ({ isSyncing: false, error: null }));
  const backoff = createBackoff(clock);
  const outboxSender = createOutboxSender(context, backoff);
  const pullChanges = createChangePuller(context);
  const updatePushRegistration = createPushRegistration(context);
  const enqueueTask = createTaskQueue();
  let queuedPass = null;
  let retryTimer;

  signal.addEventListener("abort", () => clearTimeout(retryTimer));

  async function sendOutbox() {
    try {
      await outboxSender.sendDueItems();
    } catch (error) {
      // Any other failure is recorded on its items, and must not stop downloads.
      if (isUnreachableError(error)) throw error;
    } finally {
      clearTimeout(retryTimer);
      const delayMs = backoff.getNextDelay();
      if (delayMs !== null && isSignedIn()) {
        retryTimer = setTimeout(requestSync, delayMs);
      }
    }
  }

  async function runPass() {
    queuedPass = null;
    if (!isSignedIn()) return;
    store.setState({ isSyncing: true });
    try {
      await reconcileStorage();
      await sendOutbox();
      const { cursor, profileRevision, servicesRevision } = await pullChanges();
      await refreshProfile(context, profileRevision);
      // Not awaited, because the OS can take arbitrarily long to provide a push token.
      updatePushRegistration();
      if (role === "responder") await syncInbox(context, cursor);
      await refreshServices(context, servicesRevision);
      store.setState({ isSyncing: false, error: null });
    } catch (error) {
      store.setState({ isSyncing: false, error });
    }
  }

  /** Resolves after a pass that starts after this call. Never rejects; a failure sets `error`. */
  function syncNow() {
    queuedPass ??= enqueueTask(runPass);
    return queuedPass;
  }

  /** Like `syncNow`, but sends nothing while the phone has no connection. */
  async function requestSync() {
    const { isConnected, isOnline } = connectivity.getState();
    if (isConnected || isOnline) await syncNow();
    else if (isSignedIn()) await enqueueTask(reconcileStorage);
  }

  return {
    ...store,
    syncNow,
    requestSync,
    resetBackoff: backoff.resetDelays,
    isSendingItem: outboxSender.isSendingItem,

    retryNow() {
      backoff.resetDelays();
      outboxSender.retryRejectedItems();
      return syncNow();
    },
  };
}

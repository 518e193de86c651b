import { createStore } from "zustand/vanilla";

import { ignoreError } from "~/domain/ignoreError";
import {
  EXPIRY_WARNING_MS,
  startExpiryCountdown,
} from "~/domain/sessionExpiry";
import { createTaskQueue } from "~/domain/taskQueue";
import { ignoreStorageError } from "~/storage/StorageError";

import { canStartRestrictedMode } from "./accountStore";
import { applyRetentionToOtherUsers, openUserData } from "./userData";

/**
 * `status` is one of:
 * - `loading`, `signedOut`, `signedIn`
 * - `storageUnavailable`: the account or the encryption key could not be read
 * - `finishing`: the session expired while a form was open, and that form can still be queued
 * - `restricted`: the session expired, and its responder is recording a new assessment
 */
const INITIAL_STATE = {
  status: "loading",
  user: null,
  userData: null,
  expiresAt: null,
  isExpiringSoon: false,
  endReason: null,
  expiredUser: null,
};

export function createSessionStore(dependencies) {
  const {
    device,
    clock,
    account,
    preferences,
    userStorage,
    createApi,
    loadDeviceState,
  } = dependencies;
  const store = createStore(() => INITIAL_STATE);
  const enqueueTask = createTaskQueue();
  let getRemainingMs;
  let holdCount = 0;

  const hasStatus = (...statuses) => statuses.includes(store.getState().status);
  const setStatus = (status, fields) =>
    store.setState({ ...INITIAL_STATE, status, ...fields });
  const closeUserData = () => store.getState().userData?.close();

  /** Transitions run one at a time, so each sees the complete result of the previous one. */
  const defineTransition =
    (runTransition) =>
    (...parameters) =>
      enqueueTask(() => runTransition(...parameters));

  // Not awaited, so that signing out works offline. A token that is not revoked is still deleted from the phone.
  function revokeToken(token) {
    if (!token) return;
    createApi({ getToken: () => token })
      .POST("/auth/logout")
      .catch(ignoreError);
  }

  async function enterSignedOut() {
    await closeUserData();
    const { endReason, user } = account.getState();
    setStatus("signedOut", { endReason, expiredUser: user });
  }

  async function enterWithUserData(status) {
    await closeUserData();
    const { user, expiresAt } = account.getState();
    try {
      await preferences.loadUserPreferences(user.id);
      const isRestricted = status === "restricted";
      const userData = await openUserData(dependencies, {
        user,
        isRestricted,
        onProfile: updateProfile,
        onTokenRefused: handleTokenRefusal,
      });
      setStatus(status, { user, userData, expiresAt });
    } catch {
      setStatus("storageUnavailable");
    }
  }

  async function expireSession() {
    await account.updateAccount({ token: null, endReason: "session_expired" });
    if (holdCount > 0 && hasStatus("signedIn")) {
      store.setState({ status: "finishing", isExpiringSoon: false });
    } else await enterSignedOut();
  }

  // Each launch repeats this, in case the deletion failed or was interrupted.
  async function deleteEndedUserDownloads() {
    const { endedUserId } = account.getState();
    if (!endedUserId) return;
    await userStorage.deleteDownloads(endedUserId).catch(ignoreStorageError);
  }

  /** Deletes the token, the verifier and the downloads. Drafts and the outbox stay. */
  async function endSession(endReason) {
    const { user } = account.getState();
    await closeUserData();
    await account.replaceAccount({ endReason, endedUserId: user?.id ?? null });
    await deleteEndedUserDownloads();
    await enterSignedOut();
    await device.notifications.dismissNotifications().catch(ignoreError);
  }

  function revokeSession(endReason) {
    revokeToken(account.getState().token);
    return endSession(endReason);
  }

  async function checkExpiry() {
    if (!hasStatus("signedIn")) return;
    const remainingMs = getRemainingMs();
    if (remainingMs <= 0) await expireSession();
    else store.setState({ isExpiringSoon: remainingMs <= EXPIRY_WARNING_MS });
  }

  const handleTokenRefusal = defineTransition(async (code, token) => {
    if (token !== account.getState().token) return;
    if (code === "session_expired") await expireSession();
    else {
      await endSession(code === "user_deactivated" ? code : "session_revoked");
    }
  });

  const updateProfile = defineTransition(async (user) => {
    const previousUser = store.getState().user;
    if (!hasStatus("signedIn") || user.id !== previousUser.id) return;
    await account.updateAccount({ user });
    if (user.role === previousUser.role) store.setState({ user });
    else await enterWithUserData("signedIn");
  });

  const signOutIfFinished = defineTransition(async () => {
    if (holdCount === 0 && hasStatus("finishing")) await enterSignedOut();
  });

  return {
    ...store,
    checkExpiry: defineTransition(checkExpiry),

    /** Loads the stored session at launch, or again after `storageUnavailable`. */
    restoreSession: defineTransition(async () => {
      if (!hasStatus("loading", "storageUnavailable")) return;
      try {
        await loadDeviceState();
      } catch {
        setStatus("storageUnavailable");
        return;
      }
      await deleteEndedUserDownloads();
      getRemainingMs = startExpiryCountdown(account.getState(), clock);
      if (account.getState().token === null) await enterSignedOut();
      else if (getRemainingMs() <= 0) await expireSession();
      else await enterWithUserData("signedIn");
      await checkExpiry();
    }),

    /** Starts the session that `POST /auth/verify` returned. For the same user and role, open screens keep their data. */
    startSession: defineTransition(
      async ({ token, expiresInSeconds, user, verifier }) => {
        const { user: previousUser, userData } = store.getState();
        const isRenewal =
          hasStatus("signedIn", "finishing") &&
          previousUser.id === user.id &&
          previousUser.role === user.role;
        const previousToken = account.getState().token;
        const signedInAt = clock.getTime();
        const expiresAt = signedInAt + expiresInSeconds * 1000;

        getRemainingMs = startExpiryCountdown({ signedInAt, expiresAt }, clock);
        await account.replaceAccount({
          user,
          token,
          signedInAt,
          expiresAt,
          verifier,
        });
        revokeToken(previousToken);
        if (isRenewal) setStatus("signedIn", { user, userData, expiresAt });
        else await enterWithUserData("signedIn");
      },
    ),

    /** Signs out from Settings. Resolves with false, and changes nothing, if that would lose unsent work without `isLossConfirmed`. */
    signOut: defineTransition(async ({ isLossConfirmed = false } = {}) => {
      const { userData } = store.getState();
      if (userData?.hasUnsentWork()) {
        if (!isLossConfirmed) return false;
        await userData.discardUnsentWork();
      }
      await revokeSession(null);
      return true;
    }),

    signOutKeepingUnsent: defineTransition(() => revokeSession(null)),
    revokeSession: defineTransition(revokeSession),

    startRestrictedMode: defineTransition(async () => {
      if (
        hasStatus("signedOut") &&
        canStartRestrictedMode(account.getState())
      ) {
        await enterWithUserData("restricted");
      }
    }),

    endRestrictedMode: defineTransition(async () => {
      if (hasStatus("restricted")) await enterSignedOut();
    }),

    /** Until the returned function is called, expiry leads to `finishing` instead of `signedOut`. */
    holdSession() {
      holdCount += 1;
      return function releaseSession() {
        holdCount -= 1;
        signOutIfFinished();
      };
    },

    // A transition, so that no user's namespace is opened twice at once.
    applyRetentionToOtherUsers: defineTransition(() =>
      applyRetentionToOtherUsers(dependencies, store.getState().user?.id),
    ),
  };
}

import { createStore } from "zustand/vanilla";

import { ApiError } from "~/network/ApiError";
import { createPasswordVerifier } from "~/storage/passwordVerifier";

/** Runs the sign-in, invitation and password flows. The state holds the challenge that awaits its code. */
export function createAuthStore({ device, publicApi, account, session, lock }) {
  const store = createStore(() => ({ challenge: null }));
  let pendingVerifier = null;

  async function startChallenge(path, body) {
    const challenge = await publicApi.POST(path, { body });
    pendingVerifier = await createPasswordVerifier(
      body.password,
      device.crypto,
    );
    store.setState({ challenge });
    return challenge;
  }

  function getChallengeId() {
    const { challenge } = store.getState();
    if (!challenge) throw new ApiError("challenge_expired");
    return challenge.challengeId;
  }

  return {
    ...store,

    async signIn({ email, password }) {
      try {
        return await startChallenge("/auth/login", { email, password });
      } catch (error) {
        // After expiry the phone has no token, so this is how it learns of a deactivation.
        const isLastUser =
          account.getState().user?.email.toLowerCase() ===
          email.trim().toLowerCase();
        if (error.code === "user_deactivated" && isLastUser) {
          await session.revokeSession(error.code);
        }
        throw error;
      }
    },

    getInvitation: (code) =>
      publicApi.POST("/auth/invitations/lookup", { body: { code } }),

    acceptInvitation: ({ code, password, mfaMethod, phone }) =>
      startChallenge("/auth/invitations/accept", {
        code,
        password,
        mfaMethod,
        phone,
      }),

    resendCode: async () =>
      publicApi.POST("/auth/resend", {
        body: { challengeId: getChallengeId() },
      }),

    async verifyCode(code) {
      const verifier = pendingVerifier;
      const newSession = await publicApi.POST("/auth/verify", {
        body: { challengeId: getChallengeId(), code },
      });
      lock.unlockAfterSignIn();
      await session.startSession({ ...newSession, verifier });
      pendingVerifier = null;
      store.setState({ challenge: null });
    },

    requestPasswordReset: (email) =>
      publicApi.POST("/auth/password-reset", { body: { email } }),

    async resetPassword({ code, password }) {
      await publicApi.POST("/auth/password-reset/confirm", {
        body: { code, password },
      });
      // The response does not name the user. A sync shows whether the open session was revoked;
      // without one, the verifier is deleted in case it holds the old password.
      if (account.getState().token) {
        await session.getState().userData?.sync.syncNow();
      } else await account.updateAccount({ verifier: null });
    },

    async changePassword({ currentPassword, newPassword }) {
      const { userData } = session.getState();
      if (!userData) throw new ApiError("session_expired");
      const verifier = await createPasswordVerifier(newPassword, device.crypto);
      await userData.api.POST("/auth/password", {
        body: { currentPassword, newPassword },
      });
      await account.updateAccount({ verifier });
    },
  };
}

import { createPhone } from "../../test/createPhone";
import {
  buildCase,
  PASSWORD,
  PROFILES,
  VERIFICATION_CODE,
} from "../../test/factories";
import { buildErrorResponse } from "../../test/fakeApi/responses";
import {
  expireSession,
  getStoredAccount,
  getStoredKeys,
} from "../../test/phoneActions";

const NEW_PASSWORD = "a different password";

test("accepts the right code after a wrong one", async () => {
  const phone = await createPhone({ role: null });
  const { auth, lock } = phone.runtime;
  await auth.signIn({ email: PROFILES.police.email, password: PASSWORD });

  await expect(auth.verifyCode("000000")).rejects.toMatchObject({
    code: "invalid_code",
  });
  expect(phone.getSession().status).toBe("signedOut");

  await auth.verifyCode(VERIFICATION_CODE);
  expect(phone.getSession().status).toBe("signedIn");
  expect(lock.getState().isLocked).toBe(false);
});

test("reports an expired challenge when none was started", async () => {
  const { runtime } = await createPhone({ role: null });

  await expect(runtime.auth.resendCode()).rejects.toMatchObject({
    code: "challenge_expired",
  });
});

test("keeps the session when signing in again fails", async () => {
  const phone = await createPhone();

  await expect(
    phone.runtime.auth.signIn({
      email: phone.profile.email,
      password: "wrong",
    }),
  ).rejects.toMatchObject({ code: "invalid_credentials" });

  expect(phone.getSession().status).toBe("signedIn");
});

test("unlocks with the password that was chosen for an invitation", async () => {
  const routes = {
    "POST /auth/invitations/accept": () => ({
      challengeId: PROFILES.fire.id,
      mfaMethod: "totp",
    }),
  };
  const { runtime } = await createPhone({ role: null, routes });

  await runtime.auth.acceptInvitation({
    code: "ABCD",
    password: NEW_PASSWORD,
    mfaMethod: "totp",
  });
  await runtime.auth.verifyCode(VERIFICATION_CODE);

  expect(await runtime.lock.unlockWithPassword(NEW_PASSWORD)).toBe(true);
});

test("unlocks only with the new password after a change", async () => {
  const phone = await createPhone({
    routes: { "POST /auth/password": () => undefined },
  });

  await phone.runtime.auth.changePassword({
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
  });
  await phone.launchApp();

  expect(await phone.runtime.lock.unlockWithPassword(PASSWORD)).toBe(false);
  expect(await phone.runtime.lock.unlockWithPassword(NEW_PASSWORD)).toBe(true);
});

test("keeps the verifier when a password change is refused", async () => {
  const { runtime } = await createPhone({
    routes: {
      "POST /auth/password": () => buildErrorResponse("validation_failed"),
    },
  });

  await expect(
    runtime.auth.changePassword({
      currentPassword: "wrong",
      newPassword: NEW_PASSWORD,
    }),
  ).rejects.toThrow("validation_failed");

  expect(await runtime.lock.unlockWithPassword(PASSWORD)).toBe(true);
});

test.each([
  ["an open session", () => {}],
  ["an expired session", expireSession],
])(
  "deletes the verifier of %s after a password reset",
  async (_, prepareSession) => {
    const phone = await createPhone();
    phone.api.setRoute("POST /auth/password-reset/confirm", () =>
      phone.api.state.endSessions("session_revoked"),
    );
    await prepareSession(phone);

    await phone.runtime.auth.resetPassword({
      code: "ABCD",
      password: NEW_PASSWORD,
    });
    await jest.advanceTimersByTimeAsync(0);

    expect(getStoredAccount(phone).verifier).toBeNull();
  },
);

test("deletes the downloads of an expired session when sign-in reports a deactivation", async () => {
  const phone = await createPhone({ cases: [buildCase()] });
  await expireSession(phone);
  phone.api.setRoute("POST /auth/login", () =>
    buildErrorResponse("user_deactivated", 401),
  );

  await expect(phone.signIn("police")).rejects.toThrow("user_deactivated");

  expect(getStoredKeys(phone, "cases")).toEqual([]);
});

import { MINUTE_MS } from "~/domain/clock";

import { createPhone } from "../../test/createPhone";
import { PASSWORD } from "../../test/factories";
import { shiftWallClock } from "../../test/phoneActions";

const isLocked = (phone) => phone.runtime.lock.getState().isLocked;
const setAppState = (phone, appState) =>
  phone.device.controls.setState({ appState });

describe("locking", () => {
  test("locks at launch", async () => {
    const phone = await createPhone();

    await phone.launchApp();

    expect(isLocked(phone)).toBe(true);
  });

  test.each([
    ["background", 4.9, false],
    ["background", 5, true],
    ["inactive", 5, false],
  ])(
    "after being %s for %d minutes, isLocked is %s",
    async (appState, minuteCount, expected) => {
      const phone = await createPhone();

      setAppState(phone, appState);
      shiftWallClock(minuteCount * MINUTE_MS);
      setAppState(phone, "active");

      expect(isLocked(phone)).toBe(expected);
    },
  );

  test("locks if the clock was set back in the background", async () => {
    const phone = await createPhone();

    setAppState(phone, "background");
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
    shiftWallClock(-2 * MINUTE_MS);
    setAppState(phone, "active");

    expect(isLocked(phone)).toBe(true);
  });

  test("locks 30 minutes after the last activity", async () => {
    const phone = await createPhone();
    shiftWallClock(20 * MINUTE_MS);
    phone.runtime.lock.recordActivity();

    await jest.advanceTimersByTimeAsync(29 * MINUTE_MS);
    expect(isLocked(phone)).toBe(false);

    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(isLocked(phone)).toBe(true);
  });

  test("locks at a touch that comes after the idle timeout and before the next check", async () => {
    const phone = await createPhone();

    shiftWallClock(30 * MINUTE_MS);
    phone.runtime.lock.recordActivity();

    expect(isLocked(phone)).toBe(true);
  });
});

describe("biometric unlock", () => {
  async function launchWithBiometrics(biometricResults) {
    const phone = await createPhone({ deviceState: { biometricType: "face" } });
    await phone.runtime.lock.enableBiometrics("Enable");
    await phone.launchApp();
    for (const result of biometricResults) {
      phone.device.controls.setState({ biometricResults: [result] });
      await phone.runtime.lock.unlockWithBiometrics("Unlock");
      await phone.launchApp();
    }
    return phone;
  }

  test.each([
    [[]],
    [["failed", "failed"]],
    [["cancelled", "cancelled", "cancelled"]],
  ])("works after the results %j", async (results) => {
    const phone = await launchWithBiometrics(results);

    await phone.runtime.lock.unlockWithBiometrics("Unlock");

    expect(isLocked(phone)).toBe(false);
  });

  test.each([[["failed", "failed", "failed"]], [["lockout"]]])(
    "is refused after the results %j and a relaunch",
    async (results) => {
      const phone = await launchWithBiometrics(results);

      expect(await phone.runtime.lock.unlockWithBiometrics("Unlock")).toBe(
        "unavailable",
      );
      expect(isLocked(phone)).toBe(true);
    },
  );

  test("is allowed again after a password unlock", async () => {
    const phone = await launchWithBiometrics(["lockout"]);

    await phone.runtime.lock.unlockWithPassword(PASSWORD);

    expect(await phone.runtime.lock.unlockWithBiometrics("Unlock")).toBe(
      "success",
    );
  });

  test("is not enabled for the next user of the phone", async () => {
    const phone = await launchWithBiometrics([]);

    await phone.signIn("fire");

    expect(await phone.runtime.lock.unlockWithBiometrics("Unlock")).toBe(
      "unavailable",
    );
  });

  test("stays off if the prompt that enables it fails", async () => {
    const { runtime } = await createPhone({
      deviceState: { biometricType: "face", biometricResults: ["failed"] },
    });

    await runtime.lock.enableBiometrics("Enable");

    expect(runtime.preferences.getState().isBiometricsEnabled).toBe(false);
  });
});

describe("password unlock", () => {
  async function enterWrongPasswords(phone, attemptCount) {
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      await phone.launchApp();
      await phone.runtime.lock.unlockWithPassword("wrong password");
    }
  }

  test("works offline", async () => {
    const phone = await createPhone({ isOnline: false });
    await phone.launchApp();

    await phone.runtime.lock.unlockWithPassword(PASSWORD);

    expect(isLocked(phone)).toBe(false);
  });

  test("stays locked after a wrong password", async () => {
    const phone = await createPhone();

    await enterWrongPasswords(phone, 1);

    expect(isLocked(phone)).toBe(true);
  });

  test("counts wrong passwords across relaunches", async () => {
    const phone = await createPhone();

    await enterWrongPasswords(phone, 5);

    expect(phone.getSession().endReason).toBe("too_many_unlock_attempts");
  });

  test("accepts the right password at the fifth attempt, and restarts the count", async () => {
    const phone = await createPhone();
    await enterWrongPasswords(phone, 4);

    await phone.runtime.lock.unlockWithPassword(PASSWORD);
    await enterWrongPasswords(phone, 1);

    expect(phone.getSession().status).toBe("signedIn");
  });
});

import { act, screen, waitFor } from "@testing-library/react-native";

import { useIsLocked } from "~/hooks/useIsLocked";

import { PASSWORD } from "../../../test/factories";
import { fillFields, pressButton } from "../../../test/formActions";
import { renderScene } from "../../../test/render";
import Unlock from ".";

function UnlockWhileLocked() {
  return useIsLocked() && <Unlock />;
}

/** With `promptResult`, biometric unlock is on and every prompt has that result. */
async function renderUnlock({ promptResult, appState = "active" } = {}) {
  const context = await renderScene(UnlockWhileLocked, {
    deviceState: {
      appState,
      biometricType: "face",
      defaultBiometricResult: promptResult,
    },
  });
  const { device, runtime } = context;
  await act(async () => {
    runtime.preferences.setState({
      isBiometricsEnabled: Boolean(promptResult),
    });
    runtime.lock.setState({ isLocked: true });
  });
  return {
    ...context,
    getPromptCount: () => device.controls.getState().biometricPromptCount,
    setAppState: (nextAppState) =>
      act(async () => device.controls.setState({ appState: nextAppState })),
  };
}

async function submitPassword(user, password) {
  await fillFields({ Password: password });
  await pressButton(user, "Unlock");
}

async function expectUnlocked({ lock }) {
  await waitFor(() => expect(lock.getState().isLocked).toBe(false));
}

test("unlocks with a prompt that opens by itself", async () => {
  const { runtime } = await renderUnlock({ promptResult: "success" });

  await expectUnlocked(runtime);
});

test("does not prompt until the app is in the foreground", async () => {
  const { getPromptCount, setAppState } = await renderUnlock({
    promptResult: "cancelled",
    appState: "background",
  });
  expect(getPromptCount()).toBe(0);

  await setAppState("active");

  expect(getPromptCount()).toBe(1);
});

test.each([
  [1, "inactive"],
  [2, "background"],
])(
  "has promptCount=%i after returning from the %s state",
  async (expected, appState) => {
    const { getPromptCount, setAppState } = await renderUnlock({
      promptResult: "cancelled",
    });

    await setAppState(appState);
    await setAppState("active");

    expect(getPromptCount()).toBe(expected);
  },
);

test("requires the password after 3 failed prompts", async () => {
  const { user } = await renderUnlock({ promptResult: "failed" });

  await pressButton(user, "Unlock with Face ID");
  await pressButton(user, "Unlock with Face ID");

  expect(await screen.findByLabelText("Password")).toBeVisible();
  expect(screen.queryByRole("button", { name: /Face ID/ })).toBeNull();
});

test.each([
  ["lockout", /Too many failed attempts/],
  ["unavailable", /cannot use Face ID/],
])("asks for the password after the result %s", async (result, expected) => {
  await renderUnlock({ promptResult: result });

  expect(await screen.findByText(expected)).toBeVisible();
});

test("accepts the password instead of biometrics", async () => {
  const { user, runtime } = await renderUnlock({ promptResult: "cancelled" });

  await pressButton(user, "Use password");
  await submitPassword(user, PASSWORD);

  await expectUnlocked(runtime);
});

test("does not prompt when biometric unlock is off", async () => {
  const { getPromptCount } = await renderUnlock();

  expect(screen.getByLabelText("Password")).toBeVisible();
  expect(getPromptCount()).toBe(0);
});

test("counts down the remaining password attempts", async () => {
  const { user } = await renderUnlock();

  await submitPassword(user, "first guess");
  await screen.findByText(/4 attempts left/);
  await submitPassword(user, "second guess");

  expect(await screen.findByText(/3 attempts left/)).toBeVisible();
});

test("signs out only after a confirmation", async () => {
  const { user, phone } = await renderUnlock();
  await pressButton(user, "Sign out");
  expect(phone.getSession().status).toBe("signedIn");

  await pressButton(user, "Sign out");

  await waitFor(() => expect(phone.getSession().status).toBe("signedOut"));
});

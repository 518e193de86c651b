import { act, screen, waitFor } from "@testing-library/react-native";

import { buildAssessment, buildDraft } from "../../../test/factories";
import { pressButton } from "../../../test/formActions";
import { renderScene } from "../../../test/render";
import Settings from ".";

const getBiometricSwitch = () =>
  screen.getByRole("switch", { name: /Biometric unlock/ });
const getNotificationSwitch = () =>
  screen.getByRole("switch", { name: /Case notifications/ });

async function renderWithUnsentWork() {
  const context = await renderScene(Settings, {
    drafts: [buildDraft(), buildDraft()],
    isOnline: false,
  });
  await act(() => context.userData.drafts.submitDraft(buildAssessment()));
  return context;
}

test.each(["Dana Okafor", "North Precinct", "Offramp version 1.0.0"])(
  "shows %s",
  async (text) => {
    await renderScene(Settings);

    expect(screen.getByText(text)).toBeVisible();
  },
);

test.each([
  ["ChangePassword", /Change password/],
  ["RenewSession", /Sign in again/],
  ["SyncStatus", /Sync status/],
])("opens %s", async (routeName, buttonName) => {
  const { user, navigation } = await renderScene(Settings);

  await pressButton(user, buttonName);

  expect(navigation.getCurrentRoute().name).toBe(routeName);
});

test("stores the chosen theme", async () => {
  const { user, runtime } = await renderScene(Settings);

  await user.press(screen.getByRole("radio", { name: "Dark" }));

  expect(runtime.preferences.getState().theme).toBe("dark");
});

describe("biometrics", () => {
  test("turn on and off", async () => {
    const { user } = await renderScene(Settings, {
      deviceState: { biometricType: "face" },
    });

    await user.press(getBiometricSwitch());
    expect(getBiometricSwitch()).toBeChecked();

    await user.press(getBiometricSwitch());
    expect(getBiometricSwitch()).not.toBeChecked();
  });

  test("stay off after a failed prompt", async () => {
    const { user } = await renderScene(Settings, {
      deviceState: { biometricType: "face", biometricResults: ["failed"] },
    });

    await user.press(getBiometricSwitch());

    expect(await screen.findByText(/not recognized/)).toBeVisible();
    expect(getBiometricSwitch()).not.toBeChecked();
  });

  test("are disabled on a phone with none enrolled", async () => {
    await renderScene(Settings);

    expect(getBiometricSwitch()).toBeDisabled();
  });
});

describe("notifications", () => {
  test("ask for the OS permission when turned on", async () => {
    const { user, device } = await renderScene(Settings);

    await user.press(getNotificationSwitch());

    expect(device.controls.getState().notificationPermission).toBe("granted");
    expect(getNotificationSwitch()).toBeChecked();
  });

  test("turn off", async () => {
    const { user, runtime } = await renderScene(Settings, {
      deviceState: { notificationPermission: "granted" },
    });

    await user.press(getNotificationSwitch());

    expect(runtime.preferences.getState().areNotificationsEnabled).toBe(false);
  });

  test("lead to the OS settings when the permission is denied", async () => {
    const { user, device } = await renderScene(Settings, {
      deviceState: { notificationPermission: "denied" },
    });

    await pressButton(user, /Open phone settings/);

    expect(device.controls.getState().settingsOpenCount).toBe(1);
  });

  test("have no switch for a role that receives none", async () => {
    await renderScene(Settings, { role: "admin" });

    expect(screen.queryByText("Case notifications")).toBeNull();
  });
});

describe("signing out", () => {
  test("ends the session after a confirmation", async () => {
    const { user, phone } = await renderScene(Settings);

    await pressButton(user, "Sign out");
    await pressButton(user, "Sign out");

    await waitFor(() => expect(phone.getSession().status).toBe("signedOut"));
  });

  test("names the unsent work", async () => {
    const { user } = await renderWithUnsentWork();

    await pressButton(user, "Sign out");

    expect(screen.getByText(/1 unsynced case and 2 drafts/)).toBeVisible();
  });

  test("keeps unsent work when cancelled", async () => {
    const { user, phone } = await renderWithUnsentWork();

    await pressButton(user, "Sign out");
    await pressButton(user, "Stay signed in");

    expect(phone.userData.hasUnsentWork()).toBe(true);
  });

  test("deletes unsent work when the loss is confirmed", async () => {
    const { user, phone, userData } = await renderWithUnsentWork();

    await pressButton(user, "Sign out");
    await pressButton(user, "Delete and sign out");

    await waitFor(() => expect(phone.getSession().status).toBe("signedOut"));
    expect(userData.hasUnsentWork()).toBe(false);
  });
});

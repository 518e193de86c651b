import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../test/formActions";
import { renderScene } from "../../../test/render";
import EnableBiometrics from ".";

async function answerOffer(buttonName, defaultBiometricResult = "success") {
  const { user, runtime } = await renderScene(EnableBiometrics, {
    deviceState: { biometricType: "face", defaultBiometricResult },
  });
  await pressButton(user, buttonName);
  return runtime.preferences.getState();
}

test("turns on biometrics after a successful prompt", async () => {
  expect(await answerOffer("Turn on")).toMatchObject({
    isBiometricsEnabled: true,
  });
});

test("records Not now without turning on biometrics", async () => {
  expect(await answerOffer("Not now")).toMatchObject({
    isBiometricsEnabled: false,
    wasBiometricsOffered: true,
  });
});

test("keeps the offer open with no error after a cancelled prompt", async () => {
  const { wasBiometricsOffered } = await answerOffer("Turn on", "cancelled");

  expect(wasBiometricsOffered).toBe(false);
  expect(screen.queryByRole("alert")).toBeNull();
});

test.each([
  ["failed", /not recognized/],
  ["lockout", /Too many attempts/],
  ["unavailable", /cannot use Face ID/],
])("explains the prompt result %s", async (result, expected) => {
  await answerOffer("Turn on", result);

  expect(await screen.findByText(expected)).toBeVisible();
});

test("opens the phone's settings when biometrics are unavailable", async () => {
  const { user, device } = await renderScene(EnableBiometrics, {
    deviceState: { biometricType: "face", biometricResults: ["unavailable"] },
  });
  await pressButton(user, "Turn on");

  await pressButton(user, "Open phone settings");

  expect(device.controls.getState().settingsOpenCount).toBe(1);
});

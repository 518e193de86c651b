import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { pressHardwareBack } from "../../test/navigationActions";
import { renderScene } from "../../test/render";
import { renderApp } from "../../test/renderApp";
import LockGate from "./LockGate";

test("leaves the app on Back while locked, without navigating the hidden stack", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockReturnValue();
  const { runtime, navigation } = await renderScene(LockGate);
  await act(async () => runtime.lock.setState({ isLocked: true }));

  await pressHardwareBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
  expect(navigation.getCurrentRoute().name).toBe("Scene");
});

test("declines the biometric offer on Back", async () => {
  const { runtime } = await renderApp({
    deviceState: { biometricType: "face" },
  });

  await pressHardwareBack();

  expect(runtime.preferences.getState().wasBiometricsOffered).toBe(true);
});

import { act, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import TextInput from "~/components/TextInput";

import { pressButton } from "../../test/formActions";
import { renderScene } from "../../test/render";
import LockGate from "./LockGate";

function GatedInput() {
  return (
    <LockGate>
      <TextInput label="Note" />
    </LockGate>
  );
}

const setLocked = ({ lock }, isLocked) =>
  act(async () => lock.setState({ isLocked }));

test("hides its children while locked without unmounting them", async () => {
  const { runtime } = await renderScene(GatedInput);
  const input = screen.getByLabelText("Note");

  await setLocked(runtime, true);
  expect(input).not.toBeVisible();

  await setLocked(runtime, false);
  expect(input).toBeVisible();
});

test("dismisses the keyboard when the app locks", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  const { runtime } = await renderScene(GatedInput);

  await setLocked(runtime, true);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("records typing as activity", async () => {
  const { user, runtime } = await renderScene(GatedInput, {
    deviceState: { biometricType: "face" },
  });
  const recordActivity = jest.spyOn(runtime.lock, "recordActivity");
  await pressButton(user, "Not now");

  await user.type(screen.getByLabelText("Note"), "ab");

  expect(recordActivity).toHaveBeenCalledTimes(2);
});

test("covers its children from the background until the app is active", async () => {
  const { device } = await renderScene(GatedInput);
  const setAppState = (appState) =>
    act(async () => device.controls.setState({ appState }));

  await setAppState("background");
  await setAppState("inactive");
  expect(screen.getByTestId("privacy-cover")).toBeVisible();

  await setAppState("active");
  expect(screen.queryByTestId("privacy-cover")).toBeNull();
});

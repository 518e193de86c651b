import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

/** Emits the event of Android's back button. It has no effect on the iOS preset. */
export function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}

/** Presses the tab `name`. Paper's tab bar ignores touches until it has a layout. */
export async function selectTab(user, name) {
  const tab = screen.getByRole("tab", { name });
  await fireEventAsync(tab, "layout", {
    nativeEvent: { layout: { width: 390, height: 80 } },
  });
  await user.press(tab);
}

import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

/** Emits the event of Android's back button. It has no effect on the iOS preset. */
export function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit("hardwareBackPress", {}));
}

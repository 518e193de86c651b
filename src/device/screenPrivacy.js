import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const MAXIMUM_BLUR_INTENSITY = 1;

export const screenPrivacy = {
  /** Hides the app's content in the app switcher. On Android, this also blocks screenshots. */
  async enableProtection() {
    if (Platform.OS === "ios") {
      await ScreenCapture.enableAppSwitcherProtectionAsync(
        MAXIMUM_BLUR_INTENSITY,
      );
      return;
    }
    // A recreated activity loses the protection, and the library ignores a
    // repeated request until the earlier one is released.
    await ScreenCapture.allowScreenCaptureAsync();
    await ScreenCapture.preventScreenCaptureAsync();
  },
};

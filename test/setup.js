import { TEST_START_TIME } from "./testStartTime";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

// The presets lack the Android native modules that these two packages load.
jest.mock("@react-native-community/datetimepicker", () =>
  require("react-native").Platform.OS === "android"
    ? { DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } }
    : jest.requireActual("@react-native-community/datetimepicker"),
);
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// React Native warns when a dependency reads a deprecated export. @react-navigation/stack works
// without InteractionManager, and the phone input's country picker only lays out with SafeAreaView.
const ReactNative = require("react-native");
jest.spyOn(ReactNative, "InteractionManager", "get").mockReturnValue(undefined);
jest
  .spyOn(ReactNative, "SafeAreaView", "get")
  .mockImplementation(() => ReactNative.View);

// A timer fires only when a test advances the clock, so none fires outside act().
beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_TIME });
});

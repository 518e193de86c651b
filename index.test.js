import { act, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import * as TaskManager from "expo-task-manager";

import "./index";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}));
jest.mock("expo-background-task");
jest.mock("expo-constants", () => ({
  expoConfig: { version: "1.0.0", extra: { apiUrl: "https://offramp.test" } },
}));
jest.mock(
  "expo-crypto/build/ExpoCrypto",
  () => require("node:crypto").webcrypto,
);
jest.mock("expo-secure-store", () => ({
  getItemAsync: async () => null,
  setItemAsync: async () => {},
  deleteItemAsync: async () => {},
}));
jest.mock("expo-splash-screen");
jest.useFakeTimers();

const [App] = registerRootComponent.mock.lastCall;

async function launchApp() {
  render(<App />);
  await act(() => jest.runOnlyPendingTimersAsync());
}

test("defines the background task before any component mounts", () => {
  expect(TaskManager.isTaskDefined("offramp-sync")).toBe(true);
});

test("shows Sign in on the first launch, using the real adapters", async () => {
  await launchApp();

  expect(screen.getByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});

test("hides the splash screen once the app is ready", async () => {
  await launchApp();

  expect(SplashScreen.hideAsync).toHaveBeenCalled();
});

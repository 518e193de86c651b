import { AppState } from "react-native";

import { appState } from "./appState";

test.each([
  ["active", "active"],
  ["background", "background"],
  ["inactive", "inactive"],
  ["unknown", "inactive"],
  [null, "inactive"],
])("reports the native state %s as %s", (nativeState, expectedState) => {
  AppState.currentState = nativeState;

  expect(appState.getState()).toBe(expectedState);
});

test("passes each change to the listener", () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange("background");

  expect(listener).toHaveBeenCalledWith("background");
});

test("removes the native listener on unsubscribe", () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appState.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { DeviceEventEmitter, TextInput } from "react-native";

import FormScrollView from "./FormScrollView";

/** Opens the keyboard on a 50 dp input at `inputTop`, which leaves a 300 dp viewport. Returns the `scrollTo` mock. */
function openKeyboard(inputTop) {
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (ancestor, onSuccess) => onSuccess(0, inputTop, 320, 50),
  });
  const ref = createRef();
  render(<FormScrollView ref={ref} testID="form" />);
  fireEvent(screen.getByTestId("form"), "layout", {
    nativeEvent: { layout: { height: 300 } },
  });
  act(() => DeviceEventEmitter.emit("keyboardDidShow", {}));
  return ref.current.scrollTo;
}

test("scrolls to a focused input that the keyboard covers", () => {
  expect(openKeyboard(500)).toHaveBeenCalledWith({ y: 266 });
});

test("does not scroll when the focused input is visible", () => {
  expect(openKeyboard(100)).not.toHaveBeenCalled();
});

import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from "@testing-library/react-native";

/** Replaces the text of each input in `textsByLabel` in one event, as autofill does. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}

/** Presses the button `name` once it is enabled. */
export async function pressButton(user, name) {
  await user.press(
    await screen.findByRole("button", { name, disabled: false }),
  );
}

/** Does not wait for the submission, whose response a test can withhold. */
export async function pressReturnKey(label) {
  await act(async () => {
    fireEvent(screen.getByLabelText(label), "submitEditing");
  });
}

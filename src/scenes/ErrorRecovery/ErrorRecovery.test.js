import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "../../../test/renderApp";

jest.mock("~/components/TextInput", () => {
  const TextInput = jest.requireActual("~/components/TextInput").default;
  return function FailingTextInput(props) {
    if (props.label === "Incident number" && props.value !== "") {
      throw new Error("Injected rendering error");
    }
    return <TextInput {...props} />;
  };
});

async function renderFailedForm() {
  const context = await renderApp();
  const { user } = context;
  await user.press(screen.getByRole("button", { name: "New assessment" }));
  fireEvent.changeText(screen.getByLabelText("Location note"), "Harbor Park");

  // React logs each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, "error").mockImplementation();
  fireEvent.changeText(screen.getByLabelText("Incident number"), "7");
  await screen.findByRole("heading", { name: "Something went wrong" });
  consoleSpy.mockRestore();
  return context;
}

test("keeps the draft up to the keystroke that failed to render", async () => {
  const { userData } = await renderFailedForm();

  expect(userData.drafts.getRecords()).toMatchObject([
    { values: { locationNote: "Harbor Park", incidentNumber: "7" } },
  ]);
});

test("reopens on Home with the draft listed", async () => {
  const { user } = await renderFailedForm();

  await user.press(screen.getByRole("button", { name: "Reopen Offramp" }));

  expect(screen.getByRole("button", { name: /Harbor Park/ })).toBeVisible();
});

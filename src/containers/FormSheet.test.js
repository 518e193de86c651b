import { act, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { fillFields, pressButton } from "../../test/formActions";
import { renderScene } from "../../test/render";

import TextField from "./fields/TextField";
import FormSheet from "./FormSheet";

const onSubmit = jest.fn();
const onDismiss = jest.fn();

function NoteSheet() {
  const form = useForm({ defaultValues: { note: "" } });
  return (
    <FormSheet
      form={form}
      title="Add a note"
      submitLabel="Save"
      onSubmit={onSubmit}
      onDismiss={onDismiss}
    >
      <TextField name="note" label="Note" />
    </FormSheet>
  );
}

async function renderEditedSheet() {
  const context = await renderScene(NoteSheet);
  await fillFields({ Note: "Intake booked." });
  return context;
}

test("submits the values, then dismisses", async () => {
  const { user } = await renderEditedSheet();

  await pressButton(user, "Save");

  expect(onSubmit).toHaveBeenCalledWith({ note: "Intake booked." });
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("keeps the text and says why when the submission fails", async () => {
  onSubmit.mockRejectedValueOnce({ code: "timeout" });
  const { user } = await renderEditedSheet();

  await pressButton(user, "Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/took too long/);
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Intake booked.");
  expect(onDismiss).not.toHaveBeenCalled();
});

test("closes an unchanged form without asking", async () => {
  const { user } = await renderScene(NoteSheet);

  await pressButton(user, "Close");

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("restores the text on Keep editing", async () => {
  const { user } = await renderEditedSheet();

  await pressButton(user, "Close");
  await pressButton(user, "Keep editing");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Intake booked.");
  expect(onDismiss).not.toHaveBeenCalled();
});

test("dismisses on Discard changes", async () => {
  const { user } = await renderEditedSheet();

  await pressButton(user, "Close");
  await pressButton(user, "Discard changes");

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("asks before its screen is removed", async () => {
  const { navigation } = await renderEditedSheet();

  await act(async () => navigation.goBack());

  expect(screen.getByText("Discard your changes?")).toBeVisible();
  expect(navigation.getCurrentRoute().name).toBe("Scene");
});

import { act } from "@testing-library/react-native";
import { FormProvider, useForm } from "react-hook-form";

import Button from "~/components/Button";

import { fillFields, pressButton } from "../../test/formActions";
import { renderScene } from "../../test/render";

import { createSubmitHandler } from "./createSubmitHandler";
import TextField from "./fields/TextField";
import UnsavedChangesGuard from "./UnsavedChangesGuard";

const saveValues = jest.fn();

function GuardedForm({ navigation }) {
  const form = useForm({ defaultValues: { name: "" } });
  return (
    <FormProvider {...form}>
      <TextField name="name" label="Name" />
      <Button
        label="Save"
        onPress={createSubmitHandler(form, () =>
          saveValues().then(navigation.goBack),
        )}
      />
      <UnsavedChangesGuard />
    </FormProvider>
  );
}

test("lets the user leave an unchanged form", async () => {
  const { navigation } = await renderScene(GuardedForm);

  await act(async () => navigation.goBack());

  expect(navigation.getCurrentRoute().name).toBe("Previous");
});

test.each([
  ["Keep editing", "Scene"],
  ["Discard changes", "Previous"],
])("after a change, %s ends on route=%s", async (label, expectedRouteName) => {
  const { user, navigation } = await renderScene(GuardedForm);
  await fillFields({ Name: "Station 7" });

  await act(async () => navigation.goBack());
  await pressButton(user, label);

  expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
});

test("lets the submit handler leave a changed form", async () => {
  let finishSave;
  saveValues.mockReturnValue(new Promise((resolve) => (finishSave = resolve)));
  const { user, navigation } = await renderScene(GuardedForm);
  await fillFields({ Name: "Station 7" });

  await pressButton(user, "Save");
  await act(async () => finishSave());

  expect(navigation.getCurrentRoute().name).toBe("Previous");
});

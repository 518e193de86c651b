import { fireEventAsync, screen } from "@testing-library/react-native";
import { FormProvider, useForm, useWatch } from "react-hook-form";

import Text from "~/components/Text";

import { fillFields } from "../../../test/formActions";
import { renderComponent } from "../../../test/renderComponent";

import PhoneField from "./PhoneField";

function PhoneForm({ phone = "" }) {
  const form = useForm({ defaultValues: { phone } });
  const value = useWatch({ control: form.control, name: "phone" });
  return (
    <FormProvider {...form}>
      <PhoneField name="phone" label="Phone" />
      <Text testID="form-value">{value}</Text>
    </FormProvider>
  );
}

test("stores the typed number in E.164 form", async () => {
  await renderComponent(<PhoneForm />);

  await fillFields({ Phone: "(541) 555-0142" });

  expect(screen.getByTestId("form-value")).toHaveTextContent("+15415550142");
});

test("shows a stored number without the default calling code", async () => {
  await renderComponent(<PhoneForm phone="+15415550142" />);

  expect(screen.getByLabelText("Phone")).toHaveDisplayValue("5415550142");
});

test("stores no calling code for a cleared number", async () => {
  await renderComponent(<PhoneForm phone="+15415550142" />);

  await fillFields({ Phone: "" });

  expect(screen.getByTestId("form-value")).toHaveTextContent("");
});

test("applies a new country to the typed number", async () => {
  await renderComponent(<PhoneForm />);
  await fillFields({ Phone: "020 7946 0018" });

  await fireEventAsync(screen.getByLabelText("Phone"), "changeCountry", {
    callingCode: ["44"],
  });

  expect(screen.getByTestId("form-value")).toHaveTextContent("+442079460018");
});

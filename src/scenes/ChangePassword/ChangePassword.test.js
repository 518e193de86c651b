import { screen } from "@testing-library/react-native";

import { PASSWORD } from "../../../test/factories";
import { buildErrorResponse } from "../../../test/fakeApi/responses";
import { fillFields, pressButton } from "../../../test/formActions";
import { renderScene } from "../../../test/render";
import ChangePassword from ".";

const NEW_PASSWORD = "copper meadow whistle";
const ROUTE = "POST /auth/password";

async function fillForm({ newPassword = NEW_PASSWORD, response } = {}) {
  const context = await renderScene(ChangePassword, {
    routes: { [ROUTE]: () => response },
  });
  await fillFields({
    "Current password": PASSWORD,
    "New password": newPassword,
  });
  return context;
}

test("saves the password and goes back", async () => {
  const { user, navigation } = await fillForm();

  await pressButton(user, "Save password");

  expect(await screen.findByText("Password changed.")).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe("Previous");
});

test("does not send an unchanged password", async () => {
  const { user, api } = await fillForm({ newPassword: PASSWORD });

  await pressButton(user, "Save password");

  expect(await screen.findByText(/differs from your current/)).toBeVisible();
  expect(api.getRequests(ROUTE)).toEqual([]);
});

test.each([
  ["currentPassword", "incorrect", /not your current password/],
  ["newPassword", "too_common", /too easy to guess/],
])("shows the server's error on %s", async (field, code, expected) => {
  const fieldErrors = [{ field, code }];
  const { user } = await fillForm({
    response: buildErrorResponse("validation_failed", 400, { fieldErrors }),
  });

  await pressButton(user, "Save password");

  expect(await screen.findByText(expected)).toBeVisible();
});

test("stays open when Back is pressed after typing", async () => {
  const { user, navigation } = await fillForm();

  await pressButton(user, "Back");

  expect(screen.getByRole("heading", { name: /Discard/ })).toBeVisible();
  expect(navigation.getCurrentRoute().name).toBe("Scene");
});

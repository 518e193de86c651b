import { screen } from "@testing-library/react-native";

import { PASSWORD } from "../../../test/factories";
import { buildErrorResponse } from "../../../test/fakeApi/responses";
import { fillFields, pressButton } from "../../../test/formActions";
import { renderScene } from "../../../test/render";
import ResetPassword from ".";

const CODE = "7KQM-X2PD-9RTW";
const ROUTE = "POST /auth/password-reset/confirm";

async function submitReset({ password = PASSWORD, response } = {}) {
  const context = await renderScene(ResetPassword, {
    role: null,
    routes: { [ROUTE]: () => response },
  });
  await fillFields({ "Reset code": CODE, "New password": password });
  await pressButton(context.user, "Save password");
  return context;
}

test("saves the password and returns to the first screen", async () => {
  const { api, navigation } = await submitReset();

  expect(await screen.findByText(/Password changed/)).toBeOnTheScreen();
  expect(api.getRequests(ROUTE)[0].body).toEqual({
    code: CODE,
    password: PASSWORD,
  });
  expect(navigation.getCurrentRoute().name).toBe("Previous");
});

test("does not send a short password", async () => {
  const { api } = await submitReset({ password: "short" });

  expect(await screen.findByText("Use at least 10 characters.")).toBeVisible();
  expect(api.getRequests(ROUTE)).toEqual([]);
});

test("offers a new code after an invalid one", async () => {
  const { user, navigation } = await submitReset({
    response: buildErrorResponse("invalid_code", 401),
  });
  await screen.findByText(/wrong, used or expired/);

  await pressButton(user, "Get a new code");

  expect(navigation.getCurrentRoute().name).toBe("ForgotPassword");
});

import { screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../../../test/formActions";
import { renderScene } from "../../../test/render";
import ForgotPassword from ".";

const ROUTE = "POST /auth/password-reset";
const OPTIONS = {
  role: null,
  params: { email: "dana@example.org" },
  routes: { [ROUTE]: () => undefined },
};

test("requests a code for the email and opens Reset password", async () => {
  const { user, api, navigation } = await renderScene(ForgotPassword, OPTIONS);

  await pressButton(user, "Send reset email");

  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe("ResetPassword"),
  );
  expect(api.getRequests(ROUTE)[0].body).toEqual(OPTIONS.params);
});

test("requests no code when the user already has one", async () => {
  const { user, api, navigation } = await renderScene(ForgotPassword, OPTIONS);

  await pressButton(user, "I already have a code");

  expect(navigation.getCurrentRoute().name).toBe("ResetPassword");
  expect(api.getRequests(ROUTE)).toEqual([]);
});

test("says when there is no connection", async () => {
  const { user } = await renderScene(ForgotPassword, {
    ...OPTIONS,
    isOnline: false,
  });

  await pressButton(user, "Send reset email");

  expect(await screen.findByText(/No connection/)).toBeVisible();
});

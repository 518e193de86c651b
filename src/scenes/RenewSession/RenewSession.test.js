import { act, screen } from "@testing-library/react-native";

import { PASSWORD, VERIFICATION_CODE } from "../../../test/factories";
import { fillFields, pressButton } from "../../../test/formActions";
import { renderApp } from "../../../test/renderApp";

async function submitPasswordFromWarning(password) {
  const { user, runtime } = await renderApp();
  const { token } = runtime.account.getState();
  await act(async () => runtime.session.setState({ isExpiringSoon: true }));
  await pressButton(user, /Session ends at/);
  await fillFields({ Password: password });
  await pressButton(user, "Continue");
  return { hasNewToken: () => runtime.account.getState().token !== token };
}

test("replaces the session and returns to Home without the warning", async () => {
  const { hasNewToken } = await submitPasswordFromWarning(PASSWORD);

  await fillFields({ "6-digit code": VERIFICATION_CODE });

  expect(await screen.findByRole("tab", { name: "Home" })).toBeSelected();
  expect(screen.queryByText(/Session ends at/)).toBeNull();
  expect(hasNewToken()).toBe(true);
});

test("keeps the current session after a wrong password", async () => {
  const { hasNewToken } = await submitPasswordFromWarning("mistyped");

  expect(await screen.findByText(/password is incorrect/)).toBeOnTheScreen();
  expect(hasNewToken()).toBe(false);
});

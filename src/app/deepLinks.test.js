import { act, screen } from "@testing-library/react-native";

import { pressButton } from "../../test/formActions";
import { renderApp } from "../../test/renderApp";

const CODE = "7KQM-X2PD-9RTW";
const RESET_URL = `offramp://reset-password?code=${CODE}`;

const openLink = (device, url) =>
  act(async () => device.controls.openDeepLink(url));

async function expectResetCode(code) {
  expect(await screen.findByLabelText("Reset code")).toHaveDisplayValue(code);
}

test("looks up the invitation whose link launched the app", async () => {
  const route = "POST /auth/invitations/lookup";
  const { api } = await renderApp({
    role: null,
    deviceState: { initialUrl: `offramp://invitation?code=${CODE}` },
    routes: { [route]: () => ({ displayName: "Rosa", mfaMethods: ["totp"] }) },
  });

  expect(await screen.findByText("Welcome, Rosa")).toBeOnTheScreen();
  expect(api.getRequests(route)).toMatchObject([{ body: { code: CODE } }]);
});

test("fills in the code of the latest link in a running app", async () => {
  const { device } = await renderApp({ role: null });

  await openLink(device, "offramp://reset-password?code=EARLIER");
  await expectResetCode("EARLIER");
  await openLink(device, RESET_URL);

  await expectResetCode(CODE);
});

test("follows a link after signing out from the locked app", async () => {
  const { user, device, runtime } = await renderApp();
  await act(async () => runtime.lock.setState({ isLocked: true }));

  await openLink(device, RESET_URL);
  await pressButton(user, "Sign out and continue");

  await expectResetCode(CODE);
});

test("discards a link when the user stays signed in", async () => {
  const { user, device, runtime } = await renderApp();
  await openLink(device, RESET_URL);
  await pressButton(user, "Stay signed in");

  await act(() => runtime.session.signOut());

  expect(screen.getByRole("heading", { name: "Sign in" })).toBeVisible();
  expect(screen.queryByLabelText("Reset code")).toBeNull();
});

import { screen, waitFor } from "@testing-library/react-native";

import { PASSWORD, PROFILES } from "../../../test/factories";
import {
  buildErrorResponse,
  withholdResponse,
} from "../../../test/fakeApi/responses";
import {
  fillFields,
  pressButton,
  pressReturnKey,
} from "../../../test/formActions";
import { renderScene } from "../../../test/render";
import SignIn from ".";

const { email } = PROFILES.police;
const CREDENTIALS = { "Work email": email, Password: PASSWORD };

const renderSignIn = (options) =>
  renderScene(SignIn, { role: null, ...options });

async function renderAfterSessionEnd(endReason, role) {
  const context = await renderScene(SignIn, { role });
  context.api.state.endSessions(endReason);
  await context.syncNow();
  return context;
}

test("opens Verify code with no route params", async () => {
  const { user, navigation } = await renderSignIn();

  await fillFields(CREDENTIALS);
  await pressButton(user, "Continue");

  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe("VerifyCode"),
  );
  expect(navigation.getCurrentRoute().params).toBeUndefined();
});

test("marks its fields for password managers", async () => {
  await renderSignIn();

  expect(screen.getByLabelText("Work email")).toHaveProp(
    "autoComplete",
    "username",
  );
  expect(screen.getByLabelText("Password")).toHaveProp(
    "autoComplete",
    "current-password",
  );
});

test("does not send a malformed email", async () => {
  const { user, api } = await renderSignIn();

  await fillFields({ ...CREDENTIALS, "Work email": "dana" });
  await pressButton(user, "Continue");

  expect(await screen.findByText(/Enter an email such as/)).toBeVisible();
  expect(api.getRequests("POST /auth/login")).toEqual([]);
});

test("keeps the typed text after a wrong password", async () => {
  const { user } = await renderSignIn();

  await fillFields({ ...CREDENTIALS, Password: "mistyped" });
  await pressButton(user, "Continue");

  expect(await screen.findByText(/password is incorrect/)).toBeVisible();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("mistyped");
});

test("says how long a lockout lasts", async () => {
  const { user, api } = await renderSignIn();
  api.setRoute("POST /auth/login", () =>
    buildErrorResponse("sign_in_locked", 429, { retryAfterSeconds: 530 }),
  );

  await fillFields(CREDENTIALS);
  await pressButton(user, "Continue");

  expect(await screen.findByText(/Try again in 9 minutes/)).toBeVisible();
});

test("sends one request when the return key is pressed twice", async () => {
  const { api } = await renderSignIn({
    routes: { "POST /auth/login": withholdResponse },
  });
  await fillFields(CREDENTIALS);

  await pressReturnKey("Password");
  await pressReturnKey("Password");

  expect(api.getRequests("POST /auth/login")).toHaveLength(1);
});

test("offers Retry after a failure with no connection", async () => {
  const { user } = await renderSignIn({ isOnline: false });

  await fillFields(CREDENTIALS);
  await pressButton(user, "Continue");

  expect(await screen.findByRole("button", { name: "Retry" })).toBeVisible();
});

test("passes the typed email to Forgot password", async () => {
  const { user, navigation } = await renderSignIn();

  await fillFields(CREDENTIALS);
  await pressButton(user, "Forgot password?");

  expect(navigation.getCurrentRoute().params).toEqual({ email });
});

test.each([
  ["session_expired", /12-hour session has ended/],
  ["session_revoked", /You were signed out/],
  ["user_deactivated", /has been deactivated/],
])("explains endReason=%s", async (endReason, expected) => {
  await renderAfterSessionEnd(endReason, "police");

  expect(await screen.findByText(expected)).toBeVisible();
});

test("lets an expired responder record an assessment offline", async () => {
  const { user, runtime, setOnline } = await renderAfterSessionEnd(
    "session_expired",
    "fire",
  );
  await setOnline(false);

  await pressButton(user, "Record an assessment");

  await waitFor(() =>
    expect(runtime.session.getState().status).toBe("restricted"),
  );
});

test("tells an expired coordinator that signing in needs a connection", async () => {
  const { setOnline } = await renderAfterSessionEnd(
    "session_expired",
    "coordinator",
  );

  await setOnline(false);

  expect(screen.getByText(/needs a connection/)).toBeVisible();
  expect(screen.queryByText("Record an assessment")).toBeNull();
});

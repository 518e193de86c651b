import { act, screen, waitFor } from "@testing-library/react-native";

import { useChallenge } from "~/hooks/useChallenge";

import { PASSWORD, PROFILES, VERIFICATION_CODE } from "../../../test/factories";
import { buildErrorResponse } from "../../../test/fakeApi/responses";
import { fillFields, pressButton } from "../../../test/formActions";
import { renderScene } from "../../../test/render";
import VerifyCode from ".";

const LABEL = "6-digit code";

function VerifyCodeWithChallenge(sceneProps) {
  return useChallenge() && <VerifyCode {...sceneProps} />;
}

async function renderVerifyCode(routes) {
  const context = await renderScene(VerifyCodeWithChallenge, {
    role: null,
    routes,
  });
  const credentials = { email: PROFILES.police.email, password: PASSWORD };
  await act(() => context.runtime.auth.signIn(credentials));
  return context;
}

async function expectSignedIn({ session }) {
  await waitFor(() => expect(session.getState().status).toBe("signedIn"));
}

test("names the number that received the code", async () => {
  await renderVerifyCode();

  expect(screen.getByText(/ending in 0100/)).toBeVisible();
});

test("marks its field for one-time-code autofill", async () => {
  await renderVerifyCode();

  expect(screen.getByLabelText(LABEL)).toHaveProp(
    "autoComplete",
    "one-time-code",
  );
});

test("submits a pasted code that contains a space", async () => {
  const { runtime } = await renderVerifyCode();

  await fillFields({ [LABEL]: "123 456" });

  await expectSignedIn(runtime);
});

test("does not send an incomplete code", async () => {
  const { user, api } = await renderVerifyCode();

  await fillFields({ [LABEL]: "12345" });
  await pressButton(user, "Verify");

  expect(await screen.findByText("Enter all 6 digits.")).toBeVisible();
  expect(api.getRequests("POST /auth/verify")).toEqual([]);
});

test("empties the field after a wrong code", async () => {
  await renderVerifyCode();

  await fillFields({ [LABEL]: "000000" });

  expect(await screen.findByText(/That code is not valid/)).toBeVisible();
  expect(screen.getByLabelText(LABEL)).toHaveDisplayValue("");
});

test("retries the same code after a connection failure", async () => {
  const { user, runtime, setOnline } = await renderVerifyCode();
  await setOnline(false);
  await fillFields({ [LABEL]: VERIFICATION_CODE });
  await screen.findByText(/No connection/);
  await setOnline(true);

  await pressButton(user, "Retry");

  await expectSignedIn(runtime);
});

test("goes back to start again when the challenge has expired", async () => {
  const { user, navigation } = await renderVerifyCode({
    "POST /auth/verify": () => buildErrorResponse("challenge_expired", 401),
  });
  await fillFields({ [LABEL]: VERIFICATION_CODE });

  await pressButton(user, "Start again");

  expect(navigation.getCurrentRoute().name).toBe("Previous");
});

test("empties the field when a new code is sent", async () => {
  const { user } = await renderVerifyCode();
  await fillFields({ [LABEL]: "123" });

  await pressButton(user, "Send a new code");

  expect(await screen.findByText("New code sent.")).toBeOnTheScreen();
  expect(screen.getByLabelText(LABEL)).toHaveDisplayValue("");
});

test("says when a new code could not be sent", async () => {
  const { user } = await renderVerifyCode({
    "POST /auth/resend": () => buildErrorResponse("sms_unavailable", 503),
  });

  await pressButton(user, "Send a new code");

  expect(await screen.findByText(/could not be sent/)).toBeVisible();
});

test("offers no new code for an authenticator", async () => {
  await renderVerifyCode({
    "POST /auth/login": () => ({ challengeId: "1", mfaMethod: "totp" }),
  });

  expect(screen.getByText("Open your authenticator")).toBeVisible();
  expect(screen.queryByText("Send a new code")).toBeNull();
});

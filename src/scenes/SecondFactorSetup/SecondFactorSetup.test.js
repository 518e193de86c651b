import { act, screen } from "@testing-library/react-native";

import { useChallenge } from "~/hooks/useChallenge";

import { VERIFICATION_CODE } from "../../../test/factories";
import { buildErrorResponse } from "../../../test/fakeApi/responses";
import { fillFields, pressButton } from "../../../test/formActions";
import { renderScene } from "../../../test/render";
import SecondFactorSetup from ".";

const totpSecret = "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ";
const totpUri = `otpauth://totp/Offramp:rosa@example.org?secret=${totpSecret}`;

function SetupWithChallenge() {
  return useChallenge() && <SecondFactorSetup />;
}

async function renderSetup(options) {
  const context = await renderScene(SetupWithChallenge, {
    role: null,
    ...options,
  });
  const challenge = {
    challengeId: "1",
    mfaMethod: "totp",
    totpUri,
    totpSecret,
  };
  await act(async () => context.runtime.auth.setState({ challenge }));
  return context;
}

test("opens the otpauth link", async () => {
  const { user, device } = await renderSetup();

  await pressButton(user, "Add to authenticator");

  expect(device.controls.getState().openedUrls).toEqual([totpUri]);
});

test("says when no app opens the link", async () => {
  const { user } = await renderSetup({ deviceState: { canOpenUrls: false } });

  await pressButton(user, "Add to authenticator");

  expect(await screen.findByText(/no authenticator app/)).toBeVisible();
});

test("copies the key without its spaces", async () => {
  const { user, device } = await renderSetup();

  await pressButton(user, "Copy setup key");

  expect(device.controls.getState().clipboardText).toBe(totpSecret);
});

test("says that the key must be replaced after the challenge expires", async () => {
  const { api } = await renderSetup();
  api.setRoute("POST /auth/verify", () =>
    buildErrorResponse("challenge_expired", 401),
  );

  await fillFields({ "6-digit code": VERIFICATION_CODE });

  expect(await screen.findByText(/new setup key/)).toBeVisible();
});

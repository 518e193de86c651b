import { screen, waitFor } from "@testing-library/react-native";

import { PASSWORD } from "../../../test/factories";
import { buildErrorResponse } from "../../../test/fakeApi/responses";
import { fillFields, pressButton } from "../../../test/formActions";
import { renderScene } from "../../../test/render";
import AcceptInvitation from ".";

const CODE = "7KQM-X2PD-9RTW";
const ACCEPT_ROUTE = "POST /auth/invitations/accept";
const INVITATION = {
  email: "rosa@example.org",
  displayName: "Rosa Delgado",
  agencyName: "Riverton Public Safety",
  phone: "+12065550188",
  mfaMethods: ["totp", "sms"],
};

async function submitCode(lookupResponse = INVITATION) {
  const context = await renderScene(AcceptInvitation, {
    role: null,
    routes: {
      "POST /auth/invitations/lookup": () => lookupResponse,
      [ACCEPT_ROUTE]: () => ({ challengeId: "1", mfaMethod: "totp" }),
    },
  });
  await fillFields({ "Invitation code": CODE });
  await pressButton(context.user, "Continue");
  return context;
}

async function submitSetup({ user, api, navigation }) {
  await fillFields({ "New password": PASSWORD });
  await pressButton(user, "Continue");
  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe("SecondFactorSetup"),
  );
  return api.getRequests(ACCEPT_ROUTE)[0].body;
}

async function chooseTextMessage(user) {
  await user.press(await screen.findByRole("radio", { name: /Text message/ }));
}

test("says what to do about an invalid code", async () => {
  await submitCode(buildErrorResponse("invalid_code", 401));

  expect(await screen.findByText(/ask your admin/)).toBeVisible();
});

test("enrolls an authenticator by default, with no phone number", async () => {
  const context = await submitCode();

  expect(await submitSetup(context)).toEqual({
    code: CODE,
    password: PASSWORD,
    mfaMethod: "totp",
  });
});

test("enrolls the invitation's phone number for text messages", async () => {
  const context = await submitCode();

  await chooseTextMessage(context.user);

  expect(await submitSetup(context)).toMatchObject({
    mfaMethod: "sms",
    phone: INVITATION.phone,
  });
});

test("requires a complete phone number for text messages", async () => {
  const { user } = await submitCode();
  await chooseTextMessage(user);

  await fillFields({ "New password": PASSWORD, "Mobile number": "555 0188" });
  await pressButton(user, "Continue");

  expect(await screen.findByText(/with its area code/)).toBeVisible();
});

test("does not offer text messages on a server without them", async () => {
  await submitCode({ ...INVITATION, mfaMethods: ["totp"] });

  expect(await screen.findByText("Authenticator app")).toBeVisible();
  expect(screen.queryByText("Text message")).toBeNull();
});

test("explains an invitation that expired after its lookup", async () => {
  const { user, api } = await submitCode();
  api.setRoute(ACCEPT_ROUTE, () => buildErrorResponse("invalid_code", 401));

  await fillFields({ "New password": PASSWORD });
  await pressButton(user, "Continue");

  expect(await screen.findByText(/ask your admin/)).toBeVisible();
});

import { screen } from "@testing-library/react-native";

import { PROFILES } from "../../../test/factories";
import { buildErrorResponse } from "../../../test/fakeApi/responses";
import { renderScene } from "../../../test/render";

import UserForm from ".";

const TEAM = {
  id: PROFILES.fire.teamId,
  name: "Station 7",
  discipline: "fire",
};

async function renderUserForm({ params, handleInvitation = () => ({}) } = {}) {
  const context = await renderScene(UserForm, {
    role: "admin",
    params,
    routes: {
      "GET /teams": () => ({ items: [TEAM] }),
      "POST /users": handleInvitation,
      "PATCH /users/{id}": () => ({}),
    },
  });
  await screen.findByText(TEAM.name);
  return context;
}

async function sendInvitation(user, optionName) {
  await user.paste(screen.getByLabelText("Full name"), "Tom Becker");
  await user.paste(screen.getByLabelText("Work email"), "t.becker@example.org");
  await user.press(screen.getByRole("radio", { name: optionName }));
  await user.press(screen.getByRole("button", { name: "Send invitation" }));
}

test("requires a team for a responder", async () => {
  const { user } = await renderUserForm();

  await sendInvitation(user, /Responder/);

  expect(screen.getByText("Choose the responder's team.")).toBeVisible();
});

test("invites a coordinator without a team", async () => {
  const { user, api } = await renderUserForm();

  await sendInvitation(user, /Coordinator/);

  expect(api.getRequests("POST /users")[0].body).toEqual({
    displayName: "Tom Becker",
    email: "t.becker@example.org",
    role: "coordinator",
    teamId: null,
  });
});

test("shows a duplicate email on its field and keeps the values", async () => {
  const fieldErrors = [{ field: "email", code: "duplicate" }];
  const { user } = await renderUserForm({
    handleInvitation: () =>
      buildErrorResponse("validation_failed", 422, { fieldErrors }),
  });

  await sendInvitation(user, TEAM.name);

  expect(
    await screen.findByText("This email already has an account."),
  ).toBeVisible();
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Tom Becker");
});

test("sends only the editable fields of an existing user", async () => {
  const { user, api } = await renderUserForm({
    params: { user: PROFILES.fire },
  });

  await user.press(screen.getByRole("radio", { name: /Coordinator/ }));
  await user.press(screen.getByRole("button", { name: "Save changes" }));

  expect(api.getRequests("PATCH /users/{id}")[0].body).toEqual({
    displayName: PROFILES.fire.displayName,
    role: "coordinator",
    teamId: TEAM.id,
  });
});

import { screen } from "@testing-library/react-native";

import { PROFILES } from "../../../test/factories";
import { buildErrorResponse } from "../../../test/fakeApi/responses";
import { getButton } from "../../../test/queries";
import { renderScene } from "../../../test/render";

import UserDetail from ".";

async function renderUserDetail(status, routes) {
  const context = await renderScene(UserDetail, {
    role: "admin",
    params: { userId: PROFILES.fire.id },
    routes: {
      "GET /users/{id}": () => ({ ...PROFILES.fire, status }),
      ...routes,
    },
  });
  await screen.findByText(PROFILES.fire.email);
  return context;
}

test.each([
  ["invited", /Resend invitation/, "POST /users/{id}/invitation"],
  ["locked", /Release lockout/, "POST /users/{id}/unlock"],
  ["deactivated", /Reactivate/, "PATCH /users/{id}"],
])(
  "restores access for a user who is %s",
  async (status, buttonName, routeName) => {
    const { user, api } = await renderUserDetail(status, {
      [routeName]: () => undefined,
    });

    await user.press(getButton(buttonName));

    expect(api.getRequests(routeName)).toMatchObject([
      { params: { id: PROFILES.fire.id } },
    ]);
  },
);

test("asks before it resets a sign-in", async () => {
  const routeName = "POST /users/{id}/reset-credentials";
  const { user, api } = await renderUserDetail("active", {
    [routeName]: () => undefined,
  });

  await user.press(getButton(/Reset sign-in/));

  expect(screen.getByText(/lose their password and second step/)).toBeVisible();
  expect(api.getRequests(routeName)).toEqual([]);
});

test("explains why the last admin cannot be deactivated", async () => {
  const { user } = await renderUserDetail("active", {
    "PATCH /users/{id}": () => buildErrorResponse("last_admin", 409),
  });
  await user.press(getButton(/Deactivate/));

  await user.press(getButton("Deactivate"));

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /at least one active admin/,
  );
});

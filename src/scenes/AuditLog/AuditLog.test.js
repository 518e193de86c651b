import { screen } from "@testing-library/react-native";

import { PROFILES } from "../../../test/factories";
import { getButton } from "../../../test/queries";
import { renderScene } from "../../../test/render";

import AuditLog from ".";

const ENTRY = {
  id: "1",
  userName: "Priya Raman",
  action: "view",
  eventType: "case_viewed",
  caseId: "7f3a91c2-0000-4000-8000-000000000000",
  caseIds: [],
  at: "2020-03-05T09:12:00",
  receivedAt: "2020-03-05T11:40:00",
  deviceId: "phone-1",
  ipAddress: "127.0.0.1",
};

const getLastQuery = (api) => api.getRequests("GET /audit").at(-1).query;

async function renderAuditLog() {
  const context = await renderScene(AuditLog, {
    role: "admin",
    routes: {
      "GET /audit": () => ({ items: [ENTRY], nextCursor: null }),
      "GET /users": () => ({
        items: [{ ...PROFILES.fire, status: "active" }],
        nextCursor: null,
      }),
    },
  });
  await screen.findByText("Viewed case 7F3A-91C2");
  return context;
}

async function filterByCase(user, text) {
  await user.press(getButton("Case"));
  await user.paste(screen.getByLabelText("Case number"), text);
  await user.press(getButton("Apply"));
}

test("accepts a case number in any letter case and spacing", async () => {
  const { user, api } = await renderAuditLog();

  await filterByCase(user, " 7f3a 91c2");

  expect(getLastQuery(api)).toEqual({
    caseNumber: "7F3A-91C2",
    includeLists: "false",
  });
});

test("shows an error for an incomplete case number", async () => {
  const { user } = await renderAuditLog();

  await filterByCase(user, "7F3A");

  expect(screen.getByRole("alert")).toHaveTextContent(/Enter the 8 characters/);
});

test("adds lists to the case filter", async () => {
  const { user, api } = await renderAuditLog();
  await filterByCase(user, "7F3A-91C2");

  await user.press(screen.getByRole("checkbox", { name: "Include lists" }));

  expect(getLastQuery(api).includeLists).toBe("true");
});

test("clears a filter from its chip", async () => {
  const { user, api } = await renderAuditLog();
  await filterByCase(user, "7F3A-91C2");

  await user.press(getButton("Clear filter 7F3A-91C2"));

  expect(getLastQuery(api)).toEqual({});
});

test("filters by user", async () => {
  const { user, api } = await renderAuditLog();

  await user.press(getButton("User"));
  await user.press(await screen.findByText(PROFILES.fire.displayName));

  expect(getLastQuery(api)).toEqual({ userId: PROFILES.fire.id });
});

test("filters by the last calendar year", async () => {
  const { user, api } = await renderAuditLog();

  await user.press(getButton("Dates"));
  await user.press(screen.getByRole("checkbox", { name: "Last year" }));
  await user.press(getButton("Apply"));

  expect(getLastQuery(api)).toEqual({
    from: expect.stringMatching(/-01-01$/),
    to: expect.stringMatching(/-12-31$/),
  });
});

test("shows when an entry made offline reached the server", async () => {
  const { user } = await renderAuditLog();

  await user.press(getButton(/Viewed case/));

  expect(screen.getByText("Mar 5, 2020, 11:40 AM")).toBeVisible();
});

import { screen } from "@testing-library/react-native";

import {
  buildCase,
  buildReferral,
  buildStatusEvent,
} from "../../../test/factories";
import { buildErrorBody } from "../../../test/fakeApi/responses";
import { getButton, queryButton } from "../../../test/queries";
import { renderScene } from "../../../test/render";
import { renderCaseDetail } from "../../../test/renderCaseDetail";

import CaseDetail from ".";

async function submitAddendum(user, text) {
  await user.press(getButton("Add addendum"));
  await user.paste(screen.getByLabelText("Correction or new detail"), text);
  await user.press(getButton("Save addendum"));
}

test("shows the narrative as text that cannot be edited", async () => {
  await renderCaseDetail("police", { narrative: "Calm after a talk." });

  expect(screen.getByText("Calm after a talk.")).toBeVisible();
  expect(screen.queryByDisplayValue("Calm after a talk.")).toBeNull();
});

test("shows each status event with its author and note", async () => {
  await renderCaseDetail("police", {
    statusEvents: [buildStatusEvent({ note: "Left a message." })],
  });

  expect(screen.getByRole("listitem")).toHaveTextContent(
    /Under reviewPriya Nair.*Left a message\./,
  );
});

test("offers no coordinator action", async () => {
  await renderCaseDetail("police", { referrals: [buildReferral()] });

  expect(queryButton(/Change status|Record outcome/)).toBeNull();
});

test("opens the referral picker", async () => {
  const { user, navigation, caseId } = await renderCaseDetail("police");

  await user.press(getButton("Add referral"));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "ReferralPicker",
    params: { caseId },
  });
});

test.each([
  [/Referrals need consent/, { consent: false }],
  [/5 of 5/, { referrals: Array.from({ length: 5 }, () => buildReferral()) }],
])("shows %s instead of Add referral", async (expectedText, caseFields) => {
  await renderCaseDetail("police", caseFields);

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(queryButton("Add referral")).toBeNull();
});

test("shows an offline addendum as unsent until the phone reconnects", async () => {
  const { user, setOnline } = await renderCaseDetail("police");
  await setOnline(false);

  await submitAddendum(user, "He is 34, not 43.");
  expect(await screen.findByText(/Not sent yet/)).toBeVisible();
  expect(getButton(/Saved on this phone/)).toBeVisible();
  await setOnline(true);

  expect(screen.getByText("He is 34, not 43.")).toBeVisible();
  expect(screen.queryByText(/Not sent yet/)).toBeNull();
});

test("rejects a blank addendum", async () => {
  const { user } = await renderCaseDetail("police");

  await submitAddendum(user, "  ");

  expect(
    await screen.findByText("Write the correction or new detail."),
  ).toBeVisible();
});

test("links a rejected change to Sync status", async () => {
  const { user, api, navigation } = await renderCaseDetail("police");
  api.state.getForcedResult = () => ({
    status: "rejected",
    error: buildErrorBody("validation_failed"),
  });
  await submitAddendum(user, "He is 34, not 43.");

  await user.press(await screen.findByText("A change was not sent."));

  expect(navigation.getCurrentRoute().name).toBe("SyncStatus");
});

test("shows a status change that arrives while the case is open", async () => {
  const { api, caseId, syncNow } = await renderCaseDetail("police");

  api.state.updateCase(caseId, { status: "under_review" });
  await syncNow();

  expect(screen.getByTestId("case-status")).toHaveTextContent(/Under review/);
});

test("says that an unknown case is no longer available", async () => {
  await renderScene(CaseDetail, { params: { caseId: buildCase().id } });

  expect(await screen.findByText("No longer available")).toBeVisible();
});

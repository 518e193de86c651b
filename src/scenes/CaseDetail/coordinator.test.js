import { screen } from "@testing-library/react-native";

import { buildCase, buildReferral } from "../../../test/factories";
import { getButton, getRadio, queryButton } from "../../../test/queries";
import { renderScene } from "../../../test/render";
import { renderCaseDetail } from "../../../test/renderCaseDetail";

import CaseDetail from ".";

const centerReferral = buildReferral();
const shelterReferral = buildReferral({ serviceName: "Harbor Shelter" });

const renderCase = (caseFields) => renderCaseDetail("coordinator", caseFields);

async function renderStatusConflict(currentStatus) {
  const context = await renderCase({ status: "under_review" });
  const { user, api, caseId } = context;
  api.state.updateCase(caseId, { status: currentStatus });
  await user.press(getButton("Change status"));
  await user.press(getButton("Move to Referred"));
  await screen.findByText("Your change was not applied");
  return context;
}

test("offers only the statuses that follow the current one", async () => {
  const { user } = await renderCase({ status: "referred" });

  await user.press(getButton("Change status"));

  expect(screen.getAllByRole("radio")).toHaveLength(2);
  expect(getRadio(/In progress/)).toBeChecked();
  expect(getRadio(/Closed, no contact/)).not.toBeChecked();
});

test("warns before a final status", async () => {
  const { user } = await renderCase({ status: "referred" });
  await user.press(getButton("Change status"));

  await user.press(getRadio(/Closed, no contact/));

  expect(screen.getByText("The case cannot be reopened.")).toBeVisible();
});

test("applies a status change offline and sends it on reconnect", async () => {
  const { user, api, setOnline, caseId } = await renderCase();
  await setOnline(false);

  await user.press(getButton("Change status"));
  await user.paste(screen.getByLabelText("Note"), "Calling today.");
  await user.press(getButton("Move to Under review"));
  await screen.findByText(/Not sent yet/);
  expect(screen.getByTestId("case-status")).toHaveTextContent(/Under review/);
  await setOnline(true);

  expect(api.state.cases.get(caseId).statusEvents).toMatchObject([
    { from: "submitted", to: "under_review", note: "Calling today." },
  ]);
});

test("offers only Record outcome on a resolved case", async () => {
  await renderCase({ status: "resolved", referrals: [centerReferral] });

  expect(getButton("Record outcome")).toBeVisible();
  expect(queryButton("Change status")).toBeNull();
});

test("records the outcome of the chosen referral", async () => {
  const { user, api, caseId, syncNow } = await renderCase({
    referrals: [centerReferral, shelterReferral],
  });

  await user.press(getButton("Record outcome"));
  await user.press(getButton(/Harbor Shelter/));
  await user.press(getRadio(/Completed/));
  await user.press(getButton("Save outcome"));
  await syncNow();

  expect(api.state.cases.get(caseId).referrals).toMatchObject([
    { outcome: "pending" },
    { outcome: "completed" },
  ]);
});

test("sends nothing for an unchanged outcome", async () => {
  const { user, api, syncNow } = await renderCase({
    referrals: [centerReferral],
  });

  await user.press(getButton("Record outcome"));
  await user.press(getButton("Save outcome"));
  await syncNow();

  expect(api.state.appliedItems).toEqual([]);
});

test("shows the server's status after a conflict", async () => {
  await renderStatusConflict("closed_no_contact");

  expect(
    screen.getByText(/You chose “Referred”.*“Closed, no contact”/),
  ).toBeVisible();
  expect(screen.getByTestId("case-status")).toHaveTextContent(/Closed/);
});

test("says so when another coordinator made the same change", async () => {
  await renderStatusConflict("referred");

  expect(screen.getByText(/their entry stands/)).toBeVisible();
});

test("dismisses a conflict", async () => {
  const { user } = await renderStatusConflict("closed_no_contact");

  await user.press(getButton("Dismiss"));

  expect(screen.queryByText("Your change was not applied")).toBeNull();
});

test("shows the server's outcome after a conflict", async () => {
  const { user, api, caseId } = await renderCase({
    referrals: [centerReferral],
  });
  api.state.updateCase(caseId, {
    referrals: [{ ...centerReferral, outcome: "declined" }],
  });

  await user.press(getButton("Record outcome"));
  await user.press(getRadio(/Accepted/));
  await user.press(getButton("Save outcome"));

  expect(await screen.findByText(/outcome to “Declined”/)).toBeVisible();
  expect(screen.getByText("Declined")).toBeVisible();
});

test("dials the subject's contact number", async () => {
  const { user, device } = await renderCase({ subjectContact: "+12065550142" });

  await user.press(getButton("Call the person"));

  expect(device.controls.getState().openedUrls).toEqual(["tel:2065550142"]);
});

test("says how old the copy is while offline", async () => {
  const { setOnline } = await renderCase();

  await setOnline(false);

  expect(screen.getByText("Offline. Updated just now.")).toBeVisible();
});

test("offers Retry for a case that is not on the phone while offline", async () => {
  await renderScene(CaseDetail, {
    role: "coordinator",
    isOnline: false,
    params: { caseId: buildCase().id },
  });

  expect(await screen.findByText("You are offline")).toBeVisible();
  expect(getButton("Retry")).toBeVisible();
});

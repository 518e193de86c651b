import { act, screen } from "@testing-library/react-native";

import {
  buildCase,
  buildReferral,
  buildService,
} from "../../../test/factories";
import { getButton, getCheckbox } from "../../../test/queries";
import { renderScene } from "../../../test/render";

import ReferralPicker from ".";

const center = buildService({ name: "Crisis Center" });
const clinic = buildService({ name: "Harbor Clinic" });
const pantry = buildService({ name: "Food Pantry", categories: ["food"] });

async function renderPicker({
  caseFields,
  isAfterSubmit,
  services = [center, pantry, clinic],
} = {}) {
  const caseRecord = buildCase(caseFields);
  const context = await renderScene(ReferralPicker, {
    params: { caseId: caseRecord.id, isAfterSubmit },
    cases: [caseRecord],
    services,
  });
  return { ...context, caseId: caseRecord.id };
}

test("lists the services for the case's needs until All services is chosen", async () => {
  const { user } = await renderPicker();
  expect(screen.queryByText(pantry.name)).toBeNull();

  await user.press(getCheckbox("All services"));

  expect(screen.getByText(pantry.name)).toBeVisible();
});

test("queues one referral per service with the note, offline", async () => {
  const { user, userData, setOnline, navigation } = await renderPicker();
  await setOnline(false);

  await user.press(getCheckbox(/Crisis Center/));
  await user.press(getCheckbox(/Harbor Clinic/));
  await user.paste(screen.getByLabelText("Note for the referral"), "Has a dog");
  await user.press(getButton("Refer to 2 services"));

  await screen.findByText("2 referrals saved");
  expect(userData.outbox.getItems()).toMatchObject([
    { payload: { serviceId: center.id, note: "Has a dog" } },
    { payload: { serviceId: clinic.id, note: "Has a dog" } },
  ]);
  expect(navigation.getCurrentRoute().name).toBe("Previous");
});

test("replaces itself with Case detail after Submit", async () => {
  const { user, navigation, caseId } = await renderPicker({
    isAfterSubmit: true,
  });

  await user.press(getButton("Skip"));

  expect(navigation.getRootState().routes).toMatchObject([
    { name: "Previous" },
    { name: "CaseDetail", params: { caseId } },
  ]);
});

test("disables the services and says why without consent", async () => {
  await renderPicker({ caseFields: { consent: false } });

  expect(screen.getByText("Referrals need consent")).toBeVisible();
  expect(getCheckbox(/Crisis Center/)).toBeDisabled();
});

test("disables a service that the case is already referred to", async () => {
  await renderPicker({
    caseFields: { referrals: [buildReferral({ serviceId: center.id })] },
  });

  expect(getCheckbox(/Crisis Center/)).toBeChecked();
  expect(getCheckbox(/Crisis Center/)).toBeDisabled();
});

test("counts existing referrals toward the limit of 5", async () => {
  const referrals = Array.from({ length: 4 }, () => buildReferral());
  const { user } = await renderPicker({ caseFields: { referrals } });

  await user.press(getCheckbox(/Crisis Center/));

  expect(screen.getByText(/5 of 5 chosen/)).toBeVisible();
  expect(getCheckbox(/Harbor Clinic/)).toBeDisabled();
  expect(getCheckbox(/Crisis Center/)).toBeEnabled();
});

test("lists a chosen service that the need filter hides", async () => {
  const { user } = await renderPicker();
  await user.press(getCheckbox("All services"));
  await user.press(getCheckbox(/Food Pantry/));
  await user.press(
    screen.getAllByRole("checkbox", { name: "Mental health" })[0],
  );

  await user.press(getCheckbox("Chosen 1"));

  expect(getCheckbox(/Food Pantry/)).toBeChecked();
  expect(screen.queryByText(center.name)).toBeNull();
});

test("rejects a note of over 500 characters", async () => {
  const { user, userData } = await renderPicker();
  await user.press(getCheckbox(/Crisis Center/));

  await user.paste(
    screen.getByLabelText("Note for the referral"),
    "a".repeat(501),
  );
  await user.press(getButton("Refer to 1 service"));

  expect(await screen.findByText(/500 characters or fewer/)).toBeVisible();
  expect(userData.outbox.getItems()).toEqual([]);
});

test("keeps the selection when the phone cannot save", async () => {
  const { user, device } = await renderPicker();
  await user.press(getCheckbox(/Crisis Center/));
  device.controls.setState({ failingMethods: ["keyValueStore.setItems"] });

  await user.press(getButton("Refer to 1 service"));

  expect(await screen.findByText(/This phone could not save/)).toBeVisible();
  expect(getCheckbox(/Crisis Center/)).toBeChecked();
});

test("asks before Skip discards a selection", async () => {
  const { user } = await renderPicker({ isAfterSubmit: true });
  await user.press(getCheckbox(/Crisis Center/));

  await user.press(getButton("Skip"));

  expect(screen.getByText("Discard your changes?")).toBeVisible();
});

test("continues past an empty directory", async () => {
  const { user, navigation } = await renderPicker({
    services: [],
    isAfterSubmit: true,
  });
  expect(screen.getByText("No services yet")).toBeVisible();

  await user.press(getButton("Continue"));

  expect(navigation.getCurrentRoute().name).toBe("CaseDetail");
});

test("queues a selection after the session expires", async () => {
  const { user, userData, api, syncNow } = await renderPicker();
  await user.press(getCheckbox(/Crisis Center/));
  api.state.endSessions("session_expired");
  await syncNow();
  const addReferrals = jest.spyOn(userData.caseActions, "addReferrals");

  await user.press(getButton("Refer to 1 service"));

  expect(await screen.findByText(/Sign in to send it/)).toBeOnTheScreen();
  expect(addReferrals).toHaveBeenCalledTimes(1);
});

test("says so when the case leaves the phone", async () => {
  const { userData, caseId } = await renderPicker();

  await act(() => userData.cases.deleteRecords([caseId]));

  expect(screen.getByText("No longer available")).toBeVisible();
});

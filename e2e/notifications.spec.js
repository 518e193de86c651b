import {
  checkScreen,
  expect,
  expectCaseOpen,
  expectCaseStatus,
  getButton,
  getCaseNumber,
  getDeviceState,
  getHeading,
  listMessages,
  moveCase,
  openCase,
  relaunch,
  setDeviceState,
  signIn,
  tapNotification,
  test,
  unlock,
} from "./support";

async function listPresentedNotifications(page) {
  return (await getDeviceState(page)).presentedNotifications;
}

test("check 5: a status change notifies the responder, and a tap opens the case", async ({
  page,
  openPhone,
  agency,
  api,
}) => {
  const caseRecord = await api.coordinator.changeStatus(
    await api.police.submitCase(),
    "under_review",
  );
  await signIn(page, agency.police);
  await expect(getButton(page, "Notifications, 2 unread")).toBeVisible();
  const coordinatorPage = await openPhone();
  await signIn(coordinatorPage, agency.coordinator);
  await openCase(coordinatorPage, caseRecord);

  await moveCase(coordinatorPage, "Referred");

  await expect
    .poll(() => listMessages(agency.police.id))
    .toContainEqual(
      expect.objectContaining({
        channel: "push",
        body: expect.stringContaining("referred"),
      }),
    );
  await expect
    .poll(() => listPresentedNotifications(page))
    .toMatchObject([
      { body: `Case ${getCaseNumber(caseRecord)} was updated.` },
    ]);
  await tapNotification(page);
  await expectCaseOpen(page, caseRecord);
  await expectCaseStatus(page, "Referred");
  await getButton(page, "Back").click();
  await expect(getButton(page, "Notifications")).toBeVisible();
});

test("check 5: a tap from a cold start opens the case after unlock", async ({
  page,
  agency,
  api,
}) => {
  const caseRecord = await api.police.submitCase();
  await signIn(page, agency.police);
  await expect(getButton(page, "Notifications, 1 unread")).toBeVisible();
  await api.coordinator.changeStatus(caseRecord, "referred");
  await expect.poll(() => listPresentedNotifications(page)).toHaveLength(2);
  const [, { data }] = await listPresentedNotifications(page);

  await relaunch(page, { pendingTapData: data });

  await expect(getHeading(page, "Offramp is locked")).toBeVisible();
  await expect(page.getByText(caseRecord.locationNote)).toHaveCount(0);
  await unlock(page, agency.police);
  await expectCaseOpen(page, caseRecord);
  await expectCaseStatus(page, "Referred");
});

test("lists status changes while the permission is denied", async ({
  openPhone,
  agency,
  api,
}) => {
  const page = await openPhone({ notificationPermission: "denied" });
  await signIn(page, agency.police);
  await getButton(page, "Notifications").click();
  await expect(getHeading(page, "No notifications yet")).toBeVisible();
  await checkScreen(page, "notifications-empty-denied");

  const closedCase = await api.police.submitCase({
    locationNote:
      "Under the Fifth Avenue overpass, behind the transit maintenance yard",
  });
  await api.coordinator.changeStatus(closedCase, "closed_no_contact");
  const referredCase = await api.police.submitCase();
  await api.coordinator.changeStatus(referredCase, "referred");
  await expect(page.getByText("6 unread")).toBeVisible();
  await openCase(page, closedCase);
  await expectCaseStatus(page, "Closed, no contact");
  await getButton(page, "Back").click();
  await expect(page.getByText("3 unread")).toBeVisible();

  await getButton(page, /Open settings/).click();
  await setDeviceState(page, { appState: "background" });
  await setDeviceState(page, {
    notificationPermission: "granted",
    appState: "active",
  });
  await expect(getButton(page, /Open settings/)).toBeHidden();
  await checkScreen(page, "notifications-unread");
});

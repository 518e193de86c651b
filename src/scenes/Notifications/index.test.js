import { act, screen } from "@testing-library/react-native";

import { buildCase, buildNotification } from "../../../test/factories";
import { getButton, queryButton } from "../../../test/queries";
import { renderScene } from "../../../test/render";

import Notifications from ".";

const caseRecord = buildCase({
  id: "7f3a91c2-0000-4000-8000-000000000000",
  subjectName: "Jordan Ellis",
});
const inbox = {
  cases: [caseRecord],
  notifications: [buildNotification({ caseId: caseRecord.id })],
};

test("shows the status and the case, without the subject's name", async () => {
  await renderScene(Notifications, inbox);

  expect(getButton(/Referred/)).toHaveTextContent(
    /7F3A-91C2 · 5th Ave underpass.*New/,
  );
  expect(screen.queryByText(/Jordan/)).toBeNull();
});

test("opens the case of a pressed notification", async () => {
  const { user, navigation } = await renderScene(Notifications, inbox);

  await user.press(getButton(/Referred/));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "CaseDetail",
    params: { caseId: caseRecord.id },
  });
});

test("marks every notification read", async () => {
  const { user } = await renderScene(Notifications, inbox);

  await user.press(getButton("Mark all as read"));

  expect(await screen.findByText("Nothing unread")).toBeVisible();
  expect(screen.queryByText("New")).toBeNull();
});

test("explains an empty inbox", async () => {
  await renderScene(Notifications);

  expect(screen.getByText("No notifications yet")).toBeVisible();
});

test("opens the OS settings when the permission is denied", async () => {
  const { user, device } = await renderScene(Notifications, {
    deviceState: { notificationPermission: "denied" },
  });

  await user.press(getButton(/Open settings/));

  expect(device.controls.getState().settingsOpenCount).toBe(1);
});

test("turns alerts back on when the app's setting is off", async () => {
  const { user, runtime } = await renderScene(Notifications);
  await act(() => runtime.preferences.setNotificationsEnabled(false));

  await user.press(getButton(/Turn on/));

  expect(queryButton(/Turn on/)).toBeNull();
});

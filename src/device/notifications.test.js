import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createNotifications } from "./notifications";

const CONTENT = {
  title: "Offramp",
  body: "A case was updated.",
  data: { caseId: "7f3a" },
};
const TAP_RESPONSE = { notification: { request: { content: CONTENT } } };

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [
    { status: "undetermined", granted: false, canAskAgain: true },
    "undetermined",
  ],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("maps the permission %j to %s", async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifications().getPermission()).toBe(expectedPermission);
});

test("reports a refused request as denied, even if the OS would ask again", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({
    status: "denied",
    canAskAgain: true,
  });

  expect(await createNotifications().requestPermission()).toBe("denied");
});

test("returns the OS push token", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: "token" });

  expect(await createNotifications().getPushToken()).toBe("token");
});

test("returns no push token when Firebase is not configured", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(
    new Error("FirebaseApp is not initialized"),
  );

  expect(await createNotifications().getPushToken()).toBeNull();
});

test("returns no push token when the OS never answers", async () => {
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

  const pushToken = createNotifications().getPushToken();
  await jest.runAllTimersAsync();

  expect(await pushToken).toBeNull();
});

test("presents a notification under its ID", async () => {
  await createNotifications().presentNotification({ id: "1", ...CONTENT });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "1",
    content: CONTENT,
    trigger: { channelId: "case-updates" },
  });
});

test("creates the notification channel on Android only", async () => {
  await createNotifications().presentNotification({ id: "1", ...CONTENT });

  const { calls } = Notifications.setNotificationChannelAsync.mock;
  expect(calls.map(([channelId]) => channelId)).toEqual(
    Platform.select({ android: ["case-updates"], ios: [] }),
  );
});

test.each([
  [null, true],
  [{ type: "channel" }, true],
  [{ type: "push" }, false],
])(
  "in the foreground, trigger=%j has shouldShowBanner=%s",
  async (trigger, shouldShowBanner) => {
    createNotifications();
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    const behavior = await handler.handleNotification({ request: { trigger } });

    expect(behavior).toMatchObject({ shouldShowBanner });
  },
);

test("passes a tapped notification's data to the listener", () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);
  const [emitResponse] =
    Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(TAP_RESPONSE);

  expect(listener).toHaveBeenCalledWith(CONTENT.data);
});

test("consumes the tap that launched the app", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(CONTENT.data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

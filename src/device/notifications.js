import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { rejectAfterTimeout } from "./rejectAfterTimeout";

/** app.config.js names the same channel as the default for push messages. */
const CHANNEL_ID = "case-updates";
const PUSH_TOKEN_TIMEOUT_MS = 10_000;

/** Creates the adapter, and lets notifications show while the app is in the foreground. */
export function createNotifications() {
  Notifications.setNotificationHandler({ handleNotification });

  return {
    getPermission,
    requestPermission,
    getPushToken,
    presentNotification,
    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToTaps,
  };
}

async function handleNotification({ request }) {
  // The running app presents each update itself, so a push would repeat it.
  const isLocal = request.trigger?.type !== "push";
  return {
    shouldShowBanner: isLocal,
    shouldShowList: isLocal,
    // Android shows no banner for a silent notification.
    shouldPlaySound: isLocal,
    shouldSetBadge: false,
  };
}

/** Returns "granted", "denied", or "undetermined" while the OS would still ask. */
async function getPermission() {
  const { status, granted, canAskAgain } =
    await Notifications.getPermissionsAsync();
  // Android 13 and later report "denied" before the first request too.
  return !granted && canAskAgain ? "undetermined" : status;
}

async function requestPermission() {
  await createChannel();
  const { status } = await Notifications.requestPermissionsAsync();
  return status;
}

/** Returns null on Android without Firebase, and on iOS while APNs is unreachable. */
async function getPushToken() {
  try {
    const token = await rejectAfterTimeout(
      Notifications.getDevicePushTokenAsync(),
      PUSH_TOKEN_TIMEOUT_MS,
    );
    return token.data;
  } catch {
    return null;
  }
}

async function presentNotification({ id, title, body, data }) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** Calls `listener` with the `data` of each tapped notification, including one that launched the app. */
function subscribeToTaps(listener) {
  function deliverTap(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data ?? {});
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(deliverTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) deliverTap(launchResponse);
  return () => subscription.remove();
}

async function createChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Case updates",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

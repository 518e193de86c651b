import Banner from "~/components/Banner";
import { useNotificationPermission } from "~/hooks/useNotificationPermission";
import { usePreferences } from "~/hooks/usePreferences";
import { useRuntime } from "~/hooks/useRuntime";

/** Shows while the OS permission or the app's own setting suppresses alerts, and resolves whichever does. */
export default function AlertsOffBanner() {
  const { device, notifications, preferences } = useRuntime();
  const permission = useNotificationPermission();
  const isEnabled = usePreferences((state) => state.areNotificationsEnabled);

  async function enableAlerts() {
    await preferences.setNotificationsEnabled(true);
    await notifications.requestPermission();
  }

  if (permission === "denied") {
    return (
      <Banner
        icon="bell-off-outline"
        tone="blue"
        message="Alerts are blocked."
        actionLabel="Open settings"
        onPress={device.links.openSettings}
      />
    );
  }
  if (isEnabled && permission !== "undetermined") {
    return null;
  }
  return (
    <Banner
      icon="bell-off-outline"
      tone="blue"
      message="Alerts are off."
      actionLabel="Turn on"
      onPress={enableAlerts}
    />
  );
}

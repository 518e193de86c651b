import Icon from "~/components/Icon";
import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import RowGroup from "~/components/RowGroup";
import SwitchRow from "~/components/SwitchRow";
import { useNotificationPermission } from "~/hooks/useNotificationPermission";
import { usePreferences } from "~/hooks/usePreferences";
import { useRuntime } from "~/hooks/useRuntime";

import Section from "./Section";

export default function NotificationSection() {
  const { device, notifications, preferences } = useRuntime();
  const permission = useNotificationPermission();
  const isEnabled = usePreferences((state) => state.areNotificationsEnabled);

  async function setNotificationsEnabled(shouldEnable) {
    await preferences.setNotificationsEnabled(shouldEnable);
    if (shouldEnable && permission === "undetermined") {
      await notifications.requestPermission();
    }
  }

  return (
    <Section title="Notifications">
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="bell-outline" />}
          title="Case notifications"
          subtitle="When a case changes status"
          value={isEnabled && permission !== "undetermined"}
          onChange={setNotificationsEnabled}
        />
        {isEnabled && permission === "denied" && (
          <ListRow
            leading={<IconTile icon="bell-off-outline" tone="yellow" />}
            title="Open phone settings"
            subtitle="This phone is blocking notifications from Offramp"
            trailing={<Icon name="open-in-new" color="onSurfaceVariant" />}
            onPress={() => device.links.openSettings()}
          />
        )}
      </RowGroup>
    </Section>
  );
}

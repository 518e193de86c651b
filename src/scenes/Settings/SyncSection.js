import { useNavigation } from "@react-navigation/native";

import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import RowGroup from "~/components/RowGroup";
import { formatCount, joinDetails } from "~/domain/formatText";
import { useSyncStatus } from "~/hooks/useSyncStatus";

import Section from "./Section";

function getSyncSummary({ unsyncedCount, flaggedCount }) {
  if (flaggedCount > 0) {
    const text = `${formatCount(flaggedCount, "case")} could not be sent`;
    return { icon: "cloud-alert-outline", tone: "red", text };
  }
  if (unsyncedCount > 0) {
    const text = formatCount(unsyncedCount, "unsynced case");
    return { icon: "cloud-upload-outline", tone: "yellow", text };
  }
  return {
    icon: "cloud-check-outline",
    tone: "green",
    text: "Everything is sent",
  };
}

export default function SyncSection() {
  const navigation = useNavigation();
  const syncStatus = useSyncStatus();
  const { icon, tone, text } = getSyncSummary(syncStatus);

  return (
    <Section title="Data on this phone">
      <RowGroup>
        <ListRow
          hasChevron
          leading={<IconTile icon={icon} tone={tone} />}
          title="Sync status"
          subtitle={joinDetails(!syncStatus.isOnline && "Offline", text)}
          onPress={() => navigation.navigate("SyncStatus")}
        />
      </RowGroup>
    </Section>
  );
}

import { useNavigation } from "@react-navigation/native";

import Banner from "~/components/Banner";
import { formatCount, formatNumber } from "~/domain/formatText";
import { formatTimeAgo } from "~/domain/formatTime";
import { useCurrentTime } from "~/hooks/useCurrentTime";
import { useSyncStatus } from "~/hooks/useSyncStatus";

function getBannerProps(syncStatus, now) {
  const { isOnline, error, lastSyncedAt, unsyncedCount, flaggedCount } =
    syncStatus;
  if (flaggedCount > 0) {
    return {
      icon: "alert-circle-outline",
      tone: "red",
      message: `${formatCount(flaggedCount, "case")} not sent.`,
      actionLabel: "Review",
    };
  }

  const icon = isOnline ? "cloud-sync-outline" : "cloud-off-outline";
  if (unsyncedCount > 0) {
    const onlineMessage = error ? "Waiting to send." : "Sending…";
    return {
      icon,
      tone: isOnline && !error ? "blue" : "yellow",
      message: isOnline ? onlineMessage : "Offline. Saved on this phone.",
      actionLabel: `${formatNumber(unsyncedCount)} unsynced`,
    };
  }
  if (isOnline && !error) {
    return null;
  }

  const problem = isOnline ? "Could not sync." : "Offline.";
  if (!lastSyncedAt) {
    return { icon, message: isOnline ? problem : `${problem} Not synced yet.` };
  }
  return {
    icon,
    announcement: problem,
    message: `${problem} Updated ${formatTimeAgo(lastSyncedAt, now)}.`,
  };
}

/** Reports flagged cases, unsynced cases or a lost connection, and opens Sync status. Renders nothing otherwise. */
export default function SyncBanner() {
  const navigation = useNavigation();
  const bannerProps = getBannerProps(useSyncStatus(), useCurrentTime());

  return (
    bannerProps && (
      <Banner
        {...bannerProps}
        onPress={() => navigation.navigate("SyncStatus")}
      />
    )
  );
}

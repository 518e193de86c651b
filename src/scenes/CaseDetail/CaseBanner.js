import { useNavigation } from "@react-navigation/native";

import Banner from "~/components/Banner";
import StaleDataBanner from "~/containers/StaleDataBanner";
import { useSyncStatus } from "~/hooks/useSyncStatus";
import { useUser } from "~/hooks/useUser";

/** Reports the most severe of: a flagged change to this case, a delayed one, or a copy that may be stale. */
export default function CaseBanner({
  caseRecord,
  fetchedAt,
  refreshError,
  onRefresh,
}) {
  const navigation = useNavigation();
  const { role } = useUser();
  const { isOnline, error: syncError, lastSyncedAt } = useSyncStatus();
  const openSyncStatus = () => navigation.navigate("SyncStatus");

  if (caseRecord.isFlagged) {
    return (
      <Banner
        icon="alert-circle-outline"
        tone="red"
        message={
          caseRecord.status === "queued"
            ? "This case was not sent."
            : "A change was not sent."
        }
        actionLabel="Review"
        onPress={openSyncStatus}
      />
    );
  }
  if (caseRecord.isPending && (!isOnline || syncError)) {
    return (
      <Banner
        icon="cloud-off-outline"
        message={
          isOnline ? "Waiting to send." : "Offline. Saved on this phone."
        }
        onPress={openSyncStatus}
      />
    );
  }
  if (isOnline && !refreshError) {
    return null;
  }
  // Each sync confirms that a responder's copies are current, without downloading them again.
  const updatedAt = role === "responder" ? lastSyncedAt : null;
  return (
    <StaleDataBanner
      isOffline={!isOnline}
      updatedAt={updatedAt ?? fetchedAt}
      onRetry={onRefresh}
    />
  );
}

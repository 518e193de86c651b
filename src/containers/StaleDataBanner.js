import Banner from "~/components/Banner";
import { formatTimeAgo } from "~/domain/formatTime";
import { useCurrentTime } from "~/hooks/useCurrentTime";

/** Says how old the displayed data is, after a refresh failed or while offline. */
export default function StaleDataBanner({ isOffline, updatedAt, onRetry }) {
  const now = useCurrentTime();

  return (
    <Banner
      icon={isOffline ? "cloud-off-outline" : "alert-outline"}
      message={`${isOffline ? "Offline" : "Could not refresh"}. Updated ${formatTimeAgo(updatedAt, now)}.`}
      actionLabel="Retry"
      onPress={onRetry}
    />
  );
}

import Banner from "~/components/Banner";
import { formatTimeAgo } from "~/domain/formatTime";
import { useCurrentTime } from "~/hooks/useCurrentTime";

/** Says how old the displayed data is, after a refresh failed or while offline. */
export default function StaleDataBanner({ isOffline, updatedAt, onRetry }) {
  const now = useCurrentTime();
  const problem = isOffline ? "Offline." : "Could not refresh.";

  return (
    <Banner
      icon={isOffline ? "cloud-off-outline" : "alert-outline"}
      message={`${problem} Updated ${formatTimeAgo(updatedAt, now)}.`}
      announcement={problem}
      actionLabel="Retry"
      onPress={onRetry}
    />
  );
}

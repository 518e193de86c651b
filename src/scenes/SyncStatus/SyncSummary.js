import Notice from "~/components/Notice";
import { formatCount } from "~/domain/formatText";

/** Says what happens next to the unsent changes. */
export default function SyncSummary({ isOnline, unsyncedCount, flaggedCount }) {
  if (flaggedCount > 0) {
    return (
      <Notice
        tone="red"
        title={`${formatCount(flaggedCount, "case needs", "cases need")} your attention`}
        message="Nothing is lost. Each change stays on this phone until it is sent or you discard it."
      />
    );
  }
  return (
    <Notice
      tone={isOnline ? "blue" : "yellow"}
      icon={isOnline ? "cloud-sync-outline" : "cloud-off-outline"}
      title={`${formatCount(unsyncedCount, "case")} waiting to send`}
      message={
        isOnline
          ? "Your work is saved on this phone. Offramp keeps trying by itself."
          : "You are offline. Your work is saved on this phone and sends when the connection returns."
      }
    />
  );
}

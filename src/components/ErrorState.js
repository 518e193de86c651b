import { getErrorMessage } from "~/domain/errorMessages";

import Button from "./Button";
import EmptyState from "./EmptyState";
import { useAnnouncement } from "./useAnnouncement";

/** Replaces content that failed to load. */
export default function ErrorState({ error, onRetry }) {
  const message = getErrorMessage(error);
  const isOffline = error.code === "offline";
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
      tone={isOffline ? "yellow" : "red"}
      title={isOffline ? "You are offline" : "Could not load"}
      message={message}
    >
      <Button
        label="Retry"
        icon="refresh"
        variant="tonal"
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}

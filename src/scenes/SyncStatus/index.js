import { useState } from "react";

import Button from "~/components/Button";
import DataList from "~/components/DataList";
import EmptyState from "~/components/EmptyState";
import Footer from "~/components/Footer";
import Header from "~/components/Header";
import Screen from "~/components/Screen";
import { useSnackbar } from "~/components/SnackbarHost";
import { formatCaseNumber } from "~/domain/caseLabels";
import { getErrorMessage } from "~/domain/errorMessages";
import { formatTimeAgo } from "~/domain/formatTime";
import { groupItemsByCase } from "~/domain/outboxItems";
import { useCurrentTime } from "~/hooks/useCurrentTime";
import { useOutboxItems } from "~/hooks/useOutboxItems";
import { useSyncStatus } from "~/hooks/useSyncStatus";
import { useUser } from "~/hooks/useUser";
import { useUserData } from "~/hooks/useUserData";

import DiscardItemSheet from "./DiscardItemSheet";
import OutboxRow from "./OutboxRow";
import SyncSummary from "./SyncSummary";

function describeEmptyOutbox({ isOnline, error }) {
  if (!isOnline) {
    return "You are offline. Updates arrive when the connection returns.";
  }
  return error
    ? `Updates could not be downloaded. ${getErrorMessage(error)}`
    : "This phone is up to date.";
}

export default function SyncStatus({ navigation }) {
  const { role } = useUser();
  const { drafts, sync } = useUserData();
  const items = useOutboxItems();
  const syncStatus = useSyncStatus();
  const showSnackbar = useSnackbar();
  const now = useCurrentTime();
  const [isRetrying, setIsRetrying] = useState(false);
  const [discardItemId, setDiscardItemId] = useState(null);
  // The sheet closes by itself if its item is sent in the meantime.
  const itemToDiscard = items.find(({ id }) => id === discardItemId);

  async function retrySync() {
    setIsRetrying(true);
    await sync.retryNow();
    setIsRetrying(false);
    const { error } = sync.getState();
    if (error) {
      showSnackbar(getErrorMessage(error));
    }
  }

  async function reopenCase({ id, caseId }) {
    // If the server accepted the attempt in flight, the corrections would be lost.
    if (sync.isSendingItem(id)) {
      showSnackbar("This case is being sent. Wait a moment.");
      return;
    }
    try {
      await drafts.reopenCase(caseId);
      navigation.navigate("Assessment", { draftId: caseId });
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  }

  function renderRow(item) {
    const canReopen =
      role === "responder" && item.entity === "case" && item.isRejected;
    return (
      <OutboxRow
        item={item}
        onReopen={canReopen ? () => reopenCase(item) : null}
        onDiscard={() => setDiscardItemId(item.id)}
      />
    );
  }

  return (
    <Screen>
      <Header
        title="Sync status"
        subtitle={
          syncStatus.lastSyncedAt
            ? `Last synced ${formatTimeAgo(syncStatus.lastSyncedAt, now)}`
            : "Not synced yet"
        }
        onBack={navigation.goBack}
      />
      <DataList
        items={[...groupItemsByCase(items).values()].flat()}
        getSectionTitle={({ caseId }) => `Case ${formatCaseNumber(caseId)}`}
        renderRow={renderRow}
        header={items.length > 0 && <SyncSummary {...syncStatus} />}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            tone="green"
            title="Everything is sent"
            message={describeEmptyOutbox(syncStatus)}
          />
        }
        onRefresh={sync.syncNow}
      />
      <Footer>
        <Button
          label={items.length > 0 ? "Retry now" : "Sync now"}
          icon="sync"
          isLoading={isRetrying}
          onPress={retrySync}
        />
      </Footer>
      {itemToDiscard && (
        <DiscardItemSheet
          item={itemToDiscard}
          onDismiss={() => setDiscardItemId(null)}
        />
      )}
    </Screen>
  );
}

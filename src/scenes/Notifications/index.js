import Button from "~/components/Button";
import DataList from "~/components/DataList";
import EmptyState from "~/components/EmptyState";
import Footer from "~/components/Footer";
import Header from "~/components/Header";
import Screen from "~/components/Screen";
import SyncBanner from "~/containers/SyncBanner";
import { formatNumber } from "~/domain/formatText";
import { formatDay } from "~/domain/formatTime";
import { useCurrentTime } from "~/hooks/useCurrentTime";
import { useDownloadError } from "~/hooks/useDownloadError";
import { useNotifications } from "~/hooks/useNotifications";
import { useUserData } from "~/hooks/useUserData";

import AlertsOffBanner from "./AlertsOffBanner";
import NotificationRow from "./NotificationRow";

export default function Notifications({ navigation }) {
  const { inbox, sync } = useUserData();
  const { notifications, unreadCount, isLoading } = useNotifications();
  const downloadError = useDownloadError();
  const isInboxLoaded =
    notifications.length > 0 || !(isLoading || downloadError);
  const now = useCurrentTime();

  return (
    <Screen>
      <Header
        title="Notifications"
        subtitle={
          unreadCount > 0
            ? `${formatNumber(unreadCount)} unread`
            : isInboxLoaded && "Nothing unread"
        }
        onBack={navigation.goBack}
      />
      <SyncBanner />
      <AlertsOffBanner />
      <DataList
        items={notifications}
        getSectionTitle={({ at }) => formatDay(at, now)}
        renderRow={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() =>
              navigation.navigate("CaseDetail", { caseId: notification.caseId })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="No notifications yet"
            message="When one of your cases changes status, you will see it here."
          >
            <Button
              label="Go to Home"
              variant="tonal"
              onPress={() => navigation.popTo("Tabs", { tabName: "Home" })}
            />
          </EmptyState>
        }
        isLoading={isLoading}
        error={downloadError}
        onRefresh={sync.syncNow}
      />
      {unreadCount > 0 && (
        <Footer>
          <Button
            label="Mark all as read"
            icon="check-all"
            variant="tonal"
            onPress={() => inbox.markAllRead()}
          />
        </Footer>
      )}
    </Screen>
  );
}

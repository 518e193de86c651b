import { useStore } from "zustand";

import { tapNotification } from "../fakes/createFakeNotifications";

export default function FakeNotificationBanner({ store }) {
  const { isNotificationBannerEnabled, presentedNotifications } =
    useStore(store);
  const notification = presentedNotifications.at(-1);
  if (!isNotificationBannerEnabled || !notification) return null;

  return (
    <div className="system-ui system-banner">
      <button
        data-testid="notification-banner"
        onClick={() => tapNotification(store, notification)}
      >
        <small>Offramp · now</small>
        <strong>{notification.title}</strong>
        {notification.body}
      </button>
      <button
        aria-label="Clear notifications"
        onClick={() => store.setState({ presentedNotifications: [] })}
      >
        ×
      </button>
    </div>
  );
}

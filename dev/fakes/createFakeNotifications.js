import { subscribeToKey } from "./deviceState.js";

function omitNotification(store, id) {
  return store
    .getState()
    .presentedNotifications.filter((notification) => notification.id !== id);
}

export function createFakeNotifications(store) {
  const getPermission = async () => store.getState().notificationPermission;

  return {
    getPermission,

    async requestPermission() {
      const state = store.getState();
      if (state.notificationPermission === "undetermined") {
        store.setState({
          notificationPermission: state.notificationPermissionResponse,
        });
      }
      return getPermission();
    },

    getPushToken: async () => store.getState().pushToken,

    async presentNotification(notification) {
      if (store.getState().notificationPermission !== "granted") return;
      store.setState({
        presentedNotifications: [
          ...omitNotification(store, notification.id),
          notification,
        ],
      });
    },

    async dismissNotifications() {
      store.setState({ presentedNotifications: [] });
    },

    subscribeToTaps(listener) {
      function deliverTap() {
        const { pendingTapData } = store.getState();
        if (!pendingTapData) return;
        store.setState({ pendingTapData: null });
        listener(pendingTapData);
      }
      deliverTap();
      return subscribeToKey(store, "pendingTapData", deliverTap);
    },
  };
}

/** Taps a notification. With no listener yet, it becomes the cold-start tap. */
export function tapNotification(store, { id, data }) {
  store.setState({
    presentedNotifications: omitNotification(store, id),
    pendingTapData: data,
  });
}

import { createStore } from "zustand/vanilla";

/** Holds the OS permission, and the `data` of a tapped notification until its case can be opened. */
export function createNotificationStore({ device }) {
  const store = createStore(() => ({ permission: null, pendingTap: null }));

  return {
    ...store,

    async refreshPermission() {
      store.setState({
        permission: await device.notifications.getPermission(),
      });
    },

    async requestPermission() {
      const permission = await device.notifications.requestPermission();
      store.setState({ permission });
      return permission;
    },

    recordTap: (data) => store.setState({ pendingTap: data }),

    /** Clears the pending tap. Returns its case ID if the notification was for `userId`, otherwise null. */
    consumeTap(userId) {
      const { pendingTap } = store.getState();
      store.setState({ pendingTap: null });
      return pendingTap?.userId === userId ? pendingTap.caseId : null;
    },
  };
}

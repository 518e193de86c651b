import { createStore } from "zustand/vanilla";

import { ignoreError } from "~/domain/ignoreError";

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

    /** A failed request keeps the previous value. */
    requestPermission: () =>
      device.notifications
        .requestPermission()
        .then((permission) => store.setState({ permission }), ignoreError),

    recordTap: (data) => store.setState({ pendingTap: data }),

    /** Clears the pending tap. Returns its case ID if the notification was for `userId`, otherwise null. */
    consumeTap(userId) {
      const { pendingTap } = store.getState();
      store.setState({ pendingTap: null });
      return pendingTap?.userId === userId ? pendingTap.caseId : null;
    },
  };
}

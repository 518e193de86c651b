import { createStore } from "zustand/vanilla";

/**
 * `isConnected` is what the OS reports, which can be wrong in both directions. `isOnline` follows
 * the latest evidence: that report, or the outcome of a later request.
 */
export function createConnectivityStore() {
  const store = createStore(() => ({ isConnected: true, isOnline: true }));

  return {
    ...store,
    recordConnection: (isConnected) =>
      store.setState({ isConnected, isOnline: isConnected }),
    recordReachability: (isOnline) => store.setState({ isOnline }),
  };
}

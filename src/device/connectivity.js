import NetInfo from "@react-native-community/netinfo";

const UNREACHABLE_PROBE_INTERVAL_MS = 15_000;

/** Creates the adapter, and points NetInfo's probe at `apiUrl` instead of a Google host. */
export function createConnectivity(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityShortTimeout: UNREACHABLE_PROBE_INTERVAL_MS,
    useNativeReachability: false,
  });

  return {
    /** Calls `listener` with the current `isConnected`, then with each change. */
    subscribe(listener) {
      let wasConnected;
      return NetInfo.addEventListener((state) => {
        // An unknown value is null, which counts as connected.
        const isConnected =
          state.isConnected !== false && state.isInternetReachable !== false;
        if (isConnected === wasConnected) return;
        wasConnected = isConnected;
        listener(isConnected);
      });
    },
  };
}

import NetInfo from "@react-native-community/netinfo";

import { createConnectivity } from "./connectivity";

function subscribeToConnectivity() {
  const listener = jest.fn();
  createConnectivity("https://offramp.test").subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  return { listener, emitState };
}

test("probes the app's own server for reachability", () => {
  createConnectivity("https://offramp.test");

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: "https://offramp.test/healthz",
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])("reports %j as %s", (state, expectedValue) => {
  const { listener, emitState } = subscribeToConnectivity();

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

test("does not repeat an unchanged value", () => {
  const { listener, emitState } = subscribeToConnectivity();

  emitState({ isConnected: true, isInternetReachable: null });
  emitState({ isConnected: true, isInternetReachable: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

import { createFakeDevice } from "../../test/createFakeDevice";
import { createFakeApi } from "../../test/fakeApi";
import { openSyncSocket } from "./syncSocket";

function openSocket() {
  const { http, sockets } = createFakeApi();
  const onSignal = jest.fn();
  const closeSocket = openSyncSocket({
    device: createFakeDevice({ http }),
    token: "token-1",
    onSignal,
  });
  return { sockets, onSignal, closeSocket };
}

test("sends the token as a subprotocol, not in the URL", () => {
  expect(openSocket().sockets).toMatchObject([
    { url: "wss://offramp.test/websocket", protocols: ["bearer", "token-1"] },
  ]);
});

test("signals when the connection opens, receives a message and closes", () => {
  const { sockets, onSignal } = openSocket();

  sockets[0].onopen();
  sockets[0].onmessage();
  sockets[0].onclose();

  expect(onSignal).toHaveBeenCalledTimes(3);
});

test("waits longer after each failed connection", () => {
  const { sockets } = openSocket();
  sockets[0].onclose();
  jest.advanceTimersByTime(2_000);
  sockets[1].onclose();

  jest.advanceTimersByTime(1_999);
  expect(sockets).toHaveLength(2);

  jest.advanceTimersByTime(2_001);
  expect(sockets).toHaveLength(3);
});

test("stops reconnecting once it is closed", () => {
  const { sockets, closeSocket } = openSocket();
  sockets[0].onclose();

  closeSocket();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});

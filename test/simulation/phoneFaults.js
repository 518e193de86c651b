import { HOUR_MS } from "../phoneActions";

const STORAGE_METHODS = [
  "keyValueStore.setItems",
  "keyValueStore.deleteItems",
  "keyValueStore.getItems",
  "secureStore.getItem",
  "secureStore.setItem",
];

function endServerSessions({ backend, logins }, columnName) {
  const userIds = logins.map(({ id }) => `'${id}'`).join();
  backend.queryRows(
    `UPDATE sessions SET ${columnName} = now() WHERE user_id IN (${userIds}) RETURNING id`,
  );
}

/** Each fault lasts until `clearPhoneFaults`, or until the user relaunches the app or signs in. */
export const PHONE_FAULTS = {
  appKill({ phone, random }) {
    let remainingWriteCount = 1 + random.getInteger(12);
    phone.onWrite = () => {
      remainingWriteCount -= 1;
      if (remainingWriteCount === 0) phone.killApp();
    };
  },
  airplaneMode: ({ phone }) => phone.setOnline(false),
  falseOfflineReport: ({ phone }) =>
    phone.device.controls.setState({ isConnected: false }),
  falseOnlineReport({ phone }) {
    phone.hasSignal = false;
  },
  storageFailure({ phone, random }) {
    const methodName = random.pickItem(STORAGE_METHODS);
    phone.device.controls.setState({ failingMethods: [methodName] });
    // Only a launch reads storage.
    if (methodName.includes(".get")) phone.killApp();
  },
  expiryOnPhone({ phone }) {
    phone.clockOffsetMs += 12 * HOUR_MS;
  },
  expiryOnServer: (context) => endServerSessions(context, "expires_at"),
  revocation: (context) => endServerSessions(context, "revoked_at"),
};

export function clearPhoneFaults(phone) {
  phone.onWrite = null;
  phone.device.controls.setState({ failingMethods: [] });
  phone.setOnline(true);
}

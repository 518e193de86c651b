import { keyValueStore } from "~/device/keyValueStore";

/** Marks the fakes' own localStorage keys, which the app must not see. */
const KEY_PREFIX = "fake-device:";
const SECURE_KEY_PREFIX = `${KEY_PREFIX}secure:`;

export const DEVICE_STATE_KEY = `${KEY_PREFIX}state`;

export const fakeSecureStore = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) =>
    localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};

/** The real adapter, whose web implementation lists all of localStorage. */
export const browserKeyValueStore = {
  ...keyValueStore,
  async getAllKeys() {
    const keys = await keyValueStore.getAllKeys();
    return keys.filter((key) => !key.startsWith(KEY_PREFIX));
  },
};

import { createStore } from "zustand/vanilla";

// The extensions let plain Node import this module, without Jest or Metro.
import { createFakeAdapters } from "../dev/fakes/createFakeAdapters.js";
import { INITIAL_DEVICE_STATE } from "../dev/fakes/deviceState.js";
import { injectFaults } from "../dev/fakes/injectFaults.js";
import { createNodeCrypto } from "./createNodeCrypto.js";

/**
 * Creates an in-memory `device`. To simulate a relaunch, start the app again on
 * the same device.
 *
 * Options other than `apiUrl` and `http` override the initial state, which
 * `device.controls.setState` changes and `device.controls.getState` returns.
 * It holds `INITIAL_DEVICE_STATE` and:
 * - `secureItems`, `keyValueItems`: the Maps behind the two stores
 * - `pickedFile`: the `{ name, text }` that the file picker returns, or null
 * - `exportFiles`: `{ name, chunks, isShared, isDeleted }` for each export
 * - `datePickerProps`: the props of the date picker that rendered last
 */
export function createFakeDevice({
  apiUrl = "https://offramp.test",
  http = { fetch: rejectRequest, WebSocket: UnconnectedWebSocket },
  ...initialState
} = {}) {
  const store = createStore(() => ({
    ...INITIAL_DEVICE_STATE,
    secureItems: new Map(),
    keyValueItems: new Map(),
    pickedFile: null,
    exportFiles: [],
    datePickerProps: null,
    ...initialState,
  }));

  return {
    ...createFakeAdapters(store),
    ...injectFaults(store, {
      secureStore: createFakeSecureStore(store.getState().secureItems),
      keyValueStore: createFakeKeyValueStore(store.getState().keyValueItems),
    }),
    appInfo: { version: "1.0.0", apiUrl, platform: "ios" },
    http,
    crypto: createNodeCrypto(),
    files: createFakeFiles(store),
    DateTimePicker(props) {
      store.setState({ datePickerProps: props });
      return null;
    },
  };
}

async function rejectRequest() {
  throw new TypeError("Network request failed");
}

class UnconnectedWebSocket {
  addEventListener() {}
  close() {}
}

function createFakeSecureStore(items) {
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      if (!/^[\w.-]+$/.test(key)) {
        throw new Error(`Invalid secure store key: key=${key}`);
      }
      items.set(key, value);
    },
    async deleteItem(key) {
      items.delete(key);
    },
  };
}

function createFakeKeyValueStore(items) {
  return {
    getAllKeys: async () => [...items.keys()],
    getItems: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    setItems: async (entries) =>
      entries.forEach(([key, value]) => items.set(key, value)),
    deleteItems: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

function createFakeFiles(store) {
  const { exportFiles } = store.getState();

  return {
    async pickCsvFile() {
      const { pickedFile } = store.getState();
      if (!pickedFile) return null;
      const bytes = new Uint8Array(Buffer.from(pickedFile.text));
      return {
        name: pickedFile.name,
        size: bytes.length,
        readBytes: async () => bytes,
      };
    },
    async createExportFile(name) {
      const file = { name, chunks: [], isShared: false, isDeleted: false };
      exportFiles.push(file);
      return {
        async writeChunk(bytes) {
          file.chunks.push(bytes);
        },
        async shareFile() {
          file.isShared = true;
        },
        async deleteFile() {
          file.isDeleted = true;
        },
      };
    },
    async deleteExportFiles() {
      for (const file of exportFiles) file.isDeleted = true;
    },
  };
}

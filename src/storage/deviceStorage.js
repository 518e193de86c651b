import { createTaskQueue } from "~/domain/taskQueue";

import { FORMAT_VERSION } from "./recordKeys";
import { ignoreStorageError, runWrite } from "./StorageError";

const INSTALLATION_KEY = `${FORMAT_VERSION}/installed`;

/** Stores small JSON values that are needed before a user's namespace is open, in the secure store. */
export function createDeviceStorage({ device, onProblem }) {
  const { secureStore, keyValueStore } = device;
  const enqueueWrite = createTaskQueue();
  const getKey = (name) => `${FORMAT_VERSION}.${name}`;

  return {
    /** Resolves with null if `name` is absent. */
    readValue: async (name) =>
      JSON.parse(await secureStore.getItem(getKey(name))),

    /** A failure is reported and does not reject: the caller's value holds until the next launch. */
    writeValue: (name, value) =>
      enqueueWrite(() =>
        runWrite(
          () => secureStore.setItem(getKey(name), JSON.stringify(value)),
          onProblem,
        ),
      ).catch(ignoreStorageError),

    /** Deletes `name` on the first launch, because the iOS keychain outlives an uninstall. */
    async deleteValueAfterReinstall(name) {
      const keys = await keyValueStore.getAllKeys();
      if (keys.includes(INSTALLATION_KEY)) return;
      await secureStore.deleteItem(getKey(name));
      await keyValueStore.setItems([[INSTALLATION_KEY, "true"]]);
    },
  };
}

import { createTaskQueue } from "~/domain/taskQueue";

import { createRecordCollection } from "./recordCollection";
import {
  FORMAT_VERSION,
  formatRecordKey,
  listRecordKeys,
  UNSENT_SCOPE,
} from "./recordKeys";
import { runWrite, StorageError } from "./StorageError";

/** The collection that holds the sync cursor. */
export const METADATA_COLLECTION = "metadata";

const isDownload = ({ scope }) => scope !== UNSENT_SCOPE;

/** Gives each user a namespace in the key-value store and an AES-256-GCM key in the secure store. */
export function createUserStorage({ device, onProblem }) {
  const { keyValueStore, secureStore, crypto } = device;

  async function listUserKeys(userId) {
    const recordKeys = await listRecordKeys(keyValueStore);
    return recordKeys.filter((recordKey) => recordKey.userId === userId);
  }

  // The cursor is deleted first: one that outlived its cases would prevent their download.
  async function deleteKeys(recordKeys) {
    const isMetadata = ({ collectionName }) =>
      collectionName === METADATA_COLLECTION;
    const groups = [
      recordKeys.filter(isMetadata),
      recordKeys.filter((key) => !isMetadata(key)),
    ];
    for (const group of groups.filter(({ length }) => length > 0)) {
      await keyValueStore.deleteItems(group.map(formatRecordKey));
    }
  }

  // Only null means that the key is absent. An error propagates, because the key may still exist.
  async function loadCipher(userId) {
    const keyName = `${FORMAT_VERSION}.key.${userId}`;
    const storedKey = await secureStore.getItem(keyName);
    if (storedKey !== null) return crypto.createCipher(storedKey);

    const undecryptableKeys = await listUserKeys(userId);
    if (undecryptableKeys.length > 0) {
      onProblem("key_missing");
      await deleteKeys(undecryptableKeys);
    }
    const newKey = await crypto.generateKey();
    await secureStore.setItem(keyName, newKey);
    return crypto.createCipher(newKey);
  }

  /** Opens the user's namespace, and deletes what they downloaded in any other role. */
  async function openNamespace({ id: userId, role }) {
    const cipher = await loadCipher(userId);
    const recordKeys = await listUserKeys(userId);
    await deleteKeys(
      recordKeys.filter((key) => isDownload(key) && key.scope !== role),
    );

    const enqueueDownloadWrite = createTaskQueue();
    let isClosed = false;

    function openCollection(scope, collectionName, performWrite) {
      const storedIds = recordKeys
        .filter(
          (key) => key.scope === scope && key.collectionName === collectionName,
        )
        .map(({ id }) => id);
      const getKey = (id) =>
        formatRecordKey({ userId, scope, collectionName, id });
      return createRecordCollection({
        keyValueStore,
        cipher,
        storedIds,
        getKey,
        performWrite,
        onProblem,
      });
    }

    async function writeDownload(write) {
      if (isClosed) throw new StorageError("storage_write_failed");
      await enqueueDownloadWrite(() => runWrite(write, onProblem));
    }

    return {
      openUnsentCollection: (name) =>
        openCollection(UNSENT_SCOPE, name, (write) =>
          runWrite(write, onProblem),
        ),
      openDownloadCollection: (name) =>
        openCollection(role, name, writeDownload),

      /**
       * Refuses further writes of downloads and waits for those in progress. Unsent collections stay
       * writable, so that a form that closes with the session can still save its draft.
       */
      async closeDownloads() {
        isClosed = true;
        await enqueueDownloadWrite(() => {});
      },
    };
  }

  return {
    openNamespace,

    deleteDownloads: (userId) =>
      runWrite(
        async () => deleteKeys((await listUserKeys(userId)).filter(isDownload)),
        onProblem,
      ),

    /** Resolves with the `id` and `role` of each user who has downloaded records on the phone. */
    async listUsersWithDownloads() {
      const downloadKeys = (await listRecordKeys(keyValueStore)).filter(
        isDownload,
      );
      const rolesByUserId = new Map(
        downloadKeys.map(({ userId, scope }) => [userId, scope]),
      );
      return [...rolesByUserId].map(([id, role]) => ({ id, role }));
    },
  };
}

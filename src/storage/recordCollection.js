import { splitIntoChunks } from "~/domain/chunks";

// Bounds the work between two turns of the event loop, so that a large read does not block input.
const READ_CHUNK_SIZE = 25;

/**
 * Stores JSON records that have an `id`, one per key. The key is the cipher's additional data, so a
 * record copied to another key or user fails authentication.
 */
export function createRecordCollection({
  keyValueStore,
  cipher,
  storedIds,
  getKey,
  performWrite,
  onProblem,
}) {
  async function readChunk(ids) {
    const entries = await keyValueStore.getItems(ids.map(getKey));
    return Promise.all(
      entries
        .filter(([, ciphertext]) => ciphertext !== null)
        .map(async ([key, ciphertext]) =>
          JSON.parse(await cipher.decrypt(ciphertext, key)),
        ),
    );
  }

  async function readIsolatingFailures(ids) {
    try {
      return await readChunk(ids);
    } catch {
      if (ids.length > 1) {
        const results = await Promise.all(
          ids.map((id) => readIsolatingFailures([id])),
        );
        return results.flat();
      }
      onProblem("record_unreadable", getKey(ids[0]));
      return [];
    }
  }

  async function encryptRecord(record) {
    const key = getKey(record.id);
    return [key, await cipher.encrypt(JSON.stringify(record), key)];
  }

  return {
    /** The IDs that were stored when the collection was opened. */
    storedIds,

    /** Resolves with the readable records among `ids`. An unreadable one is reported and left in storage. */
    async readRecords(ids) {
      const records = [];
      for (const chunk of splitIntoChunks(ids, READ_CHUNK_SIZE)) {
        records.push(...(await readIsolatingFailures(chunk)));
      }
      return records;
    },

    writeRecords: (records) =>
      performWrite(async () =>
        keyValueStore.setItems(await Promise.all(records.map(encryptRecord))),
      ),

    deleteRecords: (ids) =>
      performWrite(() => keyValueStore.deleteItems(ids.map(getKey))),
  };
}

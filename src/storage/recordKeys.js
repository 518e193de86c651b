/** The first segment of every storage key. A change to a stored format needs a new version and a migration. */
export const FORMAT_VERSION = "v1";

/** The scope of drafts and outbox items. The scope of downloaded records is the role that downloaded them. */
export const UNSENT_SCOPE = "unsent";

const RECORD_PREFIX = `${FORMAT_VERSION}/users/`;

export function formatRecordKey({ userId, scope, collectionName, id }) {
  return `${RECORD_PREFIX}${userId}/${scope}/${collectionName}/${id}`;
}

/** Returns the parsed key of every user record on the phone. */
export async function listRecordKeys(keyValueStore) {
  const keys = await keyValueStore.getAllKeys();
  return keys
    .filter((key) => key.startsWith(RECORD_PREFIX))
    .map((key) => {
      const [userId, scope, collectionName, id] = key
        .slice(RECORD_PREFIX.length)
        .split("/");
      return { userId, scope, collectionName, id };
    });
}

import { METADATA_COLLECTION } from "~/storage/userStorage";

import { createCaseStore } from "./caseStore";
import { createConflictStore } from "./conflictStore";
import { createDraftStore } from "./draftStore";
import { createInboxStore } from "./inboxStore";
import { createMetadataStore } from "./metadataStore";
import { createOutboxStore } from "./outboxStore";
import { createRecordStore } from "./recordStore";
import { createServiceStore } from "./serviceStore";

/** Creates one store for each collection of a user's namespace. No record is loaded yet. */
export function createUserStores({ namespace, device, clock, onSubmit }) {
  const { openUnsentCollection, openDownloadCollection } = namespace;
  const metadata = createMetadataStore({
    collection: openDownloadCollection(METADATA_COLLECTION),
  });
  const cases = createCaseStore({
    collection: openDownloadCollection("cases"),
    metadata,
    clock,
  });
  const outbox = createOutboxStore({
    collection: openUnsentCollection("outbox"),
    crypto: device.crypto,
    clock,
  });

  return {
    metadata,
    cases,
    outbox,
    drafts: createDraftStore({
      collection: openUnsentCollection("drafts"),
      outbox,
      cases,
      clock,
      onSubmit,
    }),
    services: createServiceStore({
      collection: openDownloadCollection("services"),
    }),
    inbox: createInboxStore({
      collection: openDownloadCollection("inbox"),
      clock,
    }),
    conflicts: createConflictStore({
      collection: openDownloadCollection("conflicts"),
    }),
    offlineCopies: createRecordStore(openDownloadCollection("offlineCopies")),
  };
}

/** Loads every record of each store in the object `stores`. */
export async function loadStores(stores) {
  await Promise.all(
    Object.values(stores).map((store) => store.loadAllRecords()),
  );
}

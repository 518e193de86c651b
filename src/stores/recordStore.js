import { createStore } from "zustand/vanilla";

import { createTaskQueue } from "~/domain/taskQueue";

/** Mirrors a record collection in memory. Operations run in call order, and the state changes only after storage has. */
export function createRecordStore(collection) {
  const store = createStore(() => ({ records: new Map(), isLoaded: false }));
  const unloadedIds = new Set(collection.storedIds);
  const enqueueTask = createTaskQueue();
  const hasRecord = (id) =>
    store.getState().records.has(id) || unloadedIds.has(id);

  function publishRecords(updatedRecords) {
    if (updatedRecords.length === 0) return;
    const records = new Map(store.getState().records);
    for (const record of updatedRecords) {
      records.set(record.id, record);
      unloadedIds.delete(record.id);
    }
    store.setState({ records });
  }

  const loadRecords = (ids) =>
    enqueueTask(async () =>
      publishRecords(
        await collection.readRecords(ids.filter((id) => unloadedIds.has(id))),
      ),
    );

  /** Stores the records that `getUpdatedRecords` returns. It is called once all earlier operations are complete. */
  const updateRecords = (getUpdatedRecords) =>
    enqueueTask(async () => {
      const updatedRecords = getUpdatedRecords();
      if (updatedRecords.length > 0) {
        await collection.writeRecords(updatedRecords);
      }
      publishRecords(updatedRecords);
    });

  return {
    ...store,
    hasRecord,
    getRecord: (id) => store.getState().records.get(id),
    getRecords: () => [...store.getState().records.values()],

    /** After `loadAllRecords`, these are the IDs of the unreadable records. */
    getUnloadedIds: () => [...unloadedIds],

    loadRecords,

    /** Loads every record that is not in memory, so a repeated call retries the unreadable ones. */
    async loadAllRecords() {
      await loadRecords([...unloadedIds]);
      store.setState({ isLoaded: true });
    },

    updateRecords,
    saveRecord: (record) => updateRecords(() => [record]),

    deleteRecords: (ids) =>
      enqueueTask(async () => {
        const storedIds = ids.filter(hasRecord);
        if (storedIds.length === 0) return;
        await collection.deleteRecords(storedIds);
        const records = new Map(store.getState().records);
        for (const id of storedIds) {
          records.delete(id);
          unloadedIds.delete(id);
        }
        store.setState({ records });
      }),
  };
}

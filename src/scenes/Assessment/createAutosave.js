import debounce from "lodash.debounce";
import { createStore } from "zustand/vanilla";

const SAVE_DELAY_MS = 1_500;
const MAX_SAVE_DELAY_MS = 10_000;

/**
 * Returns a store of `{ savedAt, error }` that calls `saveDraft` after a pause in the changes, and at
 * least every MAX_SAVE_DELAY_MS while they continue. A failed save is retried at that interval.
 */
export function createAutosave({ saveDraft, savedAt }) {
  const store = createStore(() => ({ savedAt, error: null }));
  const scheduleSave = debounce(saveChanges, SAVE_DELAY_MS, {
    maxWait: MAX_SAVE_DELAY_MS,
  });
  const scheduleRetry = debounce(saveChanges, MAX_SAVE_DELAY_MS);
  let changeCount = 0;
  let savedChangeCount = 0;
  let isActive = false;

  /** Resolves with whether every change is stored. */
  async function saveChanges() {
    const includedChangeCount = changeCount;
    scheduleSave.cancel();
    scheduleRetry.cancel();
    if (includedChangeCount === savedChangeCount) {
      return true;
    }
    try {
      await saveDraft();
      savedChangeCount = includedChangeCount;
      store.setState({ savedAt: Date.now(), error: null });
      return true;
    } catch (error) {
      store.setState({ error });
      if (isActive) {
        scheduleRetry();
      }
      return false;
    }
  }

  return {
    ...store,
    saveChanges,
    hasDraft: () => savedAt !== null || changeCount > 0,

    recordChange() {
      changeCount += 1;
      scheduleSave();
    },

    /** Enables retries. The returned function disables them and makes a last attempt. */
    startSaving() {
      isActive = true;
      return () => {
        isActive = false;
        saveChanges();
      };
    },

    /** Drops the unsaved changes, once the draft is submitted or discarded. */
    dropChanges() {
      savedChangeCount = changeCount;
      store.setState({ error: null });
    },
  };
}

import { useFocusedStore } from "./useFocusedStore";
import { useIsSignedIn } from "./useIsSignedIn";

const NO_RECORDS = new Map();

/** Returns the Map of records in `recordStore`, which is empty once the session has ended. */
export function useVisibleRecords(recordStore) {
  const isSignedIn = useIsSignedIn();
  return useFocusedStore(recordStore, (state) =>
    isSignedIn ? state.records : NO_RECORDS,
  );
}

import { useShallow } from "zustand/react/shallow";

import { isCaseChange, sortItems } from "~/domain/outboxItems";

import { useFocusedStore } from "./useFocusedStore";
import { useIsSignedIn } from "./useIsSignedIn";
import { useUserData } from "./useUserData";

/**
 * Returns the unsent changes in queue order, without `case_view` items.
 *
 * @returns {import("~/domain/outboxItems").OutboxItem[]}
 */
export function useOutboxItems() {
  const { outbox } = useUserData();
  const isSignedIn = useIsSignedIn();
  // The shallow comparison keeps a logged view from re-rendering every list.
  return useFocusedStore(
    outbox,
    useShallow(({ records }) =>
      isSignedIn ? sortItems(records.values()).filter(isCaseChange) : [],
    ),
  );
}

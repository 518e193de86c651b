import { useStore } from "zustand";

import { canStartRestrictedMode } from "~/stores/accountStore";

import { useIsOnline } from "./useIsOnline";
import { useRuntime } from "./useRuntime";

/** Reports whether Sign in offers "Record an assessment". */
export function useCanRecordOffline() {
  const isOnline = useIsOnline();
  return useStore(useRuntime().account, canStartRestrictedMode) && !isOnline;
}

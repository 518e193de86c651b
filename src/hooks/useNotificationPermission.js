import { useStore } from "zustand";

import { useRuntime } from "./useRuntime";

/** @returns {"granted" | "denied" | "undetermined" | null} */
export function useNotificationPermission() {
  return useStore(useRuntime().notifications, (state) => state.permission);
}

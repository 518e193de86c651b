import { useStore } from "zustand";

import { useRuntime } from "./useRuntime";

export function usePreferences(selector) {
  return useStore(useRuntime().preferences, selector);
}

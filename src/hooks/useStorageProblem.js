import { useStore } from "zustand";

import { useRuntime } from "./useRuntime";

/** @returns {"key_missing" | "record_unreadable" | "storage_write_failed" | null} */
export function useStorageProblem() {
  return useStore(
    useRuntime().storageProblems,
    (state) => state.problems[0] ?? null,
  );
}

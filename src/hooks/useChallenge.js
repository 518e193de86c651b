import { useStore } from "zustand";

import { useLastNonNull } from "./useLastNonNull";
import { useRuntime } from "./useRuntime";

/** @returns {import("~/network/apiTypes").components["schemas"]["Challenge"] | null} */
export function useChallenge() {
  return useLastNonNull(
    useStore(useRuntime().auth, (state) => state.challenge),
  );
}

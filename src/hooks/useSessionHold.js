import { useEffect } from "react";

import { useRuntime } from "./useRuntime";

/** Keeps the calling form on screen if the session expires, so that it can be finished and queued. */
export function useSessionHold() {
  const { session } = useRuntime();
  useEffect(() => session.holdSession(), [session]);
}

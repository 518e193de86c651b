import { useContext } from "react";

import { RuntimeContext } from "~/stores/RuntimeContext";

/** @returns {ReturnType<typeof import("~/app/createRuntime").createRuntime>} */
export function useRuntime() {
  return useContext(RuntimeContext);
}

import { useEffect, useState } from "react";

import { useRuntime } from "~/hooks/useRuntime";
import { useUserData } from "~/hooks/useUserData";

import { createAutosave } from "./createAutosave";

/**
 * Saves `form` as a draft while it changes, when the app leaves the foreground, and on unmount,
 * which includes a rendering error. It never re-renders the caller.
 */
export function useAutosave(
  { getValues, subscribe },
  { id, discipline, savedAt },
) {
  const { device, lock } = useRuntime();
  const { drafts } = useUserData();
  const [autosave] = useState(() =>
    createAutosave({
      savedAt,
      saveDraft: () =>
        drafts.saveDraft({ id, discipline, values: getValues() }),
    }),
  );

  useEffect(() => {
    function handleValues({ type }) {
      const isUserInput = type === "change";
      if (isUserInput) {
        lock.recordActivity();
      }
      // A GPS position alone does not make an untouched form a draft.
      if (isUserInput || autosave.hasDraft()) {
        autosave.recordChange();
      }
    }

    const cleanups = [
      subscribe({ formState: { values: true }, callback: handleValues }),
      device.appState.subscribe(() => autosave.saveChanges()),
      autosave.startSaving(),
    ];
    return () => cleanups.forEach((runCleanup) => runCleanup());
  }, [autosave, device, lock, subscribe]);

  return autosave;
}

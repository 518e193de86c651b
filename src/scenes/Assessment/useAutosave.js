import { useEffect, useState } from "react";

import { useDevice } from "~/hooks/useDevice";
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
  const { appState } = useDevice();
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
      // Only user input has this type, so a GPS position alone creates no draft.
      if (type === "change" || autosave.hasDraft()) {
        autosave.recordChange();
      }
    }

    const cleanups = [
      subscribe({ formState: { values: true }, callback: handleValues }),
      appState.subscribe(() => autosave.saveChanges()),
      autosave.startSaving(),
    ];
    return () => cleanups.forEach((runCleanup) => runCleanup());
  }, [appState, autosave, subscribe]);

  return autosave;
}

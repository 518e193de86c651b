import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useStore } from "zustand";

import { useSnackbar } from "~/components/SnackbarHost";
import { useHardwareBack } from "~/components/useHardwareBack";
import { useRuntime } from "~/hooks/useRuntime";
import { useSession } from "~/hooks/useSession";

/**
 * `saveAndExit` leaves the form once the draft is stored, and calls `onSaveError` otherwise.
 * `exitWithoutSaving` always leaves. In restricted mode, leaving returns to Sign in.
 */
export function useFormExit(autosave, onSaveError) {
  const navigation = useNavigation();
  const { session } = useRuntime();
  const showSnackbar = useSnackbar();
  const status = useSession((state) => state.status);
  const isRestricted = status === "restricted";
  const hasSaveError = useStore(autosave, ({ error }) => error !== null);

  function exitWithoutSaving() {
    autosave.dropChanges();
    if (isRestricted) {
      session.endRestrictedMode();
    } else {
      navigation.goBack();
    }
  }

  async function saveAndExit() {
    if (!(await autosave.saveChanges())) {
      onSaveError();
      return;
    }
    if (status !== "signedIn" && autosave.hasDraft()) {
      showSnackbar("Draft saved. Sign in to finish it.");
    }
    // A second press during the save would otherwise also leave the previous screen.
    if (navigation.isFocused()) {
      exitWithoutSaving();
    }
  }

  useHardwareBack(saveAndExit, isRestricted);
  usePreventRemove(hasSaveError, ({ data }) => {
    // Submitting or leaving clears the error before the next render lifts this guard.
    if (autosave.getState().error) {
      saveAndExit();
    } else {
      navigation.dispatch(data.action);
    }
  });

  return { saveAndExit, exitWithoutSaving };
}

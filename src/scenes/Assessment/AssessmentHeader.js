import { useState } from "react";
import { useStore } from "zustand";

import Banner from "~/components/Banner";
import ConfirmSheet from "~/components/ConfirmSheet";
import DiscardChangesSheet from "~/components/DiscardChangesSheet";
import Header from "~/components/Header";
import IconButton from "~/components/IconButton";
import { useSnackbar } from "~/components/SnackbarHost";
import { joinDetails } from "~/domain/formatText";
import { formatTimeAgo } from "~/domain/formatTime";
import { DISCIPLINES } from "~/domain/staffLabels";
import { useCurrentTime } from "~/hooks/useCurrentTime";
import { useUserData } from "~/hooks/useUserData";

import SectionProgress from "./SectionProgress";
import { useFormExit } from "./useFormExit";

function formatSaveStatus(savedAt, now) {
  return savedAt
    ? `draft saved ${formatTimeAgo(savedAt, now)}`
    : "saves as you go";
}

/** The form's title, save status and progress, and the two ways to leave it: back and discard. */
export default function AssessmentHeader({ draft, autosave }) {
  const { drafts } = useUserData();
  const showSnackbar = useSnackbar();
  const now = useCurrentTime();
  const { savedAt, error } = useStore(autosave);
  const [sheetName, setSheetName] = useState(null);
  const { saveAndExit, exitWithoutSaving } = useFormExit(autosave, () =>
    setSheetName("unsavedChanges"),
  );

  async function discardDraft() {
    await drafts.discardDraft(draft.id);
    showSnackbar("Draft discarded");
    exitWithoutSaving();
  }

  return (
    <>
      <Header
        title={draft.rejection ? "Fix assessment" : "New assessment"}
        subtitle={joinDetails(
          DISCIPLINES[draft.discipline].label,
          !error && formatSaveStatus(savedAt, now),
        )}
        actions={
          <IconButton
            icon="trash-can-outline"
            label="Discard draft"
            variant="header"
            onPress={() => setSheetName("discardDraft")}
          />
        }
        onBack={saveAndExit}
      >
        <SectionProgress />
      </Header>
      {error && (
        <Banner
          icon="content-save-alert-outline"
          tone="red"
          message="Draft not saved."
          actionLabel="Retry"
          onPress={autosave.saveChanges}
        />
      )}
      {sheetName === "discardDraft" && (
        <ConfirmSheet
          title="Discard this draft?"
          message={
            draft.rejection
              ? "Your corrections will be deleted. The unsent case stays in Sync status."
              : "Everything you entered in this assessment will be deleted. This cannot be undone."
          }
          confirmLabel="Discard draft"
          cancelLabel="Keep editing"
          onConfirm={discardDraft}
          onDismiss={() => setSheetName(null)}
        />
      )}
      {sheetName === "unsavedChanges" && (
        <DiscardChangesSheet
          onConfirm={exitWithoutSaving}
          onDismiss={() => setSheetName(null)}
        />
      )}
    </>
  );
}

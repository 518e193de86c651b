import BottomSheet from "~/components/BottomSheet";
import Button from "~/components/Button";
import Text from "~/components/Text";
import { useIsLocked } from "~/hooks/useIsLocked";
import { useRuntime } from "~/hooks/useRuntime";
import { useStorageProblem } from "~/hooks/useStorageProblem";

const STORAGE_PROBLEMS = {
  key_missing: {
    title: "Offramp started clean",
    message:
      "The key that protects your data is not on this phone, which happens after a restore from a backup. Cases that were sent will download again. Drafts and unsent cases from before cannot be opened.",
  },
  record_unreadable: {
    title: "Some items could not be opened",
    message:
      "Part of what is saved on this phone could not be read. Nothing was overwritten, and everything else is here. Check that your recent drafts and cases are listed.",
  },
  storage_write_failed: {
    title: "This phone could not save",
    message:
      "Its storage may be full. Free up some space. What was already saved is safe.",
  },
};

export default function StorageProblemSheet() {
  const { storageProblems } = useRuntime();
  const problem = STORAGE_PROBLEMS[useStorageProblem()];
  // Behind the lock, the sheet would take the back button and the keyboard from Unlock.
  const isLocked = useIsLocked();
  if (!problem || isLocked) {
    return null;
  }

  return (
    <BottomSheet
      title={problem.title}
      footer={<Button label="OK" onPress={storageProblems.dismissProblem} />}
      onDismiss={storageProblems.dismissProblem}
    >
      <Text color="onSurfaceVariant">{problem.message}</Text>
    </BottomSheet>
  );
}

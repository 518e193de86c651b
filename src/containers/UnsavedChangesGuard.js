import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useFormState } from "react-hook-form";

import DiscardChangesSheet from "~/components/DiscardChangesSheet";

/** Asks before the user leaves a screen whose form has changes. Leaving from the submit handler does not ask. */
export default function UnsavedChangesGuard() {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty && !isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

  if (!blockedAction) {
    return null;
  }
  return (
    <DiscardChangesSheet
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}

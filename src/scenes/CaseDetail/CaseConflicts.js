import { useEffect, useEffectEvent, useRef } from "react";

import { useSnackbar } from "~/components/SnackbarHost";
import ConflictNotice from "~/containers/ConflictNotice";
import { useConflicts } from "~/hooks/useConflicts";

export default function CaseConflicts({ caseId, onNewConflict }) {
  const showSnackbar = useSnackbar();
  const conflicts = useConflicts().filter(
    (conflict) => conflict.caseId === caseId,
  );
  const previousCountRef = useRef(conflicts.length);

  // The snackbar that confirmed the change can still be showing, so it is replaced.
  const reportConflict = useEffectEvent(() => {
    showSnackbar("Someone else changed this case first");
    onNewConflict();
  });
  useEffect(() => {
    if (conflicts.length > previousCountRef.current) reportConflict();
    previousCountRef.current = conflicts.length;
  }, [conflicts.length]);

  return conflicts.map((conflict) => (
    <ConflictNotice key={conflict.id} conflict={conflict} />
  ));
}

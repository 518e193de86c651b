import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { ActivityIndicator } from "react-native-paper";

import ConfirmSheet from "~/components/ConfirmSheet";
import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import Notice from "~/components/Notice";
import RowGroup from "~/components/RowGroup";
import { useSnackbar } from "~/components/SnackbarHost";
import { getErrorMessage } from "~/domain/errorMessages";
import { useStaffRefresh } from "~/hooks/useStaffRefresh";
import { useUserData } from "~/hooks/useUserData";

import { USER_ACTIONS } from "./userActions";

export default function ActionList({ user }) {
  const { api } = useUserData();
  const refreshStaff = useStaffRefresh();
  const showSnackbar = useSnackbar();
  const [unconfirmedAction, setUnconfirmedAction] = useState(null);

  async function runAction(action) {
    await action.sendRequest(api, { path: { id: user.id } });
    await refreshStaff();
    showSnackbar(action.successMessage);
  }

  const mutation = useMutation({ mutationFn: runAction });

  return (
    <>
      {mutation.error && (
        <Notice tone="red" message={getErrorMessage(mutation.error)} />
      )}
      <RowGroup>
        {USER_ACTIONS.filter(({ statuses }) =>
          statuses.includes(user.status),
        ).map((action) => (
          <ListRow
            key={action.title}
            leading={<IconTile icon={action.icon} tone={action.tone} />}
            title={action.title}
            subtitle={action.subtitle}
            trailing={
              mutation.isPending &&
              mutation.variables === action && (
                <ActivityIndicator aria-hidden size={20} />
              )
            }
            disabled={mutation.isPending}
            onPress={() =>
              action.getConfirmation
                ? setUnconfirmedAction(action)
                : mutation.mutate(action)
            }
          />
        ))}
      </RowGroup>
      {unconfirmedAction && (
        <ConfirmSheet
          {...unconfirmedAction.getConfirmation(user)}
          confirmLabel={unconfirmedAction.title}
          onConfirm={() => runAction(unconfirmedAction)}
          onDismiss={() => setUnconfirmedAction(null)}
        />
      )}
    </>
  );
}

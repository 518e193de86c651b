import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import Notice from "~/components/Notice";
import { formatCaseNumber, REFERRAL_OUTCOMES } from "~/domain/caseLabels";
import { CASE_STATUSES } from "~/domain/caseStatus";
import { useUserData } from "~/hooks/useUserData";
import { makeStyles } from "~/theme";

const ENTITIES = {
  status_event: { noun: "status", values: CASE_STATUSES },
  referral_outcome: { noun: "referral's outcome", values: REFERRAL_OUTCOMES },
};

function describeConflict({ entity, attemptedValue, currentValue }) {
  const { noun, values } = ENTITIES[entity];
  const cause = `Someone else had already set the ${noun} to “${values[currentValue].label}”`;
  return attemptedValue === currentValue
    ? `${cause}, so their entry stands.`
    : `${cause}, so your change to “${values[attemptedValue].label}” was not applied.`;
}

/** Explains a change that the server refused. With `onOpenCase`, it also names the case and links to it. */
export default function ConflictNotice({ conflict, onOpenCase }) {
  const styles = useStyles();
  const { conflicts } = useUserData();
  const buttonProps = { variant: "text", size: "small", style: styles.button };
  const caseName = onOpenCase
    ? `Case ${formatCaseNumber(conflict.caseId)}`
    : "This case";

  return (
    <Notice
      tone="orange"
      icon="swap-horizontal"
      title={`${caseName} was changed first`}
      message={describeConflict(conflict)}
    >
      <ButtonRow>
        <Button
          label="Dismiss"
          onPress={() => conflicts.dismissConflict(conflict.id)}
          {...buttonProps}
        />
        {onOpenCase && (
          <Button
            label="Open case"
            onPress={() => onOpenCase(conflict.caseId)}
            {...buttonProps}
          />
        )}
      </ButtonRow>
    </Notice>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { backgroundColor: colors.surface },
}));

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
  const cause = `had already set the ${noun} to “${values[currentValue].label}”`;
  return attemptedValue === currentValue
    ? `Someone else ${cause}, so their entry stands.`
    : `You chose “${values[attemptedValue].label}”, but someone else ${cause}.`;
}

/** Explains a change that the server refused. With `onOpenCase`, it also names the case and links to it. */
export default function ConflictNotice({ conflict, onOpenCase }) {
  const styles = useStyles();
  const { conflicts } = useUserData();
  const buttonProps = { variant: "text", size: "small", style: styles.button };
  const title = onOpenCase
    ? `Your change to ${formatCaseNumber(conflict.caseId)} was not applied`
    : "Your change was not applied";

  return (
    <Notice
      tone="orange"
      icon="swap-horizontal"
      title={title}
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

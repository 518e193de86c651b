import { useEffect, useEffectEvent } from "react";
import { useController, useFormContext, useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import RowGroup from "~/components/RowGroup";
import { useSnackbar } from "~/components/SnackbarHost";
import SwitchRow from "~/components/SwitchRow";
import ChoiceField from "~/containers/fields/ChoiceField";
import TextField from "~/containers/fields/TextField";
import { NEEDS } from "~/domain/caseLabels";
import { buildOptions } from "~/domain/options";
import { MAX_LENGTHS } from "~/domain/textRules";

const NEED_OPTIONS = buildOptions(NEEDS);

// Unlike a text input, the grid takes no focus, so its error can be scrolled out of view.
function useCategoryErrorSnackbar() {
  const showSnackbar = useSnackbar();
  const { errors, submitCount } = useFormState();
  const reportError = useEffectEvent(() => {
    if (errors.categories && !errors.name) {
      showSnackbar(errors.categories.message);
    }
  });
  useEffect(() => reportError(), [submitCount]);
}

export default function ServiceFields() {
  const { setFocus } = useFormContext();
  const {
    field: { value: isActive, onChange: setIsActive },
  } = useController({ name: "active" });
  useCategoryErrorSnackbar();

  return (
    <>
      <Card title="Service" icon="hand-heart-outline">
        <TextField
          name="name"
          label="Name"
          maxLength={MAX_LENGTHS.name}
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <ChoiceField
          isMultiple
          name="categories"
          label="Needs it helps with"
          options={NEED_OPTIONS}
        />
      </Card>
      <Card title="Contact" icon="phone-outline">
        <TextField
          isOptional
          name="phone"
          label="Phone"
          hint="One or more, such as 555-0142 ext. 2; 988"
          maxLength={MAX_LENGTHS.name}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("hours")}
        />
        <TextField
          isOptional
          multiline
          name="hours"
          label="Hours"
          maxLength={MAX_LENGTHS.note}
          style={styles.twoLines}
        />
        <TextField
          isOptional
          multiline
          name="address"
          label="Address"
          maxLength={MAX_LENGTHS.note}
          style={styles.twoLines}
          autoCapitalize="words"
        />
      </Card>
      <RowGroup>
        <SwitchRow
          title="Active"
          subtitle={
            isActive
              ? "Responders can find it and refer to it"
              : "Hidden from responders and coordinators"
          }
          value={isActive}
          onChange={setIsActive}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ twoLines: { minHeight: 72 } });

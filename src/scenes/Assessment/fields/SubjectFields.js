import { useFormContext } from "react-hook-form";

import ChoiceField from "~/containers/fields/ChoiceField";
import PhoneField from "~/containers/fields/PhoneField";
import TextField from "~/containers/fields/TextField";
import { AGE_RANGES } from "~/domain/caseLabels";
import { buildOptions } from "~/domain/options";
import { MAX_LENGTHS } from "~/domain/textRules";

const CONSENT_OPTIONS = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];
const AGE_RANGE_OPTIONS = buildOptions(AGE_RANGES);
const MIN_TILE_WIDTH = 78;

export default function SubjectFields() {
  const { setFocus } = useFormContext();

  return (
    <>
      <ChoiceField
        name="consent"
        label="Consent given"
        hint="Referrals need the person's consent."
        options={CONSENT_OPTIONS}
        minTileWidth={MIN_TILE_WIDTH}
      />
      <TextField
        name="subjectName"
        label="Name"
        maxLength={MAX_LENGTHS.name}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("subjectContact")}
      />
      <PhoneField name="subjectContact" label="Phone" enterKeyHint="done" />
      <ChoiceField
        name="subjectAgeRange"
        label="Age range"
        options={AGE_RANGE_OPTIONS}
        minTileWidth={MIN_TILE_WIDTH}
      />
    </>
  );
}

import ChoiceField from "~/containers/fields/ChoiceField";
import { NEEDS } from "~/domain/caseLabels";
import { buildOptions } from "~/domain/options";

const NEED_OPTIONS = buildOptions(NEEDS);

export default function NeedsFields() {
  return (
    <ChoiceField
      isLabelHidden
      isMultiple
      name="needs"
      label="Needs"
      options={NEED_OPTIONS}
    />
  );
}

import ChoiceField from "~/containers/fields/ChoiceField";
import { DISPOSITIONS } from "~/domain/caseLabels";
import { buildOptions } from "~/domain/options";
import { TEMPLATES } from "~/domain/templates";

const DISPOSITION_OPTIONS = buildOptions(DISPOSITIONS);

export default function DispositionFields({ draft }) {
  const { diversionDescription } = TEMPLATES[draft.discipline];

  return (
    <ChoiceField
      isLabelHidden
      name="disposition"
      label="Disposition"
      hint={`“Diverted” means help ${diversionDescription}.`}
      options={DISPOSITION_OPTIONS}
    />
  );
}

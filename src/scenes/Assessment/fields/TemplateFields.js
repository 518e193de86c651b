import ChoiceField from "~/containers/fields/ChoiceField";
import { buildOptions } from "~/domain/options";
import { TEMPLATES } from "~/domain/templates";

const MAX_COMPACT_OPTION_COUNT = 3;

/** The optional fields that the template of `discipline` adds to the section `sectionName`. */
export default function TemplateFields({ discipline, sectionName }) {
  const { detailsKey, fields } = TEMPLATES[discipline];

  return fields
    .filter(({ section }) => section === sectionName)
    .map(({ name, label, choices, isMultiple }) => {
      const options = buildOptions(choices);
      return (
        <ChoiceField
          key={name}
          isOptional
          isClearable
          name={`${detailsKey}.${name}`}
          label={label}
          options={options}
          isMultiple={isMultiple}
          isCompact={options.length <= MAX_COMPACT_OPTION_COUNT}
        />
      );
    });
}

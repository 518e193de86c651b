import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";

import { SECTION_FIELDS } from "./fields";
import TemplateFields from "./fields/TemplateFields";

function SectionStatus({ section }) {
  const isComplete = useWatch({ compute: section.isComplete });

  if (isComplete) {
    return (
      <View accessible role="img" aria-label={`${section.title} complete`}>
        <Icon name="check-circle" color="success" />
      </View>
    );
  }
  return (
    section.isOptional && (
      <Text variant="caption" color="onSurfaceVariant">
        Optional
      </Text>
    )
  );
}

// Separate from Section, so that a change in the errors does not re-render `children`.
function SectionCard({ section, ...cardProps }) {
  const { errors } = useFormState({ name: section.fieldNames, exact: true });
  const hasError = section.fieldNames.some((name) => errors[name]);

  return (
    <Card
      title={section.title}
      icon={section.icon}
      hasError={hasError}
      accessory={!hasError && <SectionStatus section={section} />}
      {...cardProps}
    />
  );
}

/** The card for one of ASSESSMENT_SECTIONS: its common fields, then those of the draft's template. */
export default function Section({ ref, section, draft }) {
  const Fields = SECTION_FIELDS[section.name];

  return (
    <SectionCard ref={ref} section={section}>
      <Fields draft={draft} />
      <TemplateFields
        discipline={draft.discipline}
        sectionName={section.name}
      />
    </SectionCard>
  );
}

import FormIntroduction from "~/components/FormIntroduction";
import ListRow from "~/components/ListRow";
import RowGroup from "~/components/RowGroup";
import ScrollContent from "~/components/ScrollContent";
import Tag from "~/components/Tag";
import Text from "~/components/Text";

export default function Instructions({ recordType: { columns, note } }) {
  return (
    <ScrollContent>
      <FormIntroduction
        title="Start from a spreadsheet"
        message="Save it as CSV with these columns, in any order. You see a preview before anything changes."
      />
      <RowGroup>
        {columns.map(({ name, description, isRequired }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={description}
            trailing={isRequired && <Tag label="Required" tone="blue" />}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="onSurfaceVariant">
        Other columns are ignored. {note}
      </Text>
    </ScrollContent>
  );
}

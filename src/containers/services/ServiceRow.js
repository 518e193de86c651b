import ListRow from "~/components/ListRow";
import Tag from "~/components/Tag";
import TagRow from "~/components/TagRow";
import Text from "~/components/Text";
import { NEEDS } from "~/domain/caseLabels";
import { makeStyles } from "~/theme";

import CallButton from "../CallButton";

/** A ListRow for `service`, with its needs and a call button. `stateTag` precedes the needs. */
export default function ServiceRow({ service, stateTag, ...rowProps }) {
  const styles = useStyles();

  return (
    <ListRow
      title={service.name}
      subtitle={service.hours}
      action={<CallButton name={service.name} phoneText={service.phone} />}
      {...rowProps}
    >
      {service.address !== "" && (
        <Text
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.address}
        >
          {service.address}
        </Text>
      )}
      <TagRow>
        {stateTag}
        {service.categories.map((need) => (
          <Tag key={need} label={NEEDS[need].label} />
        ))}
      </TagRow>
    </ListRow>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  address: { marginTop: -spacing.xs, marginBottom: 2 },
}));

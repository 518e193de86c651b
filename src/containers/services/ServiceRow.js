import ListRow from "~/components/ListRow";
import Tag from "~/components/Tag";
import TagRow from "~/components/TagRow";
import { NEEDS } from "~/domain/caseLabels";

import CallButton from "../CallButton";

/** A ListRow for `service`, with its needs and a call button. `stateTag` precedes the needs. */
export default function ServiceRow({ service, stateTag, ...rowProps }) {
  return (
    <ListRow
      title={service.name}
      subtitle={service.hours || service.address}
      action={<CallButton name={service.name} phoneText={service.phone} />}
      {...rowProps}
    >
      <TagRow>
        {stateTag}
        {service.categories.map((need) => (
          <Tag key={need} label={NEEDS[need].label} />
        ))}
      </TagRow>
    </ListRow>
  );
}

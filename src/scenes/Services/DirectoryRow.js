import { memo } from "react";

import Tag from "~/components/Tag";
import ServiceRow from "~/containers/services/ServiceRow";

function DirectoryRow({ service, onOpen }) {
  return (
    <ServiceRow
      service={service}
      stateTag={
        !service.active && (
          <Tag label="Inactive" icon="eye-off-outline" tone="yellow" />
        )
      }
      onPress={() => onOpen(service.id)}
    />
  );
}

export default memo(DirectoryRow);

import { Children } from "react";
import { View } from "react-native";

import GroupedRow from "./GroupedRow";

/** A card with a bounded number of rows. DataList is the virtualized equivalent. */
export default function RowGroup({ children, ...viewProps }) {
  const rows = Children.toArray(children);

  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <GroupedRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

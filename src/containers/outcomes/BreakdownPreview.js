import { useNavigation } from "@react-navigation/native";

import RowGroup from "~/components/RowGroup";
import SectionTitle from "~/components/SectionTitle";
import { formatNumber } from "~/domain/formatText";

import { BREAKDOWNS } from "./breakdowns";

const PREVIEW_ROW_COUNT = 5;

/** Shows the first rows of `outcomes[breakdownName]`, with a link to all of them. */
export default function BreakdownPreview({ breakdownName, outcomes, filter }) {
  const navigation = useNavigation();
  const { title, getKey, Row } = BREAKDOWNS[breakdownName];
  const rows = outcomes[breakdownName];
  if (rows.length === 0) {
    return null;
  }

  const seeAllAction = {
    label: `See all ${formatNumber(rows.length)}`,
    onPress: () =>
      navigation.push("OutcomeBreakdown", { breakdownName, filter }),
  };

  return (
    <>
      <SectionTitle
        title={title}
        action={rows.length > PREVIEW_ROW_COUNT && seeAllAction}
      />
      <RowGroup>
        {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
          <Row key={getKey(row)} row={row} filter={filter} />
        ))}
      </RowGroup>
    </>
  );
}

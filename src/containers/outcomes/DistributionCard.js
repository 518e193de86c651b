import Card from "~/components/Card";
import { formatNumber, joinDetails } from "~/domain/formatText";
import { formatRate } from "~/domain/outcomes";

import RateBar from "./RateBar";

/** Shows each of `rows`, which have a `caseCount`, as a share of `totalCount`. */
export default function DistributionCard({
  title,
  icon,
  rows,
  totalCount,
  getLabel,
}) {
  return (
    <Card title={title} icon={icon}>
      {rows.map((row) => {
        const rate = row.caseCount / totalCount;
        return (
          <RateBar
            key={getLabel(row)}
            label={getLabel(row)}
            value={joinDetails(formatNumber(row.caseCount), formatRate(rate))}
            rate={rate}
          />
        );
      })}
    </Card>
  );
}

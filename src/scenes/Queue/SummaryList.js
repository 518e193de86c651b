import PagedList from "~/containers/PagedList";
import { useCurrentTime } from "~/hooks/useCurrentTime";

import SummaryRow from "./SummaryRow";

/** Shows `rows` with the loading, error and paging state of `list`, a result of `usePagedQuery`. */
export default function SummaryList({ list, rows, onOpenCase, ...listProps }) {
  const now = useCurrentTime();

  return (
    <PagedList
      query={list}
      items={rows}
      renderRow={(summary) => (
        <SummaryRow
          summary={summary}
          now={now}
          onPress={() => onOpenCase(summary.id)}
        />
      )}
      {...listProps}
    />
  );
}

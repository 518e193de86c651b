import DataList from "~/components/DataList";
import { useCurrentTime } from "~/hooks/useCurrentTime";

import SummaryRow from "./SummaryRow";

/** Shows `rows` with the loading, error and paging state of `list`, a result of `usePagedQuery`. */
export default function SummaryList({ list, rows, onOpenCase, ...listProps }) {
  const now = useCurrentTime();

  return (
    <DataList
      items={rows}
      renderRow={(summary) => (
        <SummaryRow
          summary={summary}
          now={now}
          onPress={() => onOpenCase(summary.id)}
        />
      )}
      isLoading={list.isLoading}
      isLoadingMore={list.isLoadingMore}
      error={list.firstPage ? null : list.error}
      onRefresh={list.refresh}
      onEndReached={list.error ? undefined : list.loadMore}
      {...listProps}
    />
  );
}

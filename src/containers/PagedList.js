import DataList from "~/components/DataList";

/** A DataList with the items and the loading, error and paging state of `query`, from usePagedQuery. */
export default function PagedList({
  query,
  isPagingEnabled = true,
  ...listProps
}) {
  return (
    <DataList
      items={query.items}
      isLoading={query.isLoading}
      isLoadingMore={query.isLoadingMore}
      error={query.firstPage ? null : query.error}
      onRefresh={query.refresh}
      onEndReached={
        isPagingEnabled && !query.error ? query.loadMore : undefined
      }
      {...listProps}
    />
  );
}

import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useOfflineCopy } from "./useOfflineCopy";
import { useUserData } from "./useUserData";

/**
 * Reads a cursor-paged list with `fetchPage(api, cursor)`. Each page holds its rows under `itemsKey`.
 * With `offlineName`, the last stored first page is returned until a request succeeds.
 */
export function usePagedQuery({
  queryKey,
  fetchPage,
  itemsKey = "items",
  enabled = true,
  offlineName,
}) {
  const { api, queryClient } = useUserData();
  const { copy, saveCopy } = useOfflineCopy(offlineName, queryKey);
  const query = useInfiniteQuery(
    {
      queryKey,
      enabled,
      initialPageParam: undefined,
      getNextPageParam: (page) => page.nextCursor,
      async queryFn({ pageParam: cursor }) {
        const page = await fetchPage(api, cursor);
        return cursor ? page : saveCopy(page);
      },
    },
    queryClient,
  );

  const pages = useMemo(
    () => query.data?.pages ?? (copy ? [copy.data] : []),
    [query.data, copy],
  );
  const items = useMemo(
    () => pages.flatMap((page) => page[itemsKey]),
    [pages, itemsKey],
  );

  // A refetch requests every loaded page, and each request can write an audit entry.
  function reloadFirstPage() {
    const keepFirstPage = (data) =>
      data && {
        pages: data.pages.slice(0, 1),
        pageParams: data.pageParams.slice(0, 1),
      };
    queryClient.setQueryData(queryKey, keepFirstPage, {
      updatedAt: query.dataUpdatedAt,
    });
    return query.refetch();
  }

  function loadMore() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    refresh: reloadFirstPage,
    items,
    firstPage: pages[0],
    error: query.error,
    isLoading: query.isLoading && pages.length === 0,
    updatedAt: query.dataUpdatedAt || (copy?.fetchedAt ?? null),
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore,
  };
}

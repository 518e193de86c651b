import { act } from "@testing-library/react-native";

import { renderDataHook } from "../../test/render";
import { usePagedQuery } from "./usePagedQuery";

function useQueue() {
  return usePagedQuery({
    queryKey: ["queue"],
    fetchPage: (api, cursor) =>
      api.GET("/cases", { params: { query: { cursor } } }),
    offlineName: "queue",
  });
}

async function renderTwoPages() {
  const getPage = ({ query }) =>
    query.cursor
      ? { items: ["second"], nextCursor: null }
      : { items: ["first"], nextCursor: "2" };
  const context = await renderDataHook(useQueue, {
    role: "coordinator",
    routes: { "GET /cases": getPage },
  });
  await act(async () => context.result.current.loadMore());
  return context;
}

test("appends the next page", async () => {
  const { result } = await renderTwoPages();

  expect(result.current).toMatchObject({
    items: ["first", "second"],
    hasMore: false,
  });
});

test("requests only the first page on refresh", async () => {
  const { api, result } = await renderTwoPages();

  await act(result.current.refresh);

  expect(
    api.getRequests("GET /cases").map(({ query }) => query.cursor),
  ).toEqual([undefined, "2", undefined]);
});

test("returns the stored first page while offline", async () => {
  const { mountHook, setOnline, unmountAsync, userData } =
    await renderTwoPages();
  await unmountAsync();
  userData.queryClient.clear();
  await setOnline(false);

  const { result } = await mountHook();

  expect(result.current).toMatchObject({
    items: ["first"],
    hasMore: false,
    error: { code: "offline" },
  });
});

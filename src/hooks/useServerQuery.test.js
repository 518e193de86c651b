import { act } from "@testing-library/react-native";

import { submitCase } from "../../test/phoneActions";
import { renderDataHook } from "../../test/render";
import { useServerQuery } from "./useServerQuery";

function useLeaderboard(period) {
  return useServerQuery({
    queryKey: ["leaderboard", period],
    fetchData: (api) => api.GET("/leaderboard"),
    offlineName: "leaderboard",
  });
}

function renderLeaderboard(options) {
  return renderDataHook(useLeaderboard, {
    initialProps: "week",
    routes: { "GET /leaderboard": () => ({ userCount: 42 }) },
    ...options,
  });
}

test("returns the stored copy and its time while offline", async () => {
  const { mountHook, setOnline, unmountAsync, userData } =
    await renderLeaderboard();
  await unmountAsync();
  userData.queryClient.clear();
  await setOnline(false);

  const { result } = await mountHook();

  expect(result.current).toMatchObject({
    data: { userCount: 42 },
    error: { code: "offline" },
    updatedAt: userData.offlineCopies.getRecord("leaderboard").fetchedAt,
  });
});

test("does not return the copy of another query key", async () => {
  const { rerenderAsync, result, setOnline } = await renderLeaderboard();
  await setOnline(false);

  await rerenderAsync("month");

  expect(result.current.data).toBeUndefined();
});

test("refetches a failed query on reconnecting", async () => {
  const { result, setOnline } = await renderLeaderboard({ isOnline: false });

  await setOnline(true);

  expect(result.current).toMatchObject({
    data: { userCount: 42 },
    error: null,
  });
});

test("does not repeat a successful query on reconnecting", async () => {
  const { api, setOnline } = await renderLeaderboard();

  await setOnline(false);
  await setOnline(true);

  expect(api.getRequests("GET /leaderboard")).toHaveLength(1);
});

test("refetches the leaderboard when a case arrives", async () => {
  const { api, phone } = await renderLeaderboard();

  await act(() => submitCase(phone));

  expect(api.getRequests("GET /leaderboard")).toHaveLength(2);
});

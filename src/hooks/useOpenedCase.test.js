import { act } from "@testing-library/react-native";

import { buildCase, buildNotification } from "../../test/factories";
import { getStoredKeys } from "../../test/phoneActions";
import { renderDataHook } from "../../test/render";
import { useOpenedCase } from "./useOpenedCase";

const caseRecord = buildCase();

function openCase(options) {
  return renderDataHook(() => useOpenedCase(caseRecord.id), {
    cases: [caseRecord],
    ...options,
  });
}

function getViewCounts(api) {
  return {
    downloadCount: api.getRequests("GET /cases/{id}").length,
    viewItemCount: api.state.appliedItems.filter(
      ({ entity }) => entity === "case_view",
    ).length,
  };
}

test.each([true, false])(
  "logs one view for a responder when isOnline is %s",
  async (isOnline) => {
    const { api, result, setOnline } = await openCase({ isOnline });
    expect(result.current.caseRecord).toEqual(caseRecord);

    await setOnline(true);

    expect(getViewCounts(api)).toEqual({ downloadCount: 0, viewItemCount: 1 });
  },
);

test("logs no further view when the open case changes, is refreshed or is invalidated", async () => {
  const { api, result, userData, syncNow } = await openCase();
  api.state.updateCase(caseRecord.id, { status: "referred" });

  await act(result.current.refresh);
  await act(() => userData.queryClient.invalidateQueries());
  await syncNow();

  expect(result.current.caseRecord.status).toBe("referred");
  expect(getViewCounts(api)).toEqual({ downloadCount: 0, viewItemCount: 1 });
});

test("logs a coordinator's view with the download", async () => {
  const { api, result, syncNow } = await openCase({ role: "coordinator" });
  await syncNow();

  expect(result.current.caseRecord).toEqual(caseRecord);
  expect(getViewCounts(api)).toEqual({ downloadCount: 1, viewItemCount: 0 });
});

test("opens a coordinator's cached case offline and queues the view", async () => {
  const { api, mountHook, setOnline } = await openCase({ role: "coordinator" });
  await setOnline(false);

  const { result } = await mountHook();
  expect(result.current.caseRecord).toEqual(caseRecord);

  await setOnline(true);
  expect(getViewCounts(api)).toEqual({ downloadCount: 1, viewItemCount: 1 });
});

test("fails offline without a cached case, and opens it on reconnecting", async () => {
  const { result, setOnline } = await openCase({
    role: "coordinator",
    isOnline: false,
  });
  expect(result.current.error.code).toBe("offline");

  await setOnline(true);

  expect(result.current.caseRecord).toEqual(caseRecord);
});

test("deletes the cached copy of a case that is no longer available", async () => {
  const { api, mountHook, phone } = await openCase({ role: "coordinator" });
  api.state.cases.clear();

  const { result } = await mountHook();

  expect(result.current).toMatchObject({
    caseRecord: null,
    error: { code: "not_found" },
  });
  expect(getStoredKeys(phone, "cases")).toEqual([]);
});

test("withholds the case when its view cannot be stored", async () => {
  const { device, mountHook } = await openCase({ isOnline: false });
  device.controls.setState({ failingMethods: ["keyValueStore.setItems"] });

  const { result } = await mountHook();

  expect(result.current).toMatchObject({
    caseRecord: null,
    error: { code: "storage_write_failed" },
  });
});

test("marks only the notifications of the opened case as read", async () => {
  const notifications = [
    buildNotification({ caseId: caseRecord.id }),
    buildNotification(),
  ];

  const { userData } = await openCase({ notifications, isOnline: false });

  expect(userData.inbox.getInbox().entries).toMatchObject([
    { readAt: expect.any(String) },
    { readAt: null },
  ]);
});

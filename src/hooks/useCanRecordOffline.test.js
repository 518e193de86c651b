import { renderDataHook } from "../../test/render";
import { useCanRecordOffline } from "./useCanRecordOffline";

test("is true after expiry only while there is no connection", async () => {
  const { api, result, setOnline, syncNow } =
    await renderDataHook(useCanRecordOffline);
  api.state.endSessions("session_expired");
  await syncNow();
  expect(result.current).toBe(false);

  await setOnline(false);

  expect(result.current).toBe(true);
});

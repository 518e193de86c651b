import { act } from "@testing-library/react-native";

import { buildCase } from "../../test/factories";
import { forceItemResult, REJECTED, submitCase } from "../../test/phoneActions";
import { renderDataHook } from "../../test/render";
import { useSyncStatus } from "./useSyncStatus";

test("counts the cases with unsent changes, and no views", async () => {
  const viewedCase = buildCase();
  const { phone, result, userData } = await renderDataHook(useSyncStatus, {
    cases: [viewedCase],
    isOnline: false,
  });

  await act(async () => {
    const caseId = await submitCase(phone);
    await userData.caseActions.addAddendum({ caseId, text: "Update" });
    await userData.caseActions.openCase(viewedCase.id);
  });

  expect(result.current).toMatchObject({
    isOnline: false,
    unsyncedCount: 1,
    flaggedCount: 0,
  });
});

test("counts a rejected case as flagged", async () => {
  const { phone, result } = await renderDataHook(useSyncStatus);
  forceItemResult(phone, REJECTED);

  await act(() => submitCase(phone));

  expect(result.current).toMatchObject({ unsyncedCount: 1, flaggedCount: 1 });
});

import { act } from "@testing-library/react-native";

import { PASSWORD, PROFILES } from "../../test/factories";
import { renderDataHook } from "../../test/render";
import { useNotificationTap } from "./useNotificationTap";

const TAP_DATA = { caseId: "case-1", userId: PROFILES.police.id };

async function renderTapHandler(options) {
  const openCase = jest.fn();
  return {
    openCase,
    ...(await renderDataHook(() => useNotificationTap(openCase), options)),
  };
}

test("waits behind the lock, then opens the case once", async () => {
  const { device, openCase, runtime } = await renderTapHandler();
  act(() => runtime.lock.setState({ isLocked: true }));

  act(() => device.controls.tapNotification({ data: TAP_DATA }));
  expect(openCase).not.toHaveBeenCalled();

  await act(() => runtime.lock.unlockWithPassword(PASSWORD));
  expect(openCase.mock.calls).toEqual([["case-1"]]);
});

test.each([
  ["police", 1],
  ["fire", 0],
])(
  "after a cold-start tap and a sign-in as %s, opens %i cases",
  async (role, expectedCount) => {
    const { openCase, phone } = await renderTapHandler({
      role: null,
      deviceState: { pendingTapData: TAP_DATA },
    });

    await act(() => phone.signIn(role));

    expect(openCase).toHaveBeenCalledTimes(expectedCount);
  },
);

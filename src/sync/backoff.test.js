import { createPhone } from "../../test/createPhone";
import { throwNetworkError } from "../../test/fakeApi/responses";
import { FAILED, forceItemResult, submitCase } from "../../test/phoneActions";

const TEN_MINUTES_MS = 600_000;
const TIME_OF_TENTH_ATTEMPT_MS = 5_000 + 30_000 + 120_000 + 6 * TEN_MINUTES_MS;

async function createPhoneWithFailedItem() {
  const phone = await createPhone();
  const attemptTimes = [];
  forceItemResult(phone, FAILED, () => attemptTimes.push(Date.now()));
  await submitCase(phone);
  return {
    phone,
    getItem: () => phone.userData.outbox.getItems()[0],
    getDelays: () =>
      attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]),
  };
}

test("retries after 5 s, 30 s, 2 min and then every 10 min", async () => {
  const { getDelays } = await createPhoneWithFailedItem();

  await jest.advanceTimersByTimeAsync(25 * 60_000);

  expect(getDelays()).toEqual([5_000, 30_000, 120_000, 600_000, 600_000]);
});

test("flags an item at its tenth failure", async () => {
  const { getItem } = await createPhoneWithFailedItem();

  await jest.advanceTimersByTimeAsync(TIME_OF_TENTH_ATTEMPT_MS - 1);
  expect(getItem()).toMatchObject({ attempts: 9, isFlagged: false });

  await jest.advanceTimersByTimeAsync(1);
  expect(getItem()).toMatchObject({ attempts: 10, isFlagged: true });
});

test("keeps retrying a flagged item every 10 minutes", async () => {
  const { getDelays } = await createPhoneWithFailedItem();

  await jest.advanceTimersByTimeAsync(
    TIME_OF_TENTH_ATTEMPT_MS + 2 * TEN_MINUTES_MS,
  );

  expect(getDelays().slice(9)).toEqual([TEN_MINUTES_MS, TEN_MINUTES_MS]);
});

test.each([
  ["Retry now", (phone) => phone.userData.sync.retryNow()],
  ["reconnecting", (phone) => [false, true].forEach(phone.setOnline)],
  [
    "foregrounding",
    ({ device }) =>
      ["background", "active"].forEach((appState) =>
        device.controls.setState({ appState }),
      ),
  ],
])("%s retries at once and restarts the backoff", async (_, triggerReset) => {
  const { phone, getDelays } = await createPhoneWithFailedItem();
  await jest.advanceTimersByTimeAsync(36_000);

  triggerReset(phone);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(getDelays()).toEqual([5_000, 30_000, 1_000, 5_000]);
});

test("keeps the failure count across a relaunch", async () => {
  const { phone, getItem } = await createPhoneWithFailedItem();

  await phone.launchApp();
  await phone.syncNow();

  expect(getItem().attempts).toBe(2);
});

test("counts no failure while the phone reports no connection", async () => {
  const phone = await createPhone({ isOnline: false });
  await submitCase(phone);

  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
  await phone.userData.sync.retryNow();

  expect(phone.userData.outbox.getItems()).toMatchObject([{ attempts: 0 }]);
});

test("keeps backing off when only the outbox request fails in transit", async () => {
  const phone = await createPhone({
    routes: { "POST /outbox": throwNetworkError },
  });
  await submitCase(phone);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(phone.userData.outbox.getItems()).toMatchObject([{ attempts: 3 }]);
});

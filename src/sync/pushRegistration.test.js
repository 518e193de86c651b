import { createPhone } from "../../test/createPhone";
import { buildErrorResponse } from "../../test/fakeApi/responses";

async function getRegistrations(phone, method = "PUT") {
  await phone.syncNow();
  await jest.advanceTimersByTimeAsync(0);
  return phone.api.getRequests(`${method} /devices`).map(({ body }) => body);
}

test("registers once, without a token if the OS provides none", async () => {
  const phone = await createPhone({
    deviceState: { notificationPermission: "granted" },
  });

  expect(await getRegistrations(phone)).toEqual([{}]);
});

test("registers the push token once permission is granted", async () => {
  const phone = await createPhone({ deviceState: { pushToken: "token-1" } });

  await phone.runtime.notifications.requestPermission();

  expect(await getRegistrations(phone)).toEqual([
    {},
    { pushToken: "token-1", platform: "ios" },
  ]);
});

test("replaces the registration when the user signs in again", async () => {
  const phone = await createPhone();

  await phone.signIn("police");

  expect(await getRegistrations(phone)).toHaveLength(2);
});

test("deletes the registration on reconnecting if notifications were turned off offline", async () => {
  const phone = await createPhone({ isOnline: false });
  await phone.runtime.preferences.setNotificationsEnabled(false);

  phone.setOnline(true);

  expect(await getRegistrations(phone, "DELETE")).toHaveLength(1);
});

test("repeats a failed registration at the next sync", async () => {
  const phone = await createPhone({
    routes: { "PUT /devices": () => buildErrorResponse("internal_error", 500) },
  });
  const { length: failureCount } = await getRegistrations(phone);

  phone.api.setRoute("PUT /devices");

  expect(await getRegistrations(phone)).toHaveLength(failureCount + 1);
});

import { listServices } from "~/stores/serviceStore";

import { createPhone } from "../../test/createPhone";
import { buildCase, buildService } from "../../test/factories";
import { withholdResponse } from "../../test/fakeApi/responses";

function overrideSyncPage({ api }, fields) {
  api.setRoute("GET /sync", (request) => ({
    ...api.defaultRoutes["GET /sync"](request),
    ...fields,
  }));
}

const getServices = (phone) =>
  listServices(phone.userData.services.getState().records);

test("downloads every page", async () => {
  const phone = await createPhone({
    cases: Array.from({ length: 120 }, () => buildCase()),
  });

  expect(phone.userData.cases.getCases()).toHaveLength(120);
});

test("sends one request for an idle poll", async () => {
  const phone = await createPhone({
    cases: [buildCase()],
    services: [buildService()],
  });
  const requestCount = phone.api.getRequests().length;

  await jest.advanceTimersByTimeAsync(30_000);

  expect(phone.api.getRequests().slice(requestCount)).toMatchObject([
    { name: "GET /sync", query: { since: "1" } },
  ]);
});

test("does not advance the cursor past a page that could not be stored", async () => {
  const phone = await createPhone();
  const caseRecord = buildCase();
  phone.api.state.saveCase(caseRecord);
  jest
    .spyOn(phone.device.keyValueStore, "setItems")
    .mockRejectedValueOnce(new Error("Disk full"));
  await phone.syncNow();

  await phone.syncNow();

  expect(phone.userData.cases.getCases()).toEqual([caseRecord]);
});

test("keeps the copy with the higher version when copies arrive out of order", async () => {
  const caseRecord = buildCase({ status: "referred", version: 3 });
  const phone = await createPhone({ cases: [caseRecord] });
  overrideSyncPage(phone, {
    cases: [{ ...caseRecord, status: "under_review", version: 2 }],
  });

  await phone.syncNow();

  expect(phone.userData.cases.getCases()).toEqual([caseRecord]);
});

test("deletes the cases that a page lists as expired, and none that it omits", async () => {
  const [expiredCase, omittedCase] = [buildCase(), buildCase()];
  const phone = await createPhone({ cases: [expiredCase, omittedCase] });
  overrideSyncPage(phone, { expiredCaseIds: [expiredCase.id] });

  await phone.syncNow();

  expect(phone.userData.cases.getCases()).toEqual([omittedCase]);
});

test("asks for one case after a page timed out", async () => {
  const phone = await createPhone();
  phone.api.setRoute("GET /sync", withholdResponse);
  phone.syncNow();
  await jest.advanceTimersByTimeAsync(15_000);
  phone.api.setRoute("GET /sync");

  await phone.syncNow();

  expect(phone.api.getRequests("GET /sync").at(-1).query.limit).toBe("1");
});

test("downloads the profile when its revision changes", async () => {
  const phone = await createPhone();
  phone.api.state.updateUser(phone.profile.id, {
    teamName: "Station 4",
    discipline: "fire",
  });

  await phone.syncNow();

  expect(phone.getSession().user).toMatchObject({
    teamName: "Station 4",
    discipline: "fire",
  });
});

test("keeps a large directory in order for offline use", async () => {
  const services = Array.from({ length: 2500 }, () => buildService());
  const phone = await createPhone({ services, isOnline: false });

  await phone.launchApp();
  await phone.syncNow();

  expect(getServices(phone)).toEqual(services);
});

test("replaces the whole directory when its revision changes", async () => {
  const phone = await createPhone({
    services: Array.from({ length: 450 }, () => buildService()),
  });
  const service = buildService();
  phone.api.state.setServices([service]);

  await phone.syncNow();

  expect(getServices(phone)).toEqual([service]);
});

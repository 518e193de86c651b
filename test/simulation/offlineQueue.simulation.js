import { buildAssessment } from "../factories";
import { createAgency, readSmsCode } from "./agency";
import { setUpBackend } from "./backend";
import { createSimulatedPhone } from "./simulatedPhone";

const backend = setUpBackend();
const buildWidestText = (length) => "🚑".repeat(length);
let agency;
let phone;

beforeEach(async () => {
  const { apiUrl } = backend;
  agency = await createAgency(backend);
  phone = createSimulatedPhone({
    apiUrl,
    fetch,
    readCode: (login) => readSmsCode(apiUrl, login),
  });
  await phone.launchApp();
  await phone.signIn(agency.police);
  await phone.userData.sync.syncNow();
  phone.setOnline(false);
});

afterEach(() => phone.killApp());

async function queueCase(overrides) {
  const assessment = buildAssessment(overrides);
  await phone.userData.drafts.submitDraft(assessment);
  return assessment.id;
}

/** Reconnects, and resolves with `columns` of each of the responder's cases in PostgreSQL. */
async function drainOutbox(columns = "id") {
  phone.setOnline(true);
  await phone.userData.sync.syncNow();
  return backend.queryRows(
    `SELECT ${columns} FROM cases WHERE created_by = '${agency.police.id}'`,
  );
}

test("drains 500 maximum-size cases", async () => {
  for (let index = 0; index < 500; index++) {
    await queueCase({
      narrative: buildWidestText(4000),
      locationNote: buildWidestText(500),
      incidentNumber: buildWidestText(200),
      subjectName: buildWidestText(200),
      subjectContact: buildWidestText(200),
    });
  }

  const rows = await drainOutbox("octet_length(narrative)");

  expect(rows).toEqual(Array(500).fill({ octet_length: 16_000 }));
  expect(phone.userData.outbox.getItems()).toEqual([]);
});

test("drops or replaces only the invalid characters of a narrative", async () => {
  await queueCase({ narrative: "a\u0000b\u0007c\ud83dd\n🚑" });

  expect(await drainOutbox("narrative")).toEqual([
    { narrative: "abc\ufffdd\n🚑" },
  ]);
});

test.each([
  ["team and discipline", () => ({ teamId: agency.fire.teamId })],
  ["role", () => ({ role: "admin" })],
])(
  "delivers a case that was queued before a change of %s",
  async (_, getChanges) => {
    const id = await queueCase({ policeDetails: { weaponType: "none" } });
    await agency.sendAsAdmin(
      "PATCH",
      `/users/${agency.police.id}`,
      getChanges(),
    );

    expect(await drainOutbox()).toEqual([{ id }]);
  },
);

test("delivers a referral to a service that was deleted while it was queued", async () => {
  const [service] = agency.services;
  const caseId = await queueCase();
  await phone.userData.caseActions.addReferrals({
    caseId,
    services: [service],
  });
  await agency.sendAsAdmin("DELETE", `/services/${service.id}`);

  await drainOutbox();

  expect(phone.userData.cases.getCase(caseId).referrals).toMatchObject([
    { serviceName: service.name },
  ]);
});

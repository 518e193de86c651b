import { signInDirectly } from "./agency";
import { visitEachUser } from "./runSimulation";
import { buildNarrative, MARKER } from "./userActions";

const MAX_PAGE_COUNT = 10_000;

/** Runs `statement` on the simulated agency's rows. The dev server also seeds a demo agency. */
export function queryAgencyRows({ backend, agencyId }, statement) {
  const filterByCase = (table) =>
    `${table} AS (SELECT * FROM ${table} WHERE case_id IN (SELECT id FROM cases))`;
  const filterByAgency = (table) =>
    `${table} AS (SELECT * FROM ${table} WHERE agency_id = '${agencyId}')`;
  const tables = [
    ...["cases", "audit_entries"].map(filterByAgency),
    ...["referrals", "addenda", "status_events"].map(filterByCase),
  ];
  return backend.queryRows(`WITH ${tables.join()} ${statement}`);
}

const WRITE_COUNTS_QUERY = `
  SELECT key, count(*) FROM (
    SELECT 'case ' || id AS key FROM cases
    UNION ALL SELECT 'referral ' || case_id || ' ' || service_id FROM referrals
    UNION ALL SELECT 'addendum ' || text FROM addenda
    UNION ALL SELECT 'status ' || note FROM status_events WHERE note <> ''
    UNION ALL SELECT 'view ' || case_id || ' ' || user_id FROM audit_entries JOIN users ON users.id = user_id
      WHERE event_type = 'case_viewed' AND role = 'responder'
  ) AS writes GROUP BY key`;

const CASE_EVENT_COUNTS_QUERY = `
  SELECT event_type || ' ' || case_id AS key, count(*) FROM audit_entries WHERE case_id IS NOT NULL GROUP BY key
  UNION ALL SELECT 'notification ' || case_id, count(*) FROM notifications GROUP BY case_id`;

const POINTS_QUERY =
  "SELECT user_id AS key, sum(points) AS count FROM point_awards GROUP BY user_id";

const queryCounts = (simulation, query) =>
  new Map(
    queryAgencyRows(simulation, query).map(({ key, count }) => [key, count]),
  );
const isSameJson = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);

/** Downloads a responder's cases and newest notifications in a new session, without the app's code. */
async function downloadServerState({ controlUrl }, login) {
  const sendAsUser = await signInDirectly(controlUrl, login);
  const cases = [];
  let page = { hasMore: true };
  for (
    let pageCount = 0;
    page.hasMore && pageCount < MAX_PAGE_COUNT;
    pageCount++
  ) {
    page = await sendAsUser(
      "GET",
      `/sync?${new URLSearchParams({ limit: 200, ...(page.cursor && { since: page.cursor }) })}`,
    );
    cases.push(...page.cases);
  }
  const { items: notifications } = await sendAsUser(
    "GET",
    "/notifications?limit=200",
  );
  return { cases, notifications };
}

function findEventCountErrors(
  { id, version, referrals, addenda, statusEvents },
  actualCounts,
) {
  // The first two events are draft to queued and queued to submitted. Only the second one notifies.
  const statusChangeCount = statusEvents.length - 2;
  const expectedCounts = {
    case_created: 1,
    referral_added: referrals.length,
    addendum_added: addenda.length,
    status_changed: statusChangeCount,
    notification: statusChangeCount + 1,
    // Every change adds one version, and only an outcome adds no row.
    referral_outcome_recorded:
      version - 1 - statusChangeCount - referrals.length - addenda.length,
  };
  return Object.entries(expectedCounts)
    .filter(
      ([name, expectedCount]) =>
        (actualCounts.get(`${name} ${id}`) ?? 0) !== expectedCount,
    )
    .map(([name]) => `${name} ${id}`);
}

function computePoints({ disposition, referrals }) {
  const completedCount = referrals.filter(
    ({ outcome }) => outcome === "completed",
  ).length;
  return 10 + (disposition === "diverted" ? 15 : 0) + 5 * completedCount;
}

function findPhoneMismatches({ cases, inbox }, serverState) {
  const serverCases = new Map(
    serverState.cases.map((serverCase) => [serverCase.id, serverCase]),
  );
  const caseIds = new Set([
    ...serverCases.keys(),
    ...cases.getState().records.keys(),
  ]);
  const entryIds = new Set(inbox.getInbox().entries.map(({ id }) => id));
  return [
    ...[...caseIds]
      .filter((id) => !isSameJson(cases.getCase(id), serverCases.get(id)))
      .map((id) => `case ${id}`),
    ...serverState.notifications
      .filter(({ id }) => !entryIds.has(id))
      .map(({ id }) => `notification ${id}`),
  ];
}

function findLeaks({ backend, participants }) {
  const texts = participants.flatMap(({ phone }) => {
    const { keyValueItems, secureItems } = phone.device.controls.getState();
    return [...keyValueItems, ...secureItems].map(([key, value]) => [
      key,
      value + Buffer.from(value, "base64"),
    ]);
  });
  texts.push(
    ["server log", backend.readLog()],
    ["audit log", JSON.stringify(backend.queryRows("TABLE audit_entries"))],
  );
  return texts
    .filter(([, text]) => text.includes(MARKER))
    .map(([location]) => location);
}

function findRepeatedNotifications({ phone }) {
  const sortedIds = [...phone.presentedNotificationIds].sort();
  return sortedIds.filter((id, index) => id === sortedIds[index + 1]);
}

/** Resolves with one array per invariant, which lists the records that violate it. */
export async function findViolations(simulation) {
  const { backend, participants, expectedWrites } = simulation;
  const logins = participants.flatMap((participant) => participant.logins);
  const eventCounts = queryCounts(simulation, CASE_EVENT_COUNTS_QUERY);
  const actualPoints = queryCounts(simulation, POINTS_QUERY);
  const found = {
    unsentItems: [],
    phoneMismatches: [],
    alteredCases: [],
    eventCountErrors: [],
    pointErrors: [],
  };

  await visitEachUser(participants, async (phone) => {
    const { user, userData } = phone.getSession();
    found.unsentItems.push(
      ...userData.outbox.getItems(),
      ...userData.drafts.getRecords(),
    );
    if (user.role !== "responder") return;

    const serverState = await downloadServerState(
      backend,
      logins.find(({ id }) => id === user.id),
    );
    const { cases } = serverState;
    found.phoneMismatches.push(...findPhoneMismatches(userData, serverState));
    found.alteredCases.push(
      ...cases.filter(
        ({ id, narrative }) => narrative !== buildNarrative(id, user.id),
      ),
    );
    found.eventCountErrors.push(
      ...cases.flatMap((serverCase) =>
        findEventCountErrors(serverCase, eventCounts),
      ),
    );
    const expectedPoints = cases.reduce(
      (sum, serverCase) => sum + computePoints(serverCase),
      0,
    );
    if ((actualPoints.get(user.id) ?? 0) !== expectedPoints) {
      found.pointErrors.push(user.id);
    }
  });

  return {
    ...expectedWrites.compareCounts(
      queryCounts(simulation, WRITE_COUNTS_QUERY),
    ),
    ...found,
    repeatedNotifications: participants.flatMap(findRepeatedNotifications),
    leaks: findLeaks(simulation),
  };
}

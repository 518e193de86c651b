import { setUpBackend } from "./backend";
import { NETWORK_FAULT_NAMES } from "./faultyNetwork";
import { findViolations, queryAgencyRows } from "./findViolations";
import { PHONE_FAULTS } from "./phoneFaults";
import { waitUntil } from "./processes";
import { runSimulation } from "./runSimulation";

const MIN_CASE_COUNT = 200;
const TIMEOUT_PER_CASE_MS = 1_500;

const caseCount = Number(process.env.CASE_COUNT ?? MIN_CASE_COUNT);
const seed = process.env.SEED ?? "1";
if (!Number.isInteger(caseCount) || caseCount < MIN_CASE_COUNT) {
  throw new Error(
    `CASE_COUNT must be an integer of at least ${MIN_CASE_COUNT}, so that every fault occurs`,
  );
}

const hasOwnDataServices = process.env.OWN_DATA_SERVICES === "1";
const backend = setUpBackend({ hasOwnDataServices });

beforeEach(() => jest.useFakeTimers());

test(
  `loses, duplicates and leaks none of ${caseCount} cases under faults with seed ${seed}`,
  async () => {
    const simulation = await runSimulation(backend, { caseCount, seed });
    const violations = await findViolations(simulation);
    const countRows = (table) =>
      queryAgencyRows(simulation, `SELECT count(*) FROM ${table}`)[0].count;

    const tables = [
      "cases",
      "referrals",
      "addenda",
      "status_events",
      "audit_entries",
    ];
    const counts = [
      ...Object.entries(simulation.eventCounts).sort(),
      ...tables.map((table) => [`rows:${table}`, countRows(table)]),
      ...Object.entries(violations).map(([name, { length }]) => [name, length]),
    ];
    process.stdout.write(
      `${counts.map((entry) => entry.join("=")).join(" ")}\n`,
    );

    expect(
      Object.entries(violations).filter(([, { length }]) => length > 0),
    ).toEqual([]);
    expect(countRows("cases")).toBeGreaterThanOrEqual(caseCount);
    expect(Object.keys(simulation.eventCounts)).toEqual(
      expect.arrayContaining([
        ...NETWORK_FAULT_NAMES,
        ...Object.keys(PHONE_FAULTS),
        expect.stringMatching(/Crash$/),
      ]),
    );
    // The jobs of a crashed server wait for their lease to expire, which is too slow for the short run.
    if (hasOwnDataServices) {
      await waitUntil(
        "every push is delivered",
        async () => countRows("deliveries") === 0,
      );
    }
  },
  caseCount * TIMEOUT_PER_CASE_MS,
);

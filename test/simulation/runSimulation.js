import { DAY_MS } from "~/domain/clock";
import { ApiError } from "~/network/ApiError";
import { StorageError } from "~/storage/StorageError";

import { createAgency, readSmsCode } from "./agency";
import { createExpectedWrites } from "./expectedWrites";
import { createFaultyNetwork } from "./faultyNetwork";
import { clearPhoneFaults, PHONE_FAULTS } from "./phoneFaults";
import { createRandom } from "./random";
import { createSimulatedPhone } from "./simulatedPhone";
import { finishAssessments, ROLE_ACTIONS } from "./userActions";

const ROUND_DURATION_MS = 5_000;
const MAX_ROUNDS_PER_CASE = 10;
const NETWORK_FAULT_PROBABILITY = 0.15;
const ROUNDS_PER_PHONE_FAULT = 2;
const RECOVERY_PROBABILITY = 0.25;
const ROUNDS_PER_CRASH = 20;
const FIRST_CRASH_ROUND = 4;
const MAX_DRAIN_ATTEMPT_COUNT = 10;

async function createParticipants({ backend, network, seed }) {
  const { police, fire, coordinator, services, addUser } =
    await createAgency(backend);
  const [dayShift, nightShift, secondCoordinator] = await Promise.all([
    addUser({
      role: "responder",
      teamId: police.teamId,
      phone: "+15415550101",
    }),
    addUser({ role: "responder", teamId: fire.teamId, phone: "+15415550102" }),
    addUser({ role: "coordinator", phone: "+15415550103" }),
  ]);
  // While the server is down there is no code, and the sign-in fails.
  const readCode = (login) =>
    network.trackOperation(readSmsCode(backend.apiUrl, login).catch(() => ""));

  // One responder has two phones, and two responders share one.
  return [
    { logins: [police] },
    { logins: [police], clockOffsetMs: 365 * DAY_MS },
    { logins: [fire], clockOffsetMs: -365 * DAY_MS },
    { logins: [dayShift, nightShift] },
    { logins: [coordinator] },
    { logins: [secondCoordinator] },
  ].map(({ logins, clockOffsetMs }, index) => ({
    logins,
    services,
    random: createRandom(`${seed}:phone:${index}`),
    phone: createSimulatedPhone({
      apiUrl: backend.apiUrl,
      fetch: network.fetch,
      readCode,
      clockOffsetMs,
    }),
  }));
}

/** Performs the user's next step. It ends early if the app shows an error or is killed. */
async function takeTurn(context) {
  const { phone, logins, random } = context;
  if (!phone.runtime) return phone.launchApp();

  const { killed } = phone;
  const { status, user, userData } = phone.getSession();
  try {
    if (status === "signedOut") {
      await Promise.race([phone.signIn(random.pickItem(logins)), killed]);
    }
    if (status === "signedIn") {
      await Promise.race([
        ROLE_ACTIONS[user.role]({ ...context, user, userData }),
        killed,
      ]);
    }
  } catch (error) {
    if (!(error instanceof ApiError || error instanceof StorageError)) {
      throw error;
    }
  }
}

async function advanceTime(network, durationMs) {
  await network.waitUntilIdle();
  await jest.advanceTimersByTimeAsync(durationMs);
  await network.waitUntilIdle();
}

async function restartServices({ services }) {
  for (const service of Object.values(services)) await service.start();
}

async function runFaultyRounds({
  backend,
  network,
  participants,
  expectedWrites,
  random,
  countEvent,
  caseCount,
}) {
  const samplePhoneFault = random.createSampler(Object.keys(PHONE_FAULTS));
  const sampleService = random.createSampler(Object.keys(backend.services));
  const needsMoreCases = () => expectedWrites.getCaseCount() < caseCount;
  const busyParticipants = new Set();
  const unexpectedErrors = [];

  for (let round = 1; needsMoreCases(); round++) {
    if (round > caseCount * MAX_ROUNDS_PER_CASE) {
      throw new Error(`The phones stopped making progress: round=${round}`);
    }
    if (round % ROUNDS_PER_CRASH === FIRST_CRASH_ROUND) {
      const serviceName = sampleService();
      network.crashDuringNextBatch(() =>
        backend.services[serviceName]
          .crash()
          .then(() => countEvent(`${serviceName}Crash`)),
      );
    }
    if (random.getBoolean(RECOVERY_PROBABILITY)) {
      network.deliverDelayedRequests();
    }

    const faultTarget =
      round % ROUNDS_PER_PHONE_FAULT === 0 && random.pickItem(participants);
    for (const participant of participants) {
      const context = {
        ...participant,
        backend,
        expectedWrites,
        needsMoreCases,
      };
      if (random.getBoolean(RECOVERY_PROBABILITY)) {
        clearPhoneFaults(participant.phone);
      }
      if (participant === faultTarget) {
        const faultName = samplePhoneFault();
        countEvent(faultName);
        PHONE_FAULTS[faultName](context);
      }
      // A turn that waits for a timeout spans several rounds.
      if (busyParticipants.has(participant)) continue;
      busyParticipants.add(participant);
      takeTurn(context).then(
        () => busyParticipants.delete(participant),
        (error) => unexpectedErrors.push(error),
      );
    }

    await advanceTime(network, ROUND_DURATION_MS);
    if (unexpectedErrors.length > 0) throw unexpectedErrors[0];
    if (round % 2 === 1) await restartServices(backend);
  }
}

/** The phones' time runs faster than the server's, so abandoned sign-ins do not expire by themselves. */
function expireSignInAttempts(backend) {
  backend.queryRows("DELETE FROM challenges RETURNING 1");
  backend.queryRows("DELETE FROM sign_in_failures RETURNING 1");
}

async function endFaults({ backend, network, participants }) {
  network.setFaultProbability(0);
  network.cancelCrashes();
  await restartServices(backend);
  participants.forEach(({ phone }) => clearPhoneFaults(phone));
  await network.deliverDelayedRequests();
  // Lets every withheld request time out.
  for (let round = 0; round < 4; round++) {
    await advanceTime(network, ROUND_DURATION_MS);
  }
  expireSignInAttempts(backend);
}

/** Calls `visitUser(phone)` with each user of each phone signed in. */
export async function visitEachUser(participants, visitUser) {
  for (const { phone, logins } of participants) {
    if (!phone.runtime) await phone.launchApp();
    for (const login of logins) {
      await phone.signIn(login);
      await phone.userData.sync.syncNow();
      await visitUser(phone);
    }
  }
}

async function drainPhone({ userData }, expectedWrites) {
  for (let attempt = 0; attempt < MAX_DRAIN_ATTEMPT_COUNT; attempt++) {
    await finishAssessments({ userData, expectedWrites });
    if (userData.outbox.getItems().length === 0) return;
    userData.sync.resetBackoff();
    await userData.sync.syncNow();
  }
}

/**
 * Runs the phones under faults until `caseCount` cases are submitted, then ends the faults and lets
 * them drain. The phones' timers must be Jest's fake timers; the server runs in real time.
 */
export async function runSimulation(backend, { caseCount, seed }) {
  const eventCounts = {};
  const expectedWrites = createExpectedWrites();

  function countEvent(name) {
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  }

  function onItemResult({ entity, payload }, { status, error }) {
    countEvent(`item:${error?.code ?? status}`);
    if (entity === "status_event" && error?.code === "conflict") {
      expectedWrites.recordRefusal(`status ${payload.note}`);
    }
  }

  const network = createFaultyNetwork({
    random: createRandom(`${seed}:network`),
    countEvent,
    onItemResult,
  });
  const participants = await createParticipants({ backend, network, seed });
  const [{ agencyId }] = participants[0].services;
  const simulation = {
    agencyId,
    backend,
    network,
    participants,
    expectedWrites,
    eventCounts,
  };

  network.setFaultProbability(NETWORK_FAULT_PROBABILITY);
  await runFaultyRounds({
    ...simulation,
    random: createRandom(seed),
    countEvent,
    caseCount,
  });
  await endFaults(simulation);
  await visitEachUser(participants, (phone) =>
    drainPhone(phone, expectedWrites),
  );
  return simulation;
}

import { setImmediate, setTimeout } from "node:timers/promises";

import {
  buildCaptivePortalResponse,
  throwNetworkError,
  withholdResponse,
} from "../fakeApi/responses";

const MIN_CRASH_BATCH_SIZE = 4;
const MAX_IDLE_CHECK_COUNT = 10_000;

const FAULTS = {
  droppedRequest: throwNetworkError,
  droppedResponse: ({ deliver }) => deliver().then(throwNetworkError),
  responseTimeout: ({ deliver }) => deliver().then(withholdResponse),
  captivePortal: ({ random }) =>
    buildCaptivePortalResponse(random.pickItem([200, 401])),
  concurrentReplay: ({ deliver }) =>
    Promise.any([deliver(), deliver(), deliver()]),
  lateDelivery({ deliver, delayedDeliveries }) {
    delayedDeliveries.push(deliver);
    return withholdResponse();
  },
  lateReplay({ deliver, delayedDeliveries }) {
    delayedDeliveries.push(deliver);
    return deliver();
  },
};

export const NETWORK_FAULT_NAMES = Object.keys(FAULTS);

/**
 * Creates the `fetch` between the phones and the real server. `countEvent(name)` is called for each
 * fault, and `onItemResult(item, result)` for each outbox result that the server produces.
 */
export function createFaultyNetwork({ random, countEvent, onItemResult }) {
  const sampleFault = random.createSampler(NETWORK_FAULT_NAMES);
  const activeOperations = new Set();
  const delayedDeliveries = [];
  const pendingCrashes = [];
  let faultProbability = 0;

  async function trackOperation(operation) {
    activeOperations.add(operation);
    try {
      return await operation;
    } finally {
      activeOperations.delete(operation);
    }
  }

  async function forwardRequest({ url, method, headers }, body, items) {
    countEvent("request");
    const response = await fetch(url, { method, headers, body });
    const text = await response.text();
    if (items.length > 0 && response.ok) {
      JSON.parse(text).results.forEach((result, index) =>
        onItemResult(items[index], result),
      );
    }
    return new Response(text || null, response);
  }

  return {
    trackOperation,

    async fetch(request) {
      const body = (await trackOperation(request.text())) || undefined;
      const items = request.url.endsWith("/outbox")
        ? JSON.parse(body).items
        : [];
      const deliver = () =>
        trackOperation(forwardRequest(request, body, items));

      if (items.length >= MIN_CRASH_BATCH_SIZE && pendingCrashes.length > 0) {
        // The delay varies the item at which the batch is interrupted.
        trackOperation(
          setTimeout(1 + random.getInteger(2 * items.length)).then(
            pendingCrashes.shift(),
          ),
        );
        return deliver();
      }
      if (!random.getBoolean(faultProbability)) return deliver();
      const faultName = sampleFault();
      countEvent(faultName);
      return FAULTS[faultName]({ deliver, delayedDeliveries, random });
    },

    setFaultProbability(probability) {
      faultProbability = probability;
    },

    crashDuringNextBatch: (crashService) => pendingCrashes.push(crashService),
    cancelCrashes: () => pendingCrashes.splice(0),

    deliverDelayedRequests: () =>
      Promise.allSettled(
        delayedDeliveries.splice(0).map((deliver) => deliver()),
      ),

    /** Resolves once every phone is finished or waiting for a timer. */
    async waitUntilIdle() {
      for (
        let checkCount = 0;
        checkCount < MAX_IDLE_CHECK_COUNT;
        checkCount++
      ) {
        await setImmediate();
        if (activeOperations.size === 0) return;
        await Promise.allSettled([...activeOperations]);
      }
      throw new Error("A phone is sending requests without pause");
    },
  };
}

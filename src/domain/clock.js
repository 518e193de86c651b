export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The largest backward step of the wall clock that counts as a routine time correction. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;

/**
 * @typedef {object} Clock
 * @property {() => number} getTime Epoch milliseconds. The user can change this clock.
 * @property {() => number} getMonotonicTime Milliseconds that never decrease, but can pause while the phone sleeps.
 */

/** @type {Clock} */
export const systemClock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};

/** @param {Clock} clock */
export function getTimestamp(clock) {
  return new Date(clock.getTime()).toISOString();
}

/**
 * Returns a function that reports the milliseconds since this call, by whichever clock advanced
 * more. It reports Infinity if the wall clock was set back, because the true value is then unknown.
 *
 * @param {Clock} clock
 */
export function startStopwatch(clock) {
  const startTime = clock.getTime();
  const monotonicStartTime = clock.getMonotonicTime();

  return function getElapsedMs() {
    const wallMs = clock.getTime() - startTime;
    const monotonicMs = clock.getMonotonicTime() - monotonicStartTime;
    const wasSetBack = wallMs < monotonicMs - CLOCK_TOLERANCE_MS;
    return wasSetBack ? Infinity : Math.max(wallMs, monotonicMs);
  };
}

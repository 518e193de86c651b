import { CLOCK_TOLERANCE_MS, MINUTE_MS } from "./clock";

export const EXPIRY_WARNING_MS = 30 * MINUTE_MS;

/**
 * Returns a function that reports the milliseconds left in a session. Setting the wall clock back
 * adds no time while the app runs, and a time before `signedInAt` ends the session.
 *
 * @param {{ signedInAt: number, expiresAt: number }} session Times on the phone's clock.
 * @param {import("./clock").Clock} clock
 */
export function startExpiryCountdown({ signedInAt, expiresAt }, clock) {
  const monotonicExpiresAt =
    clock.getMonotonicTime() + expiresAt - clock.getTime();

  return function getRemainingMs() {
    if (clock.getTime() < signedInAt - CLOCK_TOLERANCE_MS) return 0;
    return Math.min(
      expiresAt - clock.getTime(),
      monotonicExpiresAt - clock.getMonotonicTime(),
    );
  };
}

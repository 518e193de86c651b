import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;
const MAX_POLL_COUNT = 2400;

/** Resolves with the first truthy result of `getValue`. A rejection counts as not ready. */
export async function waitUntil(description, getValue) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const value = await getValue().catch(() => null);
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out waiting until ${description}`);
}

/** Starts a child process that can be crashed with `crashSignal` and started again. */
export async function startService({
  command,
  commandArguments = [],
  options,
  crashSignal = "SIGKILL",
  isReady,
}) {
  let child = null;
  let exited;

  const service = {
    async start() {
      if (child) return;
      child = spawn(command, commandArguments, { stdio: "ignore", ...options });
      exited = once(child, "exit");
      await waitUntil(`${command} is ready`, isReady);
    },

    async crash() {
      child?.kill(crashSignal);
      await exited;
      child = null;
    },
  };
  await service.start();
  return service;
}

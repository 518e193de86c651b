import { createRuntime } from "~/app/createRuntime";

/**
 * Creates a runtime that can be killed like a process: after `kill`, none of its storage calls or
 * requests starts or returns. `onWrite` is called after each write to either store.
 */
export function createAppProcess(device, { clock, onWrite } = {}) {
  let isAlive = true;
  let notifyKilled;
  let stopRuntime;
  const killed = new Promise((resolve) => {
    notifyKilled = resolve;
  });

  const suspendIfKilled = () => (isAlive ? undefined : new Promise(() => {}));

  const guardMethod =
    (adapter, methodName) =>
    async (...parameters) => {
      if (!isAlive) return suspendIfKilled();
      try {
        const result = await adapter[methodName](...parameters);
        if (/^(set|delete)/.test(methodName) && isAlive) onWrite?.();
        return result;
      } finally {
        await suspendIfKilled();
      }
    };

  const guardAdapter = (adapter) =>
    Object.fromEntries(
      Object.keys(adapter).map((name) => [name, guardMethod(adapter, name)]),
    );

  const runtime = createRuntime(
    {
      ...device,
      secureStore: guardAdapter(device.secureStore),
      keyValueStore: guardAdapter(device.keyValueStore),
      http: { ...device.http, fetch: guardMethod(device.http, "fetch") },
    },
    clock,
  );

  return {
    runtime,
    killed,

    /** Starts the runtime without React, and resolves once its session is restored. */
    async start() {
      stopRuntime = runtime.start();
      await Promise.race([runtime.session.restoreSession(), killed]);
    },

    /** Stops the runtime and keeps the process, as when Android destroys the activity. */
    stop: () => stopRuntime(),

    kill() {
      isAlive = false;
      stopRuntime?.();
      runtime.session.getState().userData?.close();
      notifyKilled();
    },
  };
}

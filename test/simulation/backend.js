import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import { startDevServer } from "../../e2e/support/startDevServer";
import { findFreePort } from "../../scripts/devServer";
import { startDataServices } from "./dataServices";
import { startService } from "./processes";

/**
 * Runs two server instances on one temporary database for the tests of a file. The phones use
 * `apiUrl`, whose process can be crashed. `controlUrl` stays up, to arrange and verify data.
 */
export function setUpBackend({ hasOwnDataServices = false } = {}) {
  const backend = {};
  const cleanups = [];
  const addCleanup = (runCleanup) => cleanups.unshift(runCleanup);

  beforeAll(async () => {
    const dataServices = hasOwnDataServices
      ? await startDataServices(addCleanup)
      : {};
    const control = await startDevServer(dataServices.environment);
    addCleanup(control.stopServer);

    const port = await findFreePort();
    const apiUrl = `http://127.0.0.1:${port}`;
    const { env, stdio } = control.spawnOptions;
    const server = await startService({
      command: control.executablePath,
      options: { stdio, env: { ...env, PORT: port } },
      isReady: () => fetch(`${apiUrl}/healthz`),
    });
    addCleanup(server.crash);

    Object.assign(backend, {
      apiUrl,
      controlUrl: control.apiUrl,
      // In start order: the server exits if PostgreSQL is down when it starts.
      services: { ...dataServices.services, server },
      readLog: () => readFileSync(control.logPath, "utf8"),

      /** Runs one statement that returns rows, and returns them as objects. */
      queryRows(statement) {
        const command = `WITH result AS (${statement}) SELECT coalesce(json_agg(result), '[]') FROM result`;
        return JSON.parse(
          execFileSync("psql", ["-XAt", "-c", command, env.DATABASE_URL], {
            maxBuffer: Infinity,
          }),
        );
      },
    });
  });

  afterAll(async () => {
    for (const runCleanup of cleanups) await runCleanup();
  });

  return backend;
}

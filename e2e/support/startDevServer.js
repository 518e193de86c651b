import { randomBytes } from "node:crypto";
import { mkdirSync, openSync, readFileSync } from "node:fs";
import path from "node:path";

import { BUILD_DIRECTORY } from "../../scripts/commands";
import {
  findFreePort,
  spawnDevServer,
  stopProcess,
  waitUntilServing,
} from "../../scripts/devServer";

const LOG_PATH = path.join(BUILD_DIRECTORY, "dev-server.log");

/**
 * Starts the dev server on a free port, with a new database and Redis namespace.
 * The server deletes both when `stopServer` is called. `overrides` replaces environment variables.
 * `executablePath` and `spawnOptions` can start another instance on the same database.
 */
export async function startDevServer(overrides = {}) {
  const environment = {
    ...process.env,
    DATABASE_URL: process.env.TEST_DATABASE_URL,
    REDIS_URL: process.env.TEST_REDIS_URL,
    ...overrides,
  };
  const namespace = `offramp_e2e_${randomBytes(6).toString("hex")}`;
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  const logFile = openSync(LOG_PATH, "w");

  const spawnOptions = {
    stdio: ["ignore", logFile, logFile],
    env: {
      ...environment,
      HOST: "127.0.0.1",
      PORT: port,
      DATABASE_URL: getDatabaseUrl(environment, namespace),
      REDIS_NAMESPACE: namespace,
    },
  };
  const server = spawnDevServer(["-temporary"], spawnOptions);
  if (!(await waitUntilServing(server, `${apiUrl}/healthz`))) {
    throw new Error(`The dev server exited:\n${readFileSync(LOG_PATH)}`);
  }
  return {
    apiUrl,
    executablePath: server.spawnfile,
    spawnOptions,
    logPath: LOG_PATH,
    stopServer: () => stopProcess(server),
  };
}

/** Returns the address of the database `name` on the PostgreSQL server of DATABASE_URL. */
function getDatabaseUrl(environment, name) {
  const url = new URL(environment.DATABASE_URL ?? "postgres:///");
  url.pathname = `/${name}`;
  return url.href;
}

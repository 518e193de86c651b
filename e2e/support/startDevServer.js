import { randomBytes } from "node:crypto";
import { openSync, readFileSync } from "node:fs";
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
 * The server deletes both when `stopServer` is called.
 */
export async function startDevServer() {
  const namespace = `offramp_e2e_${randomBytes(6).toString("hex")}`;
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const logFile = openSync(LOG_PATH, "w");

  const server = spawnDevServer(["-temporary"], {
    stdio: ["ignore", logFile, logFile],
    env: {
      ...process.env,
      HOST: "127.0.0.1",
      PORT: port,
      DATABASE_URL: getDatabaseUrl(namespace),
      REDIS_NAMESPACE: namespace,
    },
  });
  if (!(await waitUntilServing(server, `${apiUrl}/healthz`))) {
    throw new Error(`The dev server exited:\n${readFileSync(LOG_PATH)}`);
  }
  return { apiUrl, stopServer: () => stopProcess(server) };
}

/** Returns the address of the database `name` on the PostgreSQL server of DATABASE_URL. */
function getDatabaseUrl(name) {
  const url = new URL(process.env.DATABASE_URL ?? "postgres:///");
  url.pathname = `/${name}`;
  return url.href;
}

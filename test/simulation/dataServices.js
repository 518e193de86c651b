import { execFile, execFileSync } from "node:child_process";
import { chownSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { runCommand } from "../../scripts/commands";
import { findFreePort } from "../../scripts/devServer";
import { startService } from "./processes";

const runProgram = promisify(execFile);

// PostgreSQL refuses to run as root.
function getPostgresOwner() {
  if (process.getuid() !== 0) {
    return { uid: process.getuid(), gid: process.getgid() };
  }
  const getId = (flag) => Number(runCommand("id", [flag, "nobody"]));
  return { uid: getId("-u"), gid: getId("-g") };
}

async function startPostgres(directory, port) {
  const binaryDirectory = runCommand("pg_config", ["--bindir"]).trim();
  const getProgram = (name) => path.join(binaryDirectory, name);
  const options = { ...getPostgresOwner(), cwd: directory };
  chownSync(directory, options.uid, options.gid);
  execFileSync(
    getProgram("initdb"),
    [
      "--pgdata=data",
      "--username=offramp",
      "--auth=trust",
      "--encoding=UTF8",
      "--no-locale",
      "--no-sync",
    ],
    options,
  );

  return startService({
    command: getProgram("postgres"),
    commandArguments: [
      "-D",
      "data",
      "-h",
      "127.0.0.1",
      "-p",
      port,
      "-k",
      directory,
    ],
    options,
    // Exits without a checkpoint, so the next start runs crash recovery.
    crashSignal: "SIGQUIT",
    isReady: () =>
      runProgram(getProgram("pg_isready"), [
        "-h",
        "127.0.0.1",
        "-p",
        port,
        "-U",
        "offramp",
      ]),
  });
}

// Without persistence, a crash loses every queued job.
function startRedis(directory, port) {
  return startService({
    command: "redis-server",
    commandArguments: [
      "--bind",
      "127.0.0.1",
      "--port",
      port,
      "--save",
      "",
      "--dir",
      directory,
    ],
    isReady: () => runProgram("redis-cli", ["-p", port, "ping"]),
  });
}

/** Starts a PostgreSQL and a Redis that belong to this run, on free loopback ports. */
export async function startDataServices(addCleanup) {
  const directory = mkdtempSync(path.join(tmpdir(), "offramp-simulation-"));
  addCleanup(() => rmSync(directory, { recursive: true }));

  const postgresPort = String(await findFreePort());
  const postgres = await startPostgres(directory, postgresPort);
  addCleanup(postgres.crash);

  const redisPort = String(await findFreePort());
  const redis = await startRedis(directory, redisPort);
  addCleanup(redis.crash);

  return {
    services: { postgres, redis },
    environment: {
      DATABASE_URL: `postgres://offramp@127.0.0.1:${postgresPort}/postgres`,
      REDIS_URL: `redis://127.0.0.1:${redisPort}`,
    },
  };
}

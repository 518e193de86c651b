const { spawn } = require("node:child_process");
const { once } = require("node:events");
const { createServer } = require("node:net");
const path = require("node:path");
const { setTimeout } = require("node:timers/promises");

const { BUILD_DIRECTORY, runCommand } = require("./commands");

const POLL_INTERVAL_MS = 100;

/** Builds server/dev and starts it. `go run` would not forward a signal to it. */
function spawnDevServer(serverArguments, options) {
  const executablePath = path.join(BUILD_DIRECTORY, "dev-server");
  runCommand("go", [
    "-C=server",
    "build",
    "-buildvcs=false",
    `-o=${executablePath}`,
    "./dev",
  ]);
  return spawn(executablePath, serverArguments, options);
}

function isRunning(child) {
  return child.exitCode === null && child.signalCode === null;
}

/** Waits until `url` answers. Returns false if the process `child` exits first. */
async function waitUntilServing(child, url) {
  while (isRunning(child)) {
    try {
      await fetch(url, { method: "HEAD" });
      return true;
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
  return false;
}

/** Sends SIGTERM to `child` and waits for it to exit. */
async function stopProcess(child) {
  if (!isRunning(child)) return;
  child.kill();
  await once(child, "exit");
}

/** Returns `port` if it is free on loopback and throws if not. Port 0 selects any free port. */
async function findFreePort(port = 0) {
  const listener = createServer().listen(port, "127.0.0.1");
  await once(listener, "listening");
  const address = listener.address();
  await once(listener.close(), "close");
  return address.port;
}

module.exports = {
  findFreePort,
  spawnDevServer,
  stopProcess,
  waitUntilServing,
};

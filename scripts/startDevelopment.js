// Runs the dev server and Metro until either exits or this process is signalled.
const { spawn } = require("node:child_process");
const { once } = require("node:events");

const { EXPO_CLI_PATH, EXPO_ENVIRONMENT } = require("./commands");
const {
  findFreePort,
  spawnDevServer,
  stopProcess,
  waitUntilServing,
} = require("./devServer");

const HOST = process.env.HOST ?? "127.0.0.1";
const API_PORT = Number(process.env.PORT ?? 8080);
const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);

const children = [];

async function startDevelopment() {
  const apiPort = await findFreePort(API_PORT);
  const metroPort = await findFreePort(METRO_PORT);
  const env = { ...process.env, PORT: apiPort };

  console.log("Building the dev server...");
  const server = spawnDevServer([], {
    stdio: ["ignore", "inherit", "inherit"],
    env,
  });
  superviseProcess(server);
  if (!(await waitUntilServing(server, `http://${HOST}:${apiPort}/healthz`))) {
    return;
  }

  // Metro takes the terminal, for its QR code and keyboard commands.
  const metro = spawn(EXPO_CLI_PATH, ["start", `--port=${metroPort}`], {
    stdio: "inherit",
    env: { ...env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_FOLDER: "dev/static" },
  });
  superviseProcess(metro);
  const previewUrl = `http://localhost:${metroPort}/preview.html?apiPort=${apiPort}`;
  if (await waitUntilServing(metro, previewUrl)) printInstructions(previewUrl);
}

async function superviseProcess(child) {
  children.push(child);
  const [exitCode] = await once(child, "exit");
  if (!child.killed && exitCode) process.exitCode = exitCode;
  stopChildren();
}

function stopChildren() {
  children.filter((child) => !child.killed).forEach(stopProcess);
}

function printInstructions(previewUrl) {
  console.log(`
Preview   ${previewUrl}
Sign in   Use a test login from above. Each 6-digit code is printed here.
Phone     Start with "HOST=0.0.0.0 npm run dev" in a terminal, then scan the QR
          code with a phone on the same network. The app finds the server by
          itself. docs/building.md says how to install it.
Stop      Ctrl+C
`);
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(signal, stopChildren);
}

startDevelopment().catch((error) => {
  console.error(
    error.code === "EADDRINUSE"
      ? `Port ${error.port} is in use. Free it, or set PORT (server) or METRO_PORT.`
      : error.message,
  );
  process.exitCode = 1;
  stopChildren();
});

const { spawnSync } = require("node:child_process");
const path = require("node:path");

const ROOT_DIRECTORY = path.dirname(__dirname);
const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, "build");
const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, "node_modules/.bin/expo");

/** Keeps Expo's CLI from contacting Expo's services. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
};

/** Runs a command in the project root and returns its standard output. A failure throws with all its output. */
function runCommand(command, commandArguments, environment = {}) {
  const { error, status, stdout, stderr } = spawnSync(
    command,
    commandArguments,
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...environment },
      encoding: "utf8",
    },
  );
  if (error) throw new Error(`Cannot run ${command}: ${error.message}`);
  if (status !== 0) {
    const commandLine = [command, ...commandArguments].join(" ");
    throw new Error(`${commandLine}: status=${status}\n${stdout}${stderr}`);
  }
  return stdout;
}

function runExpo(commandArguments, environment = {}) {
  return runCommand(EXPO_CLI_PATH, commandArguments, {
    ...EXPO_ENVIRONMENT,
    ...environment,
  });
}

module.exports = {
  BUILD_DIRECTORY,
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  ROOT_DIRECTORY,
  runCommand,
  runExpo,
};

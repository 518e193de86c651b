const { existsSync } = require("node:fs");
const path = require("node:path");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns Playwright's launch options for the Chromium in CHROMIUM_PATH or on PATH. */
function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) =>
      process.env.PATH.split(path.delimiter).map((directory) =>
        path.join(directory, name),
      ),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.",
    );
  }
  return { executablePath, args: ["--disable-gpu"] };
}

module.exports = { getLaunchOptions };

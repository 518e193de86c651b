// Exports the release bundles, prints their sizes, and fails if one holds development code.
const assert = require("node:assert/strict");
const { readFileSync, statSync } = require("node:fs");
const path = require("node:path");

const { BUILD_DIRECTORY, runExpo } = require("./commands");

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, "bundles");
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|test)\//;
// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER =
  process.platform !== "linux" || process.arch === "x64";

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

runExpo(
  [
    "export",
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    "--source-maps",
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ],
  { OFFRAMP_API_URL: "https://offramp.example.org" },
);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, "metadata.json"));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);

  // This also proves that the paths have the form that the pattern expects.
  assert.ok(
    sources.includes("/src/device/index.js"),
    `The bundle lacks the real device adapters: platform=${platform}`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );

  const mebibytes = (statSync(bundlePath).size / 2 ** 20).toFixed(2);
  console.log(
    `${platform}: ${mebibytes} MiB of ${HAS_HERMES_COMPILER ? "Hermes bytecode" : "JavaScript"}, ${sources.length} modules, none from dev/`,
  );
}

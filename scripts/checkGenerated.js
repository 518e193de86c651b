// Fails when `npm run generate` would change a file, and leaves the files as they were.
const { readFileSync, writeFileSync } = require("node:fs");

const { runCommand } = require("./commands");

const GENERATED_PATHS = [
  "server/api/types.gen.go",
  "server/api/fiberapi/server.gen.go",
  "src/network/apiTypes.d.ts",
];

const originals = GENERATED_PATHS.map((path) => [path, readFileSync(path)]);
runCommand("npm", ["run", "generate"]);

for (const [path, original] of originals) {
  if (original.equals(readFileSync(path))) {
    console.log(`${path} matches openapi.yaml`);
  } else {
    writeFileSync(path, original);
    console.error(`${path} is stale. Run "npm run generate".`);
    process.exitCode = 1;
  }
}

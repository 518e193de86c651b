import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import {
  BUILD_DIRECTORY,
  ROOT_DIRECTORY,
  runExpo,
} from "../../scripts/commands";

/** Tests keep readable stack traces. The benchmark measures minified code, as in a release. */
const IS_MINIFIED = process.env.MINIFY_PREVIEW === "1";

export const PREVIEW_DIRECTORY = path.join(
  BUILD_DIRECTORY,
  IS_MINIFIED ? "preview-minified" : "preview",
);

/** Exports the browser preview, unless the last export had the same sources. */
export function exportPreview() {
  const markerPath = path.join(PREVIEW_DIRECTORY, `${hashSources()}.sha256`);
  if (existsSync(markerPath)) return;

  runExpo([
    "export",
    "--platform",
    "web",
    ...(IS_MINIFIED ? [] : ["--no-minify"]),
    "--output-dir",
    PREVIEW_DIRECTORY,
    "dev",
  ]);
  writeFileSync(markerPath, "");
}

function hashSources() {
  const hash = createHash("sha256");
  const filePaths = [
    path.join(ROOT_DIRECTORY, "package-lock.json"),
    ...["src", "dev"].flatMap(listSourceFiles),
  ];
  for (const filePath of filePaths) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest("hex");
}

function listSourceFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile() && !entry.name.includes(".test."))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((filePath) => !filePath.includes("/.expo/"));
}

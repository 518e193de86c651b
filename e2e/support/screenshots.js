import { mkdirSync, readdirSync, rmSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "../../scripts/commands";

export const IS_SCREENSHOT_RUN = process.env.SCREENSHOTS === "1";

const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
export const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, "sheets");

export function clearScreenshots() {
  rmSync(SCREENSHOT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(SCREENSHOT_DIRECTORY);
}

export function getScreenshotPath({ name, colorScheme, width }) {
  return path.join(SCREENSHOT_DIRECTORY, `${name}.${colorScheme}.${width}.png`);
}

export function listScreenshots() {
  return readdirSync(SCREENSHOT_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".png"))
    .map((fileName) => fileName.split("."))
    .map(([name, colorScheme, width]) => ({ name, colorScheme, width }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

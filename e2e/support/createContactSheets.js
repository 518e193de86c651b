import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import { getLaunchOptions } from "../../scripts/chromium";
import { REGULAR_DISPLAY, SMALL_DISPLAY } from "./display";
import {
  SHEET_DIRECTORY,
  getScreenshotPath,
  listScreenshots,
} from "./screenshots";

const COLUMN_COUNT = 5;
const ROW_COUNTS_BY_WIDTH = {
  [REGULAR_DISPLAY.width]: 1,
  [SMALL_DISPLAY.width]: 2,
};

/** Writes `<prefix>.<color scheme>.<width>.<page>.png`, where the prefix is a name's first word. */
export async function createContactSheets() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const [sheetName, screenshots] of groupIntoSheets(listScreenshots())) {
    await page.setContent(renderSheet(screenshots));
    await page
      .getByRole("main")
      .screenshot({ path: path.join(SHEET_DIRECTORY, `${sheetName}.png`) });
  }
  await browser.close();
}

function groupIntoSheets(screenshots) {
  const groupSizes = new Map();
  const sheets = new Map();
  for (const screenshot of screenshots) {
    const { name, colorScheme, width } = screenshot;
    const group = `${name.split("-")[0]}.${colorScheme}.${width}`;
    groupSizes.set(group, (groupSizes.get(group) ?? 0) + 1);

    const pageSize = COLUMN_COUNT * ROW_COUNTS_BY_WIDTH[width];
    const sheetName = `${group}.${Math.ceil(groupSizes.get(group) / pageSize)}`;
    sheets.set(sheetName, [...(sheets.get(sheetName) ?? []), screenshot]);
  }
  return sheets;
}

function renderSheet(screenshots) {
  const columnCount = Math.min(screenshots.length, COLUMN_COUNT);
  return `
    <style>
      main {
        display: inline-grid;
        grid-template-columns: repeat(${columnCount}, min-content);
        align-items: end;
        gap: 14px;
        padding: 14px;
        background: #c9d1dd;
        font: 600 17px/28px sans-serif;
      }
      figure { margin: 0; }
      img { display: block; border-radius: 20px; }
    </style>
    <main>${screenshots.map(renderFigure).join("")}</main>`;
}

function renderFigure(screenshot) {
  const base64 = readFileSync(getScreenshotPath(screenshot), "base64");
  return `
    <figure>
      <figcaption>${screenshot.name}</figcaption>
      <img src="data:image/png;base64,${base64}">
    </figure>`;
}

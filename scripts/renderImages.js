// Renders the app icons and the splash image from logo.svg.
const { readFileSync } = require("node:fs");
const path = require("node:path");

const { chromium } = require("@playwright/test");

const tokens = require("../src/theme/tokens.json");
const { getLaunchOptions } = require("./chromium");
const { ROOT_DIRECTORY } = require("./commands");

const IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, "src/assets/images");
const WHITE_FILTER = "brightness(0) invert(1)";

const IMAGES = [
  { name: "icon", logoPercent: 60, background: tokens.light.colors.header },
  // Android guarantees only a central circle of 66/108 of an adaptive icon.
  { name: "adaptive-icon", logoPercent: 42 },
  { name: "splash", logoPercent: 100 },
  {
    name: "notification-icon",
    logoPercent: 92,
    size: 96,
    filter: WHITE_FILTER,
  },
];

async function renderImage(page, image) {
  const {
    name,
    logoPercent,
    size = 1024,
    background = "none",
    filter = "none",
  } = image;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { display: flex; height: 100vh; margin: 0; background: ${background}; }
      svg { width: ${logoPercent}%; margin: auto; filter: ${filter}; }
    </style>
    ${readFileSync(path.join(IMAGE_DIRECTORY, "logo.svg"))}`);
  await page.screenshot({
    path: path.join(IMAGE_DIRECTORY, `${name}.png`),
    omitBackground: true,
  });
}

async function renderImages() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const image of IMAGES) await renderImage(page, image);
  await browser.close();
}

renderImages();

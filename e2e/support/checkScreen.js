import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import {
  REGULAR_DISPLAY,
  SMALL_DISPLAY,
  findHorizontalOverflow,
  setDisplay,
  waitForStableLayout,
} from "./display";
import { IS_SCREENSHOT_RUN, getScreenshotPath } from "./screenshots";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/**
 * Checks the current screen against WCAG 2.2 AA and for horizontal overflow. Under
 * `npm run screenshots`, also saves it as `name` in both color schemes and sizes.
 * A finding fails the test without stopping it.
 */
export async function checkScreen(page, name) {
  expect(name, "name must be kebab-case").toMatch(/^[a-z0-9-]+$/);
  // A phone has no pointer that would leave a hover state.
  await page.mouse.move(0, 0);
  await expectNoOverflow(page, name);
  expect
    .soft(await findViolations(page), `Accessibility violations: name=${name}`)
    .toEqual([]);
  if (IS_SCREENSHOT_RUN) await saveScreenshots(page, name);
}

async function expectNoOverflow(page, name) {
  await waitForStableLayout(page);
  const { width } = page.viewportSize();
  const message = `Horizontal overflow: name=${name} width=${width}`;
  expect.soft(await findHorizontalOverflow(page), message).toEqual([]);
}

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page, which only frames need.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_TAGS)
    .exclude(".system-ui")
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

async function saveScreenshots(page, name) {
  await saveColorSchemes(page, name, ["light", "dark"]);
  await setDisplay(page, SMALL_DISPLAY);
  await saveColorSchemes(page, name, ["dark", "light"]);
  await expectNoOverflow(page, name);
  await setDisplay(page, REGULAR_DISPLAY);
  await waitForStableLayout(page);
}

async function saveColorSchemes(page, name, colorSchemes) {
  const { width } = page.viewportSize();
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    await page.screenshot({
      path: getScreenshotPath({ name, colorScheme, width }),
    });
  }
}

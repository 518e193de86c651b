import { readFile } from "node:fs/promises";

import { getButton } from "./locators";
import { sendRequest } from "./sendRequest";

/** Returns the logins of the demo agency, which has six months of history. Its tests only read, and are tagged `@demo`. */
export function getDemoAgency() {
  return sendRequest("POST", "/dev/demo-agency");
}

/** Answers the file picker of the Import screen. `content` is text or a Buffer. */
export async function pickCsvFile(page, name, content) {
  const fileChooserPromise = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /file$/ }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name,
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  });
}

/** Presses `buttonLabel` in the export sheet and returns the text of the shared file. */
export async function downloadCsvFile(page, buttonLabel = "Export CSV") {
  const downloadPromise = page.waitForEvent("download");
  await getButton(page, buttonLabel).click();
  const download = await downloadPromise;
  return readFile(await download.path(), "utf8");
}

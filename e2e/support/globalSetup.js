import { createContactSheets } from "./createContactSheets";
import { exportPreview } from "./exportPreview";
import { IS_SCREENSHOT_RUN, clearScreenshots } from "./screenshots";
import { startDevServer } from "./startDevServer";

export default async function setUpRun() {
  if (IS_SCREENSHOT_RUN) clearScreenshots();
  exportPreview();
  const { apiUrl, stopServer } = await startDevServer();
  // The environment is how Playwright passes a value to its workers.
  process.env.E2E_API_URL = apiUrl;

  return async function tearDownRun() {
    await stopServer();
    if (IS_SCREENSHOT_RUN) await createContactSheets();
  };
}

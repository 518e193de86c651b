import { act, screen } from "@testing-library/react-native";

import { buildAssessment } from "../../test/factories";
import { buildErrorResponse } from "../../test/fakeApi/responses";
import { pressButton } from "../../test/formActions";
import { renderScene } from "../../test/render";

import SyncBanner from "./SyncBanner";

test("shows nothing while online with everything sent", async () => {
  await renderScene(SyncBanner);

  expect(screen.queryByRole("button")).toBeNull();
});

test("says how old the data is while offline", async () => {
  await renderScene(SyncBanner, { isOnline: false });

  expect(screen.getByText("Offline. Updated just now.")).toBeVisible();
});

test("says when the server fails a sync", async () => {
  const { api, syncNow } = await renderScene(SyncBanner);
  api.setRoute("GET /sync", () => buildErrorResponse("internal_error", 500));

  await syncNow();

  expect(screen.getByText("Could not sync. Updated just now.")).toBeVisible();
});

test("opens Sync status from the unsynced count", async () => {
  const { user, userData, navigation } = await renderScene(SyncBanner, {
    isOnline: false,
  });
  await act(() => userData.drafts.submitDraft(buildAssessment()));

  await pressButton(user, /1 unsynced/);

  expect(navigation.getCurrentRoute().name).toBe("SyncStatus");
});

import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildAssessment, buildCase } from "../../../test/factories";
import {
  buildErrorBody,
  withholdResponse,
} from "../../../test/fakeApi/responses";
import { getButton } from "../../../test/queries";
import { renderScene } from "../../../test/render";
import { renderApp } from "../../../test/renderApp";

import SyncStatus from ".";

const FAILURE = { status: "failed", error: buildErrorBody("internal_error") };
const REJECTION = {
  status: "rejected",
  error: {
    ...buildErrorBody("validation_failed"),
    fieldErrors: [{ field: "narrative", code: "too_long", message: "" }],
  },
};

/** Submits a case whose first attempt gets `result`. */
async function submitWithResult({ api, userData, syncNow }, result) {
  api.state.getForcedResult = () => result;
  await act(() => userData.drafts.submitDraft(buildAssessment()));
  await syncNow();
  api.state.getForcedResult = () => null;
}

async function renderWithResult(result) {
  const context = await renderScene(SyncStatus);
  await submitWithResult(context, result);
  return context;
}

test.each(["police", "coordinator", "admin"])(
  "says that everything is sent for role=%s",
  async (role) => {
    await renderScene(SyncStatus, { role });

    expect(screen.getByText("Everything is sent")).toBeVisible();
    expect(screen.getByText("Last synced just now")).toBeVisible();
  },
);

test("lists a coordinator's waiting status change", async () => {
  const { userData } = await renderScene(SyncStatus, {
    role: "coordinator",
    isOnline: false,
  });

  await act(() =>
    userData.caseActions.changeStatus({
      caseId: buildCase().id,
      from: "submitted",
      to: "under_review",
      note: "",
    }),
  );

  expect(screen.getByText("1 case waiting to send")).toBeVisible();
  expect(screen.getByText(/Under review/)).toBeVisible();
});

test("gives a failed item's reason, and no Discard until it is flagged", async () => {
  await renderWithResult(FAILURE);

  expect(screen.getByText(/Tried 1 time. The server had/)).toBeVisible();
  expect(screen.queryByRole("button", { name: /Discard/ })).toBeNull();
});

test("sends a failed item on Retry now", async () => {
  const { user } = await renderWithResult(FAILURE);

  await user.press(getButton("Retry now"));

  expect(await screen.findByText("Everything is sent")).toBeVisible();
});

test("says why a retry failed", async () => {
  const { user } = await renderScene(SyncStatus, { isOnline: false });

  await user.press(getButton("Sync now"));

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

test("discards a rejected case and its reopened draft after confirmation", async () => {
  const { user, userData } = await renderWithResult(REJECTION);
  const [{ caseId }] = userData.outbox.getItems();
  await act(() => userData.drafts.reopenCase(caseId));

  await user.press(getButton("Discard assessment"));
  expect(userData.outbox.getItems()).toHaveLength(1);

  await user.press(getButton("Discard assessment"));
  expect(userData.hasUnsentWork()).toBe(false);
});

test("does not reopen a rejected case while its retry is in flight", async () => {
  const { user, api, userData } = await renderWithResult(REJECTION);
  api.setRoute("POST /outbox", withholdResponse);
  await user.press(getButton("Retry now"));

  await user.press(getButton("Reopen and fix"));

  expect(screen.getByText(/This case is being sent/)).toBeOnTheScreen();
  expect(userData.drafts.getRecords()).toEqual([]);
});

test("reopens a rejected case with its field error, and sends the correction", async () => {
  const context = await renderApp();
  const { user, api, syncNow } = context;
  await submitWithResult(context, REJECTION);

  await user.press(getButton(/1 case not sent/));
  await user.press(getButton("Reopen and fix"));
  expect(await screen.findByText("This is too long.")).toBeOnTheScreen();
  expect(screen.getByText(/^Check Narrative below/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText("Narrative"), "Shorter.");
  await user.press(getButton("Submit assessment"));
  await syncNow();
  expect([...api.state.cases.values()]).toMatchObject([
    { narrative: "Shorter." },
  ]);
});

import { screen } from "@testing-library/react-native";

import Assessment from "~/scenes/Assessment";

import { buildDraft } from "./factories";
import { renderScene } from "./render";

/**
 * Renders a blank form, or with `values` a complete draft that holds them. Takes the options of
 * `renderScene`. The phone is offline, so a submitted case stays in the outbox.
 */
export async function renderAssessment({ values, ...sceneOptions } = {}) {
  const draft = values && buildDraft({ values });
  const context = await renderScene(Assessment, {
    isOnline: false,
    ...(draft && { drafts: [draft], params: { draftId: draft.id } }),
    ...sceneOptions,
  });
  const { user, userData } = context;
  const pressControl = (role, name) =>
    user.press(screen.getByRole(role, { name }));

  return {
    ...context,
    draft,
    pressControl,
    submitForm: () => pressControl("button", "Submit assessment"),
    getQueuedPayload: () => userData.outbox.getItems()[0]?.payload,
    getStoredDrafts: () => userData.drafts.getRecords(),
  };
}

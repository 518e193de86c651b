import { buildFormValues } from "~/domain/assessmentValues";

/**
 * Returns what the form opens with: the stored draft `id`, or a blank one in the discipline of `user`.
 * `rejection` is the server's error if the draft is a reopened case.
 */
export function openDraft({ drafts, outbox }, id, user) {
  const storedDraft = drafts.getDraft(id);
  const discipline = storedDraft?.discipline ?? user.discipline;
  return {
    id,
    discipline,
    values: buildFormValues(discipline, storedDraft?.values),
    isNew: !storedDraft,
    savedAt: storedDraft?.updatedAt ?? null,
    rejection: outbox.getCaseItem(id)?.lastError ?? null,
  };
}

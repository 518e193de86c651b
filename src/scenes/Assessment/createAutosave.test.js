import { createAutosave } from "./createAutosave";

function startAutosave(saveDraft) {
  const autosave = createAutosave({ saveDraft, savedAt: null });
  return { ...autosave, stopSaving: autosave.startSaving() };
}

test("saves once after a pause in the changes", async () => {
  const saveDraft = jest.fn();
  const autosave = startAutosave(saveDraft);

  autosave.recordChange();
  autosave.recordChange();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(saveDraft).toHaveBeenCalledTimes(1);
});

test("saves every 10 s while the changes continue", async () => {
  const saveDraft = jest.fn();
  const autosave = startAutosave(saveDraft);

  for (let elapsedMs = 0; elapsedMs < 30_000; elapsedMs += 200) {
    autosave.recordChange();
    await jest.advanceTimersByTimeAsync(200);
  }

  expect(saveDraft).toHaveBeenCalledTimes(3);
});

test("saves a change that was made during the previous save", async () => {
  const saveDraft = jest.fn();
  const autosave = startAutosave(saveDraft);
  autosave.recordChange();

  const firstSave = autosave.saveChanges();
  autosave.recordChange();
  await firstSave;
  autosave.stopSaving();

  expect(saveDraft).toHaveBeenCalledTimes(2);
});

test("retries a failed save without a new change", async () => {
  const autosave = startAutosave(jest.fn().mockRejectedValueOnce(new Error()));
  autosave.recordChange();
  await autosave.saveChanges();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(autosave.getState()).toEqual({ savedAt: Date.now(), error: null });
});

test("does not retry after saving has stopped", async () => {
  const saveDraft = jest.fn().mockRejectedValue(new Error());
  const autosave = startAutosave(saveDraft);
  autosave.recordChange();

  autosave.stopSaving();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(saveDraft).toHaveBeenCalledTimes(1);
});

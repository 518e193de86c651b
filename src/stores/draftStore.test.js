import { createPhone } from "../../test/createPhone";
import { buildAssessment, buildDraft } from "../../test/factories";
import { getStoredKeys, submitCase } from "../../test/phoneActions";

test("restores a draft after a relaunch", async () => {
  const draft = buildDraft();
  const phone = await createPhone({ drafts: [draft] });

  await phone.launchApp();

  expect(phone.userData.drafts.getRecords()).toMatchObject([draft]);
});

test("queues one case when Submit is pressed twice", async () => {
  const phone = await createPhone({ isOnline: false });
  const assessment = buildAssessment();

  await Promise.all(
    [assessment, assessment].map(phone.userData.drafts.submitDraft),
  );

  expect(getStoredKeys(phone, "outbox")).toHaveLength(1);
});

test.each([
  ["submitted", (phone, id) => submitCase(phone, { id })],
  ["discarded", (phone, id) => phone.userData.drafts.discardDraft(id)],
])("ignores an autosave after the draft was %s", async (_, closeDraft) => {
  const draft = buildDraft();
  const phone = await createPhone({ drafts: [draft] });
  await closeDraft(phone, draft.id);

  await phone.userData.drafts.saveDraft(draft);

  expect(getStoredKeys(phone, "drafts")).toEqual([]);
});

test("rejects Submit and keeps the draft when the item cannot be stored", async () => {
  const draft = buildDraft();
  const phone = await createPhone({ drafts: [draft] });
  phone.device.controls.setState({
    failingMethods: ["keyValueStore.setItems"],
  });

  await expect(submitCase(phone, { id: draft.id })).rejects.toMatchObject({
    code: "storage_write_failed",
  });

  expect(phone.userData.outbox.getItems()).toEqual([]);
  expect(getStoredKeys(phone, "drafts")).toHaveLength(1);
});

test("completes Submit when the draft cannot be deleted, and deletes it later", async () => {
  const draft = buildDraft();
  const phone = await createPhone({ drafts: [draft], isOnline: false });
  jest
    .spyOn(phone.device.keyValueStore, "deleteItems")
    .mockRejectedValueOnce(new Error("I/O error"));

  await submitCase(phone, { id: draft.id });

  expect(getStoredKeys(phone, "outbox")).toHaveLength(1);
  expect(getStoredKeys(phone, "drafts")).toEqual([]);
});

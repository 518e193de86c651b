import { applyPendingChanges } from "~/domain/pendingChanges";

import { createPhone } from "../../test/createPhone";
import {
  buildAssessment,
  buildCase,
  buildDraft,
  buildService,
  PASSWORD,
} from "../../test/factories";
import {
  getStoredAccount,
  getStoredKeys,
  HOUR_MS,
  reconnectPhone,
  submitCase,
} from "../../test/phoneActions";

const MARKER = "Zebediah Quillfeather";

const getRawStores = (phone) => phone.device.controls.getState();
const getProblems = (phone) =>
  phone.runtime.storageProblems.getState().problems;
const getKeyName = (phone) => `v1.key.${phone.profile.id}`;

describe("encryption", () => {
  test("leaves no case text or password readable in either store", async () => {
    const markedFields = {
      narrative: MARKER,
      subjectName: MARKER,
      subjectContact: MARKER,
      locationNote: MARKER,
      incidentNumber: MARKER,
    };
    const phone = await createPhone({
      cases: [buildCase(markedFields)],
      drafts: [buildDraft({ values: markedFields })],
      isOnline: false,
    });
    const caseId = await submitCase(phone, markedFields);
    await phone.userData.caseActions.addAddendum({ caseId, text: MARKER });
    await phone.userData.caseActions.addReferrals({
      caseId,
      services: [buildService()],
      note: MARKER,
    });

    const { keyValueItems, secureItems } = getRawStores(phone);
    const texts = [...keyValueItems, ...secureItems].flat();
    const decodedTexts = texts.map((text) =>
      Buffer.from(text, "base64").toString(),
    );

    expect(getStoredKeys(phone, "outbox")).toHaveLength(3);
    expect([...texts, ...decodedTexts].join()).not.toMatch(
      new RegExp(`${MARKER}|${PASSWORD}|mental_health|diverted`),
    );
  });

  test("keeps the token out of the key-value store", async () => {
    const phone = await createPhone();

    expect([...getRawStores(phone).keyValueItems].join()).not.toContain(
      getStoredAccount(phone).token,
    );
  });

  test("uses a different key for each user", async () => {
    const phone = await createPhone();
    await phone.signIn("fire");

    const entries = [...getRawStores(phone).secureItems].filter(([name]) =>
      name.startsWith("v1.key."),
    );

    expect(new Set(entries.map(([, key]) => key)).size).toBe(2);
  });

  test("refuses a record that was copied to another key", async () => {
    const phone = await createPhone({ drafts: [buildDraft(), buildDraft()] });
    const { keyValueItems } = getRawStores(phone);
    const [sourceKey, targetKey] = getStoredKeys(phone, "drafts");
    keyValueItems.set(targetKey, keyValueItems.get(sourceKey));

    await phone.launchApp();

    expect(getProblems(phone)).toEqual(["record_unreadable"]);
  });
});

describe("an app kill", () => {
  // Submit writes the item and deletes the draft. The acknowledgment writes the case and the recent
  // case IDs, and deletes the item.
  test.each([1, 2, 3, 4, 5])(
    "after write %i of a submission leaves exactly one complete case",
    async (killAtCount) => {
      const draft = buildDraft();
      const assessment = buildAssessment({ id: draft.id });
      const phone = await createPhone({ drafts: [draft], isOnline: false });
      let writeCount = 0;
      await phone.launchApp({
        onWrite: () => ++writeCount === killAtCount && phone.killApp(),
      });
      phone.userData.drafts
        .submitDraft(assessment)
        .then(() => phone.setOnline(true));
      await phone.killed;

      phone.setOnline(false);
      await phone.launchApp();

      const { cases, drafts, outbox } = phone.userData;
      expect(drafts.getRecords()).toEqual([]);
      expect(
        applyPendingChanges(
          cases.getCase(draft.id),
          outbox.getItems(),
          phone.profile,
        ),
      ).toMatchObject(assessment);

      await reconnectPhone(phone);
      expect([...phone.api.state.cases.values()]).toMatchObject([assessment]);
      expect(outbox.getItems()).toEqual([]);
    },
  );
});

describe("an unreadable record", () => {
  test("is reported and left in place while the other items are sent", async () => {
    const phone = await createPhone({ isOnline: false });
    await submitCase(phone);
    await submitCase(phone);
    const corruptKey = getStoredKeys(phone, "outbox").at(-1);
    getRawStores(phone).keyValueItems.set(corruptKey, "corrupt");

    await phone.launchApp();
    await submitCase(phone);
    await reconnectPhone(phone);

    expect(phone.api.state.cases.size).toBe(2);
    expect(getRawStores(phone).keyValueItems.get(corruptKey)).toBe("corrupt");
    expect(getProblems(phone)).toEqual(["record_unreadable"]);
  });

  test("is loaded and sent once reads work again", async () => {
    const phone = await createPhone({
      drafts: [buildDraft()],
      isOnline: false,
    });
    await submitCase(phone);
    phone.device.controls.setState({
      failingMethods: ["keyValueStore.getItems"],
    });
    await phone.launchApp();
    await phone.syncNow();

    phone.device.controls.setState({ failingMethods: [] });
    await reconnectPhone(phone);

    expect(phone.api.state.cases.size).toBe(1);
    expect(phone.userData.drafts.getRecords()).toHaveLength(1);
  });

  test("is not reported again after the user dismisses it", async () => {
    const phone = await createPhone({ drafts: [buildDraft()] });
    getRawStores(phone).keyValueItems.set(
      getStoredKeys(phone, "drafts")[0],
      "corrupt",
    );
    await phone.launchApp();

    phone.runtime.storageProblems.dismissProblem();
    await phone.syncNow();

    expect(getProblems(phone)).toEqual([]);
  });

  test.each(["cases", "services"])(
    "in %s is downloaded again",
    async (collectionName) => {
      const phone = await createPhone({
        cases: [buildCase()],
        services: [buildService()],
      });
      getRawStores(phone).keyValueItems.set(
        getStoredKeys(phone, collectionName)[0],
        "corrupt",
      );

      await phone.launchApp();
      await phone.syncNow();

      expect(phone.userData[collectionName].getRecords()).toHaveLength(1);
    },
  );
});

test("a failed write is reported and leaves the earlier version", async () => {
  const draft = buildDraft();
  const phone = await createPhone({ drafts: [draft] });
  phone.device.controls.setState({
    failingMethods: ["keyValueStore.setItems"],
  });

  await expect(
    phone.userData.drafts.saveDraft({ ...draft, values: {} }),
  ).rejects.toThrow("storage_write_failed");

  expect(getProblems(phone)).toEqual(["storage_write_failed"]);
  expect(phone.userData.drafts.getRecords()).toMatchObject([draft]);
});

describe("the encryption key", () => {
  test("when it is missing after a restore, the app explains and starts clean", async () => {
    const phone = await createPhone({
      cases: [buildCase()],
      drafts: [buildDraft()],
    });
    getRawStores(phone).secureItems.clear();

    await phone.launchApp();
    await phone.signIn("police");

    expect(getProblems(phone)).toEqual(["key_missing"]);
    expect(getStoredKeys(phone, "drafts")).toEqual([]);
    expect(phone.userData.cases.getCases()).toHaveLength(1);
  });

  test("when reading it throws, the app retries and generates no new key", async () => {
    const phone = await createPhone({ drafts: [buildDraft()] });
    const { secureItems } = getRawStores(phone);
    const originalKey = secureItems.get(getKeyName(phone));
    const getItem = jest
      .spyOn(phone.device.secureStore, "getItem")
      .mockImplementation(async (name) => {
        if (name === getKeyName(phone)) throw new Error("Keystore unavailable");
        return secureItems.get(name) ?? null;
      });
    await phone.launchApp();
    expect(phone.getSession().status).toBe("storageUnavailable");

    getItem.mockRestore();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(secureItems.get(getKeyName(phone))).toBe(originalKey);
    expect(phone.userData.drafts.getRecords()).toHaveLength(1);
  });
});

test("a launch with 500 cases decrypts only the 20 most recent before the first screen", async () => {
  const cases = Array.from({ length: 500 }, (_, index) =>
    buildCase({ encounterAt: new Date(index * HOUR_MS).toISOString() }),
  );
  const phone = await createPhone({ cases });
  phone.replaceProcess();
  let initialCases;
  phone.runtime.session.subscribe(({ userData }) => {
    initialCases ??= userData.cases.getCases();
  });

  await phone.runtime.session.restoreSession();
  await jest.advanceTimersByTimeAsync(0);

  expect(initialCases).toEqual(cases.slice(-20).reverse());
  expect(phone.userData.cases.getCases()).toHaveLength(500);
});

import AsyncStorage from "@react-native-async-storage/async-storage";

import { keyValueStore } from "./keyValueStore";

afterEach(() => AsyncStorage.clear());

test("returns stored values, and null for an absent key", async () => {
  await keyValueStore.setItems([["draft", "1"]]);

  expect(await keyValueStore.getItems(["draft", "case"])).toEqual([
    ["draft", "1"],
    ["case", null],
  ]);
});

test("deletes only the given keys", async () => {
  await keyValueStore.setItems([
    ["draft", "1"],
    ["case", "2"],
  ]);

  await keyValueStore.deleteItems(["draft"]);

  expect(await keyValueStore.getAllKeys()).toEqual(["case"]);
});

test("does not pass an empty list to multiSet, which would throw", async () => {
  await keyValueStore.setItems([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

import AsyncStorage from "@react-native-async-storage/async-storage";

/** Items are `[key, value]` entries; the value of an absent key is null. */
export const keyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItems: (keys) => AsyncStorage.multiGet(keys),
  async setItems(entries) {
    // multiSet throws on an empty list.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  deleteItems: (keys) => AsyncStorage.multiRemove(keys),
};

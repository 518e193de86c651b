import * as SecureStore from "expo-secure-store";

import { secureStore } from "./secureStore";

jest.mock("expo-secure-store", () => ({
  ...jest.createMockFromModule("expo-secure-store"),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
}));

test("stores an item for this device only, readable by the background task", async () => {
  await secureStore.setItem("session", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});

test("returns the stored value", async () => {
  SecureStore.getItemAsync.mockResolvedValue("token");

  expect(await secureStore.getItem("session")).toBe("token");
});

test("rejects on a failed read instead of reporting a missing item", async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error("Keychain is locked"));

  await expect(secureStore.getItem("session")).rejects.toThrow("locked");
});

test("deletes an item", async () => {
  await secureStore.deleteItem("session");

  expect(SecureStore.deleteItemAsync.mock.lastCall[0]).toBe("session");
});

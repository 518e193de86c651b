import { AESSealedData } from "expo-crypto";

import { createNodeCrypto } from "../../test/createNodeCrypto";
import { crypto } from "./crypto";

// The library's WebCrypto implementation replaces its native module.
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () =>
  jest.requireActual("expo-crypto/build/aes/ExpoCryptoAES.web"),
);
jest.mock(
  "expo-crypto/build/ExpoCrypto",
  () => require("node:crypto").webcrypto,
);

const TEXT = "Señora at the café 🚑";

afterEach(() => jest.restoreAllMocks());

async function createCipher() {
  return crypto.createCipher(await crypto.generateKey());
}

test("generates a 256-bit key", async () => {
  expect(Buffer.from(await crypto.generateKey(), "base64")).toHaveLength(32);
});

test("writes AES-GCM that an independent implementation decrypts", async () => {
  const key = await crypto.generateKey();
  const cipher = await crypto.createCipher(key);
  const nodeCipher = await createNodeCrypto().createCipher(key);

  const ciphertext = await cipher.encrypt(TEXT, "case:1");

  expect(await nodeCipher.decrypt(ciphertext, "case:1")).toBe(TEXT);
});

test("decrypts what it encrypted", async () => {
  const cipher = await createCipher();
  const ciphertext = await cipher.encrypt(TEXT, "case:1");

  expect(await cipher.decrypt(ciphertext, "case:1")).toBe(TEXT);
});

test("uses a new IV for each encryption", async () => {
  const cipher = await createCipher();
  const firstCiphertext = await cipher.encrypt(TEXT, "case:1");

  expect(await cipher.encrypt(TEXT, "case:1")).not.toBe(firstCiphertext);
});

test("rejects a ciphertext with other additional data", async () => {
  const cipher = await createCipher();
  const ciphertext = await cipher.encrypt(TEXT, "case:1");

  await expect(cipher.decrypt(ciphertext, "case:2")).rejects.toThrow();
});

test("passes bytes to fromCombined, as Android requires", async () => {
  const fromCombined = jest.spyOn(AESSealedData, "fromCombined");
  const cipher = await createCipher();

  await cipher.decrypt(await cipher.encrypt(TEXT, "case:1"), "case:1");

  expect(fromCombined).toHaveBeenCalledWith(expect.any(Uint8Array));
});

test("takes random bytes from a source other than Math.random", () => {
  jest.spyOn(Math, "random").mockReturnValue(0);

  expect(crypto.getRandomBytes(16)).not.toEqual(crypto.getRandomBytes(16));
});

test("creates a version 4 UUID", () => {
  expect(crypto.createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
});

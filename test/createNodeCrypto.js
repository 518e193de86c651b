import {
  createCipheriv,
  createDecipheriv,
  randomBytes,
  randomUUID,
} from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** The crypto adapter on node:crypto, with expo-crypto's layout: IV, ciphertext, tag. */
export function createNodeCrypto() {
  return {
    createUuid: () => randomUUID(),
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    generateKey: async () => randomBytes(KEY_BYTES).toString("base64"),
    createCipher,
  };
}

async function createCipher(base64Key) {
  const key = Buffer.from(base64Key, "base64");

  return {
    async encrypt(text, additionalData) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, iv);
      cipher.setAAD(Buffer.from(additionalData));
      return Buffer.concat([
        iv,
        cipher.update(text, "utf8"),
        cipher.final(),
        cipher.getAuthTag(),
      ]).toString("base64");
    },

    async decrypt(base64, additionalData) {
      const bytes = Buffer.from(base64, "base64");
      const iv = bytes.subarray(0, IV_BYTES);
      const decipher = createDecipheriv(ALGORITHM, key, iv);
      decipher.setAAD(Buffer.from(additionalData));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]).toString("utf8");
    },
  };
}

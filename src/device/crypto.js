import {
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  getRandomValues,
  randomUUID,
} from "expo-crypto";

export const crypto = {
  createUuid: () => randomUUID(),
  // expo-crypto's getRandomBytes uses Math.random in a development build.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async generateKey() {
    const key = await AESEncryptionKey.generate(AESKeySize.AES256);
    return key.encoded("base64");
  },
  createCipher,
};

/** Creates an AES-256-GCM cipher, whose output is the base64 of IV, ciphertext and tag. */
async function createCipher(base64Key) {
  const key = await AESEncryptionKey.import(base64Key, "base64");
  const encoder = new TextEncoder();
  const decoder = new TextDecoder();

  return {
    async encrypt(text, additionalData) {
      const sealedData = await aesEncryptAsync(encoder.encode(text), key, {
        additionalData: encoder.encode(additionalData),
      });
      return sealedData.combined("base64");
    },

    async decrypt(base64, additionalData) {
      // On Android, fromCombined does not accept base64.
      const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
      const sealedData = AESSealedData.fromCombined(bytes);
      const plaintext = await aesDecryptAsync(sealedData, key, {
        additionalData: encoder.encode(additionalData),
      });
      return decoder.decode(plaintext);
    },
  };
}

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

// Uint8Array.from would call an iterator and a callback per byte, which costs more than decryption.
function decodeBase64(base64) {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = binaryText.charCodeAt(index);
  }
  return bytes;
}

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
      const sealedData = AESSealedData.fromCombined(decodeBase64(base64));
      const plaintext = await aesDecryptAsync(sealedData, key, {
        additionalData: encoder.encode(additionalData),
      });
      return decoder.decode(plaintext);
    },
  };
}

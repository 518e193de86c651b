import { scryptAsync } from "@noble/hashes/scrypt.js";
import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";

// Hermes has no JIT compiler, so the cost is below a server's. The verifier never leaves the secure
// store, and five wrong passwords delete it.
const SCRYPT_PARAMETERS = { N: 2 ** 10, r: 8, p: 1, dkLen: 32 };
const SALT_BYTE_COUNT = 16;

async function deriveHash(password, { salt, parameters }) {
  return bytesToHex(await scryptAsync(password, hexToBytes(salt), parameters));
}

/** Returns a JSON value against which `password` can be checked offline. */
export async function createPasswordVerifier(password, crypto) {
  const settings = {
    salt: bytesToHex(crypto.getRandomBytes(SALT_BYTE_COUNT)),
    parameters: SCRYPT_PARAMETERS,
  };
  return { ...settings, hash: await deriveHash(password, settings) };
}

export async function verifyPassword(password, verifier) {
  return (await deriveHash(password, verifier)) === verifier.hash;
}

import { x25519 } from '@noble/curves/ed25519.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export const KEY_BYTES = 32;

export interface KeyPair {
  publicKey: Uint8Array;
  privateKey: Uint8Array;
}

/** The platform's primitives: expo-crypto on the tablet, node:crypto on the computer. */
export interface HandshakeCrypto {
  getRandomBytes(byteCount: number): Uint8Array;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
}

export function deriveKeyPair(privateKey: Uint8Array): KeyPair {
  // getPublicKey returns the same key, but its first call builds a table, which delays app launch.
  return { privateKey, publicKey: x25519.scalarMult(privateKey, x25519.GuBytes) };
}

export function generateKeyPair(crypto: HandshakeCrypto): KeyPair {
  return deriveKeyPair(crypto.getRandomBytes(KEY_BYTES));
}

/** Trust is looked up by this value, never by a peer's id or name. */
export async function computeFingerprint(
  publicKey: Uint8Array,
  crypto: HandshakeCrypto,
): Promise<string> {
  return bytesToHex(await crypto.computeSha256(publicKey));
}

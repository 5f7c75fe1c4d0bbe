import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import type { HandshakeCrypto } from './keys';

export const PAIRING_CODE_LENGTH = 6;
export const NONCE_BYTES = 32;

export interface PairingCodeInput {
  computerPublicKey: Uint8Array;
  tabletPublicKey: Uint8Array;
  computerNonce: Uint8Array;
  tabletNonce: Uint8Array;
}

/**
 * The tablet commits to its nonce before it sees the computer's, so neither side, nor a relay
 * between them, can choose the code.
 */
export async function computeNonceCommitment(
  nonce: Uint8Array,
  crypto: HandshakeCrypto,
): Promise<string> {
  return bytesToHex(await crypto.computeSha256(nonce));
}

export async function computePairingCode(
  input: PairingCodeInput,
  crypto: HandshakeCrypto,
): Promise<string> {
  const digest = await crypto.computeSha256(
    concatBytes(
      input.computerPublicKey,
      input.tabletPublicKey,
      input.computerNonce,
      input.tabletNonce,
    ),
  );
  const value = new DataView(digest.buffer, digest.byteOffset).getUint32(0);
  return String(value % 10 ** PAIRING_CODE_LENGTH).padStart(PAIRING_CODE_LENGTH, '0');
}

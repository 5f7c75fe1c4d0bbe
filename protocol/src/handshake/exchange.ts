import { z } from 'zod';

import { RecordType, type WireRecord } from '../connection/records';
import type { RecordSocket } from '../connection/RecordSocket';
import { SessionError } from '../endReasons';
import { createLenientArraySchema } from '../lenientArray';
import { hex32Schema, operatingSystemSchema } from '../messages';
import { peerNameSchema } from '../names';
import { decodeText, encodeText } from '../text';
import { HANDSHAKE_TIMEOUT_MS } from '../timeouts';
import { PROTOCOL_VERSION } from '../version';
import { codecSchema } from '../video';
import { generateKeyPair, type HandshakeCrypto, type KeyPair } from './keys';
import { NoiseHandshake } from './NoiseHandshake';

const refusalSchema = z.enum(['busy', 'unsupported-version', 'rate-limited']);

export type Refusal = z.infer<typeof refusalSchema>;

/** The payload of Noise message 2. */
export const tabletHelloSchema = z.object({
  id: z.guid(),
  name: peerNameSchema,
  nonceCommitment: hex32Schema,
});

/** The payload of Noise message 3. */
export const computerHelloSchema = z.object({
  id: z.guid(),
  name: peerNameSchema,
  os: operatingSystemSchema,
  codecs: createLenientArraySchema(codecSchema),
  nonce: hex32Schema,
  isPeerTrusted: z.boolean(),
  isAutomatic: z.boolean().default(false),
});

/** A tablet that dialled a computer sends this, and the computer then begins the handshake. */
export const START_RECORD: WireRecord = {
  type: RecordType.start,
  payload: Uint8Array.of(PROTOCOL_VERSION),
};

export function createNoiseHandshake(
  isInitiator: boolean,
  staticKeys: KeyPair,
  crypto: HandshakeCrypto,
): NoiseHandshake {
  return new NoiseHandshake({
    isInitiator,
    prologue: encodeText(`outboard/${PROTOCOL_VERSION}`),
    staticKeys,
    ephemeralKeys: generateKeyPair(crypto),
  });
}

/** Answers a peer's first record without any key operation, and closes. */
export function refuseConnection(socket: RecordSocket, refusal: Refusal): void {
  socket.close({ type: RecordType.refusal, payload: encodeText(refusal) });
}

/** Throws a SessionError with the peer's reason if `record`, its first, is a refusal. */
export function throwIfRefusal(record: WireRecord): void {
  if (record.type !== RecordType.refusal) return;
  const reason = refusalSchema.safeParse(decodeText(record.payload)).data ?? 'unknown';
  throw new SessionError(reason, `Peer refused the connection: ${reason}`);
}

export function getHandshakePayload(record: WireRecord): Uint8Array {
  if (record.type !== RecordType.handshake) {
    throw new SessionError(
      'protocol-error',
      `Expected a handshake record, received type ${record.type}`,
    );
  }
  return record.payload;
}

/** Runs `exchange` under the handshake timeout. On failure it closes and throws a SessionError. */
export async function runHandshake<Result>(
  socket: RecordSocket,
  exchange: () => Promise<Result>,
): Promise<Result> {
  const timer = setTimeout(() => socket.fail('handshake-timeout'), HANDSHAKE_TIMEOUT_MS);
  try {
    return await exchange();
  } catch (error) {
    socket.close();
    if (error instanceof SessionError) throw error;
    throw new SessionError('protocol-error', 'Handshake message is invalid', { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

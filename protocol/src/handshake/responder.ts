import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { OpenedConnection } from '../connection/IdleConnections';
import { RecordType } from '../connection/records';
import { type ConnectionToComputer, SecureConnection } from '../connection/SecureConnection';
import { SessionError } from '../endReasons';
import { computerMessageSchema, type OperatingSystem } from '../messages';
import { decodeJson, encodeJson } from '../text';
import { PROTOCOL_VERSION } from '../version';
import type { Codec } from '../video';
import {
  computerHelloSchema,
  createNoiseHandshake,
  getHandshakePayload,
  refuseConnection,
  runHandshake,
  throwIfRefusal,
} from './exchange';
import { computeFingerprint, type HandshakeCrypto, type KeyPair } from './keys';
import { computeNonceCommitment, computePairingCode, NONCE_BYTES } from './pairingCode';

export interface TabletIdentity {
  id: string;
  name: string;
  keyPair: KeyPair;
}

/** A computer that has proved possession of the key behind `fingerprint`. */
export interface AuthenticatedComputer {
  id: string;
  name: string;
  os: OperatingSystem;
  codecs: Codec[];
  fingerprint: string;
}

export interface ResponderResult {
  connection: ConnectionToComputer;
  computer: AuthenticatedComputer;
  pairingCode: string;
  /** Whether the computer trusts this tablet. */
  isTrustedByPeer: boolean;
  /** No user asked for this connection, so it must not prompt. */
  isAutomatic: boolean;
  /**
   * The last step, which lets the computer compute the code. To refuse instead, close `connection`:
   * a computer never learns a code that the tablet did not show.
   */
  revealNonce(isPeerTrusted: boolean): void;
}

/** The tablet's side of the handshake, whichever side dialled. Rejects with a SessionError. */
export function respondToHandshake(
  { socket, firstRecord }: OpenedConnection,
  { keyPair, id, name }: TabletIdentity,
  crypto: HandshakeCrypto,
): Promise<ResponderResult> {
  return runHandshake(socket, async () => {
    throwIfRefusal(firstRecord);
    const firstPayload = getHandshakePayload(firstRecord);
    if (firstPayload[0] !== PROTOCOL_VERSION) {
      refuseConnection(socket, 'unsupported-version');
      throw new SessionError(
        'unsupported-version',
        `Protocol version ${firstPayload[0]} is not ${PROTOCOL_VERSION}`,
      );
    }

    const noise = createNoiseHandshake(false, keyPair, crypto);
    noise.readMessage(firstPayload.subarray(1));
    const tabletNonce = crypto.getRandomBytes(NONCE_BYTES);
    const nonceCommitment = await computeNonceCommitment(tabletNonce, crypto);
    socket.writeRecord({
      type: RecordType.handshake,
      payload: noise.writeMessage(encodeJson({ id, name, nonceCommitment })),
    });

    const helloPayload = noise.readMessage(getHandshakePayload(await socket.readRecord()));
    const { nonce, isPeerTrusted, isAutomatic, ...computer } = computerHelloSchema.parse(
      decodeJson(helloPayload),
    );
    const computerPublicKey = noise.remoteStaticKey;
    const fingerprint = await computeFingerprint(computerPublicKey, crypto);
    const pairingCode = await computePairingCode(
      {
        computerPublicKey,
        tabletPublicKey: keyPair.publicKey,
        computerNonce: hexToBytes(nonce),
        tabletNonce,
      },
      crypto,
    );

    const connection: ConnectionToComputer = new SecureConnection(
      socket,
      noise.splitCiphers(),
      computerMessageSchema,
    );
    return {
      connection,
      computer: { ...computer, fingerprint },
      pairingCode,
      isTrustedByPeer: isPeerTrusted,
      isAutomatic,
      revealNonce: (isComputerTrusted) =>
        connection.send({
          type: 'pairingNonce',
          nonce: bytesToHex(tabletNonce),
          isPeerTrusted: isComputerTrusted,
        }),
    };
  });
}

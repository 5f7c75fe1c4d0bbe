import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import { RecordType } from '../connection/records';
import type { RecordSocket } from '../connection/RecordSocket';
import { type ConnectionToTablet, SecureConnection } from '../connection/SecureConnection';
import { SessionError } from '../endReasons';
import { type OperatingSystem, tabletMessageSchema } from '../messages';
import { decodeJson, encodeJson } from '../text';
import { PROTOCOL_VERSION } from '../version';
import type { Codec } from '../video';
import {
  createNoiseHandshake,
  getHandshakePayload,
  runHandshake,
  tabletHelloSchema,
  throwIfRefusal,
} from './exchange';
import { computeFingerprint, type HandshakeCrypto, type KeyPair } from './keys';
import { computeNonceCommitment, computePairingCode, NONCE_BYTES } from './pairingCode';

export interface ComputerIdentity {
  id: string;
  name: string;
  os: OperatingSystem;
  codecs: Codec[];
  keyPair: KeyPair;
}

/** A tablet that has proved possession of the key behind `fingerprint`. */
export interface AuthenticatedTablet {
  id: string;
  name: string;
  fingerprint: string;
}

export interface InitiatorOptions {
  identity: ComputerIdentity;
  crypto: HandshakeCrypto;
  isTrusted(tablet: AuthenticatedTablet): boolean;
  /**
   * Makes the connection automatic: neither side prompts. With another key, or without trust on
   * both sides, the handshake fails with `not-trusted`.
   */
  requiredFingerprint?: string;
}

export interface InitiatorResult {
  connection: ConnectionToTablet;
  tablet: AuthenticatedTablet;
  pairingCode: string;
  /** Whether the tablet trusts this computer. */
  isTrustedByPeer: boolean;
}

/** The computer's side of the handshake, whichever side dialled. Rejects with a SessionError. */
export function initiateHandshake(
  socket: RecordSocket,
  options: InitiatorOptions,
): Promise<InitiatorResult> {
  const { crypto, requiredFingerprint } = options;
  const { keyPair, id, name, os, codecs } = options.identity;

  return runHandshake(socket, async () => {
    const noise = createNoiseHandshake(true, keyPair, crypto);
    socket.writeRecord({
      type: RecordType.handshake,
      payload: concatBytes(Uint8Array.of(PROTOCOL_VERSION), noise.writeMessage(new Uint8Array(0))),
    });

    const reply = await socket.readRecord();
    throwIfRefusal(reply);
    const hello = tabletHelloSchema.parse(
      decodeJson(noise.readMessage(getHandshakePayload(reply))),
    );
    const fingerprint = await computeFingerprint(noise.remoteStaticKey, crypto);
    const tablet = { id: hello.id, name: hello.name, fingerprint };
    const isPeerTrusted = options.isTrusted(tablet);
    const isAutomatic = requiredFingerprint !== undefined;
    if (isAutomatic && (fingerprint !== requiredFingerprint || !isPeerTrusted)) {
      throw new SessionError(
        'not-trusted',
        `Fingerprint ${fingerprint} is not the required, trusted one`,
      );
    }

    const computerNonce = crypto.getRandomBytes(NONCE_BYTES);
    const nonce = bytesToHex(computerNonce);
    socket.writeRecord({
      type: RecordType.handshake,
      payload: noise.writeMessage(
        encodeJson({ id, name, os, codecs, nonce, isPeerTrusted, isAutomatic }),
      ),
    });

    const connection: ConnectionToTablet = new SecureConnection(
      socket,
      noise.splitCiphers(),
      tabletMessageSchema,
    );
    const message = await connection.readMessage();
    if (message?.type !== 'pairingNonce') {
      throw new SessionError('protocol-error', `Expected pairingNonce, received ${message?.type}`);
    }
    const tabletNonce = hexToBytes(message.nonce);
    if ((await computeNonceCommitment(tabletNonce, crypto)) !== hello.nonceCommitment) {
      throw new SessionError('protocol-error', 'Tablet nonce does not match nonceCommitment');
    }
    if (isAutomatic && !message.isPeerTrusted) {
      throw new SessionError('not-trusted', 'Tablet does not trust this computer');
    }

    const pairingCode = await computePairingCode(
      {
        computerPublicKey: keyPair.publicKey,
        tabletPublicKey: noise.remoteStaticKey,
        computerNonce,
        tabletNonce,
      },
      crypto,
    );
    return { connection, tablet, pairingCode, isTrustedByPeer: message.isPeerTrusted };
  });
}

import {
  type AuthenticatedTablet,
  type ConnectionToTablet,
  initiateHandshake,
  type RecordSocket,
} from '@outboard/protocol';

import { nodeCrypto } from '../nodeCrypto';
import type { SessionContext } from './sessionContext';
import type { Prompt } from './sessionState';

/** Who asked for a connection. */
export type Initiator =
  /** `expectedFingerprint` is the key of the trusted tablet that the user picked, if any. */
  | { type: 'user'; expectedFingerprint?: string }
  /** Nobody is watching, so only this key will do and neither side prompts. */
  | { type: 'automatic'; requiredFingerprint: string }
  /** The tablet dialled this computer, and sent a start record on `socket`. */
  | { type: 'tablet'; socket: RecordSocket; localAddress: string };

export interface Authentication {
  connection: ConnectionToTablet;
  tablet: AuthenticatedTablet;
  /** Null when neither user has anything to confirm. */
  prompt: Prompt | null;
}

/** Runs the handshake and decides what to ask the user. Rejects with a SessionError. */
export async function authenticateTablet(
  socket: RecordSocket,
  initiator: Initiator,
  { identity, trustedTablets }: SessionContext,
): Promise<Authentication> {
  const isUnexpected = ({ fingerprint }: AuthenticatedTablet): boolean =>
    initiator.type === 'user' && (initiator.expectedFingerprint ?? fingerprint) !== fingerprint;
  const isTrusted = (tablet: AuthenticatedTablet): boolean =>
    trustedTablets.findByFingerprint(tablet.fingerprint) !== undefined && !isUnexpected(tablet);

  const { connection, tablet, pairingCode, isTrustedByPeer } = await initiateHandshake(socket, {
    identity,
    crypto: nodeCrypto,
    isTrusted,
    requiredFingerprint: initiator.type === 'automatic' ? initiator.requiredFingerprint : undefined,
  });

  const trustedTablet = trustedTablets.findByFingerprint(tablet.fingerprint);
  const isStartRequest = initiator.type === 'tablet';
  const needsCode = !isTrusted(tablet) || !isTrustedByPeer;
  const needsAnswer =
    !isTrusted(tablet) || (isStartRequest && !trustedTablet?.connectsAutomatically);
  if (!needsCode && !needsAnswer) return { connection, tablet, prompt: null };

  const hasKeyChanged =
    isUnexpected(tablet) || (!trustedTablet && trustedTablets.findById(tablet.id) !== undefined);
  return {
    connection,
    tablet,
    prompt: {
      pairingCode: needsCode ? pairingCode : null,
      needsAnswer,
      isStartRequest,
      hasKeyChanged,
    },
  };
}

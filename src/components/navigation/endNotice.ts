import type { EndReason } from '@outboard/protocol';

import type { SessionEnd } from '@/domain/session/session';

export interface EndNotice {
  /** The key in the `sessionEnd` namespace. */
  key: EndReason | 'cancelled';
  isError: boolean;
}

/** Someone chose these, or nothing is broken. */
const ORDINARY_REASONS: readonly EndReason[] = [
  'disconnected',
  'declined',
  'timeout',
  'backgrounded',
  'quit',
  'sleep',
];

/** Returns null when this tablet's user chose Disconnect, Decline or Cancel. */
export function getEndNotice({ reason, isLocal, wasPairing }: SessionEnd): EndNotice | null {
  if (isLocal && (reason === 'disconnected' || reason === 'declined')) return null;
  return {
    key: reason === 'disconnected' && wasPairing ? 'cancelled' : reason,
    isError: !ORDINARY_REASONS.includes(reason),
  };
}

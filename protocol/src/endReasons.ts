/** Why a session or an attempt to start one ended. Each side has a sentence for every reason. */
export const END_REASONS = [
  /** A user chose Disconnect or Cancel. */
  'disconnected',
  /** A user declined the pairing prompt. */
  'declined',
  /** The pairing prompt had no answer within PAIRING_TIMEOUT_MS. */
  'timeout',
  /** The tablet already has a session. */
  'busy',
  /** The tablet app went to the background. */
  'backgrounded',
  /** The companion exited. */
  'quit',
  /** The computer, or its displays, slept. */
  'sleep',
  /** An automatic connection would have needed a prompt. */
  'not-trusted',
  /** The peers implement different protocol versions. */
  'unsupported-version',
  /** The source address exceeded the limit on handshakes or prompts. */
  'rate-limited',
  /** No address accepted a TCP connection: a firewall, client isolation or a VPN. */
  'unreachable',
  /** Every address of the peer is outside this device's subnets. */
  'outside-subnet',
  /** The handshake had no result within HANDSHAKE_TIMEOUT_MS. */
  'handshake-timeout',
  /** The encoders and the decoders have no codec in common. */
  'no-common-codec',
  /** The offer or its answer did not arrive in time. */
  'negotiation-timeout',
  /** The answer named a codec, transport, size or frame rate that was not offered. */
  'invalid-answer',
  /** The first frame did not decode in time. */
  'no-video',
  /** The tablet is set to RTP only and no datagram arrived: a firewall drops UDP. */
  'rtp-blocked',
  /** Frames stopped for STALL_END_TIMEOUT_MS. */
  'stalled',
  /** The socket closed or went silent without an `end` message. */
  'connection-lost',
  /** A record was malformed, oversized or failed authentication. */
  'protocol-error',
  /** The tablet's decoder failed and did not recover. */
  'decoder-failed',
  /** No encoder produced output. */
  'encoder-failed',
  /** Screen capture could not start or restart. */
  'capture-failed',
  /** The operating system denies screen recording to the companion. */
  'capture-denied',
  /** The captured display was unplugged or switched off. */
  'display-removed',
  /** The virtual display for Extend could not be created. */
  'virtual-display-failed',
  /** The peer sent a reason that this version does not define. */
  'unknown',
] as const;

export type EndReason = (typeof END_REASONS)[number];

/** A failure that ends a session, or an attempt to start one, with `reason`. */
export class SessionError extends Error {
  constructor(
    readonly reason: EndReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'SessionError';
  }
}

/** Returns the reason of a SessionError, and `defaultReason` for any other error. */
export function getEndReason(error: unknown, defaultReason: EndReason): EndReason {
  return error instanceof SessionError ? error.reason : defaultReason;
}

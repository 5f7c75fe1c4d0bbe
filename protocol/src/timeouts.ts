/** From the first handshake record to the tablet's nonce. */
export const HANDSHAKE_TIMEOUT_MS = 5_000;
/** Both users have this long to answer the pairing prompt. */
export const PAIRING_TIMEOUT_MS = 60_000;
/** From an offer to its answer, and from the first answer to the first decoded frame. */
export const NEGOTIATION_TIMEOUT_MS = 10_000;
/** The tablet pings at this interval for the whole session. */
export const PING_INTERVAL_MS = 1_000;
/** Either side ends a session after this long without a control message. */
export const SILENCE_TIMEOUT_MS = 12_000;
/** The companion encodes an unchanged screen at this interval, so that it is not a stall. */
export const STILL_FRAME_INTERVAL_MS = 500;
/** The tablet shows "Reconnecting…" this long after the last decoded frame. */
export const STALL_TIMEOUT_MS = 2_000;
/** The tablet ends the session this long after the last decoded frame. */
export const STALL_END_TIMEOUT_MS = 12_000;

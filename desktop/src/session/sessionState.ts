/** What a session shows to its user. The control page imports this file. */
import type { Codec, DisplayMode, EndReason, Size, Transport } from '@outboard/protocol';

import type { PlatformProblem } from '../platforms/platform';
import type { Resolution } from '../storage/formats';

export const STATS_SAMPLE_COUNT = 30;

export interface SessionSettings {
  mode: DisplayMode;
  /** The display for Mirror. Null selects the primary one, and becomes its id once it streams. */
  displayId: string | null;
  resolution: Resolution;
  isViewOnly: boolean;
}

export interface SessionTablet {
  /** The name, or the typed address until the handshake gives the name. */
  name: string;
  /** Matches a nearby tablet's `id`. Null for an address until the handshake. */
  id: string | null;
  /** Matches a trusted tablet's `fingerprint` once paired. Null until the handshake. */
  fingerprint: string | null;
}

/** Shown for at most PAIRING_TIMEOUT_MS. */
export interface Prompt {
  /** Six digits. Null when both devices trust each other, and only a start needs confirming. */
  pairingCode: string | null;
  /** True: offer Accept and Decline. False: the tablet has yet to accept; offer Cancel. */
  needsAnswer: boolean;
  /** The tablet asked to connect, so the user has not chosen a mode yet. */
  isStartRequest: boolean;
  /** The device claims to be a trusted tablet but has another key. Show a warning. */
  hasKeyChanged: boolean;
}

export interface StreamInfo extends Size {
  codec: Codec;
  transport: Transport;
  fps: number;
  encoder: { name: string; isHardware: boolean };
}

/** One second of the stream. */
export interface StatsSample {
  fps: number;
  /** From capture to the tablet, as the tablet reports it. Null before its first report. */
  delayMs: number | null;
  bitrateMbps: number;
}

export interface SessionEnd {
  /** The key of its sentence in `endReasons` of text/en.ts. */
  reason: EndReason;
  /** When set, its guidance in `platformProblems` says what to do. */
  problem: PlatformProblem | null;
  /** The technical error, in English, when capture, the encoder or the virtual display failed. */
  detail: string | null;
}

/**
 * - `connecting`: dialling and the handshake.
 * - `pairing`: waiting for either user.
 * - `negotiating`: opening the display, capture and encoder.
 * - `reconnecting`: the connection was lost, and the companion retries for up to 60 s.
 */
export type SessionStatus =
  | { phase: 'connecting' | 'negotiating' | 'reconnecting' }
  | { phase: 'pairing'; prompt: Prompt }
  /** `samples` holds the latest STATS_SAMPLE_COUNT, oldest first. It is empty for a second. */
  | { phase: 'streaming'; stream: StreamInfo; samples: StatsSample[] }
  | { phase: 'ended'; end: SessionEnd };

export interface SessionState {
  id: string;
  tablet: SessionTablet;
  settings: SessionSettings;
  status: SessionStatus;
}

import type {
  Codec,
  DisplayMode,
  EndReason,
  OperatingSystem,
  Size,
  Transport,
} from '@outboard/protocol';

export type SessionState =
  'idle' | 'pairing' | 'negotiating' | 'streaming' | 'reconnecting' | 'ended';

export interface SessionComputer {
  id: string;
  name: string;
  os: OperatingSystem;
}

export interface Pairing {
  /**
   * - `prompt`: the code is shown and this tablet's user must answer.
   * - `waiting`: the code is shown and only the computer's user has yet to answer.
   * - `trusted`: both sides trust each other, so no code is shown.
   */
  step: 'prompt' | 'waiting' | 'trusted';
  code: string;
  /** A trusted computer has this id and another key. */
  hasKeyChanged: boolean;
  /** This tablet's user pressed Connect, so the computer's user may have to confirm. */
  isStartedByTablet: boolean;
  /** On the clock of `performance.now()`. */
  expiryTimeMs: number;
}

/** The computer's binding answer. */
export interface Stream extends Size {
  mode: DisplayMode;
  codec: Codec;
  transport: Transport;
  targetFps: number;
}

export interface SessionEnd {
  reason: EndReason;
  /** Whether this tablet, or its user, ended the session. */
  isLocal: boolean;
  /** Whether it ended before both sides had accepted. */
  wasPairing: boolean;
  computer: SessionComputer;
}

export type Session =
  | { state: 'idle' }
  | { state: 'pairing'; computer: SessionComputer; pairing: Pairing }
  | {
      state: 'negotiating' | 'streaming' | 'reconnecting';
      computer: SessionComputer;
      /** The stream on screen. Null until the first answer. */
      stream: Stream | null;
      /** False while the computer has this tablet in view only. */
      isInputEnabled: boolean;
    }
  | { state: 'ended'; computer: SessionComputer; endReason: EndReason };

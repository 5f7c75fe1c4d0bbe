/**
 * The contract between the companion and its control page. The browser imports this file, so
 * neither it nor its imports use `node:` modules.
 *
 * The page opens at `/#token=TOKEN`, and passes `?token=TOKEN` with both requests:
 * - `GET STATE_PATH` is a stream of server-sent events. Each `message` holds a whole
 *   CompanionState as JSON: one at once, then one after each change. It ends when the companion
 *   quits.
 * - `POST COMMAND_PATH` takes a Command as JSON and returns a CommandResult.
 * A wrong token gets status 401. Every launch has a new token and a new port.
 *
 * The Content-Security-Policy allows scripts, style sheets, fonts and images from the page's own
 * origin (and `data:` images and fonts), and nothing inline. React's `style` property is allowed.
 */
import {
  displayModeSchema,
  hex32Schema,
  type OperatingSystem,
  type Size,
} from '@outboard/protocol';
import { z } from 'zod';

import type { PlatformProblem } from '../platforms/platform';
import type { SessionState } from '../session/sessionState';
import {
  accentSchema,
  languageSchema,
  type Preferences,
  resolutionSchema,
  type StorageProblem,
  type TrustedTablet,
} from '../storage/formats';
import { en } from '../text/en';

export type { PlatformProblem } from '../platforms/platform';
export * from '../session/sessionState';
export {
  LANGUAGES,
  type Preferences,
  type Resolution,
  type StorageProblem,
  type TabletSettings,
  type TrustedTablet,
} from '../storage/formats';

export const STATE_PATH = '/api/state';
export const COMMAND_PATH = '/api/commands';
export const TOKEN_PARAMETER = 'token';

export interface DisplayInfo {
  id: string;
  name: string;
  isPrimary: boolean;
  pixelSize: Size;
}

/** From an unauthenticated mDNS record. Names are sanitised, and must still render as text. */
export interface NearbyTablet {
  id: string;
  name: string;
  screenSize: Size;
  address: string;
  /** A trusted tablet has this id. Its key is checked on connecting. */
  isTrusted: boolean;
  /** False when its app implements another protocol version, so that connecting would fail. */
  isCompatible: boolean;
}

export interface CompanionState {
  computer: {
    name: string;
    os: OperatingSystem;
    /** IPv4 addresses. An empty list means that the computer is on no network. */
    addresses: string[];
  };
  /** The encoders that work, best first. An empty list means that no stream can start. */
  encoders: { name: string; isHardware: boolean }[];
  /** Refreshed every few seconds. Each has guidance in `platformProblems` of text/en.ts. */
  platformProblems: PlatformProblem[];
  /** Each has a sentence in `storageProblems` of text/en.ts. Show `path` beside it. */
  storageProblems: StorageProblem[];
  /** What Mirror can show, without the tablets' virtual displays. */
  displays: DisplayInfo[];
  /** Sorted by name. Omits a tablet while it has a session that has not ended. */
  nearbyTablets: NearbyTablet[];
  /** Sorted by name. Dates are ISO 8601. */
  trustedTablets: TrustedTablet[];
  /**
   * Oldest first. A session disappears when this computer's user disconnects or declines it, and
   * when the tablet's user disconnects after both accepted. Any other ended session stays until
   * `dismissSession`, `retrySession`, or a new session with its tablet. Mirror ends with `sleep`
   * after the computer slept; `retrySession` resumes it.
   */
  sessions: SessionState[];
  preferences: Preferences;
}

const idSchema = z.string().max(256);
/** `displayId` applies to Mirror. Without it, Mirror shows the primary display. */
const modeFields = { mode: displayModeSchema, displayId: idSchema.optional() };

export const commandSchema = z.discriminatedUnion('type', [
  /** Starts a session with a nearby tablet. */
  z.object({ type: z.literal('connectTablet'), tabletId: idSchema, ...modeFields }),
  /** `address` is the text as typed: an IPv4 address or a host name, with an optional port. */
  z.object({ type: z.literal('connectAddress'), address: z.string(), ...modeFields }),
  /** Accepting also trusts the tablet. For a start request, send `setMode` first; it is Extend. */
  z.object({ type: z.literal('answerPrompt'), sessionId: idSchema, isAccepted: z.boolean() }),
  /** Switches between Extend and Mirror, or to another display, within the session. */
  z.object({ type: z.literal('setMode'), sessionId: idSchema, ...modeFields }),
  /** Ends a session in any phase, so it also serves as Cancel. */
  z.object({ type: z.literal('disconnect'), sessionId: idSchema }),
  /** Replaces an ended session with a new one that has the same tablet and mode. */
  z.object({ type: z.literal('retrySession'), sessionId: idSchema }),
  z.object({ type: z.literal('dismissSession'), sessionId: idSchema }),
  /** Stores the changes, and applies them to the tablet's running session. */
  z.object({
    type: z.literal('updateTablet'),
    fingerprint: hex32Schema,
    changes: z
      .object({
        resolution: resolutionSchema,
        isViewOnly: z.boolean(),
        connectsAutomatically: z.boolean(),
      })
      .partial(),
  }),
  /** Also disconnects the tablet. Its next connection needs the pairing code again. */
  z.object({ type: z.literal('forgetTablet'), fingerprint: hex32Schema }),
  /** For a problem whose guidance has an `action`: opens the system's prompt or settings. */
  z.object({
    type: z.literal('openSettings'),
    problem: z.enum(Object.keys(en.platformProblems) as PlatformProblem[]),
  }),
  z.object({
    type: z.literal('updatePreferences'),
    changes: z.object({ accent: accentSchema, language: languageSchema }).partial(),
  }),
  /** Ends every session and exits the companion. */
  z.object({ type: z.literal('quit') }),
]);

export type Command = z.infer<typeof commandSchema>;

/** Each has a sentence in `commandErrors` of text/en.ts. */
export type CommandError = keyof typeof en.commandErrors;

/** A connect command succeeds once its session exists. A later failure ends that session. */
export interface CommandResult {
  error: CommandError | null;
}

import type {
  AuthenticatedComputer,
  DocumentProblem,
  InputMessage,
  Size,
  TabletIdentity,
} from '@outboard/protocol';
import type { StoreApi } from 'zustand/vanilla';

import type { DiscoveredComputer, Presence } from '@/domain/discovery/presence';
import type { Session, SessionEnd } from '@/domain/session/session';
import type { Settings } from '@/domain/settings';
import type { Stats } from '@/domain/stats/stats';
import type { TrustedComputer } from '@/domain/trust';

/** With a problem, edits apply until the app exits and what is stored stays untouched. */
export type StorageProblem = DocumentProblem | 'save-failed';

export interface IdentityState {
  /** `unavailable`: the secure store refused the private key, so the tablet cannot pair. */
  status: 'ready' | 'unavailable';
  displayName: string;
  /** Null while `status` is `unavailable`. */
  identity: TabletIdentity | null;
  problem: StorageProblem | null;
  /** Returns false, and changes nothing, if `name` fails displayNameSchema. */
  renameTablet(name: string): boolean;
  /** Reads the identity again. */
  reloadIdentity(): Promise<void>;
}

export interface SettingsState {
  settings: Settings;
  problem: StorageProblem | null;
  updateSettings(changes: Partial<Settings>): void;
}

export interface TrustState {
  computers: TrustedComputer[];
  problem: StorageProblem | null;
  /** Both sides accepted. Adds `computer` if `shouldTrust`, and otherwise updates its entry. */
  recordConnection(computer: AuthenticatedComputer, shouldTrust: boolean): void;
  forgetComputer(publicKeyFingerprint: string): void;
  forgetAllComputers(): void;
}

export interface PresenceState extends Presence {
  /** Reads the network and the permission again, and restarts discovery. */
  refreshPresence(): Promise<void>;
}

export interface SessionStoreState {
  session: Session;
  /** The settings as they were when the session began. Edits apply to the next session. */
  sessionSettings: Settings;
  /** A new object each time a session, or `connectToComputer`, ends; null before the first. */
  lastEnd: SessionEnd | null;
  /** The id of the computer that `connectToComputer` is dialling. */
  dialingComputerId: string | null;
  /** The app window's size in pixels. */
  screenSize: Size;
  acceptPairing(shouldTrust: boolean): void;
  declinePairing(): void;
  disconnect(): void;
  connectToComputer(computer: DiscoveredComputer): Promise<void>;
  /** Coalesces moves and scrolls. Does nothing without a picture, or in view only. */
  sendInput(message: InputMessage): void;
  /** Renegotiates a running session, and updates the advertisement. */
  setScreenSize(size: Size): void;
}

export interface TabletStores {
  identity: StoreApi<IdentityState>;
  settings: StoreApi<SettingsState>;
  trust: StoreApi<TrustState>;
  presence: StoreApi<PresenceState>;
  session: StoreApi<SessionStoreState>;
  /** Apart from `session`, so that a sample never re-renders the video view. */
  stats: StoreApi<Stats>;
  /** Ends any session, stops discovery and closes the port. */
  close(): void;
}

import type { OperatingSystem } from '@outboard/protocol';

import type { NetworkInterface } from '../services';

/** An entry of the nearby list. It comes from an unauthenticated record and decides nothing. */
export interface DiscoveredComputer {
  id: string;
  name: string;
  os: OperatingSystem;
  host: string;
  controlPort: number;
  lastSeen: Date;
}

/**
 * - `starting`: the network has not been read yet, or the app is in the background.
 * - `advertising`: computers can find this tablet.
 * - `failed`: no port could be opened, or mDNS reported an error.
 */
export type PresenceStatus =
  'starting' | 'advertising' | 'offline' | 'permission-denied' | 'failed';

/** The tablet on the local network. */
export interface Presence {
  status: PresenceStatus;
  interfaces: NetworkInterface[];
  /** The control port; null while the tablet is not listening. */
  port: number | null;
  /** Sorted by name. Empty unless `status` is `advertising`. */
  computers: DiscoveredComputer[];
}

export const INITIAL_PRESENCE: Presence = {
  status: 'starting',
  interfaces: [],
  port: null,
  computers: [],
};

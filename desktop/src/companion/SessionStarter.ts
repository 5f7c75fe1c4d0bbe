import { DEFAULT_TABLET_PORT, type RecordSocket } from '@outboard/protocol';

import type { CommandError } from '../control/api';
import { AddressError, type Endpoint, resolveAddress } from '../network/address';
import type { Initiator } from '../session/authenticateTablet';
import type { Session, SessionRequest } from '../session/Session';
import type { TrustedTablets } from '../storage/TrustedTablets';
import type { TabletPeer } from './browseTablets';
import { LaunchTracker } from './LaunchTracker';
import type { SessionList } from './SessionList';

type RequestedSettings = SessionRequest['settings'];

/** Turns each way of asking for a session into a SessionRequest. */
export class SessionStarter {
  nearbyTablets: TabletPeer[] = [];

  private readonly launchTracker = new LaunchTracker();

  constructor(
    private readonly sessions: SessionList,
    private readonly trustedTablets: TrustedTablets,
  ) {}

  /** Extends onto each tablet that connects automatically and whose app has just opened. */
  setNearbyTablets(tablets: TabletPeer[]): void {
    this.nearbyTablets = tablets;
    for (const { advertisement } of tablets) {
      const trustedTablet = this.trustedTablets.findById(advertisement.id);
      const isNewLaunch = this.launchTracker.recordLaunch(advertisement);
      if (!isNewLaunch || !trustedTablet?.connectsAutomatically) continue;
      const { id, name, fingerprint } = trustedTablet;
      this.startSession({
        initiator: { type: 'automatic', requiredFingerprint: fingerprint },
        tablet: { id, name },
        listEndpoints: this.createEndpointLister(),
        settings: { mode: 'extend' },
      });
    }
  }

  connectTablet(tabletId: string, settings: RequestedSettings): CommandError | null {
    const peer = this.findPeer(tabletId);
    if (!peer) return 'tablet-not-found';
    return this.startSession({
      initiator: this.createUserInitiator(tabletId),
      tablet: { id: tabletId, name: peer.advertisement.name },
      listEndpoints: this.createEndpointLister(),
      settings,
    });
  }

  async connectAddress(address: string, settings: RequestedSettings): Promise<CommandError | null> {
    try {
      const endpoints = await resolveAddress(address);
      return this.startSession({
        initiator: { type: 'user' },
        tablet: { id: null, name: address.trim() },
        listEndpoints: this.createEndpointLister(endpoints),
        settings,
      });
    } catch (error) {
      if (error instanceof AddressError) return error.code;
      throw error;
    }
  }

  acceptStartRequest(socket: RecordSocket, localAddress: string): void {
    const address = socket.remoteAddress;
    this.startSession({
      initiator: { type: 'tablet', socket, localAddress },
      tablet: { id: null, name: address },
      listEndpoints: this.createEndpointLister([{ address, port: DEFAULT_TABLET_PORT }]),
      settings: { mode: 'extend' },
    });
  }

  retrySession(session: Session): CommandError | null {
    const { tablet, settings, status } = session.state;
    if (status.phase !== 'ended') return null;
    if (!this.sessions.hasCapacity()) return 'too-many-sessions';
    this.sessions.dismiss(session);
    return this.startSession({
      initiator: this.createUserInitiator(tablet.id),
      tablet,
      listEndpoints: session.request.listEndpoints,
      settings: { mode: settings.mode, displayId: settings.displayId },
    });
  }

  private startSession(request: SessionRequest): CommandError | null {
    // A second click, or a launch during a reconnection, needs no second session.
    if (request.tablet.id !== null && this.sessions.isTabletActive(request.tablet.id)) return null;
    if (!this.sessions.hasCapacity()) return 'too-many-sessions';
    this.sessions.start(request);
    return null;
  }

  private createUserInitiator(tabletId: string | null): Initiator {
    const trustedTablet = tabletId === null ? undefined : this.trustedTablets.findById(tabletId);
    return { type: 'user', expectedFingerprint: trustedTablet?.fingerprint };
  }

  /** The lister prefers what the tablet advertises now, and remembers it for when it stops. */
  private createEndpointLister(initialEndpoints: Endpoint[] = []): SessionRequest['listEndpoints'] {
    let endpoints = initialEndpoints;
    return (tabletId) => (endpoints = this.findEndpoints(tabletId) ?? endpoints);
  }

  private findPeer(tabletId: string | null): TabletPeer | undefined {
    return this.nearbyTablets.find(({ advertisement }) => advertisement.id === tabletId);
  }

  private findEndpoints(tabletId: string | null): Endpoint[] | undefined {
    const peer = this.findPeer(tabletId);
    return peer?.addresses.map((address) => ({ address, port: peer.port }));
  }
}

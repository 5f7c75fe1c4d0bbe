import type { Size, TabletIdentity } from '@outboard/protocol';
import { createStore } from 'zustand/vanilla';

import { INITIAL_PRESENCE } from '@/domain/discovery/presence';
import { PresenceController } from '@/domain/discovery/PresenceController';
import type { TabletServices } from '@/domain/services';
import { EMPTY_STATS, type Stats } from '@/domain/stats/stats';

import { createIdentityStore } from './identityStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createTrustStore } from './trustStore';
import type { PresenceState, TabletStores } from './types';

/**
 * Reads storage and starts the tablet: once it has an identity, it listens and advertises.
 * `screenSize` is the app window's size in pixels.
 */
export async function createTabletStores(
  services: TabletServices,
  screenSize: Size,
): Promise<TabletStores> {
  const [identity, settings, trust] = await Promise.all([
    createIdentityStore(services),
    createSettingsStore(services.storage),
    createTrustStore(services.storage),
  ]);
  const stats = createStore<Stats>(() => EMPTY_STATS);
  const { store: session, controller: sessionController } = createSessionStore(
    services,
    { identity, settings, trust, stats },
    screenSize,
  );

  let presenceController: PresenceController | null = null;
  const presence = createStore<PresenceState>(() => ({
    ...INITIAL_PRESENCE,
    refreshPresence: async () => presenceController?.refreshPresence(),
  }));

  function startPresence(firstIdentity: TabletIdentity): PresenceController {
    const getIdentity = (): TabletIdentity => identity.getState().identity ?? firstIdentity;
    return new PresenceController({
      services,
      handler: {
        getIdentity,
        getRefusal: () => (sessionController.current ? 'busy' : null),
        admitRequest: (request) => sessionController.admitRequest(request),
      },
      getDescription: () => {
        const { id, name } = getIdentity();
        return { id, name, screenSize: session.getState().screenSize };
      },
      onChange: (nextPresence) => presence.setState(nextPresence),
    });
  }

  function applyIdentity(tabletIdentity: TabletIdentity | null): void {
    if (presenceController) presenceController.updateAdvertisement();
    else if (tabletIdentity) presenceController = startPresence(tabletIdentity);
  }

  applyIdentity(identity.getState().identity);
  const subscriptions = [
    identity.subscribe((state, previous) => {
      if (state.identity !== previous.identity) applyIdentity(state.identity);
    }),
    session.subscribe((state, previous) => {
      if (state.screenSize !== previous.screenSize) presenceController?.updateAdvertisement();
    }),
    services.lifecycle.subscribe((state) => {
      if (state === 'background') sessionController.handleBackground();
    }),
  ];

  function close(): void {
    for (const unsubscribe of subscriptions) unsubscribe();
    sessionController.handleBackground();
    presenceController?.close();
  }

  return { identity, settings, trust, presence, session, stats, close };
}

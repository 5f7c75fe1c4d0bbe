import { getEndReason, isSameSize, type Size } from '@outboard/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DiscoveredComputer } from '@/domain/discovery/presence';
import type { TabletServices } from '@/domain/services';
import { SessionController } from '@/domain/session/SessionController';

import type { SessionStoreState, TabletStores } from './types';

export function createSessionStore(
  services: TabletServices,
  {
    identity,
    settings,
    trust,
    stats,
  }: Pick<TabletStores, 'identity' | 'settings' | 'trust' | 'stats'>,
  initialScreenSize: Size,
): { store: StoreApi<SessionStoreState>; controller: SessionController } {
  const controller = new SessionController({
    services,
    getSettings: () => settings.getState().settings,
    getScreenSize: () => store.getState().screenSize,
    getTrustedComputers: () => trust.getState().computers,
    onStart: (sessionSettings) => store.setState({ sessionSettings }),
    onPaired: (computer, shouldTrust) => trust.getState().recordConnection(computer, shouldTrust),
    onChange: (session) => store.setState({ session }),
    onStats: (nextStats) => stats.setState(nextStats),
    onEnd: (lastEnd) => store.setState({ lastEnd }),
  });

  async function connectToComputer({
    id,
    name,
    os,
    host,
    controlPort,
  }: DiscoveredComputer): Promise<void> {
    const tabletIdentity = identity.getState().identity;
    if (!tabletIdentity || controller.current || store.getState().dialingComputerId) return;
    store.setState({ dialingComputerId: id });
    try {
      controller.admitRequest(
        await services.controlChannel.requestStart(host, controlPort, tabletIdentity),
        id,
      );
    } catch (error) {
      const reason = getEndReason(error, 'connection-lost');
      store.setState({
        lastEnd: { reason, isLocal: false, wasPairing: true, computer: { id, name, os } },
      });
    } finally {
      store.setState({ dialingComputerId: null });
    }
  }

  const store: StoreApi<SessionStoreState> = createStore<SessionStoreState>((set, get) => ({
    session: { state: 'idle' },
    sessionSettings: settings.getState().settings,
    lastEnd: null,
    dialingComputerId: null,
    screenSize: initialScreenSize,
    connectToComputer,
    acceptPairing: (shouldTrust) => controller.current?.acceptPairing(shouldTrust),
    declinePairing: () => controller.current?.end('declined'),
    disconnect: () => controller.current?.end('disconnected'),
    sendInput: (message) => controller.current?.sendInput(message),
    setScreenSize: (screenSize) => {
      if (isSameSize(screenSize, get().screenSize)) return;
      set({ screenSize });
      controller.current?.handleResize();
    },
  }));

  return { store, controller };
}

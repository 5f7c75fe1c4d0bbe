import { isDeepStrictEqual } from 'node:util';

import {
  COMPUTER_SERVICE_TYPE,
  DEFAULT_COMPUTER_PORT,
  encodeComputerTxt,
  getInstanceName,
  PROTOCOL_VERSION,
} from '@outboard/protocol';

import type { Command, CommandResult, CompanionState } from '../control/api';
import type { Mdns } from '../network/mdns';
import { type ComputerOptions, createSessionContext } from '../session/sessionContext';
import { openStorage } from '../storage/openStorage';
import { browseTablets } from './browseTablets';
import { executeCommand } from './executeCommand';
import { listenForStartRequests } from './listenForStartRequests';
import { SessionList } from './SessionList';
import { SessionStarter } from './SessionStarter';
import { SystemMonitor } from './SystemMonitor';

export interface CompanionOptions extends ComputerOptions {
  mdns: Mdns;
  dataDirectory: string;
  /** The address of the control port that tablets dial. */
  listenHost: string;
  /** The preferred control port. The default is DEFAULT_COMPUTER_PORT. */
  controlPort?: number;
}

export interface Companion {
  readonly controlPort: number;
  /** Resolves once `close`, or the `quit` command, has finished. */
  readonly closed: Promise<void>;
  getState(): CompanionState;
  /** `onChange` means that the state may have changed. Returns a function that unsubscribes. */
  subscribe(onChange: () => void): () => void;
  /** Never rejects. */
  executeCommand(command: Command): Promise<CommandResult>;
  /** Ends every session. The caller still owns, and closes, `platform` and `mdns`. Idempotent. */
  close(): Promise<void>;
}

/** Advertises this computer, lists nearby tablets, and runs their sessions. */
export async function startCompanion(options: CompanionOptions): Promise<Companion> {
  const { platform, encoders, mdns } = options;
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());

  const storage = await openStorage(options.dataDirectory, notifyListeners);
  const context = createSessionContext(options, storage);
  const { identity, network, trustedTablets } = context;
  const sessions = new SessionList(context, notifyListeners);
  const starter = new SessionStarter(sessions, trustedTablets);

  const startListener = await listenForStartRequests({
    host: options.listenHost,
    port: options.controlPort ?? DEFAULT_COMPUTER_PORT,
    network,
    canStart: (address) => sessions.hasCapacityForStartRequest(address),
    onStart: (socket, localAddress) => starter.acceptStartRequest(socket, localAddress),
  });

  let withdrawAdvertisement: (() => void) | null = null;
  function advertiseComputer(): void {
    withdrawAdvertisement?.();
    withdrawAdvertisement = mdns.advertise(COMPUTER_SERVICE_TYPE, {
      instanceName: getInstanceName(identity.id),
      port: startListener.port,
      txt: encodeComputerTxt(identity),
    });
  }

  const system: SystemMonitor = new SystemMonitor(context, (previous) => {
    if (!isDeepStrictEqual(system.status.addresses, previous.addresses)) advertiseComputer();
    notifyListeners();
  });
  await system.refresh();
  advertiseComputer();

  const stopBrowsing = browseTablets(mdns, network, (tablets) => {
    starter.setNearbyTablets(tablets);
    notifyListeners();
  });

  function getState(): CompanionState {
    const { addresses, problems, displays } = system.status;
    return {
      computer: { name: identity.name, os: identity.os, addresses },
      encoders: encoders.map(({ name, isHardware }) => ({ name, isHardware })),
      platformProblems: problems,
      storageProblems: storage.listProblems(),
      displays,
      nearbyTablets: starter.nearbyTablets
        .filter(({ advertisement }) => !sessions.isTabletActive(advertisement.id))
        .map(({ advertisement: { id, name, screenSize, protocolVersion }, addresses }) => ({
          id,
          name,
          screenSize,
          address: addresses[0] ?? '',
          isTrusted: trustedTablets.findById(id) !== undefined,
          isCompatible: protocolVersion === PROTOCOL_VERSION,
        })),
      trustedTablets: trustedTablets.value.toSorted((a, b) => a.name.localeCompare(b.name)),
      sessions: sessions.listStates(),
      preferences: storage.preferences.value,
    };
  }

  let requestClose: () => void;
  const closed = new Promise<void>((resolve) => (requestClose = resolve)).then(async () => {
    system.stop();
    stopBrowsing();
    withdrawAdvertisement?.();
    startListener.close();
    await sessions.close();
    await storage.reload();
  });
  const commandTargets = { platform, storage, sessions, starter, quit: () => requestClose() };

  return {
    controlPort: startListener.port,
    closed,
    getState,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    executeCommand: async (command) => ({
      error: await executeCommand(command, commandTargets).catch(() => 'command-failed' as const),
    }),
    close() {
      requestClose();
      return closed;
    },
  };
}

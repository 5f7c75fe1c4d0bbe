/** The headless tablet: the app's stores and domain, on Node's sockets and a software decoder. */
import type { Presence } from '@/domain/discovery/presence';
import { createTabletStores } from '@/stores/createTabletStores';
import type { TabletStores } from '@/stores/types';

import { createBonjourMdns } from '../../desktop/src/network/mdns';
import { createNodeServices } from '../node/createNodeServices';
import { LoopbackMdns } from '../node/LoopbackMdns';
import { readCommands } from './commands';
import { parseOptions, type TabletOptions } from './options';
import { printChanges } from './output';
import { SoftwareDecoder } from './video/SoftwareDecoder';
import { VideoWindow } from './video/VideoWindow';
import { writeSnapshot } from './video/writeSnapshot';

const SNAPSHOT_INTERVAL_MS = 1_000;
/** Lets the `end` message and the mDNS goodbye leave before the process exits. */
const EXIT_DELAY_MS = 100;

function waitForPresence(stores: TabletStores): Promise<Presence> {
  return new Promise((resolve) => {
    const resolveIfStarted = (presence: Presence): void => {
      if (presence.status !== 'starting') resolve(presence);
    };
    stores.presence.subscribe(resolveIfStarted);
    resolveIfStarted(stores.presence.getState());
  });
}

function answerPrompts(stores: TabletStores, shouldAccept: boolean): void {
  stores.session.subscribe(({ session, acceptPairing, declinePairing }) => {
    if (session.state !== 'pairing' || session.pairing.step !== 'prompt') return;
    // Not from inside the store's notification, so that every subscriber sees the prompt first.
    queueMicrotask(() => (shouldAccept ? acceptPairing(true) : declinePairing()));
  });
}

function writeSnapshots(decoder: SoftwareDecoder, path: string): void {
  setInterval(() => {
    if (!decoder.picture) return;
    writeSnapshot(decoder.picture, path).catch((error) =>
      console.error(`Cannot write ${path}: ${error}`),
    );
  }, SNAPSHOT_INTERVAL_MS);
}

async function runTablet(options: TabletOptions): Promise<void> {
  const host = options.host ?? (options.advertise ? '0.0.0.0' : '127.0.0.1');
  const window = options.showWindow && new VideoWindow(process.env.DISPLAY ?? '');
  const videoDecoder = new SoftwareDecoder((picture) => window?.drawPicture(picture));
  const services = createNodeServices({
    host,
    port: options.port,
    mdns: options.advertise ? createBonjourMdns() : new LoopbackMdns(),
    videoDecoder,
    dataDirectory: options.dataDirectory,
  });
  const stores = await createTabletStores(services, options.size);
  const { status, renameTablet } = stores.identity.getState();
  if (status !== 'ready')
    throw new Error(`Cannot read or write the private key in ${options.dataDirectory}`);
  if (options.name !== undefined && !renameTablet(options.name)) {
    throw new Error('--name must have 1–32 characters');
  }
  stores.settings
    .getState()
    .updateSettings({ preferredCodec: options.codec, preferredTransport: options.transport });
  answerPrompts(stores, options.autoAccept === true);

  const { port } = await waitForPresence(stores);
  if (port === null)
    throw new Error(`Cannot listen on ${host}:${options.port}; is the port in use?`);
  printChanges(stores);
  readCommands(stores, services.lifecycle);
  if (options.snapshotPath !== undefined) writeSnapshots(videoDecoder, options.snapshotPath);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      stores.close();
      setTimeout(() => process.exit(0), EXIT_DELAY_MS);
    });
  }
}

runTablet(parseOptions()).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

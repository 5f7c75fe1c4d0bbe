/** `npm run dev`: the real companion and the app's browser preview, joined on loopback. */
import { join } from 'node:path';

import { Command } from 'commander';

import { withComputer } from '../desktop/src/cli/resources';
import { startCompanion } from '../desktop/src/companion/startCompanion';
import { buildPage } from '../desktop/src/control/buildPage';
import { startControlServer } from '../desktop/src/control/startControlServer';
import { listEncoderCandidates, probeEncoders } from '../desktop/src/media/encoders';
import type { ComputerOptions } from '../desktop/src/session/sessionContext';
import { LoopbackMdns } from './node/LoopbackMdns';
import { LOOPBACK_ADDRESS } from './relay/relayMessages';
import { startRelayServer } from './relay/startRelayServer';
import { createSampleDesktop } from './sampleDesktop/createSampleDesktop';
import { findPreviewPort, startPreviewServer } from './startPreviewServer';

interface DevOptions {
  captureDisplay?: true;
  dataDirectory: string;
}

async function createSampleComputer(): Promise<ComputerOptions> {
  const platform = createSampleDesktop();
  const encoders = await probeEncoders(listEncoderCandidates(platform.os));
  return { platform, encoders, computerName: 'Sample desktop' };
}

/** Resolves when the user quits. */
async function runServers(computer: ComputerOptions, dataDirectory: string): Promise<void> {
  const mdns = new LoopbackMdns();
  const companion = await startCompanion({
    ...computer,
    mdns,
    dataDirectory,
    listenHost: LOOPBACK_ADDRESS,
    controlPort: 0,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void companion.close());

  const previewPort = await findPreviewPort();
  const previewUrl = `http://localhost:${previewPort}`;
  const relayUrl = await startRelayServer({
    mdns,
    previewOrigin: previewUrl,
    companionPort: companion.controlPort,
  });
  const [pageDirectory] = await Promise.all([
    buildPage(),
    startPreviewServer(previewPort, relayUrl),
  ]);
  const controlServer = await startControlServer({ companion, pageDirectory });

  console.log(`
  Tablet app:  ${previewUrl}
  Companion:   ${controlServer.url}

  Open both in Chromium, side by side. The app's first load takes up to a minute. On the
  companion's page, choose Extend or Mirror, then accept the code on both. Ctrl+C stops everything.
`);
  await companion.closed;
  await controlServer.close();
}

async function runDev({ captureDisplay, dataDirectory }: DevOptions): Promise<void> {
  if (captureDisplay) await withComputer((computer) => runServers(computer, dataDirectory));
  else await runServers(await createSampleComputer(), dataDirectory);
  // Exiting also stops Metro and the relay.
  process.exit(0);
}

const program = new Command('npm run dev --')
  .description("Runs the companion and the tablet app's browser preview on loopback.")
  .option('--capture-display', "stream this computer's screen in place of the sample desktop")
  .option(
    '--data-directory <directory>',
    "where the companion's identity is stored",
    join(__dirname, '.data'),
  )
  .action(runDev);

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

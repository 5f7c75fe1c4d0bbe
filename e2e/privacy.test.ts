import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';

import { terminateProcess } from '../dev/harness/x11Server';
import { setUpConnect, setUpDirectory, setUpNamespaces, setUpTablet } from './fixtures';
import { POLL_OPTIONS, setUpServer } from './x11Fixtures';

const TABLET_NAME = 'Confidential tablet';
const TYPED_TEXT = 'correct horse';
/** An Annex B start code and the header of an H.264 sequence parameter set. */
const SPS_PREFIX = Buffer.from([0x00, 0x00, 0x00, 0x01, 0x67]);

/** Records every packet between the two hosts through a pairing, some input and an end. */
async function recordSession(transport) {
  const namespaces = await setUpNamespaces();
  const { environment } = await setUpServer({ size: { width: 800, height: 600 } });
  const recordingPath = join(await setUpDirectory(), 'session.pcap');
  const [command, ...prefix] = namespaces.tablet.commandPrefix;
  const tcpdump = spawn(command, [
    ...prefix,
    'tcpdump',
    '--immediate-mode',
    '-Z',
    'root',
    '-i',
    'eth0',
    '-w',
    recordingPath,
  ]);
  onTestFinished(() => terminateProcess(tcpdump));
  await once(tcpdump.stderr, 'data');

  const { address } = namespaces.tablet;
  const tablet = await setUpTablet(
    ['--auto-accept', '--host', address, '--name', TABLET_NAME, '--transport', transport],
    namespaces.tablet,
  );
  const companion = await setUpConnect({
    address: `${address}:${tablet.port}`,
    environment,
    commandPrefix: namespaces.computer.commandPrefix,
  });
  await tablet.waitForState('streaming');
  tablet.sendCommands({ type: 'text', text: TYPED_TEXT });
  await expect.poll(() => tablet.statsSamples.length, POLL_OPTIONS).toBeGreaterThan(1);
  tablet.sendCommands({ type: 'disconnect' });
  await companion.exit;
  await terminateProcess(tcpdump);
  return readFile(recordingPath);
}

it.each(['rtp', 'tcp'])(
  'a recording over %s holds no name, message text or video in the clear',
  async (transport) => {
    const recording = await recordSession(transport);
    const firstHandshakeRecord = Buffer.from([0x01, 0x00, 0x00, 0x00, 0x21, 0x01]);
    const secrets = [
      TABLET_NAME,
      `"${hostname()}`,
      TYPED_TEXT,
      '"type"',
      'mediaKey',
      'x264 - core',
      SPS_PREFIX,
    ];
    expect(recording.includes(firstHandshakeRecord)).toBe(true);
    expect(secrets.filter((secret) => recording.includes(secret))).toEqual([]);
  },
);

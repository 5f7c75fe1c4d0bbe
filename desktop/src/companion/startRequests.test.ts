import {
  encodeRecord,
  MAX_IDLE_CONNECTION_COUNT,
  RecordType,
  START_RECORD,
} from '@outboard/protocol';
import fc from 'fast-check';
import { onTestFinished } from 'vitest';

import { connectTcp, listenTcp } from '../network/tcp';
import { startTablet } from '../testing/fixtures';
import { startPairedPeers, startPeers, TestCompanion } from '../testing/TestCompanion';
import { waitUntil } from '../testing/time';
import { listenForStartRequests, START_LIMIT_PER_ADDRESS } from './listenForStartRequests';
import { MAX_ENDED_SESSION_COUNT } from './SessionList';

function requestStart({ computer, tablet }, record) {
  return tablet.requestStart(computer.companion.controlPort, record);
}

async function openConnection(port) {
  const stream = await connectTcp('127.0.0.1', port, 5_000);
  const connection = { stream, isClosed: false };
  stream.setListener({ onData() {}, onClose: () => (connection.isClosed = true) });
  onTestFinished(() => stream.close());
  return connection;
}

it('shows the code for a new tablet', async () => {
  const peers = await startPeers();

  const { handshake } = await requestStart(peers);

  expect((await peers.computer.waitForPhase('pairing')).prompt).toMatchObject({
    pairingCode: handshake.pairingCode,
    needsAnswer: true,
    isStartRequest: true,
  });
});

it('asks, without a code, before it streams to a trusted tablet', async () => {
  const peers = await startPairedPeers();

  const connection = await requestStart(peers);
  const { prompt } = await peers.computer.waitForPhase('pairing');
  await connection.flush();

  expect(prompt).toMatchObject({ pairingCode: null, needsAnswer: true });
  expect(connection.listMessages('accept')).toEqual([]);
});

it('streams in the mode that the user chose at the prompt', async () => {
  const peers = await startPairedPeers();
  const connection = await requestStart(peers);
  await peers.computer.waitForPhase('pairing');

  await peers.computer.executeOnSession('setMode', { mode: 'mirror' });
  await peers.computer.acceptPrompt();

  expect(await connection.waitForAnswer(0)).toMatchObject({ mode: 'mirror' });
});

it('extends without asking onto a tablet that connects automatically', async () => {
  const peers = await startPairedPeers();
  await peers.computer.updateTablet(peers.tablet, { connectsAutomatically: true });

  const connection = await requestStart(peers);

  expect(await connection.waitForAnswer(0)).toMatchObject({ mode: 'extend' });
});

it('warns about an impostor of a tablet that connects automatically', async () => {
  const { computer, tablet } = await startPairedPeers();
  await computer.updateTablet(tablet, { connectsAutomatically: true });

  await requestStart({ computer, tablet: await startTablet(tablet.identity) });

  const { prompt } = await computer.waitForPhase('pairing');
  expect(prompt).toMatchObject({ needsAnswer: true, hasKeyChanged: true });
});

it('refuses another protocol version', async () => {
  const record = { ...START_RECORD, payload: Uint8Array.of(2) };

  await expect(requestStart(await startPeers(), record)).rejects.toMatchObject({
    reason: 'unsupported-version',
  });
});

it('refuses a second request from an address while its first waits for an answer', async () => {
  const peers = await startPeers();
  await requestStart(peers);

  await expect(requestStart(peers)).rejects.toMatchObject({ reason: 'rate-limited' });
});

it('reports abandoned requests, and refuses them past the rate limit', async () => {
  const peers = await startPeers();
  for (let count = 0; count < START_LIMIT_PER_ADDRESS.maxCount; count++) {
    (await requestStart(peers)).drop();
    await peers.computer.waitForEnd();
  }

  await expect(requestStart(peers)).rejects.toMatchObject({ reason: 'rate-limited' });
  expect(peers.computer.state.sessions).toHaveLength(MAX_ENDED_SESSION_COUNT);
});

it('reports a request that ends as "disconnected" before both sides accept', async () => {
  const peers = await startPeers();

  const connection = await requestStart(peers);
  await peers.computer.waitForPhase('pairing');
  connection.end('disconnected');

  await waitUntil(() => peers.computer.session?.status.phase !== 'pairing');
  expect(peers.computer.state.sessions).toMatchObject([{ status: { phase: 'ended' } }]);
});

it('lets a tablet in while idle connections fill the port', async () => {
  const peers = await startPeers();
  for (let count = 0; count < MAX_IDLE_CONNECTION_COUNT + 10; count++) {
    await openConnection(peers.computer.companion.controlPort);
  }

  await requestStart(peers);

  await peers.computer.waitForPhase('pairing');
  expect(peers.computer.state.sessions).toHaveLength(1);
});

it.each([
  ['an HTTP request', Buffer.from('GET / HTTP/1.1\r\n\r\n')],
  ['an oversized record', Uint8Array.of(RecordType.start, 0xff, 0xff, 0xff, 0xff)],
  ['a record that is not a start', Uint8Array.of(RecordType.control, 0, 0, 0, 1, 0)],
])('closes a connection that sends %s, and shows nothing', async (_name, bytes) => {
  const computer = await TestCompanion.start();
  const connection = await openConnection(computer.companion.controlPort);

  connection.stream.write(bytes);

  await waitUntil(() => connection.isClosed);
  expect(computer.state.sessions).toEqual([]);
});

it('lets a tablet in after start requests that continue with random bytes', async () => {
  const peers = await startPeers();
  const payloads = fc.uint8Array({ maxLength: 200, size: 'max' });
  for (const payload of fc.sample(payloads, { seed: 1, numRuns: 8 })) {
    const connection = await openConnection(peers.computer.companion.controlPort);
    connection.stream.write(encodeRecord(START_RECORD));
    connection.stream.write(encodeRecord({ type: RecordType.handshake, payload }));
    await waitUntil(() => connection.isClosed);
    expect(await peers.computer.waitForEnd()).toMatchObject({ reason: 'protocol-error' });
  }

  await requestStart(peers);

  await peers.computer.waitForPhase('pairing');
});

it('closes a connection from an address that fails the subnet rule', async () => {
  const onStart = vi.fn();
  const listener = await listenForStartRequests({
    host: '127.0.0.1',
    port: 0,
    network: { isAddressAllowed: () => false },
    canStart: () => true,
    onStart,
  });
  onTestFinished(() => listener.close());

  const connection = await (await startTablet()).requestStart(listener.port);

  expect(connection).toBeNull();
  expect(onStart).not.toHaveBeenCalled();
});

it('advertises a free port when the preferred one is in use', async () => {
  const occupant = await listenTcp('127.0.0.1', 0, () => undefined);
  onTestFinished(() => void occupant.close());

  const { companion, mdns } = await TestCompanion.start({ controlPort: occupant.port });

  expect(companion.controlPort).not.toBe(occupant.port);
  expect(mdns.advertisements).toMatchObject([{ port: companion.controlPort }]);
});

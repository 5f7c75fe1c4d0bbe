/** The tablet's real stores on loopback sockets, under a fake clock. */
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import {
  encodeRecord,
  generateKeyPair,
  HANDSHAKE_TIMEOUT_MS,
  MAX_IDLE_CONNECTION_COUNT,
  RecordSocket,
  RecordType,
} from '@outboard/protocol';
import fc from 'fast-check';
import { onTestFinished } from 'vitest';

import { createTabletStores } from '@/stores/createTabletStores';

import { connectTcp } from '../../desktop/src/network/tcp';
import { startPeers } from '../../desktop/src/testing/TestCompanion';
import { advanceTime, installFakeClock, waitUntil } from '../../desktop/src/testing/time';
import { FakeConnection } from '../fakes/FakeConnection';
import { FakeVideoDecoder } from '../fakes/FakeVideoDecoder';
import { createNodeServices } from './createNodeServices';
import { LoopbackMdns } from './LoopbackMdns';
import { nodeCryptography } from './nodeCryptography';
import { createUdpSockets } from './udpSockets';

const HOST = '127.0.0.1';
const COMPUTER = createComputerIdentity();

function createComputerIdentity() {
  const keyPair = generateKeyPair(nodeCryptography);
  return { id: nodeCryptography.createUuid(), name: 'Desk', os: 'mac', codecs: ['h264'], keyPair };
}

async function startTablet() {
  const videoDecoder = new FakeVideoDecoder();
  const stores = await createTabletStores(
    createNodeServices({ host: HOST, port: 0, mdns: new LoopbackMdns(), videoDecoder }),
    { width: 320, height: 240 },
  );
  onTestFinished(() => stores.close());
  stores.settings.getState().updateSettings({ preferredTransport: 'tcp' });
  const getState = () => stores.session.getState();
  return {
    videoDecoder,
    getState,
    port: await waitUntil(() => stores.presence.getState().port),
    waitForState: (state) => waitUntil(() => getState().session.state === state),
    waitForEndReason: () => waitUntil(() => getState().lastEnd?.reason),
  };
}

async function connectComputer(port, identity = COMPUTER) {
  const connection = new FakeConnection(identity, createUdpSockets(HOST), {});
  await connection.open(new RecordSocket(await connectTcp(HOST, port, 5_000)));
  return connection;
}

/** Pairs COMPUTER through `port`, with Trust on, and waits for the first decoded frame. */
async function startStream(tablet, port = tablet.port) {
  const connection = await connectComputer(port);
  tablet.getState().acceptPairing(true);
  await tablet.waitForState('streaming');
  return connection;
}

async function startTrustingTablet() {
  const tablet = await startTablet();
  await startStream(tablet);
  tablet.getState().disconnect();
  return tablet;
}

async function openRawSocket(port) {
  const socket = connect(port, HOST).on('error', () => undefined);
  onTestFinished(() => void socket.destroy());
  await once(socket, 'connect');
  return socket.resume();
}

/** Forwards one connection to `tabletPort`. A test can replace `forwardToTablet`. */
async function startProxy(tabletPort) {
  const tabletSocket = await openRawSocket(tabletPort);
  const proxy = { tabletSocket, port: 0, forwardToTablet: (chunk) => tabletSocket.write(chunk) };
  const server = createServer((computerSocket) => {
    computerSocket.on('data', (chunk) => proxy.forwardToTablet(chunk)).on('error', () => undefined);
    tabletSocket.on('close', () => computerSocket.end()).pipe(computerSocket);
  });
  onTestFinished(() => void server.close());
  await once(server.listen(0, HOST), 'listening');
  proxy.port = server.address().port;
  return proxy;
}

beforeEach(() => {
  installFakeClock();
  onTestFinished(() => void vi.useRealTimers());
});

it('admits a trusted computer after connections that send random bytes', async () => {
  const tablet = await startTrustingTablet();
  const randomBytes = fc.uint8Array({ maxLength: 200, size: 'max' });
  const randomRecords = fc
    .record({ type: fc.constantFrom(...Object.values(RecordType)), payload: randomBytes })
    .map(encodeRecord);
  for (const bytes of fc.sample(fc.oneof(randomBytes, randomRecords), { seed: 1, numRuns: 30 })) {
    const socket = (await openRawSocket(tablet.port)).end(bytes);
    await waitUntil(() => socket.closed);
  }

  await connectComputer(tablet.port);

  await tablet.waitForState('streaming');
});

it.each(Object.entries(RecordType))(
  'closes a connection at the header of an oversized %s record',
  async (_name, type) => {
    const socket = await openRawSocket((await startTablet()).port);

    socket.write(Uint8Array.of(type, 0xff, 0xff, 0xff, 0xff));

    await waitUntil(() => socket.closed);
    expect(socket.bytesRead).toBe(0);
  },
);

describe('idle connections', () => {
  it('do not lock out a trusted computer', async () => {
    const tablet = await startTrustingTablet();
    for (let count = 0; count < MAX_IDLE_CONNECTION_COUNT + 10; count++) {
      await openRawSocket(tablet.port);
    }

    const connection = await connectComputer(tablet.port);

    await tablet.waitForState('streaming');
    expect(connection.endReason).toBeNull();
  });

  it('are closed after the handshake timeout, with no session', async () => {
    const tablet = await startTablet();
    const socket = await openRawSocket(tablet.port);

    await waitUntil(() => socket.closed, { stepMs: HANDSHAKE_TIMEOUT_MS });

    expect(tablet.getState()).toMatchObject({ session: { state: 'idle' }, lastEnd: null });
  });
});

it('answers a second computer with "busy", and decodes every frame of the first', async () => {
  const tablet = await startTablet();
  const { stream } = await startStream(tablet);

  const [secondConnection] = await Promise.all([
    connectComputer(tablet.port, createComputerIdentity()),
    advanceTime(250),
  ]);

  expect(secondConnection.endReason).toBe('busy');
  await waitUntil(() => tablet.videoDecoder.decodedFrameCount === stream.sentFrameCounts.tcp);
});

describe('a TCP reset', () => {
  async function resetStream() {
    const tablet = await startTablet();
    const proxy = await startProxy(tablet.port);
    await startStream(tablet, proxy.port);
    proxy.tabletSocket.resetAndDestroy();
    return { tablet, reason: await tablet.waitForEndReason() };
  }

  it('ends the session with "connection-lost"', async () => {
    expect((await resetStream()).reason).toBe('connection-lost');
  });

  it('is followed by a working connection', async () => {
    const { tablet } = await resetStream();

    await connectComputer(tablet.port);

    await tablet.waitForState('streaming');
  });
});

it.each([
  ['replayed', (record) => Buffer.concat([record, record])],
  ['altered', (record) => record.with(-1, record.at(-1) ^ 1)],
])('ends the session on a control record that a proxy %s', async (_name, tamperWithRecord) => {
  const tablet = await startTablet();
  const proxy = await startProxy(tablet.port);
  const connection = await startStream(tablet, proxy.port);
  proxy.forwardToTablet = (chunk) => proxy.tabletSocket.write(tamperWithRecord(chunk));

  connection.send({ type: 'inputState', isEnabled: true });

  expect(await tablet.waitForEndReason()).toBe('protocol-error');
});

it('shows another code than the companion when a relay terminates both handshakes', async () => {
  const tablet = await startTablet();
  const { computer, tablet: relay } = await startPeers();
  await computer.connect(relay);
  const { prompt } = await computer.waitForPhase('pairing');

  const { id, name, os, codecs } = relay.connection.handshake.computer;
  await connectComputer(tablet.port, { id, name, os, codecs, keyPair: relay.identity.keyPair });

  expect(tablet.getState().session.pairing.code).not.toBe(prompt.pairingCode);
});

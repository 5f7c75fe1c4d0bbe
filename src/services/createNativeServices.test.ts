import { flushEvents, native } from './testing/nativeModules';

import { encodeComputerTxt, parseTabletTxt } from '@outboard/protocol';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTabletStores } from '@/stores/createTabletStores';

import { FakeComputer } from '../../dev/fakes/FakeComputer';
import { FakeDiscovery } from '../../dev/fakes/FakeDiscovery';
import { createNativeServices } from './createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const SCREEN_SIZE = { width: 2360, height: 1640 };
/** Spans several datagrams, and several TCP reads. */
const FRAME_BYTES = 20_000;

let stores;
let computer;

async function requestPairing() {
  const connection = computer.connect({ frameByteCount: FRAME_BYTES });
  await jest.advanceTimersByTimeAsync(100);
  return connection;
}

async function startStreaming() {
  const connection = await requestPairing();
  stores.session.getState().acceptPairing(true);
  await jest.advanceTimersByTimeAsync(500);
  return connection;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  stores = await createTabletStores(createNativeServices(), SCREEN_SIZE);
  computer = new FakeComputer({ network: native.network, discovery: new FakeDiscovery() });
  await jest.advanceTimersByTimeAsync(1_000);
});

afterEach(async () => {
  stores.close();
  await flushEvents();
  expect(native.tcp.crashes).toEqual([]);
});

it('advertises the tablet with its decoders and screen size', () => {
  expect(parseTabletTxt(native.zeroconf.publications[0].txt)).toMatchObject({
    name: stores.identity.getState().displayName,
    codecs: ['h264', 'h265'],
    screenSize: SCREEN_SIZE,
  });
});

it('lists a computer that mDNS resolves', () => {
  native.zeroconf.emitScanEvent('Resolved', {
    name: 'outboard-computer',
    addresses: [computer.address],
    port: 27_462,
    txt: encodeComputerTxt(computer.identity),
  });
  expect(stores.presence.getState().computers).toMatchObject([{ id: computer.identity.id }]);
});

it('withdraws the advertisement when the last interface goes down', async () => {
  native.listInterfaces.mockResolvedValue([]);
  for (const listener of native.networkListeners) listener();
  await flushEvents();
  expect(stores.presence.getState().status).toBe('offline');
  expect(native.zeroconf.publications).toEqual([]);
});

it('stores the private key for this device only', () => {
  expect([...native.secureItems.values()]).toMatchObject([
    { options: { keychainAccessible: 'when-unlocked-this-device-only' } },
  ]);
});

it('shows the pairing code that the computer computes', async () => {
  const connection = await requestPairing();
  expect(connection.pairingCode).toMatch(/^\d{6}$/);
  expect(stores.session.getState().session).toMatchObject({
    state: 'pairing',
    pairing: { code: connection.pairingCode },
  });
});

it.each(['rtp', 'tcp'])(
  'pairs and delivers frames over %s to the decoder module',
  async (transport) => {
    stores.settings.getState().updateSettings({ preferredTransport: transport });
    await startStreaming();
    expect(stores.session.getState().session).toMatchObject({
      state: 'streaming',
      stream: { transport },
    });
    expect(native.decoder.stream).toMatchObject({ codec: 'h265', ...SCREEN_SIZE });
    expect(native.decoder.accessUnits[0]).toMatchObject({
      data: new Uint8Array(FRAME_BYTES),
      isKeyframe: true,
    });
  },
);

it('notifies the computer and releases the decoder and sockets on disconnect', async () => {
  const connection = await startStreaming();
  stores.session.getState().disconnect();
  await flushEvents();
  expect(connection.endReason).toBe('disconnected');
  expect(native.decoder.stream).toBeNull();
  expect(native.tcp.openSocketCount).toBe(0);
  expect(native.udp.openIds.size).toBe(0);
});

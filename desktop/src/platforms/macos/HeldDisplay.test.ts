import koffi from 'koffi';

import { HeldDisplay } from './HeldDisplay';
import { createFakeMacos, RETINA } from './testing/createFakeMacos';

const VIRTUAL_ID = 50;
const IPAD = { width: 2360, height: 1640 };

/** Like macOS at its worst, this brings each published mode up at 1x. */
function createDisplay({
  fingerprint = 'f',
  productId = 1,
  initialState = {},
  staysOffline = false,
} = {}) {
  const builtIn = { ...RETINA };
  const virtual = { id: VIRTUAL_ID, x: 1512, y: 0, ...initialState };
  const displays = [builtIn];
  const publishedModes = [];
  const scopes = [];
  const { macos, heap } = createFakeMacos({
    displays,
    methods: {
      displayID: () => VIRTUAL_ID,
      'applySettings:'(_display, address) {
        const settings = heap.objects.get(address);
        const mode = heap.objects.get(heap.getValue(settings['setModes:'])[0]);
        const [width, height, refreshRate] = mode['initWithWidth:height:refreshRate:'];
        publishedModes.push({ width, height, refreshRate, scale: settings['setHiDPI:'] + 1 });
        Object.assign(virtual, { width, height, scale: 1 });
        if (!staysOffline) displays[1] = virtual;
        return true;
      },
    },
    functions: {
      CGDisplayCopyAllDisplayModes() {
        const modes = [{ ...publishedModes.at(-1), scale: 1 }, publishedModes.at(-1)];
        return heap.createObject({
          className: 'CFArray',
          value: modes.map((mode) => heap.wrapValue(mode)),
        });
      },
      CGBeginDisplayConfiguration: (address) => (koffi.encode(address, 'void *', 1n), 0),
      CGConfigureDisplayWithDisplayMode: (_configuration, _id, mode) => (
        Object.assign(virtual, heap.getValue(mode)),
        0
      ),
      CGConfigureDisplayMirrorOfDisplay(_configuration, id, mirroredId) {
        displays.find((display) => display.id === id).mirroredId = mirroredId;
        return 0;
      },
      CGCompleteDisplayConfiguration: (_configuration, scope) => (scopes.push(scope), 0),
    },
  });
  const display = new HeldDisplay(macos, { fingerprint, productId, name: 'iPad', size: IPAD });

  async function setSize(size) {
    const result = display.setSize(size);
    await Promise.allSettled([result, vi.advanceTimersByTimeAsync(6_000)]);
    return result;
  }
  const descriptor = heap.findInstances('CGVirtualDisplayDescriptor')[0];
  return { setSize, heap, descriptor, builtIn, virtual, publishedModes, scopes };
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

test("describes the display with the tablet's name and room for both orientations", () => {
  const { descriptor, heap } = createDisplay();

  expect(heap.getValue(descriptor['setName:'])).toBe('iPad');
  expect(descriptor).toMatchObject({
    'setVendorID:': 0x4f42,
    'setMaxPixelsWide:': 8192,
    'setMaxPixelsHigh:': 8192,
    'setSizeInMillimeters:': { width: 180, height: 135 },
  });
});

test('derives the serial number from the fingerprint', () => {
  const getSerial = (fingerprint) => createDisplay({ fingerprint }).descriptor['setSerialNum:'];

  expect(getSerial('a')).toBe(getSerial('a'));
  expect(getSerial('a')).not.toBe(getSerial('b'));
});

test('changes both the product and the serial number with productId', () => {
  const [first, second] = [1, 2].map((productId) => createDisplay({ productId }).descriptor);

  expect(second['setProductID:']).toBe(2);
  expect(second['setSerialNum:']).not.toBe(first['setSerialNum:']);
});

test.each([
  [IPAD, { width: 1180, height: 820, scale: 2 }],
  [
    { width: 1488, height: 2266 },
    { width: 744, height: 1133, scale: 2 },
  ],
  [
    { width: 1180, height: 820 },
    { width: 1180, height: 820, scale: 1 },
  ],
  [
    { width: 1340, height: 800 },
    { width: 1340, height: 800, scale: 1 },
  ],
])('runs %o pixels as %o', async (size, expectedMode) => {
  const { setSize, virtual } = createDisplay();

  await setSize(size);

  expect(virtual).toMatchObject(expectedMode);
});

test('brings a large display online in a smaller mode first', async () => {
  const { setSize, publishedModes } = createDisplay();

  await setSize({ width: 2732, height: 2048 });

  expect(publishedModes).toEqual([
    { width: 1200, height: 900, refreshRate: 60, scale: 2 },
    { width: 1366, height: 1024, refreshRate: 60, scale: 2 },
  ]);
});

test('rotates the same display object', async () => {
  const { setSize, virtual, heap } = createDisplay();
  await setSize(IPAD);

  await setSize({ width: 1640, height: 2360 });

  expect(virtual).toMatchObject({ width: 820, height: 1180, scale: 2 });
  expect(heap.listLiveClassNames()).toEqual(['CGVirtualDisplay']);
});

test('stops mirroring the main display, for the session', async () => {
  const { setSize, virtual, scopes } = createDisplay({ initialState: { mirroredId: RETINA.id } });

  await setSize(IPAD);

  expect([virtual.mirroredId, scopes[0]]).toEqual([0, 1]);
});

test('stops another display from mirroring it', async () => {
  const { setSize, builtIn } = createDisplay();
  builtIn.mirroredId = VIRTUAL_ID;

  await setSize(IPAD);

  expect(builtIn.mirroredId).toBe(0);
});

test('leaves a mode that the user chooses later', async () => {
  const { setSize, virtual } = createDisplay();
  await setSize(IPAD);

  virtual.scale = 1;
  await vi.advanceTimersByTimeAsync(1_000);

  expect(virtual.scale).toBe(1);
});

test('reports a display that never comes online', async () => {
  await expect(createDisplay({ staysOffline: true }).setSize(IPAD)).rejects.toMatchObject({
    problem: 'virtual-display-unsupported',
  });
});

test('refuses a display that shares its unit number', async () => {
  const { setSize } = createDisplay({ initialState: { unitNumber: RETINA.id } });

  await expect(setSize(IPAD)).rejects.toThrow('Disconnect the other tablets');
});

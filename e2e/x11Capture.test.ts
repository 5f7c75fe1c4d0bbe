import { readdir, readFile } from 'node:fs/promises';

import { setMonitor } from '../dev/harness/x11Queries';
import { POLL_OPTIONS, setUpPlatform, setUpServer, setUpWindow } from './x11Fixtures';

const SCREEN_SIZE = { width: 2000, height: 800 };
/** Its odd width and its origin expose mistakes in strides and offsets. */
const MONITOR = { name: 'side', bounds: { x: 601, y: 30, width: 1365, height: 767 } };
const BACKGROUND = 0x204060;
const ORANGE = 0xff8000;

let server;
let platform;
let display;
let window;

beforeEach(async () => {
  server = await setUpServer({ size: SCREEN_SIZE });
  await setMonitor(server, MONITOR);
  window = setUpWindow(server, MONITOR.bounds, { backgroundColor: BACKGROUND });
  platform = setUpPlatform(server);
  platform.input.movePointer({ x: 0, y: 0 });
  display = (await platform.listDisplays()).find(({ id }) => id === MONITOR.name);
});

/** Opens a capture that reads each change, as the video pipeline does. */
async function startReading() {
  const reader = { latest: undefined, onError: vi.fn() };
  const capture = await platform.openCapture(display, {
    fps: 60,
    // A failed read also reaches onError.
    onChange: async () => (reader.latest = await capture.readFrame().catch(() => reader.latest)),
    onError: reader.onError,
  });
  onTestFinished(() => capture.close());
  await expect.poll(() => reader.latest, POLL_OPTIONS).toBeDefined();

  reader.getColor = (x, y) => {
    const { frame } = reader.latest;
    return frame.data[0].readUIntLE(y * frame.linesize[0] + x * 4, 3);
  };
  /** The colours of a square around a point, where a cursor would be. */
  reader.listColorsAround = (x, y) =>
    Array.from({ length: 256 }, (_, index) =>
      reader.getColor(x - 8 + (index % 16), y - 8 + Math.floor(index / 16)),
    );
  reader.hasCursorAt = (x, y) =>
    reader.listColorsAround(x, y).some((color) => color !== BACKGROUND);
  reader.close = () => capture.close();
  return reader;
}

it('lists the bounds of a RandR monitor', () => {
  expect(display).toMatchObject({
    bounds: MONITOR.bounds,
    pixelSize: { width: 1365, height: 767 },
  });
});

it('captures every pixel of the monitor', async () => {
  const source = new Uint32Array(window.pixels.buffer);
  source.forEach((_, index) => (source[index] = index));
  window.present();
  const { latest } = await startReading();
  expect(latest.frame.toBuffer().equals(window.pixels)).toBe(true);
});

it('reads only the rows of a change', async () => {
  const reader = await startReading();
  window.fillArea({ x: 100, y: 200, width: 30, height: 20 }, ORANGE);
  await expect.poll(() => reader.getColor(100, 200), POLL_OPTIONS).toBe(ORANGE);
  await expect
    .poll(() => reader.latest.changedRegion, POLL_OPTIONS)
    .toEqual({ x: 0, y: 200, width: 1365, height: 20 });
});

it('ends on the last of many changes to one area', async () => {
  const reader = await startReading();
  for (let color = 1; color <= 300; color++) {
    window.fillArea({ x: 0, y: 0, width: 200, height: 200 }, color);
    await new Promise(setImmediate);
  }
  await expect.poll(() => reader.getColor(199, 199), POLL_OPTIONS).toBe(300);
});

it('serves more captures at once than the thread pool has threads', async () => {
  const readers = await Promise.all(Array.from({ length: 6 }, startReading));
  window.fillArea({ x: 0, y: 0, width: 10, height: 10 }, ORANGE);
  await expect
    .poll(() => readers.map((reader) => reader.getColor(5, 5)), POLL_OPTIONS)
    .toEqual(Array(6).fill(ORANGE));
});

describe('the cursor', () => {
  const toScreen = (x, y) => ({ x: MONITOR.bounds.x + x, y: MONITOR.bounds.y + y });

  it('follows the pointer and leaves no trace', async () => {
    const reader = await startReading();
    platform.input.movePointer(toScreen(100, 100));
    await expect.poll(() => reader.hasCursorAt(100, 100), POLL_OPTIONS).toBe(true);
    platform.input.movePointer(toScreen(400, 300));
    await expect
      .poll(() => [reader.hasCursorAt(100, 100), reader.hasCursorAt(400, 300)], POLL_OPTIONS)
      .toEqual([false, true]);
  });

  it('follows a warp by another program', async () => {
    const reader = await startReading();
    const { x, y } = toScreen(100, 100);
    await server.runClient('xdotool', 'mousemove', String(x), String(y));
    await expect.poll(() => reader.hasCursorAt(100, 100), POLL_OPTIONS).toBe(true);
  });

  it('shows a new shape', async () => {
    platform.input.movePointer(toScreen(100, 100));
    const reader = await startReading();
    const previousColors = reader.listColorsAround(100, 100);
    await server.runClient('xsetroot', '-cursor_name', 'watch');
    await expect
      .poll(() => reader.listColorsAround(100, 100), POLL_OPTIONS)
      .not.toEqual(previousColors);
  });
});

describe('faults', () => {
  it('reports a removed monitor', async () => {
    const { onError } = await startReading();
    await server.runClient('xrandr', '--delmonitor', MONITOR.name);
    await expect
      .poll(() => onError.mock.calls, POLL_OPTIONS)
      .toEqual([[new Error('Display "side" was removed')]]);
  });

  it('refuses to open a removed monitor', async () => {
    await server.runClient('xrandr', '--delmonitor', MONITOR.name);
    await expect(startReading()).rejects.toThrow('Display "side" was removed');
  });

  it('turns an X protocol error into a rejection', async () => {
    await setMonitor(server, { name: 'outside', bounds: { ...MONITOR.bounds, x: 1900 } });
    const outside = (await platform.listDisplays()).find(({ id }) => id === 'outside');
    const capture = await platform.openCapture(outside, { fps: 60, onChange() {}, onError() {} });
    onTestFinished(() => capture.close());
    await expect(capture.readFrame()).rejects.toThrow('XShmGetImage failed');
  });

  it('reports the exit of the X server', async () => {
    const { onError } = await startReading();
    await server.stop();
    await expect
      .poll(() => onError.mock.calls, POLL_OPTIONS)
      .toMatchObject([[{ problem: 'no-display-server' }]]);
    expect(await platform.listProblems()).toEqual(['no-display-server']);
  });

  it('closes after the X server dies during a read', async () => {
    const capture = await platform.openCapture(display, { fps: 60, onChange() {}, onError() {} });
    server.process.kill('SIGSTOP');
    const read = capture.readFrame();
    server.process.kill('SIGKILL');
    await expect(read).rejects.toMatchObject({ problem: 'no-display-server' });
    await expect(capture.close()).resolves.toBeUndefined();
  });

  it('leaks no socket or shared memory', async () => {
    const countResources = async () => ({
      descriptorCount: (await readdir('/proc/self/fd')).length,
      segmentCount: (await readFile('/proc/self/maps', 'utf8')).split('/SYSV').length,
    });
    const before = await countResources();
    for (let count = 0; count < 20; count++) await (await startReading()).close();
    expect(await countResources()).toEqual(before);
  });
});

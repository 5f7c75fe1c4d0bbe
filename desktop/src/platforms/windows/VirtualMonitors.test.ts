import { createDriverMonitor, createFakeWindows, LAPTOP } from './testing/createFakeWindows';
import { VirtualMonitors } from './VirtualMonitors';

const LAPTOP_BOUNDS = { x: 0, y: 0, width: 1920, height: 1080 };
const LANDSCAPE = { width: 2360, height: 1640 };
const PORTRAIT = { width: 1640, height: 2360 };

function createMonitors(...driverMonitors) {
  const laptop = { ...LAPTOP, bounds: LAPTOP_BOUNDS };
  const windows = createFakeWindows([laptop, ...driverMonitors]);
  return { ...windows, laptop, monitors: new VirtualMonitors(windows.win32) };
}

test('attaches a new monitor right of the desktop, at 60 Hz, and saves that', () => {
  const { monitors, configCalls } = createMonitors(createDriverMonitor(20));

  monitors.attachMonitor('tablet', LANDSCAPE);

  expect(configCalls.at(-1)).toMatchObject({
    flags: 0x80 | 0x20 | 0x400 | 0x200,
    paths: [
      { targetInfo: { id: LAPTOP.id }, flags: 1 },
      {
        sourceInfo: { id: 0, modeInfoIdx: 1 },
        targetInfo: {
          id: 20,
          modeInfoIdx: 0xffffffff,
          refreshRate: { Numerator: 60, Denominator: 1 },
        },
        flags: 1,
      },
    ],
    modes: [
      { unionRemainder: Uint32Array.of(1, 2, 3, 4, 5, 6, 7) },
      { infoType: 1, sourceMode: { ...LANDSCAPE, pixelFormat: 4, position: { x: 1920, y: 0 } } },
    ],
  });
});

test('restores the arrangement that Windows has saved', () => {
  const savedBounds = { x: -2360, y: 0, ...LANDSCAPE };
  const { monitors, configCalls } = createMonitors(createDriverMonitor(20, { savedBounds }));

  monitors.attachMonitor('tablet', LANDSCAPE);

  const withoutMode = {
    sourceInfo: { modeInfoIdx: 0xffffffff },
    targetInfo: { modeInfoIdx: 0xffffffff },
  };
  expect(configCalls).toMatchObject([
    { flags: 0x80 | 0x10 | 0x2000, paths: [withoutMode, withoutMode], modes: [] },
  ]);
});

test('takes over the monitor that a fresh installation leaves attached', () => {
  const monitor = createDriverMonitor(20, {
    sourceId: 0,
    bounds: { x: 1920, y: 0, width: 800, height: 600 },
  });

  createMonitors(monitor).monitors.attachMonitor('tablet', LANDSCAPE);

  expect(monitor.bounds).toEqual({ x: 1920, y: 0, ...LANDSCAPE });
});

test('keeps the edge that faces the primary display when a monitor rotates', () => {
  const monitor = createDriverMonitor(20, { savedBounds: { x: -2360, y: 0, ...LANDSCAPE } });
  const { monitors } = createMonitors(monitor);

  monitors.resizeMonitor(monitors.attachMonitor('tablet', LANDSCAPE), PORTRAIT);

  expect(monitor.bounds).toEqual({ x: -1640, y: 0, ...PORTRAIT });
});

test('gives two tablets separate monitors and sources', () => {
  const driverMonitors = [createDriverMonitor(20), createDriverMonitor(21)];
  const { monitors } = createMonitors(...driverMonitors);

  monitors.attachMonitor('first', LANDSCAPE);
  monitors.attachMonitor('second', LANDSCAPE);

  expect(driverMonitors.map(({ sourceId }) => sourceId).sort()).toEqual([0, 1]);
});

test('chooses the monitor by fingerprint, whatever the order of arrival', () => {
  function attachInOrder(fingerprints) {
    const { monitors } = createMonitors(createDriverMonitor(20), createDriverMonitor(21));
    return Object.fromEntries(
      fingerprints.map((name) => [name, monitors.attachMonitor(name, LANDSCAPE)]),
    );
  }

  expect(attachInOrder(['a', 'c'])).toEqual(attachInOrder(['c', 'a']));
});

test('needs setup when every monitor is in use', () => {
  const { monitors } = createMonitors(createDriverMonitor(20));
  monitors.attachMonitor('first', LANDSCAPE);

  expect(() => monitors.attachMonitor('second', LANDSCAPE)).toThrow(
    expect.objectContaining({ problem: 'display-driver-needs-setup' }),
  );
});

test('needs setup, and leaves nothing attached, when the driver lacks the mode', () => {
  const monitor = createDriverMonitor(20, { onlySize: { width: 800, height: 600 } });

  expect(() => createMonitors(monitor).monitors.attachMonitor('tablet', LANDSCAPE)).toThrow(
    expect.objectContaining({ problem: 'display-driver-needs-setup' }),
  );
  expect(monitor.bounds).toBeUndefined();
});

test('detaches its own monitors and no others', () => {
  const monitor = createDriverMonitor(20);
  const { monitors, laptop } = createMonitors(monitor);
  monitors.attachMonitor('tablet', LANDSCAPE);

  monitors.detachAllMonitors();

  expect([laptop.bounds, monitor.bounds]).toEqual([LAPTOP_BOUNDS, undefined]);
});

test('detaches a monitor that was released on the lock screen, after the unlock', () => {
  const monitor = createDriverMonitor(20);
  const { monitors, session } = createMonitors(monitor);
  const id = monitors.attachMonitor('tablet', LANDSCAPE);
  session.isLocked = true;
  monitors.detachMonitor(id);

  session.isLocked = false;
  monitors.detachReleasedMonitors();

  expect(monitor.bounds).toBeUndefined();
});

test('keeps a released monitor that a tablet has attached again', () => {
  const monitor = createDriverMonitor(20);
  const { monitors, session } = createMonitors(monitor);
  const id = monitors.attachMonitor('tablet', LANDSCAPE);
  session.isLocked = true;
  monitors.detachMonitor(id);
  session.isLocked = false;
  monitors.attachMonitor('tablet', LANDSCAPE);

  monitors.detachReleasedMonitors();

  expect(monitor.bounds).toBeDefined();
});

test('leaves the only active display attached', () => {
  const monitor = createDriverMonitor(20);
  const { monitors, laptop } = createMonitors(monitor);
  const id = monitors.attachMonitor('tablet', LANDSCAPE);
  laptop.bounds = undefined;

  monitors.detachMonitor(id);

  expect(monitor.bounds).toBeDefined();
});

test('scales a dense tablet to 200%', () => {
  const scaleRange = { minimum: -1, current: 0, maximum: 5 };
  const { monitors, scaleCalls } = createMonitors(createDriverMonitor(20, { scaleRange }));

  monitors.attachMonitor('tablet', LANDSCAPE);

  expect(scaleCalls).toEqual([
    { header: { type: -4, size: 24, adapterId: { LowPart: 2, HighPart: 0 }, id: 0 }, current: 3 },
  ]);
});

test('leaves a scale that the user has chosen', () => {
  const scaleRange = { minimum: -1, current: 1, maximum: 5 };
  const { monitors, scaleCalls } = createMonitors(createDriverMonitor(20, { scaleRange }));

  monitors.attachMonitor('tablet', LANDSCAPE);

  expect(scaleCalls).toEqual([]);
});

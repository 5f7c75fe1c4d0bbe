import { startDummyXorgServer } from '../dev/harness/x11DummyServer';
import { startEventRecorder } from '../dev/harness/x11EventRecorder';
import { getWindowBounds, listMonitors, moveWindow, setMonitor } from '../dev/harness/x11Queries';
import { launchSession, POLL_OPTIONS, setUpServer, setUpSession, setUpWindow } from './x11Fixtures';

const SCREEN_SIZE = { width: 2400, height: 1400 };
const LANDSCAPE = { width: 960, height: 600 };
const PORTRAIT = { width: 600, height: 960 };
const WINDOW_BOUNDS = { x: 0, y: 0, width: 300, height: 200 };
const ORANGE = 0xff8000;
const BLUE = 0x2060c0;

let server;

/** Returns the bounds of the virtual monitor that has `size`. */
async function getVirtualBounds({ width, height }) {
  const monitors = await listMonitors(server);
  return monitors.find(
    ({ name, bounds }) =>
      name.startsWith('Outboard-') && bounds.width === width && bounds.height === height,
  )?.bounds;
}

/** Opens a window of `color` whose frame is at 100,100 of `monitorBounds`. */
async function showWindow(monitorBounds, color) {
  const window = setUpWindow(server, WINDOW_BOUNDS, { isManaged: true, backgroundColor: color });
  await moveWindow(server, window.id, { x: monitorBounds.x + 100, y: monitorBounds.y + 100 });
  return window;
}

describe('under Openbox', () => {
  beforeEach(async () => {
    server = await setUpServer({ size: SCREEN_SIZE, hasWindowManager: true });
  });

  it("maximises a window to a new monitor of the tablet's size", async () => {
    await setUpSession(server, 'extend', LANDSCAPE);
    const monitor = await getVirtualBounds(LANDSCAPE);
    const window = await showWindow(monitor, ORANGE);
    const { x, y } = await getWindowBounds(server, window.id);
    const titleBar = [String(x + 100), String(y - 10)];
    await server.runClient(
      'xdotool',
      'mousemove',
      ...titleBar,
      'click',
      '--repeat',
      '2',
      '--delay',
      '0',
      '1',
    );
    await expect
      .poll(() => getWindowBounds(server, window.id), POLL_OPTIONS)
      .toMatchObject({ x: monitor.x, width: LANDSCAPE.width });
  });

  it('shows a window that is moved onto the monitor', async () => {
    const session = await setUpSession(server, 'extend', LANDSCAPE);
    await showWindow(await getVirtualBounds(LANDSCAPE), ORANGE);
    await session.waitForColor({ x: 250, y: 220 }, ORANGE);
  });

  it('moves a window with a drag from the tablet', async () => {
    const { tablet } = await setUpSession(server, 'extend', LANDSCAPE);
    const monitor = await getVirtualBounds(LANDSCAPE);
    const window = await showWindow(monitor, ORANGE);
    const start = await getWindowBounds(server, window.id);
    const titleBar = { x: start.x - monitor.x + 100, y: start.y - monitor.y - 10 };
    tablet.sendCommands(
      { type: 'pointerMove', x: titleBar.x / LANDSCAPE.width, y: titleBar.y / LANDSCAPE.height },
      { type: 'pointerButton', button: 'left', isPressed: true },
      { type: 'pointerMoveBy', dx: 100, dy: 50 },
    );
    // Openbox takes over the pointer at the first move, and follows the later ones.
    await expect
      .poll(async () => {
        tablet.sendCommands({ type: 'pointerMoveBy', dx: 1, dy: 1 });
        const { x, y } = await getWindowBounds(server, window.id);
        return x > start.x + 100 && y > start.y + 50;
      }, POLL_OPTIONS)
      .toBe(true);
  });

  it.each([
    ['the tablet disconnects', ({ tablet }) => tablet.sendCommands({ type: 'disconnect' })],
    ['the companion is interrupted', ({ companion }) => companion.stop('SIGINT')],
    ['the companion is killed', ({ companion }) => companion.stop('SIGKILL')],
  ])('restores the monitors when %s', async (_, endSession) => {
    const monitors = await listMonitors(server);
    const session = await setUpSession(server, 'extend', LANDSCAPE);
    expect(await listMonitors(server)).toHaveLength(2);
    await endSession(session);
    await expect.poll(() => listMonitors(server), POLL_OPTIONS).toEqual(monitors);
  });

  it('follows a rotation within the session', async () => {
    const session = await setUpSession(server, 'extend', LANDSCAPE);
    session.tablet.sendCommands({ type: 'resize', ...PORTRAIT });
    await session.tablet.waitForState('streaming', PORTRAIT);
    setUpWindow(server, await getVirtualBounds(PORTRAIT), { backgroundColor: BLUE });
    await session.waitForColor({ x: 590, y: 950 }, BLUE);
    expect(session.tablet.stateLines.map(({ state }) => state)).not.toContain('ended');
  });

  it('delivers text and a shortcut to the focused window', async () => {
    const { tablet } = await setUpSession(server, 'extend', LANDSCAPE);
    const recorder = await startEventRecorder(server, WINDOW_BOUNDS);
    tablet.sendCommands({ type: 'text', text: 'Grüße 你好' });
    await expect.poll(recorder.getTypedText, POLL_OPTIONS).toBe('Grüße 你好');
    tablet.sendCommands(
      { type: 'key', key: 'control', isPressed: true },
      { type: 'key', key: 's', isPressed: true },
      { type: 'key', key: 's', isPressed: false },
      { type: 'key', key: 'control', isPressed: false },
    );
    await expect
      .poll(recorder.getKeyEvents, POLL_OPTIONS)
      .toContainEqual(
        expect.objectContaining({ keysym: 's', isPressed: true, modifiers: ['control'] }),
      );
  });

  it('shows each of two tablets its own monitor', async () => {
    const first = await setUpSession(server, 'extend', LANDSCAPE);
    const second = await setUpSession(server, 'extend', PORTRAIT);
    await showWindow(await getVirtualBounds(LANDSCAPE), ORANGE);
    await showWindow(await getVirtualBounds(PORTRAIT), BLUE);
    await first.waitForColor({ x: 250, y: 220 }, ORANGE);
    await second.waitForColor({ x: 250, y: 220 }, BLUE);
  });
});

it('delivers a direct tap to each corner of the monitor', async () => {
  server = await setUpServer({ size: SCREEN_SIZE });
  const recorder = await startEventRecorder(server, { x: 0, y: 0, ...SCREEN_SIZE });
  const { tablet } = await setUpSession(server, 'extend', LANDSCAPE);
  const monitor = await getVirtualBounds(LANDSCAPE);
  const corners = [
    [0, 0],
    [1, 0],
    [0, 1],
    [1, 1],
  ];
  for (const [x, y] of corners) tablet.sendTap(x, y);

  const listPressPositions = () =>
    recorder.getButtonEvents().flatMap(({ isPressed, position }) => (isPressed ? position : []));
  await expect.poll(listPressPositions, POLL_OPTIONS).toEqual(
    corners.map(([x, y]) => ({
      x: monitor.x + x * (monitor.width - 1),
      y: monitor.y + y * (monitor.height - 1),
    })),
  );
});

it('disables the real output of a companion that is killed', async () => {
  server = await startDummyXorgServer({ width: 1024, height: 768 });
  onTestFinished(() => server.stop());
  const { companion } = await setUpSession(server, 'extend', LANDSCAPE);
  expect(await server.runClient('xrandr')).toContain('960x600+1024+0');
  await companion.stop('SIGKILL');
  await expect.poll(() => server.runClient('xrandr'), POLL_OPTIONS).toContain('current 1024 x 768');
});

it('fails, and does not mirror, when the screen has no room', async () => {
  server = await setUpServer({ size: LANDSCAPE });
  const { companion, tablet } = await launchSession(server, 'extend', LANDSCAPE);
  expect(await companion.exit).not.toBe(0);
  expect(companion.output).toContain('no room for another display');
  expect(tablet.stateLines.map(({ state }) => state)).not.toContain('streaming');
});

it('ends the session when the mirrored display is removed', async () => {
  server = await setUpServer({ size: SCREEN_SIZE });
  await setMonitor(server, { name: 'projector', bounds: { x: 0, y: 0, ...LANDSCAPE } });
  const { tablet } = await setUpSession(server, 'mirror', LANDSCAPE, ['--display', 'projector']);
  await server.runClient('xrandr', '--delmonitor', 'projector');
  expect(await tablet.waitForState('ended')).toMatchObject({ endReason: 'display-removed' });
});

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createCanvas, loadImage } from '@napi-rs/canvas';

import { ScriptProcess } from '../dev/harness/ScriptProcess';
import { startEventRecorder } from '../dev/harness/x11EventRecorder';
import { getPointerPosition } from '../dev/harness/x11Queries';
import { setUpConnect, setUpDirectory, setUpTablet } from './fixtures';
import { POLL_OPTIONS, setUpServer, setUpWindow } from './x11Fixtures';

const SCREEN = { x: 0, y: 0, width: 1280, height: 800 };
const TILE_SIZE = 160;
const TILE_COLORS = [
  0xffffff, 0xffff00, 0x00ffff, 0x00ff00, 0xff00ff, 0xff0000, 0x0000ff, 0x000000, 0x404040,
  0x808080, 0xc0c0c0,
];

let server;

beforeEach(async () => {
  server = await setUpServer({ size: SCREEN });
});

/** Runs both commands through npm, as their users do. */
async function runCommands(tabletArgs, connectOptions = {}) {
  const tablet = await setUpTablet(tabletArgs, { usesNpm: true });
  return { tablet, companion: await runConnect(tablet.port, connectOptions) };
}

function runConnect(port, options) {
  return setUpConnect({
    address: `127.0.0.1:${port}`,
    environment: server.environment,
    usesNpm: true,
    ...options,
  });
}

function drawTiles() {
  const window = setUpWindow(server, SCREEN);
  const tiles = [];
  for (let y = 0; y < SCREEN.height; y += TILE_SIZE) {
    for (let x = 0; x < SCREEN.width; x += TILE_SIZE) {
      const color = TILE_COLORS[tiles.length % TILE_COLORS.length];
      window.fillArea({ x, y, width: TILE_SIZE, height: TILE_SIZE }, color);
      tiles.push({ x, y, color });
    }
  }
  return tiles;
}

/** Returns the largest difference in any channel between a tile's colour and the snapshot. */
async function getLargestColorError(snapshotPath, tiles) {
  const context = createCanvas(SCREEN.width, SCREEN.height).getContext('2d');
  context.drawImage(await loadImage(await readFile(snapshotPath)), 0, 0);
  const errors = tiles.flatMap(({ x, y, color }) => {
    const [red, green, blue] = context.getImageData(
      x + TILE_SIZE / 2,
      y + TILE_SIZE / 4,
      1,
      1,
    ).data;
    return [red - (color >> 16), green - ((color >> 8) & 0xff), blue - (color & 0xff)].map(
      Math.abs,
    );
  });
  return Math.max(...errors);
}

describe.each(['rtp', 'tcp'])('over %s', (transport) => {
  const tabletArgs = ['--auto-accept', '--transport', transport];

  it('the tablet reports the negotiated stream', async () => {
    const { tablet } = await runCommands(tabletArgs);
    expect(await tablet.waitForState('streaming')).toMatchObject({
      mode: 'mirror',
      codec: 'h264',
      transport,
      width: 1280,
      height: 800,
      targetFps: 60,
    });
  });

  it('the decoded picture matches what was drawn', async () => {
    const snapshotPath = join(await setUpDirectory(), 'snapshot.png');
    const { tablet } = await runCommands([...tabletArgs, '--snapshot-path', snapshotPath]);
    await tablet.waitForState('streaming');
    const tiles = drawTiles();
    await expect
      .poll(() => getLargestColorError(snapshotPath, tiles), POLL_OPTIONS)
      .toBeLessThanOrEqual(3);
  });

  it('a centre tap clicks at the centre', async () => {
    const recorder = await startEventRecorder(server, SCREEN);
    await server.runClient('xdotool', 'mousemove', '10', '10');
    const { tablet } = await runCommands(tabletArgs);
    await tablet.waitForState('streaming');
    tablet.sendTap(0.5, 0.5);
    await expect.poll(recorder.getButtonEvents, POLL_OPTIONS).toEqual([
      { button: 1, isPressed: true, position: { x: 640, y: 400 } },
      { button: 1, isPressed: false, position: { x: 640, y: 400 } },
    ]);
  });

  it('a still screen stays in streaming', async () => {
    const { tablet } = await runCommands(tabletArgs);
    await expect.poll(() => tablet.statsSamples.length, POLL_OPTIONS).toBeGreaterThan(5);
    expect(tablet.stateLines.map(({ state }) => state)).toEqual([
      'idle',
      'pairing',
      'negotiating',
      'streaming',
    ]);
  });
});

describe('pairing', () => {
  it('shows the same code on both sides', async () => {
    const { tablet, companion } = await runCommands(['--auto-accept'], { answer: null });
    const { pairingCode } = await tablet.waitForState('pairing');
    expect((await companion.waitForOutput(/code.*: (\d{6})/))[1]).toBe(pairingCode);
  });

  it('is declined by a tablet without --auto-accept', async () => {
    const { companion } = await runCommands([]);
    expect([await companion.exit, companion.stderr]).toEqual([
      1,
      expect.stringContaining('declined'),
    ]);
  });

  it('is declined by "n" on the computer', async () => {
    const { tablet } = await runCommands(['--auto-accept'], { answer: 'n' });
    expect(await tablet.waitForState('idle')).toMatchObject({ endReason: 'declined' });
  });

  it('is remembered by both sides across a restart', async () => {
    const tabletArgs = ['--data-directory', await setUpDirectory()];
    const dataDirectory = await setUpDirectory();
    const first = await runCommands([...tabletArgs, '--auto-accept'], { dataDirectory });
    await first.tablet.waitForState('streaming');
    await first.companion.stop();
    await first.tablet.stop();

    const { tablet, companion } = await runCommands(tabletArgs, { dataDirectory, answer: null });
    await tablet.waitForState('streaming');
    expect(companion.output).not.toContain('code');
  });
});

describe('view only', () => {
  it('is reported to the tablet, and a tap moves nothing', async () => {
    await server.runClient('xdotool', 'mousemove', '10', '10');
    const { tablet } = await runCommands(['--auto-accept'], { extraArgs: ['--view-only'] });
    await tablet.waitForState('streaming', { isInputEnabled: false });
    tablet.sendTap(0.5, 0.5);
    await expect.poll(() => tablet.statsSamples.length, POLL_OPTIONS).toBeGreaterThan(1);
    expect(await getPointerPosition(server)).toEqual({ x: 10, y: 10 });
  });
});

describe('failures', () => {
  it('connect exits non-zero, with the reason, when nothing listens', async () => {
    const tablet = await setUpTablet([]);
    await tablet.stop();
    const companion = await runConnect(tablet.port);
    expect([await companion.exit, companion.stderr]).toEqual([
      1,
      expect.stringContaining('did not answer'),
    ]);
  });

  it('a second computer gets "busy"', async () => {
    const { tablet } = await runCommands(['--auto-accept']);
    await tablet.waitForState('streaming');
    const secondCompanion = await runConnect(tablet.port);
    expect([await secondCompanion.exit, secondCompanion.stderr]).toEqual([
      1,
      expect.stringContaining('busy'),
    ]);
  });

  it('the tablet exits non-zero when its port is in use', async () => {
    const { port } = await setUpTablet([]);
    const secondTablet = new ScriptProcess('tablet', ['--port', String(port)], { usesNpm: true });
    expect([await secondTablet.exit, secondTablet.stderr]).toEqual([
      1,
      expect.stringContaining('in use'),
    ]);
  });
});

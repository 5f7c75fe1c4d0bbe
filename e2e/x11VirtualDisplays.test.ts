import { startDummyXorgServer } from '../dev/harness/x11DummyServer';
import {
  getPointerPosition,
  getScreenSize,
  listMonitors,
  setMonitor,
} from '../dev/harness/x11Queries';
import { POLL_OPTIONS, setUpPlatform, setUpServer } from './x11Fixtures';

const LARGE_SCREEN_SIZE = { width: 4000, height: 1600 };
const COMPUTER_SIZE = { width: 1024, height: 768 };
const LANDSCAPE = { width: 1340, height: 800 };
const PORTRAIT = { width: 800, height: 1340 };
const FIRST_TABLET = { fingerprint: 'a'.repeat(64), name: 'First', size: LANDSCAPE };
const SECOND_TABLET = { fingerprint: 'b'.repeat(64), name: 'Second', size: PORTRAIT };

async function setUpDummyXorg() {
  const server = await startDummyXorgServer(COMPUTER_SIZE);
  onTestFinished(() => server.stop());
  return server;
}

async function setUpXvfbWithSmallMonitor() {
  const server = await setUpServer({ size: LARGE_SCREEN_SIZE });
  await setMonitor(server, { name: '*main', bounds: { x: 0, y: 0, ...COMPUTER_SIZE } }, 'screen');
  return server;
}

describe.each([
  ['Xorg with spare outputs', setUpDummyXorg],
  ['Xvfb with a small monitor', setUpXvfbWithSmallMonitor],
  ['a plain Xvfb', () => setUpServer({ size: LARGE_SCREEN_SIZE })],
])('on %s', (_, setUpX11) => {
  let server;
  let platform;

  beforeEach(async () => {
    server = await setUpX11();
    platform = setUpPlatform(server);
  });

  const getBounds = async ({ displayId }) =>
    (await listMonitors(server)).find(({ name }) => name === displayId)?.bounds;
  const getLayout = async () => [await listMonitors(server), await getScreenSize(server)];

  it("adds a monitor of each tablet's size", async () => {
    const first = await platform.createVirtualDisplay(FIRST_TABLET);
    const second = await platform.createVirtualDisplay(SECOND_TABLET);
    expect([await getBounds(first), await getBounds(second)]).toMatchObject([LANDSCAPE, PORTRAIT]);
  });

  it('keeps the primary display', async () => {
    const getPrimaryId = async () =>
      (await platform.listDisplays()).find(({ isPrimary }) => isPrimary).id;
    const primaryId = await getPrimaryId();
    await platform.createVirtualDisplay(FIRST_TABLET);
    expect(await getPrimaryId()).toBe(primaryId);
  });

  it('lets the pointer reach the far corner', async () => {
    const { x, y, width, height } = await getBounds(
      await platform.createVirtualDisplay(FIRST_TABLET),
    );
    const corner = { x: x + width - 1, y: y + height - 1 };
    platform.input.movePointer(corner);
    await expect.poll(() => getPointerPosition(server), POLL_OPTIONS).toEqual(corner);
  });

  it('captures the monitor after a rotation', async () => {
    const virtualDisplay = await platform.createVirtualDisplay(FIRST_TABLET);
    await virtualDisplay.resize(PORTRAIT);
    await server.runClient('xsetroot', '-solid', '#123456');
    const display = (await platform.listDisplays()).find(
      ({ id }) => id === virtualDisplay.displayId,
    );
    const capture = await platform.openCapture(display, { fps: 60, onChange() {}, onError() {} });
    onTestFinished(() => capture.close());
    const { frame } = await capture.readFrame();
    const lastPixel = frame.toBuffer().subarray(-4).readUIntLE(0, 3);
    expect([frame.width, frame.height, lastPixel]).toEqual([800, 1340, 0x123456]);
  });

  it('restores the layout after more connections than the server has outputs', async () => {
    const layout = await getLayout();
    for (let count = 0; count < 20; count++) {
      await (await platform.createVirtualDisplay(FIRST_TABLET)).remove();
    }
    expect(await getLayout()).toEqual(layout);
  });

  it('restores the layout when the platform closes', async () => {
    const layout = await getLayout();
    await platform.createVirtualDisplay(FIRST_TABLET);
    await platform.createVirtualDisplay(SECOND_TABLET);
    await platform.close();
    expect(await getLayout()).toEqual(layout);
  });

  it("keeps another companion's monitor", async () => {
    const other = await setUpPlatform(server).createVirtualDisplay(SECOND_TABLET);
    await (await platform.createVirtualDisplay(FIRST_TABLET)).remove();
    expect(await getBounds(other)).toMatchObject(PORTRAIT);
  });

  it('refuses a size that has no room, and changes nothing', async () => {
    const layout = await getLayout();
    const creation = platform.createVirtualDisplay({
      ...FIRST_TABLET,
      size: { width: 8192, height: 8192 },
    });
    await expect(creation).rejects.toMatchObject({ problem: 'no-space-for-virtual-display' });
    expect(await getLayout()).toEqual(layout);
  });
});

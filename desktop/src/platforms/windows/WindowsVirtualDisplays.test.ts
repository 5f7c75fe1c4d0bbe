import { PlatformError } from '../platform';
import { createSettings } from './testing/createSettings';
import { WindowsVirtualDisplays } from './WindowsVirtualDisplays';

const TABLET = { fingerprint: 'f', name: 'iPad', size: { width: 2360, height: 1640 } };
const TABLET_SIZES = [
  [2360, 1640],
  [1640, 2360],
];

function createDisplays({ sizes = TABLET_SIZES, isInstalled = true } = {}) {
  const driver = {
    settings: createSettings([[1920, 1080], ...sizes]),
    isInstalled: () => isInstalled,
    readSettings: async () => driver.settings,
    applySettings: async (settings) => void (driver.settings = settings),
  };
  const helper = { hasExited: false, sendRequest: vi.fn(async () => 'monitor'), close: vi.fn() };
  const startHelper = vi.fn(() => helper);
  return { displays: new WindowsVirtualDisplays(driver, startHelper), driver, helper, startHelper };
}

test('attaches, rotates and detaches through the helper', async () => {
  const { displays, helper } = createDisplays();

  const display = await displays.createDisplay(TABLET);
  await display.resize({ width: 1640, height: 2360 });
  await display.remove();

  expect(helper.sendRequest.mock.calls.flat()).toEqual([
    { type: 'attach', fingerprint: 'f', size: TABLET.size },
    { type: 'resize', id: 'monitor', size: { width: 1640, height: 2360 } },
    { type: 'detach', id: 'monitor' },
  ]);
});

test('resizes to the listed size of the closest shape', async () => {
  const { displays, helper } = createDisplays();
  const display = await displays.createDisplay(TABLET);

  await display.resize({ width: 1180, height: 1640 });

  expect(helper.sendRequest.mock.lastCall[0].size).toEqual({ width: 1640, height: 2360 });
});

test('does not detach a monitor that has passed to another tablet', async () => {
  const { displays, helper } = createDisplays();
  const firstDisplay = await displays.createDisplay(TABLET);
  await firstDisplay.remove();
  await displays.createDisplay(TABLET);

  await firstDisplay.remove();

  expect(helper.sendRequest.mock.lastCall[0].type).toBe('attach');
});

test('refuses when the driver is missing', async () => {
  const { displays } = createDisplays({ isInstalled: false });

  await expect(displays.createDisplay(TABLET)).rejects.toMatchObject({
    problem: 'display-driver-missing',
  });
});

test('names the resolutions that the driver needs', async () => {
  const { displays } = createDisplays({ sizes: [[2360, 1640]] });

  await expect(displays.createDisplay(TABLET)).rejects.toThrow('2360×1640 and 1640×2360');
  expect(displays.listProblems()).toEqual(['display-driver-needs-setup']);
});

test('creates the refused display after the setup', async () => {
  const { displays } = createDisplays({ sizes: [] });
  await displays.createDisplay(TABLET).catch(() => {});

  await displays.setUpDriver();

  expect(displays.listProblems()).toEqual([]);
  await expect(displays.createDisplay(TABLET)).resolves.toMatchObject({ displayId: 'monitor' });
});

test('adds a monitor for a second tablet', async () => {
  const { displays, helper, driver } = createDisplays();
  await displays.createDisplay(TABLET);
  helper.sendRequest.mockRejectedValue(new PlatformError('display-driver-needs-setup', 'in use'));
  await displays.createDisplay(TABLET).catch(() => {});

  await displays.setUpDriver();

  expect(driver.settings).toContain('<count>2</count>');
});

test('detaches through a new helper after the first one was killed', async () => {
  const { displays, helper, startHelper } = createDisplays();
  const display = await displays.createDisplay(TABLET);
  helper.hasExited = true;

  await display.remove();

  expect(startHelper).toHaveBeenCalledTimes(2);
});

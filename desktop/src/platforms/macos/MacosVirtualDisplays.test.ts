import { PlatformError } from '../platform';
import { MacosVirtualDisplays } from './MacosVirtualDisplays';

const TABLET = { fingerprint: 'f', name: 'iPad', size: { width: 2360, height: 1640 } };

function createDisplays(sendRequest = async () => '50') {
  const helpers = [];
  const displays = new MacosVirtualDisplays(() => {
    helpers.push({ sendRequest: vi.fn(sendRequest), close: vi.fn() });
    return helpers.at(-1);
  });
  return {
    displays,
    helpers,
    countCloses: () => helpers.map(({ close }) => close.mock.calls.length),
  };
}

test('resizes in the helper that holds the display', async () => {
  const { displays, helpers } = createDisplays();
  const size = { width: 1640, height: 2360 };

  await (await displays.createDisplay(TABLET)).resize(size);

  expect(helpers[0].sendRequest.mock.calls.flat()).toEqual([
    { ...TABLET, productId: 1 },
    { ...TABLET, productId: 1, size },
  ]);
});

test("removes one tablet's display and leaves the other", async () => {
  const { displays, countCloses } = createDisplays();
  const first = await displays.createDisplay(TABLET);
  await displays.createDisplay(TABLET);

  await first.remove();

  expect(countCloses()).toEqual([1, 0]);
});

test('ends the helper of a display that failed', async () => {
  const { displays, countCloses } = createDisplays(() => Promise.reject(new Error('refused')));

  await expect(displays.createDisplay(TABLET)).rejects.toThrow('refused');

  expect(countCloses()).toEqual([1]);
});

describe('when macOS keeps some identities offline', () => {
  function createBlockedDisplays(isBlocked) {
    const productIds = [];
    const result = createDisplays(async ({ productId }) => {
      productIds.push(productId);
      if (isBlocked(productId)) throw new PlatformError('virtual-display-unsupported', 'inactive');
      return '50';
    });
    return { ...result, productIds };
  }

  test('moves to the fallback identity, and starts with it the next time', async () => {
    const { displays, productIds } = createBlockedDisplays((productId) => productId === 1);

    await displays.createDisplay(TABLET);
    await displays.createDisplay(TABLET);

    expect(productIds).toEqual([1, 2, 2]);
  });

  test('finds an identity when the fallback is blocked too', async () => {
    const { displays } = createBlockedDisplays((productId) => productId <= 2);

    expect((await displays.createDisplay(TABLET)).displayId).toBe('50');
  });

  test('reports the refusal after three attempts, and ends each helper', async () => {
    const { displays, countCloses } = createBlockedDisplays(() => true);

    await expect(displays.createDisplay(TABLET)).rejects.toThrow('inactive');

    expect(countCloses()).toEqual([1, 1, 1]);
  });
});

test('removes every display on close', async () => {
  const { displays, countCloses } = createDisplays();
  await Promise.all([displays.createDisplay(TABLET), displays.createDisplay(TABLET)]);

  await displays.close();

  expect(countCloses()).toEqual([1, 1]);
});

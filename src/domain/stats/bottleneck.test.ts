import { findBottleneck } from './bottleneck';

const HEALTHY = {
  t: 0,
  fpsIn: 60,
  fpsDecoded: 60,
  captureDelayMs: 6,
  e2eDelayMs: 14,
  bitrateMbps: 10,
  dropped: 0,
};

function createSamples(...changes) {
  return changes.map((change) => ({ ...HEALTHY, ...change }));
}

describe('findBottleneck', () => {
  it.each([
    [null, {}],
    ['network', { e2eDelayMs: 150 }],
    ['encoder', { captureDelayMs: 90, e2eDelayMs: 100 }],
    ['decoder', { fpsDecoded: 35 }],
  ])('returns %s for three seconds of %o', (expected, change) => {
    expect(findBottleneck(createSamples(change, change, change))).toBe(expected);
  });

  it('blames the network for frames dropped in every second', () => {
    expect(findBottleneck(createSamples({ dropped: 2 }, { dropped: 5 }, { dropped: 9 }))).toBe(
      'network',
    );
  });

  it('ignores a problem that lasted two seconds', () => {
    expect(findBottleneck(createSamples({}, { e2eDelayMs: 150 }, { e2eDelayMs: 150 }))).toBeNull();
  });
});

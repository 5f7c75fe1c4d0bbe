import { WindowedMinimum } from './WindowedMinimum';

const WINDOW_MS = 1_000;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('WindowedMinimum', () => {
  it('returns the excess of each value over the minimum', () => {
    const minimum = new WindowedMinimum(WINDOW_MS);

    expect([5, 8, 3, 4].map((value) => minimum.addValue(value))).toEqual([0, 3, 0, 1]);
  });

  it('forgets a value after two windows', () => {
    const minimum = new WindowedMinimum(WINDOW_MS);

    const minimums = [5, 40, 40].map((value) => {
      minimum.addValue(value);
      vi.advanceTimersByTime(WINDOW_MS);
      return minimum.value;
    });

    expect(minimums).toEqual([5, 5, 40]);
  });
});

import { ClockSync } from './ClockSync';

let clock, pings;

beforeEach(() => {
  vi.useFakeTimers();
  pings = [];
  clock = new ClockSync((ping) => pings.push(ping));
  clock.start();
});
afterEach(() => vi.useRealTimers());

/** Answers the latest ping once for each offset, after a round trip of 10 ms. */
function answerPings(...offsetsMs) {
  for (const offsetMs of offsetsMs) {
    const tabletTimeMs = performance.now();
    vi.advanceTimersByTime(10);
    clock.handlePong({ tabletTimeMs, computerTimeMs: tabletTimeMs + 5 + offsetMs });
  }
}

describe('ClockSync', () => {
  it('measures the offset at the midpoint of the round trip', () => {
    answerPings(500);
    expect([clock.offsetMs, clock.roundTripMs]).toEqual([500, 10]);
  });

  it('ignores two outliers among five samples', () => {
    answerPings(500, 900, 501, -40, 502);
    expect(clock.offsetMs).toBe(501);
  });

  it('discards samples older than the last five', () => {
    answerPings(500, 500, 500, 500, 500, 700, 700, 700);
    expect(clock.offsetMs).toBe(700);
  });

  it('sends five pings in a row', () => {
    answerPings(0, 0, 0, 0, 0);
    expect(pings).toHaveLength(5);
  });

  it('then pings once a second', () => {
    answerPings(0, 0, 0, 0, 0);
    vi.advanceTimersByTime(3_000);
    expect(pings).toHaveLength(8);
  });
});

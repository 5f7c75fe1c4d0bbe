import { InputCoalescer } from './InputCoalescer';

const PRESS = { type: 'pointerButton', button: 'left', isPressed: true };

let coalescer, sentMessages;

beforeEach(() => {
  vi.useFakeTimers();
  sentMessages = [];
  coalescer = new InputCoalescer((message) => sentMessages.push(message));
});
afterEach(() => vi.useRealTimers());

function pushMoves(...xs) {
  for (const x of xs) coalescer.push({ type: 'pointerMove', x, y: 0 });
}

describe('InputCoalescer', () => {
  it('sends the first move at once', () => {
    pushMoves(0.1);
    expect(sentMessages).toEqual([{ type: 'pointerMove', x: 0.1, y: 0 }]);
  });

  it('sends only the last of the positions that follow', () => {
    pushMoves(0.1, 0.2, 0.3);
    vi.runAllTimers();
    expect(sentMessages.map(({ x }) => x)).toEqual([0.1, 0.3]);
  });

  it.each(['pointerMoveBy', 'scroll'])('sums the deltas of %s', (type) => {
    for (const dx of [1, 2, 3]) coalescer.push({ type, dx, dy: -dx });
    vi.runAllTimers();
    expect(sentMessages[1]).toEqual({ type, dx: 5, dy: -5 });
  });

  it('sends pending motion before a button', () => {
    pushMoves(0.1, 0.2);
    coalescer.push(PRESS);
    expect(sentMessages.slice(1)).toEqual([{ type: 'pointerMove', x: 0.2, y: 0 }, PRESS]);
  });

  it('sends at most 120 messages a second for mixed motion', () => {
    for (let timeMs = 0; timeMs < 1_000; timeMs += 1) {
      coalescer.push({ type: timeMs % 2 ? 'scroll' : 'pointerMoveBy', dx: 1, dy: 0 });
      vi.advanceTimersByTime(1);
    }
    expect(sentMessages.length).toBeGreaterThan(100);
    expect(sentMessages.length).toBeLessThanOrEqual(120);
  });

  it('discards pending motion on clear', () => {
    pushMoves(0.1, 0.2);
    coalescer.clear();
    vi.runAllTimers();
    expect(sentMessages).toHaveLength(1);
  });
});

import { RateLimiter } from './RateLimiter';

let limiter;

beforeEach(() => {
  vi.useFakeTimers();
  limiter = new RateLimiter({ maxCount: 2, windowMs: 1_000 });
  limiter.tryAcquire('127.0.0.1');
  limiter.tryAcquire('127.0.0.1');
});
afterEach(() => vi.useRealTimers());

describe('RateLimiter at the limit of one address', () => {
  it('refuses that address', () => {
    expect(limiter.tryAcquire('127.0.0.1')).toBe(false);
  });

  it('allows another address', () => {
    expect(limiter.tryAcquire('127.0.0.2')).toBe(true);
  });

  it('allows it again after the window', () => {
    vi.advanceTimersByTime(1_000);
    expect(limiter.tryAcquire('127.0.0.1')).toBe(true);
  });

  it('allows it again after resetCount', () => {
    limiter.resetCount('127.0.0.1');
    expect(limiter.tryAcquire('127.0.0.1')).toBe(true);
  });
});

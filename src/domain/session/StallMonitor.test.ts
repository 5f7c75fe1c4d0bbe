import { StallMonitor } from './StallMonitor';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('StallMonitor', () => {
  it('times out on a frame that decodes 12 s late, although no timer has run', () => {
    const onTimeout = vi.fn();
    const monitor = new StallMonitor({ onStateChange: vi.fn(), onTimeout });
    monitor.handleDecodedFrame();
    vi.spyOn(performance, 'now').mockReturnValueOnce(performance.now() + 12_000);
    monitor.handleDecodedFrame();
    expect(onTimeout).toHaveBeenCalledOnce();
  });
});

import { createStreamPair } from '../testing/streams';
import { HANDSHAKE_TIMEOUT_MS } from '../timeouts';
import { IdleConnections, MAX_IDLE_CONNECTION_COUNT } from './IdleConnections';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('IdleConnections', () => {
  it('writes nothing to a probe', async () => {
    const { computerStream, tabletStream } = createStreamPair();
    const opening = new IdleConnections().readFirstRecord(tabletStream);
    computerStream.close();
    await opening;
    expect(tabletStream.writes).toEqual([]);
  });

  it('closes a connection that sends no record in time', async () => {
    const { tabletStream } = createStreamPair();
    void new IdleConnections().readFirstRecord(tabletStream);
    await vi.advanceTimersByTimeAsync(HANDSHAKE_TIMEOUT_MS);
    expect(tabletStream.isClosed).toBe(true);
  });

  it('closes only the oldest connection at the limit', () => {
    const connections = new IdleConnections();
    const streams = Array.from(
      { length: MAX_IDLE_CONNECTION_COUNT + 1 },
      () => createStreamPair().tabletStream,
    );
    for (const stream of streams) void connections.readFirstRecord(stream);
    expect(streams.filter((stream) => stream.isClosed)).toEqual([streams[0]]);
  });
});

import { MAX_FRAME_BYTES, MAX_PENDING_FRAME_COUNT, parseFrame } from '@outboard/protocol';

import { DecryptionQueue } from './DecryptionQueue';

const SMALL_FRAME = parseFrame(new Uint8Array(100))!;

function createQueue() {
  const resolvers: ((plaintext: Uint8Array) => void)[] = [];
  const decrypt = () => new Promise<Uint8Array>((resolve) => resolvers.push(resolve));
  return { queue: new DecryptionQueue({ decrypt }), resolvers, onResult: vi.fn() };
}

describe('DecryptionQueue', () => {
  it('reports results in input order, whichever finishes first', async () => {
    const { queue, resolvers, onResult } = createQueue();
    queue.decryptFrame(SMALL_FRAME, onResult);
    queue.decryptFrame(SMALL_FRAME, onResult);

    resolvers[1](Uint8Array.of(2));
    resolvers[0](Uint8Array.of(1));
    await Promise.resolve();

    expect(onResult.mock.calls).toEqual([[Uint8Array.of(1)], [Uint8Array.of(2)]]);
  });

  it.each([
    ['count', SMALL_FRAME, MAX_PENDING_FRAME_COUNT],
    ['byte', parseFrame(new Uint8Array(MAX_FRAME_BYTES))!, 2],
  ])('refuses a frame past its %s limit at once', (_, frame, maxCount) => {
    const { queue, resolvers, onResult } = createQueue();

    for (let index = 0; index <= maxCount; index++) queue.decryptFrame(frame, onResult);

    expect(resolvers).toHaveLength(maxCount);
    expect(onResult.mock.calls).toEqual([[null]]);
  });
});

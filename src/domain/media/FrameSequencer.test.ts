import { MAX_FRAME_BYTES, MAX_PENDING_FRAME_COUNT } from '@outboard/protocol';

import { FrameSequencer } from './FrameSequencer';

describe('FrameSequencer', () => {
  it.each([
    ['count', 1, MAX_PENDING_FRAME_COUNT],
    ['byte', MAX_FRAME_BYTES, 2],
  ])('discards the oldest waiting frame past its %s limit', (_, byteCount, maxCount) => {
    const sequencer = new FrameSequencer(vi.fn());
    const data = new Uint8Array(byteCount);

    for (let frameIndex = 0; frameIndex <= maxCount; frameIndex++) {
      sequencer.addFrame({ data, frameIndex, isKeyframe: false }, 0);
    }

    expect([sequencer.isNewFrame(0), sequencer.isNewFrame(1)]).toEqual([true, false]);
  });

  it('stops releasing when the decoder requires a keyframe during a release', () => {
    const releasedIndices: number[] = [];
    const sequencer = new FrameSequencer(({ frameIndex }) => {
      releasedIndices.push(frameIndex);
      if (frameIndex === 1) sequencer.requireKeyframe();
    });

    for (const frameIndex of [2, 1, 0]) {
      sequencer.addFrame({ data: new Uint8Array(1), frameIndex, isKeyframe: frameIndex === 0 }, 0);
    }

    expect(releasedIndices).toEqual([0, 1]);
  });
});

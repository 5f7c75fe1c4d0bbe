import {
  createTailProbe,
  packetizeFrame,
  RECEIVER_REPORT_INTERVAL_MS,
  REPAIR_TIMEOUT_MS,
} from '@outboard/protocol';
import fc from 'fast-check';

import { createEncryptor, createPlainFrame } from '../../../protocol/src/media/testing/frames';
import { COMPUTER } from './testing/receiverDoubles';
import { ReceiverFixture } from './testing/ReceiverFixture';

const THREE_PACKETS = { data: new Uint8Array(3_000) };

/** Keyframe 0 used sequence number 0. */
let fixture: ReceiverFixture;

beforeEach(async () => {
  vi.useFakeTimers();
  fixture = await ReceiverFixture.startStreaming('rtp');
});
afterEach(() => vi.useRealTimers());

describe('repair', () => {
  it("sends two copies of a NACK to the stream's source at the end of a frame", async () => {
    const { datagrams } = fixture.createFrame(THREE_PACKETS);

    await fixture.deliverDatagrams([datagrams[0], datagrams[2]]);

    expect(fixture.nacks).toEqual([[2], [2]]);
    expect(fixture.sendDatagram).toHaveBeenCalledWith(expect.anything(), COMPUTER);
  });

  it('sends no NACK for reordering within a frame', async () => {
    const { datagrams } = fixture.createFrame(THREE_PACKETS);

    await fixture.deliverDatagrams([datagrams[1], datagrams[0], datagrams[2]]);

    expect(fixture.nacks).toEqual([]);
  });

  it('requests a lost last frame when its tail probe arrives', async () => {
    const { datagrams } = fixture.createFrame(THREE_PACKETS);

    await fixture.deliverDatagrams([createTailProbe(datagrams[2])]);

    expect(fixture.nacks).toEqual([
      [1, 2, 3],
      [1, 2, 3],
    ]);
  });

  it('repeats a NACK when no further packet arrives', async () => {
    await fixture.deliverDatagrams(fixture.createFrame(THREE_PACKETS).datagrams.slice(1));

    await vi.advanceTimersByTimeAsync(RECEIVER_REPORT_INTERVAL_MS);

    expect(fixture.nacks).toEqual([[1], [1], [1], [1]]);
  });

  it('decodes the waiting frames once the lost one is repaired, with no keyframe', async () => {
    const lostFrame = fixture.createFrame();
    await fixture.deliverFrames(fixture.createFrame(), fixture.createFrame());
    await vi.advanceTimersByTimeAsync(REPAIR_TIMEOUT_MS - 1);

    await fixture.deliverFrames(lostFrame);
    await vi.advanceTimersByTimeAsync(1_000);

    expect(fixture.decoder.frameIndices).toEqual([0, 1, 2, 3]);
    expect(fixture.keyframeRequestCount).toBe(0);
  });

  it('requests a keyframe when a gap lasts REPAIR_TIMEOUT_MS', async () => {
    fixture.createFrame();
    await fixture.deliverFrames(fixture.createFrame());

    await vi.advanceTimersByTimeAsync(REPAIR_TIMEOUT_MS);

    expect(fixture.keyframeRequestCount).toBe(1);
  });

  it('keeps the frames that overtake a keyframe under repair', async () => {
    fixture.decoder.listener.onKeyframeNeeded();
    const keyframe = fixture.createFrame({ isKeyframe: true });

    await fixture.deliverFrames(fixture.createFrame(), keyframe);

    expect(fixture.decoder.frameIndices).toEqual([0, 1, 2]);
  });

  it('requests a frame again after it fails authentication', async () => {
    const [datagram] = fixture.createFrame().datagrams;
    await fixture.deliverDatagrams([Uint8Array.of(...datagram, 0)]);

    await fixture.deliverFrames(fixture.createFrame());

    expect(fixture.nacks).toEqual([[1], [1]]);
  });

  it('decodes only keyframes and direct successors, under any loss and reordering', async () => {
    const property = fc.asyncProperty(
      fc.array(fc.boolean(), { minLength: 1, maxLength: 8 }),
      fc.array(fc.nat(), { maxLength: 80, size: 'max' }),
      async (keyframeFlags, picks) => {
        fixture.receiver.close();
        fixture = await ReceiverFixture.startStreaming('rtp');
        const datagrams = keyframeFlags.flatMap(
          (isKeyframe) => fixture.createFrame({ ...THREE_PACKETS, isKeyframe }).datagrams,
        );

        await fixture.deliverDatagrams(picks.map((pick) => datagrams[pick % datagrams.length]));

        const { accessUnits } = fixture.decoder;
        accessUnits.slice(1).forEach(({ frameIndex, isKeyframe }, previousIndex) => {
          const step = frameIndex - accessUnits[previousIndex].frameIndex;
          expect(isKeyframe ? Math.sign(step) : step).toBe(1);
        });
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe('forged packets', () => {
  it('are ignored from another address', async () => {
    const { datagrams } = fixture.createFrame();

    await fixture.deliverDatagrams(datagrams, { ...COMPUTER, address: '192.0.2.99' });

    expect(fixture.decoder.frameIndices).toEqual([0]);
  });

  it('neither advance the stream nor cause a keyframe request', async () => {
    const { header, bytes } = createEncryptor().encryptFrame(createPlainFrame());
    const forgedHeader = { ...header, ssrc: fixture.encryptor.ssrc, frameIndex: 1_000 };
    new DataView(bytes.buffer).setUint32(4, forgedHeader.frameIndex);

    await fixture.deliverDatagrams(packetizeFrame({ header: forgedHeader, bytes }, 30_000));
    await vi.advanceTimersByTimeAsync(2_000);
    await fixture.deliverFrames(fixture.createFrame());

    expect(fixture.decoder.frameIndices).toEqual([0, 1]);
    expect(fixture.keyframeRequestCount).toBe(0);
  });

  it('cannot occupy the index of a later frame with a copy of an authentic one', async () => {
    const firstFrame = fixture.createFrame();
    const secondFrame = fixture.createFrame();
    const secondHeader = createTailProbe(secondFrame.datagrams[0]);

    await fixture.deliverDatagrams([Uint8Array.of(...secondHeader, ...firstFrame.bytes)]);
    await fixture.deliverFrames(firstFrame, secondFrame);

    expect(fixture.decoder.frameIndices).toEqual([0, 1, 2]);
  });

  it('with a valid header and random fields leave the next frame decodable', async () => {
    const datagramArbitrary = fc
      .tuple(fc.nat(0xffff), fc.nat(50), fc.nat(3), fc.nat(4), fc.uint8Array({ size: 'medium' }))
      .map(([sequenceNumber, frameIndex, packetIndex, packetCount, fragment]) => {
        const header = Buffer.alloc(20, Uint8Array.of(0x80, 0x60));
        header.writeUInt16BE(sequenceNumber, 2);
        header.writeUInt32BE(fixture.encryptor.ssrc, 8);
        header.writeUInt32BE(frameIndex, 12);
        header.writeUInt16BE(packetIndex, 16);
        header.writeUInt16BE(packetCount, 18);
        return Uint8Array.of(...header, ...fragment);
      });
    const property = fc.asyncProperty(fc.array(datagramArbitrary), async (datagrams) => {
      const decodedCount = fixture.decoder.accessUnits.length;

      await fixture.deliverDatagrams(datagrams);
      await fixture.deliverFrames(fixture.createFrame(THREE_PACKETS));

      expect(fixture.decoder.frameIndices.slice(decodedCount)).toEqual([decodedCount]);
    });

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

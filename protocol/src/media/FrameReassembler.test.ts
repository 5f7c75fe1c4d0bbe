import fc from 'fast-check';

import {
  FRAGMENT_TIMEOUT_MS,
  FrameReassembler,
  MAX_PENDING_FRAGMENT_COUNT,
  MAX_PENDING_FRAME_COUNT,
} from './FrameReassembler';
import { MAX_NACK_SEQUENCE_COUNT } from './nack';
import {
  MAX_FRAGMENT_BYTES,
  MAX_PACKETS_PER_FRAME,
  packetizeFrame,
  parseRtpPacket,
  type RtpPacket,
} from './rtp';
import { createOpaqueFrame } from './testing/frames';

const RETRY_INTERVAL_MS = 10;

/** Consecutive frames with the given numbers of packets. */
function createStream(packetCounts: number[], firstSequenceNumber = 0) {
  const frames: Uint8Array[] = [];
  const packets: RtpPacket[] = [];
  packetCounts.forEach((packetCount, frameIndex) => {
    const frame = createOpaqueFrame(packetCount * MAX_FRAGMENT_BYTES - 100, { frameIndex });
    const datagrams = packetizeFrame(frame, firstSequenceNumber + packets.length);
    frames.push(frame.bytes);
    packets.push(...datagrams.map((datagram) => parseRtpPacket(datagram)!));
  });
  return { frames, packets };
}

function addPackets(reassembler: FrameReassembler, packets: RtpPacket[]) {
  return packets.map((packet) => reassembler.addPacket(packet, 0)).filter((frame) => !!frame);
}

function createTailProbe(packet: RtpPacket) {
  return { ...packet, fragment: new Uint8Array(0) };
}

const toHex = (frames: Uint8Array[]) => frames.map((frame) => Buffer.from(frame).toString('hex'));

let reassembler: FrameReassembler;
const takeMissing = (nowMs = 0) => reassembler.takeMissingSequenceNumbers(nowMs, RETRY_INTERVAL_MS);

beforeEach(() => {
  reassembler = new FrameReassembler();
});

describe('reassembly', () => {
  it('returns a frame with its last missing packet', () => {
    const { frames, packets } = createStream([3]);

    expect(addPackets(reassembler, [packets[2], packets[0]])).toEqual([]);
    expect(addPackets(reassembler, [packets[1]])).toEqual(frames);
  });

  it('does not take a tail probe for its fragment', () => {
    const { packets } = createStream([2]);

    expect(addPackets(reassembler, [packets[0], createTailProbe(packets[1])])).toEqual([]);
  });

  it('ignores the packets of frames up to the confirmed one', () => {
    const { frames, packets } = createStream([1, 1, 1]);
    reassembler.confirmFrame(1);

    expect(addPackets(reassembler, packets)).toEqual([frames[2]]);
  });

  it('assembles a frame again after it is discarded', () => {
    const { frames, packets } = createStream([2]);
    addPackets(reassembler, packets);

    reassembler.discardFrame(0);

    expect(addPackets(reassembler, packets)).toEqual(frames);
  });

  it('assembles a frame whose index a forged packet used first', () => {
    const { frames, packets } = createStream([2]);

    expect(addPackets(reassembler, [{ ...packets[0], packetCount: 9 }, ...packets])).toEqual(
      frames,
    );
  });
});

describe('missing packets', () => {
  it('lists a hole, but not packets that may be unsent', () => {
    const { packets } = createStream([5]);
    addPackets(reassembler, [packets[0], packets[2]]);

    expect(takeMissing()).toEqual([1]);
  });

  it('lists the end of a frame once the next frame begins', () => {
    const { packets } = createStream([3, 2]);
    addPackets(reassembler, [packets[0], packets[3]]);

    expect(takeMissing()).toEqual([1, 2]);
  });

  it('lists the end of a frame after a tail probe', () => {
    const { packets } = createStream([3]);
    addPackets(reassembler, [packets[0], createTailProbe(packets[2])]);

    expect(takeMissing()).toEqual([1, 2]);
  });

  it('lists a wholly lost frame after the confirmed one', () => {
    const { packets } = createStream([1, 2, 1], 0xfffe);
    addPackets(reassembler, [packets[0], packets[3]]);
    reassembler.confirmFrame(0);

    expect(takeMissing()).toEqual([0xffff, 0]);
  });

  it('lists a packet again only after the retry interval', () => {
    addPackets(reassembler, createStream([2]).packets.slice(1));

    const nowValues = [0, RETRY_INTERVAL_MS - 1, RETRY_INTERVAL_MS];

    expect(nowValues.map((nowMs) => takeMissing(nowMs))).toEqual([[0], [], [0]]);
  });

  it('lists no more than fits in one NACK', () => {
    addPackets(reassembler, createStream([MAX_NACK_SEQUENCE_COUNT + 50]).packets.slice(-1));

    expect(takeMissing()).toHaveLength(MAX_NACK_SEQUENCE_COUNT);
  });
});

describe('limits', () => {
  const [template] = createStream([2]).packets;

  it('discards a frame FRAGMENT_TIMEOUT_MS after its latest packet', () => {
    reassembler.addPacket(template, 0);

    reassembler.discardExpiredFrames(FRAGMENT_TIMEOUT_MS + 1);

    expect(reassembler.pendingFrameCount).toBe(0);
  });

  it('holds at most MAX_PENDING_FRAME_COUNT frames', () => {
    for (let frameIndex = 0; frameIndex < 1_000; frameIndex++) {
      reassembler.addPacket({ ...template, frameIndex }, 0);
    }

    expect(reassembler.pendingFrameCount).toBe(MAX_PENDING_FRAME_COUNT);
  });

  it('holds at most MAX_PENDING_FRAGMENT_COUNT fragments', () => {
    const packetCount = MAX_PACKETS_PER_FRAME;
    for (let frameIndex = 0; frameIndex < 5; frameIndex++) {
      for (let packetIndex = 1; packetIndex < packetCount; packetIndex++) {
        const sequenceNumber = packetIndex;
        reassembler.addPacket(
          { ...template, frameIndex, packetIndex, packetCount, sequenceNumber },
          0,
        );
      }
    }

    expect(reassembler.pendingFragmentCount).toBeLessThanOrEqual(MAX_PENDING_FRAGMENT_COUNT);
  });
});

describe('under loss, duplication and reordering', () => {
  /** A stream, and an arbitrary selection with repeats of its packets in arbitrary order. */
  const deliveryArbitrary = fc
    .tuple(
      fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 6 }),
      fc.integer({ min: 0xffe0, max: 0xffff }),
      fc.array(fc.nat(), { maxLength: 60, size: 'max' }),
    )
    .map(([packetCounts, firstSequenceNumber, picks]) => {
      const { frames, packets } = createStream(packetCounts, firstSequenceNumber);
      return { frames, packets, delivered: picks.map((pick) => packets[pick % packets.length]) };
    });

  it('returns exactly the frames whose packets all arrived, each once', () => {
    const property = fc.property(deliveryArbitrary, ({ frames, packets, delivered }) => {
      const lostPackets = packets.filter((packet) => !delivered.includes(packet));
      const expectedFrames = frames.filter(
        (_, frameIndex) => !lostPackets.some((packet) => packet.frameIndex === frameIndex),
      );

      const assembledFrames = addPackets(new FrameReassembler(), delivered);

      expect(toHex(assembledFrames).sort()).toEqual(toHex(expectedFrames).sort());
    });

    fc.assert(property, { seed: 1 });
  });

  it('lists exactly the lost packets between the first packet and the tail probe', () => {
    const property = fc.property(deliveryArbitrary, ({ packets, delivered }) => {
      const received = [packets[0], ...delivered];
      const lostPackets = packets.filter((packet) => !received.includes(packet));
      reassembler = new FrameReassembler();

      addPackets(reassembler, [...received, createTailProbe(packets.at(-1)!)]);

      expect(takeMissing()).toEqual(lostPackets.map(({ sequenceNumber }) => sequenceNumber));
    });

    fc.assert(property, { seed: 1 });
  });
});

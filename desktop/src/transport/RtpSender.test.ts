import { encodeNack, MAX_FRAGMENT_BYTES, parseRtpPacket } from '@outboard/protocol';

import { createOpaqueFrame } from '../../../protocol/src/media/testing/frames';
import { MAX_BURST_BYTES } from './PacketPacer';
import { MAX_HISTORY_PACKET_COUNT, RtpSender } from './RtpSender';

const SSRC = 1;
const BITRATE = 20_000_000;
const ROUND_TRIP_MS = 6;

let sender: RtpSender;
let datagrams: Uint8Array[];
let receiveDatagram: (datagram: Uint8Array) => void;

/** Returns and forgets the datagrams sent so far, without tail probes. */
function takePackets() {
  return datagrams.splice(0).filter((datagram) => parseRtpPacket(datagram)!.fragment.length > 0);
}

function sendFrame(packetCount: number, isKeyframe = false) {
  sender.sendFrame(createOpaqueFrame(packetCount * MAX_FRAGMENT_BYTES, { isKeyframe }));
}

function sendNack(lostDatagrams: Uint8Array[], ssrc = SSRC) {
  const sequenceNumbers = lostDatagrams.map((lost) => parseRtpPacket(lost)!.sequenceNumber);
  receiveDatagram(encodeNack({ ssrc, sequenceNumbers }));
}

const sumBytes = (arrays: Uint8Array[]) => arrays.reduce((sum, { length }) => sum + length, 0);

beforeEach(() => {
  vi.useFakeTimers();
  datagrams = [];
  sender = new RtpSender(
    SSRC,
    {
      send: (datagram) => datagrams.push(datagram),
      setListener: (onDatagram) => (receiveDatagram = onDatagram),
      close() {},
    },
    { getTargetBitrate: () => BITRATE, getRoundTripMs: () => ROUND_TRIP_MS },
  );
});
afterEach(() => vi.useRealTimers());

describe('pacing', () => {
  it('sends a frame of average size at once', () => {
    sendFrame(31);

    expect(takePackets()).toHaveLength(31);
  });

  it('sends one burst of a large frame at once and the rest within 20 ms', () => {
    sendFrame(200);
    expect(sumBytes(datagrams)).toBeLessThanOrEqual(MAX_BURST_BYTES);

    vi.advanceTimersByTime(20);
    expect(takePackets()).toHaveLength(200);
  });

  it('drops the unsent packets of earlier frames for a keyframe', () => {
    sendFrame(200);
    takePackets();

    sendFrame(3, true);
    vi.advanceTimersByTime(100);

    expect(takePackets()).toHaveLength(3);
  });
});

describe('retransmission', () => {
  it('resends the stored bytes', () => {
    sendFrame(3);
    const [, lost] = takePackets();

    sendNack([lost]);

    expect(takePackets()).toEqual([lost]);
  });

  it('goes ahead of queued packets', () => {
    sendFrame(200);
    const [lost] = takePackets();

    sendNack([lost]);
    vi.advanceTimersByTime(1);

    expect(takePackets()[0]).toEqual(lost);
  });

  it('resends a packet at most once per round trip', () => {
    sendFrame(1);
    const lost = takePackets();

    sendNack(lost);
    sendNack(lost);
    vi.advanceTimersByTime(ROUND_TRIP_MS);
    sendNack(lost);

    expect(takePackets()).toHaveLength(2);
  });

  it('stays within the target bitrate under a flood of NACKs', () => {
    sendFrame(250);
    vi.advanceTimersByTime(100);
    const lost = takePackets();

    for (let elapsedMs = 0; elapsedMs < 1_000; elapsedMs++) {
      sendNack(lost);
      vi.advanceTimersByTime(1);
    }

    expect(sumBytes(takePackets())).toBeLessThanOrEqual(BITRATE / 8 + MAX_BURST_BYTES);
  });

  it('forgets the packets before the last MAX_HISTORY_PACKET_COUNT', () => {
    sendFrame(MAX_HISTORY_PACKET_COUNT + 1);
    vi.advanceTimersByTime(1_000);
    const [first, second] = takePackets();

    sendNack([first, second]);

    expect(takePackets()).toEqual([second]);
  });

  it('forgets the packets before a keyframe', () => {
    sendFrame(1);
    sendFrame(1, true);
    const [beforeKeyframe, keyframe] = takePackets();

    sendNack([beforeKeyframe, keyframe]);

    expect(takePackets()).toEqual([keyframe]);
  });

  it('ignores a NACK for another ssrc', () => {
    sendFrame(1);

    sendNack(takePackets(), SSRC + 1);

    expect(takePackets()).toEqual([]);
  });
});

describe('tail probes', () => {
  it('follow the newest packet six times, then stop', () => {
    sendFrame(2);
    const [, newest] = takePackets();

    vi.advanceTimersByTime(10_000);

    expect(datagrams).toEqual(Array(6).fill(newest.subarray(0, 20)));
  });

  it('wait until the paced packets are sent', () => {
    sendFrame(1);
    sendFrame(300);

    vi.advanceTimersByTime(100);

    expect(datagrams.findIndex(({ length }) => length === 20)).toBe(301);
  });
});

describe('close', () => {
  it.each([1, 200])('leaves no timer after a frame of %i packets', (packetCount) => {
    sendFrame(packetCount);

    sender.close();

    expect(vi.getTimerCount()).toBe(0);
  });
});

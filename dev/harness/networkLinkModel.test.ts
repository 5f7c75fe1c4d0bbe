import { createRandom, type LinkConditions, LinkModel } from './networkLinkModel';

/** Returns the arrival times of 1,000-byte packets that are sent at `sendTimesMs`. */
function transmitPackets(conditions: LinkConditions, sendTimesMs: number[]) {
  const link = new LinkModel(createRandom(1));
  link.setConditions(conditions, 0);
  return sendTimesMs.map((nowMs) => link.transmitPacket(1_000, nowMs));
}

describe('LinkModel', () => {
  it('serialises packets at the bitrate, then adds the delay', () => {
    expect(transmitPackets({ bitrate: 8e6, oneWayDelayMs: 3 }, [0, 0, 10])).toEqual([4, 5, 14]);
  });

  it('drops a packet that does not fit in the queue', () => {
    const conditions = { bitrate: 8e6, queueBytes: 2_000 };

    expect(transmitPackets(conditions, [0, 0, 0, 1])).toEqual([1, 2, null, 3]);
  });

  it('holds packets until a stall ends', () => {
    const stall = { durationMs: 75, periodMs: 500 };

    expect(transmitPackets({ stall }, [10, 100, 520])).toEqual([75, 100, 575]);
  });

  it('loses the given share of packets', () => {
    const arrivalTimes = transmitPackets({ lossProbability: 0.02 }, Array(20_000).fill(0));

    expect(arrivalTimes.filter((timeMs) => timeMs === null).length / 20_000).toBeCloseTo(0.02, 2);
  });
});

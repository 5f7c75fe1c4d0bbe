import { hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { createTailProbe, MAX_FRAGMENT_BYTES, packetizeFrame, parseRtpPacket } from './rtp';
import { createOpaqueFrame } from './testing/frames';

const DATAGRAM = hexToBytes(
  [
    '80', // version 2
    'e0', // marker, payload type 96
    '1234', // sequence number
    '00015f90', // timestamp: 1 s at 90 kHz
    '01020304', // ssrc
    '00000005', // frameIndex
    '0000', // packetIndex
    '0001', // packetCount
    '050607', // fragment
  ].join(''),
);

function replaceBytes(offset: number, bytes: number[]) {
  const datagram = DATAGRAM.slice();
  datagram.set(bytes, offset);
  return datagram;
}

describe('packetizeFrame', () => {
  it('writes the RTP header and the fragment header', () => {
    const frame = createOpaqueFrame(3, { ssrc: 0x0102_0304, frameIndex: 5, captureTimeMs: 1_000 });

    expect(packetizeFrame(frame, 0x1234)).toEqual([DATAGRAM]);
  });

  it.each([
    [MAX_FRAGMENT_BYTES, [1_400]],
    [MAX_FRAGMENT_BYTES + 1, [1_400, 21]],
    [2 * MAX_FRAGMENT_BYTES, [1_400, 1_400]],
  ])('splits %i bytes into datagrams of %j bytes', (byteCount, expectedLengths) => {
    const datagrams = packetizeFrame(createOpaqueFrame(byteCount), 0);

    expect(datagrams.map(({ length }) => length)).toEqual(expectedLengths);
  });

  it('sets the marker on the last packet only', () => {
    const datagrams = packetizeFrame(createOpaqueFrame(3_000), 0);

    expect(datagrams.map((datagram) => datagram[1])).toEqual([0x60, 0x60, 0xe0]);
  });

  it('wraps the sequence number', () => {
    const packets = packetizeFrame(createOpaqueFrame(3_000), 0xffff).map(parseRtpPacket);

    expect(packets.map((packet) => packet?.sequenceNumber)).toEqual([0xffff, 0, 1]);
  });

  it('wraps the timestamp', () => {
    const [datagram] = packetizeFrame(createOpaqueFrame(3, { captureTimeMs: 2 ** 32 + 1 }), 0);

    expect([...datagram.subarray(4, 8)]).toEqual([0, 0, 0, 90]);
  });
});

describe('parseRtpPacket', () => {
  it('reads each field', () => {
    expect(parseRtpPacket(DATAGRAM)).toEqual({
      ssrc: 0x0102_0304,
      sequenceNumber: 0x1234,
      frameIndex: 5,
      packetIndex: 0,
      packetCount: 1,
      fragment: Uint8Array.of(5, 6, 7),
    });
  });

  it('reads a tail probe as its packet with an empty fragment', () => {
    expect(parseRtpPacket(createTailProbe(DATAGRAM))).toEqual({
      ...parseRtpPacket(DATAGRAM),
      fragment: new Uint8Array(0),
    });
  });

  it.each([
    ['a truncated header', DATAGRAM.subarray(0, 19)],
    ['more than 1,400 bytes', Uint8Array.of(...DATAGRAM, ...new Uint8Array(1_378))],
    ['another RTP version', replaceBytes(0, [0x40])],
    ['another payload type', replaceBytes(1, [97])],
    ['a packetIndex equal to packetCount', replaceBytes(16, [0, 1])],
    ['a packetCount past the frame size limit', replaceBytes(18, [0xff, 0xff])],
  ])('rejects %s', (_, datagram) => {
    expect(parseRtpPacket(datagram)).toBeNull();
  });

  it('never throws on random bytes', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 40, size: 'max' }), (bytes) => {
      expect(() => parseRtpPacket(Uint8Array.of(0x80, 0x60, ...bytes))).not.toThrow();
    });

    fc.assert(property, { seed: 1 });
  });
});

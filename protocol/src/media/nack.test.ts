import { hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { encodeNack, MAX_NACK_SEQUENCE_COUNT, parseNack } from './nack';

const NACK = { ssrc: 0x0102_0304, sequenceNumbers: [0x100, 0x101, 0x110, 0x111] };
const DATAGRAM = hexToBytes(
  [
    '81', // version 2, format 1
    'cd', // packet type 205
    '0004', // length in 32-bit words, minus one
    '00000000', // ssrc of the NACK's sender
    '01020304', // ssrc of the media source
    '0100', // packet 0x100 is lost,
    '8001', // and so are the 1st and the 16th after it
    '0111', // packet 0x111 is lost,
    '0000', // and none after it
  ].join(''),
);

describe('encodeNack', () => {
  it('writes the generic NACK of RFC 4585', () => {
    expect(encodeNack(NACK)).toEqual(DATAGRAM);
  });

  it('continues a bitmask across the wrap of the sequence number', () => {
    const datagram = encodeNack({ ssrc: 1, sequenceNumbers: [0xffff, 0] });

    expect(datagram.subarray(12)).toEqual(hexToBytes('ffff0001'));
  });
});

describe('parseNack', () => {
  it('expands each bitmask', () => {
    expect(parseNack(DATAGRAM)).toEqual(NACK);
  });

  it.each([
    ['a length field that differs from the datagram', DATAGRAM.subarray(0, 16)],
    ['another feedback format', Uint8Array.of(0x83, ...DATAGRAM.subarray(1))],
    ['another packet type', Uint8Array.of(0x81, 206, ...DATAGRAM.subarray(2))],
  ])('rejects %s', (_, datagram) => {
    expect(parseNack(datagram)).toBeNull();
  });

  it('rejects more than MAX_NACK_SEQUENCE_COUNT sequence numbers', () => {
    const sequenceNumbers = [...Array(MAX_NACK_SEQUENCE_COUNT + 1).keys()];

    expect(parseNack(encodeNack({ ssrc: 1, sequenceNumbers }))).toBeNull();
  });

  it('returns the sequence numbers of any encoded NACK', () => {
    const offsetsArbitrary = fc.uniqueArray(fc.nat(300), { minLength: 1, maxLength: 100 });
    const property = fc.property(fc.nat(0xffff), offsetsArbitrary, (start, offsets) => {
      const sequenceNumbers = offsets.sort((a, b) => a - b).map((n) => (start + n) & 0xffff);
      const nack = { ssrc: 1, sequenceNumbers };

      expect(parseNack(encodeNack(nack))).toEqual(nack);
    });

    fc.assert(property, { seed: 1 });
  });

  it('never throws on random bytes', () => {
    const property = fc.property(fc.nat(8), fc.uint8Array({ maxLength: 32 }), (length, bytes) => {
      expect(() => parseNack(Uint8Array.of(0x81, 205, 0, length, ...bytes))).not.toThrow();
    });

    fc.assert(property, { seed: 1 });
  });
});

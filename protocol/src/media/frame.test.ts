import { hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { MAX_FRAME_BYTES } from '../connection/records';
import { createFrameNonce, decodeFrameHeader, encodeFrameHeader, parseFrame } from './frame';

const HEADER = {
  ssrc: 0x0102_0304,
  frameIndex: 0x0a0b_0c0d,
  captureTimeMs: 1.5,
  captureDelayMs: 4.096,
  isKeyframe: true,
  isUnchanged: false,
};
const HEADER_BYTES = hexToBytes(
  [
    '01020304', // ssrc
    '0a0b0c0d', // frameIndex
    '3ff8000000000000', // captureTimeMs 1.5
    '00001000', // captureDelayUs 4096
    '01', // flags: keyframe
  ].join(''),
);

describe('frame header', () => {
  it('encodes each field big-endian', () => {
    expect(encodeFrameHeader(HEADER)).toEqual(HEADER_BYTES);
  });

  it('decodes from a view into a larger buffer', () => {
    const buffer = Uint8Array.of(0xff, ...HEADER_BYTES);

    expect(decodeFrameHeader(buffer.subarray(1))).toEqual(HEADER);
  });

  it('marks an unchanged screen with the second flag bit', () => {
    expect(encodeFrameHeader({ ...HEADER, isKeyframe: false, isUnchanged: true })[20]).toBe(0b10);
  });

  it('encodes a negative capture delay as 0', () => {
    const bytes = encodeFrameHeader({ ...HEADER, captureDelayMs: -3 });

    expect(decodeFrameHeader(bytes).captureDelayMs).toBe(0);
  });
});

describe('createFrameNonce', () => {
  it('pads frameIndex with leading zeros to 12 bytes', () => {
    expect(createFrameNonce(0x0a0b_0c0d)).toEqual(hexToBytes('00000000000000000a0b0c0d'));
  });
});

describe('parseFrame', () => {
  it('splits a frame into associated data and ciphertext', () => {
    const ciphertext = new Uint8Array(20).fill(7);

    expect(parseFrame(Uint8Array.of(...HEADER_BYTES, ...ciphertext))).toEqual({
      header: HEADER,
      nonce: createFrameNonce(HEADER.frameIndex),
      associatedData: HEADER_BYTES,
      ciphertext,
    });
  });

  it.each([
    ['too short for a header and a tag', new Uint8Array(36)],
    ['longer than MAX_FRAME_BYTES', new Uint8Array(MAX_FRAME_BYTES + 1)],
    ['whose capture time is NaN', new Uint8Array(40).fill(0xff)],
  ])('rejects a frame %s', (_, frame) => {
    expect(parseFrame(frame)).toBeNull();
  });

  it('never throws on random bytes', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 64, size: 'max' }), (bytes) => {
      expect(() => parseFrame(bytes)).not.toThrow();
    });

    fc.assert(property, { seed: 1 });
  });
});

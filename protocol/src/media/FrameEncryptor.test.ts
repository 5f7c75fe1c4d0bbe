import { createDecipheriv } from 'node:crypto';

import { hexToBytes } from '@noble/hashes/utils.js';

import { MAX_ACCESS_UNIT_BYTES } from './frame';
import { createEncryptor, createPlainFrame } from './testing/frames';

describe('FrameEncryptor', () => {
  it('produces AES-256-GCM with the header as associated data and frameIndex as nonce', () => {
    const encryptor = createEncryptor();
    encryptor.encryptFrame(createPlainFrame());

    const { bytes } = encryptor.encryptFrame(createPlainFrame({ data: Uint8Array.of(9, 8, 7) }));

    const nonce = hexToBytes('000000000000000000000001');
    const decipher = createDecipheriv('aes-256-gcm', hexToBytes(encryptor.mediaKey), nonce);
    decipher.setAAD(bytes.subarray(0, 21)).setAuthTag(bytes.subarray(-16));
    expect([...decipher.update(bytes.subarray(21, -16)), ...decipher.final()]).toEqual([9, 8, 7]);
  });

  it('increments frameIndex on every encryption, across keyframes', () => {
    const encryptor = createEncryptor();

    const frameIndices = [true, false, true].map(
      (isKeyframe) => encryptor.encryptFrame(createPlainFrame({ isKeyframe })).header.frameIndex,
    );

    expect(frameIndices).toEqual([0, 1, 2]);
  });

  it('generates a key for each instance', () => {
    expect(createEncryptor().mediaKey).not.toBe(createEncryptor().mediaKey);
  });

  it('refuses an oversized access unit and leaves a gap in its place', () => {
    const encryptor = createEncryptor();
    const oversizedFrame = createPlainFrame({ data: new Uint8Array(MAX_ACCESS_UNIT_BYTES + 1) });

    expect(() => encryptor.encryptFrame(oversizedFrame)).toThrow(RangeError);
    expect(encryptor.encryptFrame(createPlainFrame()).header.frameIndex).toBe(1);
  });
});

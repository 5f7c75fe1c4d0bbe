import { createDecipheriv } from 'node:crypto';

import { type Answer, FRAME_TAG_BYTES, type Transport } from '@outboard/protocol';

import type { AccessUnit, Cryptography, DecoderListener, VideoDecoder } from '../../services';

export const COMPUTER = { address: '192.0.2.1', port: 40_000 };

export function createAnswer(
  { ssrc, mediaKey }: { ssrc: number; mediaKey: string },
  transport: Transport,
): Answer {
  const format = { codec: 'h264', width: 1280, height: 800, fps: 60 } as const;
  return { type: 'answer', offerIndex: 0, mode: 'mirror', transport, ssrc, mediaKey, ...format };
}

/** Its promises settle as microtasks, so fake timers need no real time. */
export const frameCrypto: Pick<Cryptography, 'createFrameDecryptor'> = {
  createFrameDecryptor: async (key) => ({
    async decrypt({ nonce, associatedData, ciphertext }) {
      const decipher = createDecipheriv('aes-256-gcm', key, nonce);
      decipher.setAAD(associatedData).setAuthTag(ciphertext.subarray(-FRAME_TAG_BYTES));
      const plaintext = decipher.update(ciphertext.subarray(0, -FRAME_TAG_BYTES));
      decipher.final();
      return new Uint8Array(plaintext);
    },
  }),
};

/** Records what it is given, and reports each frame as decoded unless `isStalled`. */
export class RecordingDecoder implements Pick<VideoDecoder, 'start' | 'submitAccessUnit'> {
  readonly accessUnits: AccessUnit[] = [];
  listener!: DecoderListener;
  isStalled = false;

  get frameIndices() {
    return this.accessUnits.map(({ frameIndex }) => frameIndex);
  }

  start(_format: unknown, listener: DecoderListener) {
    this.listener = listener;
  }

  submitAccessUnit(accessUnit: AccessUnit) {
    this.accessUnits.push(accessUnit);
    if (!this.isStalled) this.listener.onFrameDecoded(accessUnit.frameIndex);
  }
}

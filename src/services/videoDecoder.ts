import { type HardwareDecoder, videoDecoderModule } from '@modules/video-decoder';
import { alignSize, type Size } from '@outboard/protocol';

import type { DecoderCapability, VideoDecoder } from '@/domain/services';

import { toPlainBytes } from './plainBytes';

/** The fractions of the screen size that a decoder is asked about, largest first. */
const PROBE_SCALES = [1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3];

async function probeDecoder(
  { codec, sizeAlignment }: HardwareDecoder,
  size: Size,
  fps: number,
): Promise<DecoderCapability | null> {
  for (const scale of PROBE_SCALES) {
    const maxSize = alignSize(
      { width: Math.round(size.width * scale), height: Math.round(size.height * scale) },
      sizeAlignment,
    );
    if (await videoDecoderModule.isFormatSupported(codec, maxSize.width, maxSize.height, fps)) {
      return { codec, maxSize, sizeAlignment };
    }
  }
  return null;
}

export function createVideoDecoder(): VideoDecoder {
  let streamId = 0;
  let subscriptions: { remove(): void }[] = [];

  function removeSubscriptions(): void {
    for (const subscription of subscriptions) subscription.remove();
    subscriptions = [];
  }

  return {
    async probeCodecs(size, fps) {
      const decoders = await videoDecoderModule.listDecoders();
      const capabilities = await Promise.all(
        decoders.map((decoder) => probeDecoder(decoder, size, fps)),
      );
      return capabilities.filter((capability) => capability !== null);
    },

    start({ codec, width, height }, listener) {
      removeSubscriptions();
      streamId += 1;
      subscriptions = [
        videoDecoderModule.addListener('onKeyframeNeeded', (event) => {
          if (event.streamId === streamId) listener.onKeyframeNeeded();
        }),
        videoDecoderModule.addListener('onFrameDecoded', (event) => {
          if (event.streamId === streamId) listener.onFrameDecoded(event.frameIndex);
        }),
        videoDecoderModule.addListener('onDecoderError', (event) => {
          if (event.streamId === streamId) listener.onError(event.message);
        }),
      ];
      videoDecoderModule.start(streamId, codec, width, height);
    },

    submitAccessUnit({ data, frameIndex, isKeyframe }) {
      videoDecoderModule.submitAccessUnit(toPlainBytes(data), frameIndex, isKeyframe);
    },

    stop() {
      removeSubscriptions();
      videoDecoderModule.stop();
    },
  };
}

import { EventEmitter } from 'node:events';

import { assertPlainBytes } from './nativeCrypto';

/** The native side of modules/video-decoder. It decodes every access unit at once. */
export class NativeVideoDecoder {
  decoders = [
    { codec: 'h264', sizeAlignment: 2 },
    { codec: 'h265', sizeAlignment: 2 },
  ];
  maxPixelRate = Infinity;
  stream: { streamId: number; codec: string; width: number; height: number } | null = null;
  accessUnits: { data: Uint8Array; frameIndex: number; isKeyframe: boolean }[] = [];
  events = new EventEmitter();

  reset() {
    Object.assign(this, new NativeVideoDecoder());
  }

  addListener(name: string, listener: (event: object) => void) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  async listDecoders() {
    return this.decoders;
  }

  async isFormatSupported(_codec: string, width: number, height: number, fps: number) {
    return width * height * fps <= this.maxPixelRate;
  }

  start(streamId: number, codec: string, width: number, height: number) {
    this.stream = { streamId, codec, width, height };
    this.sendEvent('onKeyframeNeeded');
  }

  submitAccessUnit(data: Uint8Array, frameIndex: number, isKeyframe: boolean) {
    assertPlainBytes(data);
    this.accessUnits.push({ data: data.slice(), frameIndex, isKeyframe });
    this.sendEvent('onFrameDecoded', { frameIndex });
  }

  stop() {
    this.stream = null;
  }

  /** The event reaches JavaScript in a later task. */
  sendEvent(name: string, body = {}) {
    const event = { ...body, streamId: this.stream?.streamId };
    setTimeout(() => this.events.emit(name, event), 0);
  }
}

import { flushEvents, native } from './testing/nativeModules';

import { createVideoDecoder } from './videoDecoder';

const SCREEN_SIZE = { width: 2360, height: 1640 };
const FORMAT = { codec: 'h264', ...SCREEN_SIZE };

function createListener() {
  return { onKeyframeNeeded: jest.fn(), onFrameDecoded: jest.fn(), onError: jest.fn() };
}

function startDecoder() {
  const decoder = createVideoDecoder();
  const listener = createListener();
  decoder.start(FORMAT, listener);
  return { decoder, listener };
}

describe('probeCodecs', () => {
  it('gives the screen size for each decoder that sustains it', async () => {
    expect(await createVideoDecoder().probeCodecs(SCREEN_SIZE, 60)).toEqual([
      { codec: 'h264', maxSize: SCREEN_SIZE, sizeAlignment: 2 },
      { codec: 'h265', maxSize: SCREEN_SIZE, sizeAlignment: 2 },
    ]);
  });

  it('scales the size down to the limit at the frame rate', async () => {
    native.decoder.maxPixelRate = 1920 * 1080 * 60;
    const [capability] = await createVideoDecoder().probeCodecs(SCREEN_SIZE, 60);
    expect(capability.maxSize).toEqual({ width: 1652, height: 1148 });
  });

  it('aligns the size', async () => {
    native.decoder.decoders = [{ codec: 'h264', sizeAlignment: 16 }];
    const [capability] = await createVideoDecoder().probeCodecs(SCREEN_SIZE, 60);
    expect(capability.maxSize).toEqual({ width: 2352, height: 1632 });
  });

  it('omits a decoder that sustains no usable size', async () => {
    native.decoder.maxPixelRate = 320 * 240 * 30;
    expect(await createVideoDecoder().probeCodecs(SCREEN_SIZE, 60)).toEqual([]);
  });
});

describe('a stream', () => {
  it('starts the native decoder and relays its keyframe request', async () => {
    const { listener } = startDecoder();
    await flushEvents();
    expect(native.decoder.stream).toMatchObject(FORMAT);
    expect(listener.onKeyframeNeeded).toHaveBeenCalledTimes(1);
  });

  it('submits a view of a Buffer as plain bytes', async () => {
    const { decoder, listener } = startDecoder();
    const data = Buffer.from([9, 0, 0, 1, 0x65]).subarray(1);
    decoder.submitAccessUnit({ data, frameIndex: 4, isKeyframe: true });
    await flushEvents();
    expect(native.decoder.accessUnits).toEqual([
      { data: Uint8Array.of(0, 0, 1, 0x65), frameIndex: 4, isKeyframe: true },
    ]);
    expect(listener.onFrameDecoded).toHaveBeenCalledWith(4);
  });

  it('relays an error', async () => {
    const { listener } = startDecoder();
    native.decoder.sendEvent('onDecoderError', { message: 'status -12903' });
    await flushEvents();
    expect(listener.onError).toHaveBeenCalledWith('status -12903');
  });

  it('drops a late event of the stream that it replaced', async () => {
    const { decoder, listener } = startDecoder();
    const nextListener = createListener();
    native.decoder.sendEvent('onFrameDecoded', { frameIndex: 900 });
    decoder.start(FORMAT, nextListener);
    await flushEvents();
    expect(listener.onFrameDecoded).not.toHaveBeenCalled();
    expect(nextListener.onFrameDecoded).not.toHaveBeenCalled();
  });

  it('reports nothing after stop', async () => {
    const { decoder, listener } = startDecoder();
    decoder.stop();
    await flushEvents();
    expect(native.decoder.stream).toBeNull();
    expect(listener.onKeyframeNeeded).not.toHaveBeenCalled();
  });
});

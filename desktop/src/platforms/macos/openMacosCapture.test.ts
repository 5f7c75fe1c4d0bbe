import koffi from 'koffi';

import { openMacosCapture } from './openMacosCapture';
import { ScreenCaptureKit } from './ScreenCaptureKit';
import { createFakeMacos } from './testing/createFakeMacos';

const DISPLAY = { id: '7', pixelSize: { width: 20, height: 16 } };
/** Core Video pads its rows. */
const STRIDE = 128;

function createCaptureKit({ startErrorCode = null, listDisplayIds = () => [9, 7] } = {}) {
  const { macos, heap } = createFakeMacos({
    methods: {
      'getShareableContentExcludingDesktopWindows:onScreenWindowsOnly:completionHandler:': (
        _class,
        _desktop,
        _onScreen,
        block,
      ) => heap.callBlock(block, heap.wrapValue('content')),
      displays: () => heap.wrapValue(listDisplayIds().map((id) => heap.wrapValue(id))),
      displayID: ({ value }) => value,
      'addStreamOutput:type:sampleHandlerQueue:error:': () => true,
      'startCaptureWithCompletionHandler:': (_stream, block) =>
        heap.callBlock(block, startErrorCode && heap.wrapValue(startErrorCode)),
      'stopCaptureWithCompletionHandler:': (_stream, block) => heap.callBlock(block),
      code: ({ value }) => value,
      localizedDescription: () => heap.wrapValue('description'),
    },
    functions: {
      CMSampleBufferGetImageBuffer: (sample) => (heap.getValue(sample) ? sample : null),
      CVPixelBufferLockBaseAddress: () => 0,
      CVPixelBufferUnlockBaseAddress: () => 0,
      CVPixelBufferGetBaseAddressOfPlane: (buffer, index) =>
        koffi.address(heap.getValue(buffer)[index]),
      CVPixelBufferGetBytesPerRowOfPlane: () => STRIDE,
      CVPixelBufferGetHeightOfPlane: (buffer, index) =>
        heap.getValue(buffer)[index].length / STRIDE,
    },
  });
  const options = { fps: 60, onChange: vi.fn(), onError: vi.fn() };
  const captureKit = new ScreenCaptureKit(macos);
  const getStream = () =>
    heap.messages.find(({ selector }) => selector.startsWith('startCapture')).receiver;

  return {
    heap,
    options,
    openCapture: () => openMacosCapture(macos.frameworks, captureKit, DISPLAY, options),
    /** Each row of a plane holds `firstValue` plus its index. Null stands for an idle sample. */
    deliverSample(firstValue) {
      const createPlane = (rowCount) =>
        Uint8Array.from(
          { length: STRIDE * rowCount },
          (_, index) => firstValue + Math.floor(index / STRIDE),
        );
      const value = firstValue && [createPlane(16), createPlane(8)];
      const sample = heap.createObject({ className: 'CMSampleBuffer', value });
      heap.callAddedMethod('stream:didOutputSampleBuffer:ofType:', getStream(), sample, null);
      heap.releaseObject(sample);
    },
    stopWithError: (code) =>
      heap.callAddedMethod('stream:didStopWithError:', getStream(), heap.wrapValue(code)),
  };
}

test('selects the display by its id, not its index', async () => {
  const { heap, openCapture } = createCaptureKit();

  await openCapture();

  const [display] = heap.findInstances('SCContentFilter')[0]['initWithDisplay:excludingWindows:'];
  expect(heap.getValue(display)).toBe(7);
});

test('waits for a new display to become shareable', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const listDisplayIds = vi.fn().mockReturnValueOnce([9]).mockReturnValue([9, 7]);

  const capture = createCaptureKit({ listDisplayIds }).openCapture();
  await vi.runAllTimersAsync();

  await expect(capture).resolves.toBeDefined();
});

test('asks for sRGB in BT.709 NV12 with the cursor, at twice the frame rate', async () => {
  const { heap, openCapture } = createCaptureKit();

  await openCapture();

  expect(heap.findInstances('SCStreamConfiguration')[0]).toMatchObject({
    'setWidth:': 20,
    'setHeight:': 16,
    'setMinimumFrameInterval:': { value: 1, timescale: 120, flags: 1, epoch: 0 },
    'setPixelFormat:': Buffer.from('420v').readUInt32BE(),
    'setColorMatrix:': heap.getNamedAddress('kCVImageBufferYCbCrMatrix_ITU_R_709_2'),
    'setColorSpaceName:': heap.getNamedAddress('kCGColorSpaceSRGB'),
    'setShowsCursor:': true,
  });
});

test('returns both planes of the newest sample', async () => {
  const { openCapture, deliverSample } = createCaptureKit();
  const capture = await openCapture();
  deliverSample(10);
  deliverSample(100);

  const { data, linesize } = (await capture.readFrame()).frame;

  expect([data[0][0], data[0][15 * linesize[0] + 19], data[1][7 * linesize[1] + 19]]).toEqual([
    100, 115, 107,
  ]);
});

test('does not report an idle sample as a change', async () => {
  const { openCapture, deliverSample, options } = createCaptureKit();
  await openCapture();

  deliverSample(10);
  deliverSample(null);

  expect(options.onChange).toHaveBeenCalledOnce();
});

test('reports "Stop Sharing" as a denial', async () => {
  const { openCapture, stopWithError, options } = createCaptureKit();
  await openCapture();

  stopWithError(-3817);

  expect(options.onError.mock.lastCall[0].problem).toBe('screen-recording-denied');
});

test('reports another failure with its code', async () => {
  const { openCapture, stopWithError, options } = createCaptureKit();
  await openCapture();

  stopWithError(-3815);

  expect(options.onError).toHaveBeenCalledWith(
    new Error('ScreenCaptureKit error -3815: description'),
  );
});

test('releases everything on close, and ignores a late sample', async () => {
  const { heap, openCapture, deliverSample } = createCaptureKit();
  const capture = await openCapture();
  deliverSample(10);
  deliverSample(20);

  await capture.close();
  deliverSample(30);

  expect(heap.listLiveClassNames()).toEqual(['OutboardStreamDelegate']);
});

test('releases everything when the stream fails to start', async () => {
  const { heap, openCapture } = createCaptureKit({ startErrorCode: -3802 });

  await expect(openCapture()).rejects.toThrow('-3802');

  expect(heap.listLiveClassNames()).toEqual(['OutboardStreamDelegate']);
});

import koffi from 'koffi';
import { AV_PIX_FMT_NV12 } from 'node-av/constants';
import type { Frame } from 'node-av/lib';

import { allocatePicture, getPlanes } from '../../media/ffmpeg';
import type { Pointer } from '../ffi';
import type { Capture, CaptureOptions, Display } from '../platform';
import type { Frameworks } from './frameworks';
import type { ScreenCaptureKit } from './ScreenCaptureKit';

const CV_PIXEL_BUFFER_LOCK_READ_ONLY = 0x1;

/** Holds the stream's newest sample, and copies its pixels only when they are read. */
export async function openMacosCapture(
  frameworks: Frameworks,
  screenCaptureKit: ScreenCaptureKit,
  display: Display,
  { fps, onChange, onError }: CaptureOptions,
): Promise<Capture> {
  const frame = allocatePicture(display.pixelSize, AV_PIX_FMT_NV12);
  let unreadSample: Pointer = null;
  let captureTimeMs = 0;

  function replaceSample(sample: Pointer): void {
    if (unreadSample) frameworks.CFRelease(unreadSample);
    unreadSample = sample && frameworks.CFRetain(sample);
  }

  function onSample(sample: Pointer): void {
    // On a still screen, samples carry a status and no picture.
    if (!frameworks.CMSampleBufferGetImageBuffer(sample)) return;
    replaceSample(sample);
    captureTimeMs = performance.now();
    onChange();
  }

  function releaseBuffers(): void {
    replaceSample(null);
    frame.free();
  }

  const stream = await screenCaptureKit
    .startStream(display, fps, { onSample, onError })
    .catch((error: unknown) => {
      releaseBuffers();
      throw error;
    });

  return {
    async readFrame() {
      if (unreadSample) {
        copyPixels(frameworks, frameworks.CMSampleBufferGetImageBuffer(unreadSample), frame);
        replaceSample(null);
      }
      return { frame, captureTimeMs };
    },
    async close() {
      await stream.stop();
      releaseBuffers();
    },
  };
}

function copyPixels(frameworks: Frameworks, pixelBuffer: Pointer, frame: Frame): void {
  const result = frameworks.CVPixelBufferLockBaseAddress(
    pixelBuffer,
    CV_PIXEL_BUFFER_LOCK_READ_ONLY,
  );
  if (result !== 0) throw new Error(`CVPixelBufferLockBaseAddress failed with error ${result}`);
  const { width, linesize } = frame;
  for (const [index, plane] of getPlanes(frame).entries()) {
    const address = frameworks.CVPixelBufferGetBaseAddressOfPlane(pixelBuffer, index);
    const stride = frameworks.CVPixelBufferGetBytesPerRowOfPlane(pixelBuffer, index);
    const rowCount = frameworks.CVPixelBufferGetHeightOfPlane(pixelBuffer, index);
    const source = Buffer.from(koffi.view(address, stride * rowCount));
    // In NV12, a row of either plane has `width` bytes.
    for (let row = 0; row < rowCount; row++) {
      source.copy(plane, row * linesize[index]!, row * stride, row * stride + width);
    }
  }
  frameworks.CVPixelBufferUnlockBaseAddress(pixelBuffer, CV_PIXEL_BUFFER_LOCK_READ_ONLY);
}

import type { Size } from '@outboard/protocol';

import type { Pointer } from '../ffi';
import { type Display, PlatformError } from '../platform';
import type { Macos } from './macos';

/** '420v': NV12 in limited range, which the GPU converts to and the encoders take as it is. */
const PIXEL_FORMAT_420V = 0x3432_3076;
const CM_TIME_FLAGS_VALID = 0x1;
const SC_STREAM_OUTPUT_TYPE_SCREEN = 0;
const SC_STREAM_ERROR_USER_DECLINED = -3801;
const SC_STREAM_ERROR_USER_STOPPED = -3817;

/** One buffer waits to be read, and the others keep the window server from stalling. */
const QUEUE_DEPTH = 5;
/** A new virtual display takes a moment to become shareable. */
const DISPLAY_LOOKUP = { attemptCount: 20, intervalMs: 250 };

export interface StreamListener {
  /** `sampleBuffer` is valid only during the call, unless retained. */
  onSample(sampleBuffer: Pointer): void;
  onError(error: Error): void;
}

export interface Stream {
  stop(): Promise<void>;
}

/** Starts SCStreams. Create one for the process, since it defines an Objective-C class. */
export class ScreenCaptureKit {
  private readonly listeners = new Map<Pointer, StreamListener>();
  /** Serves every stream and is never released, so a late callback always has a receiver. */
  private readonly delegate: Pointer;
  private readonly queue: Pointer;

  constructor(private readonly macos: Macos) {
    macos.objc.defineClass('OutboardStreamDelegate', [
      {
        selector: 'stream:didOutputSampleBuffer:ofType:',
        encoding: 'v@:@^vq',
        parameterTypes: ['void *', 'void *', 'intptr_t'],
        run: (stream: Pointer, sample: Pointer) => this.listeners.get(stream)?.onSample(sample),
      },
      {
        selector: 'stream:didStopWithError:',
        encoding: 'v@:@@',
        parameterTypes: ['void *', 'void *'],
        run: (stream: Pointer, error: Pointer) =>
          this.listeners.get(stream)?.onError(this.convertError(error)),
      },
    ]);
    this.delegate = macos.objc.sendMessage('OutboardStreamDelegate', 'new');
    this.queue = macos.dispatch.createSerialQueue('outboard.capture');
  }

  async startStream(display: Display, fps: number, listener: StreamListener): Promise<Stream> {
    const stream = await this.createStream(display, fps);
    this.listeners.set(stream, listener);
    const stop = async (): Promise<void> => {
      if (!this.listeners.delete(stream)) return;
      // This fails for a stream that has already stopped.
      await this.controlStream(stream, 'stopCaptureWithCompletionHandler:').catch(() => {});
      this.macos.objc.sendMessage(stream, 'release');
    };
    try {
      await this.controlStream(stream, 'startCaptureWithCompletionHandler:');
    } catch (error) {
      await stop();
      throw error;
    }
    return { stop };
  }

  /** The caller releases the stream. */
  private async createStream(display: Display, fps: number): Promise<Pointer> {
    const { objc, dispatch } = this.macos;
    const selector =
      'getShareableContentExcludingDesktopWindows:onScreenWindowsOnly:completionHandler:';
    for (let attempt = 0; attempt < DISPLAY_LOOKUP.attemptCount; attempt++) {
      const stream = await dispatch.waitForCompletion(
        (block) =>
          objc.runInPool(() => objc.sendMessage('SCShareableContent', selector, true, true, block)),
        (content, error) => {
          if (error) throw this.convertError(error);
          return objc.runInPool(() => this.createStreamFromContent(content, display, fps));
        },
      );
      if (stream) return stream;
      await new Promise((resolve) => setTimeout(resolve, DISPLAY_LOOKUP.intervalMs));
    }
    throw new Error(`ScreenCaptureKit does not list display ${display.id}`);
  }

  private createStreamFromContent(content: Pointer, display: Display, fps: number): Pointer {
    const { objc } = this.macos;
    const source = objc
      .listElements(objc.sendMessage(content, 'displays'))
      .find((candidate) => String(objc.sendMessage(candidate, 'displayID')) === display.id);
    if (!source) return null;

    const noWindows = objc.sendMessage('NSArray', 'array');
    const stream = objc.createObject(
      'SCStream',
      'initWithFilter:configuration:delegate:',
      objc.createObject('SCContentFilter', 'initWithDisplay:excludingWindows:', source, noWindows),
      this.createConfiguration(display.pixelSize, fps),
      this.delegate,
    );
    const hasOutput = objc.sendMessage(
      stream,
      'addStreamOutput:type:sampleHandlerQueue:error:',
      this.delegate,
      SC_STREAM_OUTPUT_TYPE_SCREEN,
      this.queue,
      null,
    );
    if (!hasOutput) throw new Error(`SCStream refused an output for display ${display.id}`);
    return objc.sendMessage(stream, 'retain');
  }

  private createConfiguration({ width, height }: Size, fps: number): Pointer {
    const { objc, frameworks } = this.macos;
    // An interval of 1/fps itself would drop each frame that comes slightly early.
    const interval = { value: 1, timescale: 2 * fps, flags: CM_TIME_FLAGS_VALID, epoch: 0 };
    const configuration = objc.createObject('SCStreamConfiguration', 'init');
    objc.setProperties(configuration, {
      'setWidth:': width,
      'setHeight:': height,
      'setMinimumFrameInterval:': interval,
      'setPixelFormat:': PIXEL_FORMAT_420V,
      'setColorMatrix:': frameworks.kCVImageBufferYCbCrMatrix_ITU_R_709_2,
      'setColorSpaceName:': frameworks.kCGColorSpaceSRGB,
      'setShowsCursor:': true,
      'setQueueDepth:': QUEUE_DEPTH,
    });
    return configuration;
  }

  private controlStream(
    stream: Pointer,
    selector: 'startCaptureWithCompletionHandler:' | 'stopCaptureWithCompletionHandler:',
  ): Promise<void> {
    const { objc, dispatch } = this.macos;
    return dispatch.waitForCompletion(
      (block) => objc.runInPool(() => objc.sendMessage(stream, selector, block)),
      (error) => {
        if (error) throw this.convertError(error);
      },
    );
  }

  private convertError(error: Pointer): Error {
    const { objc } = this.macos;
    const code = objc.sendMessage(error, 'code');
    const description = objc.runInPool(() =>
      objc.sendMessage(objc.sendMessage(error, 'localizedDescription'), 'UTF8String'),
    );
    const message = `ScreenCaptureKit error ${code}: ${description}`;
    // A PlatformError ends the session, so capture does not restart against the user's choice.
    return code === SC_STREAM_ERROR_USER_DECLINED || code === SC_STREAM_ERROR_USER_STOPPED
      ? new PlatformError('screen-recording-denied', message)
      : new Error(message);
  }
}

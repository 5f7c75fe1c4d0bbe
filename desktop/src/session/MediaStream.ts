import { type Answer, type Offer, type ReceiverReport, SessionError } from '@outboard/protocol';

import { openVideoPipeline, type VideoPipeline } from '../media/openVideoPipeline';
import type { Display } from '../platforms/platform';
import {
  type MediaCounters,
  type MediaSender,
  openMediaSender,
} from '../transport/openMediaSender';
import { computeStreamSize, type StreamFormat } from './negotiation';
import type { SessionContext } from './sessionContext';
import type { StatsSample, StreamInfo } from './sessionState';

/** The path of a stream's frames: UDP between two addresses, or the control connection. */
export interface MediaRoute {
  tabletAddress: string;
  localAddress: string;
  sendFrameOverControl(frame: Uint8Array): void;
}

export interface MediaStreamOptions {
  context: SessionContext;
  route: MediaRoute;
  offer: Offer;
  format: StreamFormat;
  display: Display;
  onError(error: SessionError): void;
}

/** The capture, encoder and sender behind one answer. */
export class MediaStream {
  /** Whether the tablet has requested its first frame. */
  isStarted = false;

  private previousReading: MediaCounters & { timeMs: number };

  private constructor(
    readonly display: Display,
    readonly parameters: Omit<Answer, 'type' | 'mode'>,
    private readonly sender: MediaSender,
    private readonly pipeline: VideoPipeline,
  ) {
    this.previousReading = { ...sender.getCounters(), timeMs: performance.now() };
  }

  /** Rejects with a SessionError. */
  static async open(options: MediaStreamOptions): Promise<MediaStream> {
    const { context, route, offer, format, display, onError } = options;
    const { platform, encoders } = context;
    const { codec, transport, fps } = format;
    const { offerIndex, rtpPort } = offer;
    const size = computeStreamSize(display.pixelSize, format);

    const sender = await openMediaSender({ ...route, transport, rtpPort, size, fps }).catch(
      (cause: unknown) => {
        throw new SessionError('connection-lost', 'RTP socket did not open', { cause });
      },
    );
    try {
      const source = { platform, display, encoders, codec, size, fps };
      const pipeline = await openVideoPipeline({ ...source, sink: sender, onError });
      const { ssrc, mediaKey } = sender;
      const parameters = { offerIndex, codec, transport, ...size, fps, ssrc, mediaKey };
      return new MediaStream(display, parameters, sender, pipeline);
    } catch (error) {
      sender.close();
      throw error;
    }
  }

  getInfo(): StreamInfo {
    const { width, height, codec, transport, fps } = this.parameters;
    const { name, isHardware } = this.pipeline.encoder;
    return { width, height, codec, transport, fps, encoder: { name, isHardware } };
  }

  requestKeyframe(): void {
    this.isStarted = true;
    this.pipeline.requestKeyframe();
  }

  handleReport(report: ReceiverReport): void {
    this.sender.handleReport(report);
  }

  /** Returns the rates since the previous call. */
  takeSample(): StatsSample {
    const previous = this.previousReading;
    const current = { ...this.sender.getCounters(), timeMs: performance.now() };
    this.previousReading = current;
    const elapsedSeconds = (current.timeMs - previous.timeMs) / 1_000;
    return {
      fps: (current.sentFrameCount - previous.sentFrameCount) / elapsedSeconds,
      bitrateMbps: ((current.sentByteCount - previous.sentByteCount) * 8) / 1e6 / elapsedSeconds,
      delayMs: current.delayMs,
    };
  }

  async close(): Promise<void> {
    this.sender.close();
    await this.pipeline.close();
  }
}

import type { Answer, TabletMessage } from '@outboard/protocol';

import type { Cryptography, Endpoint, VideoDecoder } from '../services';

/** An authenticated frame. */
export interface ReceivedFrame {
  byteCount: number;
  captureDelayMs: number;
  /** Receive time minus capture time, on the computer's clock; never negative. */
  e2eDelayMs: number;
  /** The screen has not changed since the previous frame. */
  isUnchanged: boolean;
}

export interface StreamListener {
  /** A keyframeRequest was sent. The first one starts the media. */
  onKeyframeRequested(): void;
  onFrameReceived(frame: ReceivedFrame): void;
  onFrameDecoded(): void;
  onFramesDropped(frameCount: number): void;
  /** The receiver has requested a keyframe, from which the decoder may recover. */
  onDecoderError(message: string): void;
}

export interface StreamReceiverOptions {
  answer: Answer;
  computerAddress: string;
  decoder: VideoDecoder;
  crypto: Cryptography;
  sendMessage(message: TabletMessage): void;
  sendDatagram(datagram: Uint8Array, destination: Endpoint): void;
  /** Computer time minus tablet time. */
  getClockOffsetMs(): number;
  getRoundTripMs(): number;
  listener: StreamListener;
}

/** Receives the stream of one answer: reassembles, decrypts, decodes, repairs and reports. */
export interface StreamReceiver {
  /** Whether any packet or frame of this stream has arrived. */
  readonly hasReceivedData: boolean;
  receiveDatagram(datagram: Uint8Array, source: Endpoint): void;
  /** One frame of the TCP transport. */
  receiveFrame(frame: Uint8Array): void;
  /** Stops all timers and callbacks. It leaves the decoder running, so the picture stays. */
  close(): void;
}

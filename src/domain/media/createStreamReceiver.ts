import {
  hexToBytes,
  type ParsedFrame,
  parseFrame,
  RECEIVER_REPORT_INTERVAL_MS,
  REPAIR_TIMEOUT_MS,
} from '@outboard/protocol';

import { DecryptionQueue } from './DecryptionQueue';
import { ReceptionStats } from './ReceptionStats';
import { RtpReceiver } from './RtpReceiver';
import { StreamDecoder } from './StreamDecoder';
import type { StreamReceiver, StreamReceiverOptions } from './streamReceiver';

/**
 * Starts the decoder and the receive path: RtpReceiver (on RTP only), then DecryptionQueue, then
 * StreamDecoder.
 */
export function createStreamReceiver(options: StreamReceiverOptions): StreamReceiver {
  const { answer, listener } = options;
  const isRtp = answer.transport === 'rtp';
  const stats = new ReceptionStats(answer.ssrc);
  /** Null until the key is imported. */
  let decryptionQueue: DecryptionQueue | null = null;
  let isClosed = false;

  const rtpReceiver = new RtpReceiver(options, {
    onPacket: (byteCount, nowMs) => stats.recordBytes(byteCount, nowMs),
    onFrame: (bytes, frameIndex, nowMs) => {
      const discardFrame = (): void => rtpReceiver.reassembler.discardFrame(frameIndex);
      const frame = parseFrame(bytes);
      if (frame?.header.frameIndex === frameIndex) decryptFrame(frame, nowMs, discardFrame);
      else discardFrame();
    },
  });

  const streamDecoder = new StreamDecoder(options.decoder, {
    onKeyframeRequest: () => {
      options.sendMessage({ type: 'keyframeRequest', ssrc: answer.ssrc });
      listener.onKeyframeRequested();
    },
    onFrameSubmitted: (frameIndex, droppedCount) => {
      rtpReceiver.reassembler.confirmFrame(frameIndex);
      if (droppedCount > 0) listener.onFramesDropped(droppedCount);
    },
    onFrameDecoded: (frameIndex) => {
      stats.recordDecodedFrame(frameIndex);
      listener.onFrameDecoded();
    },
    onError: (message) => listener.onDecoderError(message),
  });

  function decryptFrame(frame: ParsedFrame, arrivalTimeMs: number, onFailure?: () => void): void {
    decryptionQueue?.decryptFrame(frame, (data) => {
      if (data) acceptFrame(frame, data, arrivalTimeMs);
      else onFailure?.();
    });
  }

  function acceptFrame(frame: ParsedFrame, data: Uint8Array, arrivalTimeMs: number): void {
    const { frameIndex, captureTimeMs, captureDelayMs, isKeyframe, isUnchanged } = frame.header;
    if (!streamDecoder.sequencer.isNewFrame(frameIndex)) return;
    const e2eDelayMs = Math.max(0, arrivalTimeMs + options.getClockOffsetMs() - captureTimeMs);
    const byteCount = frame.associatedData.length + frame.ciphertext.length;
    stats.recordAuthenticatedFrame({ frameIndex, arrivalTimeMs, delayMs: e2eDelayMs });
    listener.onFrameReceived({ byteCount, captureDelayMs, e2eDelayMs, isUnchanged });
    streamDecoder.sequencer.addFrame({ data, frameIndex, isKeyframe }, arrivalTimeMs);
  }

  function sendFeedback(): void {
    const nowMs = performance.now();
    const report = stats.takeReport(nowMs, options.getRoundTripMs());
    if (report) options.sendMessage(report);
    rtpReceiver.requestMissingPackets(nowMs);
    // TCP delivers in order, so nothing can fill a gap there.
    if (streamDecoder.sequencer.hasExpiredGap(nowMs, isRtp ? REPAIR_TIMEOUT_MS : 0)) {
      streamDecoder.requireKeyframe();
    }
  }

  streamDecoder.start({ codec: answer.codec, width: answer.width, height: answer.height });
  const feedbackTimer = setInterval(sendFeedback, RECEIVER_REPORT_INTERVAL_MS);
  options.crypto.createFrameDecryptor(hexToBytes(answer.mediaKey)).then(
    (decryptor) => {
      decryptionQueue = new DecryptionQueue(decryptor);
      streamDecoder.enableKeyframeRequests();
    },
    (error: unknown) => {
      if (!isClosed) listener.onDecoderError(`Cannot import mediaKey: ${String(error)}`);
    },
  );

  return {
    get hasReceivedData() {
      return stats.hasReceivedData;
    },
    receiveDatagram(datagram, source) {
      if (isRtp && !isClosed) rtpReceiver.receiveDatagram(datagram, source);
    },
    receiveFrame(bytes) {
      const frame = parseFrame(bytes);
      if (isRtp || isClosed || frame?.header.ssrc !== answer.ssrc) return;
      const nowMs = performance.now();
      stats.recordBytes(bytes.length, nowMs);
      decryptFrame(frame, nowMs);
    },
    close() {
      isClosed = true;
      clearInterval(feedbackTimer);
      streamDecoder.close();
      decryptionQueue?.clear();
    },
  };
}

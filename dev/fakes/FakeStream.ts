import { gcm } from '@noble/ciphers/aes.js';
import {
  type ConnectionToTablet,
  FrameEncryptor,
  packetizeFrame,
  STILL_FRAME_INTERVAL_MS,
  type Transport,
} from '@outboard/protocol';

import type { DatagramSocket } from '@/domain/services';

import { portableCrypto } from './portableCrypto';

/** The frames that the computer sends, and their metadata. */
export interface FakeFrameScript {
  sendsFrames: boolean;
  /** Sends one unchanged frame every 500 ms, as the companion does for a still screen. */
  isStill: boolean;
  frameByteCount: number;
  captureDelayMs: number;
  /** How long before it is sent each frame claims to have been captured. */
  frameAgeMs: number;
  /** Computer time minus tablet time. */
  clockOffsetMs: number;
}

export const DEFAULT_FRAME_SCRIPT: FakeFrameScript = {
  sendsFrames: true,
  isStill: false,
  frameByteCount: 64,
  captureDelayMs: 6,
  frameAgeMs: 14,
  clockOffsetMs: 1_000_000,
};

export interface FakeStreamOptions {
  script: FakeFrameScript;
  transport: Transport;
  fps: number;
  connection: ConnectionToTablet;
  rtpSocket: DatagramSocket;
  rtpPort: number;
}

/** The encrypted frames of one answer. Their content is zeros. */
export class FakeStream {
  /** How many frames went over the control socket, and how many over RTP. */
  readonly sentFrameCounts: Record<Transport, number> = { tcp: 0, rtp: 0 };

  private readonly encryptor = new FrameEncryptor({
    getRandomBytes: portableCrypto.getRandomBytes,
    encryptAesGcm: ({ key, nonce, associatedData, plaintext }) =>
      gcm(key, nonce, associatedData).encrypt(plaintext),
  });
  private isKeyframeRequested = false;
  private sequenceNumber = 0;
  private nextFrameTimeMs = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: FakeStreamOptions) {}

  get ssrc(): number {
    return this.encryptor.ssrc;
  }

  get mediaKey(): string {
    return this.encryptor.mediaKey;
  }

  /** The first request starts the stream. */
  requestKeyframe(): void {
    this.isKeyframeRequested = true;
    this.stop();
    this.nextFrameTimeMs = performance.now();
    this.runFrameLoop();
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private runFrameLoop(): void {
    const { script, fps } = this.options;
    if (script.sendsFrames) this.sendFrame();
    this.nextFrameTimeMs += script.isStill ? STILL_FRAME_INTERVAL_MS : 1_000 / fps;
    this.timer = setTimeout(
      () => this.runFrameLoop(),
      Math.max(1, Math.round(this.nextFrameTimeMs - performance.now())),
    );
  }

  private sendFrame(): void {
    const { script, transport, connection, rtpSocket, rtpPort } = this.options;
    const frame = this.encryptor.encryptFrame({
      data: new Uint8Array(script.frameByteCount),
      captureTimeMs: performance.now() + script.clockOffsetMs - script.frameAgeMs,
      captureDelayMs: script.captureDelayMs,
      isKeyframe: this.isKeyframeRequested,
      isUnchanged: script.isStill,
    });
    this.isKeyframeRequested = false;
    this.sentFrameCounts[transport] += 1;
    if (transport === 'tcp') {
      connection.sendFrame(frame.bytes);
      return;
    }
    const packets = packetizeFrame(frame, this.sequenceNumber);
    this.sequenceNumber += packets.length;
    for (const packet of packets)
      rtpSocket.send(packet, { address: connection.remoteAddress, port: rtpPort });
  }
}

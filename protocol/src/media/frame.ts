/**
 * A frame is `ssrc u32 | frameIndex u32 | captureTimeMs f64 | captureDelayUs u32 | flags u8`,
 * big-endian, then one access unit under AES-256-GCM. The header is the associated data.
 */
import { MAX_FRAME_BYTES } from '../connection/records';

export const FRAME_HEADER_BYTES = 21;
export const FRAME_TAG_BYTES = 16;
export const MAX_ACCESS_UNIT_BYTES = MAX_FRAME_BYTES - FRAME_HEADER_BYTES - FRAME_TAG_BYTES;

const NONCE_BYTES = 12;
const MAX_UINT32 = 0xffff_ffff;
const KEYFRAME_FLAG = 0b01;
const UNCHANGED_FLAG = 0b10;

export interface FrameHeader {
  ssrc: number;
  frameIndex: number;
  /** On the computer's monotonic clock. */
  captureTimeMs: number;
  /** From capture to encryption. */
  captureDelayMs: number;
  isKeyframe: boolean;
  /** The screen has not changed since the previous frame. */
  isUnchanged: boolean;
}

/** The parts of an encrypted frame. `header` is unauthenticated until `ciphertext` decrypts. */
export interface ParsedFrame {
  header: FrameHeader;
  nonce: Uint8Array;
  associatedData: Uint8Array;
  /** Ends with the tag. */
  ciphertext: Uint8Array;
}

export function encodeFrameHeader(header: FrameHeader): Uint8Array {
  const view = new DataView(new ArrayBuffer(FRAME_HEADER_BYTES));
  const captureDelayUs = Math.round(header.captureDelayMs * 1_000);
  view.setUint32(0, header.ssrc);
  view.setUint32(4, header.frameIndex);
  view.setFloat64(8, header.captureTimeMs);
  view.setUint32(16, Math.min(MAX_UINT32, Math.max(0, captureDelayUs)));
  view.setUint8(
    20,
    (header.isKeyframe ? KEYFRAME_FLAG : 0) | (header.isUnchanged ? UNCHANGED_FLAG : 0),
  );
  return new Uint8Array(view.buffer);
}

/** Throws a RangeError if `frame` is shorter than a header. */
export function decodeFrameHeader(frame: Uint8Array): FrameHeader {
  const view = new DataView(frame.buffer, frame.byteOffset, frame.length);
  const flags = view.getUint8(20);
  return {
    ssrc: view.getUint32(0),
    frameIndex: view.getUint32(4),
    captureTimeMs: view.getFloat64(8),
    captureDelayMs: view.getUint32(16) / 1_000,
    isKeyframe: (flags & KEYFRAME_FLAG) !== 0,
    isUnchanged: (flags & UNCHANGED_FLAG) !== 0,
  };
}

/** Returns `frameIndex` as a 96-bit big-endian integer. */
export function createFrameNonce(frameIndex: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(NONCE_BYTES));
  view.setUint32(NONCE_BYTES - 4, frameIndex);
  return new Uint8Array(view.buffer);
}

/** Returns views into `frame`, or null if its length or capture time is invalid. */
export function parseFrame(frame: Uint8Array): ParsedFrame | null {
  if (frame.length < FRAME_HEADER_BYTES + FRAME_TAG_BYTES || frame.length > MAX_FRAME_BYTES) {
    return null;
  }
  const header = decodeFrameHeader(frame);
  if (!Number.isFinite(header.captureTimeMs)) return null;
  return {
    header,
    nonce: createFrameNonce(header.frameIndex),
    associatedData: frame.subarray(0, FRAME_HEADER_BYTES),
    ciphertext: frame.subarray(FRAME_HEADER_BYTES),
  };
}

/**
 * A packet is the 12-byte RTP header of RFC 3550, then `frameIndex u32 | packetIndex u16 |
 * packetCount u16`, then one fragment of an encrypted frame.
 */
import { MAX_FRAME_BYTES } from '../connection/records';
import type { EncryptedFrame } from './FrameEncryptor';

/** Fits a 1,500-byte MTU with room for tunnel headers. */
export const MAX_DATAGRAM_BYTES = 1_400;

const PACKET_HEADER_BYTES = 20;
export const MAX_FRAGMENT_BYTES = MAX_DATAGRAM_BYTES - PACKET_HEADER_BYTES;
export const MAX_PACKETS_PER_FRAME = Math.ceil(MAX_FRAME_BYTES / MAX_FRAGMENT_BYTES);

/** Version 2, with no padding, extension or contributing source. */
const FIRST_BYTE = 0x80;
const MARKER_BIT = 0x80;
const PAYLOAD_TYPE = 96;
const TIMESTAMP_TICKS_PER_MS = 90;

export interface RtpPacket {
  ssrc: number;
  sequenceNumber: number;
  frameIndex: number;
  packetIndex: number;
  packetCount: number;
  /** Empty in a tail probe. */
  fragment: Uint8Array;
}

/** Reduces `value`, which may be negative, to RTP's 16-bit sequence space. */
export function wrapSequenceNumber(value: number): number {
  return value & 0xffff;
}

/** Returns the datagrams of `frame`, numbered consecutively from `firstSequenceNumber`. */
export function packetizeFrame(
  { header, bytes }: EncryptedFrame,
  firstSequenceNumber: number,
): Uint8Array[] {
  const packetCount = Math.ceil(bytes.length / MAX_FRAGMENT_BYTES);
  // One allocation holds all datagrams of the frame.
  const buffer = new Uint8Array(bytes.length + packetCount * PACKET_HEADER_BYTES);
  const view = new DataView(buffer.buffer);

  return Array.from({ length: packetCount }, (_, packetIndex) => {
    const offset = packetIndex * MAX_DATAGRAM_BYTES;
    const fragmentOffset = packetIndex * MAX_FRAGMENT_BYTES;
    view.setUint8(offset, FIRST_BYTE);
    view.setUint8(offset + 1, PAYLOAD_TYPE | (packetIndex === packetCount - 1 ? MARKER_BIT : 0));
    view.setUint16(offset + 2, wrapSequenceNumber(firstSequenceNumber + packetIndex));
    view.setUint32(offset + 4, Math.round(header.captureTimeMs * TIMESTAMP_TICKS_PER_MS));
    view.setUint32(offset + 8, header.ssrc);
    view.setUint32(offset + 12, header.frameIndex);
    view.setUint16(offset + 16, packetIndex);
    view.setUint16(offset + 18, packetCount);
    buffer.set(
      bytes.subarray(fragmentOffset, fragmentOffset + MAX_FRAGMENT_BYTES),
      offset + PACKET_HEADER_BYTES,
    );
    return buffer.subarray(offset, offset + MAX_DATAGRAM_BYTES);
  });
}

/**
 * A tail probe is the newest packet without its fragment. It reveals a loss that no later packet
 * would reveal, at the end of a frame or before a still screen.
 */
export function createTailProbe(newestDatagram: Uint8Array): Uint8Array {
  return newestDatagram.subarray(0, PACKET_HEADER_BYTES);
}

/** Returns null for anything but a well-formed packet. `fragment` is a view into `datagram`. */
export function parseRtpPacket(datagram: Uint8Array): RtpPacket | null {
  const { length } = datagram;
  if (length < PACKET_HEADER_BYTES || length > MAX_DATAGRAM_BYTES) return null;
  const view = new DataView(datagram.buffer, datagram.byteOffset, length);
  if (view.getUint8(0) !== FIRST_BYTE || (view.getUint8(1) & ~MARKER_BIT) !== PAYLOAD_TYPE) {
    return null;
  }
  const packetIndex = view.getUint16(16);
  const packetCount = view.getUint16(18);
  if (packetIndex >= packetCount || packetCount > MAX_PACKETS_PER_FRAME) return null;
  return {
    ssrc: view.getUint32(8),
    sequenceNumber: view.getUint16(2),
    frameIndex: view.getUint32(12),
    packetIndex,
    packetCount,
    fragment: datagram.subarray(PACKET_HEADER_BYTES),
  };
}

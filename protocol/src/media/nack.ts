/**
 * The generic NACK of RFC 4585, section 6.2.1: a 12-byte RTCP header, then entries of a sequence
 * number and a bitmask of the 16 that follow it.
 */
import { wrapSequenceNumber } from './rtp';

/** Keeps a NACK in one datagram even if each sequence number needs its own entry. */
export const MAX_NACK_SEQUENCE_COUNT = 256;

/** Version 2, no padding, feedback format 1. */
const FIRST_BYTE = 0x81;
/** RTPFB, transport-layer feedback. */
const PACKET_TYPE = 205;
const HEADER_BYTES = 12;
const ENTRY_BYTES = 4;
const BITMASK_BITS = 16;

export interface Nack {
  /** Of the media source. */
  ssrc: number;
  /** In sending order; at most MAX_NACK_SEQUENCE_COUNT. */
  sequenceNumbers: number[];
}

export function encodeNack({ ssrc, sequenceNumbers }: Nack): Uint8Array {
  const entries: { sequenceNumber: number; bitmask: number }[] = [];
  for (const sequenceNumber of sequenceNumbers) {
    const entry = entries[entries.length - 1];
    const bitIndex = entry ? wrapSequenceNumber(sequenceNumber - entry.sequenceNumber - 1) : 0;
    if (entry && bitIndex < BITMASK_BITS) entry.bitmask |= 1 << bitIndex;
    else entries.push({ sequenceNumber, bitmask: 0 });
  }

  const view = new DataView(new ArrayBuffer(HEADER_BYTES + entries.length * ENTRY_BYTES));
  view.setUint8(0, FIRST_BYTE);
  view.setUint8(1, PACKET_TYPE);
  view.setUint16(2, view.byteLength / 4 - 1);
  // Bytes 4 to 7, the ssrc of the NACK's sender, stay 0: the tablet sends no media.
  view.setUint32(8, ssrc);
  entries.forEach(({ sequenceNumber, bitmask }, entryIndex) => {
    view.setUint16(HEADER_BYTES + entryIndex * ENTRY_BYTES, sequenceNumber);
    view.setUint16(HEADER_BYTES + entryIndex * ENTRY_BYTES + 2, bitmask);
  });
  return new Uint8Array(view.buffer);
}

/** Returns null for anything but a well-formed NACK within MAX_NACK_SEQUENCE_COUNT. */
export function parseNack(datagram: Uint8Array): Nack | null {
  if (datagram.length < HEADER_BYTES + ENTRY_BYTES) return null;
  const view = new DataView(datagram.buffer, datagram.byteOffset, datagram.length);
  if (view.getUint8(0) !== FIRST_BYTE || view.getUint8(1) !== PACKET_TYPE) return null;
  if ((view.getUint16(2) + 1) * 4 !== datagram.length) return null;

  const sequenceNumbers: number[] = [];
  for (let offset = HEADER_BYTES; offset < datagram.length; offset += ENTRY_BYTES) {
    const sequenceNumber = view.getUint16(offset);
    const bitmask = view.getUint16(offset + 2);
    sequenceNumbers.push(sequenceNumber);
    for (let bitIndex = 0; bitIndex < BITMASK_BITS; bitIndex++) {
      if (bitmask & (1 << bitIndex)) {
        sequenceNumbers.push(wrapSequenceNumber(sequenceNumber + bitIndex + 1));
      }
    }
    if (sequenceNumbers.length > MAX_NACK_SEQUENCE_COUNT) return null;
  }
  return { ssrc: view.getUint32(8), sequenceNumbers };
}

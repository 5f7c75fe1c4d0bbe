import { SessionError } from '../endReasons';

/** A record is `type u8 | length u32 | payload`, big-endian. */
export const RecordType = { handshake: 1, control: 2, media: 3, refusal: 4, start: 5 } as const;

export const MAX_FRAME_BYTES = 8 * 1024 * 1024;

const HEADER_BYTES = 5;
const MAX_PAYLOAD_BYTES: Record<number, number> = {
  [RecordType.handshake]: 4_096,
  [RecordType.control]: 65_535,
  [RecordType.media]: MAX_FRAME_BYTES,
  [RecordType.refusal]: 64,
  [RecordType.start]: 64,
};

export interface WireRecord {
  type: number;
  payload: Uint8Array;
}

export function encodeRecord({ type, payload }: WireRecord): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + payload.length);
  bytes[0] = type;
  new DataView(bytes.buffer).setUint32(1, payload.length);
  bytes.set(payload, HEADER_BYTES);
  return bytes;
}

/** Splits a byte stream into records. It checks each length before it allocates the payload. */
export class RecordReader {
  /** Until this is set, a peer cannot make the reader allocate more than a control record. */
  isMediaAllowed = false;

  private readonly header = new Uint8Array(HEADER_BYTES);
  /** The header, or the payload that follows it. */
  private target: Uint8Array = this.header;
  private targetOffset = 0;

  constructor(private readonly onRecord: (record: WireRecord) => void) {}

  /** Throws a SessionError for a header with an invalid type or length. */
  push(chunk: Uint8Array): void {
    let chunkOffset = 0;
    while (chunkOffset < chunk.length) {
      const missingByteCount = this.target.length - this.targetOffset;
      const part = chunk.subarray(chunkOffset, chunkOffset + missingByteCount);
      this.target.set(part, this.targetOffset);
      this.targetOffset += part.length;
      chunkOffset += part.length;
      if (this.targetOffset === this.target.length) this.completeTarget();
    }
  }

  private completeTarget(): void {
    const view = new DataView(this.header.buffer);
    const type = view.getUint8(0);
    this.targetOffset = 0;
    if (this.target === this.header) {
      this.target = this.allocatePayload(type, view.getUint32(1));
      if (this.target.length > 0) return;
    }
    const payload = this.target;
    this.target = this.header;
    this.onRecord({ type, payload });
  }

  private allocatePayload(type: number, length: number): Uint8Array {
    const maxLength = MAX_PAYLOAD_BYTES[type];
    if (maxLength === undefined || (type === RecordType.media && !this.isMediaAllowed)) {
      throw new SessionError('protocol-error', `Record type ${type} is not allowed`);
    }
    if (length > maxLength) {
      throw new SessionError(
        'protocol-error',
        `Record type ${type} has length ${length}; the limit is ${maxLength}`,
      );
    }
    return new Uint8Array(length);
  }
}

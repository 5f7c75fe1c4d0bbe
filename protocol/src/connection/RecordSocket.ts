import { type EndReason, getEndReason, SessionError } from '../endReasons';
import type { ByteStream } from './ByteStream';
import { encodeRecord, RecordReader, type WireRecord } from './records';

/** After the handshake a peer sends a few pings and one answer before a listener is set. */
const MAX_QUEUED_RECORD_COUNT = 32;

export interface RecordListener {
  onRecord(record: WireRecord): void;
  /** Not called after `close()`. */
  onClose(reason: EndReason): void;
}

/** Records over a ByteStream. The handshake awaits them one by one, then a listener takes over. */
export class RecordSocket {
  readonly remoteAddress: string;

  private readonly reader = new RecordReader((record) => this.receiveRecord(record));
  private readonly queuedRecords: WireRecord[] = [];
  private listener: RecordListener | null = null;
  private failureReason: EndReason | null = null;
  private isClosed = false;

  constructor(private readonly stream: ByteStream) {
    this.remoteAddress = stream.remoteAddress;
    stream.setListener({
      onData: (chunk) => this.receiveChunk(chunk),
      onClose: () => this.fail('connection-lost'),
    });
  }

  /** Delivers the queued records first, then a failure that has already happened. */
  setListener(listener: RecordListener): void {
    this.listener = listener;
    this.deliverRecords();
  }

  /** Rejects with a SessionError if the socket fails first. */
  readRecord(): Promise<WireRecord> {
    return new Promise((resolve, reject) => {
      this.setListener({
        onRecord: (record) => {
          this.listener = null;
          resolve(record);
        },
        onClose: (reason) =>
          reject(new SessionError(reason, `Socket closed before the next record: ${reason}`)),
      });
    });
  }

  writeRecord(record: WireRecord): void {
    this.stream.write(encodeRecord(record));
  }

  allowMedia(): void {
    this.reader.isMediaAllowed = true;
  }

  /** Closes the stream and reports `reason` to the listener, or to a pending `readRecord`. */
  fail(reason: EndReason): void {
    if (this.failureReason) return;
    this.failureReason = reason;
    this.stream.close();
    this.deliverRecords();
  }

  close(finalRecord?: WireRecord): void {
    this.isClosed = true;
    this.stream.close(finalRecord && encodeRecord(finalRecord));
  }

  private receiveChunk(chunk: Uint8Array): void {
    if (this.isClosed || this.failureReason) return;
    try {
      this.reader.push(chunk);
    } catch (error) {
      this.fail(getEndReason(error, 'protocol-error'));
    }
  }

  private receiveRecord(record: WireRecord): void {
    if (this.isClosed) return;
    if (this.queuedRecords.length === MAX_QUEUED_RECORD_COUNT) {
      throw new SessionError('rate-limited', `More than ${MAX_QUEUED_RECORD_COUNT} unread records`);
    }
    this.queuedRecords.push(record);
    this.deliverRecords();
  }

  private deliverRecords(): void {
    while (this.listener && !this.isClosed) {
      const record = this.queuedRecords.shift();
      if (record) {
        this.listener.onRecord(record);
      } else if (this.failureReason) {
        this.isClosed = true;
        this.listener.onClose(this.failureReason);
      } else {
        return;
      }
    }
  }
}

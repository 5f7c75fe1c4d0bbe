import { z } from 'zod';

import { type EndReason, getEndReason, SessionError } from '../endReasons';
import type { TransportCiphers } from '../handshake/NoiseHandshake';
import type {
  ComputerMessage,
  computerMessageSchema,
  TabletMessage,
  tabletMessageSchema,
} from '../messages';
import { decodeJson, encodeJson } from '../text';
import { RecordType, type WireRecord } from './records';
import type { RecordSocket } from './RecordSocket';

/** Above the burst that TCP delivers after a 12 s outage: 120 moves and 20 reports a second. */
export const MAX_MESSAGES_PER_SECOND = 4_000;

const typedMessageSchema = z.object({ type: z.string() });

type Message = TabletMessage | ComputerMessage;

/** Validates one direction's messages. */
type MessageSchema<Incoming> = z.ZodType<Incoming> &
  (typeof tabletMessageSchema | typeof computerMessageSchema);

export interface ConnectionListener<Incoming> {
  /** Every message except `end`, which arrives as `onClose`. */
  onMessage(message: Incoming): void;
  /** One encrypted frame of the TCP media transport. */
  onFrame?(frame: Uint8Array): void;
  /** The peer's reason, or the failure that closed the connection. Not called after `close()`. */
  onClose(reason: EndReason): void;
}

/** Typed, encrypted control messages, and frames of the TCP media transport. */
export class SecureConnection<Incoming extends Message, Outgoing extends Message> {
  readonly remoteAddress: string;

  private readonly knownTypes: Set<string>;
  private rateWindow = { startTimeMs: performance.now(), messageCount: 0 };

  constructor(
    private readonly socket: RecordSocket,
    private readonly ciphers: TransportCiphers,
    private readonly schema: MessageSchema<Incoming>,
  ) {
    this.remoteAddress = socket.remoteAddress;
    this.knownTypes = new Set(schema.options.map((option) => option.shape.type.value));
  }

  /** Delivers what arrived since the handshake before it returns, possibly including `onClose`. */
  setListener(listener: ConnectionListener<Incoming>): void {
    this.socket.setListener({
      onRecord: (record) => this.receiveRecord(record, listener),
      onClose: (reason) => listener.onClose(reason),
    });
  }

  /** For the last step of the handshake. Rejects with a SessionError if the peer ends instead. */
  async readMessage(): Promise<Incoming | null> {
    const message = this.decryptMessage(await this.socket.readRecord());
    if (message?.type === 'end') {
      throw new SessionError(message.reason, `Peer ended the connection: ${message.reason}`);
    }
    return message;
  }

  send(message: Outgoing): void {
    this.socket.writeRecord(this.encryptMessage(message));
  }

  sendFrame(frame: Uint8Array): void {
    this.socket.writeRecord({ type: RecordType.media, payload: frame });
  }

  /** Sends `end` with `reason`, then closes. Idempotent. */
  close(reason: EndReason): void {
    this.socket.close(this.encryptMessage({ type: 'end', reason }));
  }

  private encryptMessage(message: Message): WireRecord {
    return { type: RecordType.control, payload: this.ciphers.sender.encrypt(encodeJson(message)) };
  }

  private receiveRecord(record: WireRecord, listener: ConnectionListener<Incoming>): void {
    if (record.type === RecordType.media) {
      listener.onFrame?.(record.payload);
      return;
    }
    let message: Incoming | null;
    try {
      this.countMessage();
      message = this.decryptMessage(record);
    } catch (error) {
      const reason = getEndReason(error, 'protocol-error');
      this.close(reason);
      listener.onClose(reason);
      return;
    }
    if (message?.type === 'end') {
      this.socket.close();
      listener.onClose(message.reason);
    } else if (message) {
      if (message.type === 'answer') this.socket.allowMedia();
      listener.onMessage(message);
    }
  }

  /** Returns null for a message type that this version does not define. */
  private decryptMessage(record: WireRecord): Incoming | null {
    if (record.type !== RecordType.control) {
      throw new SessionError(
        'protocol-error',
        `Expected a control record, received type ${record.type}`,
      );
    }
    const json = decodeJson(this.ciphers.receiver.decrypt(record.payload));
    if (!this.knownTypes.has(typedMessageSchema.parse(json).type)) return null;
    const schema: z.ZodType<Incoming> = this.schema;
    return schema.parse(json);
  }

  private countMessage(): void {
    const nowMs = performance.now();
    if (nowMs - this.rateWindow.startTimeMs >= 1_000) {
      this.rateWindow = { startTimeMs: nowMs, messageCount: 0 };
    }
    this.rateWindow.messageCount += 1;
    if (this.rateWindow.messageCount > MAX_MESSAGES_PER_SECOND) {
      throw new SessionError(
        'rate-limited',
        `More than ${MAX_MESSAGES_PER_SECOND} messages in one second`,
      );
    }
  }
}

/** The tablet's end of a connection. */
export type ConnectionToComputer = SecureConnection<ComputerMessage, TabletMessage>;
/** The computer's end of a connection. */
export type ConnectionToTablet = SecureConnection<TabletMessage, ComputerMessage>;

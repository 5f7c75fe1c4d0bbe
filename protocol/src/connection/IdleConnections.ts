import { HANDSHAKE_TIMEOUT_MS } from '../timeouts';
import type { ByteStream } from './ByteStream';
import type { WireRecord } from './records';
import { RecordSocket } from './RecordSocket';

export const MAX_IDLE_CONNECTION_COUNT = 64;

export interface OpenedConnection {
  socket: RecordSocket;
  firstRecord: WireRecord;
}

/**
 * Holds accepted connections until their first complete record. At the limit it closes the
 * oldest, so connections that send nothing cannot exclude a peer that sends at once.
 */
export class IdleConnections {
  private readonly sockets = new Set<RecordSocket>();

  /** Resolves to null, with the stream closed, for a probe, a timeout or an invalid record. */
  async readFirstRecord(stream: ByteStream): Promise<OpenedConnection | null> {
    const socket = new RecordSocket(stream);
    const [oldestSocket] = this.sockets;
    if (oldestSocket && this.sockets.size >= MAX_IDLE_CONNECTION_COUNT) {
      this.sockets.delete(oldestSocket);
      oldestSocket.fail('rate-limited');
    }
    this.sockets.add(socket);
    const timer = setTimeout(() => socket.fail('handshake-timeout'), HANDSHAKE_TIMEOUT_MS);
    try {
      return { socket, firstRecord: await socket.readRecord() };
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
      this.sockets.delete(socket);
    }
  }

  closeAll(): void {
    for (const socket of this.sockets) socket.fail('connection-lost');
  }
}

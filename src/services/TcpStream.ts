import type { ByteStream, ByteStreamListener } from '@outboard/protocol';
import type TcpSocket from 'react-native-tcp-socket';

import { toPlainBytes } from './plainBytes';

/** A peer that stopped reading can block the final write. The socket is released after this time. */
export const CLOSE_TIMEOUT_MS = 1_000;

/** A connected socket of react-native-tcp-socket. */
export class TcpStream implements ByteStream {
  readonly remoteAddress: string;

  private listener: ByteStreamListener | null = null;
  /** The library's `destroyed` stays false after EOF, when a write would crash on Android. */
  private isClosed = false;

  constructor(private readonly socket: TcpSocket.Socket) {
    this.remoteAddress = socket.remoteAddress ?? '';
    socket.setNoDelay(true);
    socket.on('data', (chunk) => {
      // A chunk is a string only after `setEncoding`.
      if (!this.isClosed) this.listener?.onData(toPlainBytes(chunk as Uint8Array));
    });
    // The library releases the socket itself in each of these cases.
    socket.on('end', () => this.reportClose());
    socket.on('error', () => this.reportClose());
    socket.on('close', () => this.reportClose());
  }

  setListener(listener: ByteStreamListener): void {
    this.listener = listener;
  }

  write(bytes: Uint8Array): void {
    if (!this.isClosed) this.socket.write(bytes);
  }

  close(finalBytes: Uint8Array = new Uint8Array()): void {
    if (this.isClosed) return;
    this.isClosed = true;
    if (finalBytes.length === 0) {
      this.socket.destroy();
      return;
    }
    // On Android `end()` discards pending writes, but `end(data)` waits for its own.
    const timer = setTimeout(() => this.socket.destroy(), CLOSE_TIMEOUT_MS);
    this.socket.once('close', () => clearTimeout(timer));
    this.socket.end(finalBytes);
  }

  private reportClose(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.listener?.onClose();
  }
}

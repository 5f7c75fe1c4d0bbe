import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { type ByteStream, normalizeAddress } from '@outboard/protocol';

/** A closed stream has this long to deliver its final bytes to a peer that does not respond. */
const LINGER_TIMEOUT_MS = 1_000;
/** Twice what MediaSender keeps in flight. A peer that leaves more unread has stopped reading. */
const MAX_UNSENT_BYTES = 32 * 1024 * 1024;

export interface TcpStream extends ByteStream {
  readonly localAddress: string;
}

export interface TcpListener {
  port: number;
  /** Stops accepting. Open connections stay open. */
  close(): void;
}

function createTcpStream(socket: Socket): TcpStream {
  // 'close' follows every 'error', and the listener treats all causes alike.
  socket.on('error', () => undefined);
  return {
    localAddress: normalizeAddress(socket.localAddress ?? ''),
    remoteAddress: normalizeAddress(socket.remoteAddress ?? ''),
    setListener(listener) {
      socket.on('data', (chunk) => listener.onData(chunk));
      socket.once('close', () => listener.onClose());
    },
    write(bytes) {
      if (socket.writableLength > MAX_UNSENT_BYTES) socket.destroy();
      if (socket.writable) socket.write(bytes);
    },
    close(finalBytes = new Uint8Array(0)) {
      if (!socket.writable) return;
      // Destroying a socket with unread data sends a reset, which can discard `finalBytes`.
      socket.end(finalBytes).resume();
      const lingerTimer = setTimeout(() => socket.destroy(), LINGER_TIMEOUT_MS);
      socket.once('close', () => clearTimeout(lingerTimer));
    },
  };
}

/** Rejects if `port` is in use. Port 0 selects a free one. */
export async function listenTcp(
  host: string,
  port: number,
  onConnection: (stream: TcpStream) => void,
): Promise<TcpListener> {
  const server = createServer({ noDelay: true }, (socket) => onConnection(createTcpStream(socket)));
  await once(server.listen(port, host), 'listening');
  // A failed accept, such as EMFILE, affects one connection and leaves the server listening.
  server.on('error', () => undefined);
  return { port: (server.address() as AddressInfo).port, close: () => server.close() };
}

/** Rejects on a refusal, after `timeoutMs`, and when `signal` aborts before the socket opens. */
export async function connectTcp(
  address: string,
  port: number,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<TcpStream> {
  const socket = connect({ host: address, port, noDelay: true });
  const timer = setTimeout(
    () => socket.destroy(new Error(`No connection to ${address}:${port} within ${timeoutMs} ms`)),
    timeoutMs,
  );
  try {
    await once(socket, 'connect', { signal });
    return createTcpStream(socket);
  } catch (error) {
    socket.destroy();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

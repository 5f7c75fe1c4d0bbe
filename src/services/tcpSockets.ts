import type { ByteStream } from '@outboard/protocol';
import TcpSocket from 'react-native-tcp-socket';

import type { Listener, TcpSockets } from '@/domain/services';

import { TcpStream } from './TcpStream';

function listen(port: number, onConnection: (stream: ByteStream) => void): Promise<Listener> {
  const server = TcpSocket.createServer((socket) => onConnection(new TcpStream(socket)));

  function close(): void {
    // A second close crashes on Android, and the library closes a server that fails.
    if (server.listening) server.close();
  }

  return new Promise((resolve, reject) => {
    server.on('error', (error) =>
      reject(new Error(`Could not listen on TCP port ${port}`, { cause: error })),
    );
    server.listen({ port, host: '0.0.0.0' }, () =>
      resolve({ port: server.address()?.port ?? port, close }),
    );
  });
}

function connect(address: string, port: number, timeoutMs: number): Promise<ByteStream> {
  return new Promise((resolve, reject) => {
    let hasFailed = false;

    function rejectConnection(cause: unknown): void {
      hasFailed = true;
      clearTimeout(timer);
      reject(new Error(`Could not connect to ${address}:${port}`, { cause }));
    }

    // Android starts the native timeout only when one of the library's two threads is free.
    const timer = setTimeout(
      () => rejectConnection(new Error(`Timeout after ${timeoutMs} ms`)),
      timeoutMs,
    );
    // iOS rounds the native timeout down to whole seconds.
    const connectTimeout = Math.ceil(timeoutMs / 1_000) * 1_000;
    const socket = TcpSocket.createConnection({ host: address, port, connectTimeout }, () => {
      clearTimeout(timer);
      // On Android `destroy` misses a socket whose connection attempt has not begun.
      if (hasFailed) socket.destroy();
      else resolve(new TcpStream(socket));
    });
    socket.on('error', rejectConnection);
    // Android can report EOF before it reports the connection.
    socket.on('end', () => rejectConnection(new Error('EOF before the connection was reported')));
  });
}

export const tcpSockets: TcpSockets = { listen, connect };

import dgram from 'react-native-udp';

import type { DatagramSocket, Endpoint, UdpSockets } from '@/domain/services';

import { toPlainBytes } from './plainBytes';

/** IANA's dynamic range. The port is chosen here because Android reports `bind(0)` as port 0. */
const FIRST_DYNAMIC_PORT = 49_152;
const DYNAMIC_PORT_COUNT = 16_384;
const MAX_BIND_ATTEMPT_COUNT = 5;

type DatagramListener = (datagram: Uint8Array, source: Endpoint) => void;

function bindSocket(port: number, onDatagram: DatagramListener): Promise<DatagramSocket> {
  const socket = dgram.createSocket({ type: 'udp4' });
  let isClosed = false;

  function send(datagram: Uint8Array, destination: Endpoint): void {
    if (isClosed) return;
    socket.send(datagram, undefined, undefined, destination.port, destination.address, () => {});
  }

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    socket.close();
  }

  socket.on('message', (datagram: Uint8Array, source: Endpoint) =>
    onDatagram(toPlainBytes(datagram), source),
  );

  return new Promise((resolve, reject) => {
    // The callback of `bind` runs on failure too, so the events decide.
    socket.on('listening', () => resolve({ port, send, close }));
    socket.on('error', (error: unknown) => {
      close();
      reject(new Error(`Could not bind UDP port ${port}`, { cause: error }));
    });
    socket.bind(port);
  });
}

export const udpSockets: UdpSockets = {
  async openSocket(onDatagram) {
    for (let attemptCount = 1; ; attemptCount++) {
      const port = FIRST_DYNAMIC_PORT + Math.floor(Math.random() * DYNAMIC_PORT_COUNT);
      try {
        return await bindSocket(port, onDatagram);
      } catch (error) {
        if (attemptCount === MAX_BIND_ATTEMPT_COUNT) throw error;
      }
    }
  },
};

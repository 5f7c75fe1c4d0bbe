import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import type { UdpSockets } from '@/domain/services';

/** The receive buffer keeps the system's default size, because the device cannot set it either. */
export function createUdpSockets(host: string): UdpSockets {
  return {
    async openSocket(onDatagram) {
      const socket = createSocket('udp4', onDatagram);
      await once(socket.bind(0, host), 'listening');
      socket.on('error', () => undefined);
      let isClosed = false;
      return {
        port: socket.address().port,
        send(datagram, { address, port }) {
          if (!isClosed) socket.send(datagram, port, address);
        },
        close() {
          if (!isClosed) socket.close();
          isClosed = true;
        },
      };
    },
  };
}

import type { ByteStream, ByteStreamListener } from '@outboard/protocol';

import type { Advertisement, Discovery, TcpSockets, UdpSockets } from '@/domain/services';

import {
  decodeDatagram,
  encodeDatagram,
  LOOPBACK_ADDRESS,
  type RelayMessage,
} from './relayMessages';

interface RelayListener {
  onMessage?(message: RelayMessage): void;
  onBytes?(bytes: Uint8Array): void;
  onClose?(): void;
}

function openWebSocket(path: string, listener: RelayListener): WebSocket {
  const webSocket = new WebSocket(`${process.env.EXPO_PUBLIC_RELAY_URL}${path}`);
  webSocket.binaryType = 'arraybuffer';
  webSocket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
    if (typeof data === 'string') listener.onMessage?.(JSON.parse(data));
    else listener.onBytes?.(new Uint8Array(data));
  };
  webSocket.onclose = () => listener.onClose?.();
  return webSocket;
}

function sendIfOpen(webSocket: WebSocket, data: Uint8Array | string): void {
  if (webSocket.readyState === WebSocket.OPEN)
    webSocket.send(data as Uint8Array<ArrayBuffer> | string);
}

function openStream(path: string, relayListener: RelayListener = {}): ByteStream {
  let streamListener: ByteStreamListener | null = null;
  const webSocket = openWebSocket(path, {
    onMessage: relayListener.onMessage,
    onBytes: (chunk) => streamListener?.onData(chunk),
    onClose: () => (streamListener ?? relayListener).onClose?.(),
  });
  return {
    remoteAddress: LOOPBACK_ADDRESS,
    setListener: (listener) => {
      streamListener = listener;
    },
    write: (bytes) => sendIfOpen(webSocket, bytes),
    close: (finalBytes) => {
      if (finalBytes) sendIfOpen(webSocket, finalBytes);
      webSocket.close();
    },
  };
}

/** The relay always picks a free port, so that several previews can run at once. */
export const relayTcpSockets: TcpSockets = {
  listen: (_port, onConnection) =>
    new Promise((resolve, reject) => {
      const webSocket = openWebSocket('/listen', {
        onMessage: (message) => {
          if (message.type === 'listening')
            resolve({ port: message.port, close: () => webSocket.close() });
          if (message.type === 'connection') onConnection(openStream(`/accept?id=${message.id}`));
        },
        onClose: () => reject(new Error('The relay closed /listen')),
      });
    }),
  connect: (_address, port) =>
    new Promise((resolve, reject) => {
      const stream = openStream(`/connect?port=${port}`, {
        onMessage: () => resolve(stream),
        onClose: () => reject(new Error(`The relay cannot connect to port ${port}`)),
      });
    }),
};

export const relayUdpSockets: UdpSockets = {
  openSocket: (onDatagram) =>
    new Promise((resolve, reject) => {
      const webSocket = openWebSocket('/udp', {
        onMessage: (message) => {
          if (message.type !== 'listening') return;
          resolve({
            port: message.port,
            send: (datagram, { port }) => sendIfOpen(webSocket, encodeDatagram(datagram, port)),
            close: () => webSocket.close(),
          });
        },
        onBytes: (bytes) => {
          const { datagram, port } = decodeDatagram(bytes);
          onDatagram(datagram, { address: LOOPBACK_ADDRESS, port });
        },
        onClose: () => reject(new Error('The relay closed /udp')),
      });
    }),
};

export function createRelayDiscovery(): Discovery {
  let webSocket: WebSocket | null = null;
  let advertisement: Advertisement | null = null;

  function sendAdvertisement(): void {
    if (webSocket && advertisement) sendIfOpen(webSocket, JSON.stringify(advertisement));
  }

  return {
    checkPermission: async () => 'granted',
    startBrowsing(listener) {
      webSocket?.close();
      webSocket = openWebSocket('/discovery', {
        onMessage: (message) => {
          if (message.type === 'resolve') listener.onResolve(message.service);
          if (message.type === 'remove') listener.onRemove(message.instanceName);
        },
      });
      webSocket.onopen = sendAdvertisement;
    },
    advertise(nextAdvertisement) {
      advertisement = nextAdvertisement;
      sendAdvertisement();
    },
    stop() {
      webSocket?.close();
      advertisement = null;
    },
  };
}

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { ByteStream } from '@outboard/protocol';
import { type WebSocket, WebSocketServer } from 'ws';

import type { Mdns } from '../../desktop/src/network/mdns';
import { connectTcp, listenTcp } from '../../desktop/src/network/tcp';
import { createMdnsDiscovery } from '../node/mdnsDiscovery';
import { createUdpSockets } from '../node/udpSockets';
import {
  decodeDatagram,
  encodeDatagram,
  LOOPBACK_ADDRESS,
  type RelayMessage,
} from './relayMessages';

const CONNECT_TIMEOUT_MS = 2_000;

export interface RelayOptions {
  mdns: Mdns;
  /** No page from another origin can open a socket. */
  previewOrigin: string;
  /** The only port that the preview can dial. */
  companionPort: number;
}

function sendMessage(webSocket: WebSocket, message: RelayMessage): void {
  webSocket.send(JSON.stringify(message));
}

/** Starts reading `stream` at once, and forwards in both directions when `opening` resolves. */
function pipeStream(stream: ByteStream, opening: Promise<WebSocket>): void {
  stream.setListener({
    onData: (chunk) => void opening.then((webSocket) => webSocket.send(chunk)),
    onClose: () => void opening.then((webSocket) => webSocket.close()),
  });
  void opening.then((webSocket) =>
    webSocket
      .on('message', (chunk: Buffer) => stream.write(chunk))
      .on('close', () => stream.close()),
  );
}

async function relayDatagrams(webSocket: WebSocket): Promise<void> {
  const peerPorts = new Set<number>();
  const socket = await createUdpSockets(LOOPBACK_ADDRESS).openSocket((datagram, source) => {
    peerPorts.add(source.port);
    webSocket.send(encodeDatagram(datagram, source.port));
  });
  webSocket.on('close', () => socket.close());
  webSocket.on('message', (bytes: Buffer) => {
    const { datagram, port } = decodeDatagram(bytes);
    if (peerPorts.has(port)) socket.send(datagram, { address: LOOPBACK_ADDRESS, port });
  });
  sendMessage(webSocket, { type: 'listening', port: socket.port });
}

function relayDiscovery(webSocket: WebSocket, mdns: Mdns): void {
  const discovery = createMdnsDiscovery(mdns);
  discovery.startBrowsing({
    onResolve: (service) => sendMessage(webSocket, { type: 'resolve', service }),
    onRemove: (instanceName) => sendMessage(webSocket, { type: 'remove', instanceName }),
    onError: () => webSocket.close(),
  });
  webSocket.on('message', (json) => discovery.advertise(JSON.parse(String(json))));
  webSocket.on('close', () => discovery.stop());
}

/** Serves the paths of relayMessages.ts on loopback, and resolves to the server's URL. */
export async function startRelayServer({
  mdns,
  previewOrigin,
  companionPort,
}: RelayOptions): Promise<string> {
  const pendingAccepts = new Map<string, (webSocket: WebSocket) => void>();

  async function relayListener(webSocket: WebSocket): Promise<void> {
    const listener = await listenTcp(LOOPBACK_ADDRESS, 0, (stream) => {
      const id = randomUUID();
      pipeStream(stream, new Promise((resolve) => pendingAccepts.set(id, resolve)));
      sendMessage(webSocket, { type: 'connection', id });
    });
    webSocket.on('close', () => listener.close());
    sendMessage(webSocket, { type: 'listening', port: listener.port });
  }

  async function routeRequest(
    webSocket: WebSocket,
    { pathname, searchParams }: URL,
  ): Promise<void> {
    const id = searchParams.get('id') ?? '';
    if (pathname === '/listen') {
      await relayListener(webSocket);
    } else if (pathname === '/accept' && pendingAccepts.has(id)) {
      pendingAccepts.get(id)?.(webSocket);
      pendingAccepts.delete(id);
    } else if (pathname === '/connect' && Number(searchParams.get('port')) === companionPort) {
      pipeStream(
        await connectTcp(LOOPBACK_ADDRESS, companionPort, CONNECT_TIMEOUT_MS),
        Promise.resolve(webSocket),
      );
      sendMessage(webSocket, { type: 'connected' });
    } else if (pathname === '/udp') {
      await relayDatagrams(webSocket);
    } else if (pathname === '/discovery') {
      relayDiscovery(webSocket, mdns);
    } else {
      webSocket.close();
    }
  }

  const server = new WebSocketServer({
    host: LOOPBACK_ADDRESS,
    port: 0,
    verifyClient: ({ origin }: { origin: string }) => origin === previewOrigin,
  });
  server.on('connection', (webSocket, request) => {
    webSocket.on('error', () => webSocket.close());
    routeRequest(webSocket, new URL(request.url ?? '/', previewOrigin)).catch(() =>
      webSocket.close(),
    );
  });
  await once(server, 'listening');
  return `ws://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
}

import type { ByteStream, ByteStreamListener } from '@outboard/protocol';

import type { DatagramSocket, Endpoint, Listener, TcpSockets, UdpSockets } from '@/domain/services';

const FIRST_EPHEMERAL_PORT = 50_000;

function getKey({ address, port }: Endpoint): string {
  return `${address}:${port}`;
}

class MemoryStream implements ByteStream {
  peer: MemoryStream | null = null;

  private listener: ByteStreamListener | null = null;
  private isClosed = false;

  constructor(
    readonly remoteAddress: string,
    private readonly network: MemoryNetwork,
  ) {
    network.openStreamCount += 1;
  }

  setListener(listener: ByteStreamListener): void {
    this.listener = listener;
    // A peer that refuses the connection has closed it before `connect` resolves.
    if (this.isClosed) listener.onClose();
  }

  write(bytes: Uint8Array): void {
    if (!this.isClosed) this.network.deliver(() => this.peer?.listener?.onData(bytes));
  }

  close(finalBytes?: Uint8Array): void {
    if (finalBytes) this.write(finalBytes);
    if (this.markClosed()) this.network.deliver(() => this.peer?.handlePeerClose());
  }

  private handlePeerClose(): void {
    if (this.markClosed()) this.listener?.onClose();
  }

  /** Returns false if the stream was already closed. */
  private markClosed(): boolean {
    if (this.isClosed) return false;
    this.isClosed = true;
    this.network.openStreamCount -= 1;
    return true;
  }
}

/** TCP and UDP between hosts in one process, with no real socket. */
export class MemoryNetwork {
  /** One way. At 0, delivery needs no timer. */
  latencyMs = 0;
  /** While true, everything sent is lost. */
  isPartitioned = false;
  isUdpBlocked = false;
  openStreamCount = 0;
  /** Every TCP connection attempt, in order. */
  readonly dialedEndpoints: Endpoint[] = [];

  private readonly tcpListeners = new Map<string, (stream: ByteStream) => void>();
  private readonly udpListeners = new Map<
    string,
    (datagram: Uint8Array, source: Endpoint) => void
  >();
  private nextPort = FIRST_EPHEMERAL_PORT;

  get boundPortCount(): number {
    return this.tcpListeners.size + this.udpListeners.size;
  }

  /** Returns the sockets of the host at `address`. */
  createSockets(address: string): TcpSockets & UdpSockets {
    return {
      listen: async (port, onConnection) =>
        this.listen({ address, port: port || this.nextPort++ }, onConnection),
      connect: async (remoteAddress, port) =>
        this.connect(address, { address: remoteAddress, port }),
      openSocket: async (onDatagram) =>
        this.openSocket({ address, port: this.nextPort++ }, onDatagram),
    };
  }

  deliver(action: () => void): void {
    if (this.isPartitioned) return;
    if (this.latencyMs > 0) setTimeout(action, this.latencyMs);
    else void Promise.resolve().then(action);
  }

  private listen(endpoint: Endpoint, onConnection: (stream: ByteStream) => void): Listener {
    const key = getKey(endpoint);
    if (this.tcpListeners.has(key)) throw new Error(`${key} is in use`);
    this.tcpListeners.set(key, onConnection);
    return { port: endpoint.port, close: () => this.tcpListeners.delete(key) };
  }

  private connect(sourceAddress: string, destination: Endpoint): ByteStream {
    this.dialedEndpoints.push(destination);
    const onConnection = this.tcpListeners.get(getKey(destination));
    if (!onConnection || this.isPartitioned)
      throw new Error(`${getKey(destination)} is unreachable`);
    const client = new MemoryStream(destination.address, this);
    const server = new MemoryStream(sourceAddress, this);
    client.peer = server;
    server.peer = client;
    onConnection(server);
    return client;
  }

  openSocket(
    endpoint: Endpoint,
    onDatagram: (datagram: Uint8Array, source: Endpoint) => void,
  ): DatagramSocket {
    this.udpListeners.set(getKey(endpoint), onDatagram);
    return {
      port: endpoint.port,
      send: (datagram, destination) => {
        if (this.isUdpBlocked) return;
        this.deliver(() => this.udpListeners.get(getKey(destination))?.(datagram, endpoint));
      },
      close: () => this.udpListeners.delete(getKey(endpoint)),
    };
  }
}

import {
  IdleConnections,
  PROTOCOL_VERSION,
  RateLimiter,
  type RecordSocket,
  RecordType,
  refuseConnection,
} from '@outboard/protocol';

import type { LocalNetwork } from '../network/LocalNetwork';
import { listenTcp, type TcpListener, type TcpStream } from '../network/tcp';

export const START_LIMIT_PER_ADDRESS = { maxCount: 10, windowMs: 60_000 };
/** Each handshake shows a false tablet one more pairing code, and it can vary its address. */
const START_LIMIT_IN_TOTAL = { maxCount: 30, windowMs: 60_000 };

export interface StartRequestOptions {
  host: string;
  /** Any free port is used if this one cannot be opened. */
  port: number;
  network: LocalNetwork;
  /** Whether there is capacity for another session, and prompt, for `address`. */
  canStart(address: string): boolean;
  onStart(socket: RecordSocket, localAddress: string): void;
}

/** Opens the computer's control port, which tablets probe, and dial to start a session. */
export async function listenForStartRequests(options: StartRequestOptions): Promise<TcpListener> {
  const { host, port, network, canStart, onStart } = options;
  const idleConnections = new IdleConnections();
  const addressLimiter = new RateLimiter(START_LIMIT_PER_ADDRESS);
  const totalLimiter = new RateLimiter(START_LIMIT_IN_TOTAL);

  async function handleConnection(stream: TcpStream): Promise<void> {
    const address = stream.remoteAddress;
    if (!network.isAddressAllowed(address)) return stream.close();
    const opened = await idleConnections.readFirstRecord(stream);
    if (!opened) return;

    const { socket, firstRecord } = opened;
    if (firstRecord.type !== RecordType.start) {
      socket.close();
    } else if (firstRecord.payload[0] !== PROTOCOL_VERSION) {
      refuseConnection(socket, 'unsupported-version');
    } else if (
      canStart(address) &&
      addressLimiter.tryAcquire(address) &&
      totalLimiter.tryAcquire('')
    ) {
      onStart(socket, stream.localAddress);
    } else {
      refuseConnection(socket, 'rate-limited');
    }
  }

  const listener = await listenTcp(host, port, handleConnection).catch(() =>
    listenTcp(host, 0, handleConnection),
  );
  return {
    port: listener.port,
    close() {
      listener.close();
      idleConnections.closeAll();
    },
  };
}

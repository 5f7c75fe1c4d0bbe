import {
  type ByteStream,
  DEFAULT_TABLET_PORT,
  type HandshakeCrypto,
  IdleConnections,
  RateLimiter,
  refuseConnection,
  respondToHandshake,
  SessionError,
  START_RECORD,
  encodeRecord,
  type TabletIdentity,
} from '@outboard/protocol';

import type {
  ConnectRequest,
  ControlChannel,
  ControlChannelHandler,
  Listener,
  TcpSockets,
} from '../services';

/** Whole seconds, because react-native-tcp-socket rounds the timeout down on iOS. */
const PROBE_TIMEOUT_MS = 2_000;
const DIAL_TIMEOUT_MS = 5_000;
/** Each handshake costs the JavaScript thread four X25519 operations, about 100 ms on Hermes. */
export const HANDSHAKE_LIMIT = { maxCount: 20, windowMs: 10_000 };
const ANY_FREE_PORT = 0;

/**
 * The ControlChannel of the device, Node and the preview, which differ only in `sockets`.
 * It listens on the first of `ports` that is free.
 */
export function createControlChannel(
  sockets: TcpSockets,
  crypto: HandshakeCrypto,
  ports: readonly number[] = [DEFAULT_TABLET_PORT, ANY_FREE_PORT],
): ControlChannel {
  const idleConnections = new IdleConnections();
  const handshakeLimiter = new RateLimiter(HANDSHAKE_LIMIT);

  async function acceptConnection(
    stream: ByteStream,
    handler: ControlChannelHandler,
  ): Promise<void> {
    const address = stream.remoteAddress;
    if (!handler.isAddressAllowed(address)) {
      stream.close();
      return;
    }
    const opened = await idleConnections.readFirstRecord(stream);
    if (!opened) return;

    const refusal =
      handler.getRefusal() ?? (handshakeLimiter.tryAcquire(address) ? null : 'rate-limited');
    if (refusal) {
      refuseConnection(opened.socket, refusal);
      return;
    }
    // A failed handshake has closed its socket. No user asked for it, so nothing is reported.
    const request = await respondToHandshake(opened, handler.getIdentity(), crypto).catch(
      () => null,
    );
    if (request && handler.admitRequest(request)) handshakeLimiter.resetCount(address);
  }

  async function listen(handler: ControlChannelHandler): Promise<Listener> {
    let lastError: unknown;
    for (const port of ports) {
      try {
        const listener = await sockets.listen(
          port,
          (stream) => void acceptConnection(stream, handler),
        );
        const close = (): void => {
          listener.close();
          idleConnections.closeAll();
        };
        return { port: listener.port, close };
      } catch (error) {
        lastError = error;
      }
    }
    throw new Error(`Cannot listen on any of the ports ${ports.join(', ')}`, { cause: lastError });
  }

  async function probeAddress(address: string, port: number): Promise<boolean> {
    try {
      const stream = await sockets.connect(address, port, PROBE_TIMEOUT_MS);
      stream.close();
      return true;
    } catch {
      return false;
    }
  }

  async function requestStart(
    address: string,
    port: number,
    identity: TabletIdentity,
  ): Promise<ConnectRequest> {
    const stream = await sockets.connect(address, port, DIAL_TIMEOUT_MS).catch((cause: unknown) => {
      throw new SessionError('unreachable', `Cannot connect to ${address}:${port}`, { cause });
    });
    const opening = idleConnections.readFirstRecord(stream);
    stream.write(encodeRecord(START_RECORD));
    const opened = await opening;
    if (!opened) {
      throw new SessionError('handshake-timeout', `${address}:${port} did not begin the handshake`);
    }
    return respondToHandshake(opened, identity, crypto);
  }

  return { listen, probeAddress, requestStart };
}

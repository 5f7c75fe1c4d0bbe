import type { ByteStream } from '@outboard/protocol';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { Listener, TcpSockets } from '@/domain/services';

const ANDROID_READ_BYTES = 16_384;

/** The native module of react-native-tcp-socket, with the behaviour of its Java and Objective-C. */
export class NativeTcp {
  /** Exceptions that would end the app on Android. */
  crashes: string[] = [];
  noDelayIds = new Set<number>();
  connectTimeoutsMs: number[] = [];
  /** How long the library's thread pool is busy before a connection attempt. */
  connectDelayMs = 0;
  /** While true, writes stay pending, as they do when the peer stops reading. */
  isWriteBlocked = false;

  private sockets!: TcpSockets;
  private streams = new Map<number, ByteStream>();
  private servers = new Map<number, Listener>();
  private nextAcceptedId = -1;

  reset(sockets: TcpSockets) {
    Object.assign(this, new NativeTcp(), { sockets, nextAcceptedId: this.nextAcceptedId });
  }

  get openSocketCount() {
    return this.streams.size;
  }

  addListener() {}

  removeListeners() {}

  listen(id: number, options: { port: number }) {
    this.sockets
      .listen(options.port, (stream) => {
        const acceptedId = this.nextAcceptedId--;
        const connection = this.addStream(acceptedId, stream);
        this.emit('connection', { id, info: { id: acceptedId, connection } });
      })
      .then(
        (server) => {
          this.servers.set(id, server);
          const connection = { localAddress: '0.0.0.0', localPort: server.port };
          this.emit('listening', { id, connection });
        },
        () => this.emit('error', { id, error: 'EADDRINUSE' }),
      );
  }

  close(id: number) {
    this.servers.get(id)?.close();
    if (!this.servers.delete(id)) this.crash(`No server socket with id ${id}`);
  }

  connect(id: number, host: string, port: number, options: { connectTimeout: number }) {
    const timeoutMs =
      Platform.OS === 'ios'
        ? Math.floor(options.connectTimeout / 1_000) * 1_000
        : options.connectTimeout;
    this.connectTimeoutsMs.push(timeoutMs);
    setTimeout(() => {
      this.sockets.connect(host, port, timeoutMs).then(
        (stream) => this.emit('connect', { id, connection: this.addStream(id, stream) }),
        () => this.emit('error', { id, error: 'ECONNREFUSED' }),
      );
    }, this.connectDelayMs);
  }

  setNoDelay(id: number, isEnabled: boolean) {
    if (isEnabled) this.noDelayIds.add(id);
  }

  /** Writes run on another thread, so an `end` that follows at once discards them. */
  write(id: number, base64: string, msgId: number) {
    if (!this.streams.has(id)) this.crash(`No socket with id ${id}`);
    if (this.isWriteBlocked) return;
    void Promise.resolve().then(() => {
      this.streams.get(id)?.write(Uint8Array.from(Buffer.from(base64, 'base64')));
      this.emit('written', { id, msgId });
    });
  }

  end(id: number) {
    this.streams.get(id)?.close();
    if (this.streams.delete(id)) this.emit('close', { id, hadError: false });
  }

  destroy(id: number) {
    this.end(id);
  }

  /** A failed write is the only sign of a reset on Android. */
  failSockets() {
    for (const id of this.streams.keys()) this.emit('error', { id, error: 'EPIPE' });
  }

  private addStream(id: number, stream: ByteStream) {
    this.streams.set(id, stream);
    stream.setListener({
      onData: (bytes) => {
        for (let offset = 0; offset < bytes.length; offset += ANDROID_READ_BYTES) {
          const chunk = Buffer.from(bytes.subarray(offset, offset + ANDROID_READ_BYTES));
          this.emit('data', { id, data: chunk.toString('base64') });
        }
      },
      onClose: () => this.emit('end', { id }),
    });
    return { remoteAddress: stream.remoteAddress };
  }

  private crash(message: string) {
    if (Platform.OS === 'android') this.crashes.push(message);
  }

  /** Each native event is a task of its own. */
  private emit(name: string, event: object) {
    setTimeout(() => DeviceEventEmitter.emit(name, event), 0);
  }
}

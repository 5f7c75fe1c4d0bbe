import { DeviceEventEmitter } from 'react-native';

import type { MemoryNetwork } from '../../../dev/fakes/MemoryNetwork';

import type { DatagramSocket } from '@/domain/services';

type Callback = (error?: unknown, result?: unknown) => void;

/** The native module of react-native-udp, with the behaviour of its Java. */
export class NativeUdp {
  /** This many calls of `bind` fail, as they do for a port in use. */
  failingBindCount = 0;
  isSendFailing = false;
  /** Created and not yet closed. */
  openIds = new Set<number>();

  private network!: MemoryNetwork;
  private address = '';
  private sockets = new Map<number, DatagramSocket>();

  reset(network: MemoryNetwork, address: string) {
    Object.assign(this, new NativeUdp(), { network, address });
  }

  createSocket(id: number) {
    this.openIds.add(id);
  }

  /** The result repeats the requested port, even when that is 0. */
  bind(id: number, port: number, address: string, _options: object, callback: Callback) {
    if (this.failingBindCount > 0) {
      this.failingBindCount -= 1;
      void Promise.resolve().then(() => callback({ message: 'EADDRINUSE' }));
      return;
    }
    const endpoint = { address: this.address, port };
    const socket = this.network.openSocket(endpoint, (datagram, source) => {
      const data = Buffer.from(datagram).toString('base64');
      DeviceEventEmitter.emit(`udp-${id}-data`, { ...source, data, ts: '0' });
    });
    this.sockets.set(id, socket);
    void Promise.resolve().then(() => callback(null, { address, port }));
  }

  send(id: number, base64: string, port: number, address: string, callback: Callback) {
    if (this.isSendFailing) return callback({ message: 'ENETUNREACH' });
    this.sockets.get(id)?.send(Uint8Array.from(Buffer.from(base64, 'base64')), { address, port });
    callback();
  }

  close(id: number, callback: Callback) {
    if (!this.openIds.delete(id)) throw new Error(`No client found with id ${id}`);
    this.sockets.get(id)?.close();
    this.sockets.delete(id);
    void Promise.resolve().then(() => callback());
  }
}

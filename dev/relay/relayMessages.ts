/**
 * A browser has no TCP, UDP or mDNS, so the preview opens one WebSocket for each socket that it
 * needs. Text frames hold these messages as JSON; binary frames hold a socket's bytes.
 *
 * - `/listen`: receives `listening`, then `connection` for each accepted stream.
 * - `/accept?id=`: the stream that `connection` announced.
 * - `/connect?port=`: a stream to the companion; receives `connected` first.
 * - `/udp`: receives `listening`. A binary frame is the peer's port (u16) and a datagram.
 * - `/discovery`: sends an Advertisement; receives `resolve` and `remove`.
 */
import type { ResolvedService } from '@outboard/protocol';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const PORT_BYTES = 2;

export type RelayMessage =
  | { type: 'listening'; port: number }
  | { type: 'connection'; id: string }
  | { type: 'connected' }
  | { type: 'resolve'; service: ResolvedService }
  | { type: 'remove'; instanceName: string };

export function encodeDatagram(datagram: Uint8Array, port: number): Uint8Array {
  const bytes = new Uint8Array(PORT_BYTES + datagram.length);
  new DataView(bytes.buffer).setUint16(0, port);
  bytes.set(datagram, PORT_BYTES);
  return bytes;
}

export function decodeDatagram(bytes: Uint8Array): { datagram: Uint8Array; port: number } {
  return {
    datagram: bytes.subarray(PORT_BYTES),
    port: new DataView(bytes.buffer, bytes.byteOffset).getUint16(0),
  };
}

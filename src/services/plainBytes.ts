/**
 * Returns a view of `bytes` whose constructor is Uint8Array, without copying. The socket libraries
 * emit Buffers, on which Expo modules throw and whose `slice` does not copy.
 */
export function toPlainBytes(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  return new Uint8Array(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.byteLength);
}

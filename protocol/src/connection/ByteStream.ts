export interface ByteStreamListener {
  /** Chunks have arbitrary boundaries. The listener may keep `chunk`. */
  onData(chunk: Uint8Array): void;
  /** The peer closed the connection, or it failed. Called at most once. */
  onClose(): void;
}

/** A connected TCP socket with TCP_NODELAY. The device, Node and the preview each supply one. */
export interface ByteStream {
  readonly remoteAddress: string;
  /** Called once, before the event loop's next task, so no chunk precedes it. */
  setListener(listener: ByteStreamListener): void;
  /** Does nothing on a closed stream. */
  write(bytes: Uint8Array): void;
  /** Sends `finalBytes`, then releases the socket even if the peer never responds. Idempotent. */
  close(finalBytes?: Uint8Array): void;
}

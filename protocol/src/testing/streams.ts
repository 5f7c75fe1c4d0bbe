import { createHash, randomBytes } from 'node:crypto';

import { IdleConnections } from '../connection/IdleConnections';
import { RecordSocket } from '../connection/RecordSocket';
import { initiateHandshake } from '../handshake/initiator';
import { generateKeyPair } from '../handshake/keys';
import { respondToHandshake } from '../handshake/responder';

export const testCrypto = {
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  computeSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
};

/** One end of an in-memory connection. `writes` records each write; `isHolding` withholds them. */
class TestStream {
  remoteAddress = '127.0.0.1';
  peer = null;
  listener = null;
  writes = [];
  isHolding = false;
  isClosed = false;

  setListener(listener) {
    this.listener = listener;
  }

  write(bytes) {
    if (this.isClosed) return;
    this.writes.push(bytes);
    if (!this.isHolding) this.deliver(bytes);
  }

  deliver(bytes) {
    void Promise.resolve().then(() => this.peer.listener?.onData(bytes));
  }

  close(finalBytes) {
    if (this.isClosed) return;
    if (finalBytes) this.write(finalBytes);
    this.isClosed = true;
    void Promise.resolve().then(() => this.peer.listener?.onClose());
  }
}

export function createStreamPair() {
  const computerStream = new TestStream();
  const tabletStream = new TestStream();
  computerStream.peer = tabletStream;
  tabletStream.peer = computerStream;
  return { computerStream, tabletStream };
}

export function createComputerIdentity(fields = {}) {
  const id = '11111111-1111-4111-8111-111111111111';
  return {
    id,
    name: 'Office PC',
    os: 'windows',
    codecs: ['h264'],
    keyPair: generateKeyPair(testCrypto),
    ...fields,
  };
}

export function createTabletIdentity(fields = {}) {
  const id = '22222222-2222-4222-8222-222222222222';
  return { id, name: 'Studio iPad', keyPair: generateKeyPair(testCrypto), ...fields };
}

export function runComputer(stream, options = {}) {
  return initiateHandshake(new RecordSocket(stream), {
    identity: createComputerIdentity(),
    crypto: testCrypto,
    isTrusted: () => false,
    ...options,
  });
}

export async function runTablet(stream, identity = createTabletIdentity()) {
  return respondToHandshake(
    await new IdleConnections().readFirstRecord(stream),
    identity,
    testCrypto,
  );
}

/** Completes a handshake, and returns both results with both streams. */
export async function connectPeers({
  computerOptions,
  tabletIdentity,
  trustsComputer = false,
} = {}) {
  const streams = createStreamPair();
  const tabletHandshake = runTablet(streams.tabletStream, tabletIdentity);
  tabletHandshake.then(
    (result) => result.revealNonce(trustsComputer),
    () => undefined,
  );
  const computer = await runComputer(streams.computerStream, computerOptions);
  return { ...streams, computer, tablet: await tabletHandshake };
}

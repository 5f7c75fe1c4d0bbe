import { once } from 'node:events';
import { createServer } from 'node:net';

import { onTestFinished } from 'vitest';

import { waitUntil } from '../testing/time';
import { connectTcp, listenTcp } from './tcp';

const TIMEOUT_MS = 20_000;

function observeStream(stream) {
  const observed = { stream, text: '', isClosed: false };
  stream.setListener({
    onData: (chunk) => (observed.text += Buffer.from(chunk).toString()),
    onClose: () => (observed.isClosed = true),
  });
  onTestFinished(() => stream.close());
  return observed;
}

/** Connects to a peer that never reads and never closes. */
async function connectToUnresponsivePeer() {
  const server = createServer({ allowHalfOpen: true, pauseOnConnect: true });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const [stream, [socket]] = await Promise.all([
    connectTcp('127.0.0.1', server.address().port, TIMEOUT_MS),
    once(server, 'connection'),
  ]);
  onTestFinished(() => {
    socket.destroy();
    server.close();
  });
  return observeStream(stream);
}

afterEach(() => void vi.useRealTimers());

it('delivers the final bytes, then closes both ends', async () => {
  const listener = await listenTcp('127.0.0.1', 0, (stream) => {
    stream.write(Buffer.from('first '));
    stream.close(Buffer.from('last'));
    stream.write(Buffer.from(' too late'));
  });
  onTestFinished(() => void listener.close());

  const client = observeStream(await connectTcp('127.0.0.1', listener.port, TIMEOUT_MS));

  await waitUntil(() => client.isClosed);
  expect(client.text).toBe('first last');
});

it('rejects listening on a port that is in use', async () => {
  const listener = await listenTcp('127.0.0.1', 0, () => undefined);
  onTestFinished(() => void listener.close());

  await expect(listenTcp('127.0.0.1', listener.port, () => undefined)).rejects.toThrow(
    'EADDRINUSE',
  );
});

it('releases the socket after a close that the peer ignores', async () => {
  const client = await connectToUnresponsivePeer();
  vi.useFakeTimers({ toFake: ['setTimeout'] });

  client.stream.close();
  vi.runAllTimers();

  expect(await waitUntil(() => client.isClosed)).toBe(true);
});

it('closes instead of buffering without limit for a peer that does not read', async () => {
  const client = await connectToUnresponsivePeer();
  const mebibyte = new Uint8Array(1024 * 1024);

  for (let count = 0; count < 100; count++) client.stream.write(mebibyte);

  expect(await waitUntil(() => client.isClosed)).toBe(true);
});

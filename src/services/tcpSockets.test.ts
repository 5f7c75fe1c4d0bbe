import { flushEvents, native, TABLET_ADDRESS } from './testing/nativeModules';

import { tcpSockets } from './tcpSockets';
import { CLOSE_TIMEOUT_MS } from './TcpStream';

const COMPUTER_ADDRESS = '192.168.1.100';
const PORT = 27_461;

function recordStream(stream) {
  const record = { stream, chunks: [], onClose: jest.fn() };
  stream.setListener({ onData: (chunk) => record.chunks.push(chunk), onClose: record.onClose });
  return record;
}

async function settlePromise(promise) {
  promise.catch(() => undefined);
  await flushEvents();
  return promise;
}

async function acceptConnection() {
  let tablet;
  const listener = await settlePromise(
    tcpSockets.listen(PORT, (stream) => (tablet = recordStream(stream))),
  );
  const sockets = native.network.createSockets(COMPUTER_ADDRESS);
  const computer = recordStream(await sockets.connect(TABLET_ADDRESS, PORT, 1_000));
  await flushEvents();
  return { listener, tablet, computer };
}

function listenOnComputer(onConnection = recordStream) {
  return native.network.createSockets(COMPUTER_ADDRESS).listen(PORT, onConnection);
}

afterEach(() => expect(native.tcp.crashes).toEqual([]));

describe('listen', () => {
  it('reports the port that the system selected', async () => {
    const listener = await settlePromise(tcpSockets.listen(0, jest.fn()));
    expect(listener.port).toBeGreaterThan(0);
  });

  it('rejects when the port is in use', async () => {
    await settlePromise(tcpSockets.listen(PORT, jest.fn()));
    await expect(settlePromise(tcpSockets.listen(PORT, jest.fn()))).rejects.toThrow(`port ${PORT}`);
  });

  it('gives each connection its remote address and TCP_NODELAY', async () => {
    const { tablet } = await acceptConnection();
    expect(tablet.stream.remoteAddress).toBe(COMPUTER_ADDRESS);
    expect(native.tcp.noDelayIds.size).toBe(1);
  });

  it('closes the server once, and leaves its connection open', async () => {
    const { listener } = await acceptConnection();
    listener.close();
    listener.close();
    expect(native.network.boundPortCount).toBe(0);
    expect(native.tcp.openSocketCount).toBe(1);
  });
});

describe('connect', () => {
  it('resolves to a stream with TCP_NODELAY', async () => {
    await listenOnComputer();
    const stream = await settlePromise(tcpSockets.connect(COMPUTER_ADDRESS, PORT, 2_000));
    expect(stream.remoteAddress).toBe(COMPUTER_ADDRESS);
    expect(native.tcp.noDelayIds.size).toBe(1);
  });

  it('rejects on a refusal', async () => {
    const connection = settlePromise(tcpSockets.connect(COMPUTER_ADDRESS, PORT, 2_000));
    await expect(connection).rejects.toThrow(`${COMPUTER_ADDRESS}:${PORT}`);
  });

  it('never lets the native timeout round down', async () => {
    await listenOnComputer();
    await settlePromise(tcpSockets.connect(COMPUTER_ADDRESS, PORT, 1_500));
    expect(native.tcp.connectTimeoutsMs).toEqual([2_000]);
  });

  it('rejects on time while the native threads are busy, and closes the late connection', async () => {
    await listenOnComputer();
    native.tcp.connectDelayMs = 5_000;
    const onReject = jest.fn();
    tcpSockets.connect(COMPUTER_ADDRESS, PORT, 2_000).catch(onReject);

    await jest.advanceTimersByTimeAsync(2_000);
    expect(onReject).toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(5_000);
    expect(native.network.dialedEndpoints).toHaveLength(1);
    expect(native.tcp.openSocketCount).toBe(0);
  });
});

describe('a stream', () => {
  it('delivers reads in order, as plain Uint8Arrays', async () => {
    const { tablet, computer } = await acceptConnection();
    const bytes = Uint8Array.from({ length: 40_000 }, (_, index) => index % 251);
    computer.stream.write(bytes);
    await flushEvents();
    expect(Buffer.concat(tablet.chunks).equals(bytes)).toBe(true);
    expect(tablet.chunks[0].constructor).toBe(Uint8Array);
  });

  it('decodes reads with the native base64 decoder, as its patch arranges', async () => {
    const { computer } = await acceptConnection();
    computer.stream.write(Uint8Array.of(1, 2, 3));
    await flushEvents();
    expect(native.decodeBase64).toHaveBeenCalledWith('AQID', false);
  });

  it('writes only the bytes of a view', async () => {
    const { tablet, computer } = await acceptConnection();
    tablet.stream.write(Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
    await flushEvents();
    expect(computer.chunks).toEqual([Uint8Array.of(2, 3)]);
  });

  it('reports EOF once', async () => {
    const { tablet, computer } = await acceptConnection();
    computer.stream.close();
    await flushEvents();
    expect(tablet.onClose).toHaveBeenCalledTimes(1);
    expect(native.tcp.openSocketCount).toBe(0);
  });

  it('ignores a write after EOF', async () => {
    const { tablet, computer } = await acceptConnection();
    computer.stream.close();
    await flushEvents();
    tablet.stream.write(Uint8Array.of(1));
    tablet.stream.close(Uint8Array.of(2));
    expect(native.tcp.crashes).toEqual([]);
  });

  it('reports a failed write as a close', async () => {
    const { tablet } = await acceptConnection();
    native.tcp.failSockets();
    await flushEvents();
    expect(tablet.onClose).toHaveBeenCalledTimes(1);
  });

  it('sends the final bytes before it closes', async () => {
    const { tablet, computer } = await acceptConnection();
    tablet.stream.close(Uint8Array.of(9));
    await flushEvents();
    expect(computer.chunks).toEqual([Uint8Array.of(9)]);
    expect(computer.onClose).toHaveBeenCalled();
  });

  it('releases the socket when the final write never completes', async () => {
    const { tablet } = await acceptConnection();
    native.tcp.isWriteBlocked = true;
    tablet.stream.close(Uint8Array.of(9));
    await jest.advanceTimersByTimeAsync(CLOSE_TIMEOUT_MS);
    expect(native.tcp.openSocketCount).toBe(0);
  });

  it('does not report its own close', async () => {
    const { tablet } = await acceptConnection();
    tablet.stream.close();
    await flushEvents();
    expect(tablet.onClose).not.toHaveBeenCalled();
  });
});

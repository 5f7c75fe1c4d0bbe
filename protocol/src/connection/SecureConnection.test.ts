import { connectPeers } from '../testing/streams';
import { MAX_MESSAGES_PER_SECOND } from './SecureConnection';

const CLICK = { type: 'pointerButton', button: 'left', isPressed: true };
const MOVE = { type: 'pointerMove', x: 0.5, y: 0.5 };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function listenTo(connection) {
  const received = { messages: [], frames: [], endReason: null };
  connection.setListener({
    onMessage: (message) => received.messages.push(message),
    onFrame: (frame) => received.frames.push(frame),
    onClose: (reason) => (received.endReason = reason),
  });
  return received;
}

/** Returns what the computer receives after `sendFromTablet` has run. */
async function receiveFromTablet(sendFromTablet) {
  const { computer, tablet, tabletStream } = await connectPeers();
  const received = listenTo(computer.connection);
  sendFromTablet(tablet.connection, tabletStream);
  await vi.advanceTimersByTimeAsync(0);
  return received;
}

function captureRecords(connection, stream, messages) {
  stream.isHolding = true;
  for (const message of messages) connection.send(message);
  return stream.writes.slice(-messages.length);
}

describe('SecureConnection', () => {
  it('delivers messages in order', async () => {
    const received = await receiveFromTablet((connection) =>
      [MOVE, CLICK].forEach((message) => connection.send(message)),
    );
    expect(received.messages).toEqual([MOVE, CLICK]);
  });

  it('delivers what arrived before the listener was set', async () => {
    const { computer, tablet } = await connectPeers();
    tablet.connection.send(MOVE);
    tablet.connection.close('declined');
    await vi.advanceTimersByTimeAsync(0);
    expect(listenTo(computer.connection)).toMatchObject({
      messages: [MOVE],
      endReason: 'declined',
    });
  });

  it('reports a closed socket as connection-lost', async () => {
    const received = await receiveFromTablet((_connection, stream) => stream.close());
    expect(received.endReason).toBe('connection-lost');
  });

  it('reports an end reason that it does not define as unknown', async () => {
    const received = await receiveFromTablet((connection) => connection.close('low-battery'));
    expect(received.endReason).toBe('unknown');
  });

  it('ignores an unknown message type', async () => {
    const received = await receiveFromTablet((connection) =>
      connection.send({ type: 'audioOffer' }),
    );
    expect(received).toMatchObject({ messages: [], endReason: null });
  });

  it('ignores an unknown field', async () => {
    const received = await receiveFromTablet((connection) =>
      connection.send({ ...MOVE, pressure: 1 }),
    );
    expect(received.messages).toEqual([MOVE]);
  });

  it('ends on a known message with an invalid field', async () => {
    const received = await receiveFromTablet((connection) => connection.send({ ...MOVE, x: 2 }));
    expect(received).toMatchObject({ messages: [], endReason: 'protocol-error' });
  });

  it('ends on a replayed record', async () => {
    const received = await receiveFromTablet((connection, stream) => {
      const [record] = captureRecords(connection, stream, [CLICK]);
      stream.deliver(record);
      stream.deliver(record);
    });
    expect(received).toMatchObject({ messages: [CLICK], endReason: 'protocol-error' });
  });

  it('ends on an altered record', async () => {
    const received = await receiveFromTablet((connection, stream) => {
      const [record] = captureRecords(connection, stream, [CLICK]);
      record[10] ^= 1;
      stream.deliver(record);
    });
    expect(received).toMatchObject({ messages: [], endReason: 'protocol-error' });
  });

  it('ends on reordered records', async () => {
    const received = await receiveFromTablet((connection, stream) => {
      for (const record of captureRecords(connection, stream, [MOVE, CLICK]).reverse())
        stream.deliver(record);
    });
    expect(received).toMatchObject({ messages: [], endReason: 'protocol-error' });
  });

  it('ends past the message rate limit', async () => {
    const received = await receiveFromTablet((connection) => {
      for (let index = 0; index <= MAX_MESSAGES_PER_SECOND; index += 1) connection.send(MOVE);
    });
    expect(received.endReason).toBe('rate-limited');
  });

  it('ends on a frame that precedes any answer', async () => {
    const { computer, tablet } = await connectPeers();
    const received = listenTo(tablet.connection);
    computer.connection.sendFrame(Uint8Array.of(1));
    await vi.advanceTimersByTimeAsync(0);
    expect(received).toMatchObject({ frames: [], endReason: 'protocol-error' });
  });
});

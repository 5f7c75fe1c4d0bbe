import { createSocket, type RemoteInfo, type Socket } from 'node:dgram';
import { once } from 'node:events';

import { encodeNack, parseRtpPacket } from '@outboard/protocol';

import { type MediaSenderOptions, openMediaSender } from './openMediaSender';

const LOOPBACK = '127.0.0.1';
const FRAME = {
  data: new Uint8Array(100),
  captureTimeMs: 0,
  isKeyframe: false,
  isUnchanged: false,
};

async function openSender(options: Partial<MediaSenderOptions>) {
  const sender = await openMediaSender({
    transport: 'rtp',
    tabletAddress: LOOPBACK,
    localAddress: LOOPBACK,
    rtpPort: null,
    size: { width: 1920, height: 1080 },
    fps: 60,
    sendFrameOverControl() {},
    ...options,
  });
  onTestFinished(() => sender.close());
  return sender;
}

async function openSocket() {
  const socket = createSocket('udp4');
  await once(socket.bind(0, LOOPBACK), 'listening');
  onTestFinished(() => void socket.close());
  return socket;
}

/** Resolves with the next `count` packets that are not tail probes. */
function receivePackets(socket: Socket, count: number) {
  const packets: { sequenceNumber: number; source: RemoteInfo }[] = [];
  return new Promise<typeof packets>((resolve) => {
    socket.on('message', (datagram, source) => {
      const { sequenceNumber, fragment } = parseRtpPacket(datagram)!;
      if (fragment.length > 0) packets.push({ sequenceNumber, source });
      if (packets.length === count) resolve([...packets]);
    });
  });
}

describe('openMediaSender', () => {
  it("retransmits for a NACK from the tablet's RTP port, and for no other socket", async () => {
    const [tabletSocket, otherSocket] = [await openSocket(), await openSocket()];
    const sender = await openSender({ rtpPort: tabletSocket.address().port });
    sender.sendFrame(FRAME);
    sender.sendFrame(FRAME);
    const [first, second] = await receivePackets(tabletSocket, 2);
    const sendNack = (socket: Socket, { sequenceNumber, source }: typeof first) =>
      new Promise((resolve) => {
        const nack = encodeNack({ ssrc: sender.ssrc, sequenceNumbers: [sequenceNumber] });
        socket.send(nack, source.port, source.address, resolve);
      });
    const retransmissions = receivePackets(tabletSocket, 1);

    await sendNack(otherSocket, first);
    await sendNack(tabletSocket, second);

    expect((await retransmissions)[0].sequenceNumber).toBe(second.sequenceNumber);
  });

  it("continues after the tablet's port was unreachable", async () => {
    const closedSocket = createSocket('udp4');
    await once(closedSocket.bind(0, LOOPBACK), 'listening');
    const rtpPort = closedSocket.address().port;
    await once(closedSocket.close(), 'close');
    const sender = await openSender({ rtpPort });
    sender.sendFrame(FRAME);

    const tabletSocket = createSocket('udp4').bind(rtpPort, LOOPBACK);
    onTestFinished(() => void tabletSocket.close());
    const timer = setInterval(() => sender.sendFrame(FRAME), 10);
    onTestFinished(() => clearInterval(timer));

    await expect(receivePackets(tabletSocket, 2)).resolves.toHaveLength(2);
  });

  it('sends TCP frames over the control connection', async () => {
    const sendFrameOverControl = vi.fn();
    const sender = await openSender({ transport: 'tcp', sendFrameOverControl });

    sender.sendFrame(FRAME);

    expect(sendFrameOverControl).toHaveBeenCalledOnce();
  });

  it('rejects RTP without an rtpPort', async () => {
    await expect(openSender({ rtpPort: null })).rejects.toThrow('rtpPort is null');
  });

  it.each([
    [{ width: 1920, height: 1080 }, 20_000_000],
    [{ width: 640, height: 400 }, 6_144_000],
  ])('starts a stream of %j at %i bits per second', async (size, expectedBitrate) => {
    const sender = await openSender({ transport: 'tcp', size });

    expect(sender.getTargetBitrate()).toBe(expectedBitrate);
  });
});

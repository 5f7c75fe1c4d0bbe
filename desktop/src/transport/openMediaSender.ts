import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import type { Size, Transport } from '@outboard/protocol';

import { MIN_BITRATE } from './BitrateController';
import { MediaSender } from './MediaSender';
import type { DatagramChannel } from './RtpSender';

export type { MediaCounters, MediaSender } from './MediaSender';

/** Within reach of ordinary Wi-Fi, and of the tablet's JavaScript thread. */
const MAX_BITRATE = 20_000_000;
/** More does not improve the picture. It limits only streams below 1280×800 at 60 fps. */
const MAX_BITS_PER_PIXEL = 0.4;

export interface MediaSenderOptions {
  transport: Transport;
  tabletAddress: string;
  /**
   * The computer's address on the control connection. The tablet accepts RTP only from it, and a
   * computer with two interfaces in one subnet may otherwise send from the other.
   */
  localAddress?: string;
  /** From the offer; required for RTP. */
  rtpPort: number | null;
  size: Size;
  fps: number;
  sendFrameOverControl(frame: Uint8Array): void;
}

/** Opens the sender for one answer, with a fresh ssrc and key. */
export async function openMediaSender(options: MediaSenderOptions): Promise<MediaSender> {
  const { transport, size, fps } = options;
  const usefulBitrate = size.width * size.height * fps * MAX_BITS_PER_PIXEL;
  const maxBitrate = Math.max(MIN_BITRATE, Math.min(MAX_BITRATE, usefulBitrate));
  return new MediaSender(
    transport === 'rtp'
      ? { transport, datagramChannel: await openDatagramChannel(options) }
      : { transport, sendFrame: (frame) => options.sendFrameOverControl(frame) },
    maxBitrate,
  );
}

/** The socket is connected, so the system delivers only datagrams from the tablet's RTP port. */
async function openDatagramChannel(options: MediaSenderOptions): Promise<DatagramChannel> {
  const { tabletAddress, localAddress, rtpPort } = options;
  if (rtpPort === null) throw new Error('rtpPort is null, but transport is "rtp"');
  const socket = createSocket('udp4');
  try {
    await once(socket.bind(0, localAddress), 'listening');
    socket.connect(rtpPort, tabletAddress);
    await once(socket, 'connect');
  } catch (error) {
    socket.close();
    throw error;
  }
  // ICMP errors arrive here. They count as loss; the session's timeouts decide what follows.
  socket.on('error', () => {});
  return {
    send: (datagram) => socket.send(datagram),
    setListener: (onDatagram) => socket.on('message', onDatagram),
    close: () => socket.close(),
  };
}

import { AVERROR_EAGAIN } from 'node-av/constants';
import {
  Codec,
  CodecContext,
  Dictionary,
  FFmpegError,
  FormatContext,
  InputFormat,
  Packet,
} from 'node-av/lib';

import type { FrameSource } from './FfmpegCapture';

export interface DeviceDescription {
  format: string;
  url: string;
  options: Record<string, string | number>;
}

/** Opens an FFmpeg input device that paces itself and yields one packet for each frame. */
export async function openDeviceSource(device: DeviceDescription): Promise<FrameSource> {
  const input = new FormatContext();
  const decoder = new CodecContext();
  const packet = new Packet();
  packet.alloc();

  async function close(): Promise<void> {
    packet.free();
    decoder.freeContext();
    await input.closeInput();
  }

  try {
    await openInput(input, device);
    await openDecoder(decoder, input);
  } catch (error) {
    await close();
    throw error;
  }

  return {
    async receiveFrame(frame) {
      packet.unref();
      const result = await input.readFrame(packet);
      if (result === AVERROR_EAGAIN) return false;
      FFmpegError.throwIfError(result, `Reading ${device.format}`);
      FFmpegError.throwIfError(await decoder.sendPacket(packet), 'avcodec_send_packet');
      FFmpegError.throwIfError(decoder.receiveFrameSync(frame), 'avcodec_receive_frame');
      return true;
    },
    close,
  };
}

async function openInput(input: FormatContext, device: DeviceDescription): Promise<void> {
  const format = InputFormat.findInputFormat(device.format);
  if (!format) throw new Error(`FFmpeg has no input device named ${device.format}`);
  using options = Dictionary.fromObject(device.options);
  const result = await input.openInput(device.url, format, options);
  FFmpegError.throwIfError(result, `Opening ${device.format}`);
}

async function openDecoder(decoder: CodecContext, input: FormatContext): Promise<void> {
  const parameters = input.streams[0]?.codecpar;
  const codec = parameters && Codec.findDecoder(parameters.codecId);
  if (!codec) throw new Error('The input device has no stream that FFmpeg can decode');
  decoder.allocContext3(codec);
  FFmpegError.throwIfError(decoder.parametersToContext(parameters), 'parametersToContext');
  // Frame threads would delay the output by one frame each.
  decoder.threadCount = 1;
  FFmpegError.throwIfError(await decoder.open2(codec), 'avcodec_open2');
}

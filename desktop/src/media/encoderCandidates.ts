import type { Codec, OperatingSystem } from '@outboard/protocol';
import {
  AV_HWDEVICE_TYPE_VAAPI,
  AV_PIX_FMT_NV12,
  AV_PIX_FMT_VAAPI,
  type AVHWDeviceType,
  type AVPixelFormat,
} from 'node-av/constants';

export interface EncoderCandidate {
  /** FFmpeg's name for the encoder. */
  name: string;
  codec: Codec;
  isHardware: boolean;
  /** Of its input. Candidates of one codec share it, so that one can replace another. */
  pixelFormat: AVPixelFormat;
  /** The encoder's private FFmpeg options. */
  options: Record<string, string>;
  /** What a new bitrate takes: nothing, a keyframe that the encoder inserts, or a new encoder. */
  bitrateChange: 'seamless' | 'keyframe' | 'reopen';
  /** Present if the encoder accepts only frames in device memory. */
  device?: { type: AVHWDeviceType; pixelFormat: AVPixelFormat };
}

type HardwareApi = 'videotoolbox' | 'nvenc' | 'qsv' | 'amf' | 'mf' | 'vaapi';
type HardwareSettings = Pick<EncoderCandidate, 'options' | 'bitrateChange' | 'device'>;

/** Each set asks for one packet per frame without lookahead, and for an IDR as forced keyframe. */
const HARDWARE_SETTINGS: Record<HardwareApi, HardwareSettings> = {
  videotoolbox: {
    options: { realtime: '1', prio_speed: '1' },
    bitrateChange: 'reopen',
  },
  nvenc: {
    options: {
      preset: 'p1',
      tune: 'ull',
      rc: 'cbr',
      delay: '0',
      zerolatency: '1',
      'forced-idr': '1',
    },
    bitrateChange: 'keyframe',
  },
  qsv: {
    options: { preset: 'veryfast', async_depth: '1', low_delay_brc: '1', forced_idr: '1' },
    bitrateChange: 'keyframe',
  },
  amf: {
    options: {
      usage: 'ultralowlatency',
      quality: 'speed',
      rc: 'vbr_latency',
      async_depth: '1',
      forced_idr: '1',
    },
    bitrateChange: 'reopen',
  },
  mf: {
    options: { hw_encoding: '1', scenario: 'display_remoting', rate_control: 'cbr' },
    bitrateChange: 'reopen',
  },
  vaapi: {
    options: { async_depth: '1' },
    bitrateChange: 'reopen',
    device: { type: AV_HWDEVICE_TYPE_VAAPI, pixelFormat: AV_PIX_FMT_VAAPI },
  },
};

const HARDWARE_APIS: Record<OperatingSystem, HardwareApi[]> = {
  mac: ['videotoolbox'],
  windows: ['nvenc', 'qsv', 'amf', 'mf'],
  linux: ['nvenc', 'qsv', 'vaapi'],
};

export const X264: EncoderCandidate = {
  name: 'libx264',
  codec: 'h264',
  isHardware: false,
  pixelFormat: AV_PIX_FMT_NV12,
  options: {
    preset: 'ultrafast',
    tune: 'zerolatency',
    'forced-idr': '1',
    // Constant quality under the bitrate cap sharpens text twice as fast as a constant bitrate.
    crf: '10',
    // A lower quantizer gains nothing visible, and a still screen would keep using bits.
    qmin: '10',
  },
  bitrateChange: 'seamless',
};

/** Lists the encoders that `os` may have, best first. Software H.265 is too slow to be listed. */
export function listEncoderCandidates(os: OperatingSystem): EncoderCandidate[] {
  const hardwareCandidates = HARDWARE_APIS[os].flatMap((api): EncoderCandidate[] => {
    const settings = { ...HARDWARE_SETTINGS[api], isHardware: true, pixelFormat: AV_PIX_FMT_NV12 };
    return [
      { ...settings, name: `hevc_${api}`, codec: 'h265' },
      { ...settings, name: `h264_${api}`, codec: 'h264' },
    ];
  });
  return [...hardwareCandidates, X264];
}

import { AV_PIX_FMT_YUV420P } from 'node-av/constants';

import type { EncoderCandidate } from '../encoderCandidates';

/** Too slow for the product, but it exercises the H.265 path on a computer without a GPU. */
export const SOFTWARE_X265: EncoderCandidate = {
  name: 'libx265',
  codec: 'h265',
  isHardware: false,
  pixelFormat: AV_PIX_FMT_YUV420P,
  options: {
    preset: 'ultrafast',
    tune: 'zerolatency',
    'forced-idr': '1',
    'x265-params': 'frame-threads=1:log-level=none:info=0',
  },
  bitrateChange: 'reopen',
};

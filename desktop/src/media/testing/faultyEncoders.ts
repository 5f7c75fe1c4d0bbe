import { X264 } from '../encoderCandidates';

function createVariant(options) {
  return { ...X264, options: { ...X264.options, ...options } };
}

export const ABSENT_ENCODER = { ...X264, name: 'h264_absent' };

export const UNOPENABLE_ENCODER = createVariant({ 'unknown-option': '1' });

/** Its lookahead holds each frame until the next ones arrive, as VideoToolbox may. */
export const LATE_ENCODER = createVariant({ 'x264-params': 'rc-lookahead=2' });

/** Its lookahead holds more frames than the pipeline waits for. */
export const SILENT_ENCODER = createVariant({ 'x264-params': 'rc-lookahead=60' });

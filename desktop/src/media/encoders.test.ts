import type { FFEncoderCodec } from 'node-av/constants';
import { Codec, CodecContext } from 'node-av/lib';

import { X264 } from './encoderCandidates';
import { listEncoderCandidates, probeEncoders } from './encoders';
import {
  ABSENT_ENCODER,
  LATE_ENCODER,
  SILENT_ENCODER,
  UNOPENABLE_ENCODER,
} from './testing/faultyEncoders';

const SYSTEMS = ['mac', 'windows', 'linux'];

test.each([
  ['mac', ['h264_videotoolbox', 'libx264']],
  ['windows', ['h264_nvenc', 'h264_qsv', 'h264_amf', 'h264_mf', 'libx264']],
  ['linux', ['h264_nvenc', 'h264_qsv', 'h264_vaapi', 'libx264']],
])('%s lists hardware before x264', (os, expectedNames) => {
  const candidates = listEncoderCandidates(os).filter(({ codec }) => codec === 'h264');
  expect(candidates.map(({ name }) => name)).toEqual(expectedNames);
});

test('H.265 is listed only in hardware', () => {
  const softwareCandidates = SYSTEMS.flatMap(listEncoderCandidates).filter(
    ({ isHardware }) => !isHardware,
  );
  expect(new Set(softwareCandidates.map(({ codec }) => codec))).toEqual(new Set(['h264']));
});

describe('each encoder in this FFmpeg build accepts its options, which needs no GPU', () => {
  const findCodec = ({ name }) => Codec.findEncoderByName(name as FFEncoderCodec);
  const candidates = new Map(
    SYSTEMS.flatMap(listEncoderCandidates).map((candidate) => [candidate.name, candidate]),
  );

  test.each([...candidates.values()].filter(findCodec))('$name', (candidate) => {
    const context = new CodecContext();
    context.allocContext3(findCodec(candidate));
    const rejectedOptions = Object.entries(candidate.options).filter(
      ([name, value]) => context.setOption(name, value) < 0,
    );
    context.freeContext();
    expect(rejectedOptions).toEqual([]);
  });
});

test('probing keeps the encoders that open and output, in order', async () => {
  const candidates = [ABSENT_ENCODER, LATE_ENCODER, UNOPENABLE_ENCODER, SILENT_ENCODER, X264];
  expect(await probeEncoders(candidates)).toEqual([LATE_ENCODER, X264]);
});

import { AV_CODEC_ID_H264, type FFEncoderCodec } from 'node-av/constants';
import { Codec, CodecContext, Packet, Rational } from 'node-av/lib';

import { X264 } from '../encoderCandidates';
import { allocatePicture, getPlanes } from '../ffmpeg';
import { BitReader, encodePayload } from './bits';
import { declareZeroReordering } from './declareZeroReordering';

const SPS_HEADER = [0, 0, 0, 1, 0x67];
const PPS = [0, 0, 0, 1, 0x68, 0xce, 0x3c, 0x80];

/** The fields of a 64×64 SPS after its profile and chroma format, up to the VUI. */
const PICTURE_BITS = [
  '1', // log2_max_frame_num_minus4 = 0
  '011', // pic_order_cnt_type = 2
  '010', // max_num_ref_frames = 1
  '0', // gaps_in_frame_num_value_allowed_flag
  '00100 00100', // 4 macroblocks wide and high
  '1 1 0', // frame_mbs_only_flag, direct_8x8_inference_flag, frame_cropping_flag
].join('');
/** Profile 66, constraint flags, level 3.0, seq_parameter_set_id = 0. */
const BASELINE_BITS = `01000010 11000000 00011110 1 ${PICTURE_BITS}`;
/** Profile 100, 4:2:0 in 8 bits, and a first scaling list whose delta of -8 ends it. */
const HIGH_BITS = `01100100 00000000 00011110 1 010 1 1 0 1 1 000010001 0000000 ${PICTURE_BITS}`;
/** Limited range, with primaries 1, transfer 13 and matrix 1. */
const COLOR_VUI_BITS = '1 0 0 1 101 0 1 00000001 00001101 00000001 0 0 0 0 0';
const RESTRICTION_BITS = [
  '1 1', // bitstream_restriction_flag, motion_vectors_over_pic_boundaries_flag
  '1 1 000010000 000010000', // no size limits; log2_max_mv_length = 15, twice
  '1', // max_num_reorder_frames = 0
  '010', // max_dec_frame_buffering = 1
].join('');

function createAccessUnit(spsBits) {
  return Buffer.from([...SPS_HEADER, ...encodePayload(spsBits.replaceAll(' ', '')), ...PPS]);
}

test.each([
  ['no VUI', `${BASELINE_BITS} 0`, `${BASELINE_BITS} 1 00000000 ${RESTRICTION_BITS}`],
  ['scaling lists', `${HIGH_BITS} 0`, `${HIGH_BITS} 1 00000000 ${RESTRICTION_BITS}`],
  [
    'colour tags only',
    `${BASELINE_BITS} ${COLOR_VUI_BITS} 0`,
    `${BASELINE_BITS} ${COLOR_VUI_BITS} ${RESTRICTION_BITS}`,
  ],
])('an SPS with %s gains the restriction', (_, bits, expectedBits) => {
  expect(declareZeroReordering(createAccessUnit(bits))).toEqual(createAccessUnit(expectedBits));
});

test('an access unit without an SPS is returned as it is', () => {
  const accessUnit = Buffer.from([0, 0, 0, 1, 0x41, 0x9a, 0x02]);
  expect(declareZeroReordering(accessUnit)).toBe(accessUnit);
});

test('a truncated SPS is an error', () => {
  expect(() => declareZeroReordering(Buffer.from([...SPS_HEADER, 0x42, 0xc0]))).toThrow(
    'ends before',
  );
});

test('emulation prevention bytes are inserted, and removed again', () => {
  const bits = `${'0'.repeat(23)}1`;
  const payload = encodePayload(bits);
  expect([...payload]).toEqual([0, 0, 3, 1, 0x80]);
  expect(new BitReader(payload).bits).toBe(`${bits}10000000`);
});

describe("against x264's SPS", () => {
  function encodeKeyframe(x264Parameters) {
    const codec = Codec.findEncoderByName(X264.name as FFEncoderCodec);
    const size = { width: 70, height: 50 };
    const context = new CodecContext();
    context.allocContext3(codec);
    Object.assign(context, size, { pixelFormat: X264.pixelFormat, timeBase: new Rational(1, 60) });
    context.setOption('x264-params', `log=-1:${x264Parameters}`);
    context.open2Sync(codec);
    const picture = allocatePicture(size, X264.pixelFormat);
    for (const plane of getPlanes(picture)) plane.fill(128);
    const packet = new Packet();
    packet.alloc();
    context.sendFrameSync(picture);
    context.sendFrameSync(null);
    context.receivePacketSync(packet);
    context.freeContext();
    return packet.data;
  }

  function getDecoderDelay(accessUnit) {
    const codec = Codec.findDecoder(AV_CODEC_ID_H264);
    const context = new CodecContext();
    context.allocContext3(codec);
    context.open2Sync(codec);
    const packet = new Packet();
    packet.alloc();
    packet.data = accessUnit;
    expect(context.sendPacketSync(packet)).toBe(0);
    return context.hasBFrames;
  }

  test('one that already declares it, with every optional VUI field, stays the same', () => {
    const keyframe = encodeKeyframe(
      'bframes=0:ref=1:sar=7/5:overscan=show:colorprim=bt709:chromaloc=1:nal-hrd=vbr:bitrate=500:vbv-maxrate=500:vbv-bufsize=100',
    );
    expect(declareZeroReordering(keyframe)).toEqual(keyframe);
  });

  test("one that allows reordering no longer delays FFmpeg's decoder", () => {
    const keyframe = encodeKeyframe('bframes=3');
    expect([keyframe, declareZeroReordering(keyframe)].map(getDecoderDelay)).toEqual([2, 0]);
  });
});

/**
 * Unless an H.264 sequence parameter set (SPS) says that no frame is reordered, a decoder may hold
 * up to 16 pictures before it shows one. Some hardware encoders omit that, and FFmpeg has no option
 * or filter to add it. The syntax is that of ITU-T H.264, 7.3.2.1.1 and E.1.
 */
import { BitReader, encodePayload, encodeUnsigned } from './bits';

const START_CODE = Buffer.from([0, 0, 1]);
const NAL_TYPE_MASK = 0x1f;
const NAL_TYPE_SPS = 7;
const PROFILES_WITH_CHROMA_FORMAT = [44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244];
const EXTENDED_ASPECT_RATIO = 255;
/** vui_parameters_present_flag, and the eight flags before bitstream_restriction_flag. */
const EMPTY_VUI_BITS = '1' + '0'.repeat(8);
/** bitstream_restriction_flag, and no limit on motion vectors or on the size of a picture. */
const DEFAULT_RESTRICTION_BITS = '11' + [0, 0, 15, 15].map(encodeUnsigned).join('');

/** Returns the Annex B `accessUnit` with max_num_reorder_frames set to 0 in its SPS, if it has one. */
export function declareZeroReordering(accessUnit: Buffer): Buffer {
  for (let index = accessUnit.indexOf(START_CODE); index >= 0;) {
    const headerIndex = index + START_CODE.length;
    index = accessUnit.indexOf(START_CODE, headerIndex);
    if ((accessUnit[headerIndex]! & NAL_TYPE_MASK) !== NAL_TYPE_SPS) continue;

    let endIndex = index < 0 ? accessUnit.length : index;
    // A four-byte start code begins with one more zero.
    while (accessUnit[endIndex - 1] === 0) endIndex--;
    return Buffer.concat([
      accessUnit.subarray(0, headerIndex + 1),
      rewriteSps(accessUnit.subarray(headerIndex + 1, endIndex)),
      accessUnit.subarray(endIndex),
    ]);
  }
  return accessUnit;
}

function rewriteSps(payload: Uint8Array): Uint8Array {
  const reader = new BitReader(payload);
  const referenceFrameCount = readUpToVui(reader);
  /** max_num_reorder_frames and max_dec_frame_buffering, which end the SPS. */
  const lastBits = encodeUnsigned(0) + encodeUnsigned(referenceFrameCount);
  const replaceFrom = (position: number, bits: string): Uint8Array =>
    encodePayload(reader.bits.slice(0, position) + bits + lastBits);

  if (!reader.readFlag())
    return replaceFrom(reader.position - 1, EMPTY_VUI_BITS + DEFAULT_RESTRICTION_BITS);
  readUpToRestriction(reader);
  if (!reader.readFlag()) return replaceFrom(reader.position - 1, DEFAULT_RESTRICTION_BITS);
  reader.readFlag(); // motion_vectors_over_pic_boundaries_flag
  reader.skipUnsigned(4); // limits on sizes and motion vectors
  return replaceFrom(reader.position, '');
}

/** Advances to vui_parameters_present_flag, and returns max_num_ref_frames. */
function readUpToVui(reader: BitReader): number {
  const profile = reader.readBits(8);
  reader.readBits(16); // constraint flags, level_idc
  reader.skipUnsigned(1); // seq_parameter_set_id
  if (PROFILES_WITH_CHROMA_FORMAT.includes(profile)) {
    reader.skipUnsigned(3); // chroma_format_idc, which is 4:2:0, and the bit depths
    reader.readFlag(); // qpprime_y_zero_transform_bypass_flag
    if (reader.readFlag()) skipScalingLists(reader);
  }
  reader.skipUnsigned(1); // log2_max_frame_num_minus4
  const orderCountType = reader.readUnsigned();
  if (orderCountType === 0) reader.skipUnsigned(1);
  if (orderCountType === 1) {
    reader.readFlag(); // delta_pic_order_always_zero_flag
    reader.skipUnsigned(2); // offsets
    reader.skipUnsigned(reader.readUnsigned()); // offset_for_ref_frame
  }
  const referenceFrameCount = reader.readUnsigned();
  reader.readFlag(); // gaps_in_frame_num_value_allowed_flag
  reader.skipUnsigned(2); // width and height
  if (!reader.readFlag()) reader.readFlag(); // frame_mbs_only_flag, mb_adaptive_frame_field_flag
  reader.readFlag(); // direct_8x8_inference_flag
  if (reader.readFlag()) reader.skipUnsigned(4); // cropping
  return referenceFrameCount;
}

function skipScalingLists(reader: BitReader): void {
  for (const length of [16, 16, 16, 16, 16, 16, 64, 64]) {
    if (!reader.readFlag()) continue;
    // A scale of 0 ends the list early.
    for (let index = 0, scale = 8; index < length && scale !== 0; index++) {
      scale = (scale + reader.readSigned() + 256) % 256;
    }
  }
}

/** Advances through the VUI to bitstream_restriction_flag. */
function readUpToRestriction(reader: BitReader): void {
  if (reader.readFlag() && reader.readBits(8) === EXTENDED_ASPECT_RATIO) reader.readBits(32);
  if (reader.readFlag()) reader.readFlag(); // overscan
  if (reader.readFlag()) {
    reader.readBits(4); // video_format, video_full_range_flag
    if (reader.readFlag()) reader.readBits(24); // primaries, transfer and matrix
  }
  if (reader.readFlag()) reader.skipUnsigned(2); // chroma location
  if (reader.readFlag()) reader.readBits(65); // timing
  const hasNalHrd = skipHrdParameters(reader);
  const hasVclHrd = skipHrdParameters(reader);
  if (hasNalHrd || hasVclHrd) reader.readFlag(); // low_delay_hrd_flag
  reader.readFlag(); // pic_struct_present_flag
}

/** Returns whether the parameters were present. */
function skipHrdParameters(reader: BitReader): boolean {
  if (!reader.readFlag()) return false;
  const bufferCount = reader.readUnsigned() + 1;
  reader.readBits(8); // scales
  for (let index = 0; index < bufferCount; index++) {
    reader.skipUnsigned(2); // bit rate and buffer size
    reader.readFlag(); // cbr_flag
  }
  reader.readBits(20); // field lengths
  return true;
}

import type { Size } from '@outboard/protocol';
import {
  AVCHROMA_LOC_LEFT,
  AVCOL_PRI_BT709,
  AVCOL_RANGE_MPEG,
  AVCOL_SPC_BT709,
  AVCOL_TRC_IEC61966_2_1,
  type AVPixelFormat,
} from 'node-av/constants';
import { FFmpegError, Frame } from 'node-av/lib';
import { availableParallelism } from 'node:os';

/** More slices cost bitrate, and take cores from the programs whose windows are captured. */
const MAX_THREAD_COUNT = 4;

/** Threads of each software stage: conversion and encoding. */
export const THREAD_COUNT = Math.min(MAX_THREAD_COUNT, availableParallelism());

/** What the protocol prescribes: BT.709 matrix in limited range, over the desktop's sRGB. */
export const VIDEO_COLOR_TAGS = {
  colorRange: AVCOL_RANGE_MPEG,
  colorSpace: AVCOL_SPC_BT709,
  colorPrimaries: AVCOL_PRI_BT709,
  colorTrc: AVCOL_TRC_IEC61966_2_1,
  chromaLocation: AVCHROMA_LOC_LEFT,
} satisfies Partial<Frame>;

/** Allocates a frame with VIDEO_COLOR_TAGS and undefined pixels. */
export function allocatePicture({ width, height }: Size, format: AVPixelFormat): Frame {
  const picture = new Frame();
  picture.alloc();
  Object.assign(picture, { width, height, format }, VIDEO_COLOR_TAGS);
  FFmpegError.throwIfError(picture.getBuffer(), 'av_frame_get_buffer');
  return picture;
}

/** Returns views of the planes of `frame`. They are valid until it is freed or unreferenced. */
export function getPlanes(frame: Frame): Buffer[] {
  const planes = frame.data;
  if (!planes) throw new Error('frame has no data');
  return planes;
}

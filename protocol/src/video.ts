import { z } from 'zod';

/** H.264 level 6.2 and H.265 level 6.2 both end at 8192 pixels a side. */
const MAX_DIMENSION = 8192;
/** One macroblock. */
const MIN_DIMENSION = 16;

export const CODECS = ['h265', 'h264'] as const;
export const TRANSPORTS = ['rtp', 'tcp'] as const;

export const codecSchema = z.enum(CODECS);
export const transportSchema = z.enum(TRANSPORTS);
export const displayModeSchema = z.enum(['extend', 'mirror']);
/** Even, because 4:2:0 video halves both chroma dimensions. */
export const dimensionSchema = z.int().min(MIN_DIMENSION).max(MAX_DIMENSION).multipleOf(2);
export const sizeSchema = z.object({ width: dimensionSchema, height: dimensionSchema });

export type Codec = z.infer<typeof codecSchema>;
export type Transport = z.infer<typeof transportSchema>;
export type DisplayMode = z.infer<typeof displayModeSchema>;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Rectangle = Point & Size;

/** Rounds both dimensions down to a multiple of `alignment`, within the codecs' limits. */
export function alignSize(size: Size, alignment = 2): Size {
  const alignDimension = (dimension: number): number =>
    Math.min(MAX_DIMENSION, Math.max(MIN_DIMENSION, dimension - (dimension % alignment)));
  return { width: alignDimension(size.width), height: alignDimension(size.height) };
}

/** Returns the largest even size within `bounds` with the aspect ratio of `size`. Never enlarges. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(1, bounds.width / size.width, bounds.height / size.height);
  return alignSize({
    width: Math.round(size.width * scale),
    height: Math.round(size.height * scale),
  });
}

export function isSizeWithin(size: Size, bounds: Size): boolean {
  return size.width <= bounds.width && size.height <= bounds.height;
}

export function isSameSize(first: Size, second: Size): boolean {
  return first.width === second.width && first.height === second.height;
}

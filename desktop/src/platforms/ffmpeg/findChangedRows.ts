import { isSameSize } from '@outboard/protocol';
import type { Frame } from 'node-av/lib';

import { getPlanes } from '../../media/ffmpeg';

/** From row `start` up to, and not including, row `end`. */
export interface RowRange {
  start: number;
  end: number;
}

/** Compares two frames in a packed pixel format. Returns undefined if they are identical. */
export function findChangedRows(frame: Frame, previous: Frame): RowRange | undefined {
  const [stride = 0] = frame.linesize;
  if (!isSameSize(frame, previous) || stride !== previous.linesize[0]) {
    return { start: 0, end: frame.height };
  }
  const pixels = getPlanes(frame)[0]!;
  const previousPixels = getPlanes(previous)[0]!;
  function isSameRow(row: number): boolean {
    const offset = row * stride;
    return pixels.compare(previousPixels, offset, offset + stride, offset, offset + stride) === 0;
  }

  let start = 0;
  let end = frame.height;
  while (start < end && isSameRow(start)) start++;
  while (start < end && isSameRow(end - 1)) end--;
  return start < end ? { start, end } : undefined;
}

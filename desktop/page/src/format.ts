import type { Codec, Size } from '@outboard/protocol';

export const CODEC_LABELS: Record<Codec, string> = { h264: 'H.264', h265: 'H.265' };

export function formatSize({ width, height }: Size): string {
  return `${width} × ${height}`;
}

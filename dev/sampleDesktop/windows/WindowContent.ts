import type { Point, Size } from '@outboard/protocol';

import type { Context } from '../drawing';

/** What a window shows below its title bar. Coordinates are relative to that area. */
export interface WindowContent {
  readonly title: string;
  readonly isDark: boolean;
  /** The picture depends on `timeMs`. */
  readonly isAnimated: boolean;
  drawContent(context: Context, size: Size, timeMs: number): void;
  handleClick?(position: Point): void;
  scrollBy?(dy: number): void;
}

import type { Size } from '@outboard/protocol';

import { COLORS, type Context, drawText } from '../drawing';
import type { WindowContent } from './WindowContent';

const BAR_PITCH = 10;
const BAR_WIDTH = 6;
const PADDING = 24;
const WAVE_SPEED_PER_MS = 0.08;

/** A running time over a moving wave, in which a dropped frame is easy to see. */
export class StopwatchContent implements WindowContent {
  readonly title = 'Stopwatch';
  readonly isDark = true;
  readonly isAnimated = true;

  drawContent(context: Context, { width, height }: Size, timeMs: number): void {
    context.fillStyle = COLORS.accentLight;
    for (let x = PADDING; x + BAR_WIDTH <= width - PADDING; x += BAR_PITCH) {
      const distance = x + timeMs * WAVE_SPEED_PER_MS;
      const level = 0.25 + 0.13 * Math.sin(distance / 46) + 0.07 * Math.sin(distance / 19);
      context.fillRect(x, height - PADDING - level * height, BAR_WIDTH, level * height);
    }
    const elapsedTime = new Date(timeMs).toISOString().slice('1970-01-01T00:'.length, -2);
    drawText(
      context,
      elapsedTime,
      { x: width / 2, y: height * 0.2 },
      { size: 44, color: COLORS.white, face: 'mono', align: 'center' },
    );
  }
}

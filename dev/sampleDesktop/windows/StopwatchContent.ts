import type { Size } from '@outboard/protocol';

import { COLORS, type Context, drawText, tracePolyline } from '../drawing';
import type { WindowContent } from './WindowContent';

const WAVE_STEP = 4;
const WAVE_SPEED_PER_MS = 0.06;
const WAVES = [
  { color: '#22c55e', phase: 400, level: 0.6 },
  { color: COLORS.accentLight, phase: 0, level: 0.76 },
];

/** A running time over moving waves, in which a dropped frame is easy to see. */
export class StopwatchContent implements WindowContent {
  readonly title = 'Stopwatch';
  readonly isDark = true;
  readonly isAnimated = true;

  drawContent(context: Context, { width, height }: Size, timeMs: number): void {
    for (const { color, phase, level } of WAVES) {
      const points = Array.from({ length: Math.ceil(width / WAVE_STEP) + 1 }, (_, index) => {
        const distance = index * WAVE_STEP + phase + timeMs * WAVE_SPEED_PER_MS;
        const displacement = 0.07 * Math.sin(distance / 46) + 0.04 * Math.sin(distance / 19);
        return [index * WAVE_STEP, height * (level + displacement)] as const;
      });
      tracePolyline(context, points);
      Object.assign(context, { strokeStyle: color, lineWidth: 2 });
      context.stroke();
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

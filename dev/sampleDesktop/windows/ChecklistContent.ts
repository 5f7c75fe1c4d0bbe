import type { Point } from '@outboard/protocol';

import { COLORS, type Context, drawText, fillCircle, tracePolyline } from '../drawing';
import type { WindowContent } from './WindowContent';

const TOP_PADDING = 4;
const ROW_HEIGHT = 44;

/** Rows that a click ticks and unticks. */
export class ChecklistContent implements WindowContent {
  readonly title = 'Checklist';
  readonly isDark = false;
  readonly isAnimated = false;
  private readonly items = [
    { label: 'Pair the tablet', isDone: true },
    { label: 'Tap a row to tick it', isDone: false },
    { label: 'Move a window', isDone: false },
    { label: 'Scroll the note', isDone: false },
    { label: 'Type a few words', isDone: false },
  ];

  handleClick(position: Point): void {
    const item = this.items[Math.floor((position.y - TOP_PADDING) / ROW_HEIGHT)];
    if (item) item.isDone = !item.isDone;
  }

  drawContent(context: Context): void {
    this.items.forEach(({ label, isDone }, index) => {
      const y = TOP_PADDING + (index + 0.5) * ROW_HEIGHT;
      fillCircle(context, { x: 36, y }, 11, isDone ? COLORS.accent : COLORS.line);
      if (isDone) {
        tracePolyline(context, [
          [31, y],
          [35, y + 4],
          [41, y - 4],
        ]);
        Object.assign(context, { strokeStyle: COLORS.white, lineWidth: 2, lineCap: 'round' });
        context.stroke();
      } else {
        fillCircle(context, { x: 36, y }, 9, COLORS.paper);
      }
      drawText(
        context,
        label,
        { x: 60, y },
        { size: 16, color: isDone ? COLORS.muted : COLORS.ink },
      );
    });
  }
}

import type { Size } from '@outboard/protocol';

import { COLORS, type Context, drawText, setTextStyle, traceRoundedRectangle } from '../drawing';
import type { WindowContent } from './WindowContent';

const PADDING = 40;
const LINE_HEIGHT = 26;
const BODY_TOP = 104;
const BODY_STYLE = { size: 16, color: COLORS.body };
const MAX_TEXT_LENGTH = 10_000;

const INITIAL_TEXT = `This desktop is drawn by the companion and streamed to the tablet through the real encoder, protocol and decoder.

Drag one finger to move the pointer, and tap to click. Tick something off the checklist to see it work.

To move a window, hold its title bar for a moment, then drag. Scroll this note with two fingers.

A three-finger tap shows the frame rate and the delay. Swipe down from the top edge for the toolbar, which has the keyboard and Disconnect.

Text is sent softly while it moves and sharpens as soon as it rests, so small print stays readable on a slow network.

In Extend mode the tablet gets a display of its own, at its own size. In Mirror mode it shows this one, scaled to fit.

Nothing here leaves your local network, and every frame is encrypted on its way.

Whatever you type appears here: `;

/** A scrolling note that receives all typed text. */
export class NotesContent implements WindowContent {
  readonly title = 'Notes';
  readonly isDark = false;
  readonly isAnimated = false;
  text = INITIAL_TEXT;
  /** Clamped when drawn, since the limit depends on the layout. */
  private scrollOffset = 0;
  private layout = { text: '', lines: [''] };

  scrollBy(dy: number): void {
    this.scrollOffset += dy;
  }

  appendText(text: string): void {
    if (this.text.length < MAX_TEXT_LENGTH) this.text += text;
    this.scrollOffset = Number.MAX_SAFE_INTEGER;
  }

  deleteCharacter(): void {
    this.text = [...this.text].slice(0, -1).join('');
    this.scrollOffset = Number.MAX_SAFE_INTEGER;
  }

  drawContent(context: Context, size: Size): void {
    const lines = this.getLines(context, size.width - 2 * PADDING);
    const contentHeight = BODY_TOP + lines.length * LINE_HEIGHT + PADDING;
    const maxOffset = Math.max(0, contentHeight - size.height);
    this.scrollOffset = Math.min(maxOffset, Math.max(0, this.scrollOffset));

    if (maxOffset > 0) {
      const scale = (size.height - 16) / contentHeight;
      const thumb = {
        x: size.width - 11,
        y: 8 + this.scrollOffset * scale,
        width: 5,
        height: size.height * scale,
      };
      traceRoundedRectangle(context, thumb, 3);
      context.fillStyle = COLORS.line;
      context.fill();
    }

    context.translate(PADDING, -Math.round(this.scrollOffset));
    drawText(
      context,
      'Welcome to Outboard',
      { x: 0, y: 52 },
      { size: 30, color: COLORS.ink, face: 'bold' },
    );
    setTextStyle(context, BODY_STYLE);
    lines.forEach((line, index) => context.fillText(line, 0, BODY_TOP + index * LINE_HEIGHT));
    const caretX = context.measureText(lines.at(-1) ?? '').width;
    context.fillStyle = COLORS.accent;
    context.fillRect(caretX + 1, BODY_TOP + (lines.length - 1) * LINE_HEIGHT - 10, 2, 20);
  }

  private getLines(context: Context, maxWidth: number): string[] {
    if (this.layout.text !== this.text) {
      setTextStyle(context, BODY_STYLE);
      const lines = this.text
        .split('\n')
        .flatMap((paragraph) => wrapText(context, paragraph, maxWidth));
      this.layout = { text: this.text, lines };
    }
    return this.layout.lines;
  }
}

function wrapText(context: Context, paragraph: string, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of paragraph.split(/(?<= )/)) {
    if (line !== '' && context.measureText(line + word.trimEnd()).width > maxWidth) {
      lines.push(line);
      line = '';
    }
    line += word;
  }
  return [...lines, line];
}

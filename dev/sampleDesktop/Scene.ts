import type { Point, PointerButton, Rectangle, Size } from '@outboard/protocol';

import { containsPoint } from './drawing';
import { ChecklistContent } from './windows/ChecklistContent';
import { NotesContent } from './windows/NotesContent';
import { StopwatchContent } from './windows/StopwatchContent';
import type { WindowContent } from './windows/WindowContent';

export const MENU_BAR_HEIGHT = 30;
export const TITLE_BAR_HEIGHT = 40;
/** The cursor and its click ring stay within this distance of the pointer. */
export const CURSOR_RADIUS = 26;

/** Left, top, width and height of the note, stopwatch and checklist, as fractions of the display. */
const LAYOUTS = {
  landscape: [
    [0.06, 0.13, 0.54, 0.76],
    [0.64, 0.13, 0.3, 0.35],
    [0.64, 0.53, 0.3, 0.36],
  ],
  portrait: [
    [0.07, 0.09, 0.86, 0.54],
    [0.07, 0.67, 0.41, 0.26],
    [0.52, 0.67, 0.41, 0.26],
  ],
} as const;

export interface SceneWindow {
  bounds: Rectangle;
  content: WindowContent;
}

/** The windows and the pointer of one display, in points from its top left corner. */
export class Scene {
  readonly notes = new NotesContent();
  /** Back to front. */
  windows: SceneWindow[];
  /** Null while the pointer is on another display. */
  pointer: Point | null = null;
  pressedButton: PointerButton | null = null;
  /** Each receives the area that needs drawing after a change. */
  readonly listeners = new Set<(region: Rectangle) => void>();
  private draggedWindow: SceneWindow | undefined;

  constructor(
    readonly name: string,
    readonly size: Size,
  ) {
    const layout = size.width >= size.height ? LAYOUTS.landscape : LAYOUTS.portrait;
    const contents = [this.notes, new StopwatchContent(), new ChecklistContent()] as const;
    this.windows = ([0, 1, 2] as const).map((index) => {
      const [left, top, width, height] = layout[index];
      const bounds = {
        x: Math.round(left * size.width),
        y: Math.round(top * size.height),
        width: Math.round(width * size.width),
        height: Math.round(height * size.height),
      };
      return { bounds, content: contents[index] };
    });
  }

  movePointer(position: Point | null): void {
    if (this.draggedWindow && this.pointer && position) {
      const { bounds } = this.draggedWindow;
      bounds.x += position.x - this.pointer.x;
      bounds.y = Math.max(MENU_BAR_HEIGHT, bounds.y + position.y - this.pointer.y);
      this.invalidateRegion();
    }
    this.invalidateCursor();
    this.pointer = position;
    this.invalidateCursor();
  }

  setButton(button: PointerButton, isPressed: boolean): void {
    this.pressedButton = isPressed ? button : null;
    this.draggedWindow = undefined;
    this.invalidateRegion();
    const window = this.findWindowAtPointer();
    if (!isPressed || button !== 'left' || !window || !this.pointer) return;

    this.windows = [...this.windows.filter((other) => other !== window), window];
    const x = this.pointer.x - window.bounds.x;
    const y = this.pointer.y - window.bounds.y - TITLE_BAR_HEIGHT;
    if (y < 0) this.draggedWindow = window;
    else window.content.handleClick?.({ x, y });
  }

  scrollBy(dy: number): void {
    const window = this.findWindowAtPointer();
    if (!window?.content.scrollBy) return;
    window.content.scrollBy(dy);
    this.invalidateRegion(window.bounds);
  }

  invalidateAnimations(): void {
    for (const { bounds, content } of this.windows) {
      if (content.isAnimated) this.invalidateRegion(bounds);
    }
  }

  invalidateRegion(region: Rectangle = { x: 0, y: 0, ...this.size }): void {
    for (const listener of this.listeners) listener(region);
  }

  private invalidateCursor(): void {
    if (!this.pointer) return;
    const { x, y } = this.pointer;
    const diameter = 2 * CURSOR_RADIUS;
    this.invalidateRegion({
      x: x - CURSOR_RADIUS,
      y: y - CURSOR_RADIUS,
      width: diameter,
      height: diameter,
    });
  }

  private findWindowAtPointer(): SceneWindow | undefined {
    const { pointer } = this;
    return pointer
      ? this.windows.findLast(({ bounds }) => containsPoint(bounds, pointer))
      : undefined;
  }
}

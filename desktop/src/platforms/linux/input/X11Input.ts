import type { Key, Point, PointerButton } from '@outboard/protocol';

import type { InputDevice } from '../../platform';
import { ScrollAccumulator } from '../../ScrollAccumulator';
import type { InputBackend } from './inputBackend';
import { Keyboard } from './Keyboard';
import { convertTextToKeysyms } from './keysyms';
import { REUSE_DELAY_MS } from './SpareKeycodes';

/** X11 scrolls in wheel clicks. Programs move about three lines of text for each. */
export const SCROLL_STEP_PIXELS = 50;
/** Idle time before the keyboard mapping is restored; enough for a client that lags badly. */
export const RESTORE_DELAY_MS = 3000;
/** About 8 s of pointer events at the tablet's highest rate. */
export const MAX_QUEUE_LENGTH = 1024;

const BUTTON_NUMBERS: Record<PointerButton, number> = { left: 1, right: 3 };
const WHEEL_BUTTONS = { up: 4, down: 5, left: 6, right: 7 };

type Operation =
  | { type: 'move'; position: Point }
  | { type: 'button'; button: number; isPressed: boolean }
  | { type: 'wheel'; button: number; clickCount: number }
  | { type: 'key'; key: Key; isPressed: boolean }
  | { type: 'text'; keysyms: number[] };

/**
 * Each call takes effect at once, except behind text that waits for spare keycodes: later calls
 * then queue, to keep their order.
 */
export class X11Input implements InputDevice {
  private readonly keyboard: Keyboard;
  private readonly horizontalScroll = new ScrollAccumulator(SCROLL_STEP_PIXELS);
  private readonly verticalScroll = new ScrollAccumulator(SCROLL_STEP_PIXELS);
  private readonly pressedButtons = new Set<number>();
  private queue: Operation[] = [];
  private retryTimer: NodeJS.Timeout | undefined;
  private restoreTimer: NodeJS.Timeout | undefined;

  constructor(private readonly backend: InputBackend) {
    this.keyboard = new Keyboard(backend);
  }

  getPointerPosition(): Point {
    const queuedMove = this.queue.findLast((operation) => operation.type === 'move');
    if (queuedMove) return queuedMove.position;
    return this.backend.isOpen ? this.backend.getPointerPosition() : { x: 0, y: 0 };
  }

  movePointer({ x, y }: Point): void {
    this.enqueue({ type: 'move', position: { x: Math.round(x), y: Math.round(y) } });
  }

  setButton(button: PointerButton, isPressed: boolean): void {
    this.enqueue({ type: 'button', button: BUTTON_NUMBERS[button], isPressed });
  }

  scrollBy(dx: number, dy: number): void {
    const { up, down, left, right } = WHEEL_BUTTONS;
    this.turnWheel(this.verticalScroll.addDistance(dy), up, down);
    this.turnWheel(this.horizontalScroll.addDistance(dx), left, right);
  }

  setKey(key: Key, isPressed: boolean): void {
    this.enqueue({ type: 'key', key, isPressed });
  }

  typeText(text: string): void {
    this.enqueue({ type: 'text', keysyms: convertTextToKeysyms(text) });
  }

  /** Discards queued input, releases every key and button, and restores the keyboard mapping. */
  async close(): Promise<void> {
    this.queue = [];
    clearTimeout(this.retryTimer);
    clearTimeout(this.restoreTimer);
    this.sendRequests(() => {
      this.keyboard.releaseAllKeys();
      for (const button of this.pressedButtons) this.backend.setButton(button, false);
    });
    if (!this.keyboard.spareKeycodes.hasBindings) return;
    await new Promise((resolve) => setTimeout(resolve, REUSE_DELAY_MS));
    this.restoreMapping();
  }

  private turnWheel(stepCount: number, negativeButton: number, positiveButton: number): void {
    if (stepCount === 0) return;
    const button = stepCount < 0 ? negativeButton : positiveButton;
    this.enqueue({ type: 'wheel', button, clickCount: Math.abs(stepCount) });
  }

  private enqueue(operation: Operation): void {
    if (!this.backend.isOpen) return;
    this.queue.push(operation);
    if (this.queue.length > MAX_QUEUE_LENGTH) {
      // Only typing can wait. Dropping anything else could leave a key or button pressed.
      this.queue = this.queue.filter((queued) => !isTyping(queued));
      this.runQueue();
    } else if (this.queue.length === 1) {
      this.runQueue();
    }
  }

  private runQueue(): void {
    clearTimeout(this.retryTimer);
    this.sendRequests(() => {
      while (this.queue[0] && this.runOperation(this.queue[0])) this.queue.shift();
      if (this.queue.length > 0)
        this.retryTimer = setTimeout(() => this.runQueue(), REUSE_DELAY_MS);
    });
  }

  /** Returns false when the rest of `operation` must wait for a spare keycode. */
  private runOperation(operation: Operation): boolean {
    switch (operation.type) {
      case 'move':
        this.backend.movePointer(operation.position);
        return true;
      case 'button':
        this.backend.setButton(operation.button, operation.isPressed);
        if (operation.isPressed) this.pressedButtons.add(operation.button);
        else this.pressedButtons.delete(operation.button);
        return true;
      case 'wheel':
        for (let click = 0; click < operation.clickCount; click++) {
          this.backend.setButton(operation.button, true);
          this.backend.setButton(operation.button, false);
        }
        return true;
      case 'key':
        this.postponeRestore();
        if (operation.isPressed) return this.keyboard.pressKey(operation.key);
        this.keyboard.releaseKey(operation.key);
        return true;
      case 'text':
        this.postponeRestore();
        operation.keysyms = this.keyboard.typeKeysyms(operation.keysyms);
        return operation.keysyms.length === 0;
    }
  }

  private postponeRestore(): void {
    clearTimeout(this.restoreTimer);
    this.restoreTimer = setTimeout(() => this.restoreMapping(), RESTORE_DELAY_MS);
  }

  private restoreMapping(): void {
    this.sendRequests(() => this.keyboard.spareKeycodes.restoreMapping());
  }

  /** Input has no effect once the server is gone. The capture reports that loss. */
  private sendRequests(action: () => void): void {
    try {
      action();
      this.backend.flush();
    } catch (error) {
      if (this.backend.isOpen) throw error;
    }
  }
}

function isTyping(operation: Operation): boolean {
  return operation.type === 'text' || (operation.type === 'key' && operation.isPressed);
}

import type { InputMessage, Key, PointerButton, Size } from '@outboard/protocol';

import type { Display, Platform } from '../platforms/platform';
import type { InputWatchdog } from './InputWatchdog';
import { PointerMapper } from './PointerMapper';

/** Two missed pings. A button must not stay pressed while the connection is down. */
export const INPUT_RELEASE_TIMEOUT_MS = 2_000;
/** macOS and Windows apply a move asynchronously, so the position they report lags this long. */
const POINTER_LAG_MS = 100;

export interface InputTarget {
  platform: Pick<Platform, 'input'>;
  inputWatchdog?: InputWatchdog;
}

/** Injects one tablet's input on its display, and releases whatever the tablet leaves pressed. */
export class InputController {
  private readonly pressedButtons = new Set<PointerButton>();
  private readonly pressedKeys = new Set<Key>();
  private pointer: PointerMapper | null = null;
  private isEnabled = true;
  private lastMoveTimeMs = -Infinity;
  private releaseTimer: NodeJS.Timeout | undefined;

  constructor(private readonly target: InputTarget) {}

  /** Input is discarded until the first call. */
  setDisplay(display: Display, pictureSize: Size): void {
    this.releaseAll();
    this.pointer = new PointerMapper(display, pictureSize, this.pointer);
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    if (!isEnabled) this.releaseAll();
  }

  /** Call for every control message. Postpones the release of pressed buttons and keys. */
  recordActivity(): void {
    clearTimeout(this.releaseTimer);
    if (this.pressedButtons.size + this.pressedKeys.size === 0) return;
    this.releaseTimer = setTimeout(() => this.releaseAll(), INPUT_RELEASE_TIMEOUT_MS);
  }

  handleMessage(message: InputMessage): void {
    const { pointer } = this;
    if (!pointer || !this.isEnabled) return;
    tryInjection(() => this.injectMessage(message, pointer));
    this.recordActivity();
  }

  private injectMessage(message: InputMessage, pointer: PointerMapper): void {
    switch (message.type) {
      case 'pointerMove':
        pointer.setNormalizedPosition(message);
        this.movePointer(pointer);
        break;
      case 'pointerMoveBy':
        this.synchronizePointer(pointer);
        pointer.moveBy(message.dx, message.dy);
        this.movePointer(pointer);
        break;
      case 'pointerButton':
        if (message.isPressed) this.synchronizePointer(pointer);
        this.setButton(message.button, message.isPressed);
        break;
      case 'scroll': {
        this.synchronizePointer(pointer);
        const { x, y } = pointer.toGlobalDistance(message.dx, message.dy);
        this.target.platform.input.scrollBy(x, y);
        break;
      }
      case 'key':
        this.setKey(message.key, message.isPressed);
        break;
      case 'text':
        this.target.platform.input.typeText(message.text);
        break;
    }
  }

  private releaseAll(): void {
    clearTimeout(this.releaseTimer);
    for (const button of this.pressedButtons) tryInjection(() => this.setButton(button, false));
    // In reverse, so that a shortcut's key is released before its modifiers.
    for (const key of [...this.pressedKeys].reverse()) tryInjection(() => this.setKey(key, false));
  }

  /** Follows the computer's own mouse on this display, and returns the pointer from any other. */
  private synchronizePointer(pointer: PointerMapper): void {
    const position = this.target.platform.input.getPointerPosition();
    if (!pointer.isOnDisplay(position)) {
      this.movePointer(pointer);
    } else if (performance.now() - this.lastMoveTimeMs > POINTER_LAG_MS) {
      pointer.setGlobalPosition(position);
    }
  }

  private movePointer(pointer: PointerMapper): void {
    this.target.platform.input.movePointer(pointer.getGlobalPosition());
    this.lastMoveTimeMs = performance.now();
  }

  private setButton(button: PointerButton, isPressed: boolean): void {
    if (!updatePressed(this.pressedButtons, button, isPressed)) return;
    this.target.inputWatchdog?.recordPress({ type: 'pointerButton', button, isPressed });
    this.target.platform.input.setButton(button, isPressed);
  }

  private setKey(key: Key, isPressed: boolean): void {
    if (!updatePressed(this.pressedKeys, key, isPressed)) return;
    this.target.inputWatchdog?.recordPress({ type: 'key', key, isPressed });
    this.target.platform.input.setKey(key, isPressed);
  }
}

function tryInjection(inject: () => void): void {
  try {
    inject();
  } catch {
    // The event is dropped. A secure prompt refuses input only while it shows, and the capture
    // reports a lost display server. The error is not logged, because it may quote typed text.
  }
}

/** Returns whether the set changed. */
function updatePressed<Item>(pressedItems: Set<Item>, item: Item, isPressed: boolean): boolean {
  if (pressedItems.has(item) === isPressed) return false;
  if (isPressed) pressedItems.add(item);
  else pressedItems.delete(item);
  return true;
}

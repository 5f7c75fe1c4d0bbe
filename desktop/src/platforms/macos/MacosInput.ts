import type { Key, Point, PointerButton } from '@outboard/protocol';

import type { Pointer } from '../ffi';
import type { InputDevice } from '../platform';
import { ScrollAccumulator } from '../ScrollAccumulator';
import { EventSource } from './EventSource';
import type { Macos } from './macos';
import { MacosKeyboard } from './MacosKeyboard';

/** The CGMouseButton and the CGEventTypes of each button. */
const BUTTONS = {
  left: { index: 0, down: 1, up: 2, dragged: 6 },
  right: { index: 1, down: 3, up: 4, dragged: 7 },
};
const MOUSE_MOVED = 5;
const OTHER_MOUSE_DOWN = 25;

/** CGEventField values. */
const FIELDS = { eventNumber: 0, clickState: 1, deltaX: 4, deltaY: 5 };

const SCROLL_UNIT_PIXEL = 0;
const SCROLL_AXIS_COUNT = 2;

/** Presses farther apart than this start a new click sequence. */
const MULTIPLE_CLICK_DISTANCE_POINTS = 5;
/** Posting is asynchronous. For this long after a move, macOS may report the position before it. */
const MOVE_LATENCY_MS = 100;

interface Press {
  button: PointerButton;
  position: Point;
  timeMs: number;
  /** 2 for a double click, 3 for a triple click. macOS does not count posted clicks itself. */
  clickState: number;
  /** Since macOS 27, a window follows only the drags that have the number of their press. */
  eventNumber: number;
}

export class MacosInput implements InputDevice {
  private readonly source: EventSource;
  private readonly keyboard: MacosKeyboard;
  private readonly horizontalScroll = new ScrollAccumulator(1);
  private readonly verticalScroll = new ScrollAccumulator(1);
  private readonly heldPresses = new Map<PointerButton, Press>();
  private lastPress: Press | undefined;
  private lastMove: { position: Point; timeMs: number } | undefined;

  constructor(private readonly macos: Macos) {
    this.source = new EventSource(macos.frameworks);
    this.keyboard = new MacosKeyboard(macos, this.source);
  }

  getPointerPosition(): Point {
    if (this.lastMove && performance.now() - this.lastMove.timeMs < MOVE_LATENCY_MS) {
      return this.lastMove.position;
    }
    const { frameworks } = this.macos;
    const event = frameworks.CGEventCreate(null);
    const position = frameworks.CGEventGetLocation(event);
    frameworks.CFRelease(event);
    return position;
  }

  movePointer(position: Point): void {
    const previous = this.getPointerPosition();
    this.lastMove = { position, timeMs: performance.now() };
    const [press] = this.heldPresses.values();
    const type = press ? BUTTONS[press.button].dragged : MOUSE_MOVED;
    const event = this.createMouseEvent(type, position, press);
    // The window server starts a drag from these, not from the position.
    this.setField(event, FIELDS.deltaX, Math.round(position.x) - Math.round(previous.x));
    this.setField(event, FIELDS.deltaY, Math.round(position.y) - Math.round(previous.y));
    this.postEvent(event);
  }

  setButton(button: PointerButton, isPressed: boolean): void {
    const position = this.getPointerPosition();
    const heldPress = isPressed ? undefined : this.heldPresses.get(button);
    const press = heldPress ?? this.createPress(button, position);
    if (isPressed) {
      this.heldPresses.set(button, press);
      this.lastPress = press;
    } else {
      this.heldPresses.delete(button);
    }
    const { down, up } = BUTTONS[button];
    this.postEvent(this.createMouseEvent(isPressed ? down : up, position, press));
  }

  scrollBy(dx: number, dy: number): void {
    const leftPoints = this.horizontalScroll.addDistance(-dx);
    const upPoints = this.verticalScroll.addDistance(-dy);
    if (leftPoints === 0 && upPoints === 0) return;
    const { frameworks } = this.macos;
    const event = frameworks.CGEventCreateScrollWheelEvent2(
      this.source.handle,
      SCROLL_UNIT_PIXEL,
      SCROLL_AXIS_COUNT,
      upPoints,
      leftPoints,
      0,
    );
    frameworks.CGEventSetLocation(event, this.getPointerPosition());
    this.postEvent(event);
  }

  setKey(key: Key, isPressed: boolean): void {
    this.keyboard.setKey(key, isPressed);
  }

  typeText(text: string): void {
    this.keyboard.typeText(text);
  }

  private createPress(button: PointerButton, position: Point): Press {
    const last = this.lastPress;
    const timeMs = performance.now();
    const intervalMs = 1000 * this.macos.objc.sendMessage('NSEvent', 'doubleClickInterval');
    const continuesSequence =
      last?.button === button &&
      timeMs - last.timeMs <= intervalMs &&
      Math.hypot(position.x - last.position.x, position.y - last.position.y) <=
        MULTIPLE_CLICK_DISTANCE_POINTS;
    const systemPressCount = [BUTTONS.left.down, BUTTONS.right.down, OTHER_MOUSE_DOWN]
      .map((type) => this.source.countEvents(type))
      .reduce((sum, count) => sum + count);
    return {
      button,
      position,
      timeMs,
      clickState: continuesSequence ? last.clickState + 1 : 1,
      eventNumber: Math.max(systemPressCount, last?.eventNumber ?? 0) + 1,
    };
  }

  private createMouseEvent(type: number, position: Point, press: Press | undefined): Pointer {
    const { frameworks } = this.macos;
    const { index } = BUTTONS[press?.button ?? 'left'];
    const event = frameworks.CGEventCreateMouseEvent(this.source.handle, type, position, index);
    if (press) {
      this.setField(event, FIELDS.eventNumber, press.eventNumber);
      this.setField(event, FIELDS.clickState, press.clickState);
    }
    return event;
  }

  private setField(event: Pointer, field: number, value: number): void {
    this.macos.frameworks.CGEventSetIntegerValueField(event, field, value);
  }

  /** A modifier on the Mac's keyboard applies too, unless the tablet holds one. */
  private postEvent(event: Pointer): void {
    this.source.postEvent(event, this.keyboard.getModifierFlags() || undefined);
  }
}

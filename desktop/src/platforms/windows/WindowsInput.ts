import type { Key, Point, PointerButton } from '@outboard/protocol';
import koffi from 'koffi';

import type { InputDevice } from '../platform';
import { ScrollAccumulator } from '../ScrollAccumulator';
import type { KeyboardInput, MouseInput } from './structs';
import type { Input, Win32 } from './win32';
import { WindowsKeyboard } from './WindowsKeyboard';

const INPUT_MOUSE = 0;
const INPUT_KEYBOARD = 1;

const MOUSEEVENTF_MOVE = 0x1;
const MOUSEEVENTF_LEFTDOWN = 0x2;
const MOUSEEVENTF_LEFTUP = 0x4;
const MOUSEEVENTF_RIGHTDOWN = 0x8;
const MOUSEEVENTF_RIGHTUP = 0x10;
const MOUSEEVENTF_WHEEL = 0x800;
const MOUSEEVENTF_HWHEEL = 0x1000;
const MOUSEEVENTF_VIRTUALDESK = 0x4000;
const MOUSEEVENTF_ABSOLUTE = 0x8000;

const SM_SWAPBUTTON = 23;
const SM_XVIRTUALSCREEN = 76;
const SM_YVIRTUALSCREEN = 77;
const SM_CXVIRTUALSCREEN = 78;
const SM_CYVIRTUALSCREEN = 79;

const MONITOR_DEFAULTTONEAREST = 2;
const MDT_EFFECTIVE_DPI = 0;
const USER_DEFAULT_SCREEN_DPI = 96;

/** Absolute coordinates divide each axis of the virtual screen into this many steps. */
const ABSOLUTE_STEP_COUNT = 65_536;
/** One notch is 120 wheel units, for which browsers scroll about 100 pixels at 100% scale. */
const PIXELS_PER_WHEEL_UNIT = 100 / 120;

export class WindowsInput implements InputDevice {
  private readonly keyboard: WindowsKeyboard;
  private readonly horizontalScroll = new ScrollAccumulator(PIXELS_PER_WHEEL_UNIT);
  private readonly verticalScroll = new ScrollAccumulator(PIXELS_PER_WHEEL_UNIT);
  /** Keeps its last value while GetCursorPos fails, as it does on the lock screen. */
  private readonly position = { x: 0, y: 0 };

  constructor(private readonly win32: Win32) {
    this.keyboard = new WindowsKeyboard(win32);
  }

  getPointerPosition(): Point {
    this.win32.GetCursorPos(this.position);
    return { ...this.position };
  }

  movePointer({ x, y }: Point): void {
    this.sendMouseInput({
      dx: this.normalizeCoordinate(x, SM_XVIRTUALSCREEN, SM_CXVIRTUALSCREEN),
      dy: this.normalizeCoordinate(y, SM_YVIRTUALSCREEN, SM_CYVIRTUALSCREEN),
      dwFlags: MOUSEEVENTF_MOVE | MOUSEEVENTF_ABSOLUTE | MOUSEEVENTF_VIRTUALDESK,
    });
  }

  setButton(button: PointerButton, isPressed: boolean): void {
    // SendInput names physical buttons, which Windows swaps for a left-handed mouse.
    const primaryButton = this.win32.GetSystemMetrics(SM_SWAPBUTTON) ? 'right' : 'left';
    const [downFlag, upFlag] =
      button === primaryButton
        ? [MOUSEEVENTF_LEFTDOWN, MOUSEEVENTF_LEFTUP]
        : [MOUSEEVENTF_RIGHTDOWN, MOUSEEVENTF_RIGHTUP];
    this.sendMouseInput({ dwFlags: isPressed ? downFlag : upFlag });
  }

  scrollBy(dx: number, dy: number): void {
    const scale = this.getScaleAtPointer();
    const rightUnits = this.horizontalScroll.addDistance(dx / scale);
    const downUnits = this.verticalScroll.addDistance(dy / scale);
    if (rightUnits) this.sendMouseInput({ mouseData: rightUnits, dwFlags: MOUSEEVENTF_HWHEEL });
    if (downUnits) this.sendMouseInput({ mouseData: -downUnits, dwFlags: MOUSEEVENTF_WHEEL });
  }

  setKey(key: Key, isPressed: boolean): void {
    this.sendKeyboardInputs(
      isPressed ? this.keyboard.pressKey(key) : this.keyboard.releaseKey(key),
    );
  }

  typeText(text: string): void {
    this.sendKeyboardInputs(this.keyboard.typeText(text));
  }

  /** Aims at the centre of the pixel, so that Windows' rounding cannot reach a neighbour. */
  private normalizeCoordinate(
    coordinate: number,
    originMetric: number,
    sizeMetric: number,
  ): number {
    const offset = Math.floor(coordinate) + 0.5 - this.win32.GetSystemMetrics(originMetric);
    const step = Math.floor(
      (offset * ABSOLUTE_STEP_COUNT) / this.win32.GetSystemMetrics(sizeMetric),
    );
    return Math.max(0, Math.min(ABSOLUTE_STEP_COUNT - 1, step));
  }

  private getScaleAtPointer(): number {
    const monitor = this.win32.MonitorFromPoint(
      this.getPointerPosition(),
      MONITOR_DEFAULTTONEAREST,
    );
    const dpi: [number] = [0];
    const hasFailed = this.win32.GetDpiForMonitor(monitor, MDT_EFFECTIVE_DPI, dpi, [0]) !== 0;
    return hasFailed ? 1 : dpi[0] / USER_DEFAULT_SCREEN_DPI;
  }

  private sendMouseInput(mi: MouseInput): void {
    this.sendInputs([{ type: INPUT_MOUSE, u: { mi } }]);
  }

  private sendKeyboardInputs(inputs: KeyboardInput[]): void {
    this.sendInputs(inputs.map((ki) => ({ type: INPUT_KEYBOARD, u: { ki } })));
  }

  /** Windows discards input for the lock screen and for elevated windows. The session goes on. */
  private sendInputs(inputs: Input[]): void {
    if (inputs.length > 0) this.win32.SendInput(inputs.length, inputs, koffi.sizeof('INPUT'));
  }
}

import { promisify } from 'node:util';
import type { Point, Rectangle } from '@outboard/protocol';
import koffi from 'koffi';

import type { Display } from '../../platform';
import {
  BYTES_PER_PIXEL,
  type CursorImage,
  type ScreenEvent,
  type ScreenSource,
} from '../capture/screenSource';
import { convertToDisplays } from '../displays/monitors';
import { SharedMemory } from './SharedMemory';
import {
  decodeLongs,
  EVENT_BYTE_LENGTH,
  passStruct,
  XDamageNotifyEvent,
  XFixesCursorImage,
  XIEventMask,
} from './structs';
import type { X11Connection } from './X11Connection';
import { XlibRandr } from './XlibRandr';

const CONFIGURE_NOTIFY = 22;
const GENERIC_EVENT = 35;
const STRUCTURE_NOTIFY_MASK = 1 << 17;
const ALL_PLANES = 0xffffffff;
const DAMAGE_REPORT_DELTA_RECTANGLES = 1;
const DAMAGE_NOTIFY = 0;
const XFIXES_DISPLAY_CURSOR_NOTIFY_MASK = 1;
const XFIXES_CURSOR_NOTIFY = 1;
const XI_ALL_MASTER_DEVICES = 1;
const XI_RAW_MOTION = 17;

/** Reads the screen through the DAMAGE, MIT-SHM, XFIXES and XInput extensions. */
export class XlibScreenSource implements ScreenSource {
  private readonly event = Buffer.alloc(EVENT_BYTE_LENGTH);
  private readonly damageEventType: number;
  private readonly cursorEventType: number;
  private readonly damage: number;
  private readonly memory: SharedMemory;
  private onReadable = (): void => {};
  private socketPoll: ReturnType<typeof koffi.node.poll> | undefined;

  /** Takes ownership of `connection`, unless it throws. No other object may use it. */
  constructor(
    private readonly connection: X11Connection,
    private readonly bounds: Rectangle,
  ) {
    const { xlib, display, rootWindow } = connection;
    const damageEventBase: [number] = [0];
    const xfixesEventBase: [number] = [0];
    if (
      !xlib.XDamageQueryExtension(display, damageEventBase, [0]) ||
      !xlib.XFixesQueryExtension(display, xfixesEventBase, [0]) ||
      // From version 2.1, raw events arrive even while another client grabs the pointer.
      xlib.XIQueryVersion(display, [2], [1]) !== 0
    ) {
      throw new Error('The X server lacks the DAMAGE, XFIXES or XInput 2 extension');
    }
    this.damageEventType = damageEventBase[0] + DAMAGE_NOTIFY;
    this.cursorEventType = xfixesEventBase[0] + XFIXES_CURSOR_NOTIFY;

    this.damage = xlib.XDamageCreate(display, rootWindow, DAMAGE_REPORT_DELTA_RECTANGLES);
    xlib.XFixesSelectCursorInput(display, rootWindow, XFIXES_DISPLAY_CURSOR_NOTIFY_MASK);
    // The server configures the root window after every change to RandR monitors or CRTCs.
    xlib.XSelectInput(display, rootWindow, STRUCTURE_NOTIFY_MASK);
    const mask = Buffer.alloc(4);
    mask.writeUInt32LE(1 << XI_RAW_MOTION);
    const eventMask = { deviceid: XI_ALL_MASTER_DEVICES, mask_len: mask.length, mask };
    xlib.XISelectEvents(display, rootWindow, passStruct(eventMask, XIEventMask), 1);
    this.memory = new SharedMemory(connection, bounds);
  }

  get pixels(): Buffer {
    return this.memory.pixels;
  }

  watchEvents(onReadable: () => void): void {
    const { xlib, display } = this.connection;
    // koffi calls back outside Node's callback scope, where promises would not advance.
    this.onReadable = () => void setImmediate(onReadable);
    // The socket joins Node's event loop, so waiting takes neither a timer nor a thread.
    this.socketPoll = koffi.node.poll(xlib.XConnectionNumber(display), this.onReadable);
  }

  unwatchEvents(): void {
    this.socketPoll?.close();
    this.socketPoll = undefined;
  }

  readEvent(): ScreenEvent | undefined {
    const { connection, event } = this;
    while (connection.xlib.XPending(connection.display) > 0) {
      connection.xlib.XNextEvent(connection.display, event);
      switch (koffi.decode(event, 'int')) {
        case this.damageEventType:
          return { type: 'damage', area: koffi.decode(event, XDamageNotifyEvent).area };
        case this.cursorEventType:
          return { type: 'cursorChange' };
        // Raw motion is the only generic event that this connection selects.
        case GENERIC_EVENT:
          return { type: 'pointerMove' };
        case CONFIGURE_NOTIFY:
          return { type: 'layoutChange' };
      }
    }
    connection.assertOpen();
    return undefined;
  }

  async readRows(rows: Rectangle): Promise<void> {
    const { xlib, display, rootWindow } = this.connection;
    // Clearing the damage first means that anything drawn during the read is reported again.
    xlib.XDamageSubtract(display, this.damage, 0, 0);
    const byteOffset = (rows.y - this.bounds.y) * rows.width * BYTES_PER_PIXEL;
    const image = this.memory.createImage(rows, byteOffset);
    // The reply makes the socket readable, and only the thread that waits for it may read it.
    this.socketPoll?.stop();
    try {
      const getImage = promisify(xlib.XShmGetImage.async);
      if (await getImage(display, rootWindow, image, rows.x, rows.y, ALL_PLANES)) return;
      this.connection.assertOpen();
      throw new Error(`XShmGetImage failed for rows ${JSON.stringify(rows)}`);
    } finally {
      xlib.XFree(image);
      this.socketPoll?.start(this.onReadable);
    }
  }

  getPointerPosition(): Point {
    return this.connection.getPointerPosition();
  }

  getCursorImage(): CursorImage | undefined {
    const { xlib, display } = this.connection;
    const pointer = xlib.XFixesGetCursorImage(display);
    if (!pointer) return undefined;
    const { width, height, xhot, yhot, pixels } = koffi.decode(pointer, XFixesCursorImage);
    const hotspot = { x: xhot, y: yhot };
    const image = { width, height, hotspot, pixels: decodeLongs(pixels, width * height) };
    xlib.XFree(pointer);
    return image;
  }

  listDisplays(): Display[] {
    return convertToDisplays(new XlibRandr(this.connection).listMonitors());
  }

  close(): void {
    this.unwatchEvents();
    this.connection.close();
    this.memory.free();
  }
}

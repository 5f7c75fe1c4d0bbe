import type { Rectangle } from '@outboard/protocol';
import koffi from 'koffi';

import { bindLibrary } from '../../desktop/src/platforms/linux/xlib/bindings';
import { SharedMemory } from '../../desktop/src/platforms/linux/xlib/SharedMemory';
import { X11Connection } from '../../desktop/src/platforms/linux/xlib/X11Connection';

const CW_OVERRIDE_REDIRECT = 1 << 9;

const WINDOW_PROTOTYPES = {
  XCreateSimpleWindow: `ulong (void *display, ulong parent, int x, int y, uint width, uint height,
    uint borderWidth, ulong border, ulong background)`,
  XChangeWindowAttributes: 'int (void *display, ulong window, ulong mask, void *attributes)',
  XMapWindow: 'int (void *display, ulong window)',
  XDefaultGC: 'void * (void *display, int screen)',
};
const SHARED_MEMORY_PROTOTYPES = {
  XShmPutImage: `int (void *display, ulong drawable, void *gc, void *image, int sourceX,
    int sourceY, int x, int y, uint width, uint height, int sendEvent)`,
};

/** `XSetWindowAttributes`: `override_redirect` starts at word 11 of 14. */
const OVERRIDE_REDIRECT_OFFSET = 11 * koffi.sizeof('long');
const WINDOW_ATTRIBUTES_BYTE_LENGTH = 14 * koffi.sizeof('long');

export interface X11WindowOptions {
  /** Lets the window manager decorate and position the window. */
  isManaged?: boolean;
  /** 0xRRGGBB. The server paints it wherever the window is exposed. */
  backgroundColor?: number;
}

/** A window that shows a buffer of pixels. */
export class X11Window {
  readonly id: number;
  private readonly connection: X11Connection;
  private readonly memory: SharedMemory;
  private readonly image: bigint;
  private readonly graphicsContext: bigint;
  private readonly xext = bindLibrary('libXext.so.6', SHARED_MEMORY_PROTOTYPES);

  constructor(
    displayName: string,
    private readonly bounds: Rectangle,
    { isManaged = false, backgroundColor = 0 }: X11WindowOptions = {},
  ) {
    this.connection = new X11Connection(displayName);
    const { display, rootWindow, screen } = this.connection;
    const xlib = bindLibrary('libX11.so.6', WINDOW_PROTOTYPES);
    const { x, y, width, height } = bounds;
    this.id = xlib.XCreateSimpleWindow(
      display,
      rootWindow,
      x,
      y,
      width,
      height,
      0,
      0,
      backgroundColor,
    );
    const attributes = Buffer.alloc(WINDOW_ATTRIBUTES_BYTE_LENGTH);
    attributes.writeInt32LE(Number(!isManaged), OVERRIDE_REDIRECT_OFFSET);
    xlib.XChangeWindowAttributes(display, this.id, CW_OVERRIDE_REDIRECT, attributes);
    xlib.XMapWindow(display, this.id);
    this.graphicsContext = xlib.XDefaultGC(display, screen);
    this.memory = new SharedMemory(this.connection, bounds);
    this.image = this.memory.createImage(bounds);
  }

  /** Unpadded BGR0 rows. Valid until `close`. */
  get pixels(): Buffer {
    return this.memory.pixels;
  }

  /** Draws `area` of `pixels`, and returns once the server has done so. */
  present(area: Rectangle = { ...this.bounds, x: 0, y: 0 }): void {
    const { x, y, width, height } = area;
    const { connection, id, graphicsContext, image } = this;
    this.xext.XShmPutImage(
      connection.display,
      id,
      graphicsContext,
      image,
      x,
      y,
      x,
      y,
      width,
      height,
      0,
    );
    connection.sync();
  }

  /** Fills `area` with `color`, given as 0xRRGGBB, and draws it. */
  fillArea(area: Rectangle, color: number): void {
    const pixels = new Uint32Array(this.pixels.buffer);
    for (let y = area.y; y < area.y + area.height; y++) {
      const start = y * this.bounds.width + area.x;
      pixels.fill(color, start, start + area.width);
    }
    this.present(area);
  }

  close(): void {
    this.connection.xlib.XFree(this.image);
    this.connection.close();
    this.memory.free();
  }
}

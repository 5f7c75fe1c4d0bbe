import type { Size } from '@outboard/protocol';
import koffi from 'koffi';

import { BYTES_PER_PIXEL } from '../capture/screenSource';
import { XShmSegmentInfo } from './structs';
import type { X11Connection } from './X11Connection';

/** The depth whose pixels are BGR0 in memory. */
const SUPPORTED_DEPTH = 24;
/** FFmpeg's SIMD code may read this far past the last pixel. */
const PADDING_BYTES = 64;
const Z_PIXMAP = 2;
const IPC_PRIVATE = 0;
const IPC_RMID = 0;
/** Read and write permission for this user only, since the segment holds the screen's content. */
const SEGMENT_MODE = 0o600;

/** An MIT-SHM segment: BGR0 pixels that both this process and the X server can address. */
export class SharedMemory {
  readonly pixels: Buffer;
  private readonly address: bigint;
  private readonly segmentInfo: bigint;

  constructor(
    private readonly connection: X11Connection,
    maxSize: Size,
  ) {
    const { xlib, display, screen } = connection;
    const depth = xlib.XDefaultDepth(display, screen);
    if (depth !== SUPPORTED_DEPTH) {
      throw new Error(`The X screen has depth ${depth}; only ${SUPPORTED_DEPTH} is supported`);
    }
    const byteLength = maxSize.width * maxSize.height * BYTES_PER_PIXEL;
    const shmid = xlib.shmget(IPC_PRIVATE, byteLength + PADDING_BYTES, SEGMENT_MODE);
    if (shmid < 0) throw new Error(`shmget of ${byteLength} bytes failed: errno ${koffi.errno()}`);
    this.address = xlib.shmat(shmid, null, 0);
    // Linux frees a removed segment at its last detach, even after a crash, and still lets the
    // server attach until then.
    xlib.shmctl(shmid, IPC_RMID, null);
    this.pixels = Buffer.from(koffi.view(this.address, byteLength));

    this.segmentInfo = koffi.alloc(XShmSegmentInfo, 1);
    koffi.encode(this.segmentInfo, XShmSegmentInfo, {
      shmseg: 0,
      shmid,
      shmaddr: this.address,
      readOnly: 0,
    });
    try {
      if (!xlib.XShmAttach(display, this.segmentInfo)) throw new Error('MIT-SHM is absent');
      connection.sync();
    } catch (cause) {
      this.free();
      throw new Error('The X server cannot share memory; it must run on this computer', { cause });
    }
  }

  /** Returns an `XImage *` over `pixels` from `byteOffset`, with unpadded rows. Free it with XFree. */
  createImage({ width, height }: Size, byteOffset = 0): bigint {
    const { xlib, display, screen } = this.connection;
    const visual = xlib.XDefaultVisual(display, screen);
    return xlib.XShmCreateImage(
      display,
      visual,
      SUPPORTED_DEPTH,
      Z_PIXMAP,
      this.address + BigInt(byteOffset),
      this.segmentInfo,
      width,
      height,
    );
  }

  /** Invalidates `pixels`. The server detaches when the connection closes. */
  free(): void {
    this.connection.xlib.shmdt(this.address);
    koffi.free(this.segmentInfo);
  }
}

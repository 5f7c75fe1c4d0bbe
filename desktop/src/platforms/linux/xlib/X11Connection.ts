import { closeSync } from 'node:fs';
import type { Point } from '@outboard/protocol';
import koffi from 'koffi';

import { PlatformError } from '../../platform';
import { loadBindings, type Bindings } from './bindings';
import { XErrorEvent } from './structs';

interface Runtime {
  bindings: Bindings;
  exitHandler: bigint;
}

/** Xlib's error handlers are global, and name the connection by its `Display *`. */
const connectionsByDisplay = new Map<bigint, X11Connection>();
let runtime: Runtime | undefined;

/**
 * A connection to an X server. Xlib's default reaction to a protocol error or a lost connection
 * is to exit the process; here `sync` throws for the first, and `display` for the second.
 */
export class X11Connection {
  readonly xlib: Bindings;
  readonly screen: number;
  readonly rootWindow: number;
  private readonly displayPointer: bigint;
  private state: 'open' | 'lost' | 'closed' = 'open';
  private protocolError: string | undefined;

  /** Throws a PlatformError when a library or the server `displayName` is unavailable. */
  constructor(readonly displayName: string) {
    runtime ??= X11Connection.initializeRuntime();
    this.xlib = runtime.bindings;
    this.displayPointer = this.xlib.XOpenDisplay(displayName);
    if (!this.displayPointer) {
      throw new PlatformError('no-display-server', `Cannot open X display "${displayName}"`);
    }
    this.xlib.XSetIOErrorExitHandler(this.displayPointer, runtime.exitHandler, null);
    connectionsByDisplay.set(this.displayPointer, this);
    this.screen = this.xlib.XDefaultScreen(this.displayPointer);
    this.rootWindow = this.xlib.XDefaultRootWindow(this.displayPointer);
  }

  private static initializeRuntime(): Runtime {
    const bindings = loadBindings();
    const registerHandler = (handler: (display: bigint, data: bigint) => number): bigint =>
      koffi.register(handler, koffi.pointer(koffi.proto('int', ['void *', 'void *'])));

    bindings.XInitThreads();
    bindings.XSetErrorHandler(
      registerHandler((display, event) => {
        const error = koffi.decode(event, XErrorEvent);
        const connection = connectionsByDisplay.get(display);
        const request = `${error.request_code}.${error.minor_code}`;
        if (connection)
          connection.protocolError ??= `X error ${error.error_code} in request ${request}`;
        return 0;
      }),
    );
    // Both default handlers call exit(), so both are replaced.
    const ioErrorHandler = registerHandler((display) => {
      const connection = connectionsByDisplay.get(display);
      if (connection) connection.state = 'lost';
      return 0;
    });
    bindings.XSetIOErrorHandler(ioErrorHandler);
    return { bindings, exitHandler: ioErrorHandler };
  }

  get isOpen(): boolean {
    return this.state === 'open';
  }

  /** The `Display *` argument of Xlib calls. */
  get display(): bigint {
    this.assertOpen();
    return this.displayPointer;
  }

  assertOpen(): void {
    if (this.isOpen) return;
    throw new PlatformError(
      'no-display-server',
      `The connection to X display "${this.displayName}" is ${this.state}`,
    );
  }

  /** Waits for the server to process all requests, and throws the first error among them. */
  sync(): void {
    this.xlib.XSync(this.display, 0);
    this.assertOpen();
    const error = this.takeProtocolError();
    if (error) throw new Error(error);
  }

  /** Returns the first error received since the last call. */
  takeProtocolError(): string | undefined {
    const error = this.protocolError;
    this.protocolError = undefined;
    return error;
  }

  getPointerPosition(): Point {
    const x: [number] = [0];
    const y: [number] = [0];
    this.xlib.XQueryPointer(this.display, this.rootWindow, [0], [0], x, y, [0], [0], [0]);
    return { x: x[0], y: y[0] };
  }

  close(): void {
    if (this.state === 'closed') return;
    // The thread that met the loss keeps the display locked, so XCloseDisplay could wait forever.
    if (this.state === 'lost') closeSync(this.xlib.XConnectionNumber(this.displayPointer));
    else this.xlib.XCloseDisplay(this.displayPointer);
    connectionsByDisplay.delete(this.displayPointer);
    this.state = 'closed';
  }
}

import type {
  Capture,
  CaptureOptions,
  Display,
  VirtualDisplay,
  VirtualDisplayOptions,
} from '../platform';
import { X11Capture } from './capture/X11Capture';
import { startCleanupWatchdog } from './displays/cleanupWatchdog';
import { convertToDisplays, getVirtualMonitorName } from './displays/monitors';
import { VirtualMonitors } from './displays/VirtualMonitors';
import { X11Input } from './input/X11Input';
import { X11Connection } from './xlib/X11Connection';
import { XlibRandr } from './xlib/XlibRandr';
import { XlibScreenSource } from './xlib/XlibScreenSource';
import { XTestBackend } from './xlib/XTestBackend';

/** The displays and input of one X server. */
export class X11Desktop {
  readonly input: X11Input;
  private readonly connection: X11Connection;
  private readonly randr: XlibRandr;
  private readonly virtualDisplays = new Set<VirtualDisplay>();

  constructor(private readonly displayName: string) {
    this.connection = new X11Connection(displayName);
    this.randr = new XlibRandr(this.connection);
    this.input = new X11Input(new XTestBackend(this.connection));
  }

  listDisplays(): Display[] {
    return convertToDisplays(this.randr.listMonitors());
  }

  /** Each capture has its own connection, so that its reads delay neither input nor another. */
  openCapture(display: Display, options: CaptureOptions): Capture {
    const connection = new X11Connection(this.displayName);
    let source: XlibScreenSource | undefined;
    try {
      source = new XlibScreenSource(connection, display.bounds);
      return new X11Capture(source, display, options);
    } catch (error) {
      (source ?? connection).close();
      throw error;
    }
  }

  async createVirtualDisplay(options: VirtualDisplayOptions): Promise<VirtualDisplay> {
    const name = getVirtualMonitorName(options.fingerprint);
    const monitors = new VirtualMonitors(this.randr);
    const watchdog = await startCleanupWatchdog(this.displayName);
    try {
      monitors.add(name, options.size);
    } catch (error) {
      watchdog.cancel();
      throw error;
    }
    const virtualDisplay: VirtualDisplay = {
      displayId: name,
      resize: async (size) => {
        if (!this.virtualDisplays.has(virtualDisplay)) {
          throw new Error(`Virtual display "${name}" was removed`);
        }
        monitors.resize(name, size);
      },
      remove: async () => {
        if (!this.virtualDisplays.delete(virtualDisplay)) return;
        try {
          monitors.remove(name);
        } catch (error) {
          // A server that is gone took its monitors with it.
          if (this.connection.isOpen) throw error;
        }
        watchdog.cancel();
      },
    };
    this.virtualDisplays.add(virtualDisplay);
    return virtualDisplay;
  }

  /** Throws a PlatformError when the server is gone. */
  checkConnection(): void {
    // Only a round trip reveals it.
    this.connection.getPointerPosition();
    this.connection.assertOpen();
  }

  async close(): Promise<void> {
    try {
      await Promise.all([...this.virtualDisplays].map((display) => display.remove()));
    } finally {
      await this.input.close();
      this.connection.close();
    }
  }
}

import type { Rectangle, Size } from '@outboard/protocol';
import koffi from 'koffi';

import { calculateModeTimings } from '../displays/modeTimings';
import type { Monitor, MonitorDefinition, Output, Randr } from '../displays/randr';
import { withScreenResources } from './randrResources';
import { decodeLongs, passStruct, XRRModeInfo, XRRMonitorInfo } from './structs';
import type { X11Connection } from './X11Connection';

const NONE = 0;
const CURRENT_TIME = 0;
const RR_ROTATE_0 = 1;
const RR_SET_CONFIG_SUCCESS = 0;
/** The geometry that makes a monitor follow its outputs. */
const AUTOMATIC_BOUNDS: Rectangle = { x: 0, y: 0, width: 0, height: 0 };

export class XlibRandr implements Randr {
  constructor(private readonly connection: X11Connection) {}

  runExclusively(action: () => void): void {
    const { xlib, display } = this.connection;
    xlib.XGrabServer(display);
    try {
      action();
    } finally {
      xlib.XUngrabServer(this.connection.display);
      this.connection.sync();
    }
  }

  listMonitors(): Monitor[] {
    const { xlib, display, rootWindow } = this.connection;
    const count: [number] = [0];
    const pointer = xlib.XRRGetMonitors(display, rootWindow, 0, count);
    this.connection.assertOpen();
    if (!pointer) return [];
    try {
      return Array.from({ length: count[0] }, (_, index) => {
        const info = koffi.decode(pointer, index * koffi.sizeof(XRRMonitorInfo), XRRMonitorInfo);
        return {
          name: this.getAtomName(info.name),
          isPrimary: info.primary !== 0,
          isAutomatic: info.automatic !== 0,
          bounds: { x: info.x, y: info.y, width: info.width, height: info.height },
          outputIds: decodeLongs(info.outputs, info.noutput),
        };
      });
    } finally {
      xlib.XRRFreeMonitors(pointer);
    }
  }

  addMonitor({ name, isPrimary, bounds = AUTOMATIC_BOUNDS, outputIds }: MonitorDefinition): void {
    const { xlib, display, rootWindow } = this.connection;
    const monitor = {
      ...bounds,
      name: this.internAtom(name),
      primary: Number(isPrimary),
      automatic: 0,
      mwidth: this.convertToMillimeters(bounds.width),
      mheight: this.convertToMillimeters(bounds.height),
      noutput: outputIds.length,
      outputs: outputIds,
    };
    xlib.XRRSetMonitor(display, rootWindow, passStruct(monitor, XRRMonitorInfo));
  }

  deleteMonitor(name: string): void {
    const { xlib, display, rootWindow } = this.connection;
    xlib.XRRDeleteMonitor(display, rootWindow, this.internAtom(name));
  }

  listOutputs(): Output[] {
    return withScreenResources(this.connection, ({ outputs }) =>
      outputs.map(({ id, hasPanel, crtc, freeCrtc }) => ({
        id,
        bounds: crtc?.bounds,
        isSpare: !hasPanel && !crtc && freeCrtc !== undefined,
        isHeadless: crtc?.mode?.dotClock === 0,
      })),
    );
  }

  enableOutput(outputId: number, modeName: string, bounds: Rectangle): boolean {
    const { xlib, display, rootWindow } = this.connection;
    const modeInfo = {
      ...calculateModeTimings(bounds),
      id: NONE,
      name: modeName,
      nameLength: Buffer.byteLength(modeName),
      hSkew: 0,
      modeFlags: 0,
    };
    const mode = xlib.XRRCreateMode(display, rootWindow, passStruct(modeInfo, XRRModeInfo));
    xlib.XRRAddOutputMode(display, outputId, mode);
    return withScreenResources(this.connection, ({ pointer, outputs }) => {
      const crtcId = outputs.find(({ id }) => id === outputId)?.freeCrtc?.id ?? NONE;
      const status = xlib.XRRSetCrtcConfig(
        display,
        pointer,
        crtcId,
        CURRENT_TIME,
        bounds.x,
        bounds.y,
        mode,
        RR_ROTATE_0,
        [outputId],
        1,
      );
      // A driver refuses with either a status or a protocol error.
      return this.connection.takeProtocolError() === undefined && status === RR_SET_CONFIG_SUCCESS;
    });
  }

  disableOutput(outputId: number): void {
    const { xlib, display } = this.connection;
    withScreenResources(this.connection, ({ pointer, outputs }) => {
      const crtc = outputs.find(({ id }) => id === outputId)?.crtc;
      if (!crtc) return;
      xlib.XRRSetCrtcConfig(
        display,
        pointer,
        crtc.id,
        CURRENT_TIME,
        0,
        0,
        NONE,
        RR_ROTATE_0,
        [],
        0,
      );
    });
  }

  deleteMode(outputId: number, modeName: string): void {
    const { xlib, display } = this.connection;
    withScreenResources(this.connection, ({ modes }) => {
      const mode = modes.find(({ name }) => name === modeName);
      if (!mode) return;
      xlib.XRRDeleteOutputMode(display, outputId, mode.id);
      xlib.XRRDestroyMode(display, mode.id);
    });
  }

  getMaxScreenSize(): Size {
    const { xlib, display, rootWindow } = this.connection;
    const width: [number] = [0];
    const height: [number] = [0];
    xlib.XRRGetScreenSizeRange(display, rootWindow, [0], [0], width, height);
    return { width: width[0], height: height[0] };
  }

  setScreenSize({ width, height }: Size): void {
    const { xlib, display, rootWindow } = this.connection;
    const widthMm = this.convertToMillimeters(width);
    const heightMm = this.convertToMillimeters(height);
    xlib.XRRSetScreenSize(display, rootWindow, width, height, widthMm, heightMm);
  }

  /** A claim is the ownership of the X selection `name`. */
  setClaimed(name: string, isClaimed: boolean): void {
    const { xlib, display, rootWindow } = this.connection;
    const owner = isClaimed ? rootWindow : NONE;
    xlib.XSetSelectionOwner(display, this.internAtom(name), owner, CURRENT_TIME);
  }

  isClaimed(name: string): boolean {
    const { xlib, display } = this.connection;
    return xlib.XGetSelectionOwner(display, this.internAtom(name)) !== NONE;
  }

  /** Uses the screen's pixel density, so that programs see the same DPI everywhere. */
  private convertToMillimeters(pixelCount: number): number {
    const { xlib, display, screen } = this.connection;
    const mmPerPixel = xlib.XDisplayWidthMM(display, screen) / xlib.XDisplayWidth(display, screen);
    return Math.round(pixelCount * mmPerPixel);
  }

  private internAtom(name: string): number {
    return this.connection.xlib.XInternAtom(this.connection.display, name, 0);
  }

  private getAtomName(atom: number): string {
    const { xlib, display } = this.connection;
    const pointer = xlib.XGetAtomName(display, atom);
    if (!pointer) throw new Error(`XGetAtomName failed for atom ${atom}`);
    const name = koffi.decode.string(pointer);
    xlib.XFree(pointer);
    return name;
  }
}

import type { Rectangle } from '@outboard/protocol';
import koffi from 'koffi';

import {
  decodeLongs,
  XRRCrtcInfo,
  XRRModeInfo,
  XRROutputInfo,
  XRRScreenResources,
} from './structs';
import type { X11Connection } from './X11Connection';

const RR_CONNECTED = 0;

export interface ModeInfo {
  id: number;
  name: string;
  dotClock: number;
}

export interface CrtcInfo {
  id: number;
  bounds: Rectangle;
  /** Absent while the CRTC is unused. */
  mode?: ModeInfo;
}

export interface OutputInfo {
  id: number;
  hasPanel: boolean;
  crtc?: CrtcInfo;
  /** An unused CRTC that can drive this output. */
  freeCrtc?: CrtcInfo;
}

export interface ScreenResources {
  /** The `XRRScreenResources *`. */
  pointer: bigint;
  modes: ModeInfo[];
  outputs: OutputInfo[];
}

/** Calls `action` with the screen's current resources, and frees them afterwards. */
export function withScreenResources<Result>(
  connection: X11Connection,
  action: (resources: ScreenResources) => Result,
): Result {
  const { xlib, display, rootWindow } = connection;
  const pointer = xlib.XRRGetScreenResourcesCurrent(display, rootWindow);
  if (!pointer) throw new Error('XRRGetScreenResourcesCurrent failed');
  try {
    const resources = koffi.decode(pointer, XRRScreenResources);
    const modes: ModeInfo[] = koffi.decode(resources.modes, XRRModeInfo, resources.nmode);

    const crtcs = decodeLongs(resources.crtcs, resources.ncrtc).map((id): CrtcInfo => {
      const crtcPointer = xlib.XRRGetCrtcInfo(display, pointer, id);
      if (!crtcPointer) throw new Error(`XRRGetCrtcInfo failed for CRTC ${id}`);
      const { x, y, width, height, mode: modeId } = koffi.decode(crtcPointer, XRRCrtcInfo);
      xlib.XRRFreeCrtcInfo(crtcPointer);
      const mode = modes.find((candidate) => candidate.id === modeId);
      return { id, bounds: { x, y, width, height }, mode };
    });

    const outputs = decodeLongs(resources.outputs, resources.noutput).map((id): OutputInfo => {
      const outputPointer = xlib.XRRGetOutputInfo(display, pointer, id);
      if (!outputPointer) throw new Error(`XRRGetOutputInfo failed for output ${id}`);
      const output = koffi.decode(outputPointer, XRROutputInfo);
      const possibleCrtcIds = decodeLongs(output.crtcs, output.ncrtc);
      xlib.XRRFreeOutputInfo(outputPointer);
      return {
        id,
        // The dummy driver reports an output as connected from its first use, but without modes.
        hasPanel: output.connection === RR_CONNECTED && output.nmode > 0,
        crtc: crtcs.find((crtc) => crtc.id === output.crtc && crtc.mode),
        freeCrtc: crtcs.find((crtc) => possibleCrtcIds.includes(crtc.id) && !crtc.mode),
      };
    });
    return action({ pointer, modes, outputs });
  } finally {
    xlib.XRRFreeScreenResources(pointer);
  }
}

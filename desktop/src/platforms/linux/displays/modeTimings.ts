import type { Size } from '@outboard/protocol';

// The blanking intervals of CVT reduced blanking, in pixels and lines. No panel receives the
// signal, but a driver accepts a mode only with plausible timings.
const HORIZONTAL_FRONT_PORCH = 48;
const HORIZONTAL_SYNC = 32;
const HORIZONTAL_BLANKING = 160;
const VERTICAL_FRONT_PORCH = 3;
const VERTICAL_SYNC = 10;
const VERTICAL_BLANKING = 46;
/** The highest frame rate that a tablet asks for. Programs on the output pace themselves to it. */
const REFRESH_RATE_HZ = 60;

/** The timing members of `XRRModeInfo`. */
export interface ModeTimings extends Size {
  dotClock: number;
  hSyncStart: number;
  hSyncEnd: number;
  hTotal: number;
  vSyncStart: number;
  vSyncEnd: number;
  vTotal: number;
}

export function calculateModeTimings({ width, height }: Size): ModeTimings {
  const hSyncStart = width + HORIZONTAL_FRONT_PORCH;
  const vSyncStart = height + VERTICAL_FRONT_PORCH;
  const hTotal = width + HORIZONTAL_BLANKING;
  const vTotal = height + VERTICAL_BLANKING;
  return {
    width,
    height,
    dotClock: hTotal * vTotal * REFRESH_RATE_HZ,
    hSyncStart,
    hSyncEnd: hSyncStart + HORIZONTAL_SYNC,
    hTotal,
    vSyncStart,
    vSyncEnd: vSyncStart + VERTICAL_SYNC,
    vTotal,
  };
}

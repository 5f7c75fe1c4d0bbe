import type { Rectangle, Size } from '@outboard/protocol';

/** An area of the screen that window managers treat as one display. */
export interface Monitor {
  name: string;
  isPrimary: boolean;
  /** The server derived it from an enabled output, and hides it while a client's has that output. */
  isAutomatic: boolean;
  bounds: Rectangle;
  outputIds: number[];
}

export interface MonitorDefinition {
  name: string;
  isPrimary: boolean;
  /** When absent, the monitor follows the geometry of its outputs. */
  bounds?: Rectangle;
  outputIds: number[];
}

/** A connector of the graphics card, or the server's imitation of one. */
export interface Output {
  id: number;
  /** The area that it scans out. Absent while it is disabled. */
  bounds?: Rectangle;
  /** Disabled and without a panel, with a CRTC free to drive it. */
  isSpare: boolean;
  /** Enabled without video timings, as on Xvfb: no panel shows it. */
  isHeadless: boolean;
}

/** The RandR state of an X screen, which all clients share. */
export interface Randr {
  /** Runs `action` while the server serves no other client, and throws if a request failed. */
  runExclusively(action: () => void): void;
  listMonitors(): Monitor[];
  /** The name must not be in use. */
  addMonitor(monitor: MonitorDefinition): void;
  deleteMonitor(name: string): void;
  listOutputs(): Output[];
  /** Drives a spare output with a new mode named `modeName`. False if the driver refuses. */
  enableOutput(outputId: number, modeName: string, bounds: Rectangle): boolean;
  disableOutput(outputId: number): void;
  /** Deletes the mode named `modeName`, if it exists. */
  deleteMode(outputId: number, modeName: string): void;
  getMaxScreenSize(): Size;
  setScreenSize(size: Size): void;
  /** A claim on a name ends when its connection closes, even after a crash. */
  setClaimed(name: string, isClaimed: boolean): void;
  /** Whether any client claims `name`. */
  isClaimed(name: string): boolean;
}

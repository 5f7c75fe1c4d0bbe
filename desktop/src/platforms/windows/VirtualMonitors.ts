import { isSameSize, type Size } from '@outboard/protocol';

import { hashFingerprint } from '../hashFingerprint';
import { PlatformError } from '../platform';
import {
  applyDisplayConfig,
  canChangeDisplayConfig,
  DISPLAYCONFIG_PATH_ACTIVE,
  DISPLAYCONFIG_PATH_MODE_IDX_INVALID,
  type DisplayConfig,
  getScaleRange,
  getTargetName,
  isSameEndpoint,
  QDC_ALL_PATHS,
  QDC_ONLY_ACTIVE_PATHS,
  queryDisplayConfig,
  restoreArrangement,
  setScale,
} from './displayConfig';
import type { ModeInfo, PathInfo } from './structs';
import type { Win32 } from './win32';

/** The EDID manufacturer and product of the driver's monitors, as a device path contains them. */
const MONITOR_HARDWARE_ID = 'MTT1337';

const DISPLAYCONFIG_MODE_INFO_TYPE_SOURCE = 1;
const DISPLAYCONFIG_PIXELFORMAT_32BPP = 4;

/** Unrotated, unscaled and progressive at 60 Hz. Windows picks the target mode to match. */
const TARGET_SETTINGS = {
  modeInfoIdx: DISPLAYCONFIG_PATH_MODE_IDX_INVALID,
  rotation: 1,
  scaling: 1,
  scanLineOrdering: 1,
  refreshRate: { Numerator: 60, Denominator: 1 },
};

/** The "Scale" menu runs 100%, 125%, 150%, 175%, 200%. */
const DOUBLE_SCALE_STEP = 4;
/** From this shorter side up, a tablet's pixels are too small to read at 100%. */
const MIN_HIDPI_PIXELS = 1200;

/**
 * Attaches the driver's monitors to the desktop, and detaches them. They stay connected throughout.
 * A monitor's id is its device path. Calls block for as long as Windows reconfigures.
 */
export class VirtualMonitors {
  private readonly attachedIds = new Set<string>();
  /** Free for any tablet, and still to be detached. */
  private readonly releasedIds = new Set<string>();

  constructor(private readonly win32: Win32) {}

  attachMonitor(fingerprint: string, size: Size): string {
    const config = queryDisplayConfig(this.win32, QDC_ALL_PATHS);
    const id = this.chooseMonitor(config.paths, fingerprint);
    this.releasedIds.delete(id);
    this.attachedIds.add(id);
    try {
      this.extendDesktop(config, id, size);
      this.resizeMonitor(id, size);
      const { path, mode } = this.getActiveMonitor(id);
      if (!isSameSize(mode.sourceMode, size)) {
        throw new PlatformError('display-driver-needs-setup', 'The driver lacks the mode');
      }
      if (Math.min(size.width, size.height) >= MIN_HIDPI_PIXELS) this.useDoubleScale(path);
      return id;
    } catch (error) {
      this.detachMonitor(id);
      throw error;
    }
  }

  resizeMonitor(id: string, size: Size): void {
    const { config, path, mode } = this.getActiveMonitor(id);
    const { sourceMode } = mode;
    if (isSameSize(sourceMode, size) && path.targetInfo.rotation === TARGET_SETTINGS.rotation)
      return;

    // Left of or above the primary display, the edge that faces it stays in position.
    const { position } = sourceMode;
    if (position.x + sourceMode.width <= 0) position.x += sourceMode.width - size.width;
    if (position.y + sourceMode.height <= 0) position.y += sourceMode.height - size.height;
    Object.assign(sourceMode, size);
    Object.assign(path.targetInfo, TARGET_SETTINGS);
    applyDisplayConfig(this.win32, config);
  }

  /** On a locked desktop, this leaves the monitor to a later `detachReleasedMonitors`. */
  detachMonitor(id: string): void {
    this.attachedIds.delete(id);
    this.releasedIds.add(id);
    this.detachReleasedMonitors();
  }

  detachReleasedMonitors(): void {
    if (this.releasedIds.size === 0 || !canChangeDisplayConfig(this.win32)) return;
    const ids = [...this.releasedIds];
    this.releasedIds.clear();
    const { paths, modes } = queryDisplayConfig(this.win32, QDC_ONLY_ACTIVE_PATHS);
    const otherPaths = paths.filter((path) => !ids.includes(this.getMonitorId(path)));
    // Windows needs at least one active display.
    if (otherPaths.length === paths.length || otherPaths.length === 0) return;
    this.activatePaths({ paths: otherPaths, modes });
  }

  detachAllMonitors(): void {
    for (const id of this.attachedIds) this.detachMonitor(id);
    this.detachReleasedMonitors();
  }

  /** A tablet gets the same monitor, and so the same position, whenever that monitor is free. */
  private chooseMonitor(paths: PathInfo[], fingerprint: string): string {
    const connectedIds = paths
      .filter((path) => path.targetInfo.targetAvailable)
      .map((path) => this.getMonitorId(path));
    const ids = [...new Set(connectedIds)].filter((id) => id.includes(MONITOR_HARDWARE_ID)).sort();
    const preferredIndex = hashFingerprint(fingerprint) % ids.length;
    const id = [...ids.slice(preferredIndex), ...ids].find((id) => !this.attachedIds.has(id));
    if (!id)
      throw new PlatformError('display-driver-needs-setup', 'The driver has no free monitor');
    return id;
  }

  private extendDesktop({ paths, modes }: DisplayConfig, id: string, size: Size): void {
    const otherPaths = paths.filter((path) => isActive(path) && this.getMonitorId(path) !== id);
    // A source that another monitor shows would duplicate that monitor. Active paths come first.
    const path = paths.find(
      (candidate) =>
        !otherPaths.some(({ sourceInfo }) => isSameEndpoint(sourceInfo, candidate.sourceInfo)) &&
        this.getMonitorId(candidate) === id,
    );
    if (!path) throw new Error(`The display adapter has no free source for monitor ${id}`);
    if (isActive(path)) return;

    const rightEdges = modes
      .filter((mode) => mode.infoType === DISPLAYCONFIG_MODE_INFO_TYPE_SOURCE)
      .map(({ sourceMode }) => sourceMode.position.x + sourceMode.width);
    const position = { x: Math.max(0, ...rightEdges), y: 0 };
    const mode: ModeInfo = {
      infoType: DISPLAYCONFIG_MODE_INFO_TYPE_SOURCE,
      adapterId: path.sourceInfo.adapterId,
      id: path.sourceInfo.id,
      sourceMode: { ...size, pixelFormat: DISPLAYCONFIG_PIXELFORMAT_32BPP, position },
    };
    path.flags |= DISPLAYCONFIG_PATH_ACTIVE;
    path.sourceInfo.modeInfoIdx = modes.length;
    Object.assign(path.targetInfo, TARGET_SETTINGS);
    this.activatePaths({ paths: [...otherPaths, path], modes: [...modes, mode] });
  }

  private activatePaths(config: DisplayConfig): void {
    if (!restoreArrangement(this.win32, config.paths)) applyDisplayConfig(this.win32, config);
  }

  /** Leaves a scale that the user has chosen. */
  private useDoubleScale({ sourceInfo }: PathInfo): void {
    const { minimum, current, maximum } = getScaleRange(this.win32, sourceInfo);
    const doubleScale = Math.min(maximum, minimum + DOUBLE_SCALE_STEP);
    if (current === 0 && doubleScale > 0) setScale(this.win32, sourceInfo, doubleScale);
  }

  private getActiveMonitor(id: string): { config: DisplayConfig; path: PathInfo; mode: ModeInfo } {
    const config = queryDisplayConfig(this.win32, QDC_ONLY_ACTIVE_PATHS);
    const path = config.paths.find((candidate) => this.getMonitorId(candidate) === id);
    const mode = path && config.modes[path.sourceInfo.modeInfoIdx];
    if (!mode) throw new Error(`Monitor ${id} is not part of the desktop`);
    return { config, path, mode };
  }

  private getMonitorId(path: PathInfo): string {
    return getTargetName(this.win32, path.targetInfo).monitorDevicePath;
  }
}

function isActive(path: PathInfo): boolean {
  return (path.flags & DISPLAYCONFIG_PATH_ACTIVE) !== 0;
}

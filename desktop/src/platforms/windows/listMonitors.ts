import koffi from 'koffi';

import type { Display } from '../platform';
import { getTargetName, QDC_ONLY_ACTIVE_PATHS, queryDisplayConfig } from './displayConfig';
import type { MonitorInfo } from './structs';
import type { Win32 } from './win32';

const MONITOR_DEFAULTTONULL = 0;
const MONITORINFOF_PRIMARY = 0x1;

export interface Monitor {
  /** An HMONITOR. It can change with any display reconfiguration. */
  handle: bigint;
  display: Display;
}

/** Monitors that duplicate each other are listed once. */
export function listMonitors(win32: Win32): Monitor[] {
  const { paths, modes } = queryDisplayConfig(win32, QDC_ONLY_ACTIVE_PATHS);
  const monitors: Monitor[] = [];
  for (const { sourceInfo, targetInfo } of paths) {
    const position = modes[sourceInfo.modeInfoIdx]?.sourceMode.position;
    const handle = position && win32.MonitorFromPoint(position, MONITOR_DEFAULTTONULL);
    if (!handle || monitors.some((monitor) => monitor.handle === handle)) continue;

    // Unlike the source mode, this rectangle has the monitor's rotation applied.
    const info = { cbSize: koffi.sizeof('MONITORINFO') } as MonitorInfo;
    if (!win32.GetMonitorInfoW(handle, info)) continue;
    const { left, top, right, bottom } = info.rcMonitor;
    const pixelSize = { width: right - left, height: bottom - top };

    const name = getTargetName(win32, targetInfo);
    const display = {
      id: name.monitorDevicePath || `${targetInfo.adapterId.LowPart}:${targetInfo.id}`,
      // Most built-in panels have no name.
      name: name.monitorFriendlyDeviceName || `Display ${monitors.length + 1}`,
      isPrimary: (info.dwFlags & MONITORINFOF_PRIMARY) !== 0,
      bounds: { x: left, y: top, ...pixelSize },
      pixelSize,
    };
    monitors.push({ handle, display });
  }
  return monitors;
}

import type { Point, Size } from '@outboard/protocol';
import koffi from 'koffi';

// Win32 structs under their documented names. LONG is int32 and enumerations are uint32.
// koffi sets the members that an object omits to zero.

koffi.struct('PROCESS_POWER_THROTTLING_STATE', {
  Version: 'uint32',
  ControlMask: 'uint32',
  StateMask: 'uint32',
});

export interface PowerThrottlingState {
  Version: number;
  ControlMask: number;
  StateMask: number;
}

koffi.struct('POINT', { x: 'int32', y: 'int32' });
koffi.struct('RECT', { left: 'int32', top: 'int32', right: 'int32', bottom: 'int32' });
koffi.struct('MONITORINFO', {
  cbSize: 'uint32',
  rcMonitor: 'RECT',
  rcWork: 'RECT',
  dwFlags: 'uint32',
});
koffi.struct('DISPLAY_DEVICEW', {
  cb: 'uint32',
  DeviceName: 'char16_t[32]',
  DeviceString: 'char16_t[128]',
  StateFlags: 'uint32',
  DeviceID: 'char16_t[128]',
  DeviceKey: 'char16_t[128]',
});

export interface MonitorInfo {
  cbSize: number;
  rcMonitor: { left: number; top: number; right: number; bottom: number };
  dwFlags: number;
}

koffi.struct('MOUSEINPUT', {
  dx: 'int32',
  dy: 'int32',
  // A DWORD that holds a signed wheel distance.
  mouseData: 'int32',
  dwFlags: 'uint32',
  time: 'uint32',
  dwExtraInfo: 'uintptr_t',
});
koffi.struct('KEYBDINPUT', {
  wVk: 'uint16',
  wScan: 'uint16',
  dwFlags: 'uint32',
  time: 'uint32',
  dwExtraInfo: 'uintptr_t',
});
koffi.struct('INPUT', { type: 'uint32', u: koffi.union({ mi: 'MOUSEINPUT', ki: 'KEYBDINPUT' }) });

export interface MouseInput {
  dx?: number;
  dy?: number;
  mouseData?: number;
  dwFlags: number;
}

export interface KeyboardInput {
  wVk: number;
  wScan: number;
  dwFlags: number;
}

koffi.struct('LUID', { LowPart: 'uint32', HighPart: 'int32' });
koffi.struct('DISPLAYCONFIG_PATH_SOURCE_INFO', {
  adapterId: 'LUID',
  id: 'uint32',
  modeInfoIdx: 'uint32',
  statusFlags: 'uint32',
});
koffi.struct('DISPLAYCONFIG_PATH_TARGET_INFO', {
  adapterId: 'LUID',
  id: 'uint32',
  modeInfoIdx: 'uint32',
  outputTechnology: 'uint32',
  rotation: 'uint32',
  scaling: 'uint32',
  refreshRate: koffi.struct({ Numerator: 'uint32', Denominator: 'uint32' }),
  scanLineOrdering: 'uint32',
  targetAvailable: 'int32',
  statusFlags: 'uint32',
});
koffi.struct('DISPLAYCONFIG_PATH_INFO', {
  sourceInfo: 'DISPLAYCONFIG_PATH_SOURCE_INFO',
  targetInfo: 'DISPLAYCONFIG_PATH_TARGET_INFO',
  flags: 'uint32',
});
// The last two members span a 48-byte union. A target mode passes through them unchanged.
koffi.struct('DISPLAYCONFIG_MODE_INFO', {
  infoType: 'uint32',
  id: 'uint32',
  adapterId: 'LUID',
  sourceMode: koffi.struct({
    width: 'uint32',
    height: 'uint32',
    pixelFormat: 'uint32',
    position: 'POINT',
  }),
  unionRemainder: 'uint32[7]',
});

/** A source (a desktop area) or a target (a monitor) of a display adapter. */
export interface Endpoint {
  adapterId: { LowPart: number; HighPart: number };
  id: number;
}

export interface PathInfo {
  sourceInfo: Endpoint & { modeInfoIdx: number };
  targetInfo: Endpoint & {
    modeInfoIdx: number;
    rotation: number;
    scaling: number;
    refreshRate: { Numerator: number; Denominator: number };
    scanLineOrdering: number;
    targetAvailable: number;
  };
  flags: number;
}

export interface ModeInfo extends Endpoint {
  infoType: number;
  sourceMode: Size & { pixelFormat: number; position: Point };
}

koffi.struct('DISPLAYCONFIG_DEVICE_INFO_HEADER', {
  type: 'int32',
  size: 'uint32',
  adapterId: 'LUID',
  id: 'uint32',
});
koffi.struct('DISPLAYCONFIG_TARGET_DEVICE_NAME', {
  header: 'DISPLAYCONFIG_DEVICE_INFO_HEADER',
  flags: 'uint32',
  outputTechnology: 'uint32',
  edidManufactureId: 'uint16',
  edidProductCodeId: 'uint16',
  connectorInstance: 'uint32',
  monitorFriendlyDeviceName: 'char16_t[64]',
  monitorDevicePath: 'char16_t[128]',
});

export interface TargetName {
  monitorFriendlyDeviceName: string;
  monitorDevicePath: string;
}

// Undocumented: the requests behind "Scale" in Settings.
koffi.struct('DISPLAYCONFIG_GET_SCALE', {
  header: 'DISPLAYCONFIG_DEVICE_INFO_HEADER',
  minimum: 'int32',
  current: 'int32',
  maximum: 'int32',
});
koffi.struct('DISPLAYCONFIG_SET_SCALE', {
  header: 'DISPLAYCONFIG_DEVICE_INFO_HEADER',
  current: 'int32',
});

/** In steps of the "Scale" menu, where 0 is the recommended scale and `minimum` is 100%. */
export interface ScaleRange {
  minimum: number;
  current: number;
  maximum: number;
}

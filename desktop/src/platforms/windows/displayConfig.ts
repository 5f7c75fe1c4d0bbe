import koffi from 'koffi';

import type { Endpoint, ModeInfo, PathInfo, ScaleRange, TargetName } from './structs';
import type { Win32 } from './win32';

export const QDC_ALL_PATHS = 0x1;
export const QDC_ONLY_ACTIVE_PATHS = 0x2;
export const DISPLAYCONFIG_PATH_ACTIVE = 0x1;
export const DISPLAYCONFIG_PATH_MODE_IDX_INVALID = 0xffff_ffff;

const SDC_USE_DATABASE_CURRENT = 0xf;
const SDC_TOPOLOGY_SUPPLIED = 0x10;
const SDC_USE_SUPPLIED_DISPLAY_CONFIG = 0x20;
const SDC_VALIDATE = 0x40;
const SDC_APPLY = 0x80;
const SDC_SAVE_TO_DATABASE = 0x200;
const SDC_ALLOW_CHANGES = 0x400;
const SDC_ALLOW_PATH_ORDER_CHANGES = 0x2000;

const ERROR_SUCCESS = 0;
const ERROR_ACCESS_DENIED = 5;
const ERROR_INSUFFICIENT_BUFFER = 122;

/** The `type` in the header of each request packet. */
const PACKET_TYPES = {
  DISPLAYCONFIG_TARGET_DEVICE_NAME: 2,
  DISPLAYCONFIG_GET_SCALE: -3,
  DISPLAYCONFIG_SET_SCALE: -4,
};

/** A path connects a source to a target, and refers to their modes by index. */
export interface DisplayConfig {
  paths: PathInfo[];
  modes: ModeInfo[];
}

export function queryDisplayConfig(win32: Win32, flags: number): DisplayConfig {
  const pathCount: [number] = [0];
  const modeCount: [number] = [0];
  checkResult(win32.GetDisplayConfigBufferSizes(flags, pathCount, modeCount), 'QueryDisplayConfig');
  if (pathCount[0] === 0) return { paths: [], modes: [] };

  const paths = Buffer.alloc(pathCount[0] * koffi.sizeof('DISPLAYCONFIG_PATH_INFO'));
  const modes = Buffer.alloc(modeCount[0] * koffi.sizeof('DISPLAYCONFIG_MODE_INFO'));
  const result = win32.QueryDisplayConfig(flags, pathCount, paths, modeCount, modes, null);
  // A monitor was connected between the two calls.
  if (result === ERROR_INSUFFICIENT_BUFFER) return queryDisplayConfig(win32, flags);
  checkResult(result, 'QueryDisplayConfig');
  return {
    paths: decodeArray(paths, 'DISPLAYCONFIG_PATH_INFO', pathCount[0]),
    modes: decodeArray(modes, 'DISPLAYCONFIG_MODE_INFO', modeCount[0]),
  };
}

/** False while the lock screen or an administrator prompt is shown. */
export function canChangeDisplayConfig(win32: Win32): boolean {
  const flags = SDC_VALIDATE | SDC_USE_DATABASE_CURRENT;
  return win32.SetDisplayConfig(0, null, 0, null, flags) !== ERROR_ACCESS_DENIED;
}

/** Activates exactly `paths`, and saves the result. Windows closes gaps between the displays. */
export function applyDisplayConfig(win32: Win32, { paths, modes }: DisplayConfig): void {
  const flags =
    SDC_APPLY | SDC_USE_SUPPLIED_DISPLAY_CONFIG | SDC_ALLOW_CHANGES | SDC_SAVE_TO_DATABASE;
  const result = win32.SetDisplayConfig(paths.length, paths, modes.length, modes, flags);
  checkResult(result, 'SetDisplayConfig');
}

/** Activates exactly `paths` as the user last arranged them. False if none is saved for them. */
export function restoreArrangement(win32: Win32, paths: PathInfo[]): boolean {
  const topology = paths.map((path) => ({
    ...path,
    sourceInfo: { ...path.sourceInfo, modeInfoIdx: DISPLAYCONFIG_PATH_MODE_IDX_INVALID },
    targetInfo: { ...path.targetInfo, modeInfoIdx: DISPLAYCONFIG_PATH_MODE_IDX_INVALID },
  }));
  const flags = SDC_APPLY | SDC_TOPOLOGY_SUPPLIED | SDC_ALLOW_PATH_ORDER_CHANGES;
  return win32.SetDisplayConfig(topology.length, topology, 0, null, flags) === ERROR_SUCCESS;
}

/** Both names are empty for a target without a monitor. */
export function getTargetName(win32: Win32, target: Endpoint): TargetName {
  const packet = createPacket('DISPLAYCONFIG_TARGET_DEVICE_NAME', target);
  win32.DisplayConfigGetDeviceInfo(packet);
  return koffi.decode(packet, 'DISPLAYCONFIG_TARGET_DEVICE_NAME');
}

/** All zero if Windows refuses the request. */
export function getScaleRange(win32: Win32, source: Endpoint): ScaleRange {
  const packet = createPacket('DISPLAYCONFIG_GET_SCALE', source);
  win32.DisplayConfigGetDeviceInfo(packet);
  return koffi.decode(packet, 'DISPLAYCONFIG_GET_SCALE');
}

export function setScale(win32: Win32, source: Endpoint, current: number): void {
  win32.DisplayConfigSetDeviceInfo(createPacket('DISPLAYCONFIG_SET_SCALE', source, { current }));
}

export function isSameEndpoint(first: Endpoint, second: Endpoint): boolean {
  return (
    first.id === second.id &&
    first.adapterId.LowPart === second.adapterId.LowPart &&
    first.adapterId.HighPart === second.adapterId.HighPart
  );
}

function createPacket(
  typeName: keyof typeof PACKET_TYPES,
  { adapterId, id }: Endpoint,
  members = {},
): Buffer {
  const packet = Buffer.alloc(koffi.sizeof(typeName));
  const header = { type: PACKET_TYPES[typeName], size: packet.length, adapterId, id };
  koffi.encode(packet, typeName, { header, ...members });
  return packet;
}

function decodeArray<Element>(buffer: Buffer, typeName: string, length: number): Element[] {
  const elementSize = koffi.sizeof(typeName);
  return Array.from({ length }, (_, index) => koffi.decode(buffer, index * elementSize, typeName));
}

function checkResult(result: number, functionName: string): void {
  if (result !== ERROR_SUCCESS) throw new Error(`${functionName} failed with error ${result}`);
}

import type { Point } from '@outboard/protocol';
import koffi from 'koffi';

import type { LibraryLoader, Pointer } from '../ffi';
import './structs';
import type {
  KeyboardInput,
  ModeInfo,
  MonitorInfo,
  MouseInput,
  PathInfo,
  PowerThrottlingState,
} from './structs';

export type Input = { type: number; u: { mi: MouseInput } | { ki: KeyboardInput } };

/** The Win32 functions that Outboard calls. A one-element array is an output parameter. */
export interface Win32 {
  LoadLibraryW(fileName: string): Pointer;
  GetCurrentProcess(): Pointer;
  SetProcessInformation(
    process: Pointer,
    informationClass: number,
    state: PowerThrottlingState,
    size: number,
  ): number;
  timeBeginPeriod(periodMs: number): number;
  timeEndPeriod(periodMs: number): number;

  SetProcessDpiAwarenessContext(context: number): number;
  GetSystemMetrics(index: number): number;
  MonitorFromPoint(point: Point, flags: number): Pointer;
  GetMonitorInfoW(monitor: Pointer, info: Partial<MonitorInfo>): number;
  GetDpiForMonitor(monitor: Pointer, type: number, dpiX: [number], dpiY: [number]): number;
  EnumDisplayDevicesW(device: null, index: number, info: { cb: number }, flags: number): number;

  GetCursorPos(position: Point): number;
  SendInput(inputCount: number, inputs: Input[], inputSize: number): number;
  GetForegroundWindow(): Pointer;
  GetWindowThreadProcessId(window: Pointer, processId: null): number;
  GetKeyboardLayout(threadId: number): Pointer;
  VkKeyScanExW(character: number, layout: Pointer): number;
  MapVirtualKeyExW(code: number, mapType: number, layout: Pointer): number;

  GetDisplayConfigBufferSizes(flags: number, pathCount: [number], modeCount: [number]): number;
  QueryDisplayConfig(
    flags: number,
    pathCount: [number],
    paths: Buffer,
    modeCount: [number],
    modes: Buffer,
    topologyId: null,
  ): number;
  SetDisplayConfig(
    pathCount: number,
    paths: PathInfo[] | null,
    modeCount: number,
    modes: ModeInfo[] | null,
    flags: number,
  ): number;
  DisplayConfigGetDeviceInfo(packet: Buffer): number;
  DisplayConfigSetDeviceInfo(packet: Buffer): number;
}

const DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE_V2 = -4;

/** Also makes the process DPI aware, so that every coordinate is in physical pixels. */
export function loadWin32(loadLibrary: LibraryLoader = koffi.load): Win32 {
  const kernel32 = loadLibrary('kernel32.dll');
  const winmm = loadLibrary('winmm.dll');
  const user32 = loadLibrary('user32.dll');
  const shcore = loadLibrary('shcore.dll');
  const win32: Win32 = {
    LoadLibraryW: kernel32.func('void *LoadLibraryW(str16)'),
    GetCurrentProcess: kernel32.func('void *GetCurrentProcess()'),
    SetProcessInformation: kernel32.func(
      'int SetProcessInformation(void *, int, PROCESS_POWER_THROTTLING_STATE *, uint32)',
    ),
    timeBeginPeriod: winmm.func('uint32 timeBeginPeriod(uint32)'),
    timeEndPeriod: winmm.func('uint32 timeEndPeriod(uint32)'),

    SetProcessDpiAwarenessContext: user32.func('int SetProcessDpiAwarenessContext(intptr_t)'),
    GetSystemMetrics: user32.func('int GetSystemMetrics(int)'),
    MonitorFromPoint: user32.func('void *MonitorFromPoint(POINT, uint32)'),
    GetMonitorInfoW: user32.func('int GetMonitorInfoW(void *, _Inout_ MONITORINFO *)'),
    GetDpiForMonitor: shcore.func(
      'int32 GetDpiForMonitor(void *, int, _Out_ uint32 *, _Out_ uint32 *)',
    ),
    EnumDisplayDevicesW: user32.func(
      'int EnumDisplayDevicesW(str16, uint32, _Inout_ DISPLAY_DEVICEW *, uint32)',
    ),

    GetCursorPos: user32.func('int GetCursorPos(_Inout_ POINT *)'),
    SendInput: user32.func('uint32 SendInput(uint32, INPUT *, int)'),
    GetForegroundWindow: user32.func('void *GetForegroundWindow()'),
    GetWindowThreadProcessId: user32.func('uint32 GetWindowThreadProcessId(void *, uint32 *)'),
    GetKeyboardLayout: user32.func('void *GetKeyboardLayout(uint32)'),
    VkKeyScanExW: user32.func('int16 VkKeyScanExW(uint16, void *)'),
    MapVirtualKeyExW: user32.func('uint32 MapVirtualKeyExW(uint32, uint32, void *)'),

    GetDisplayConfigBufferSizes: user32.func(
      'int32 GetDisplayConfigBufferSizes(uint32, _Out_ uint32 *, _Out_ uint32 *)',
    ),
    QueryDisplayConfig: user32.func(
      'int32 QueryDisplayConfig(uint32, _Inout_ uint32 *, void *, _Inout_ uint32 *, void *, void *)',
    ),
    SetDisplayConfig: user32.func(
      'int32 SetDisplayConfig(uint32, DISPLAYCONFIG_PATH_INFO *, uint32, DISPLAYCONFIG_MODE_INFO *, uint32)',
    ),
    DisplayConfigGetDeviceInfo: user32.func('int32 DisplayConfigGetDeviceInfo(void *)'),
    DisplayConfigSetDeviceInfo: user32.func('int32 DisplayConfigSetDeviceInfo(void *)'),
  };
  win32.SetProcessDpiAwarenessContext(DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE_V2);
  return win32;
}

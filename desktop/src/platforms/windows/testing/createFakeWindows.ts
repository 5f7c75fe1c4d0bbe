import koffi from 'koffi';

import { createFakeLoader } from '../../testing/createFakeLoader';
import { loadWin32 } from '../win32';

const INVALID_INDEX = 0xffffffff;
const SDC_TOPOLOGY_SUPPLIED = 0x10;
const SDC_VALIDATE = 0x40;
const ERROR_ACCESS_DENIED = 5;
const ERROR_GEN_FAILURE = 31;

export const LAPTOP = { adapter: 1, id: 10, path: 'DISPLAY#BOE0001', name: '', sourceId: 0 };

export function createDriverMonitor(id, state = {}) {
  return { adapter: 2, id, path: `DISPLAY#MTT1337#${id}`, name: 'VDD by MTT', ...state };
}

/**
 * Win32 over `monitors`, of which those with `bounds` are active. It follows Microsoft's
 * documentation, so it shows which calls are made, and not how Windows reacts to them.
 */
export function createFakeWindows(
  monitors = [{ ...LAPTOP, bounds: { x: 0, y: 0, width: 1920, height: 1080 } }],
  overrides = {},
) {
  const inputs = [];
  const configCalls = [];
  const scaleCalls = [];
  const session = { isLocked: false };
  const listActive = () => monitors.filter((monitor) => monitor.bounds);
  const findTarget = ({ id }) => monitors.find((monitor) => monitor.id === id);

  function createPath(monitor, sourceId, modeInfoIdx) {
    const adapterId = { LowPart: monitor.adapter, HighPart: 0 };
    return {
      sourceInfo: { adapterId, id: sourceId, modeInfoIdx },
      targetInfo: {
        adapterId,
        id: monitor.id,
        modeInfoIdx: INVALID_INDEX,
        rotation: 1,
        targetAvailable: 1,
      },
      flags: modeInfoIdx === INVALID_INDEX ? 0 : 1,
    };
  }

  function getConfig(flags) {
    const paths = listActive().map((monitor, index) =>
      createPath(monitor, monitor.sourceId, index),
    );
    const inactivePaths = monitors.flatMap((monitor) =>
      [0, 1]
        .filter((sourceId) => !monitor.bounds || sourceId !== monitor.sourceId)
        .map((sourceId) => createPath(monitor, sourceId, INVALID_INDEX)),
    );
    const modes = listActive().map(({ adapter, sourceId, bounds: { x, y, width, height } }) => ({
      infoType: 1,
      id: sourceId,
      adapterId: { LowPart: adapter, HighPart: 0 },
      sourceMode: { width, height, pixelFormat: 4, position: { x, y } },
      unionRemainder: [1, 2, 3, 4, 5, 6, 7],
    }));
    return { paths: flags === 1 ? [...paths, ...inactivePaths] : paths, modes };
  }

  function getBounds({ sourceInfo, targetInfo }, modes) {
    const monitor = findTarget(targetInfo);
    if (modes.length === 0) return monitor.bounds ?? monitor.savedBounds;
    const { position, width, height } = modes[sourceInfo.modeInfoIdx].sourceMode;
    return { ...position, width, height, ...monitor.onlySize };
  }

  const implementations = {
    LoadLibraryW: vi.fn(() => 1n),
    GetCurrentProcess: () => BigInt.asUintN(64, -1n),
    SetProcessInformation: () => 1,
    timeBeginPeriod: vi.fn(() => 0),
    timeEndPeriod: vi.fn(() => 0),

    SetProcessDpiAwarenessContext: vi.fn(() => 1),
    GetSystemMetrics(index) {
      const bounds = listActive().map((monitor) => monitor.bounds);
      const left = Math.min(...bounds.map(({ x }) => x));
      const top = Math.min(...bounds.map(({ y }) => y));
      const width = Math.max(...bounds.map(({ x, width }) => x + width)) - left;
      const height = Math.max(...bounds.map(({ y, height }) => y + height)) - top;
      return { 76: left, 77: top, 78: width, 79: height }[index] ?? 0;
    },
    MonitorFromPoint({ x, y }) {
      const monitor = listActive().find(({ bounds }) => bounds.x === x && bounds.y === y);
      return monitor ? BigInt(monitor.id) : null;
    },
    GetMonitorInfoW(handle, info) {
      if (koffi.decode.uint32(info) !== 40) return 0;
      const { x, y, width, height } = findTarget({ id: Number(handle) }).bounds;
      const rcMonitor = { left: x, top: y, right: x + width, bottom: y + height };
      koffi.encode(info, 'MONITORINFO', { cbSize: 40, rcMonitor, dwFlags: x || y ? 0 : 1 });
      return 1;
    },
    GetDpiForMonitor(handle, _type, dpiX) {
      koffi.encode(dpiX, 'uint32', findTarget({ id: Number(handle) }).dpi ?? 96);
      return 0;
    },
    EnumDisplayDevicesW(_device, index, info) {
      if (index >= monitors.length || koffi.decode.uint32(info) !== 840) return 0;
      const DeviceID = monitors[index].adapter === 2 ? 'ROOT\\MttVDD' : 'PCI\\VEN_8086';
      koffi.encode(info, 'DISPLAY_DEVICEW', { cb: 840, DeviceID });
      return 1;
    },

    GetCursorPos: () => 0,
    SendInput(count, address, size) {
      for (let offset = 0; offset < count * size; offset += size) {
        const typeName = ['MOUSEINPUT', 'KEYBDINPUT'][koffi.decode(address, offset, 'uint32')];
        inputs.push(koffi.decode(address, offset + 8, typeName));
      }
      return count;
    },
    GetForegroundWindow: () => 100n,
    GetWindowThreadProcessId: (window) => Number(window) + 1,
    GetKeyboardLayout: (threadId) => BigInt(threadId + 1),
    MapVirtualKeyExW: (virtualKey) => virtualKey + 0x100,

    GetDisplayConfigBufferSizes(flags, pathCount, modeCount) {
      koffi.encode(pathCount, 'uint32', getConfig(flags).paths.length);
      koffi.encode(modeCount, 'uint32', getConfig(flags).modes.length);
      return 0;
    },
    QueryDisplayConfig(flags, _pathCount, pathAddress, _modeCount, modeAddress) {
      const { paths, modes } = getConfig(flags);
      koffi.encode(pathAddress, 'DISPLAYCONFIG_PATH_INFO', paths, paths.length);
      koffi.encode(modeAddress, 'DISPLAYCONFIG_MODE_INFO', modes, modes.length);
      return 0;
    },
    SetDisplayConfig(pathCount, pathAddress, modeCount, modeAddress, flags) {
      if (session.isLocked) return ERROR_ACCESS_DENIED;
      if (flags & SDC_VALIDATE) return 0;
      const paths = koffi.decode(pathAddress, 'DISPLAYCONFIG_PATH_INFO', pathCount);
      const modes = modeCount
        ? koffi.decode(modeAddress, 'DISPLAYCONFIG_MODE_INFO', modeCount)
        : [];
      configCalls.push({ paths, modes, flags });
      const bounds = paths.map((path) => getBounds(path, modes));
      if (flags & SDC_TOPOLOGY_SUPPLIED && bounds.includes(undefined)) return ERROR_GEN_FAILURE;
      for (const monitor of monitors) {
        const index = paths.findIndex(
          (path) => path.flags & 1 && path.targetInfo.id === monitor.id,
        );
        monitor.savedBounds = bounds[index] ?? monitor.savedBounds;
        monitor.bounds = bounds[index];
        monitor.sourceId = paths[index]?.sourceInfo.id;
      }
      return 0;
    },
    DisplayConfigGetDeviceInfo(packet) {
      const header = koffi.decode(packet, 'DISPLAYCONFIG_DEVICE_INFO_HEADER');
      if (header.type === 2 && header.size === 420) {
        const { name, path } = findTarget(header);
        const names = { monitorFriendlyDeviceName: name, monitorDevicePath: path };
        koffi.encode(packet, 'DISPLAYCONFIG_TARGET_DEVICE_NAME', { header, ...names });
      } else if (header.type === -3 && header.size === 32) {
        const { scaleRange } = listActive().find(
          ({ adapter }) => adapter === header.adapterId.LowPart,
        );
        koffi.encode(packet, 'DISPLAYCONFIG_GET_SCALE', { header, ...scaleRange });
      }
      return 0;
    },
    DisplayConfigSetDeviceInfo(packet) {
      scaleCalls.push(koffi.decode(packet, 'DISPLAYCONFIG_SET_SCALE'));
      return 0;
    },
    ...overrides,
  };

  const win32 = loadWin32(createFakeLoader(implementations));
  return { win32, implementations, inputs, configCalls, scaleCalls, session };
}

import { getLayout } from '../testing/createFakeLoader';
import { createFakeWindows } from './testing/createFakeWindows';

test('declares each function under its own name', () => {
  const { win32 } = createFakeWindows();

  const declaredNames = Object.values(win32).map(({ symbolName }) => symbolName);

  expect(declaredNames).toEqual(Object.keys(win32));
});

test('makes the process per-monitor DPI aware', () => {
  const { implementations } = createFakeWindows();

  expect(implementations.SetProcessDpiAwarenessContext).toHaveBeenCalledExactlyOnceWith(-4);
});

test.each(
  Object.entries({
    INPUT: { type: 0, u: 8, sizeof: 40 },
    MOUSEINPUT: { dx: 0, dy: 4, mouseData: 8, dwFlags: 12, time: 16, dwExtraInfo: 24, sizeof: 32 },
    KEYBDINPUT: { wVk: 0, wScan: 2, dwFlags: 4, time: 8, dwExtraInfo: 16, sizeof: 24 },
    MONITORINFO: { rcMonitor: 4, dwFlags: 36, sizeof: 40 },
    DISPLAY_DEVICEW: { DeviceID: 328, sizeof: 840 },
    DISPLAYCONFIG_PATH_SOURCE_INFO: { id: 8, modeInfoIdx: 12, sizeof: 20 },
    DISPLAYCONFIG_PATH_TARGET_INFO: {
      modeInfoIdx: 12,
      rotation: 20,
      scaling: 24,
      refreshRate: 28,
      scanLineOrdering: 36,
      targetAvailable: 40,
      sizeof: 48,
    },
    DISPLAYCONFIG_PATH_INFO: { targetInfo: 20, flags: 68, sizeof: 72 },
    DISPLAYCONFIG_MODE_INFO: { id: 4, adapterId: 8, sourceMode: 16, sizeof: 64 },
    DISPLAYCONFIG_DEVICE_INFO_HEADER: { size: 4, adapterId: 8, id: 16, sizeof: 20 },
    DISPLAYCONFIG_TARGET_DEVICE_NAME: {
      monitorFriendlyDeviceName: 36,
      monitorDevicePath: 164,
      sizeof: 420,
    },
    DISPLAYCONFIG_GET_SCALE: { minimum: 20, current: 24, maximum: 28, sizeof: 32 },
    DISPLAYCONFIG_SET_SCALE: { current: 20, sizeof: 24 },
  }),
)('lays out %s as 64-bit Windows does', (typeName, expectedLayout) => {
  expect(getLayout(typeName)).toMatchObject(expectedLayout);
});

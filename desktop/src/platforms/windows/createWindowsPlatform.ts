import open from 'open';

import { FfmpegCapture } from '../ffmpeg/FfmpegCapture';
import { HelperProcess } from '../HelperProcess';
import type { Platform } from '../platform';
import { DisplayDriver, DRIVER_DOWNLOAD_URL } from './DisplayDriver';
import { listMonitors } from './listMonitors';
import { openMonitorSource } from './openMonitorSource';
import { disablePowerThrottling, withFineTimerResolution } from './scheduling';
import { loadWin32 } from './win32';
import { WindowsInput } from './WindowsInput';
import { WindowsVirtualDisplays } from './WindowsVirtualDisplays';

export function createWindowsPlatform(win32 = loadWin32()): Platform {
  disablePowerThrottling(win32);
  // FFmpeg frees this library when a capture closes, which can crash the threads that still run
  // in it (robmikh/Win32CaptureSample#99). This reference is never released, so it stays loaded.
  win32.LoadLibraryW('GraphicsCapture.dll');

  const virtualDisplays = new WindowsVirtualDisplays(
    new DisplayDriver(win32),
    () => new HelperProcess(new URL('./monitorProcess.ts', import.meta.url)),
  );

  return {
    os: 'windows',
    input: new WindowsInput(win32),
    listDisplays: async () => listMonitors(win32).map(({ display }) => display),
    async openCapture({ id }, options) {
      const monitor = listMonitors(win32).find(({ display }) => display.id === id);
      if (!monitor) throw new Error(`Display ${id} is not attached`);
      const source = await openMonitorSource(monitor, options.fps);
      return new FfmpegCapture(withFineTimerResolution(win32, source), options);
    },
    createVirtualDisplay: (options) => virtualDisplays.createDisplay(options),
    listProblems: async () => virtualDisplays.listProblems(),
    async openSettings(problem) {
      if (problem === 'display-driver-missing') await open(DRIVER_DOWNLOAD_URL);
      if (problem === 'display-driver-needs-setup') await virtualDisplays.setUpDriver();
    },
    close: () => virtualDisplays.close(),
  };
}

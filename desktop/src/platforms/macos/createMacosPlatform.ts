import { HelperProcess } from '../HelperProcess';
import { type Platform, PlatformError } from '../platform';
import { listDisplays } from './displays';
import { loadMacos, processEvents } from './macos';
import { MacosInput } from './MacosInput';
import { MacosVirtualDisplays } from './MacosVirtualDisplays';
import { openMacosCapture } from './openMacosCapture';
import { listMissingPermissions, requestPermission } from './permissions';
import { ScreenCaptureKit } from './ScreenCaptureKit';

/** A change of keyboard layout takes effect within this time. */
const EVENT_INTERVAL_MS = 250;

export function createMacosPlatform(macos = loadMacos()): Platform {
  const screenCaptureKit = new ScreenCaptureKit(macos);
  const virtualDisplays = new MacosVirtualDisplays(
    () => new HelperProcess(new URL('./displayProcess.ts', import.meta.url)),
  );
  const eventTimer = setInterval(() => processEvents(macos), EVENT_INTERVAL_MS).unref();

  return {
    os: 'mac',
    input: new MacosInput(macos),
    listDisplays: async () => listDisplays(macos),
    async openCapture(display, options) {
      // Unlike the check in `listProblems`, this prompts a user who has never been asked.
      if (!macos.frameworks.CGRequestScreenCaptureAccess()) {
        throw new PlatformError('screen-recording-denied', 'Screen Recording is not allowed');
      }
      return openMacosCapture(macos.frameworks, screenCaptureKit, display, options);
    },
    createVirtualDisplay: (options) => virtualDisplays.createDisplay(options),
    listProblems: async () => listMissingPermissions(macos),
    openSettings: (problem) => requestPermission(macos, problem),
    async close() {
      clearInterval(eventTimer);
      await virtualDisplays.close();
    },
  };
}

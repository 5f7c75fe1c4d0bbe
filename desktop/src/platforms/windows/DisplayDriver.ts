import koffi from 'koffi';
import { execFile } from 'node:child_process';
import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { promisify } from 'node:util';
import writeFileAtomic from 'write-file-atomic';

import type { Win32 } from './win32';

export const DRIVER_DOWNLOAD_URL =
  'https://github.com/VirtualDrivers/Virtual-Display-Driver/releases/latest';

const HARDWARE_ID = 'Root\\MttVDD';
const SETTINGS_PATH = 'C:\\VirtualDisplayDriver\\vdd_settings.xml';

/** Stands in for the file after a manual installation, which does not create it. */
const EMPTY_SETTINGS = `<?xml version="1.0" encoding="utf-8"?>
<vdd_settings>
    <monitors><count>1</count></monitors>
    <resolutions>
    </resolutions>
</vdd_settings>
`;

/** Only pnputil runs elevated. */
const RESTART_SCRIPT = [
  "$ErrorActionPreference = 'Stop'",
  `$device = Get-PnpDevice -Class Display -PresentOnly | Where-Object HardwareID -Contains '${HARDWARE_ID}' | Select-Object -First 1`,
  "$process = Start-Process pnputil.exe -ArgumentList '/restart-device', $device.InstanceId -Verb RunAs -WindowStyle Hidden -Wait -PassThru",
  'exit $process.ExitCode',
].join('; ');

/** VirtualDrivers' Virtual Display Driver, which the user installs. */
export class DisplayDriver {
  constructor(
    private readonly win32: Win32,
    private readonly settingsPath = SETTINGS_PATH,
  ) {}

  isInstalled(): boolean {
    const device = { cb: koffi.sizeof('DISPLAY_DEVICEW'), DeviceID: '' };
    for (let index = 0; this.win32.EnumDisplayDevicesW(null, index, device, 0); index++) {
      if (device.DeviceID.toLowerCase() === HARDWARE_ID.toLowerCase()) return true;
    }
    return false;
  }

  async readSettings(): Promise<string> {
    try {
      return await readFile(this.settingsPath, 'utf8');
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return EMPTY_SETTINGS;
      throw error;
    }
  }

  /** The driver reads its settings only when its device starts, so this asks to restart it. */
  async applySettings(xml: string): Promise<void> {
    try {
      await mkdir(dirname(this.settingsPath), { recursive: true });
      await writeFileAtomic(this.settingsPath, xml);
    } catch (cause) {
      throw new Error(
        `${this.settingsPath} cannot be written. Change it in Virtual Driver Control instead.`,
        { cause },
      );
    }
    try {
      const commandArguments = ['-NoProfile', '-NonInteractive', '-Command', RESTART_SCRIPT];
      // A PowerShell 7 terminal passes on its module path, from which powershell.exe cannot load.
      const env = { ...process.env, PSModulePath: undefined };
      await promisify(execFile)('powershell.exe', commandArguments, { env, windowsHide: true });
    } catch (cause) {
      throw new Error(
        'The Virtual Display Driver was not restarted. Try again and approve the Windows prompt, ' +
          'or restart the computer.',
        { cause },
      );
    }
  }
}

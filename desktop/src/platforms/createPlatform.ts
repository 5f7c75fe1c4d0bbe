import type { Platform } from './platform';

/** Imports only the current system's platform, because each one loads that system's libraries. */
export async function createPlatform(): Promise<Platform> {
  switch (process.platform) {
    case 'darwin':
      return (await import('./macos/createMacosPlatform')).createMacosPlatform();
    case 'win32':
      return (await import('./windows/createWindowsPlatform')).createWindowsPlatform();
    case 'linux':
      return (await import('./linux/createLinuxPlatform')).createLinuxPlatform();
    default:
      throw new Error(`Outboard runs on macOS, Windows and Linux, not on ${process.platform}.`);
  }
}

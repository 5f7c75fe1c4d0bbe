import { PlatformError, type Platform } from '../platform';
import { X11Desktop } from './X11Desktop';

/** Returns the platform for X11. It loads the libraries and connects on first use. */
export function createLinuxPlatform(environment: NodeJS.ProcessEnv = process.env): Platform {
  let desktop: X11Desktop | undefined;
  const getDesktop = (): X11Desktop => (desktop ??= new X11Desktop(getDisplayName(environment)));

  return {
    os: 'linux',
    get input() {
      return getDesktop().input;
    },
    listDisplays: async () => getDesktop().listDisplays(),
    openCapture: async (display, options) => getDesktop().openCapture(display, options),
    createVirtualDisplay: async (options) => getDesktop().createVirtualDisplay(options),
    async listProblems() {
      try {
        getDesktop().checkConnection();
        return [];
      } catch (error) {
        if (error instanceof PlatformError) return [error.problem];
        throw error;
      }
    },
    // X11 has no permissions, and so no prompt or settings page.
    openSettings: async () => {},
    close: async () => desktop?.close(),
  };
}

function getDisplayName(environment: NodeJS.ProcessEnv): string {
  // A Wayland session sets DISPLAY too, but Xwayland can neither read the screen nor add to it.
  if (environment.WAYLAND_DISPLAY || environment.XDG_SESSION_TYPE === 'wayland') {
    throw new PlatformError('wayland-unsupported', 'The session uses Wayland instead of X11');
  }
  if (!environment.DISPLAY) throw new PlatformError('no-display-server', 'DISPLAY is not set');
  return environment.DISPLAY;
}

import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import type { InputMessage } from '@outboard/protocol';

export type PressMessage = Extract<InputMessage, { isPressed: boolean }>;

export interface InputWatchdog {
  /** Call for each press and release that is injected. */
  recordPress(message: PressMessage): void;
  close(): void;
}

/**
 * Every system keeps an injected button or key down after the process that pressed it is killed.
 * This starts a process that then releases them; see watchdogProcess.mjs.
 */
export function startInputWatchdog(): InputWatchdog {
  const scriptPath = fileURLToPath(new URL('watchdogProcess.mjs', import.meta.url));
  // Detached, so that neither a signal to the process group nor Windows' job object ends it too.
  const child = spawn(process.execPath, [scriptPath], {
    detached: true,
    windowsHide: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  child.unref();
  // Sessions work without the watchdog, and release their own input at every other ending.
  for (const emitter of [child, child.stdin]) emitter.on('error', () => undefined);

  const pendingReleases = new Set<string>();
  return {
    recordPress(message) {
      const release = JSON.stringify({ ...message, isPressed: false });
      if (message.isPressed) pendingReleases.add(release);
      else pendingReleases.delete(release);
      child.stdin.write(`[${[...pendingReleases].reverse().join()}]\n`);
    },
    close: () => child.stdin.end(),
  };
}

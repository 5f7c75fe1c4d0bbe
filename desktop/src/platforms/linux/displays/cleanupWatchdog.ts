import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

/** Exits on a line of standard input, and runs its arguments if the input ends without one. */
const WATCHDOG_SCRIPT = 'read -r line || exec "$@"';

export interface CleanupWatchdog {
  cancel(): void;
}

/**
 * Removes this process's virtual monitors if it dies, since the X server keeps them. A shell does
 * the waiting, because an idle Node process would hold about 50 MB.
 */
export async function startCleanupWatchdog(displayName: string): Promise<CleanupWatchdog> {
  const loaderPath = createRequire(import.meta.url).resolve('tsx');
  const scriptPath = fileURLToPath(new URL('cleanupMain.ts', import.meta.url));
  const command = [process.execPath, '--import', loaderPath, scriptPath, displayName];
  // Detached, so that a signal to the companion's process group does not reach it.
  const shell = spawn('/bin/sh', ['-c', WATCHDOG_SCRIPT, 'outboard-watchdog', ...command], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  await once(shell, 'spawn');
  shell.unref();
  // EPIPE means that the shell is already gone, which is all that `cancel` is for.
  shell.stdin.on('error', () => {});
  return { cancel: () => shell.stdin.end('\n') };
}

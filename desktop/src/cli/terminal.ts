import type { Readable } from 'node:stream';

/** After an exit request, a native call that never returns must not keep the process alive. */
const EXIT_TIMEOUT_MS = 10_000;

/** The standard streams and signals, as the commands use them. */
export interface Terminal {
  input: Readable;
  print(line: string): void;
  printError(line: string): void;
  /** Calls `listener` when the user, or the system, asks the process to exit. */
  onExitRequest(listener: () => void): void;
}

export const processTerminal: Terminal = {
  get input() {
    return process.stdin;
  },
  print: (line) => console.log(line),
  printError: (line) => console.error(line),
  onExitRequest(listener) {
    function handleSignal(): void {
      setTimeout(() => process.exit(1), EXIT_TIMEOUT_MS).unref();
      listener();
    }
    // `on`, not `once`: npm and cross-env both forward a signal that the terminal has already delivered.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, handleSignal);
  },
};

import type { Readable } from 'node:stream';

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
    // `on`, not `once`: npm and tsx both forward a signal that the terminal has already delivered.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => listener());
  },
};

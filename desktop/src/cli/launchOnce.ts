import { RunningInstance } from '../control/RunningInstance';
import type { Terminal } from './terminal';
import { describeError } from './terminalText';

export interface LaunchOptions {
  dataDirectory: string;
  shouldOpenPage: boolean;
  /** Runs the companion until it quits. It calls `onListening` with its page's URL. */
  run(onListening: (url: string) => Promise<void>): Promise<void>;
}

/** Runs the companion and opens its page, or opens the page of the one that is already running. */
export async function launchOnce(options: LaunchOptions, terminal: Terminal): Promise<void> {
  const instance = new RunningInstance(options.dataDirectory);
  async function openPage(): Promise<void> {
    if (!options.shouldOpenPage) return;
    await instance.openPage().catch(() => terminal.print('Open that address in your browser.'));
  }

  const runningUrl = await instance.findUrl();
  if (runningUrl) {
    terminal.print(`Outboard is already running: ${runningUrl}`);
    return openPage();
  }

  // The companion still works in a data directory that cannot be written.
  const printError = (error: unknown): void => terminal.printError(describeError(error));
  await instance.registerStartup().catch(printError);
  try {
    await options.run(async (url) => {
      await instance.register(url).catch(printError);
      terminal.print(`Outboard is running: ${url}`);
      await openPage();
    });
  } finally {
    await instance.unregister().catch(printError);
  }
}

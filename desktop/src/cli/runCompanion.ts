import { type CompanionOptions, startCompanion } from '../companion/startCompanion';
import { startControlServer } from '../control/startControlServer';
import { ChangeLog } from './ChangeLog';
import type { Terminal } from './terminal';
import { describePlatformProblem, describeSession, describeStorageProblem } from './terminalText';

export interface RunCompanionOptions extends CompanionOptions {
  pageDirectory: string;
  /** Never rejects. */
  onListening(url: string): Promise<void>;
}

/** Runs the companion and its page until the user quits, and logs problems and sessions. */
export async function runCompanion(
  options: RunCompanionOptions,
  terminal: Terminal,
): Promise<void> {
  const companion = await startCompanion(options);
  terminal.onExitRequest(() => void companion.close());
  const server = await startControlServer({ companion, pageDirectory: options.pageDirectory });
  await options.onListening(server.url);

  const log = new ChangeLog(terminal.print);
  function printChanges(): void {
    const { platformProblems, storageProblems, sessions } = companion.getState();
    log.update([
      ...platformProblems.map(describePlatformProblem),
      ...storageProblems.map(describeStorageProblem),
      ...(sessions.length > 0 ? sessions.map(describeSession) : ['No tablet is connected.']),
    ]);
  }
  companion.subscribe(printChanges);
  printChanges();

  await companion.closed;
  await server.close();
}

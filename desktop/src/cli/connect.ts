import { createInterface } from 'node:readline';

import type { EndReason } from '@outboard/protocol';

import { resolveAddress } from '../network/address';
import { Session, type SessionRequest } from '../session/Session';
import { type ComputerOptions, createSessionContext } from '../session/sessionContext';
import { openStorage } from '../storage/openStorage';
import { ChangeLog } from './ChangeLog';
import type { Terminal } from './terminal';
import { describePlatformProblem, describeSession, describeStorageProblem } from './terminalText';

/** After a stream has started, these end the command with exit code 0. */
const USER_END_REASONS: EndReason[] = ['disconnected', 'backgrounded', 'quit'];

export interface ConnectOptions extends ComputerOptions {
  address: string;
  settings: SessionRequest['settings'];
  dataDirectory: string;
}

/** Resolves to false at the end of the input, and when `signal` aborts. */
async function askYesOrNo(terminal: Terminal, signal: AbortSignal): Promise<boolean> {
  terminal.print('Does the tablet show the same code? [y/n]');
  const lines = createInterface({ input: terminal.input, signal });
  try {
    for await (const line of lines) {
      if (/^y(es)?$/i.test(line.trim())) return true;
      if (/^no?$/i.test(line.trim())) return false;
      terminal.print('Type y or n.');
    }
    return false;
  } finally {
    lines.close();
  }
}

/** Runs one session with the tablet at `address`, without mDNS. Resolves to the exit code. */
export async function runConnect(options: ConnectOptions, terminal: Terminal): Promise<number> {
  const endpoints = await resolveAddress(options.address);
  const storage = await openStorage(options.dataDirectory);
  if ((await options.platform.listProblems()).includes('accessibility-denied')) {
    terminal.printError(describePlatformProblem('accessibility-denied'));
  }

  const sessionLog = new ChangeLog(terminal.print);
  const problemLog = new ChangeLog(terminal.printError);
  const printStorageProblems = (): void =>
    problemLog.update(storage.listProblems().map(describeStorageProblem));

  const questionController = new AbortController();
  let hasAsked = false;
  let hasStreamed = false;
  const request: SessionRequest = {
    initiator: { type: 'user' },
    tablet: { id: null, name: options.address.trim() },
    listEndpoints: () => endpoints,
    settings: options.settings,
  };
  const session = new Session(createSessionContext(options, storage), request, (state) => {
    const { status } = state;
    if (status.phase !== 'connecting' && status.phase !== 'ended') {
      sessionLog.update([describeSession(state)]);
    }
    printStorageProblems();
    hasStreamed ||= status.phase === 'streaming';
    if (status.phase === 'pairing' && status.prompt.needsAnswer && !hasAsked) {
      hasAsked = true;
      void askYesOrNo(terminal, questionController.signal).then((isAccepted) =>
        session.answerPrompt(isAccepted),
      );
    }
  });

  terminal.onExitRequest(() => session.end('quit'));
  terminal.print(describeSession(session.state));
  const { reason } = await session.run();
  questionController.abort();
  await storage.reload();
  printStorageProblems();

  const isSuccess = hasStreamed && USER_END_REASONS.includes(reason);
  (isSuccess ? terminal.print : terminal.printError)(describeSession(session.state));
  return isSuccess ? 0 : 1;
}

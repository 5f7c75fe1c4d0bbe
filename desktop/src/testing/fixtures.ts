/** Resources that are released when the current test ends. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';

import { onTestFinished } from 'vitest';

import { ScriptedTablet } from './ScriptedTablet';

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'outboard-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function startTablet(options) {
  const tablet = await ScriptedTablet.start(options);
  onTestFinished(() => tablet.kill());
  return tablet;
}

export function createTerminal() {
  const terminal = {
    input: new PassThrough(),
    lines: [],
    errorLines: [],
    requestExit: null,
    print: (line) => terminal.lines.push(line),
    printError: (line) => terminal.errorLines.push(line),
    onExitRequest: (listener) => (terminal.requestExit = listener),
    hasPrinted: (text) => terminal.lines.some((line) => line.includes(text)),
  };
  return terminal;
}

import type { DisplayMode } from '@outboard/protocol';

import { type LaunchOptions, ScriptProcess } from './ScriptProcess';

export interface ConnectOptions extends LaunchOptions {
  /** HOST:PORT. */
  address: string;
  mode: DisplayMode;
  dataDirectory: string;
  /** Typed ahead for the pairing prompt. Null leaves the prompt unanswered. Defaults to `y`. */
  answer?: 'y' | 'n' | null;
  extraArgs?: string[];
}

/** Starts `desktop connect`, which uses no mDNS and serves no page. */
export function startConnectProcess(options: ConnectOptions): ScriptProcess {
  const { address, mode, dataDirectory, answer = 'y', extraArgs = [] } = options;
  const args = [
    'connect',
    address,
    '--mode',
    mode,
    '--data-directory',
    dataDirectory,
    ...extraArgs,
  ];
  const companion = new ScriptProcess('desktop', args, options);
  if (answer) companion.writeLine(answer);
  return companion;
}

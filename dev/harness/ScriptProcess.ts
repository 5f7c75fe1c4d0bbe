import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { join } from 'node:path';

import { waitUntil } from './waitUntil';

export const REPOSITORY_ROOT = join(__dirname, '..', '..');

const ENTRY_PATHS = {
  tablet: 'dev/headless/main.ts',
  desktop: 'desktop/src/main.ts',
  dev: 'dev/start.ts',
};

export interface LaunchOptions {
  environment?: NodeJS.ProcessEnv;
  /** Such as a NetworkNamespace's. */
  commandPrefix?: string[];
  /** Runs `npm run -s`, as users do. Without it, `pid` is the program's own and start-up is faster. */
  usesNpm?: boolean;
}

/** One of the project's npm scripts as a child process, with its output recorded. */
export class ScriptProcess {
  stdout = '';
  stderr = '';
  /** Resolves to the exit code, or to null after a fatal signal. */
  readonly exit: Promise<number | null>;

  private readonly child: ChildProcessWithoutNullStreams;
  private hasExited = false;

  constructor(
    script: keyof typeof ENTRY_PATHS,
    args: string[],
    private readonly options: LaunchOptions,
  ) {
    const launcher = options.usesNpm
      ? ['npm', 'run', '-s', script, '--']
      : [process.execPath, '--import', 'tsx', ENTRY_PATHS[script]];
    const [command = '', ...commandArgs] = [...(options.commandPrefix ?? []), ...launcher, ...args];
    this.child = spawn(command, commandArgs, {
      cwd: REPOSITORY_ROOT,
      env: options.environment,
      detached: options.usesNpm,
    });
    this.child.stdout.setEncoding('utf8').on('data', (text: string) => (this.stdout += text));
    this.child.stderr.setEncoding('utf8').on('data', (text: string) => (this.stderr += text));
    // A write to a process that has exited fails with EPIPE, and `exit` already reports that.
    this.child.stdin.on('error', () => undefined);
    this.exit = new Promise((resolve) => {
      this.child.once('close', (code) => {
        this.hasExited = true;
        resolve(code);
      });
    });
  }

  get pid(): number {
    if (this.child.pid === undefined) throw new Error(`Cannot spawn ${this.child.spawnfile}`);
    return this.child.pid;
  }

  /** Standard output and standard error. */
  get output(): string {
    return this.stdout + this.stderr;
  }

  writeLine(line: string): void {
    this.child.stdin.write(`${line}\n`);
  }

  /** Polls `getResult`. Rejects, with the output, on a timeout or if the process exits first. */
  waitFor<Result>(
    getResult: () => Result | null | undefined,
    description: string,
    timeoutMs?: number,
  ): Promise<Result> {
    const describeFailure = (): string => `expected ${description}. Output:\n${this.output}`;
    const getResultOrFail = (): Result | null | undefined => {
      const result = getResult();
      if (!result && this.hasExited) throw new Error(`Process exited; ${describeFailure()}`);
      return result;
    };
    return waitUntil(getResultOrFail, describeFailure, timeoutMs);
  }

  waitForOutput(pattern: RegExp, timeoutMs?: number): Promise<RegExpExecArray> {
    return this.waitFor(() => pattern.exec(this.output), String(pattern), timeoutMs);
  }

  /** Under npm the signal goes to the process group, as Ctrl+C does. */
  sendSignal(signal: NodeJS.Signals): void {
    if (!this.hasExited) process.kill(this.options.usesNpm ? -this.pid : this.pid, signal);
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    this.sendSignal(signal);
    await this.exit;
  }
}

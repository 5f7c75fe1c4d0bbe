import { type ChildProcess, fork } from 'node:child_process';

import { PlatformError, type PlatformProblem } from './platform';

/** Covers the start of Node and a few display reconfigurations, of a second or two each. */
const REQUEST_TIMEOUT_MS = 30_000;
/** Covers one display reconfiguration for each tablet. */
const EXIT_TIMEOUT_MS = 10_000;

type Reply<Result> = { result: Result } | { errorMessage: string; problem?: PlatformProblem };

export interface Helper<Request, Result> {
  readonly hasExited: boolean;
  sendRequest(request: Request): Promise<Result>;
  close(): Promise<void>;
}

/**
 * A child process that holds virtual displays. The system closes the IPC channel however the
 * companion ends, SIGKILL included, and the child then cleans up and exits; see `serveRequests`.
 */
export class HelperProcess<Request extends object, Result> implements Helper<Request, Result> {
  private readonly child: ChildProcess;
  private readonly exited: Promise<void>;
  private lastRequest: Promise<unknown> = Promise.resolve();
  hasExited = false;

  constructor(moduleUrl: URL) {
    // Detached, so that neither Ctrl+C nor Windows' job object ends it before it has cleaned up.
    this.child = fork(moduleUrl, {
      detached: true,
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    this.exited = new Promise<void>((resolve) => {
      const onExit = (): void => {
        this.hasExited = true;
        resolve();
      };
      this.child.on('exit', onExit).on('error', onExit);
    });
  }

  /** Requests run one at a time, in the order of the calls. */
  sendRequest(request: Request): Promise<Result> {
    const result = this.lastRequest.then(() => this.exchangeMessages(request));
    this.lastRequest = result.catch(() => {});
    return result;
  }

  async close(): Promise<void> {
    if (this.child.connected) this.child.disconnect();
    await this.killAfterTimeout(this.exited, EXIT_TIMEOUT_MS);
  }

  private async exchangeMessages(request: Request): Promise<Result> {
    const pendingReply = new Promise<Reply<Result>>((resolve) => {
      this.child.once('message', resolve);
      // A failed send means that the child is exiting, which `exited` reports.
      this.child.send(request, () => {});
    });
    const reply = await this.killAfterTimeout(
      Promise.race([pendingReply, this.exited]),
      REQUEST_TIMEOUT_MS,
    );
    if (!reply) throw new Error('The virtual display process exited before it replied');
    if ('result' in reply) return reply.result;
    const { problem, errorMessage } = reply;
    throw problem ? new PlatformError(problem, errorMessage) : new Error(errorMessage);
  }

  private killAfterTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
    const timer = setTimeout(() => this.child.kill('SIGKILL'), timeoutMs);
    return promise.finally(() => clearTimeout(timer));
  }
}

/** The child's side of a HelperProcess. `handleRequest` must not return undefined. */
export function serveRequests<Request, Result>(
  handleRequest: (request: Request) => Result | Promise<Result>,
  cleanUp?: () => void,
): void {
  async function createReply(request: Request): Promise<Reply<Result>> {
    try {
      return { result: await handleRequest(request) };
    } catch (error) {
      const problem = error instanceof PlatformError ? error.problem : undefined;
      return { errorMessage: (error as Error).message, problem };
    }
  }

  process.on('message', async (request: Request) => {
    // A failed send means that the companion has ended, which `disconnect` reports.
    process.send?.(await createReply(request), () => {});
  });
  for (const event of ['disconnect', 'SIGTERM']) process.on(event, () => process.exit());
  if (cleanUp) process.on('exit', cleanUp);
}

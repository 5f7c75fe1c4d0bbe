import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
/** Generous, because it only bounds a failure. */
const DEFAULT_TIMEOUT_MS = 45_000;

type Falsy = false | null | undefined;

/** Polls `getResult` until it returns a value. `describeFailure` completes the timeout's message. */
export async function waitUntil<Result>(
  getResult: () => Result | Falsy | Promise<Result | Falsy>,
  describeFailure: () => string = () => String(getResult),
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    const result = await getResult();
    if (result !== false && result !== null && result !== undefined) return result;
    if (performance.now() > deadlineMs)
      throw new Error(`Timeout after ${timeoutMs} ms: ${describeFailure()}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

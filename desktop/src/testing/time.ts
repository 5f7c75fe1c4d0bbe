/** The tests use real sockets and encoders under a fake clock, which moves only when told to. */
const realSetTimeout = setTimeout;
const getRealTimeMs = performance.now.bind(performance);

const WAIT_TIMEOUT_MS = 20_000;
/** Below every timeout that a ping, or an answer to one, has to beat. */
const TIME_STEP_MS = 250;

export function installFakeClock() {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'performance', 'Date'],
  });
}

function yieldToSockets() {
  return new Promise((resolve) => realSetTimeout(resolve, 1));
}

/** Polls `getResult` until it is truthy. `stepMs` advances the fake clock before each poll. */
export async function waitUntil(getResult, { stepMs = 0 } = {}) {
  const deadlineMs = getRealTimeMs() + WAIT_TIMEOUT_MS;
  for (;;) {
    const result = getResult();
    if (result) return result;
    if (getRealTimeMs() > deadlineMs) throw new Error(`Condition is still false: ${getResult}`);
    if (stepMs > 0) vi.advanceTimersByTime(stepMs);
    await yieldToSockets();
  }
}

/** Advances the fake clock in steps, and lets the sockets deliver between them. */
export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    vi.advanceTimersByTime(Math.min(TIME_STEP_MS, durationMs - elapsedMs));
    await yieldToSockets();
  }
}

import { FrameScheduler } from './FrameScheduler';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const advanceTime = (durationMs) => vi.advanceTimersByTimeAsync(durationMs);

/** Encoding takes no time. `state` decides its results. */
function createScheduler() {
  const state = {
    isCongested: false,
    isPictureDifferent: true,
    isSharp: true,
    hasPendingOutput: false,
  };
  const frames = [];
  const startTimeMs = performance.now();
  const scheduler = new FrameScheduler({
    fps: 50,
    isCongested: () => state.isCongested,
    async produceFrame({ hasChange, isKeyframe, isRequired }) {
      const isChanged = hasChange && state.isPictureDifferent;
      if (!isChanged && !isRequired) return null;
      frames.push({ timeMs: performance.now() - startTimeMs, isChanged, isKeyframe });
      return { isChanged, isSharp: state.isSharp, hasPendingOutput: state.hasPendingOutput };
    },
  });
  return { scheduler, state, frames, getTimes: () => frames.map(({ timeMs }) => timeMs) };
}

/** Returns at 600 ms. The last frame was at 500 ms, and `frames` is empty. */
async function createRunningScheduler() {
  const setup = createScheduler();
  setup.scheduler.notifyChange();
  setup.scheduler.requestKeyframe();
  await advanceTime(600);
  setup.frames.length = 0;
  return setup;
}

async function notifyChanges(scheduler, intervalsMs) {
  for (const intervalMs of intervalsMs) {
    scheduler.notifyChange();
    await advanceTime(intervalMs);
  }
}

test('nothing is encoded before the first keyframe request', async () => {
  const { scheduler, frames } = createScheduler();
  await notifyChanges(scheduler, [2_000]);
  expect(frames).toEqual([]);
});

test('the first keyframe waits for the first picture', async () => {
  const { scheduler, frames } = createScheduler();
  scheduler.requestKeyframe();
  await advanceTime(100);
  await notifyChanges(scheduler, [0]);
  expect(frames).toEqual([{ timeMs: 100, isChanged: true, isKeyframe: true }]);
});

test('changes at the frame rate, with jitter, are each encoded at once', async () => {
  const { scheduler, getTimes } = await createRunningScheduler();
  await notifyChanges(scheduler, [14, 26, 17, 23, 0]);
  expect(getTimes()).toEqual([600, 614, 640, 657, 680]);
});

test('faster changes are limited to the frame rate', async () => {
  const { scheduler, frames } = await createRunningScheduler();
  await notifyChanges(scheduler, Array(250).fill(4));
  // One frame at each end of the second, and one of credit.
  expect(frames).toHaveLength(52);
});

test('a change that leaves the picture the same is not encoded', async () => {
  const { scheduler, state, frames } = await createRunningScheduler();
  state.isPictureDifferent = false;
  await notifyChanges(scheduler, [20, 20, 20]);
  expect(frames).toEqual([]);
});

test('a still screen is encoded every 500 ms', async () => {
  const { getTimes } = await createRunningScheduler();
  await advanceTime(1_500);
  expect(getTimes()).toEqual([1_000, 1_500, 2_000]);
});

test('a change is followed by frames until the picture is sharp', async () => {
  const { scheduler, state, getTimes } = await createRunningScheduler();
  state.isSharp = false;
  await notifyChanges(scheduler, [90]);
  state.isSharp = true;
  await advanceTime(300);
  expect(getTimes()).toEqual([600, 660, 680, 700]);
});

test('refinement that never converges ends', async () => {
  const { scheduler, state, frames } = await createRunningScheduler();
  state.isSharp = false;
  await notifyChanges(scheduler, [2_000]);
  frames.length = 0;
  await advanceTime(1_000);
  expect(frames).toHaveLength(2);
});

test('a frame that the encoder holds is pushed out by another, even under congestion', async () => {
  const { scheduler, state, getTimes } = await createRunningScheduler();
  state.hasPendingOutput = true;
  await notifyChanges(scheduler, [10]);
  Object.assign(state, { hasPendingOutput: false, isCongested: true });
  await advanceTime(100);
  expect(getTimes()).toEqual([600, 620]);
});

test('changes during congestion become one frame when it ends', async () => {
  const { scheduler, state, frames } = await createRunningScheduler();
  state.isCongested = true;
  await notifyChanges(scheduler, [20, 20, 20]);
  state.isCongested = false;
  scheduler.scheduleFrame();
  await advanceTime(30);
  expect(frames).toEqual([{ timeMs: 660, isChanged: true, isKeyframe: false }]);
});

test('lasting congestion lets one frame through every 500 ms', async () => {
  const { scheduler, state, getTimes } = await createRunningScheduler();
  state.isCongested = true;
  await notifyChanges(scheduler, Array(50).fill(20));
  expect(getTimes()).toEqual([1_000, 1_500]);
});

test('a keyframe bypasses congestion', async () => {
  const { scheduler, state, frames } = await createRunningScheduler();
  state.isCongested = true;
  scheduler.requestKeyframe();
  await advanceTime(0);
  expect(frames).toEqual([{ timeMs: 600, isChanged: false, isKeyframe: true }]);
});

test('keyframes are at least 500 ms apart', async () => {
  const { scheduler, frames } = await createRunningScheduler();
  for (let index = 0; index < 11; index++) {
    scheduler.requestKeyframe();
    await advanceTime(100);
  }
  const keyframes = frames.filter(({ isKeyframe }) => isKeyframe);
  expect(keyframes.map(({ timeMs }) => timeMs)).toEqual([600, 1_100, 1_600]);
});

test('stop leaves no timer', async () => {
  const { scheduler } = await createRunningScheduler();
  await scheduler.stop();
  scheduler.notifyChange();
  expect(vi.getTimerCount()).toBe(0);
});

import koffi from 'koffi';

import { disablePowerThrottling, withFineTimerResolution } from './scheduling';
import { createFakeWindows } from './testing/createFakeWindows';

test('turns off throttling of speed and of timer resolution, in separate calls', () => {
  const calls = [];
  const { win32 } = createFakeWindows(undefined, {
    SetProcessInformation: (process, informationClass, state, size) =>
      calls.push([process, informationClass, [...koffi.decode(state, 'uint32', 3)], size]),
  });

  disablePowerThrottling(win32);

  const currentProcess = BigInt.asUintN(64, -1n);
  expect(calls).toEqual([
    [currentProcess, 4, [1, 0x1, 0], 12],
    [currentProcess, 4, [1, 0x4, 0], 12],
  ]);
});

test('holds a 1 ms timer resolution while a source is open', () => {
  const { win32, implementations } = createFakeWindows();

  withFineTimerResolution(win32, {});

  expect(implementations.timeBeginPeriod).toHaveBeenCalledExactlyOnceWith(1);
  expect(implementations.timeEndPeriod).not.toHaveBeenCalled();
});

test('releases the timer resolution together with the source', async () => {
  const { win32, implementations } = createFakeWindows();
  const source = { close: vi.fn() };

  await withFineTimerResolution(win32, source).close();

  expect(implementations.timeEndPeriod).toHaveBeenCalledExactlyOnceWith(1);
  expect(source.close).toHaveBeenCalledOnce();
});

import koffi from 'koffi';

import type { FrameSource } from '../ffmpeg/FfmpegCapture';
import type { Win32 } from './win32';

const PROCESS_POWER_THROTTLING = 4;
const PROCESS_POWER_THROTTLING_CURRENT_VERSION = 1;
const PROCESS_POWER_THROTTLING_EXECUTION_SPEED = 0x1;
const PROCESS_POWER_THROTTLING_IGNORE_TIMER_RESOLUTION = 0x4;

/** By default a timer fires on a 15.6 ms tick, which is too coarse to pace frames and packets. */
const TIMER_RESOLUTION_MS = 1;

/** Windows 11 may otherwise slow a process in the background, and ignore its timer resolution. */
export function disablePowerThrottling(win32: Win32): void {
  // One call each, because Windows 10 rejects a mask that contains the second.
  for (const mechanism of [
    PROCESS_POWER_THROTTLING_EXECUTION_SPEED,
    PROCESS_POWER_THROTTLING_IGNORE_TIMER_RESOLUTION,
  ]) {
    win32.SetProcessInformation(
      win32.GetCurrentProcess(),
      PROCESS_POWER_THROTTLING,
      { Version: PROCESS_POWER_THROTTLING_CURRENT_VERSION, ControlMask: mechanism, StateMask: 0 },
      koffi.sizeof('PROCESS_POWER_THROTTLING_STATE'),
    );
  }
}

/** Raises the process's timer resolution until the returned source closes, since it costs power. */
export function withFineTimerResolution(win32: Win32, source: FrameSource): FrameSource {
  win32.timeBeginPeriod(TIMER_RESOLUTION_MS);
  return {
    receiveFrame: (frame) => source.receiveFrame(frame),
    close() {
      win32.timeEndPeriod(TIMER_RESOLUTION_MS);
      return source.close();
    },
  };
}

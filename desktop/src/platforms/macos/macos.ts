import koffi from 'koffi';

import type { LibraryLoader } from '../ffi';
import { Dispatch } from './Dispatch';
import { type Frameworks, loadFrameworks } from './frameworks';
import { ObjectiveC } from './ObjectiveC';

const NS_APPLICATION_ACTIVATION_POLICY_PROHIBITED = 2;
const NS_ACTIVITY_USER_INITIATED_ALLOWING_IDLE_SYSTEM_SLEEP = 0x00ef_ffff;
const NS_EVENT_MASK_ANY = 0xffff_ffff_ffff_ffffn;

/** Everything that Outboard calls on macOS. */
export interface Macos {
  frameworks: Frameworks;
  objc: ObjectiveC;
  dispatch: Dispatch;
}

/** Connects the process to the window server, without a Dock icon and exempt from App Nap. */
export function loadMacos(loadLibrary: LibraryLoader = koffi.load): Macos {
  const frameworks = loadFrameworks(loadLibrary);
  const objc = new ObjectiveC(loadLibrary);
  objc.runInPool(() => {
    const application = objc.sendMessage('NSApplication', 'sharedApplication');
    objc.sendMessage(
      application,
      'setActivationPolicy:',
      NS_APPLICATION_ACTIVATION_POLICY_PROHIBITED,
    );
    const activity = objc.sendMessage(
      objc.sendMessage('NSProcessInfo', 'processInfo'),
      'beginActivityWithOptions:reason:',
      NS_ACTIVITY_USER_INITIATED_ALLOWING_IDLE_SYSTEM_SLEEP,
      objc.createString('Streaming a display'),
    );
    objc.sendMessage(activity, 'retain');
  });
  return { frameworks, objc, dispatch: new Dispatch(loadLibrary) };
}

/**
 * Node does not run AppKit's event loop, and until that runs the process sees the displays and the
 * keyboard layout as they were before a change. Does not wait for events.
 */
export function processEvents({ frameworks, objc }: Macos): void {
  objc.runInPool(() => {
    const application = objc.sendMessage('NSApplication', 'sharedApplication');
    for (;;) {
      const event = objc.sendMessage(
        application,
        'nextEventMatchingMask:untilDate:inMode:dequeue:',
        NS_EVENT_MASK_ANY,
        objc.sendMessage('NSDate', 'distantPast'),
        frameworks.kCFRunLoopDefaultMode,
        true,
      );
      if (!event) return;
      objc.sendMessage(application, 'sendEvent:', event);
    }
  });
}

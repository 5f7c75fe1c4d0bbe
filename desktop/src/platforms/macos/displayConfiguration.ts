import { isDeepStrictEqual } from 'node:util';

import type { Pointer } from '../ffi';
import { describeMode, type DisplayMode, getCurrentMode, listDisplayIds } from './displays';
import type { Frameworks } from './frameworks';
import type { Macos } from './macos';

const NULL_DISPLAY = 0;
const CONFIGURE_FOR_SESSION = 1;
const CONFIGURE_PERMANENTLY = 2;

/** Ends any mirroring to or from display `id`. */
export function leaveMirrorSet({ frameworks }: Macos, id: number): void {
  const mirroringIds = listDisplayIds(frameworks.CGGetOnlineDisplayList).filter((onlineId) => {
    const mirroredId = frameworks.CGDisplayMirrorsDisplay(onlineId);
    return onlineId === id ? mirroredId !== NULL_DISPLAY : mirroredId === id;
  });
  if (mirroringIds.length === 0) return;
  // macOS rejects this change of a virtual display as a permanent one.
  configureDisplays(frameworks, CONFIGURE_FOR_SESSION, (configuration) => {
    for (const mirroringId of mirroringIds) {
      frameworks.CGConfigureDisplayMirrorOfDisplay(configuration, mirroringId, NULL_DISPLAY);
    }
  });
}

export function hasMode({ frameworks }: Macos, id: number, mode: DisplayMode): boolean {
  return isDeepStrictEqual(getCurrentMode(frameworks, id), mode);
}

/** Does nothing while display `id` does not list `mode`. */
export function selectMode({ frameworks, objc }: Macos, id: number, mode: DisplayMode): void {
  objc.runInPool(() => {
    // Without this option, the list has no HiDPI modes.
    const options = objc.createOption(frameworks.kCGDisplayShowDuplicateLowResolutionModes);
    const modes = objc.sendMessage(
      frameworks.CGDisplayCopyAllDisplayModes(id, options),
      'autorelease',
    );
    const match = objc
      .listElements(modes)
      .find((candidate) => isDeepStrictEqual(describeMode(frameworks, candidate), mode));
    if (!match) return;
    configureDisplays(frameworks, CONFIGURE_PERMANENTLY, (configuration) => {
      frameworks.CGConfigureDisplayWithDisplayMode(configuration, id, match, null);
    });
  });
}

/** Callers check the outcome on the display itself, since macOS can also undo a success. */
function configureDisplays(
  frameworks: Frameworks,
  scope: number,
  addChanges: (configuration: Pointer) => void,
): void {
  const configuration: [Pointer] = [null];
  if (frameworks.CGBeginDisplayConfiguration(configuration) !== 0) return;
  addChanges(configuration[0]);
  frameworks.CGCompleteDisplayConfiguration(configuration[0], scope);
}

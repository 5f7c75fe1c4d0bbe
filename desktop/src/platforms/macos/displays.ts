import { alignSize, type Size } from '@outboard/protocol';

import type { Pointer } from '../ffi';
import type { Display } from '../platform';
import type { Frameworks } from './frameworks';
import { type Macos, processEvents } from './macos';

/** More than any Mac drives. */
const MAX_DISPLAY_COUNT = 32;

export interface DisplayMode {
  pixelSize: Size;
  /** Pixels per point: 2 in a HiDPI mode. */
  scale: number;
}

/** A mirror set is listed once, as the display that the others mirror. */
export function listDisplays(macos: Macos): Display[] {
  const { frameworks } = macos;
  processEvents(macos);
  const names = getDisplayNames(macos);
  return listDisplayIds(frameworks.CGGetActiveDisplayList)
    .filter((id) => !frameworks.CGDisplayMirrorsDisplay(id))
    .map((id, index) => {
      const { origin, size } = frameworks.CGDisplayBounds(id);
      const scale = getCurrentMode(frameworks, id)?.scale ?? 1;
      return {
        id: String(id),
        name: names.get(id) || `Display ${index + 1}`,
        isPrimary: id === frameworks.CGMainDisplayID(),
        bounds: { ...origin, ...size },
        pixelSize: alignSize({ width: size.width * scale, height: size.height * scale }),
      };
    });
}

/** Takes CGGetActiveDisplayList or CGGetOnlineDisplayList. */
export function listDisplayIds(getList: Frameworks['CGGetActiveDisplayList']): number[] {
  const ids = new Uint32Array(MAX_DISPLAY_COUNT);
  const count = [0];
  getList(ids.length, ids, count);
  return [...ids.subarray(0, count[0])];
}

export function getCurrentMode(frameworks: Frameworks, id: number): DisplayMode | undefined {
  const mode = frameworks.CGDisplayCopyDisplayMode(id);
  if (!mode) return undefined;
  const description = describeMode(frameworks, mode);
  frameworks.CFRelease(mode);
  return description;
}

export function describeMode(frameworks: Frameworks, mode: Pointer): DisplayMode {
  const width = frameworks.CGDisplayModeGetPixelWidth(mode);
  const height = frameworks.CGDisplayModeGetPixelHeight(mode);
  return { pixelSize: { width, height }, scale: width / frameworks.CGDisplayModeGetWidth(mode) };
}

function getDisplayNames({ objc }: Macos): Map<number, string> {
  return objc.runInPool(() => {
    const idKey = objc.createString('NSScreenNumber');
    const screens = objc.listElements(objc.sendMessage('NSScreen', 'screens'));
    return new Map(
      screens.map((screen) => {
        const description = objc.sendMessage(screen, 'deviceDescription');
        const id = objc.sendMessage(description, 'objectForKey:', idKey);
        const name = objc.sendMessage(screen, 'localizedName');
        return [objc.sendMessage(id, 'unsignedIntValue'), objc.sendMessage(name, 'UTF8String')];
      }),
    );
  });
}

import type { Display } from '../../platform';
import type { Monitor } from './randr';

// Monitor names are the only record of what Outboard changed, so any process can undo it.
const VIRTUAL_PREFIX = 'Outboard-';
/** Follows an output's name, in the monitor that keeps what virtual monitors leave of it. */
const REMAINDER_SUFFIX = '~Outboard';
const FINGERPRINT_PREFIX_LENGTH = 8;

export function getVirtualMonitorName(fingerprint: string): string {
  return VIRTUAL_PREFIX + fingerprint.slice(0, FINGERPRINT_PREFIX_LENGTH);
}

export function getRemainderMonitorName(automaticMonitor: Monitor): string {
  return automaticMonitor.name + REMAINDER_SUFFIX;
}

export function isVirtualMonitor(monitor: Monitor): boolean {
  return monitor.name.startsWith(VIRTUAL_PREFIX);
}

export function isRemainderMonitor(monitor: Monitor): boolean {
  return monitor.name.endsWith(REMAINDER_SUFFIX);
}

/** Exactly one display is primary, although X11 allows none. */
export function convertToDisplays(allMonitors: Monitor[]): Display[] {
  // A monitor whose outputs are all disabled has no area.
  const monitors = allMonitors.filter(({ bounds }) => bounds.width > 0 && bounds.height > 0);
  const primaryMonitor =
    monitors.find((monitor) => monitor.isPrimary) ??
    monitors.find((monitor) => !isVirtualMonitor(monitor)) ??
    monitors[0];
  return monitors.map((monitor) => {
    // A display keeps its id while part of it is lent to virtual monitors.
    const name = monitor.name.replace(REMAINDER_SUFFIX, '');
    const { bounds } = monitor;
    const pixelSize = { width: bounds.width, height: bounds.height };
    return { id: name, name, isPrimary: monitor === primaryMonitor, bounds, pixelSize };
  });
}

// The entry of the HelperProcess that attaches monitors. It detaches them when the companion ends.
import type { Size } from '@outboard/protocol';

import { serveRequests } from '../HelperProcess';
import { VirtualMonitors } from './VirtualMonitors';
import { loadWin32 } from './win32';

/** Each request resolves to the monitor's id. */
export type MonitorRequest =
  | { type: 'attach'; fingerprint: string; size: Size }
  | { type: 'resize'; id: string; size: Size }
  | { type: 'detach'; id: string };

/** A monitor that was released on the lock screen goes within this time of the unlock. */
const DETACH_RETRY_INTERVAL_MS = 2_000;

const monitors = new VirtualMonitors(loadWin32());

function handleRequest(request: MonitorRequest): string {
  switch (request.type) {
    case 'attach':
      return monitors.attachMonitor(request.fingerprint, request.size);
    case 'resize':
      monitors.resizeMonitor(request.id, request.size);
      return request.id;
    case 'detach':
      monitors.detachMonitor(request.id);
      return request.id;
  }
}

function retryDetach(): void {
  try {
    monitors.detachReleasedMonitors();
  } catch (error) {
    // An uncaught error would end the process, and detach the other tablets' monitors.
    console.error(`A virtual monitor was not detached: ${(error as Error).message}`);
  }
}

setInterval(retryDetach, DETACH_RETRY_INTERVAL_MS).unref();
serveRequests(handleRequest, () => monitors.detachAllMonitors());

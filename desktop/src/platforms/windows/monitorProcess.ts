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

serveRequests(handleRequest, () => monitors.detachAllMonitors());

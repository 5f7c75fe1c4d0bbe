// The entry of the HelperProcess that holds one virtual display. Its exit removes the display.
import { serveRequests } from '../HelperProcess';
import type { DisplayRequest } from './cgVirtualDisplay';
import { HeldDisplay } from './HeldDisplay';
import { loadMacos } from './macos';

let display: HeldDisplay | undefined;

// The first request creates the display, and later ones resize it.
serveRequests(async (request: DisplayRequest) => {
  display ??= new HeldDisplay(loadMacos(), request);
  await display.setSize(request.size);
  return String(display.id);
});

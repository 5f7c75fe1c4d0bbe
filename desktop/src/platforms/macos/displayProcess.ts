// The entry of the HelperProcess that holds one virtual display. Its exit removes the display.
import { serveRequests } from '../HelperProcess';
import type { VirtualDisplayOptions } from '../platform';
import { HeldDisplay } from './HeldDisplay';
import { loadMacos } from './macos';

let display: HeldDisplay | undefined;

// The first request creates the display, and later ones resize it.
serveRequests(async (options: VirtualDisplayOptions) => {
  display ??= new HeldDisplay(loadMacos(), options);
  await display.setSize(options.size);
  return String(display.id);
});

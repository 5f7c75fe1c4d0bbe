// The entry point of the process that `startCleanupWatchdog` runs after the companion has died.

import { X11Connection } from '../xlib/X11Connection';
import { XlibRandr } from '../xlib/XlibRandr';
import { VirtualMonitors } from './VirtualMonitors';

const connection = new X11Connection(process.argv[2]!);
new VirtualMonitors(new XlibRandr(connection)).removeUnclaimed();
connection.close();

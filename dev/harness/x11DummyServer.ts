import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Size } from '@outboard/protocol';

import { spawnX11Server, type X11Server } from './x11Server';

/** Starts Xorg with its dummy driver which, like a graphics card, has spare outputs. */
export async function startDummyXorgServer({ width, height }: Size): Promise<X11Server> {
  const directory = await mkdtemp(join(tmpdir(), 'outboard-xorg-'));
  const configPath = join(directory, 'xorg.conf');
  await writeFile(
    configPath,
    `Section "ServerFlags"
       Option "AutoAddDevices" "false"
       Option "AutoAddGPU" "false"
     EndSection
     Section "Device"
       Identifier "card"
       Driver "dummy"
       VideoRam 256000
     EndSection
     Section "Screen"
       Identifier "screen"
       Device "card"
       DefaultDepth 24
     EndSection
    `,
  );
  const args = ['-config', configPath, '-logfile', join(directory, 'xorg.log')];
  // Debian's /usr/bin/Xorg may be a wrapper that admits only console users.
  const server = await spawnX11Server('/usr/lib/xorg/Xorg', args);
  await server.runClient('xrandr', '--output', 'DUMMY0', '--mode', `${width}x${height}`);
  return {
    ...server,
    async stop() {
      await server.stop();
      await rm(directory, { recursive: true });
    },
  };
}

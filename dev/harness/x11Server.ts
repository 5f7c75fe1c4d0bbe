import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import type { Size } from '@outboard/protocol';

import { waitUntil } from './waitUntil';

/** Bounds clients that wait for a condition, such as `xdotool --sync`. */
const CLIENT_TIMEOUT_MS = 45_000;

export interface X11ServerOptions {
  size: Size;
  /** Starts Openbox. */
  hasWindowManager?: boolean;
}

export interface X11Server {
  /** The value for `DISPLAY`, such as ":3". */
  displayName: string;
  process: ChildProcess;
  /** `process.env` for a child process that is to use this server. */
  environment: NodeJS.ProcessEnv;
  /** Runs an X11 client to completion and returns its standard output. */
  runClient(command: string, ...args: string[]): Promise<string>;
  /** Starts an X11 client that `stop` terminates. */
  spawnClient(command: string, ...args: string[]): ChildProcess;
  stop(): Promise<void>;
}

/** Starts an Xvfb on a free display number. */
export async function startX11Server(options: X11ServerOptions): Promise<X11Server> {
  const { width, height } = options.size;
  const server = await spawnX11Server('Xvfb', ['-screen', '0', `${width}x${height}x24`]);
  if (options.hasWindowManager) await startWindowManager(server);
  return server;
}

/** Starts the X server `command` on a free display number. */
export async function spawnX11Server(command: string, args: string[]): Promise<X11Server> {
  // Without -noreset, the server discards all its state whenever its last client disconnects.
  const server = spawn(command, [...args, '-displayfd', '1', '-nolisten', 'tcp', '-noreset'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const displayNumber = await new Promise<number>((resolve, reject) => {
    server.stdout.once('data', (line: Buffer) => resolve(Number(line.toString())));
    server.once('error', reject);
    server.once('exit', (code) => reject(new Error(`${command} exited with code ${code}`)));
  });
  const displayName = `:${displayNumber}`;
  const environment = {
    ...process.env,
    DISPLAY: displayName,
    WAYLAND_DISPLAY: undefined,
    XDG_SESSION_TYPE: 'x11',
    LC_ALL: 'C.UTF-8',
  };
  const clients: ChildProcess[] = [];

  return {
    displayName,
    process: server,
    environment,
    async runClient(client, ...clientArgs) {
      const { stdout } = await promisify(execFile)(client, clientArgs, {
        env: environment,
        timeout: CLIENT_TIMEOUT_MS,
      });
      return stdout;
    },
    spawnClient(client, ...clientArgs) {
      const child = spawn(client, clientArgs, {
        env: environment,
        stdio: ['ignore', 'pipe', 'ignore'],
      });
      clients.push(child);
      return child;
    },
    async stop() {
      await Promise.all(clients.map(terminateProcess));
      await terminateProcess(server);
    },
  };
}

export async function startWindowManager(server: X11Server): Promise<void> {
  server.spawnClient('openbox', '--sm-disable');
  await waitUntil(
    async () => (await server.runClient('xprop', '-root')).includes('_NET_CLIENT_LIST('),
    () => 'expected Openbox to manage the root window',
  );
}

export async function terminateProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill();
  await once(child, 'exit');
}

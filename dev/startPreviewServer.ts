import { spawn } from 'node:child_process';
import { join } from 'node:path';

import { listenTcp } from '../desktop/src/network/tcp';
import { waitUntil } from './harness/waitUntil';

/** Expo's default. The preview's stored identity belongs to its origin, so a fixed port keeps it. */
const PREFERRED_PORT = 8081;
const START_TIMEOUT_MS = 180_000;

export async function findPreviewPort(): Promise<number> {
  const listenOnPort = (port: number): ReturnType<typeof listenTcp> =>
    listenTcp('localhost', port, (stream) => stream.close());
  const listener = await listenOnPort(PREFERRED_PORT).catch(() => listenOnPort(0));
  listener.close();
  return listener.port;
}

/** Starts Metro for the dev project, and resolves once it answers. It stops when this process exits. */
export async function startPreviewServer(port: number, relayUrl: string): Promise<void> {
  const args = [
    require.resolve('expo/bin/cli'),
    'start',
    'dev',
    '--web',
    '--localhost',
    '--port',
    String(port),
  ];
  const metro = spawn(process.execPath, args, {
    // From inside dev/, Tailwind finds no classes.
    cwd: join(__dirname, '..'),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'development',
      BROWSER: 'none',
      // Without this, Expo advertises the server over mDNS even with --localhost.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_RELAY_URL: relayUrl,
    },
  });
  process.once('exit', () => metro.kill());

  async function isAnswering(): Promise<boolean> {
    if (metro.exitCode !== null) throw new Error(`Metro exited with code ${metro.exitCode}`);
    return fetch(`http://localhost:${port}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  }
  await waitUntil(isAnswering, () => `Metro does not answer on port ${port}`, START_TIMEOUT_MS);
}

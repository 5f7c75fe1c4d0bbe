import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const EXPO_CLI_PATH = path.join(REPOSITORY_DIRECTORY, 'node_modules/expo/bin/cli');

export interface PreviewServer {
  /** The origin, on loopback. */
  url: string;
  /** Stops the server and deletes the export. */
  close(): Promise<void>;
}

/** Exports the browser preview to a temporary directory, and serves it on a free port. */
export async function servePreviewExport(): Promise<PreviewServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'outboard-preview-'));
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--output-dir', outputDirectory, '--platform', 'web', 'dev'],
    {
      cwd: REPOSITORY_DIRECTORY,
      // A test runner's NODE_ENV would turn NativeWind off.
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

  const app = new Hono()
    .use(serveStatic({ root: outputDirectory }))
    // The router handles every other path.
    .use(serveStatic({ root: outputDirectory, path: 'index.html' }));
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { TOKEN_PARAMETER } from './api';
import { type ControlledCompanion, createControlApp } from './createControlApp';

const LOOPBACK_ADDRESS = '127.0.0.1';
const TOKEN_BYTES = 32;
/** Lets the response to `quit` reach the page before its connection is closed. */
const CLOSE_GRACE_PERIOD_MS = 250;

export interface ControlServerOptions {
  companion: ControlledCompanion;
  /** The built page; see buildPage. */
  pageDirectory: string;
}

export interface ControlServer {
  /** Opens the page. It contains the token, so show it only to this computer's user. */
  url: string;
  close(): Promise<void>;
}

/** Serves the control page and its API on a free loopback port. */
export async function startControlServer(options: ControlServerOptions): Promise<ControlServer> {
  const server = createServer();
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const { port } = server.address() as AddressInfo;
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const allowedHosts = [`${LOOPBACK_ADDRESS}:${port}`, `localhost:${port}`];
  const app = createControlApp({ ...options, token, allowedHosts });
  server.on('request', getRequestListener(app.fetch, { overrideGlobalObjects: false }));

  return {
    // A browser sends the fragment to no server, not even in a Referer header.
    url: `http://${LOOPBACK_ADDRESS}:${port}/#${TOKEN_PARAMETER}=${token}`,
    async close() {
      const timer = setTimeout(() => server.closeAllConnections(), CLOSE_GRACE_PERIOD_MS);
      await new Promise((resolve) => server.close(resolve));
      clearTimeout(timer);
    },
  };
}

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { secureHeaders } from 'hono/secure-headers';
import { type SSEStreamingApi, streamSSE } from 'hono/streaming';
import { timingSafeEqual } from 'hono/utils/buffer';

import type { Companion } from '../companion/startCompanion';
import {
  COMMAND_PATH,
  type CommandResult,
  commandSchema,
  STATE_PATH,
  TOKEN_PARAMETER,
} from './api';

export const MAX_COMMAND_BYTES = 4_096;

export type ControlledCompanion = Pick<Companion, 'getState' | 'subscribe' | 'executeCommand'>;

export interface ControlAppOptions {
  companion: ControlledCompanion;
  pageDirectory: string;
  token: string;
  /** The values of the Host header that name this server. */
  allowedHosts: string[];
}

const INVALID_COMMAND: CommandResult = { error: 'invalid-command' };

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  imgSrc: ["'self'", 'data:'],
  fontSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Changes made during a write merge into the next, so a slow reader queues nothing. */
async function pushState(companion: ControlledCompanion, stream: SSEStreamingApi): Promise<void> {
  let resume: (() => void) | undefined;
  const unsubscribe = companion.subscribe(() => resume?.());
  stream.onAbort(() => resume?.());
  let sentData = '';
  while (!stream.aborted) {
    const changed = new Promise<void>((resolve) => (resume = resolve));
    const data = JSON.stringify(companion.getState());
    if (data !== sentData) await stream.writeSSE({ data });
    sentData = data;
    await changed;
  }
  unsubscribe();
}

/**
 * The Host check stops DNS rebinding, the Origin check stops other web pages, and the token stops
 * the computer's other users. The page's own files hold no secret, and need no token.
 */
export function createControlApp(options: ControlAppOptions): Hono {
  const { companion, pageDirectory, token, allowedHosts } = options;

  return new Hono()
    .use(secureHeaders({ contentSecurityPolicy: CONTENT_SECURITY_POLICY, xFrameOptions: 'DENY' }))
    .use(async (context, next) => {
      const { host = '', origin = `http://${host}` } = context.req.header();
      if (!allowedHosts.includes(host) || origin !== `http://${host}`) {
        return context.text('Host or Origin is not this server', 403);
      }
      context.header('Cache-Control', 'no-store');
      return next();
    })
    .use('/api/*', async (context, next) => {
      const isAuthorized = await timingSafeEqual(token, context.req.query(TOKEN_PARAMETER) ?? '');
      return isAuthorized ? next() : context.text('Token is missing or wrong', 401);
    })
    .get(STATE_PATH, (context) => streamSSE(context, (stream) => pushState(companion, stream)))
    .post(
      COMMAND_PATH,
      bodyLimit({
        maxSize: MAX_COMMAND_BYTES,
        onError: (context) => context.json(INVALID_COMMAND, 413),
      }),
      async (context) => {
        const command = commandSchema.safeParse(await context.req.json().catch(() => null));
        if (!command.success) return context.json(INVALID_COMMAND, 400);
        return context.json(await companion.executeCommand(command.data));
      },
    )
    .get('*', serveStatic({ root: pageDirectory }));
}

import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { createTemporaryDirectory } from '../testing/fixtures';
import { waitUntil } from '../testing/time';
import { COMMAND_PATH, STATE_PATH } from './api';
import { MAX_COMMAND_BYTES } from './createControlApp';
import { startControlServer } from './startControlServer';

const QUIT = JSON.stringify({ type: 'quit' });

async function startServer() {
  const directory = await createTemporaryDirectory();
  const pageDirectory = join(directory, 'page');
  await mkdir(pageDirectory);
  await writeFile(join(pageDirectory, 'index.html'), '<title>Outboard</title>');
  await writeFile(join(directory, 'secret.txt'), 'secret');

  const companion = {
    state: { revision: 0 },
    listeners: new Set(),
    getState: () => companion.state,
    subscribe(listener) {
      companion.listeners.add(listener);
      return () => companion.listeners.delete(listener);
    },
    executeCommand: vi.fn(async () => ({ error: null })),
  };
  const server = await startControlServer({ companion, pageDirectory });
  onTestFinished(() => server.close());
  const url = new URL(server.url);
  const query = `?${url.hash.slice(1)}`;

  /** Uses node:http, because fetch allows neither another Host nor an unnormalised path. */
  async function sendRequest(path, { body, headers } = {}) {
    const method = body === undefined ? 'GET' : 'POST';
    const options = { host: url.hostname, port: url.port, path, method, headers, agent: false };
    const [response] = await once(request(options).end(body), 'response');
    onTestFinished(() => void response.destroy());
    return response.on('error', () => undefined);
  }
  const postCommand = (body, headers) => sendRequest(COMMAND_PATH + query, { body, headers });
  return { companion, server, url, query, sendRequest, postCommand };
}

describe('the page', () => {
  it('is served on loopback, with the token only in the fragment', async () => {
    const { server, sendRequest } = await startServer();

    expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/#token=[\w-]{43}$/);
    expect(await readText(await sendRequest('/'))).toBe('<title>Outboard</title>');
  });

  it('can be neither framed nor made to load from elsewhere', async () => {
    const { headers } = await (await startServer()).sendRequest('/');

    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
  });

  it.each(['/../secret.txt', '/%2e%2e/secret.txt', '/..%2fsecret.txt'])(
    'does not serve %s',
    async (path) => {
      const { sendRequest } = await startServer();

      expect((await sendRequest(path)).statusCode).toBeOneOf([400, 404]);
    },
  );
});

describe('commands', () => {
  it('reach the companion from the page', async () => {
    const { companion, url, postCommand } = await startServer();

    const response = await postCommand(QUIT, { origin: url.origin });

    expect(JSON.parse(await readText(response))).toEqual({ error: null });
    expect(companion.executeCommand).toHaveBeenCalledWith({ type: 'quit' });
  });

  it.each([
    ['another Origin', QUIT, { origin: 'https://example.com' }, 403],
    ['the Origin of another local port', QUIT, { origin: 'http://127.0.0.1:1' }, 403],
    ['an opaque Origin', QUIT, { origin: 'null' }, 403],
    ['another Host', QUIT, { host: 'rebound.example.com' }, 403],
    ['text that is not JSON', 'quit', {}, 400],
    ['an unknown type', '{"type": "reboot"}', {}, 400],
    ['an oversized body', QUIT + ' '.repeat(MAX_COMMAND_BYTES), {}, 413],
  ])('are refused with %s', async (_name, body, headers, expectedStatus) => {
    const { companion, postCommand } = await startServer();

    expect((await postCommand(body, headers)).statusCode).toBe(expectedStatus);
    expect(companion.executeCommand).not.toHaveBeenCalled();
  });
});

describe.each([
  [STATE_PATH, undefined],
  [COMMAND_PATH, QUIT],
])('%s', (path, body) => {
  it('is refused without a token', async () => {
    expect((await (await startServer()).sendRequest(path, { body })).statusCode).toBe(401);
  });

  it('is refused with the token of another launch', async () => {
    const [first, second] = [await startServer(), await startServer()];

    expect((await second.sendRequest(path + first.query, { body })).statusCode).toBe(401);
  });
});

describe('the state stream', () => {
  async function openStateStream() {
    const setup = await startServer();
    const response = await setup.sendRequest(STATE_PATH + setup.query);
    const received = { text: '' };
    response.on('data', (chunk) => (received.text += chunk));
    await waitUntil(() => received.text);
    return { ...setup, response, received };
  }

  it('sends the state at once, and the latest one after a burst of changes', async () => {
    const { companion, received } = await openStateStream();

    for (let revision = 1; revision <= 100; revision++) {
      companion.state = { revision };
      companion.listeners.forEach((listener) => listener());
    }

    await waitUntil(() => received.text.includes('100'));
    expect(received.text).toBe('data: {"revision":0}\n\ndata: {"revision":100}\n\n');
  });

  it('unsubscribes when the page closes', async () => {
    const { companion, response } = await openStateStream();
    expect(companion.listeners.size).toBe(1);

    response.destroy();

    await waitUntil(() => companion.listeners.size === 0);
  });

  it('ends when the server closes', async () => {
    const { server, response } = await openStateStream();

    await server.close();

    expect(await waitUntil(() => response.closed)).toBe(true);
  });
});

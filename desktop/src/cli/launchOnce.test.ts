import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import open from 'open';
import { onTestFinished } from 'vitest';

import { COMMAND_PATH } from '../control/api';
import { X264 } from '../media/encoderCandidates';
import { FakeMdns } from '../testing/FakeMdns';
import { FakePlatform } from '../testing/FakePlatform';
import { createTemporaryDirectory, createTerminal, startTablet } from '../testing/fixtures';
import { waitUntil } from '../testing/time';
import { launchOnce } from './launchOnce';
import { runCompanion } from './runCompanion';

vi.mock('open', () => ({ default: vi.fn(async () => undefined) }));
beforeEach(() => void open.mockClear());

async function launchCompanion(dataDirectory, { shouldOpenPage = true, beforeRun } = {}) {
  const terminal = createTerminal();
  const options = {
    platform: new FakePlatform(),
    mdns: new FakeMdns(),
    encoders: [X264],
    dataDirectory,
    pageDirectory: dataDirectory,
    listenHost: '127.0.0.1',
    controlPort: 0,
  };
  async function run(onListening) {
    await beforeRun?.();
    await runCompanion({ ...options, onListening }, terminal);
  }
  const exited = launchOnce({ dataDirectory, shouldOpenPage, run }, terminal);
  onTestFinished(() => {
    terminal.requestExit?.();
    return exited;
  });

  const url = (await waitUntil(() => terminal.lines[0])).split(' ').at(-1);
  const postCommand = (command) =>
    fetch(url.replace('/#', `${COMMAND_PATH}?`), { method: 'POST', body: JSON.stringify(command) });
  return { terminal, url, exited, postCommand };
}

it('opens the page through a file, so that no command line holds the token', async () => {
  const dataDirectory = await createTemporaryDirectory();

  const { url } = await launchCompanion(dataDirectory);

  const path = join(dataDirectory, 'open-page.html');
  expect(open.mock.calls).toEqual([[path]]);
  expect(await readFile(path, 'utf8')).toContain(url);
});

it.skipIf(process.platform === 'win32').each(['open-page.html', 'running-instance.json'])(
  'lets only its user read %s',
  async (name) => {
    const dataDirectory = await createTemporaryDirectory();

    await launchCompanion(dataDirectory);

    expect((await stat(join(dataDirectory, name))).mode & 0o777).toBe(0o600);
  },
);

it('opens the running companion on a second launch', async () => {
  const dataDirectory = await createTemporaryDirectory();
  const first = await launchCompanion(dataDirectory, { shouldOpenPage: false });

  const second = await launchCompanion(dataDirectory);
  await second.exited;

  expect(second.terminal.lines).toEqual([`Outboard is already running: ${first.url}`]);
  expect(open).toHaveBeenCalledOnce();
});

it('waits for a companion that is still starting', async () => {
  const dataDirectory = await createTemporaryDirectory();
  let secondLaunch;

  const first = await launchCompanion(dataDirectory, {
    beforeRun: () => void (secondLaunch = launchCompanion(dataDirectory)),
  });

  expect((await secondLaunch).terminal.lines).toEqual([
    `Outboard is already running: ${first.url}`,
  ]);
});

it('starts anew when the recorded companion no longer accepts its token', async () => {
  const other = await launchCompanion(await createTemporaryDirectory());
  const dataDirectory = await createTemporaryDirectory();
  const staleInstance = { processId: process.pid, url: `${other.url}stale` };
  await writeFile(join(dataDirectory, 'running-instance.json'), JSON.stringify(staleInstance));

  const { terminal } = await launchCompanion(dataDirectory);

  expect(terminal.lines[0]).toContain('Outboard is running');
});

it('answers Quit, exits, and removes the files that hold the token', async () => {
  const dataDirectory = await createTemporaryDirectory();
  const { exited, postCommand } = await launchCompanion(dataDirectory);

  expect(await (await postCommand({ type: 'quit' })).json()).toEqual({ error: null });
  await exited;

  expect(await readdir(dataDirectory)).toEqual(['identity.json']);
});

it('logs a hostile name as text', async () => {
  const tablet = await startTablet({ name: 'iPad\n\u001b]0;title\u0007' });
  const { terminal, postCommand } = await launchCompanion(await createTemporaryDirectory());

  await postCommand({ type: 'connectAddress', address: tablet.address, mode: 'mirror' });

  await waitUntil(() => terminal.hasPrinted('Pairing code for iPad]0;title: '));
  expect(terminal.lines.join('')).not.toMatch(/\p{Cc}/u);
});

import { fork } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { HelperProcess } from './HelperProcess';

let markerPath;

beforeAll(() => {
  // Children inherit this, as they do under `tsx`.
  process.execArgv = ['--import', 'tsx'];
});

beforeEach(() => {
  const directory = mkdtempSync(join(tmpdir(), 'outboard-helper-'));
  markerPath = join(directory, 'cleaned-up');
  return () => rmSync(directory, { recursive: true });
});

function startHelper() {
  const helper = new HelperProcess(new URL('./testing/echoHelper.ts', import.meta.url));
  onTestFinished(() => helper.close());
  return helper;
}

test('matches concurrent requests with their replies', async () => {
  const helper = startHelper();
  const requests = [{ index: 1 }, { index: 2 }];

  const results = await Promise.all(requests.map((request) => helper.sendRequest(request)));

  expect(results).toEqual(requests);
});

test('passes a PlatformError on with its problem', async () => {
  const request = startHelper().sendRequest({ problem: 'display-driver-missing' });

  await expect(request).rejects.toMatchObject({ problem: 'display-driver-missing' });
});

test('rejects a request when the child exits', async () => {
  await expect(startHelper().sendRequest({ exit: true })).rejects.toThrow('exited');
});

test('has cleaned up when close resolves', async () => {
  const helper = startHelper();
  await helper.sendRequest({ markerPath });

  await helper.close();

  expect(existsSync(markerPath)).toBe(true);
});

test('cleans up when the parent is killed', async () => {
  fork(new URL('./testing/killedParent.ts', import.meta.url), [markerPath]);

  await expect.poll(() => existsSync(markerPath), { timeout: 25_000 }).toBe(true);
});

import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DisplayDriver } from './DisplayDriver';
import { addRequirement, listSizes } from './driverSettings';
import { createDriverMonitor, createFakeWindows, LAPTOP } from './testing/createFakeWindows';

vi.mock('node:child_process', () => ({ execFile: vi.fn((...values) => values.at(-1)(null)) }));

function createDriver(monitors) {
  const directory = mkdtempSync(join(tmpdir(), 'outboard-driver-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return new DisplayDriver(
    createFakeWindows(monitors).win32,
    join(directory, 'driver', 'settings.xml'),
  );
}

test('finds the driver by its hardware id', () => {
  expect(createDriver([LAPTOP, createDriverMonitor(20)]).isInstalled()).toBe(true);
});

test('does not take another adapter for the driver', () => {
  expect(createDriver([LAPTOP]).isInstalled()).toBe(false);
});

test('creates the settings file that a manual installation lacks', async () => {
  const driver = createDriver();
  const sizes = [{ width: 2360, height: 1640 }];

  await driver.applySettings(
    addRequirement(await driver.readSettings(), { sizes, monitorCount: 1 }),
  );

  expect(listSizes(await driver.readSettings())).toEqual(sizes);
});

test('restarts the device through an elevated pnputil', async () => {
  await createDriver().applySettings('');

  expect(execFile.mock.lastCall.slice(0, 2)).toEqual([
    'powershell.exe',
    [
      '-NoProfile',
      '-NonInteractive',
      '-Command',
      expect.stringMatching(/'Root\\MttVDD'.*pnputil.exe.*\/restart-device.*-Verb RunAs/),
    ],
  ]);
});

test("does not pass on PowerShell 7's module path", async () => {
  vi.stubEnv('PSModulePath', 'C:\\Program Files\\PowerShell\\7\\Modules');
  onTestFinished(() => vi.unstubAllEnvs());

  await createDriver().applySettings('');

  expect(execFile.mock.lastCall[2].env.PSModulePath).toBeUndefined();
});

test('says what to do when the user declines the prompt', async () => {
  execFile.mockImplementationOnce((...values) => values.at(-1)(new Error('exit code 1')));

  await expect(createDriver().applySettings('')).rejects.toThrow('approve the Windows prompt');
});

import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { X264 } from '../media/encoderCandidates';
import { PlatformError } from '../platforms/platform';
import { FakePlatform } from '../testing/FakePlatform';
import { createTemporaryDirectory, createTerminal, startTablet } from '../testing/fixtures';
import { installFakeClock, waitUntil } from '../testing/time';
import { runConnect } from './connect';

beforeEach(installFakeClock);
afterEach(() => void vi.useRealTimers());

async function startCommand({ input, ...options } = {}) {
  const tablet = options.tablet ?? (await startTablet());
  const dataDirectory = options.dataDirectory ?? (await createTemporaryDirectory());
  const terminal = createTerminal();
  if (input !== undefined) terminal.input.end(input);
  const exitCode = runConnect(
    {
      platform: new FakePlatform(),
      encoders: [X264],
      address: ` ${tablet.address} `,
      settings: { mode: 'mirror' },
      dataDirectory,
      ...options,
    },
    terminal,
  );
  /** Waits for the stream, then disconnects on the tablet. Resolves to the exit code. */
  async function finishStream() {
    await waitUntil(() => terminal.hasPrinted('Mirroring to'));
    tablet.connection.end('disconnected');
    return exitCode;
  }
  return { tablet, dataDirectory, terminal, exitCode, finishStream };
}

it('prints the code, streams after "y", and exits with 0 on a disconnect', async () => {
  const { tablet, terminal, finishStream } = await startCommand({ input: 'y\n' });

  expect(await finishStream()).toBe(0);
  expect(terminal.lines).toEqual(
    expect.arrayContaining([
      `Pairing code for Studio iPad: ${tablet.connection.handshake.pairingCode}`,
      'Mirroring to Studio iPad: 320×180, H.264 (libx264), TCP',
    ]),
  );
});

it('asks again after an answer that is neither yes nor no', async () => {
  const { terminal, finishStream } = await startCommand({ input: 'maybe\n Yes \r\n' });

  expect(await finishStream()).toBe(0);
  expect(terminal.lines).toContain('Type y or n.');
});

it.each([
  ['"n"', 'n\n'],
  ['the end of the input', ''],
])('declines at %s', async (_name, input) => {
  const { tablet, exitCode } = await startCommand({ input });

  expect(await exitCode).toBe(1);
  expect(await tablet.connection.waitForEnd()).toBe('declined');
});

it('stops reading the input when the tablet declines', async () => {
  const { tablet, terminal, exitCode } = await startCommand();
  await waitUntil(() => terminal.hasPrinted('[y/n]'));

  tablet.connection.end('declined');

  expect(await exitCode).toBe(1);
  expect(terminal.input.isPaused()).toBe(true);
});

it('does not ask for a tablet that it has paired', async () => {
  const { tablet, dataDirectory, ...first } = await startCommand({ input: 'y\n' });
  await first.finishStream();

  const second = await startCommand({ tablet, dataDirectory });

  expect(await second.finishStream()).toBe(0);
  expect(second.terminal.hasPrinted('Pairing code')).toBe(false);
});

it('tells the tablet, and exits with 0, on Ctrl-C', async () => {
  const { tablet, terminal, exitCode } = await startCommand({ input: 'y\n' });
  await waitUntil(() => terminal.hasPrinted('Mirroring to'));

  terminal.requestExit();

  expect(await exitCode).toBe(0);
  expect(await tablet.connection.waitForEnd()).toBe('quit');
});

it('names guest networks and VPNs when the tablet does not answer', async () => {
  const tablet = await startTablet();
  tablet.kill();

  const { terminal, exitCode } = await startCommand({ tablet });

  expect(await exitCode).toBe(1);
  expect(terminal.errorLines).toEqual([expect.stringContaining('Guest networks, VPNs')]);
});

it('says what to do when Extend lacks its driver', async () => {
  const platform = new FakePlatform();
  platform.virtualDisplayError = new PlatformError('display-driver-missing', 'No adapter found');

  const { terminal, exitCode } = await startCommand({
    input: 'y\n',
    platform,
    settings: { mode: 'extend' },
  });

  expect(await exitCode).toBe(1);
  expect(terminal.errorLines).toEqual([
    expect.stringMatching(/Virtual Driver Control.*No adapter found/),
  ]);
});

it('prints a hostile name without its escape sequences, line breaks or overrides', async () => {
  const tablet = await startTablet({ name: '\u001b[2J\u009b<b>iPad\r\n\u202e</b>' });

  const { terminal, finishStream } = await startCommand({ input: 'y\n', tablet });
  await finishStream();

  expect(terminal.lines).toContain('Connected to [2J<b>iPad</b>.');
  expect(terminal.lines.join('')).not.toMatch(/[\p{Cc}\u202e]/u);
});

it('reports a damaged file once, and still streams', async () => {
  const dataDirectory = await createTemporaryDirectory();
  await writeFile(join(dataDirectory, 'trusted-tablets.json'), '[');

  const { terminal, finishStream } = await startCommand({ input: 'y\n', dataDirectory });

  expect(await finishStream()).toBe(0);
  expect(terminal.errorLines).toEqual([expect.stringMatching(/trusted-tablets\.json: .*damaged/)]);
});

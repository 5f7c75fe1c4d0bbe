import { X264 } from '../media/encoderCandidates';
import { LocalNetwork } from '../network/LocalNetwork';
import { PlatformError } from '../platforms/platform';
import { FakeMdns } from '../testing/FakeMdns';
import { FakeNetworkSystem } from '../testing/FakeNetworkSystem';
import { FakePlatform } from '../testing/FakePlatform';
import { createTemporaryDirectory, createTerminal, startTablet } from '../testing/fixtures';
import { installFakeClock, waitUntil } from '../testing/time';
import { runDiagnostics } from './runDiagnostics';

let platform, mdns, networkSystem;

beforeEach(() => {
  installFakeClock();
  [platform, mdns, networkSystem] = [new FakePlatform(), new FakeMdns(), new FakeNetworkSystem()];
});
afterEach(() => void vi.useRealTimers());

async function diagnoseComputer(encoderCandidates = [X264]) {
  const terminal = createTerminal();
  const network = new LocalNetwork(networkSystem);
  const dataDirectory = await createTemporaryDirectory();
  const exitCode = runDiagnostics(
    { platform, mdns, network, encoderCandidates, dataDirectory },
    terminal,
  );
  await waitUntil(() => terminal.hasPrinted('Stored files'), { stepMs: 20 });
  return { exitCode: await exitCode, output: terminal.lines.join('\n') };
}

it('passes on a working computer, and leaves it as it was', async () => {
  mdns.resolve((await startTablet()).getService());

  const { exitCode, output } = await diagnoseComputer();

  expect(exitCode).toBe(0);
  expect(output).toMatch(/ok +Capture of second: 160×120/);
  expect(output).toMatch(/ok +Tablet Studio iPad: answers at 127\.0\.0\.1/);
  expect(platform).toMatchObject({ virtualDisplays: [], openCaptures: [] });
  expect(platform.input.position).toEqual({ x: 0, y: 0 });
});

it('does not count a missing hardware encoder as a failure', async () => {
  const { exitCode, output } = await diagnoseComputer([
    { ...X264, name: 'absent', isHardware: true },
    X264,
  ]);

  expect(exitCode).toBe(0);
  expect(output).toMatch(/none +Encoder absent/);
});

it('does not count a driver that lacks the size of the test display as a failure', async () => {
  platform.problems = ['display-driver-needs-setup'];
  platform.virtualDisplayError = new PlatformError('display-driver-needs-setup', 'No such mode');

  const { exitCode, output } = await diagnoseComputer();

  expect(exitCode).toBe(0);
  expect(output).toMatch(/none +Extend: not tried/);
});

it.each([
  [
    'denied screen recording',
    () => (platform.captureError = new PlatformError('screen-recording-denied', 'Denied')),
    /FAILED +Capture of primary: .*Screen & System Audio Recording/,
  ],
  [
    'denied accessibility',
    () => (platform.problems = ['accessibility-denied']),
    /FAILED +Touch control: .*Accessibility/,
  ],
  [
    'a pointer that does not move',
    () => (platform.input.movePointer = () => undefined),
    /FAILED +Touch control: The pointer did not move/,
  ],
  [
    'a missing driver',
    () => (platform.virtualDisplayError = new PlatformError('display-driver-missing', 'None')),
    /FAILED +Extend: .*Virtual Driver Control/,
  ],
  ['no network', () => (networkSystem.subnets = []), /FAILED +Network: Join/],
  [
    'a tablet that is listed but unreachable',
    async () => mdns.resolve((await startTablet()).getService({ addresses: ['192.0.2.7'] })),
    /FAILED +Tablet Studio iPad: .*Guest networks/,
  ],
])('says how to fix %s', async (_name, causeFault, expectedLine) => {
  await causeFault();

  const { exitCode, output } = await diagnoseComputer();

  expect(exitCode).toBe(1);
  expect(output).toMatch(expectedLine);
});

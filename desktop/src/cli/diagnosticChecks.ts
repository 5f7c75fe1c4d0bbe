import { SessionError, type Size } from '@outboard/protocol';

import { type EncoderCandidate, probeEncoder } from '../media/encoders';
import type { Display, Platform } from '../platforms/platform';
import { toSessionEnd } from '../session/sessionEnd';
import { openStorage } from '../storage/openStorage';
import { type BrowseOptions, findTablets } from './listTablets';
import {
  describeError,
  describePlatformProblem,
  describeSessionEnd,
  describeStorageProblem,
  NO_TABLETS_ADVICE,
} from './terminalText';

const CAPTURE_TIMEOUT_MS = 5_000;
const TEST_DISPLAY = {
  fingerprint: '0'.repeat(64),
  name: 'Outboard test',
  size: { width: 1920, height: 1080 },
};
/** macOS and Windows apply a pointer move asynchronously. */
const POINTER_SETTLE_MS = 100;

/** `absent` is normal and needs no repair, like the encoder of another maker's GPU. */
export interface CheckResult {
  status: 'ok' | 'absent' | 'failed';
  subject: string;
  detail: string;
}

function formatSize({ width, height }: Size): string {
  return `${width}×${height}`;
}

/** `check` resolves to the detail of a success, and rejects with what the user should read. */
async function runCheck(subject: string, check: () => Promise<string>): Promise<CheckResult> {
  try {
    return { status: 'ok', subject, detail: await check() };
  } catch (error) {
    const isSessionError = error instanceof SessionError;
    const detail = isSessionError ? describeSessionEnd(toSessionEnd(error)) : describeError(error);
    return { status: 'failed', subject, detail };
  }
}

/** Captures one frame of `display`, and returns its size. */
async function captureFrame(platform: Platform, display: Display): Promise<string> {
  let settle: (error?: Error) => void = () => undefined;
  const firstEvent = new Promise<Error | undefined>((resolve) => (settle = resolve));
  const capture = await platform.openCapture(display, {
    fps: 30,
    onChange: () => settle(),
    onError: (error) => settle(error),
  });
  const timeoutError = new Error(
    `No picture arrived within ${CAPTURE_TIMEOUT_MS / 1_000} s. Wake and unlock the screen.`,
  );
  const timer = setTimeout(() => settle(timeoutError), CAPTURE_TIMEOUT_MS);
  try {
    const error = await firstEvent;
    if (error) throw error;
    return formatSize((await capture.readFrame()).frame);
  } finally {
    clearTimeout(timer);
    await capture.close();
  }
}

export async function* checkCapture(platform: Platform): AsyncGenerator<CheckResult> {
  let displays: Display[] = [];
  yield await runCheck('Displays', async () => {
    displays = await platform.listDisplays();
    if (displays.length === 0) throw new Error('No display is switched on.');
    return displays.map(({ id, isPrimary }) => (isPrimary ? `${id} (primary)` : id)).join(', ');
  });
  for (const display of displays) {
    yield await runCheck(`Capture of ${display.name}`, () => captureFrame(platform, display));
  }
}

export async function* checkEncoders(candidates: EncoderCandidate[]): AsyncGenerator<CheckResult> {
  for (const candidate of candidates) {
    const result = await runCheck(`Encoder ${candidate.name}`, async () => {
      await probeEncoder(candidate);
      return candidate.isHardware ? 'hardware' : 'software';
    });
    yield result.status === 'failed' && candidate.isHardware
      ? { ...result, status: 'absent', detail: `not available (${result.detail})` }
      : result;
  }
}

/** Moves the pointer on the first display, reads its position, and moves it back. */
export function checkInput(platform: Platform): Promise<CheckResult> {
  return runCheck('Touch control', async () => {
    if ((await platform.listProblems()).includes('accessibility-denied')) {
      throw new Error(describePlatformProblem('accessibility-denied'));
    }
    const [display] = await platform.listDisplays();
    if (!display) throw new Error('No display is switched on.');
    const { input } = platform;
    const start = input.getPointerPosition();
    const offset = start.x === display.bounds.x + 100 ? 110 : 100;
    input.movePointer({ x: display.bounds.x + offset, y: display.bounds.y + offset });
    await new Promise((resolve) => setTimeout(resolve, POINTER_SETTLE_MS));
    const hasMoved = input.getPointerPosition().x !== start.x;
    input.movePointer(start);
    if (!hasMoved) throw new Error('The pointer did not move. Unlock the screen and try again.');
    return 'the pointer moves';
  });
}

export async function checkVirtualDisplay(platform: Platform): Promise<CheckResult> {
  const result = await runCheck('Extend', async () => {
    const virtualDisplay = await platform.createVirtualDisplay(TEST_DISPLAY);
    try {
      const displays = await platform.listDisplays();
      const display = displays.find(({ id }) => id === virtualDisplay.displayId);
      if (!display) throw new Error('The system does not list the new display. Use Mirror.');
      return `added, captured and removed a display of ${await captureFrame(platform, display)}`;
    } finally {
      await virtualDisplay.remove();
    }
  });
  // The Windows driver is set up for each tablet's size, and need not have the test display's.
  const needsSetup = (await platform.listProblems()).includes('display-driver-needs-setup');
  const detail = 'not tried. The driver is installed, and is set up at each tablet’s first Extend.';
  return needsSetup ? { ...result, status: 'absent', detail } : result;
}

export async function* checkNetwork(options: BrowseOptions): AsyncGenerator<CheckResult> {
  const { network } = options;
  yield await runCheck('Network', async () => {
    const addresses = network.listAddresses();
    if (addresses.length === 0) throw new Error('Join the Wi-Fi or wired network of the tablet.');
    return addresses.join(', ');
  });

  const tablets = await findTablets(options);
  if (tablets.length === 0) {
    yield { status: 'absent', subject: 'Tablets', detail: NO_TABLETS_ADVICE };
  }
  for (const { advertisement, addresses, port } of tablets) {
    yield await runCheck(`Tablet ${advertisement.name}`, async () => {
      const stream = await network.dial(addresses.map((address) => ({ address, port })));
      stream.close();
      return `answers at ${stream.remoteAddress}:${port}`;
    });
  }
}

export function checkStorage(dataDirectory: string): Promise<CheckResult> {
  return runCheck('Stored files', async () => {
    const problems = (await openStorage(dataDirectory)).listProblems();
    if (problems.length > 0) throw new Error(problems.map(describeStorageProblem).join(' '));
    return dataDirectory;
  });
}

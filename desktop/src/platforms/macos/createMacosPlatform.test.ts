import open from 'open';

import { createMacosPlatform } from './createMacosPlatform';
import { createFakeMacos, RETINA } from './testing/createFakeMacos';

vi.mock('open');

const EXTERNAL = { id: 2, name: 'DELL', x: -1920, y: -200, width: 1920, height: 1080, scale: 1 };
const DENIED = {
  CGPreflightScreenCaptureAccess: () => false,
  CGRequestScreenCaptureAccess: () => false,
  AXIsProcessTrustedWithOptions: () => false,
};

function createPlatform(options) {
  const { macos, heap } = createFakeMacos(options);
  const platform = createMacosPlatform(macos);
  onTestFinished(() => platform.close());
  return { platform, heap };
}

test('lists bounds in points and sizes in pixels', async () => {
  const { platform } = createPlatform({ displays: [RETINA, EXTERNAL] });

  expect(await platform.listDisplays()).toEqual([
    {
      id: '1',
      name: 'Built-in Retina Display',
      isPrimary: true,
      bounds: { x: 0, y: 0, width: 1512, height: 982 },
      pixelSize: { width: 3024, height: 1964 },
    },
    {
      id: '2',
      name: 'DELL',
      isPrimary: false,
      bounds: { x: -1920, y: -200, width: 1920, height: 1080 },
      pixelSize: { width: 1920, height: 1080 },
    },
  ]);
});

test('lists a mirror set once', async () => {
  const { platform } = createPlatform({ displays: [RETINA, { ...EXTERNAL, mirroredId: 1 }] });

  expect(await platform.listDisplays()).toMatchObject([{ id: '1' }]);
});

test('reports no problem when both permissions are granted', async () => {
  expect(await createPlatform().platform.listProblems()).toEqual([]);
});

test('reports both missing permissions', async () => {
  const { platform } = createPlatform({ functions: DENIED });

  expect(await platform.listProblems()).toEqual([
    'screen-recording-denied',
    'accessibility-denied',
  ]);
});

test('refuses to capture without the permission', async () => {
  const { platform } = createPlatform({ functions: DENIED });

  await expect(platform.openCapture({}, {})).rejects.toMatchObject({
    problem: 'screen-recording-denied',
  });
});

test.each([
  ['screen-recording-denied', 'Privacy_ScreenCapture'],
  ['accessibility-denied', 'Privacy_Accessibility'],
])('opens the settings pane for %s', async (problem, anchor) => {
  await createPlatform().platform.openSettings(problem);

  expect(open).toHaveBeenLastCalledWith(
    `x-apple.systempreferences:com.apple.preference.security?${anchor}`,
  );
});

test('prompts for Accessibility only when asked to', async () => {
  const AXIsProcessTrustedWithOptions = vi.fn(() => false);
  const { platform, heap } = createPlatform({ functions: { AXIsProcessTrustedWithOptions } });

  await platform.listProblems();
  await platform.openSettings('accessibility-denied');

  const options = AXIsProcessTrustedWithOptions.mock.calls.map(([value]) => heap.getValue(value));
  expect(options).toEqual([undefined, { kAXTrustedCheckOptionPrompt: true }]);
});

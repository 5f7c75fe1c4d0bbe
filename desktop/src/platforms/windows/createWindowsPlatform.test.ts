import open from 'open';

import { openDeviceSource } from '../ffmpeg/openDeviceSource';
import { openFilterSource } from '../ffmpeg/openFilterSource';
import { createWindowsPlatform } from './createWindowsPlatform';
import { createFakeWindows, LAPTOP } from './testing/createFakeWindows';

vi.mock('open');
vi.mock('../ffmpeg/FfmpegCapture');
vi.mock('../ffmpeg/openDeviceSource');
vi.mock('../ffmpeg/openFilterSource');

const LAPTOP_BOUNDS = { x: 0, y: 0, width: 1920, height: 1080 };
const EXTERNAL = { adapter: 1, id: 11, path: 'DISPLAY#DEL', name: 'DELL U2720Q', sourceId: 1 };
const EXTERNAL_BOUNDS = { x: -2160, y: -900, width: 2160, height: 3840 };

function createPlatform(externalBounds = EXTERNAL_BOUNDS) {
  const monitors = [
    { ...LAPTOP, bounds: LAPTOP_BOUNDS },
    { ...EXTERNAL, bounds: externalBounds },
  ];
  return createWindowsPlatform(createFakeWindows(monitors).win32);
}

test('lists displays in physical pixels, with their names', async () => {
  expect(await createPlatform().listDisplays()).toEqual([
    {
      id: LAPTOP.path,
      name: 'Display 1',
      isPrimary: true,
      bounds: LAPTOP_BOUNDS,
      pixelSize: { width: 1920, height: 1080 },
    },
    {
      id: EXTERNAL.path,
      name: 'DELL U2720Q',
      isPrimary: false,
      bounds: EXTERNAL_BOUNDS,
      pixelSize: { width: 2160, height: 3840 },
    },
  ]);
});

test('lists duplicated monitors once', async () => {
  expect(await createPlatform(LAPTOP_BOUNDS).listDisplays()).toHaveLength(1);
});

test('captures a monitor by its handle, with the cursor', async () => {
  await createPlatform().openCapture({ id: EXTERNAL.path }, { fps: 60 });

  expect(openFilterSource).toHaveBeenLastCalledWith(
    'gfxcapture=hmonitor=11:capture_cursor=1:max_framerate=120,hwdownload,format=bgra',
  );
});

test('captures with GDI when Windows.Graphics.Capture cannot start', async () => {
  openFilterSource.mockRejectedValueOnce(new Error('no Direct3D device'));

  await createPlatform().openCapture({ id: EXTERNAL.path }, { fps: 30 });

  expect(openDeviceSource).toHaveBeenLastCalledWith({
    format: 'gdigrab',
    url: 'desktop',
    options: {
      offset_x: -2160,
      offset_y: -900,
      video_size: '2160x3840',
      framerate: 30,
      draw_mouse: 1,
    },
  });
});

test('keeps GraphicsCapture.dll loaded across captures', () => {
  const { win32, implementations } = createFakeWindows();

  createWindowsPlatform(win32);

  expect(implementations.LoadLibraryW).toHaveBeenCalledExactlyOnceWith('GraphicsCapture.dll');
});

test('raises the timer resolution for a capture', async () => {
  const { win32, implementations } = createFakeWindows();

  await createWindowsPlatform(win32).openCapture({ id: LAPTOP.path }, { fps: 60 });

  expect(implementations.timeBeginPeriod).toHaveBeenCalledOnce();
});

test('refuses to capture a display that was removed', async () => {
  await expect(createPlatform().openCapture({ id: 'gone' }, {})).rejects.toThrow('not attached');
});

test('reports the missing driver', async () => {
  expect(await createPlatform().listProblems()).toEqual(['display-driver-missing']);
});

test("opens the driver's download page", async () => {
  await createPlatform().openSettings('display-driver-missing');

  expect(open).toHaveBeenCalledWith(expect.stringContaining('Virtual-Display-Driver/releases'));
});

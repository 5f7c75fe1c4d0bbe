import { getPlanes } from '../../desktop/src/media/ffmpeg';
import { createSampleDesktop } from './createSampleDesktop';

const NOTES_TITLE_BAR = { x: 400, y: 120 };
const NOTES_BODY = { x: 400, y: 400 };
const CHECKLIST_ROW = { x: 1000, y: 535 };
const WALLPAPER = { x: 20, y: 400 };

async function openDesktop(options = { isStill: true }) {
  const platform = createSampleDesktop(options);
  const [display] = await platform.listDisplays();
  const onChange = vi.fn();
  const capture = await platform.openCapture(display, { fps: 60, onChange, onError: vi.fn() });
  onTestFinished(() => capture.close());
  const readPixels = async () => Buffer.from(getPlanes((await capture.readFrame()).frame)[0]);
  return { platform, input: platform.input, onChange, readPixels };
}

function dragPointer(input, from, to) {
  input.movePointer(from);
  input.setButton('left', true);
  input.movePointer(to);
  input.setButton('left', false);
}

/** Compares the pictures before and after `act`, both with the pointer in one position. */
async function isPictureChangedBy(act) {
  const { input, readPixels } = await openDesktop();
  input.movePointer(WALLPAPER);
  const pixels = await readPixels();
  act(input);
  input.movePointer(WALLPAPER);
  return !pixels.equals(await readPixels());
}

test.each([
  ['a click on a checklist row', (input) => dragPointer(input, CHECKLIST_ROW, CHECKLIST_ROW)],
  ['a drag of a title bar', (input) => dragPointer(input, NOTES_TITLE_BAR, NOTES_BODY)],
  ['typed text', (input) => input.typeText('hello')],
  [
    'scrolling over the note',
    (input) => {
      input.movePointer(NOTES_BODY);
      input.scrollBy(0, 50);
    },
  ],
])('%s changes the picture', async (_, act) => {
  expect(await isPictureChangedBy(act)).toBe(true);
});

test('the cursor is drawn where the pointer moves', async () => {
  const { input, readPixels } = await openDesktop();
  const pixels = await readPixels();

  input.movePointer(WALLPAPER);

  expect(pixels.equals(await readPixels())).toBe(false);
});

test.each([
  { isStill: true, hasChanges: false },
  { isStill: false, hasChanges: true },
])(
  'with isStill $isStill, time alone brings changes: $hasChanges',
  async ({ isStill, hasChanges }) => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const { onChange } = await openDesktop({ isStill });
    onChange.mockClear();

    vi.advanceTimersByTime(100);

    expect(onChange.mock.calls.length > 0).toBe(hasChanges);
  },
);

test('a virtual display of the given size is listed until it is removed', async () => {
  const platform = createSampleDesktop();
  const size = { width: 1640, height: 2360 };

  const virtualDisplay = await platform.createVirtualDisplay({
    fingerprint: 'a',
    name: 'Tablet',
    size,
  });
  expect((await platform.listDisplays())[1]).toMatchObject({
    id: virtualDisplay.displayId,
    pixelSize: size,
    bounds: { x: 1280 },
  });

  await virtualDisplay.remove();
  expect(await platform.listDisplays()).toHaveLength(1);
});

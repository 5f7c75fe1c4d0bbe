import { FakeScreenSource } from '../testing/FakeScreenSource';
import { POINTER_POLL_INTERVAL_MS, X11Capture } from './X11Capture';

const DISPLAY = {
  id: 'right',
  name: 'right',
  isPrimary: false,
  bounds: { x: 100, y: 50, width: 64, height: 48 },
  pixelSize: { width: 64, height: 48 },
};
const WHITE_CURSOR = {
  width: 2,
  height: 2,
  hotspot: { x: 1, y: 1 },
  pixels: Array(4).fill(0xffffffff),
};
const HALF_TRANSPARENT_BLACK_CURSOR = { ...WHITE_CURSOR, pixels: Array(4).fill(0x80000000) };

let source;
let capture;
let onChange;
let onError;

beforeEach(async () => {
  vi.useFakeTimers();
  source = new FakeScreenSource(DISPLAY);
  onChange = vi.fn();
  onError = vi.fn();
  capture = new X11Capture(source, DISPLAY, { fps: 60, onChange, onError });
  await vi.advanceTimersByTimeAsync(0);
});

afterEach(async () => {
  await capture.close();
  vi.useRealTimers();
});

function emitDamage(x, y, width, height) {
  source.emitEvent({ type: 'damage', area: { x, y, width, height } });
}

function showCursor(image, position) {
  source.cursorImage = image;
  source.pointerPosition = position;
  source.emitEvent({ type: 'cursorChange' });
}

function getBlueLevel({ frame }, x, y) {
  return frame.data[0][y * frame.linesize[0] + x * 4];
}

/** Makes the next read wait, and returns the function that completes it. */
function suspendRead() {
  let completeRead;
  source.readCompletion = new Promise((resolve) => (completeRead = resolve));
  return completeRead;
}

describe('the first frame', () => {
  it('is announced without damage', () => {
    expect(onChange).toHaveBeenCalledOnce();
  });

  it('covers the whole display', async () => {
    const captured = await capture.readFrame();
    expect(captured.changedRegion).toEqual({ x: 0, y: 0, width: 64, height: 48 });
    expect(getBlueLevel(captured, 63, 47)).toBe(100);
  });

  it('shares the pixels with references to it', async () => {
    const reference = (await capture.readFrame()).frame.clone();
    source.pixels[0] = 7;
    expect(getBlueLevel({ frame: reference }, 0, 0)).toBe(7);
    reference.free();
  });
});

describe('after the first frame', () => {
  beforeEach(async () => {
    await capture.readFrame();
    await vi.advanceTimersByTimeAsync(0);
    onChange.mockClear();
    source.readRequests.length = 0;
  });

  it('announces nothing on a still screen', async () => {
    await vi.advanceTimersByTimeAsync(10_000);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('reads nothing from a still screen', async () => {
    const { changedRegion } = await capture.readFrame();
    expect(changedRegion).toEqual({ x: 0, y: 0, width: 0, height: 0 });
    expect(source.readRequests).toEqual([]);
  });

  it('announces damage at once, and once until it is read', () => {
    emitDamage(110, 60, 5, 5);
    emitDamage(120, 70, 5, 5);
    expect(onChange).toHaveBeenCalledOnce();
  });

  it('ignores damage on another display', () => {
    emitDamage(0, 0, 100, 200);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('reads only the rows that the damage spans', async () => {
    emitDamage(110, 60, 5, 5);
    emitDamage(120, 70, 5, 5);
    const { changedRegion } = await capture.readFrame();
    expect(source.readRequests).toEqual([{ x: 100, y: 60, width: 64, height: 15 }]);
    expect(changedRegion).toEqual({ x: 0, y: 10, width: 64, height: 15 });
  });

  it('announces damage that arrived during a read', async () => {
    emitDamage(110, 60, 5, 5);
    const read = capture.readFrame();
    emitDamage(110, 60, 5, 5);
    await read;
    await vi.advanceTimersByTimeAsync(0);
    expect(onChange).toHaveBeenCalledTimes(2);
  });

  it('draws the cursor with its hotspot at the pointer', async () => {
    showCursor(WHITE_CURSOR, { x: 110, y: 60 });
    const captured = await capture.readFrame();
    const diagonal = [8, 9, 10, 11].map((index) => getBlueLevel(captured, index, index));
    expect(diagonal).toEqual([100, 255, 255, 100]);
  });

  it('erases the cursor from its previous position', async () => {
    showCursor(WHITE_CURSOR, { x: 110, y: 60 });
    await capture.readFrame();
    source.pointerPosition = { x: 130, y: 80 };
    source.emitEvent({ type: 'pointerMove' });
    const captured = await capture.readFrame();
    expect([getBlueLevel(captured, 10, 10), getBlueLevel(captured, 30, 30)]).toEqual([100, 255]);
  });

  it('blends a translucent cursor only once when part of it is redrawn', async () => {
    showCursor(HALF_TRANSPARENT_BLACK_CURSOR, { x: 110, y: 60 });
    await capture.readFrame();
    emitDamage(100, 60, 1, 1);
    const captured = await capture.readFrame();
    expect([getBlueLevel(captured, 10, 9), getBlueLevel(captured, 10, 10)]).toEqual([50, 50]);
  });

  it('clips the cursor at the edge of the display', async () => {
    showCursor(WHITE_CURSOR, { x: 100, y: 60 });
    const captured = await capture.readFrame();
    expect([getBlueLevel(captured, 0, 10), getBlueLevel(captured, 63, 9)]).toEqual([255, 100]);
  });

  it('notices a pointer warp, which raises no event', async () => {
    showCursor(WHITE_CURSOR, { x: 0, y: 0 });
    source.pointerPosition = { x: 110, y: 60 };
    expect(onChange).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(POINTER_POLL_INTERVAL_MS);
    expect(onChange).toHaveBeenCalledOnce();
  });

  it.each([
    ['removed', []],
    ['moved or resized', [{ ...DISPLAY, bounds: { ...DISPLAY.bounds, x: 0 } }]],
  ])('fails when the display is %s', (cause, displays) => {
    source.displays = displays;
    source.emitEvent({ type: 'layoutChange' });
    expect(onError).toHaveBeenCalledExactlyOnceWith(new Error(`Display "right" was ${cause}`));
  });

  it('continues when another display is added', () => {
    source.displays = [DISPLAY, { ...DISPLAY, id: 'other' }];
    source.emitEvent({ type: 'layoutChange' });
    expect(onError).not.toHaveBeenCalled();
  });

  it('fails when a read fails', async () => {
    emitDamage(110, 60, 5, 5);
    source.readCompletion = Promise.reject(new Error('BadMatch'));
    await expect(capture.readFrame()).rejects.toThrow('BadMatch');
    expect(onError).toHaveBeenCalledOnce();
  });

  it('keeps the source open until a pending read completes', async () => {
    const completeRead = suspendRead();
    emitDamage(110, 60, 5, 5);
    capture.readFrame();
    const closing = capture.close();
    await vi.advanceTimersByTimeAsync(0);
    expect(source.isClosed).toBe(false);
    completeRead();
    await closing;
    expect(source.isClosed).toBe(true);
  });

  it('leaves no timer when closed', async () => {
    await capture.close();
    expect(vi.getTimerCount()).toBe(0);
  });
});

import { AV_PIX_FMT_GRAY8 } from 'node-av/constants';
import { Frame } from 'node-av/lib';

import { FfmpegCapture } from './FfmpegCapture';
import { openDeviceSource } from './openDeviceSource';
import { openFilterSource } from './openFilterSource';

/** Yields a grey level for a number, one white row for `{ row }` and no frame for null, then fails. */
function createScriptedSource(levels) {
  return {
    close: vi.fn(async () => {}),
    async receiveFrame(frame) {
      await new Promise(setImmediate);
      const level = levels.shift();
      if (level === undefined) throw new Error('end of script');
      if (level === null) return false;
      Object.assign(frame, { width: 16, height: 16, format: AV_PIX_FMT_GRAY8 });
      frame.getBuffer();
      frame.data[0].fill(level.row === undefined ? level : 0);
      if (level.row !== undefined) frame.data[0][level.row * frame.linesize[0]] = 255;
      return true;
    },
  };
}

async function captureUntilError(source) {
  const onChange = vi.fn();
  let capture;
  const error = await new Promise((onError) => {
    capture = new FfmpegCapture(source, { onChange, onError });
  });
  onTestFinished(() => capture.close());
  return { capture, onChange, error };
}

describe('FfmpegCapture', () => {
  test('keeps only the newest frame', async () => {
    const { capture } = await captureUntilError(createScriptedSource([1, 2, 3]));

    expect((await capture.readFrame()).frame.data[0][0]).toBe(3);
  });

  test('does not report an identical frame as a change', async () => {
    const { onChange } = await captureUntilError(createScriptedSource([1, 1, 1, 2, 2]));

    expect(onChange).toHaveBeenCalledTimes(2);
  });

  test('reports the whole first frame as changed', async () => {
    const { capture } = await captureUntilError(createScriptedSource([1]));

    expect((await capture.readFrame()).changedRegion).toEqual({
      x: 0,
      y: 0,
      width: 16,
      height: 16,
    });
  });

  test('reports the rows of every change since the last read', async () => {
    let firstRead;
    let capture;
    await new Promise((onError) => {
      const onChange = () => (firstRead ??= capture.readFrame());
      const source = createScriptedSource([0, { row: 3 }, 0, { row: 9 }]);
      capture = new FfmpegCapture(source, { onChange, onError });
    });

    expect((await capture.readFrame()).changedRegion).toEqual({ x: 0, y: 3, width: 16, height: 7 });
    await capture.close();
  });

  test('keeps reading after the source was silent', async () => {
    const { onChange } = await captureUntilError(createScriptedSource([1, null, null, 2]));

    expect(onChange).toHaveBeenCalledTimes(2);
  });

  test('leaves a returned frame unchanged while newer frames arrive', async () => {
    let firstRead;
    let capture;
    await new Promise((onError) => {
      const onChange = () => (firstRead ??= capture.readFrame());
      capture = new FfmpegCapture(createScriptedSource([1, 2, 3]), { onChange, onError });
    });

    expect((await firstRead).frame.data[0][0]).toBe(1);
    await capture.close();
  });

  test('closes the source without reporting the frame that was pending', async () => {
    const source = createScriptedSource([1]);
    const listeners = { onChange: vi.fn(), onError: vi.fn() };

    await new FfmpegCapture(source, listeners).close();

    expect(source.close).toHaveBeenCalledOnce();
    expect(listeners.onChange).not.toHaveBeenCalled();
  });
});

describe.each([
  ['openFilterSource', openFilterSource],
  ['openDeviceSource', (url) => openDeviceSource({ format: 'lavfi', url, options: {} })],
])('%s', (_name, openSource) => {
  test('delivers the pixels of the source', async () => {
    const source = await openSource('color=0x102030:size=64x32:duration=0.2,format=bgra');
    const { capture } = await captureUntilError(source);

    const { frame } = await capture.readFrame();

    expect([frame.width, frame.height]).toEqual([64, 32]);
    expect([...frame.data[0].subarray(0, 3)]).toEqual([0x30, 0x20, 0x10]);
  });

  test('delivers every frame of a moving picture', async () => {
    const source = await openSource('testsrc2=size=64x64:rate=10:duration=1,format=bgra');

    expect((await captureUntilError(source)).onChange).toHaveBeenCalledTimes(10);
  });

  test('reports the end of the source as an error', async () => {
    const { error } = await captureUntilError(await openSource('color=duration=0.1'));

    expect(error.message).toMatch(/End of file/);
  });

  test('rejects a source that does not exist', async () => {
    await expect(openSource('missing_filter')).rejects.toThrow(/Parsing|Opening/);
  });
});

test('openFilterSource returns without a frame while the source is silent', async () => {
  const source = await openFilterSource('buffer=video_size=16x16:pix_fmt=gray:time_base=1');
  using frame = new Frame();
  frame.alloc();

  expect(await source.receiveFrame(frame)).toBe(false);
  await source.close();
});

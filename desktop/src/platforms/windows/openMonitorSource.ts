import type { FrameSource } from '../ffmpeg/FfmpegCapture';
import { openDeviceSource } from '../ffmpeg/openDeviceSource';
import { openFilterSource } from '../ffmpeg/openFilterSource';
import type { Monitor } from './listMonitors';

/** Uses Windows.Graphics.Capture, or the slower GDI where that cannot start, as without a GPU. */
export async function openMonitorSource(monitor: Monitor, fps: number): Promise<FrameSource> {
  // FFmpeg parses numbers as doubles, and only the low 32 bits of a handle are significant.
  const handle = BigInt.asUintN(32, monitor.handle);
  try {
    // A limit of `fps` itself would drop each frame that comes slightly early.
    const options = `hmonitor=${handle}:capture_cursor=1:max_framerate=${2 * fps}`;
    return await openFilterSource(`gfxcapture=${options},hwdownload,format=bgra`);
  } catch {
    const { x, y, width, height } = monitor.display.bounds;
    return openDeviceSource({
      format: 'gdigrab',
      url: 'desktop',
      options: {
        offset_x: x,
        offset_y: y,
        video_size: `${width}x${height}`,
        framerate: fps,
        draw_mouse: 1,
      },
    });
  }
}

import type { Point, Rectangle, Size } from '@outboard/protocol';

import type { X11Server } from './x11Server';

// These use the standard X11 tools, so that tests do not check the companion's bindings against
// themselves.

export interface ListedMonitor {
  name: string;
  bounds: Rectangle;
}

export async function getPointerPosition(server: X11Server): Promise<Point> {
  const output = await server.runClient('xdotool', 'getmouselocation');
  return { x: parseNumberAfter(output, 'x:'), y: parseNumberAfter(output, 'y:') };
}

/** Returns the bounds of the window's content, without the window manager's frame. */
export async function getWindowBounds(server: X11Server, windowId: number): Promise<Rectangle> {
  const output = await server.runClient('xwininfo', '-id', String(windowId));
  return {
    x: parseNumberAfter(output, 'Absolute upper-left X:'),
    y: parseNumberAfter(output, 'Absolute upper-left Y:'),
    width: parseNumberAfter(output, 'Width:'),
    height: parseNumberAfter(output, 'Height:'),
  };
}

export async function getScreenSize(server: X11Server): Promise<Size> {
  const output = await server.runClient('xwininfo', '-root');
  return { width: parseNumberAfter(output, 'Width:'), height: parseNumberAfter(output, 'Height:') };
}

export async function listMonitors(server: X11Server): Promise<ListedMonitor[]> {
  const output = await server.runClient('xrandr', '--listmonitors');
  const lines = output.matchAll(/^ \d+: \+?\*?(\S+) (\d+)\/\d+x(\d+)\/\d+\+(\d+)\+(\d+)/gm);
  return Array.from(lines, ([, name, width, height, x, y]) => ({
    name: name!,
    bounds: { x: Number(x), y: Number(y), width: Number(width), height: Number(height) },
  }));
}

/** Defines a RandR monitor. With `outputName` "screen", it replaces Xvfb's own. */
export async function setMonitor(
  server: X11Server,
  { name, bounds }: ListedMonitor,
  outputName = 'none',
): Promise<void> {
  // xrandr requires a physical size. This one is about 100 DPI.
  const formatLength = (pixelCount: number): string =>
    `${pixelCount}/${Math.round(pixelCount / 4)}`;
  const geometry = `${formatLength(bounds.width)}x${formatLength(bounds.height)}+${bounds.x}+${bounds.y}`;
  await server.runClient('xrandr', '--setmonitor', name, geometry, outputName);
}

/** Waits until the window is visible, and moves its frame to `position`. */
export async function moveWindow(
  server: X11Server,
  windowId: number,
  { x, y }: Point,
): Promise<void> {
  const id = String(windowId);
  await server.runClient('xdotool', 'windowmap', '--sync', id);
  await server.runClient('xdotool', 'windowmove', '--sync', id, String(x), String(y));
}

function parseNumberAfter(output: string, label: string): number {
  const labelIndex = output.indexOf(label);
  if (labelIndex < 0) throw new Error(`Expected "${label}" in: ${output}`);
  return parseInt(output.slice(labelIndex + label.length), 10);
}

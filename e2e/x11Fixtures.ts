import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { DisplayMode, Point, Rectangle, Size } from '@outboard/protocol';
import { onTestFinished } from 'vitest';

import { createLinuxPlatform } from '../desktop/src/platforms/linux/createLinuxPlatform';
import type { Platform } from '../desktop/src/platforms/platform';
import { startConnectProcess } from '../dev/harness/companionProcess';
import type { ScriptProcess } from '../dev/harness/ScriptProcess';
import { startTabletProcess, type TabletProcess } from '../dev/harness/tabletProcess';
import { waitUntil } from '../dev/harness/waitUntil';
import { startX11Server, type X11Server, type X11ServerOptions } from '../dev/harness/x11Server';
import { X11Window, type X11WindowOptions } from '../dev/harness/x11Window';

// Each function releases what it creates when the current test finishes.

/** For `expect.poll`. Generous, because it only bounds a failure. */
export const POLL_OPTIONS = { timeout: 30_000 };

/** Per channel. These tests ask which window is shown, not how exact its colour is. */
const COLOR_TOLERANCE = 12;

export async function setUpServer(options: X11ServerOptions): Promise<X11Server> {
  const server = await startX11Server(options);
  onTestFinished(() => server.stop());
  return server;
}

export function setUpPlatform(server: X11Server): Platform {
  const platform = createLinuxPlatform(server.environment);
  onTestFinished(() => platform.close());
  return platform;
}

export function setUpWindow(
  server: X11Server,
  bounds: Rectangle,
  options?: X11WindowOptions,
): X11Window {
  const window = new X11Window(server.displayName, bounds, options);
  onTestFinished(() => window.close());
  return window;
}

export interface StreamingSession {
  tablet: TabletProcess;
  companion: ScriptProcess;
  /** Waits until the tablet's picture has `color`, given as 0xRRGGBB, at `position`. */
  waitForColor(position: Point, color: number): Promise<void>;
}

/** Runs the headless tablet and `desktop connect`, and resolves once the tablet shows a picture. */
export async function setUpSession(
  server: X11Server,
  mode: DisplayMode,
  tabletSize: Size,
  extraArgs: string[] = [],
): Promise<StreamingSession> {
  const session = await launchSession(server, mode, tabletSize, extraArgs);
  await session.tablet.waitForState('streaming');
  return session;
}

/** Like `setUpSession`, without waiting for the connection. */
export async function launchSession(
  server: X11Server,
  mode: DisplayMode,
  { width, height }: Size,
  extraArgs: string[] = [],
): Promise<StreamingSession> {
  const directory = await mkdtemp(join(tmpdir(), 'outboard-x11-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const snapshotPath = join(directory, 'snapshot.png');
  const tablet = await startTabletProcess([
    '--auto-accept',
    `--size=${width}x${height}`,
    `--data-directory=${join(directory, 'tablet')}`,
    `--snapshot-path=${snapshotPath}`,
  ]);
  onTestFinished(() => tablet.stop());
  const companion = startConnectProcess({
    address: `127.0.0.1:${tablet.port}`,
    mode,
    dataDirectory: join(directory, 'companion'),
    environment: server.environment,
    extraArgs,
  });
  onTestFinished(() => companion.stop());
  return {
    tablet,
    companion,
    waitForColor: (position, color) => waitForSnapshotColor(snapshotPath, position, color),
  };
}

async function waitForSnapshotColor(path: string, { x, y }: Point, color: number): Promise<void> {
  const expected = [color >> 16, (color >> 8) & 0xff, color & 0xff];
  let actual: number[] = [];
  const hasColor = async (): Promise<boolean> => {
    const png = await readFile(path).catch(() => null);
    if (!png) return false;
    const context = createCanvas(1, 1).getContext('2d');
    context.drawImage(await loadImage(png), -x, -y);
    actual = [...context.getImageData(0, 0, 1, 1).data.subarray(0, 3)];
    return actual.every((level, index) => Math.abs(level - expected[index]!) <= COLOR_TOLERANCE);
  };
  await waitUntil(hasColor, () => `expected RGB ${expected} at ${x},${y}, received ${actual}`);
}

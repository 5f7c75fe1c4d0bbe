import type { Point, PointerButton, Size } from '@outboard/protocol';

import {
  COLORS,
  type Context,
  drawText,
  fillCircle,
  tracePolyline,
  traceRoundedRectangle,
} from './drawing';
import {
  CURSOR_RADIUS,
  MENU_BAR_HEIGHT,
  type Scene,
  type SceneWindow,
  TITLE_BAR_HEIGHT,
} from './Scene';

const WINDOW_RADIUS = 12;
const SHADOW_OFFSET = 4;
const SHADOW_RING_WIDTH = 2;
const SHADOW_RING_COUNT = 10;
const TITLE_BUTTON_COLORS = ['#f87171', '#fbbf24', '#4ade80'];
const CLICK_RING_COLORS = { left: '#0ea5e966', right: '#f9731666' };
const CURSOR_OUTLINE = [
  [0, 0],
  [0, 19],
  [4.6, 14.8],
  [7.8, 22],
  [11, 20.6],
  [7.8, 13.6],
  [14, 13.6],
] as const;

export function drawScene(context: Context, scene: Scene, timeMs: number): void {
  drawWallpaper(context, scene);
  for (const window of scene.windows) {
    context.save();
    drawWindow(context, window, window === scene.windows.at(-1), timeMs);
    context.restore();
  }
  if (scene.pointer) drawCursor(context, scene.pointer, scene.pressedButton);
}

function drawWallpaper(context: Context, { name, size: { width, height } }: Scene): void {
  const gradient = context.createLinearGradient(0, 0, width, height);
  gradient.addColorStop(0, '#0c2a4d');
  gradient.addColorStop(0.6, '#0369a1');
  gradient.addColorStop(1, '#22d3ee');
  context.fillStyle = gradient;
  // The size in points is rounded, and may end just short of the last pixel.
  context.fillRect(0, 0, width + 1, height + 1);

  context.fillStyle = '#02081759';
  context.fillRect(0, 0, width, MENU_BAR_HEIGHT);
  const y = MENU_BAR_HEIGHT / 2;
  drawText(
    context,
    'Sample desktop',
    { x: 18, y },
    { size: 13, color: COLORS.white, face: 'bold' },
  );
  drawText(context, name, { x: width - 18, y }, { size: 13, color: COLORS.white, align: 'right' });
}

function drawWindow(
  context: Context,
  { bounds, content }: SceneWindow,
  isFrontmost: boolean,
  timeMs: number,
): void {
  context.translate(Math.round(bounds.x), Math.round(bounds.y));
  const { width, height } = bounds;
  drawShadow(context, bounds);
  traceRoundedRectangle(context, { x: 0, y: 0, width, height }, WINDOW_RADIUS);
  context.fillStyle = content.isDark ? COLORS.night : COLORS.paper;
  context.fill();

  const y = TITLE_BAR_HEIGHT / 2;
  const inactiveColor = content.isDark ? COLORS.body : COLORS.line;
  TITLE_BUTTON_COLORS.forEach((color, index) => {
    fillCircle(context, { x: 22 + index * 20, y }, 6, isFrontmost ? color : inactiveColor);
  });
  const titleColor = content.isDark ? COLORS.line : COLORS.muted;
  drawText(
    context,
    content.title,
    { x: width / 2, y },
    { size: 13, color: titleColor, face: 'bold', align: 'center' },
  );

  const contentSize = { width, height: height - TITLE_BAR_HEIGHT };
  context.translate(0, TITLE_BAR_HEIGHT);
  context.beginPath();
  context.rect(0, 0, width, contentSize.height);
  context.clip();
  content.drawContent(context, contentSize, timeMs);
}

/** Rings of fading strokes. A blurred shadow would take longer than a whole frame may. */
function drawShadow(context: Context, { width, height }: Size): void {
  context.lineWidth = SHADOW_RING_WIDTH;
  for (let index = 0; index < SHADOW_RING_COUNT; index++) {
    const spread = (index + 0.5) * SHADOW_RING_WIDTH - SHADOW_OFFSET;
    const ring = {
      x: -spread,
      y: SHADOW_OFFSET - spread,
      width: width + 2 * spread,
      height: height + 2 * spread,
    };
    traceRoundedRectangle(context, ring, WINDOW_RADIUS + spread);
    context.strokeStyle = `rgba(2, 8, 23, ${0.3 * (1 - index / SHADOW_RING_COUNT) ** 2})`;
    context.stroke();
  }
}

function drawCursor(context: Context, pointer: Point, pressedButton: PointerButton | null): void {
  if (pressedButton)
    fillCircle(context, pointer, CURSOR_RADIUS - 4, CLICK_RING_COLORS[pressedButton]);
  tracePolyline(
    context,
    CURSOR_OUTLINE.map(([x, y]) => [pointer.x + x, pointer.y + y]),
  );
  context.closePath();
  Object.assign(context, {
    fillStyle: COLORS.ink,
    strokeStyle: COLORS.white,
    lineWidth: 1.5,
    lineJoin: 'round',
  });
  context.fill();
  context.stroke();
}

import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import type { Point, Rectangle } from '@outboard/protocol';
import { createRequire } from 'node:module';

export type Context = SKRSContext2D;

export const COLORS = {
  ink: '#0f172a',
  body: '#334155',
  muted: '#64748b',
  line: '#cbd5e1',
  paper: '#f8fafc',
  night: '#0b1626',
  accent: '#0ea5e9',
  accentLight: '#38bdf8',
  white: '#ffffff',
};

const FONT_FILES = {
  regular: 'inter/400Regular/Inter_400Regular.ttf',
  bold: 'inter/700Bold/Inter_700Bold.ttf',
  mono: 'jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf',
};

const resolveModule = createRequire(import.meta.url).resolve;
for (const [face, file] of Object.entries(FONT_FILES)) {
  GlobalFonts.registerFromPath(resolveModule(`@expo-google-fonts/${file}`), `sample-${face}`);
}

export interface TextStyle {
  size: number;
  color: string;
  face?: keyof typeof FONT_FILES;
  align?: 'left' | 'center' | 'right';
}

export function setTextStyle(context: Context, style: TextStyle): void {
  context.font = `${style.size}px sample-${style.face ?? 'regular'}`;
  context.fillStyle = style.color;
  context.textAlign = style.align ?? 'left';
  context.textBaseline = 'middle';
}

/** `position.y` is the middle of the line. */
export function drawText(context: Context, text: string, position: Point, style: TextStyle): void {
  setTextStyle(context, style);
  context.fillText(text, position.x, position.y);
}

export function fillCircle(context: Context, center: Point, radius: number, color: string): void {
  context.beginPath();
  context.arc(center.x, center.y, radius, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
}

export function traceRoundedRectangle(context: Context, bounds: Rectangle, radius: number): void {
  context.beginPath();
  context.roundRect(bounds.x, bounds.y, bounds.width, bounds.height, radius);
}

export function tracePolyline(context: Context, points: (readonly [number, number])[]): void {
  context.beginPath();
  for (const [x, y] of points) context.lineTo(x, y);
}

export function containsPoint(bounds: Rectangle, { x, y }: Point): boolean {
  return (
    x >= bounds.x && y >= bounds.y && x < bounds.x + bounds.width && y < bounds.y + bounds.height
  );
}

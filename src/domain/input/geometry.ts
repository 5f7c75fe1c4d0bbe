import type { Point, Rectangle, Size } from '@outboard/protocol';

/** Returns the largest rectangle with the aspect ratio of `pictureSize`, centred in the view. */
export function getPictureBounds(pictureSize: Size, viewSize: Size): Rectangle {
  const scale = Math.min(viewSize.width / pictureSize.width, viewSize.height / pictureSize.height);
  const width = pictureSize.width * scale;
  const height = pictureSize.height * scale;
  return { x: (viewSize.width - width) / 2, y: (viewSize.height - height) / 2, width, height };
}

/** Maps `bounds` to the unit square. A point outside `bounds` maps to the nearest edge. */
export function normalizePoint(point: Point, bounds: Rectangle): Point {
  return {
    x: clampToUnit((point.x - bounds.x) / bounds.width),
    y: clampToUnit((point.y - bounds.y) / bounds.height),
  };
}

export function isPointWithin(point: Point, bounds: Rectangle): boolean {
  return (
    point.x >= bounds.x &&
    point.x <= bounds.x + bounds.width &&
    point.y >= bounds.y &&
    point.y <= bounds.y + bounds.height
  );
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

import type { Rectangle } from '@outboard/protocol';

export function getRight(rectangle: Rectangle): number {
  return rectangle.x + rectangle.width;
}

export function getBottom(rectangle: Rectangle): number {
  return rectangle.y + rectangle.height;
}

/** Returns undefined when the rectangles share no pixel. */
export function intersectRectangles(first: Rectangle, second: Rectangle): Rectangle | undefined {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(getRight(first), getRight(second)) - x;
  const height = Math.min(getBottom(first), getBottom(second)) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

export function getBoundingBox(first: Rectangle, second: Rectangle): Rectangle {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  const width = Math.max(getRight(first), getRight(second)) - x;
  const height = Math.max(getBottom(first), getBottom(second)) - y;
  return { x, y, width, height };
}

export function containsRectangle(outer: Rectangle, inner: Rectangle): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    getRight(inner) <= getRight(outer) &&
    getBottom(inner) <= getBottom(outer)
  );
}

export function isSameRectangle(first: Rectangle, second: Rectangle): boolean {
  return containsRectangle(first, second) && containsRectangle(second, first);
}

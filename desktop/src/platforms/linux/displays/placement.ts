import type { Point, Rectangle, Size } from '@outboard/protocol';

import { containsRectangle, getBottom, getRight, intersectRectangles } from '../rectangles';

function isFree(bounds: Rectangle, area: Rectangle, occupied: Rectangle[]): boolean {
  return (
    containsRectangle(area, bounds) && !occupied.some((other) => intersectRectangles(other, bounds))
  );
}

/**
 * Finds free bounds within `area` that touch one of `occupied`, so that the pointer can cross:
 * at `previousPosition` if possible, else to the right, below, to the left or above.
 */
export function findAdjacentBounds(
  size: Size,
  area: Rectangle,
  occupied: Rectangle[],
  previousPosition?: Point,
): Rectangle | undefined {
  const rightToLeft = occupied.toSorted((first, second) => getRight(second) - getRight(first));
  const positions = [
    ...(previousPosition ? [previousPosition] : []),
    ...rightToLeft.map((other) => ({ x: getRight(other), y: other.y })),
    ...rightToLeft.map((other) => ({ x: getRight(other), y: area.y })),
    ...occupied.map((other) => ({ x: other.x, y: getBottom(other) })),
    ...occupied.map((other) => ({ x: other.x - size.width, y: other.y })),
    ...occupied.map((other) => ({ x: other.x, y: other.y - size.height })),
  ];
  return positions
    .map(({ x, y }) => ({ x, y, ...size }))
    .find((bounds) => isFree(bounds, area, occupied));
}

/** Finds the free bounds within `area` that are furthest to the right, and then highest. */
export function findRightmostBounds(
  size: Size,
  area: Rectangle,
  occupied: Rectangle[],
): Rectangle | undefined {
  const rightEdges = [getRight(area), ...occupied.map(({ x }) => x)].sort((a, b) => b - a);
  const topEdges = [area.y, ...occupied.map(getBottom)].sort((a, b) => a - b);
  return rightEdges
    .flatMap((right) => topEdges.map((y) => ({ x: right - size.width, y, ...size })))
    .find((bounds) => isFree(bounds, area, occupied));
}

import type { Box } from './scanResult';

export function getCenterX(box: Box): number {
  return box.x + box.width / 2;
}

export function getCenterY(box: Box): number {
  return box.y + box.height / 2;
}

export function mergeBoxes(first: Box, second: Box): Box {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

/** Returns the part of `box` between two fractions of its width. */
export function sliceBox(box: Box, startFraction: number, endFraction: number): Box {
  return {
    x: box.x + box.width * startFraction,
    y: box.y,
    width: box.width * (endFraction - startFraction),
    height: box.height,
  };
}

/** Adds `padding` on every side of `box`. A negative `padding` shrinks it. */
export function padBox(box: Box, padding: number): Box {
  return {
    x: box.x - padding,
    y: box.y - padding,
    width: box.width + 2 * padding,
    height: box.height + 2 * padding,
  };
}

/** Returns the index of the box nearest to `point`, or -1 if none is within `maxDistance`. */
export function findNearestBoxIndex(
  boxes: readonly Box[],
  point: Pick<Box, 'x' | 'y'>,
  maxDistance: number,
): number {
  const distances = boxes.map((box) =>
    Math.hypot(
      Math.max(0, Math.abs(point.x - getCenterX(box)) - box.width / 2),
      Math.max(0, Math.abs(point.y - getCenterY(box)) - box.height / 2),
    ),
  );
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? distances.indexOf(minDistance) : -1;
}

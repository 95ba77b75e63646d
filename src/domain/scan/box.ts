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

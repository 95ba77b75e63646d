import { getCenterX, getCenterY } from './box';
import type { Box } from './scanResult';

/** Slopes up to about 7 degrees. */
const CANDIDATE_SLOPES = Array.from({ length: 25 }, (_, index) => (index - 12) / 100);
/** Evenly spaced rows also align with their neighbours at a steeper slope, which must lose. */
const SLOPE_PENALTY = 3;
const NEIGHBOR_COUNT = 5;
/** In text heights. */
const MAX_ALIGNMENT_ERROR = 1 / 3;

/** The offset between the centres of two boxes, in text heights. */
interface Offset {
  x: number;
  y: number;
}

/** Groups `boxes` into printed rows, top to bottom and each left to right, allowing for tilt. */
export function groupRows<Item extends Box>(boxes: Item[]): Item[][] {
  const slope = estimateSlope(boxes);
  const entries = boxes
    .map((box) => ({ box, level: getCenterY(box) - slope * getCenterX(box) }))
    .sort((first, second) => first.level - second.level);

  const rows: Item[][] = [];
  let row: Item[] = [];
  entries.forEach(({ box, level }, index) => {
    const previous = entries[index - 1];
    if (!previous || level - previous.level > Math.min(box.height, previous.box.height) * 0.45) {
      row = [];
      rows.push(row);
    }
    row.push(box);
  });
  return rows.map((items) => items.sort((first, second) => first.x - second.x));
}

/** Returns the slope at which the most side-by-side boxes align. */
function estimateSlope(boxes: Box[]): number {
  const offsets = getNeighborOffsets(boxes);
  let best = { slope: 0, score: 0 };
  for (const slope of CANDIDATE_SLOPES) {
    const score = measureAlignment(offsets, slope) * (1 - Math.abs(slope) * SLOPE_PENALTY);
    if (score > best.score) best = { slope, score };
  }
  return best.slope;
}

/** Each offset adds 1 when it lies on `slope`, falling to 0 at `MAX_ALIGNMENT_ERROR`. */
function measureAlignment(offsets: Offset[], slope: number): number {
  let alignment = 0;
  for (const { x, y } of offsets) {
    const error = (y - slope * x) / MAX_ALIGNMENT_ERROR;
    if (error * error < 1) alignment += 1 - error * error;
  }
  return alignment;
}

function getNeighborOffsets(boxes: Box[]): Offset[] {
  const sortedBoxes = [...boxes].sort((first, second) => first.y - second.y);
  const offsets: Offset[] = [];
  sortedBoxes.forEach((box, index) => {
    for (const other of sortedBoxes.slice(index + 1, index + 1 + NEIGHBOR_COUNT)) {
      const isSideBySide = other.x >= box.x + box.width || box.x >= other.x + other.width;
      if (!isSideBySide) continue;
      const height = Math.min(box.height, other.height);
      offsets.push({
        x: (getCenterX(other) - getCenterX(box)) / height,
        y: (getCenterY(other) - getCenterY(box)) / height,
      });
    }
  });
  return offsets;
}

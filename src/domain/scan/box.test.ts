import { findNearestBoxIndex } from './box';

const BOXES = [
  { x: 0, y: 0, width: 200, height: 10 },
  { x: 0, y: 30, width: 20, height: 10 },
];

it('measures the distance to the edge of a box, not to its centre', () => {
  expect(findNearestBoxIndex(BOXES, { x: 10, y: 18 }, 24)).toBe(0);
});

it('returns -1 when every box is beyond maxDistance', () => {
  expect(findNearestBoxIndex(BOXES, { x: 10, y: 65 }, 24)).toBe(-1);
});

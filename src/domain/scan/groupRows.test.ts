import fc from 'fast-check';
import { groupRows } from './groupRows';

function createRows(slope) {
  return [0, 36, 72, 108].map((y) =>
    [0, 330, 520].map((x) => ({ x, y: y + x * slope, width: 100, height: 28 })),
  );
}

it.each([0, 0.06, -0.1])('groups rows printed at slope %d', (slope) => {
  const rows = createRows(slope);

  expect(groupRows(rows.flat())).toEqual(rows);
});

it('returns the same rows for any input order', () => {
  const rows = createRows(0.03);

  fc.assert(
    fc.property(fc.shuffledSubarray(rows.flat(), { minLength: 12 }), (boxes) => {
      expect(groupRows(boxes)).toEqual(rows);
    }),
  );
});

import { createDailyPoints } from '../../../test/historyRoute';
import { createPlotData } from './createPlotData';

const POINTS = createDailyPoints('2027-01-01', [100, 104, 102, 108, 110]);

it('reduces the step line to its ends and its changes', () => {
  const stepPoints = createDailyPoints('2027-01-01', [90, 90, 95, 95, 95]);

  const { lines } = createPlotData(POINTS, { stepPoints });

  expect(lines.step.points).toEqual([stepPoints[0], stepPoints[2], stepPoints[4]]);
});

it.each([
  [10, 'below'],
  [90, 'inside'],
  [500, 'above'],
])('gives a reference line at %d the position %s', (referenceValue, expected) => {
  expect(createPlotData(POINTS, { referenceValue }).lines.reference.position).toBe(expected);
});

it('drops a marker dated before the series', () => {
  const markers = [{ date: '2026-12-31', value: 100, kind: 'buy' }];

  expect(createPlotData(POINTS, { markers }).markers).toEqual([]);
});

it('moves a marker at a price of zero to the bottom of the range', () => {
  const markers = [{ date: '2027-01-02', value: 0, kind: 'buy' }];

  expect(createPlotData(POINTS, { markers }).markers).toMatchObject([{ value: 100 }]);
});

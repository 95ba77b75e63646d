import { mergeMarkers } from './chartMarkers';
import { createChartScale } from './chartScale';

const POINTS = [
  { date: '2027-01-01', value: 10 },
  { date: '2027-01-02', value: 20 },
  { date: '2027-01-05', value: 30 },
];
const scale = createChartScale(
  POINTS,
  { min: 10, max: 30 },
  { left: 0, right: 400, top: 0, bottom: 100 },
);

it('positions a point by its date, not by its index', () => {
  expect(scale.getX('2027-01-02')).toBe(100);
});

it('positions a higher value nearer to the top', () => {
  expect(scale.getY(25)).toBe(25);
});

it.each([
  [-50, '2027-01-01'],
  [60, '2027-01-02'],
  [300, '2027-01-02'],
  [900, '2027-01-05'],
])('finds at x = %d the point of %s', (x, expectedDate) => {
  expect(scale.findPoint(x).date).toBe(expectedDate);
});

it('merges overlapping markers only if they are of one kind', () => {
  const markers = ['buy', 'buy', 'sell'].map((kind) => ({ ...POINTS[0], kind }));

  expect(mergeMarkers(markers, scale).map((marker) => marker.kind)).toEqual(['buy', 'sell']);
});

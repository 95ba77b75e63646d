import fc from 'fast-check';
import { createDailyPoints } from '../../../test/historyRoute';
import { downsamplePoints } from './downsamplePoints';

const MAX_COUNT = 20;

function assertSample(checkSample) {
  const values = fc.array(fc.integer(), { minLength: 2, maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(values, (generatedValues) => {
      const points = createDailyPoints('2026-01-01', generatedValues);
      checkSample(downsamplePoints(points, MAX_COUNT), points);
    }),
  );
}

it('returns a short series unchanged', () => {
  const points = createDailyPoints('2026-01-01', [3, 1, 2]);

  expect(downsamplePoints(points, MAX_COUNT)).toEqual(points);
});

it('returns at most maxCount points', () => {
  assertSample((sample) => expect(sample.length).toBeLessThanOrEqual(MAX_COUNT));
});

it('keeps the order of the points', () => {
  assertSample((sample, points) =>
    expect(sample).toEqual(points.filter((point) => sample.includes(point))),
  );
});

it('keeps the first and the last point', () => {
  assertSample((sample, points) =>
    expect([sample[0], sample.at(-1)]).toEqual([points[0], points.at(-1)]),
  );
});

it.each(['min', 'max'])('keeps the %s value', (functionName) => {
  const getExtreme = (points) => Math[functionName](...points.map((point) => point.value));

  assertSample((sample, points) => expect(getExtreme(sample)).toBe(getExtreme(points)));
});

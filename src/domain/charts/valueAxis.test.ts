import fc from 'fast-check';
import { getValueRange, listValueTicks } from './valueAxis';

describe('getValueRange', () => {
  it.each([
    ['spans the series', [100, 110], [], { min: 100, max: 110 }],
    ['includes a near overlay', [100, 110], [80], { min: 80, max: 110 }],
    ['excludes an overlay that would flatten the series', [100, 110], [5], { min: 100, max: 110 }],
    ['includes any overlay of a flat series', [100, 100], [5], { min: 5, max: 100 }],
    ['centres a flat series', [1000, 1000], [], { min: 999, max: 1001 }],
    ['has a height for a series of zeros', [0, 0], [], { min: 0, max: 1 }],
  ])('%s', (_description, seriesValues, overlayValues, expected) => {
    expect(getValueRange(seriesValues, overlayValues)).toEqual(expected);
  });
});

describe('listValueTicks', () => {
  it.each([
    [38_000, 48_200, ['40.0', '42.5', '45.0', '47.5'], 'thousand'],
    [900_000, 3_100_000, ['1', '2', '3'], 'million'],
    [64_990, 65_012, ['64.99', '65.00', '65.01'], 'thousand'],
    [16.95, 17.25, ['17.0', '17.1', '17.2'], 'one'],
    [0.0000149, 0.0000172, ['0.000015', '0.000016', '0.000017'], 'one'],
  ])('labels %d to %d as %j in the unit %s', (min, max, expectedDigits, unit) => {
    expect(listValueTicks({ min, max })).toMatchObject(
      expectedDigits.map((digits) => ({ digits, unit })),
    );
  });

  it('gives any series two to four distinct labels', () => {
    const values = fc.array(fc.integer({ min: -1e6, max: 1e6 }), { minLength: 2 });
    fc.assert(
      fc.property(values, fc.integer({ min: -14, max: 12 }), (mantissas, exponent) => {
        const ticks = listValueTicks(
          getValueRange(mantissas.map((value) => value * 10 ** exponent)),
        );

        expect([2, 3, 4]).toContain(new Set(ticks.map((tick) => tick.digits)).size);
      }),
    );
  });
});

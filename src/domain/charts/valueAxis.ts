import { Decimal } from '../money/decimal';

/** An overlay may widen the axis to this multiple of the series' span. More would flatten the line. */
const MAX_SPAN_RATIO = 6;
/** A narrower span, relative to the values, would magnify rounding noise into a trend. */
const MIN_RELATIVE_SPAN = 0.001;
const MAX_TICK_COUNT = 4;
const TICK_STEP_FACTORS = [2, 2.5, 4, 5, 10, 20, 25, 40];
const COMPACT_UNITS = [
  { name: 'trillion', exponent: 12 },
  { name: 'billion', exponent: 9 },
  { name: 'million', exponent: 6 },
  { name: 'thousand', exponent: 3 },
] as const;
const MAX_COMPACT_DECIMALS = 2;
const MIN_COMPACT_VALUE = 10_000;

export interface ValueRange {
  min: number;
  max: number;
}

export interface ValueTick {
  value: number;
  /** `value` in `unit`s, with the same decimals in every tick of an axis. */
  digits: string;
  unit: (typeof COMPACT_UNITS)[number]['name'] | 'one';
}

/**
 * Returns the range that shows `seriesValues`, widened for each overlay value that is near enough.
 * `max` is always above `min`.
 */
export function getValueRange(
  seriesValues: readonly number[],
  overlayValues: readonly number[] = [],
): ValueRange {
  const series = getBounds(seriesValues);
  const maxDistance = isFlat(series) ? Infinity : (series.max - series.min) * (MAX_SPAN_RATIO - 1);
  const nearValues = overlayValues.filter(
    (value) => value >= series.min - maxDistance && value <= series.max + maxDistance,
  );
  const range = getBounds([series.min, series.max, ...nearValues]);
  if (!isFlat(range)) return range;

  const margin = Math.abs(range.max) * MIN_RELATIVE_SPAN;
  return margin === 0 ? { min: 0, max: 1 } : { min: range.min - margin, max: range.max + margin };
}

/** Returns two to four round values within `range`, in ascending order. */
export function listValueTicks({ min, max }: ValueRange): ValueTick[] {
  const spanExponent = new Decimal(max - min).e ?? 0;
  const candidates = TICK_STEP_FACTORS.map((factor) => {
    const step = new Decimal(factor).shiftedBy(spanExponent - 1);
    const firstIndex = Math.ceil(min / step.toNumber());
    return { step, firstIndex, count: Math.floor(max / step.toNumber()) - firstIndex + 1 };
  });
  const { step, firstIndex, count } = candidates.find((item) => item.count <= MAX_TICK_COUNT)!;

  const getDecimals = (exponent: number): number => step.shiftedBy(-exponent).decimalPlaces() ?? 0;
  const magnitude = Math.max(-min, max);
  const { name, exponent } = COMPACT_UNITS.find(
    (unit) =>
      magnitude >= Math.max(10 ** unit.exponent, MIN_COMPACT_VALUE) &&
      getDecimals(unit.exponent) <= MAX_COMPACT_DECIMALS,
  ) ?? { name: 'one', exponent: 0 };

  return Array.from({ length: count }, (_, index) => {
    const value = step.times(firstIndex + index);
    const digits = value.shiftedBy(-exponent).toFixed(getDecimals(exponent));
    return { value: value.toNumber(), digits, unit: name };
  });
}

function getBounds(values: readonly number[]): ValueRange {
  return {
    min: values.reduce((min, value) => Math.min(min, value)),
    max: values.reduce((max, value) => Math.max(max, value)),
  };
}

function isFlat({ min, max }: ValueRange): boolean {
  return max - min <= Math.abs(max) * MIN_RELATIVE_SPAN;
}

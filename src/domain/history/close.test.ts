import { createCloses, getDate } from './__fixtures__/createMarketData';
import { areClosesEqual, findCloseForDate, mergeCloses } from './close';

describe('findCloseForDate', () => {
  const closes = createCloses({ 2: 10, 3: 11, 6: 12 });

  it.each([
    ['the close of that date', 2, '10'],
    ["Friday's close for a Sunday", 5, '11'],
    ['a close that is 7 days old', 13, '12'],
    ['nothing when the latest close is 8 days old', 14, undefined],
    ['nothing before the first close', 1, undefined],
  ])('returns %s', (_, day, expected) => {
    expect(findCloseForDate(closes, getDate(day))?.close).toBe(expected);
  });
});

describe('mergeCloses', () => {
  it('keeps each date once, in ascending order', () => {
    const first = { MXN: createCloses({ 2: 20, 5: 50 }) };
    const second = { MXN: createCloses({ 1: 10, 5: 55 }) };

    expect(mergeCloses(first, second)).toEqual({ MXN: createCloses({ 1: 10, 2: 20, 5: 55 }) });
  });

  it('keeps an asset that only one argument has', () => {
    const closes = createCloses({ 1: 10 });

    expect(mergeCloses({ MXN: closes }, { RUB: closes })).toEqual({ MXN: closes, RUB: closes });
  });
});

describe('areClosesEqual', () => {
  it.each([
    [true, 'a copy', { MXN: createCloses({ 1: 10 }) }],
    [false, 'a corrected close', { MXN: createCloses({ 1: 11 }) }],
    [false, 'another date', { MXN: createCloses({ 2: 10 }) }],
    [false, 'an added close', { MXN: createCloses({ 1: 10, 2: 10 }) }],
    [false, 'an added asset', { MXN: createCloses({ 1: 10 }), RUB: createCloses({ 1: 10 }) }],
  ])('is %s for %s', (expected, _, closesByAssetCode) => {
    expect(areClosesEqual({ MXN: createCloses({ 1: 10 }) }, closesByAssetCode)).toBe(expected);
  });
});

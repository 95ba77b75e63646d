import { canScan, getRemainingScanCount, recordSuccessfulScan } from './scanAllowance';

const NOON = new Date(2027, 0, 8, 12);
const PREVIOUS_NOON = new Date(2027, 0, 7, 12);
const NEXT_MIDNIGHT = new Date(2027, 0, 9);
const EXHAUSTED_USAGE = { localDate: '2027-01-08', successCount: 5 };

describe('getRemainingScanCount', () => {
  it('returns 5 on Free before the first scan', () => {
    expect(getRemainingScanCount('free', null, NOON)).toBe(5);
  });

  it('returns 4 on Free after one successful scan', () => {
    expect(getRemainingScanCount('free', recordSuccessfulScan(null, NOON), NOON)).toBe(4);
  });

  it('returns null on Premium', () => {
    expect(getRemainingScanCount('premium', EXHAUSTED_USAGE, NOON)).toBeNull();
  });

  it('returns 0 when successCount exceeds the limit', () => {
    expect(getRemainingScanCount('free', { ...EXHAUSTED_USAGE, successCount: 9 }, NOON)).toBe(0);
  });
});

describe('canScan', () => {
  it('is false one millisecond before local midnight', () => {
    expect(canScan('free', EXHAUSTED_USAGE, new Date(NEXT_MIDNIGHT - 1))).toBe(false);
  });

  it('is true at local midnight', () => {
    expect(canScan('free', EXHAUSTED_USAGE, NEXT_MIDNIGHT)).toBe(true);
  });

  it('stays false when the clock moves back a day', () => {
    expect(canScan('free', EXHAUSTED_USAGE, PREVIOUS_NOON)).toBe(false);
  });

  it('is true on Premium with an exhausted Free allowance', () => {
    expect(canScan('premium', EXHAUSTED_USAGE, NOON)).toBe(true);
  });
});

describe('recordSuccessfulScan', () => {
  it('restarts the count on a later date', () => {
    expect(recordSuccessfulScan(EXHAUSTED_USAGE, NEXT_MIDNIGHT)).toEqual({
      localDate: '2027-01-09',
      successCount: 1,
    });
  });

  it('keeps the stored date when the clock moves back', () => {
    const usage = { localDate: '2027-01-08', successCount: 2 };

    expect(recordSuccessfulScan(usage, PREVIOUS_NOON)).toEqual({ ...usage, successCount: 3 });
  });
});

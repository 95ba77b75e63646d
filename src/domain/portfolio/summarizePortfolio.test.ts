import { getSummaryStartDate } from './summarizePortfolio';

describe('getSummaryStartDate', () => {
  it('is one month before currentDate', () => {
    expect(getSummaryStartDate('2025-03-15', '2025-03-14')).toBe('2025-02-15');
  });

  it('is previousCloseDate when the snapshot is more than a month old', () => {
    expect(getSummaryStartDate('2025-03-15', '2025-01-09')).toBe('2025-01-09');
  });
});

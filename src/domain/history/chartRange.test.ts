import { getRangeStartDate } from './chartRange';

it.each([
  ['1W', '2027-01-08', '2027-01-01'],
  ['1M', '2027-01-08', '2026-12-08'],
  ['1M', '2025-03-31', '2025-02-28'],
  ['3M', '2027-01-08', '2026-10-08'],
  ['1Y', '2024-02-29', '2023-02-28'],
  ['All', '2027-01-08', '1970-01-01'],
])('starts the %s range that ends on %s on %s', (range, currentDate, expected) => {
  expect(getRangeStartDate(range, currentDate)).toBe(expected);
});

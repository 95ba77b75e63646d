import { getFixedTimeZone } from './fixedTimeZone';

it.each([
  [0, 'Etc/GMT+0'],
  [180, 'Etc/GMT-3'],
  [-360, 'Etc/GMT+6'],
  [330, 'Asia/Kolkata'],
  [765, 'Etc/GMT-13'],
])('maps an offset of %i minutes to %s', (offsetMinutes, expectedTimeZone) => {
  expect(getFixedTimeZone(offsetMinutes)).toBe(expectedTimeZone);
});

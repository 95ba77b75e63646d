import { getTimeOfDay, parseTimeOfDay } from './timeOfDay';

it.each(['00:00', '02:30', '09:05', '23:59'])('converts %s to a Date and back', (timeOfDay) => {
  expect(getTimeOfDay(parseTimeOfDay(timeOfDay))).toBe(timeOfDay);
});

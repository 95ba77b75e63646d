import { subMinutes } from 'date-fns';
import { CURRENT_TIME } from '../../../test/factories';
import { getAge } from './getAge';

it.each([
  [-5, 0, 'now'],
  [0.9, 0, 'now'],
  [59, 59, 'minutes'],
  [199, 3, 'hours'],
  [2880, 2, 'days'],
])('describes %d minutes as %i %s', (minutes, count, unit) => {
  expect(getAge(subMinutes(CURRENT_TIME, minutes), CURRENT_TIME)).toEqual({ unit, count });
});

import { addHours, subMinutes } from 'date-fns';
import { CURRENT_TIME } from '../../../test/factories';
import { getNextRefreshTime } from './refreshPolicy';

it.each([
  ['free', 24],
  ['premium', 1],
])('on the %s tier waits %i hours', (tier, intervalHours) => {
  const lastRefreshAt = subMinutes(CURRENT_TIME, 59);

  expect(getNextRefreshTime(lastRefreshAt, tier, CURRENT_TIME)).toEqual(
    addHours(lastRefreshAt, intervalHours),
  );
});

it.each([
  ['missing', undefined],
  ['exactly one interval old', addHours(CURRENT_TIME, -24)],
  ['in the future', addHours(CURRENT_TIME, 1)],
])('permits a refresh when lastRefreshAt is %s', (_description, lastRefreshAt) => {
  expect(getNextRefreshTime(lastRefreshAt, 'free', CURRENT_TIME)).toBeNull();
});

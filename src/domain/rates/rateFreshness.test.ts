import { addHours, subDays, subMinutes } from 'date-fns';
import { createSnapshot, CURRENT_TIME } from '../../../test/factories';
import { getRateFreshness } from './rateFreshness';

it.each([
  [90, false],
  [91, true],
])('reports a rate %i minutes old at download with isLagging %s', (ageMinutes, expected) => {
  const snapshot = createSnapshot({ publishedAt: subMinutes(CURRENT_TIME, ageMinutes) });

  expect(getRateFreshness(snapshot, ['MXN'], CURRENT_TIME).isLagging).toBe(expected);
});

it.each([
  [96, false],
  [97, true],
])('reports a rate published %i hours ago with isOutdated %s', (ageHours, expected) => {
  const currentTime = addHours(CURRENT_TIME, ageHours);

  expect(getRateFreshness(createSnapshot(), ['MXN'], currentTime).isOutdated).toBe(expected);
});

it('ignores rates that are not on screen', () => {
  const snapshot = createSnapshot();
  snapshot.publishedAtByCode.RUB = subDays(CURRENT_TIME, 30);

  expect(getRateFreshness(snapshot, ['USD', 'MXN'], CURRENT_TIME).publishedAt).toEqual(
    CURRENT_TIME,
  );
});

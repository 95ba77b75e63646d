import { execFileSync } from 'node:child_process';
import { addCalendarDays } from './calendarDate';

it.each([
  ['2024-02-28', 1, '2024-02-29'],
  ['2025-01-01', -1, '2024-12-31'],
])('moves %s by %i days to %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

// A Jest worker cannot change its time zone, so these cases run in a child process.
it.each(['America/Mexico_City', 'Asia/Vladivostok'])('keeps 2025-03-01 in %s', (timeZone) => {
  const script = `
    const { getLocalDate, getLocalNoon } = require('./calendarDate.ts');
    process.stdout.write(getLocalDate(getLocalNoon('2025-03-01')));
  `;

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
  });

  expect(String(output)).toBe('2025-03-01');
});

import { createDateParser } from './dateColumn';

function parseFirstCell(cells) {
  return createDateParser(() => cells, '2027-01-08')(cells[0]);
}

describe('createDateParser', () => {
  it.each([
    '2025-01-06',
    '2025/1/6',
    '20250106',
    '2025-01-06T23:30:00-06:00',
    '2025-01-06T00:00:00.000Z',
    '06.01.2025',
    '6.1.25',
    '06.01.2025 0:00',
    '6 Jan 2025',
    '6-Jan-25',
    'Jan 6, 2025 3:15 PM',
    'Monday, January 6th, 2025',
    '06-ene-25',
    'lunes, 6 de enero de 2025',
    '6 ene. 2025 03:15 p. m.',
    '6 января 2025 г.',
    '06.янв.25',
  ])('reads %j as 6 January 2025', (cell) => {
    expect(parseFirstCell([cell])).toEqual({ date: '2025-01-06' });
  });

  it.each(['en-US', 'en-GB', 'es-MX', 'es-ES', 'ru-RU'])(
    'reads every month as %s formats it',
    (locale) => {
      const times = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2025, month, 25)));
      const expected = times.map((time) => ({ date: time.toISOString().slice(0, 10) }));

      for (const dateStyle of ['short', 'medium', 'long', 'full']) {
        const formatter = new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' });
        expect(times.map((time) => parseFirstCell([formatter.format(time)]))).toEqual(expected);
      }
    },
  );

  it.each([
    ['03/04/2025', ['25/04/2025'], { date: '2025-04-03' }],
    ['03/04/2025', ['04/25/2025'], { date: '2025-03-04' }],
    ['03.04.2025', ['04.25.2025'], { date: '2025-03-04' }],
    ['03.04.2025', ['04/25/2025'], { date: '2025-04-03' }],
    ['03/03/2025', [], { date: '2025-03-03' }],
    ['03/04/2025', [], 'ambiguous'],
    ['03/04/2025', ['45/04/2025'], 'ambiguous'],
    ['03/04/2025', ['25/04/2025', '04/25/2025'], 'ambiguous'],
    ['25-01-06', [], 'ambiguous'],
  ])('reads %j beside %j as %j', (cell, otherCells, expected) => {
    expect(parseFirstCell([cell, ...otherCells])).toEqual(expected);
  });

  it.each(['2025-02-30', '2025-13-01', '45663', 'Jan-25', '6 Foo 2025', '6.1.202', 'yesterday'])(
    'rejects %j',
    (cell) => {
      expect(parseFirstCell([cell])).toBe('invalid');
    },
  );
});

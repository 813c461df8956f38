import { GERMAN_LOCALE, US_LOCALE } from '../../../test/support/locales';
import { formatDay, formatSortableTime, formatTime, isSameDay } from '../dates';

describe('formatDay', () => {
  const newYearMorning = new Date(2027, 0, 1, 0, 5);

  test.each([
    [new Date(2027, 0, 1, 23, 59), 'Today'],
    [new Date(2026, 11, 31, 23, 59), 'Yesterday'],
    [new Date(2026, 11, 31, 0, 0), 'Yesterday'],
    [new Date(2026, 11, 30, 23, 59), 'Dec 30, 2026'],
    [new Date(2027, 0, 2), 'Jan 2, 2027'],
    [new Date(NaN), 'Unknown date'],
  ])('%s is "%s"', (date, expectedText) => {
    expect(formatDay(date, newYearMorning, US_LOCALE)).toBe(expectedText);
  });

  test("writes a date in the phone's language", () => {
    expect(formatDay(new Date(2026, 4, 4), newYearMorning, GERMAN_LOCALE)).toBe('4. Mai 2026');
  });
});

test.each([
  [false, /^3:05\sPM$/],
  [true, /^15:05$/],
])('formatTime follows uses24HourClock = %s', (uses24HourClock, expectedPattern) => {
  const locale = { ...US_LOCALE, uses24HourClock };
  expect(formatTime(new Date(2026, 4, 4, 15, 5), locale)).toMatch(expectedPattern);
});

test('the same date of another year is not the same day', () => {
  expect(isSameDay(new Date(2026, 4, 4), new Date(2027, 4, 4))).toBe(false);
});

test('formatSortableTime writes the local time, not UTC', () => {
  const date = new Date('2026-05-04T03:08:09Z');
  jest.spyOn(date, 'getTimezoneOffset').mockReturnValue(300);
  expect(formatSortableTime(date)).toBe('2026-05-03 22:08:09');
});

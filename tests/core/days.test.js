import fc from 'fast-check';
import { dayIn, daysBetween, daysEvery, isDate, toDate, weekdayOf } from '@/core/days';

const MS_IN_DAY = 86_400_000;
const anyDay = fc.noBias(fc.nat(376_000)).map((count) => new Date(count * MS_IN_DAY));
const written = (day) => day.toISOString().slice(0, 10);

test('the days between two dates, and their weekdays, agree with the calendar', () => {
  fc.assert(
    fc.property(anyDay, anyDay, (a, b) => {
      expect(daysBetween(written(a), written(b))).toBe((b - a) / MS_IN_DAY);
      expect(weekdayOf(written(a))).toBe(a.getUTCDay());
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['2028-02-29', true],
  ['2000-02-29', true],
  ['2027-02-29', false],
  ['2100-02-29', false],
  ['2027-04-31', false],
  ['2027-04-00', false],
  ['2027-13-01', false],
  ['2027-4-1', false],
  [20_270_401, false],
])('%j is a date: %s', (value, expected) => expect(isDate(value)).toBe(expected));

test('a due day past a month’s end is its last day', () => {
  expect([toDate('2027-02', 31), toDate('2027-03', 5)]).toEqual(['2027-02-28', '2027-03-05']);
  expect(dayIn('2027-02', null)).toBeNull();
});

test.each([
  [7, '2026-11-02', '2027-03', [1, 8, 15, 22, 29]],
  [7, '2027-06-07', '2027-02', [1, 8, 15, 22]],
  [14, '2026-12-18', '2027-01', [1, 15, 29]],
  [14, '2028-02-15', '2028-02', [1, 15, 29]],
])('every %i days from %s, %s has the days %j', (interval, date, period, days) => {
  expect(daysEvery(interval, date, period)).toEqual(days);
});

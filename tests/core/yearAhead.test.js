import fc from 'fast-check';
import { forecastHousehold } from '@/core/forecast/household';
import { homesCountedWith, yearAhead } from '@/core/forecast/yearAhead';
import { anyBills, anyPlan, categoryOf, categoryWith, monthsFrom } from '../support/categories';

function yearOf(...categories) {
  const { entries, calendar } = forecastHousehold(categories, '2027-01');
  return yearAhead(entries, calendar);
}

const steady = (first, count, minor, fields) =>
  categoryWith(monthsFrom(first, Array(count).fill(minor)), fields);

test('what is put aside covers the year, with less than a unit a month to spare', () => {
  const anyCategory = fc.tuple(anyBills, anyPlan).map((parts) => categoryOf(...parts));
  fc.assert(
    fc.property(fc.array(anyCategory, { minLength: 1, maxLength: 3 }), (categories) => {
      const { setAsideMinor, totalMinor, months } = yearOf(...categories);
      expect(setAsideMinor % 100).toBe(0);
      expect(12 * setAsideMinor - totalMinor).toBeGreaterThanOrEqual(0);
      expect(12 * setAsideMinor - totalMinor).toBeLessThan(1200);
      const { total } = forecastHousehold(categories, '2027-01');
      expect(months[0]).toMatchObject(total);
    }),
    { numRuns: 40, seed: 15 },
  );
});

test('a bill that comes now and then counts its last 12 months once, and in no month', () => {
  const repairs = categoryWith(
    { '2025-12': 5000, '2026-01': 38_000, '2026-08': 22_000 },
    { kind: 'occasional' },
  );
  const { occasional, totalMinor, months } = yearOf(steady('2026-01', 12, 3000), repairs);
  expect(occasional).toEqual([{ category: repairs, forecastMinor: 60_000 }]);
  expect([totalMinor, ...new Set(months.map((month) => month.forecastMinor))]).toEqual([
    96_000, 3000,
  ]);
});

describe('the comparison with the last 12 months', () => {
  test('counts a bill that has stopped since', () => {
    const stopped = steady('2026-01', 6, 2000, { kind: 'stopped' });
    expect(yearOf(steady('2026-01', 12, 3000), stopped).comparison).toEqual({
      aheadMinor: 36_000,
      billedMinor: 48_000,
      changePct: -25,
      isWhole: true,
    });
  });

  test('does not take months that were never entered for a rise', () => {
    const { comparison } = yearOf(steady('2026-01', 12, 3000), steady('2026-11', 2, 90_000));
    expect(comparison).toEqual({
      aheadMinor: 216_000,
      billedMinor: 216_000,
      changePct: 0,
      isWhole: false,
    });
  });

  test('ends with this month only once its bills are in', () => {
    const entered = steady('2026-02', 12, 3000);
    expect(yearOf(entered).comparison.isWhole).toBe(true);
    expect(yearOf(entered, steady('2026-01', 12, 500)).comparison.billedMinor).toBe(39_000);
  });

  test('is left out when they have no bills', () => {
    expect(yearOf(steady('2018-01', 12, 3000)).comparison).toBeNull();
  });
});

test('homes are added only within a currency, and never the sample', () => {
  const [home, cabin, abroad, sample] = [
    { currency: 'USD' },
    { currency: 'USD' },
    { currency: 'TRY' },
    { currency: 'USD', isSample: true },
  ];
  const homes = [home, cabin, abroad, sample];
  expect(homesCountedWith(home, homes)).toEqual([home, cabin]);
  expect(homesCountedWith(sample, homes)).toEqual([sample]);
});

import { accuracyOverTime, scoreOf } from '@/core/accuracy';
import { earlierEmptyPeriod, slipOf, tidyNote, usualBill } from '@/core/bills';
import { nameFault, nameKey, tidyName } from '@/core/names';

test('a slip is strictly over five times or under a fifth of the usual bill', () => {
  expect([199, 200, 5000, 5001].map((amount) => slipOf(amount, 1000))).toEqual([
    'low',
    null,
    null,
    'high',
  ]);
  expect(slipOf(5001, null)).toBeNull();
});

test('the usual bill is one bill, not a month of them, and a spike or a zero does not move it', () => {
  const months = [
    [3000, 3],
    [1100, 1],
    [900_000, 1],
    [0, 1],
  ].map(([totalMinor, billCount]) => ({ totalMinor, billCount }));
  expect(usualBill(months)).toBe(1100);
  expect(usualBill([])).toBeNull();
});

test('the next month to fill skips billed ones, and ends at 1970', () => {
  expect(earlierEmptyPeriod('2026-02', ['2026-01', '2025-12'])).toBe('2025-11');
  expect(earlierEmptyPeriod('1970-02', ['1970-01'])).toBeNull();
});

test('notes and names lose only what SQLite could not give back', () => {
  expect(tidyNote(' a\r\nb\0 💡\ud83d ')).toBe('a\nb 💡');
  expect(tidyNote('  ')).toBeNull();
  expect(tidyName(' Site\n Aidatı\udca1 ')).toBe('Site Aidatı');
});

test.each([
  ['İNTERNET', ' ınternet '],
  ['DOĞALGAZ', 'gas'],
  ['Dog\u0306algaz', 'Doğalgaz'],
  ['SİTE AİDATI', 'Site Aidatı'],
])('%s and %s are one name', (a, b) => {
  expect(nameKey(a)).toBe(nameKey(b));
});

test('a name is measured in characters', () => {
  expect([30, 31].map((length) => nameFault('💡'.repeat(length), 30))).toEqual([null, 'tooLong']);
});

test('accuracy uses the last six scored months, and rounds an exact half up', () => {
  const month = (forecastMinor, actualMinor) => ({ forecastMinor, actualMinor });
  const sixGood = [month(0, 100), ...Array(6).fill(month(100, 100)), month(5, 0), month(5, null)];
  expect(scoreOf(sixGood)).toEqual({ score: 100, count: 6 });
  expect(scoreOf([month(113, 200)]).score).toBe(57);
  expect(scoreOf([month(900, 100)]).score).toBe(0);
});

test('accuracy over time says why a month is left out, and omits months still to come', () => {
  const snapshots = [true, true, false, true, false].map((frozen, at) => ({
    period: `2026-0${at + 1}`,
    forecastMinor: 80,
    frozen,
  }));
  const months = accuracyOverTime(
    snapshots,
    { '2026-01': 100, '2026-02': 0, '2026-04': 80 },
    '2026-04',
  );
  expect(months.map((month) => month.leftOut ?? month.score)).toEqual([
    80,
    'zeroBill',
    'noBill',
    90,
  ]);
});

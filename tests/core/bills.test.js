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

test.each(['\u200b\u200b', ' \u2060 ', '\u3164', '\u2800', '\ufe0f\u200d', '\u{e0020}'])(
  'a name that shows nothing is empty (%#)',
  (name) => expect(nameFault(name, 30)).toBe('empty'),
);

test('a character that shows nothing does not make a name a new one', () => {
  expect(nameFault('Wa\u200bter', 30, [{ name: 'Water' }])).toBe('taken');
  expect(nameFault('👨‍👩‍👧', 30)).toBeNull();
});

test('a name is measured in characters', () => {
  expect([30, 31].map((length) => nameFault('💡'.repeat(length), 30))).toEqual([null, 'tooLong']);
});

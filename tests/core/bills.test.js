import { tidyNote } from '@/core/bills';
import { nameFault, nameKey, tidyName } from '@/core/names';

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

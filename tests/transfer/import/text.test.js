import fc from 'fast-check';
import { LANGUAGES } from '@/core/languages';
import { textFor } from '@/text';
import { billsAsCsv } from '@/transfer/export/csv';
import { billsAsXlsx } from '@/transfer/export/xlsx';
import { guardText, unguardText } from '@/transfer/textGuard';
import { csv, guess, outcome, read, refusal } from './files';

const encoded = (text, encoding) => ({ name: 'bills.csv', bytes: Buffer.from(text, encoding) });

test('a byte-order mark decides the encoding', async () => {
  const text = '\ufeff2026-03\tDoğalgaz\t5';
  const bigEndian = { name: 'bills.txt', bytes: Buffer.from(text, 'utf16le').swap16() };
  for (const file of [encoded(text, 'utf8'), encoded(text, 'utf16le'), bigEndian]) {
    expect(await outcome(file, { encoding: 'windows-1252' })).toEqual(['2026-03 Doğalgaz 500']);
  }
});

test('Windows text is refused until its encoding is chosen', async () => {
  const file = encoded('2026-03;Do\xf0algaz;5', 'latin1');
  await expect(read(file)).rejects.toMatchObject(refusal('ask.encoding'));
  expect(await outcome(file, { encoding: 'windows-1254' })).toEqual(['2026-03 Doğalgaz 500']);
});

test.each(LANGUAGES)("the app's own exports in %s read back with no choices", async (language) => {
  const bills = [
    { period: '2026-03', category: '=Gas', amountMinor: 325000, note: '-1, "so";\nlate' },
    { period: '2026-04', category: 'Total', amountMinor: 5, note: null },
    { period: '1970-01', category: '2026', amountMinor: 0, note: "'@home" },
  ];
  const text = textFor(language);
  const files = [csv(billsAsCsv(bills, text)), { name: 'a.xlsx', bytes: billsAsXlsx(bills, text) }];
  for (const file of files) expect(await read(file)).toMatchObject({ bills, errors: [] });
});

test('guarded text never starts a formula, and unguards to itself', () => {
  const texts = fc.string({ unit: fc.constantFrom(..."'=+-@\t\r a1") });
  fc.assert(
    fc.property(texts, (text) => {
      expect(guardText(text)).not.toMatch(/^[=+\-@\t\r]/);
      expect(unguardText(guardText(text))).toBe(text);
    }),
  );
  expect(unguardText("'tis paid")).toBe("'tis paid");
});

test('names and notes are read up to their limits, and never cut', async () => {
  const [name, note] = ['🔥'.repeat(30), 'n'.repeat(500)];
  const rows = [`${name},1,${note}`, `${name}x,1,`, `Gas,1,${note}x`, ' ,1,'];
  const file = csv('Date,Category,Amount,Note', ...rows.map((row) => `2026-03,${row}`));
  expect(await outcome(file)).toEqual([
    `2026-03 ${name} 100`,
    ...['row 3 category.tooLong', 'row 4 note.tooLong', 'row 5 category.empty'],
  ]);
});

test.each(LANGUAGES)('each row error names its value in %s', async (language) => {
  const values = ['2026-13', '1969-12', '2031-01', 'free', '−18.00', '99999999', 'spare'];
  const file = csv(
    'Date,Category,Amount',
    ...values.slice(0, 3).map((date) => `${date},Gas,1`),
    ...values.slice(3, 6).map((amount) => `2026-03,Gas,${amount}`),
    '2026-03,Gas,5,spare',
  );
  const { errors } = await guess(file);
  expect(errors.map(({ code, details }) => textFor(language).t(code, details))).toEqual(
    values.map((value) => expect.stringContaining(`“${value}”`)),
  );
});

test('quoted cells survive in a file that is parsed in several pieces', async () => {
  const note = `"a"",\n${'b'.repeat(200)}" `;
  const rows = Array.from({ length: 6000 }, () => `2026-03,Gas,"1.50",${note}`);
  const { bills, errors } = await read(csv('Date,Category,Amount,Note', ...rows, 'x,Gas,1,'));
  expect(bills).toHaveLength(6000);
  expect(new Set(bills.map((bill) => bill.note))).toEqual(new Set([`a",\n${'b'.repeat(200)}`]));
  expect(errors).toMatchObject([{ row: 6002 }]);
});

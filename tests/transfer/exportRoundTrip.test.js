import fc from 'fast-check';
import { isOneOff } from '@/core/plan/ledger';
import { MAX_AMOUNT_MINOR } from '@/core/limits';
import { tidyName } from '@/core/names';
import { addMonths, FIRST_PERIOD } from '@/core/periods';
import { readBillsForExport } from '@/storage/exports';
import { exported, householdWith } from './export.support';
import { filed } from './import/files';

const AWKWARD = [
  ...['=1+1', "'=1+1", '-5', '+90 555', '@home', "'", '<b>', '&lt;', '_x0041_', '"', 'a,b', 'a;b'],
  ...['a\tb', 'a\nb', 'a  b', '007', '12,50', '2024-01', 'NA', 'TRUE', 'sep=;', 'Site Aidatı 🔥'],
  ...['Total', 'Month', 'Gas', 'Su', 'Natural gas', 'Electric', 'Salary', '#3'],
];

const anyText = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD), weight: 3 },
  { arbitrary: fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 12 }), weight: 1 },
);

const anyBill = fc.record({
  period: fc.nat(56 * 12).map((months) => addMonths(FIRST_PERIOD, months)),
  category: anyText.filter((name) => tidyName(name) !== ''),
  amountMinor: fc.oneof(fc.nat(500_000), fc.nat(MAX_AMOUNT_MINOR)),
  note: fc.option(anyText, { freq: 2 }),
  isOneOff: fc.boolean(),
});

async function billsOf(home) {
  const names = new Map((await home.categories()).map(({ id, name }) => [id, name]));
  const bills = await home.store.read(readBillsForExport, home.profileId, null);
  return bills.map((bill) => [
    bill.period,
    names.get(bill.categoryId),
    bill.amountMinor,
    bill.note,
    isOneOff(bill),
  ]);
}

test.each([
  ['csv', 'en'],
  ['csv', 'tr'],
  ['xlsx', 'en'],
  ['xlsx', 'tr'],
])('%s in %s imports back to the same bills, with nothing to choose', async (format, language) => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyBill, { minLength: 1, maxLength: 8 }), async (rows) => {
      const home = await householdWith(rows);
      const { name, content } = await exported(home, format, language);
      const file = { name, bytes: Uint8Array.from(Buffer.from(content)) };
      const { bills, errors, asks } = await filed(file);
      expect([errors, asks]).toEqual([[], []]);
      expect(await billsOf(await householdWith(bills))).toEqual(await billsOf(home));
    }),
    { numRuns: 25 },
  );
});

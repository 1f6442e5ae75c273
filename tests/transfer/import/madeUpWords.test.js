// Under headers that mean nothing, the reader gives the right bills or asks. It is never wrong.
import fc from 'fast-check';
import Papa from 'papaparse';
import { sum } from '@/core/exact';
import { addMonths, periodsFrom, yearOf } from '@/core/periods';
import { csv, filed } from './files';

const RUNS = 400;
const MOST_MONTHS = 18;

const some = (min, max) =>
  fc.noBias(fc.array(fc.integer({ min, max }), { minLength: MOST_MONTHS, maxLength: MOST_MONTHS }));
const money = (minor) => minor / 100;
const upTo = (values, at) => sum(values.slice(0, at + 1));

const BILLS = {
  varying: ({ cents }) => cents,
  fixed: ({ cents }) => cents.map(() => cents[0]),
  round: ({ cents }) => cents.map((minor) => 100 * Math.round(minor / 100)),
  rent: ({ cents }) => cents.map((_, at) => 5000 * Math.round(cents[0] / 1000 + at / 12)),
  rising: ({ cents }) => cents.map((_, at) => cents[0] + Math.round(upTo(cents, at) / 20)),
  metered: ({ used }) => used.map((quantity) => quantity * 23),
};

// What people keep beside their bills, as one or more columns. `totals` are each month's bills.
const HELPERS = {
  total: ({ totals }) => [totals.map(money)],
  yearToDate: ({ totals }) => [totals.map((_, at) => money(upTo(totals, at)))],
  half: ({ totals }) => [totals.map(money), totals.map((minor) => money(Math.round(minor / 2)))],
  meter: ({ used }) => [used.map((_, at) => 8120.5 + upTo(used, at))],
  usage: ({ used }) => [used],
  rate: ({ used }) => [used.map(() => 0.23)],
  days: ({ used }) => [used.map((quantity) => 28 + (quantity % 5))],
  temperature: ({ used }) => [used.map((quantity) => (quantity % 300) / 10)],
  serial: ({ used }) => [used.map((_, at) => 1201 + at)],
  account: ({ used }) => [used.map(() => 4_400_000 + used[0])],
  year: ({ periods }) => [periods.map(yearOf)],
  change: ({ totals }) => [totals.map((minor, at) => money(minor - (totals[at - 1] ?? minor)))],
  perDay: ({ totals }) => [totals.map((minor) => money(Math.round(minor / 30)))],
};

const anySheet = fc.record({
  words: fc.uniqueArray(fc.stringMatching(/^[ZXQ][aeiou][vkz][aou][xq]$/), {
    minLength: 16,
    maxLength: 16,
  }),
  monthCount: fc.integer({ min: 2, max: MOST_MONTHS }),
  bills: fc.array(
    fc.record({ kind: fc.constantFrom(...Object.keys(BILLS)), cents: some(1500, 30_000) }),
    { minLength: 1, maxLength: 4 },
  ),
  used: some(40, 900),
  helpers: fc.shuffledSubarray(Object.keys(HELPERS), { maxLength: 3 }),
  income: fc.constantFrom(null, null, 'fixed', 'varying'),
  helpersFirst: fc.boolean(),
  isNewestFirst: fc.boolean(),
  showsCents: fc.boolean(),
  layout: fc.constantFrom('down', 'across', 'tidy'),
});

function sheetOf({ words, monthCount, used: allUsed, income, layout, ...drawn }) {
  const periods = periodsFrom(addMonths('2026-12', -monthCount), monthCount);
  const used = allUsed.slice(0, monthCount);
  const bills = drawn.bills.map(({ kind, cents }) =>
    BILLS[kind]({ cents: cents.slice(0, monthCount), used }),
  );
  const totals = periods.map((_, at) => sum(bills.map((own) => own[at])));
  const written = (minor) => (drawn.showsCents ? money(minor).toFixed(2) : money(minor));
  const inOrder = (rows) => (drawn.isNewestFirst ? rows.reverse() : rows);
  const months = Object.fromEntries(periods.map((period, at) => [period, totals[at]]));

  if (layout === 'tidy') {
    const rows = periods.flatMap((period) =>
      bills.map((own, bill) => [period, words[bill + 8], own[periods.indexOf(period)]]),
    );
    const facts = {
      periods: rows.map(([period]) => period),
      totals: rows.map((row) => row[2]),
      used: rows.map((_, at) => allUsed[at % MOST_MONTHS]),
    };
    const helpers = drawn.helpers
      .filter((name) => !['total', 'half'].includes(name))
      .flatMap((name) => HELPERS[name](facts));
    const body = rows.map(([period, label, minor], at) => [
      period,
      label,
      written(minor),
      ...helpers.map((own) => own[at]),
    ]);
    return { months, rows: [words.slice(0, body[0].length), ...inOrder(body)] };
  }
  const helpers = drawn.helpers.flatMap((name) => HELPERS[name]({ periods, totals, used }));
  const pay = used.map((quantity) => 240_000 + (income === 'varying' ? quantity * 37 : 0));
  const paid = income ? [pay, ...bills, pay.map((minor, at) => minor - totals[at])] : bills;
  const amounts = paid.map((own) => own.map(written));
  const columns = [
    periods,
    ...(drawn.helpersFirst ? [...helpers, ...amounts] : [...amounts, ...helpers]),
  ];
  const down = [
    words.slice(0, columns.length),
    ...inOrder(periods.map((_, at) => columns.map((own) => own[at]))),
  ];
  return {
    months,
    rows: layout === 'down' ? down : columns.map((_, at) => down.map((row) => row[at])),
  };
}

test('no wrong bill is stored without a question', async () => {
  let sure = 0;
  await fc.assert(
    fc.asyncProperty(anySheet, async (drawn) => {
      const { rows, months } = sheetOf(drawn);
      const file = Papa.unparse(rows);
      const { bills, asks } = await filed(csv(file));
      if (asks.length > 0) return;
      sure += 1;
      const read = {};
      for (const { period, amountMinor } of bills) read[period] = (read[period] ?? 0) + amountMinor;
      expect({ file, months: read }).toEqual({ file, months });
    }),
    { numRuns: RUNS },
  );
  // Asking about everything would pass too.
  expect(sure).toBeGreaterThan(RUNS / 6);
});

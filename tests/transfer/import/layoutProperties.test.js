// Random bills, written in each layout, read back as the same bills: at once, or after a question.
import fc from 'fast-check';
import Papa from 'papaparse';
import { sum } from '@/core/exact';
import { LANGUAGES } from '@/core/languages';
import { DEFAULT_CATEGORY_NAMES } from '@/core/names';
import { addMonths, monthOf, periodsFrom, yearOf } from '@/core/periods';
import { textFor } from '@/text';
import { SETTLEABLE } from '@/transfer/import';
import { csv, filed, workbook } from './files';

const BILLS = [
  ...['electricity', 'water', 'gas', 'phone'].map((key) => DEFAULT_CATEGORY_NAMES[key]),
  ...['Council Tax', 'Netflix', 'Turkcell', 'Kapıcı'].map((name) => ({ en: name, tr: name })),
];
const WORDS = {
  en: [
    'Date',
    'Year',
    'Month',
    'Category',
    'Amount',
    'Total',
    'Start',
    'End',
    'Type',
    'Income',
    'Expense',
  ],
  tr: [
    'Tarih',
    'Yıl',
    'Ay',
    'Kategori',
    'Tutar',
    'Toplam',
    'Başlangıç',
    'Bitiş',
    'Tür',
    'Gelir',
    'Gider',
  ],
};

const anyHome = fc.record({
  bills: fc.shuffledSubarray(BILLS, { minLength: 1, maxLength: 4 }),
  monthsBack: fc.integer({ min: 30, max: 90 }),
  monthCount: fc.integer({ min: 2, max: 28 }),
  amounts: fc.noBias(
    fc.uniqueArray(fc.integer({ min: 100, max: 900_000 }), { minLength: 112, maxLength: 112 }),
  ),
  language: fc.constantFrom(...LANGUAGES),
  order: fc.constantFrom('dmy', 'mdy', 'ymd'),
  mark: fc.constantFrom('/', '-'),
  hasShortYears: fc.boolean(),
  day: fc.integer({ min: 1, max: 28 }),
  separator: fc.constantFrom(',', ';', '\t', '|', 'workbook'),
});

/** Each layout gives `{ sheetName: rows }`. A text file has those of its sheets one under another. */
function layoutsOf({ names, periods, amountOf, date, language }) {
  const [DATE, YEAR, MONTH, CATEGORY, AMOUNT, TOTAL, START, END, TYPE, INCOME, EXPENSE] =
    WORDS[language];
  const text = textFor(language);
  const years = [...new Set(periods.map(yearOf))];
  const inYear = (year) => periods.filter((period) => yearOf(period) === year);
  const all = (period) => names.map((name) => amountOf(name, period));
  const withTotal = (amounts) => [...amounts, { minor: sum(amounts.map(({ minor }) => minor)) }];
  const eachBill = (row) =>
    periods.flatMap((period) => names.map((name) => row(period, name, amountOf(name, period))));
  const calendar = periodsFrom('2000-01', 12).map(monthOf);
  const amountIn = (name, year, month) =>
    amountOf(
      name,
      inYear(year).find((each) => monthOf(each) === month),
    );
  const one = (header, rows) => ({ Sheet1: [header, ...rows] });

  return {
    tidy: one(
      [DATE, CATEGORY, AMOUNT],
      eachBill((period, name, amount) => [date(period), name, amount]),
    ),
    'column per bill': one(
      [DATE, ...names, TOTAL],
      periods.map((each) => [date(each), ...withTotal(all(each))]),
    ),
    'two-row header': one(
      [MONTH, ...names.flatMap((name) => [name, null])],
      [
        [null, ...names.flatMap(() => ['kWh', AMOUNT])],
        ...periods.map((each, at) => [
          text.period(each),
          ...all(each).flatMap((amount) => [300 + at, amount]),
        ]),
      ],
    ),
    'months across': one(
      [CATEGORY, ...periods.map(text.shortPeriod), TOTAL],
      names.map((name) => [name, ...withTotal(periods.map((each) => amountOf(name, each)))]),
    ),
    'year written once': one(
      [YEAR, MONTH, ...names],
      periods.map((each, at) => [
        at === 0 || monthOf(each) === 1 ? yearOf(each) : null,
        text.periodMonth(each),
        ...all(each),
      ]),
    ),
    'no year': one(
      [MONTH, ...names],
      periods.map((each) => [text.periodMonth(each), ...all(each)]),
    ),
    'column per year': Object.fromEntries(
      names.map((name) => [
        name,
        [
          [name],
          [MONTH, ...years],
          ...calendar.map((month) => [
            text.monthName(month),
            ...years.map((year) => amountIn(name, year, month)),
          ]),
        ],
      ]),
    ),
    'row per year': Object.fromEntries(
      names.map((name) => [
        name,
        [
          [name],
          [YEAR, ...calendar.map(text.shortMonthName)],
          ...years.map((year) => [year, ...calendar.map((month) => amountIn(name, year, month))]),
        ],
      ]),
    ),
    'table per year': Object.fromEntries(
      years.map((year) => [
        year,
        [
          [year],
          [MONTH, ...names],
          ...inYear(year).map((each) => [text.periodMonth(each), ...all(each)]),
        ],
      ]),
    ),
    'billing periods': one(
      [START, END, ...names],
      periods.map((each) => [date(each, 3), date(addMonths(each, 1), 2), ...all(each)]),
    ),
    'income rows': one(
      [DATE, TYPE, CATEGORY, AMOUNT],
      [
        ...eachBill((period, name, amount) => [date(period), EXPENSE, name, amount]),
        [date(periods[0]), INCOME, 'Acme', { minor: 240_000 }],
      ],
    ),
    'negative payments': one(
      [DATE, CATEGORY, AMOUNT],
      [
        ...eachBill((period, name, { minor }) => [date(period), name, { minor: -minor }]),
        [date(periods[0]), 'Acme', { minor: 240_000 }],
      ],
    ),
  };
}

function homeOf({
  bills,
  monthsBack,
  monthCount,
  amounts,
  language,
  order,
  mark,
  hasShortYears,
  day,
}) {
  const periods = periodsFrom(addMonths('2027-01', -monthsBack), monthCount);
  const names = bills.map((bill) => bill[language]);
  const minorOf = (bill, period) => amounts[bill * monthCount + periods.indexOf(period)];
  const two = (number) => String(number).padStart(2, '0');
  // Within one year, nothing tells 22/03/25 from a day-first date, which is the likelier.
  const usualDay = order === 'ymd' && hasShortYears ? Math.min(day, 18) : day;
  function date(period, ownDay = usualDay) {
    const parts = {
      y: period.slice(hasShortYears ? 2 : 0, 4),
      m: two(monthOf(period)),
      d: two(ownDay),
    };
    return [...order].map((part) => parts[part]).join(mark);
  }
  const actuals = Object.fromEntries(
    bills.map(({ en }, at) => [
      en,
      Object.fromEntries(periods.map((each) => [each, minorOf(at, each)])),
    ]),
  );
  const amountOf = (name, period) =>
    period ? { minor: minorOf(names.indexOf(name), period) } : null;
  return { names, periods, amountOf, date, language, actuals };
}

function fileOf(sheets, { separator, language }) {
  const written = (rows, amount) =>
    rows.map((row) => row.map((cell) => (cell?.minor ? amount(cell.minor) : cell)));
  if (separator === 'workbook') {
    const entries = Object.entries(sheets).map(([name, rows]) => [
      name,
      written(rows, (minor) => minor / 100),
    ]);
    return workbook(Object.fromEntries(entries));
  }
  const amount = (minor) => (minor < 0 ? '-' : '') + textFor(language).amount(Math.abs(minor));
  return csv(Papa.unparse(written(Object.values(sheets).flat(), amount), { delimiter: separator }));
}

// The columns are always guessed rightly here, so saying so answers a question about them.
async function readAnswering(file, truths, choices = { settled: ['columns'] }) {
  const reading = await filed(file, choices);
  const [doubt] = reading.doubts;
  if (!doubt) return reading;
  if (doubt.kind === 'sheets') {
    return readAnswering(file, truths, { ...choices, sheets: truths.sheets, settled: SETTLEABLE });
  }
  expect(doubt.answers).toContain(truths[doubt.kind]);
  return readAnswering(file, truths, { ...choices, [doubt.kind]: truths[doubt.kind] });
}

const NAMES = Object.keys(layoutsOf(homeOf(fc.sample(anyHome, 1)[0])));

test.each(NAMES)('%s', (layout) =>
  fc.assert(
    fc.asyncProperty(anyHome, async (drawn) => {
      const home = homeOf(drawn);
      const sheets = layoutsOf(home)[layout];
      const truths = {
        sheets: Object.keys(sheets),
        order: drawn.order,
        firstYear: yearOf(home.periods[0]),
      };
      const { actuals, errors } = await readAnswering(fileOf(sheets, drawn), truths);
      expect({ actuals, errors }).toEqual({ actuals: home.actuals, errors: [] });
    }),
    { numRuns: 25, endOnFailure: true },
  ),
);

import fc from 'fast-check';
import { toHistory } from '@/core/forecast/history';
import { forecastHousehold } from '@/core/forecast/household';
import { MAX_AMOUNT_MINOR } from '@/core/limits';
import { byPeriod } from '@/core/lists';
import { addMonths, ALL_MONTHS, periodsFrom } from '@/core/periods';
import { calendarOf } from '@/core/plan/calendar';
import { firstPlan } from '@/core/plan/fields';
import { ledgerOf } from '@/core/plan/ledger';
import { planOf } from '@/core/plan/plan';

/** A category as the engine reads it, with these bills. */
export const categoryOf = (bills, fields = {}) => ({
  id: 'category',
  name: 'Bill',
  ...firstPlan(fields.name ?? 'Bill'),
  ...ledgerOf(bills),
  ...fields,
});

/** The same, with one bill in each month of `actuals`. */
export const categoryWith = (actuals, fields) => categoryOf(toHistory(actuals), fields);

/** A lone category's entry, in the month before `target`. */
export const entryFor = (category, target, profile) =>
  forecastHousehold([category], addMonths(target, -1), profile).entries[0];

/** A lone category's plan. */
export const planFor = (category, currentPeriod = '2027-01') =>
  planOf(category, calendarOf([category], currentPeriod));

export const repeated = (count, amount) => Array(count).fill(amount);

/** Actuals for consecutive months from `first`. A null amount leaves its month out. */
export const monthsFrom = (first, amounts) =>
  Object.fromEntries(
    periodsFrom(first, amounts.length)
      .map((period, at) => [period, amounts[at]])
      .filter(([, amount]) => amount !== null),
  );

const amount = fc.oneof(
  { weight: 6, arbitrary: fc.integer({ min: 8000, max: 12_000 }) },
  { weight: 2, arbitrary: fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }) },
  { weight: 1, arbitrary: fc.constant(0) },
);

/** Actuals that end by 2026-12: ordinary, zero and huge amounts, with gaps. */
export const anyActuals = fc
  .array(fc.option(amount, { freq: 8 }), { minLength: 1, maxLength: 60, size: 'max' })
  .map((amounts) => monthsFrom(addMonths('2027-01', -amounts.length), amounts))
  .filter((actuals) => Object.keys(actuals).length > 0);

const anyPeriod = fc.nat(40).map((step) => addMonths('2024-06', step));

const anyPriceChange = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      period: anyPeriod,
      kind: fc.constantFrom('percent', 'yearly'),
      basisPoints: fc.integer({ min: -9900, max: 20_000 }),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ period: anyPeriod, kind: fc.constant('amount'), amountMinor: amount }),
  },
);

const anyPriceChanges = fc
  .uniqueArray(anyPriceChange, { selector: ({ period }) => period, maxLength: 2 })
  .map((changes) => changes.sort(byPeriod));

/** Any forecast settings that a varying bill can have. */
export const anySettings = fc.record({
  billingMonths: fc.option(fc.subarray(ALL_MONTHS, { minLength: 1 }), { freq: 2 }),
  method: fc.constantFrom('standard', 'adaptive'),
  heating: fc.constantFrom(null, 'yes'),
  freshStart: fc.option(anyPeriod, { freq: 2 }),
  priceChanges: anyPriceChanges,
});

const anyLine = fc.record({
  name: fc.constantFrom(null, 'Films'),
  months: fc.oneof(fc.constant(ALL_MONTHS), fc.subarray(ALL_MONTHS, { minLength: 1 })),
  weekly: fc.constantFrom(null, null, { weeks: 1, date: '2026-01-05' }),
  dueDay: fc.constantFrom(null, 31),
  paysItself: fc.boolean(),
  priceChanges: fc
    .tuple(amount, anyPriceChanges)
    .map(([amountMinor, later]) => [{ period: '2024-01', kind: 'amount', amountMinor }, ...later]),
});

/** The plan of any fixed bill. */
export const anyFixedPlan = fc.array(anyLine, { minLength: 1, maxLength: 3 }).map((lines) => ({
  kind: 'fixed',
  lines: lines.map((line, at) => ({
    ...line,
    id: at + 1,
    months: line.weekly ? ALL_MONTHS : line.months,
  })),
}));

export const anyPlan = fc.oneof(
  { weight: 4, arbitrary: anySettings },
  { weight: 1, arbitrary: anyFixedPlan },
);

/** A home whose prices may rise. */
export const anyHome = fc.record({ inflationBasisPoints: fc.constantFrom(null, null, 350, 4000) });

/** Bills as `anyActuals` has them, with some months' bills split in two or marked as one-offs. */
export const anyBills = fc
  .tuple(anyActuals, fc.array(fc.noBias(fc.nat(11)), { minLength: 60, maxLength: 60 }))
  .map(([actuals, dice]) =>
    toHistory(actuals).flatMap((bill, at) => {
      const roll = dice[at];
      const first = { ...bill, role: ['inPlace', 'extra'][roll] ?? 'usual' };
      return roll % 4 === 1 ? [first, { ...bill, amountMinor: 999, role: 'usual' }] : first;
    }),
  );

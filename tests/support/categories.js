import fc from 'fast-check';
import { sumsOfBills, toHistory } from '@/core/forecast/history';
import { forecastHousehold } from '@/core/forecast/household';
import { MAX_AMOUNT_MINOR } from '@/core/limits';
import { addMonths, periodsFrom } from '@/core/periods';
import { DEFAULT_SETTINGS } from '@/core/records';

/** A category as the engine reads it, with these bills. */
export const categoryOf = (bills, fields = {}) => ({
  id: 'category',
  name: 'Bill',
  ...DEFAULT_SETTINGS,
  ...sumsOfBills(bills),
  ...fields,
});

/** The same, with one bill in each month of `actuals`. */
export const categoryWith = (actuals, fields) => categoryOf(toHistory(actuals), fields);

/** A lone category's entry, in the month before `target`. */
export const entryFor = (category, target) =>
  forecastHousehold([category], addMonths(target, -1)).entries[0];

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

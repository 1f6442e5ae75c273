import { DEFAULT_SETTINGS } from '@/core/forecast/outlook';
import { periodsFrom } from '@/core/periods';

/** A category as the engine reads it, with one bill in each month of `actuals`. */
export const categoryWith = (actuals, fields = {}) => ({
  id: 'category',
  ...DEFAULT_SETTINGS,
  actuals,
  billCount: Object.keys(actuals).length,
  snapshots: [],
  ...fields,
});

/** Actuals for consecutive months from `first`. A null amount leaves its month out. */
export const monthsFrom = (first, amounts) =>
  Object.fromEntries(
    periodsFrom(first, amounts.length)
      .map((period, at) => [period, amounts[at]])
      .filter(([, amount]) => amount !== null),
  );

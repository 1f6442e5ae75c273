// A category's monthly actuals as the engine reads them. A month with no bill is absent, not zero.
import { sum } from '../exact';
import { rememberedPer } from '../remember';

/** @typedef {{ period: string, amountMinor: number }} Month */

/**
 * @typedef {object} Category A stored category (`CATEGORY` in core/records.js) with its bills' sums.
 * @property {Object<string, number>} actuals Each billed month's sum, one-offs included.
 * @property {Object<string, number | null>} withoutOneOffs For each month that has a one-off, the
 *   sum of its other bills, or null if it has none.
 * @property {Object<string, number[] | null>} parts For each recent month that has several bills,
 *   the amounts of those that are not one-offs, largest first, or null if there are very many.
 * @property {number} billCount
 * @property {{ period: string, forecastMinor: number }[]} scored The last frozen forecasts whose
 *   month has an actual above zero, oldest first.
 */

export const PARTS_KEPT = { months: 24, billsInMonth: 12 };

/** Sums bills by month into `{ period: amountMinor }`. */
export function monthlyActuals(bills) {
  const actuals = {};
  for (const { period, amountMinor } of bills) {
    actuals[period] = (actuals[period] ?? 0) + amountMinor;
  }
  return actuals;
}

/** What a `Category` holds of its bills, for bills that are in no database. */
export function sumsOfBills(bills) {
  const byPeriod = {};
  for (const bill of bills) (byPeriod[bill.period] ??= []).push(bill);
  const sums = { actuals: {}, withoutOneOffs: {}, parts: {}, billCount: bills.length, scored: [] };
  Object.keys(byPeriod)
    .sort()
    .forEach((period, at, periods) => {
      const all = byPeriod[period];
      const regular = amountsOf(all.filter((bill) => !bill.isOneOff));
      sums.actuals[period] = sum(amountsOf(all));
      if (regular.length < all.length) {
        sums.withoutOneOffs[period] = regular.length > 0 ? sum(regular) : null;
      }
      const isRecent = periods.length - at <= PARTS_KEPT.months;
      if (isRecent && all.length > 1) {
        const areFew = all.length <= PARTS_KEPT.billsInMonth;
        sums.parts[period] = areFew ? regular.sort((a, b) => b - a) : null;
      }
    });
  return sums;
}

/** The actuals as a list of months, oldest first. */
export const toHistory = (actuals) =>
  Object.keys(actuals)
    .sort()
    .map((period) => ({ period, amountMinor: actuals[period] }));

/** Every billed month of a category, one-offs included. */
export const fullHistory = rememberedPer(({ actuals }) => toHistory(actuals));

/** A category's months without their one-offs. */
export const regularHistory = rememberedPer((category) => {
  const { withoutOneOffs } = category;
  if (Object.keys(withoutOneOffs).length === 0) return fullHistory(category);
  return fullHistory(category)
    .map(({ period, amountMinor }) => ({
      period,
      amountMinor: period in withoutOneOffs ? withoutOneOffs[period] : amountMinor,
    }))
    .filter(({ amountMinor }) => amountMinor !== null);
});

function countBefore(history, period) {
  let [low, high] = [0, history.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (history[middle].period < period) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const before = (history, period) => history.slice(0, countBefore(history, period));

/** The months from `period` on. */
export const since = (history, period) => history.slice(countBefore(history, period));

/** The actual of one month, or undefined. */
export function actualIn(history, period) {
  const month = history[countBefore(history, period)];
  return month?.period === period ? month : undefined;
}

export const amountsOf = (months) => months.map((month) => month.amountMinor);

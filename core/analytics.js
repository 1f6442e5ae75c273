// A year's figures. Averages, minimums and maximums use only months that have bills.
import { divide, sum } from './exact';
import { amountsOf, monthlyActuals, toHistory } from './forecast/history';
import { missingIn } from './month/overview';
import { addMonths, periodsFrom, toPeriod, yearOf } from './periods';
import { isScorable } from './plan/due';

/** The years that have bills, newest first. */
export function billedYears(categories) {
  const years = new Set(categories.flatMap(({ actuals }) => Object.keys(actuals).map(yearOf)));
  return [...years].sort((a, b) => b - a);
}

function summarise(months) {
  const amounts = amountsOf(months);
  return {
    totalMinor: sum(amounts),
    averageMinor: divide(sum(amounts), amounts.length),
    minMinor: Math.min(...amounts),
    maxMinor: Math.max(...amounts),
  };
}

function totalIn(categories, period) {
  const billed = categories.filter(({ actuals }) => period in actuals);
  return billed.length > 0 ? sum(billed.map(({ actuals }) => actuals[period])) : null;
}

/** `year` is one of `billedYears`. Of equally expensive months, the earliest is named. */
export function analyseYear(categories, year) {
  const periods = periodsFrom(toPeriod(year, 1), 12);
  const billed = categories
    .map((category) => ({
      category,
      months: periods
        .filter((period) => period in category.actuals)
        .map((period) => ({ period, amountMinor: category.actuals[period] })),
    }))
    .filter(({ months }) => months.length > 0);

  const totals = monthlyActuals(billed.flatMap(({ months }) => months));
  const months = toHistory(totals);
  const { totalMinor, averageMinor, maxMinor } = summarise(months);
  return {
    months: periods.map((period) => ({
      period,
      amountMinor: totals[period] ?? null,
      earlierMinor: totalIn(categories, addMonths(period, -12)),
    })),
    billedMonthCount: months.length,
    totalMinor,
    averageMinor,
    costliest: months.find((month) => month.amountMinor === maxMinor),
    categories: billed.map(({ category, months }) => ({ category, ...summarise(months) })),
  };
}

/** The largest `most` of a year's categories, with the rest as one share that has a `count`. */
export function sharesOf({ categories, totalMinor }, most) {
  const share = (amountMinor) => ({ amountMinor, percent: (100 * amountMinor) / totalMinor });
  const largestFirst = categories
    .filter((each) => each.totalMinor > 0)
    .map((each) => ({ category: each.category, ...share(each.totalMinor) }))
    .sort((a, b) => b.amountMinor - a.amountMinor);
  if (largestFirst.length <= most + 1) return largestFirst;
  const rest = largestFirst.slice(most);
  return [...largestFirst.slice(0, most), { count: rest.length, ...share(sum(amountsOf(rest))) }];
}

function changeBetween(earlierMinor, amountMinor) {
  const byMinor = Math.abs(amountMinor - earlierMinor);
  const percent = earlierMinor > 0 ? (100 * byMinor) / earlierMinor : null;
  if (byMinor === 0) return { kind: 'same', byMinor, percent };
  if (earlierMinor === 0) return { kind: 'began', byMinor, percent };
  if (amountMinor === 0) return { kind: 'ended', byMinor, percent };
  return { kind: amountMinor > earlierMinor ? 'more' : 'less', byMinor, percent };
}

/**
 * A year against the one before, over the months that have bills in both, or null if none has. In
 * the current month a category counts only once all of its bills are in. `changes` are largest
 * first, and `missing` has a `{ category, period }` for each compared month that lacks a bill.
 */
export function compareYears({ entries, calendar }, year) {
  const { currentPeriod, hasBills } = calendar;
  const categories = entries.map(({ category }) => category);
  const counts = (plan, period) => period !== currentPeriod || isScorable(plan, period);
  const periods = periodsFrom(toPeriod(year, 1), 12).filter(
    (period) =>
      hasBills(period) &&
      hasBills(addMonths(period, -12)) &&
      entries.some(({ plan }) => counts(plan, period)),
  );
  if (periods.length === 0) return null;

  const sides = entries.map(({ category, plan }) => {
    const counted = periods.filter((period) => counts(plan, period));
    const [earlierMinor, amountMinor] = [-12, 0].map((shift) =>
      sum(counted.map((period) => category.actuals[addMonths(period, shift)] ?? 0)),
    );
    const missing = counted
      .filter((period) => missingIn(plan, period, calendar).length > 0)
      .map((period) => ({ category, period }));
    return { category, earlierMinor, amountMinor, missing };
  });
  const [earlierMinor, amountMinor] = ['earlierMinor', 'amountMinor'].map((side) =>
    sum(sides.map((each) => each[side])),
  );
  return {
    monthCount: periods.length,
    total: { earlierMinor, amountMinor, ...changeBetween(earlierMinor, amountMinor) },
    changes: sides
      .map((each) => ({
        category: each.category,
        ...changeBetween(each.earlierMinor, each.amountMinor),
      }))
      .filter(({ kind }) => kind !== 'same')
      .sort((a, b) => b.byMinor - a.byMinor),
    leavesSomeOut:
      earlierMinor !== sum(periods.map((period) => totalIn(categories, addMonths(period, -12)))),
    missing: sides.flatMap(({ missing }) => missing),
  };
}

// A year's figures. Averages, minimums and maximums use only months that have bills.
import { divide, sum } from './exact';
import { amountsOf, monthlyActuals, toHistory } from './forecast/history';
import { periodsFrom, toPeriod, yearOf } from './periods';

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
    months: periods.map((period) => ({ period, amountMinor: totals[period] ?? null })),
    billedMonthCount: months.length,
    totalMinor,
    averageMinor,
    costliest: months.find((month) => month.amountMinor === maxMinor),
    categories: billed.map(({ category, months }) => ({ category, ...summarise(months) })),
  };
}

// How each method would have done on a category's bills, a month ahead and a year ahead.
import { divide, sum } from '@/core/exact';
import { amountBy } from '@/core/forecast/forecast';
import { amountsOf, before, regularHistory, since, sumsOfBills } from '@/core/forecast/history';
import { sumOfForecasts } from '@/core/forecast/household';
import { METHOD_NAMES } from '@/core/forecast/methods';
import { project } from '@/core/forecast/projection';
import { likelyRange, replay, totalBilled, totalMiss } from '@/core/forecast/replay';
import { addMonths, ALL_MONTHS } from '@/core/periods';

// The standard formula has its baseline and its trend only after 15 months.
const WARM_UP_MONTHS = 15;
const MONTHLY = { months: ALL_MONTHS, isStopped: false };

const RULES_OF_THUMB = {
  lastBill: (past) => past.at(-1).amountMinor,
  meanOfThree: (past) => divide(sum(amountsOf(past.slice(-3))), 3),
};

const percentOf = (part, whole) => (whole === 0 ? null : (100 * part) / whole);
const errorPct = (trials) => percentOf(totalMiss(trials), totalBilled(trials));
const byName = (names, valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));

function monthErrorPct(category, months, name) {
  const forecastOf = (period) =>
    RULES_OF_THUMB[name]?.(before(regularHistory(category), period)) ??
    amountBy(category, name, period);
  return errorPct(
    months.map(({ period, amountMinor }) => ({
      actualMinor: amountMinor,
      forecastMinor: forecastOf(period),
    })),
  );
}

function coveragePct(category, months, method) {
  const held = months.flatMap(({ period, amountMinor }) => {
    const range = likelyRange(amountBy(category, method, period), replay(category, method, period));
    return range ? range.lowMinor <= amountMinor && amountMinor <= range.highMinor : [];
  });
  return percentOf(held.filter(Boolean).length, held.length);
}

/** The projection from each of `starts`, summed over those of its months that were then billed. */
function yearErrorPct(category, starts, method) {
  const history = regularHistory(category);
  const trials = starts.map(({ period }) => {
    const known = { ...category, method, ...sumsOfBills(before(history, period)) };
    const billed = before(since(history, period), addMonths(period, 12));
    const projected = project(known, MONTHLY, period).filter((month) =>
      billed.some((each) => each.period === month.period),
    );
    return { forecastMinor: sumOfForecasts(projected), actualMinor: sum(amountsOf(billed)) };
  });
  return errorPct(trials);
}

/** A percentage is null where the history is too short to give one. */
export function backtest(category) {
  const months = regularHistory(category).slice(WARM_UP_MONTHS);
  const yearStarts = months.filter(({ period }) => addMonths(period, 11) <= months.at(-1).period);
  return {
    months: months.length,
    errorPct: byName([...METHOD_NAMES, ...Object.keys(RULES_OF_THUMB)], (name) =>
      monthErrorPct(category, months, name),
    ),
    coveragePct: byName(METHOD_NAMES, (name) => coveragePct(category, months, name)),
    years: yearStarts.length,
    yearErrorPct: byName(METHOD_NAMES, (name) => yearErrorPct(category, yearStarts, name)),
  };
}

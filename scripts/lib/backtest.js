// How each method would have done on a category's bills, a month ahead and a year ahead.
import { divide, sum } from '@/core/exact';
import { figureBy } from '@/core/forecast/forecast';
import { amountsOf, before, since } from '@/core/forecast/history';
import { sumOfForecasts } from '@/core/forecast/household';
import { METHOD_NAMES } from '@/core/forecast/methods';
import { historyOf } from '@/core/forecast/past';
import { project } from '@/core/forecast/projection';
import { likelyRange } from '@/core/forecast/range';
import { replay, totalBilled, totalMiss } from '@/core/forecast/replay';
import { addMonths, ALL_MONTHS } from '@/core/periods';
import { calendarOf } from '@/core/plan/calendar';
import { ledgerOf, usualHistory } from '@/core/plan/ledger';
import { planOf } from '@/core/plan/plan';

// The standard formula has its baseline and its trend only after 15 months.
const WARM_UP_MONTHS = 15;

/** The plan of a monthly bill that varies, with these months, in the month after the last of them. */
function planWith(category, months, method) {
  const monthly = {
    ...category,
    ...ledgerOf(months),
    kind: 'varies',
    billingMonths: ALL_MONTHS,
    method,
  };
  return planOf(monthly, calendarOf([monthly], addMonths(months.at(-1).period, 1)));
}

const RULES_OF_THUMB = {
  lastBill: (past) => past.at(-1).amountMinor,
  meanOfThree: (past) => divide(sum(amountsOf(past.slice(-3))), 3),
};

const percentOf = (part, whole) => (whole === 0 ? null : (100 * part) / whole);
const errorPct = (trials) => percentOf(totalMiss(trials), totalBilled(trials));
const byName = (names, valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));

function monthErrorPct(plan, months, name) {
  const forecastOf = (period) =>
    RULES_OF_THUMB[name]?.(before(historyOf(plan), period)) ?? figureBy(plan, name, period).minor;
  return errorPct(
    months.map(({ period, amountMinor }) => ({
      actualMinor: amountMinor,
      forecastMinor: forecastOf(period),
    })),
  );
}

function coveragePct(plan, months, method) {
  const held = months.flatMap(({ period, amountMinor }) => {
    const range = likelyRange(figureBy(plan, method, period), replay(plan, method, period));
    return range ? range.lowMinor <= amountMinor && amountMinor <= range.highMinor : [];
  });
  return percentOf(held.filter(Boolean).length, held.length);
}

/** The projection from each of `starts`, summed over those of its months that were then billed. */
function yearErrorPct(plan, starts, method) {
  const trials = starts.map(({ period }) => {
    const history = historyOf(plan);
    const known = planWith(plan.category, before(history, period), method);
    const billed = before(since(history, period), addMonths(period, 12));
    const projected = project(known, period).filter((month) =>
      billed.some((each) => each.period === month.period),
    );
    return { forecastMinor: sumOfForecasts(projected), actualMinor: sum(amountsOf(billed)) };
  });
  return errorPct(trials);
}

/** A percentage is null where the history is too short to give one. */
export function backtest(category) {
  const history = usualHistory(category);
  const months = history.slice(WARM_UP_MONTHS);
  const plan = months.length > 0 && planWith(category, history, null);
  const yearStarts = months.filter(({ period }) => addMonths(period, 11) <= months.at(-1).period);
  return {
    months: months.length,
    errorPct: byName([...METHOD_NAMES, ...Object.keys(RULES_OF_THUMB)], (name) =>
      monthErrorPct(plan, months, name),
    ),
    coveragePct: byName(METHOD_NAMES, (name) => coveragePct(plan, months, name)),
    years: yearStarts.length,
    yearErrorPct: byName(METHOD_NAMES, (name) => yearErrorPct(plan, yearStarts, name)),
  };
}

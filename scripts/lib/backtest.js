// How each method would have done on a history, forecasting one month ahead.
import { divide, sum } from '@/core/exact';
import { estimate } from '@/core/forecast/forecast';
import { amountsOf } from '@/core/forecast/history';
import { likelyRange, replay, totalBilled, totalMiss } from '@/core/forecast/replay';

// The standard formula has its baseline and its trend only after 15 months.
const WARM_UP_MONTHS = 15;

const METHODS = {
  standard: (past, period) => estimate(past, period, false).minor,
  recent: (past, period) => estimate(past, period, true).minor,
  lastBill: (past) => past.at(-1).amountMinor,
  meanOfThree: (past) => divide(sum(amountsOf(past.slice(-3))), 3),
};

const percentOf = (part, whole) => (whole === 0 ? null : (100 * part) / whole);

function errorPct(trials, method) {
  const months = trials.map(({ past, period, actualMinor }) => ({
    actualMinor,
    forecastMinor: method(past, period),
  }));
  return percentOf(totalMiss(months), totalBilled(months));
}

function coveragePct(trials, followsRecent) {
  const held = trials.flatMap(({ past, period, actualMinor }) => {
    const { minor } = estimate(past, period, followsRecent);
    const range = likelyRange(minor, replay(past, followsRecent));
    return range ? range.lowMinor <= actualMinor && actualMinor <= range.highMinor : [];
  });
  return percentOf(held.filter(Boolean).length, held.length);
}

/** A percentage is null where the history is too short to give one. */
export function backtest(history) {
  const trials = history.slice(WARM_UP_MONTHS).map(({ period, amountMinor }, offset) => ({
    past: history.slice(0, WARM_UP_MONTHS + offset),
    period,
    actualMinor: amountMinor,
  }));
  return {
    months: trials.length,
    errorPct: Object.fromEntries(
      Object.entries(METHODS).map(([name, method]) => [name, errorPct(trials, method)]),
    ),
    coveragePct: { standard: coveragePct(trials, false), recent: coveragePct(trials, true) },
  };
}

// The standard forecast: a baseline times a capped year-over-year trend.
import { compareRatios, divide, ONE, percentChange, ratio, scale, sum } from '../exact';
import { addMonths } from '../periods';
import { actualIn, amountsOf } from './history';

const WEIGHTS = [3, 2, 1];
const TREND_MONTHS = 3;
export const TREND_CAP_PCT = 20;
const HIGHEST_FACTOR = ratio(100 + TREND_CAP_PCT, 100);
const LOWEST_FACTOR = ratio(100 - TREND_CAP_PCT, 100);

function sameMonthEarlier(past, period) {
  for (let at = addMonths(period, -12); at >= past[0].period; at = addMonths(at, -12)) {
    const month = actualIn(past, at);
    if (month) return month;
  }
  return null;
}

function baselineOf(past, period) {
  const seasonal = sameMonthEarlier(past, period);
  if (seasonal) return { method: 'seasonal', months: [seasonal], minor: seasonal.amountMinor };

  const months = past
    .slice(-WEIGHTS.length)
    .reverse()
    .map((month, age) => ({ ...month, weight: WEIGHTS[age] }));
  const weightSum = sum(months.map((month) => month.weight));
  const weighted = sum(months.map((month) => month.amountMinor * month.weight));
  return { method: 'weighted3', months, weightSum, minor: divide(weighted, weightSum) };
}

function cap(factor) {
  if (compareRatios(factor, HIGHEST_FACTOR) > 0) return HIGHEST_FACTOR;
  return compareRatios(factor, LOWEST_FACTOR) < 0 ? LOWEST_FACTOR : factor;
}

/** `status` is applied or capped, or says why there is none: short, missing or zeroBase. */
function trendOf(past) {
  const recent = past.slice(-TREND_MONTHS);
  const yearEarlier = recent.map((month) => addMonths(month.period, -12));
  const earlier = yearEarlier.map((period) => actualIn(past, period));
  const missing = yearEarlier.filter((_, index) => !earlier[index]);
  const none = { factor: ONE, pct: 0, recent, missing };
  if (recent.length < TREND_MONTHS) return { ...none, status: 'short' };
  if (missing.length > 0) return { ...none, status: 'missing' };

  const [recentMinor, earlierMinor] = [recent, earlier].map((months) => sum(amountsOf(months)));
  const sums = { ...none, earlier, recentMinor, earlierMinor };
  if (earlierMinor === 0) return { ...sums, status: 'zeroBase' };

  const measured = ratio(recentMinor, earlierMinor);
  const factor = cap(measured);
  return {
    ...sums,
    status: factor === measured ? 'applied' : 'capped',
    factor,
    pct: percentChange(factor),
    uncappedPct: percentChange(measured),
  };
}

/** `past` holds at least one month, all before `period`. */
export function standardForecast(past, period) {
  const baseline = baselineOf(past, period);
  const trend = trendOf(past);
  return { baseline, trend, minor: scale(baseline.minor, trend.factor) };
}

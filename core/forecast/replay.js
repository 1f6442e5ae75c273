// The replay forecasts past months from the months before them. Its misses give the likely range.
import { compareRatios, prorate, ratio, sum } from '../exact';
import { amountBy } from './forecast';
import { before, regularHistory } from './history';
import { sinceFreshStart } from './knowledge';
import { isPartlyBilled } from './parts';

const REPLAYED_MONTHS = 24;
const LEAST_FOR_RANGE = 5;

export const missOf = ({ actualMinor, forecastMinor }) => Math.abs(actualMinor - forecastMinor);
export const totalMiss = (months) => sum(months.map(missOf));
export const totalBilled = (months) => sum(months.map((month) => month.actualMinor));

/** `{ period, forecastMinor, actualMinor }` for the last months before `period`, oldest first. */
export function replay(category, method, period, count = REPLAYED_MONTHS) {
  const months = sinceFreshStart(before(regularHistory(category), period), category.freshStart);
  const end = months.length > 1 && isPartlyBilled(category, months.at(-1).period) ? -1 : undefined;
  return months
    .slice(1, end)
    .slice(-count)
    .map((month) => ({
      period: month.period,
      forecastMinor: amountBy(category, method, month.period),
      actualMinor: month.amountMinor,
    }));
}

const withSpread = (month) => ({
  month,
  largerMinor: Math.max(month.forecastMinor, month.actualMinor),
  smallerMinor: Math.min(month.forecastMinor, month.actualMinor),
});

const spreadOf = ({ largerMinor, smallerMinor }) => ratio(largerMinor, smallerMinor);

// Division never reverses an order, so only equal quotients need the exact comparison.
const bySpread = (a, b) =>
  a.largerMinor / a.smallerMinor - b.largerMinor / b.smallerMinor ||
  compareRatios(spreadOf(a), spreadOf(b));

/** The forecast, divided and multiplied by the factor that four in five replays stayed within. */
export function likelyRange(forecastMinor, replayed) {
  const ranked = replayed
    .map(withSpread)
    .filter(({ smallerMinor }) => smallerMinor > 0)
    .sort(bySpread);
  if (ranked.length < LEAST_FOR_RANGE) return null;

  const rank = Math.ceil((4 * ranked.length) / 5);
  const { month, largerMinor, smallerMinor } = ranked[rank - 1];
  return {
    lowMinor: prorate(forecastMinor, smallerMinor, largerMinor),
    highMinor: prorate(forecastMinor, largerMinor, smallerMinor),
    rank,
    count: ranked.length,
    decidingMonth: month,
    largerMinor,
    smallerMinor,
  };
}

// The replay forecasts past months from the months before them. Its misses give the likely range.
import { addRatios, compareRatios, ONE, ratio, scale, subtractRatios, sum } from '../exact';
import { estimate } from './forecast';

const REPLAYED_MONTHS = 24;
const MIN_MISSES_FOR_RANGE = 5;

export const missOf = ({ actualMinor, forecastMinor }) => Math.abs(actualMinor - forecastMinor);
export const totalMiss = (months) => sum(months.map(missOf));
export const totalBilled = (months) => sum(months.map((month) => month.actualMinor));

/** `{ period, forecastMinor, actualMinor }` for the last months, oldest first. */
export function replay(history, followsRecent, count = REPLAYED_MONTHS) {
  const first = Math.max(1, history.length - count);
  return history.slice(first).map(({ period, amountMinor }, offset) => ({
    period,
    forecastMinor: estimate(history.slice(0, first + offset), period, followsRecent).minor,
    actualMinor: amountMinor,
  }));
}

export const shareMissedPct = (month) => (100 * missOf(month)) / month.forecastMinor;

const shareMissed = (month) => ratio(missOf(month), month.forecastMinor);

/** The forecast, give or take the miss that about four in five replayed months stayed within. */
export function likelyRange(forecastMinor, replayed) {
  const ranked = replayed
    .filter((month) => month.forecastMinor > 0)
    .sort((a, b) => compareRatios(shareMissed(a), shareMissed(b)));
  if (ranked.length < MIN_MISSES_FOR_RANGE) return null;

  const rank = Math.ceil((4 * (ranked.length + 1)) / 5);
  const decidingMonth = ranked[rank - 1];
  const share = shareMissed(decidingMonth);
  return {
    lowMinor: scale(forecastMinor, subtractRatios(ONE, share)),
    highMinor: scale(forecastMinor, addRatios(ONE, share)),
    rank,
    count: ranked.length,
    decidingMonth,
  };
}

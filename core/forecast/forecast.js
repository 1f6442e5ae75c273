// One category's forecast for one month, with its working as data.
import { percentChange, ratio } from '../exact';
import { addMonths } from '../periods';
import { confidenceOf } from './confidence';
import { standardForecast } from './formula';
import { before } from './history';
import { recentForecast } from './recent';

const FLAT_WITHIN_PCT = 2;

/** The month after the latest bill or after the current month, whichever is later. */
export const targetPeriod = (latestBillPeriod, currentPeriod) =>
  addMonths(latestBillPeriod > currentPeriod ? latestBillPeriod : currentPeriod, 1);

/** The amount alone, by the method that is switched on. `past` is all before `period`. */
export function estimate(past, period, followsRecent) {
  const standard = standardForecast(past, period);
  const recent = followsRecent ? recentForecast(past, period, standard.minor) : null;
  return { standard, recent, minor: (recent ?? standard).minor };
}

function changeFrom(latestMinor, forecastMinor) {
  if (latestMinor === 0) return { changePct: 0, direction: 'flat' };
  const difference = forecastMinor - latestMinor;
  const isFlat = Math.abs(difference) * 100 <= latestMinor * FLAT_WITHIN_PCT;
  return {
    changePct: percentChange(ratio(forecastMinor, latestMinor)),
    direction: isFlat ? 'flat' : difference > 0 ? 'up' : 'down',
  };
}

/** Uses only the months before `period`, and is null when there are none. */
export function forecastFor(history, period, followsRecent = false) {
  const past = before(history, period);
  if (past.length === 0) return null;

  const { standard, recent, minor } = estimate(past, period, followsRecent);
  const confidence = confidenceOf(past);
  const latest = past.at(-1);
  return {
    period,
    forecastMinor: minor,
    baselineMinor: standard.baseline.minor,
    method: recent ? 'recent' : standard.baseline.method,
    trendPct: standard.trend.pct,
    trendCapped: standard.trend.status === 'capped',
    confidence: confidence.score,
    ...changeFrom(latest.amountMinor, minor),
    working: { standard, recent, confidence, latest },
  };
}

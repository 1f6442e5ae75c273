// One category's forecast for one month, with its working as data.
import { isWithinPct, percentChange, ratio } from '../exact';
import { addMonths, laterOf, monthsBetween } from '../periods';
import { rememberedPer } from '../remember';
import { confidenceAhead, confidenceOf } from './confidence';
import { pastFor, repriced } from './knowledge';
import { METHODS } from './methods';

export const FLAT_WITHIN_PCT = 2;

/** The month after the latest bill or after the current month, whichever is later. */
export const targetPeriod = (latestBillPeriod, currentPeriod) =>
  addMonths(laterOf(currentPeriod, latestBillPeriod), 1);

/**
 * `projected` are forecasts for earlier months, to be read as if they had been billed.
 * @param {import('./knowledge').Past} past
 * @returns {import('./methods').Estimate}
 */
export function estimate(category, period, past, method, projected = []) {
  if (past.price) {
    const minor = repriced(past.price, past.rises).amountMinor;
    return { price: past.price, minor, label: 'price', baselineMinor: minor, basis: [] };
  }
  const months =
    projected.length === 0
      ? past.months
      : past.months.concat(projected.map((month) => repriced(month, past.rises)));
  return METHODS[method].estimate(months, period, category);
}

/** What a method forecasts for a month from the months before it, or null when there are none. */
export const amountBy = rememberedPer((category, method, period) => {
  const past = pastFor(category, period);
  return past && estimate(category, period, past, method).minor;
});

function changeFrom(latestMinor, forecastMinor) {
  if (latestMinor === 0) return { changePct: 0, direction: 'flat' };
  const isFlat = isWithinPct(forecastMinor, latestMinor, FLAT_WITHIN_PCT);
  return {
    changePct: percentChange(ratio(forecastMinor, latestMinor)),
    direction: isFlat ? 'flat' : forecastMinor > latestMinor ? 'up' : 'down',
  };
}

/**
 * @typedef {object} Working An `Estimate`, with what else its explanation needs.
 * @property {import('./knowledge').Past} past
 * @property {import('./history').Month} latest The month that the change is measured from.
 * @property {object} confidence What `confidenceOf` gave, and the `monthsAhead` that lower it.
 */

/**
 * Uses only the months before `period`, and is null when there are none. A month after `target`
 * has the lower confidence that the projection gives it.
 */
export const forecastFor = rememberedPer((category, period, target = period) => {
  const past = pastFor(category, period);
  if (!past) return null;

  const estimated = estimate(category, period, past, category.method);
  const monthsAhead = Math.max(0, monthsBetween(target, period));
  const confidence = { ...confidenceOf(past.months), monthsAhead };
  const trend = estimated.standard?.trend;
  return {
    period,
    forecastMinor: estimated.minor,
    baselineMinor: estimated.baselineMinor,
    method: estimated.label,
    trendPct: trend?.pct ?? 0,
    trendCapped: trend?.status === 'capped',
    confidence: confidenceAhead(confidence.score, monthsAhead),
    ...changeFrom(past.latest.amountMinor, estimated.minor),
    working: { ...estimated, past, confidence, latest: past.latest },
  };
});

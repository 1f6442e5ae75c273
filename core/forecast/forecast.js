// One plan's forecast for one month, with its working as data.
import { isWithinPct, percentChange, ratio } from '../exact';
import { memoizedPer } from '../memo';
import { monthsBetween } from '../periods';
import { confidenceAhead, confidenceOf } from './confidence';
import { fixedEstimate } from './fixed';
import { METHODS } from './methods';
import { pastFor } from './past';
import { allRepriced } from './repricing';

export const FLAT_WITHIN_PCT = 2;

/**
 * An `Estimate` with the `past` that it read, or null when there is none. `projected` are forecasts
 * for earlier months, to be read as if they had been billed.
 */
export function estimate(plan, period, method = plan.method, projected = []) {
  if (plan.kind === 'fixed') return fixedEstimate(plan, period);
  const past = pastFor(plan, period);
  if (!past) return null;
  if (past.price) {
    const minor = past.price.amountMinor;
    return { price: past.price, minor, label: 'price', baselineMinor: minor, basis: [], past };
  }
  const ahead = allRepriced(projected, period, past.steps, plan.inflationBasisPoints);
  const months = ahead.length === 0 ? past.months : past.months.concat(ahead);
  return { ...METHODS[method].estimate(months, period, plan.heatsHome), past };
}

/** `{ minor, way }` of a method's estimate, or null. */
export const figureBy = memoizedPer((plan, method, period) => {
  const estimated = estimate(plan, period, method);
  return estimated && { minor: estimated.minor, way: estimated.way };
});

function changeFrom(latest, forecastMinor) {
  if (!latest?.amountMinor) return { changePct: 0, direction: 'flat' };
  const isFlat = isWithinPct(forecastMinor, latest.amountMinor, FLAT_WITHIN_PCT);
  return {
    changePct: percentChange(ratio(forecastMinor, latest.amountMinor)),
    direction: isFlat ? 'flat' : forecastMinor > latest.amountMinor ? 'up' : 'down',
  };
}

/**
 * @typedef {object} Working An `Estimate`, with what else its explanation needs.
 * @property {import('./past').Past} past
 * @property {import('./history').Month | undefined} latest The month that the change is measured
 *   from. A fixed bill may have none.
 * @property {object} confidence What `confidenceOf` gave, and the `monthsAhead` that lower it.
 */

/**
 * Uses only the months before `period`, and is null when a bill that varies has none. A month
 * after `target` has the lower confidence that the projection gives it.
 */
export const forecastFor = memoizedPer((plan, period, target = period) => {
  const estimated = estimate(plan, period);
  if (!estimated) return null;

  const { past, minor, standard } = estimated;
  const monthsAhead = Math.max(0, monthsBetween(target, period));
  const confidence = { ...confidenceOf(past.months), monthsAhead };
  return {
    period,
    forecastMinor: minor,
    baselineMinor: estimated.baselineMinor,
    method: estimated.label,
    trendPct: standard?.trend.pct ?? 0,
    trendCapped: standard?.trend.status === 'capped',
    confidence: confidenceAhead(confidence.score, monthsAhead),
    ...changeFrom(past.latest, minor),
    working: { ...estimated, confidence, latest: past.latest },
  };
});

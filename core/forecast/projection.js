// The twelve months from the target on.
import { memoizedPer } from '../memo';
import { periodsFrom } from '../periods';
import { isDue } from '../plan/plan';
import { confidenceAhead, confidenceOf } from './confidence';
import { estimate } from './forecast';
import { METHODS } from './methods';

/** One `{ period, forecastMinor, confidence }` for each due month. */
export const project = memoizedPer((plan, target) => {
  const projected = [];
  return periodsFrom(target, 12).flatMap((period, step) => {
    const estimated = isDue(plan, period) && estimate(plan, period, plan.method, projected);
    if (!estimated) return [];
    const { minor, past } = estimated;
    if (METHODS[plan.method].buildsOnProjection) projected.push({ period, amountMinor: minor });
    const confidence = confidenceAhead(confidenceOf(past.months).score, step);
    return { period, forecastMinor: minor, confidence };
  });
});

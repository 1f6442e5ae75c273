// The twelve months from the target on.
import { periodsFrom } from '../periods';
import { confidenceAhead, confidenceOf } from './confidence';
import { estimate } from './forecast';
import { pastFor } from './knowledge';
import { METHODS } from './methods';
import { isDue } from './schedule';

/** One `{ period, forecastMinor, confidence }` for each due month. */
export function project(category, schedule, target) {
  const projected = [];
  return periodsFrom(target, 12).flatMap((period, step) => {
    const past = isDue(schedule, period) && pastFor(category, period);
    if (!past) return [];
    const { minor } = estimate(category, period, past, category.method, projected);
    if (METHODS[category.method].buildsOnProjection) projected.push({ period, amountMinor: minor });
    const confidence = confidenceAhead(confidenceOf(past.months).score, step);
    return { period, forecastMinor: minor, confidence };
  });
}

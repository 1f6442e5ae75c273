// The twelve months from the target on, each forecast as if the ones before it had been billed.
import { periodsFrom } from '../periods';
import { confidenceOf } from './confidence';
import { estimate } from './forecast';
import { before } from './history';
import { isDue } from './schedule';

const CONFIDENCE_LOSS_PER_MONTH = 5;

/** One `{ period, forecastMinor, confidence }` for each due month. */
export function project(history, target, { followsRecent, billingMonths }) {
  const past = before(history, target);
  const { score } = confidenceOf(past);
  const months = [];
  periodsFrom(target, 12).forEach((period, step) => {
    if (!isDue(billingMonths, period)) return;
    const { minor } = estimate(past, period, followsRecent);
    past.push({ period, amountMinor: minor });
    const confidence = Math.max(0, score - CONFIDENCE_LOSS_PER_MONTH * step);
    months.push({ period, forecastMinor: minor, confidence });
  });
  return months;
}

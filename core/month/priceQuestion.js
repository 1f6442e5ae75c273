// A fixed bill that comes at another amount: is that the new price, or just this once?
import { isWithinPct, sum } from '../exact';
import { pastFor, withPriceChange } from '../forecast/knowledge';
import { partsIn } from '../forecast/parts';
import { latestBilled } from '../forecast/schedule';
import { STEADY_WITHIN_PCT, steadinessOf } from '../forecast/steady';
import { addMonths } from '../periods';
import { recentPeriods } from './overview';
import { asBills, isAwaited, unmatched, usualBills } from './usual';

/**
 * `{ categoryId, period, amountMinor, usualMinor }`, or null. Only a category's newest month is
 * asked about, if it is recent and whole, since later bills answer for any other.
 */
export function priceQuestion(category, period, currentPeriod) {
  if (period !== latestBilled(category) || period < recentPeriods(currentPeriod)[0]) return null;
  const usual = usualBills(category, period);
  const entered = partsIn(category, period);
  if (!usual?.isFixed || entered.length === 0 || isAwaited(category, period)) return null;

  const [amountMinor, usualMinor] = [sum(entered), sum(usual.amounts)];
  const isExplained =
    isWithinPct(amountMinor, usualMinor, STEADY_WITHIN_PCT) ||
    category.freshStart > usual.period ||
    category.priceChanges.some((each) => each.period >= period && each.amountMinor === amountMinor);
  return isExplained ? null : { categoryId: category.id, period, amountMinor, usualMinor };
}

/** The settings that make `amountMinor`, billed in `period`, the forecast from then on. */
export function acceptingPrice(category, { period, amountMinor }) {
  const next = addMonths(period, 1);
  // A price holds only until a bill follows it. If the change has cost the bill its steadiness,
  // the price is dated after this bill, so that it still decides the next forecast.
  const carriesOn =
    steadinessOf(pastFor(category, next).months, category.heatsHome) ||
    category.priceChanges.some((change) => change.period === next);
  return withPriceChange(category, { period: carriesOn ? period : next, amountMinor });
}

/**
 * Which of a month's `bills` to mark when it is called a one-off: those beyond the usual ones, or
 * else all, since one of a pair left behind would be read as the whole month.
 */
export function oneOffsAmong(bills, category, period) {
  const extra = unmatched(bills, asBills(usualBills(category, period)?.amounts ?? []));
  return extra.length > 0 ? extra : bills;
}

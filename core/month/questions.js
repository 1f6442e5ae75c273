// What a month's bills make the app ask, and what each answer stores.
import { isWithinPct, sum } from '../exact';
import { pastFor, withPriceChange } from '../forecast/knowledge';
import { partsIn } from '../forecast/parts';
import { latestBilled } from '../forecast/schedule';
import { STEADY_WITHIN_PCT, steadinessOf } from '../forecast/steady';
import { unusualMonth } from '../forecast/unusual';
import { addMonths } from '../periods';
import { recentPeriods } from './overview';
import { asBills, isAwaited, isBackToNormal, unmatched, usualBills } from './usual';

// Only a category's newest month is asked about, since later bills answer for any other.
function otherPrice(category, period, currentPeriod) {
  if (period !== latestBilled(category) || period < recentPeriods(currentPeriod)[0]) return null;
  const usual = usualBills(category, period);
  const entered = partsIn(category, period);
  if (!usual?.isFixed || entered.length === 0) return null;

  const [amountMinor, usualMinor] = [sum(entered), sum(usual.amounts)];
  const isExplained =
    isWithinPct(amountMinor, usualMinor, STEADY_WITHIN_PCT) ||
    category.freshStart > usual.period ||
    category.priceChanges.some((each) => each.period >= period && each.amountMinor === amountMinor);
  return isExplained ? null : { kind: 'price', amountMinor, usualMinor };
}

function oddMonth(category, period) {
  // Among very many bills, no one of them can be called the odd one.
  const unusual = category.parts[period] !== null && unusualMonth(category, period);
  const isOdd = unusual && !isBackToNormal(category, period, unusual.amountMinor);
  return isOdd ? { kind: 'unusual', ...unusual } : null;
}

/**
 * `{ kind, category, period, amountMinor }` once a month's bills are all in, or null. The kind is
 * price, with `usualMinor`, for a fixed bill at another amount, or else unusual, as `unusualMonth`.
 */
export function questionAbout(category, period, currentPeriod) {
  if (isAwaited(category, period)) return null;
  const question = otherPrice(category, period, currentPeriod) ?? oddMonth(category, period);
  return question && { ...question, category, period };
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

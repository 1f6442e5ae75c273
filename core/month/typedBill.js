// What a category's plan says about a bill that is being typed. For one that is being edited, the
// plan is that of the category without it.
import { median } from '../exact';
import { amountsOf, since } from '../forecast/history';
import { monthsBefore } from '../forecast/past';
import { isBackToNormal, judgeAgainst, judgeAmount } from '../forecast/unusual';
import { awaitedIn, chargePaidBy } from '../plan/due';
import { countIn, isBilled, oneOffRole, usualAmountIn, usualHistory } from '../plan/ledger';
import { isPriceKnown } from '../plan/lines';

const LATER_BILLS_READ = 3;
// More than any winter is to its summer, and less than a lost decimal mark.
const TIMES_LATER_BILLS = 30;

const laterBills = ({ category }, period) =>
  amountsOf(since(usualHistory(category), period).slice(0, LATER_BILLS_READ));

/** The amount to offer for an empty field, or undefined. A month that has its bills needs none. */
export function amountToRepeat(plan, period, lineId) {
  const lines = awaitedIn(plan, period).filter(({ line }) => line);
  const fixed = lines.find(({ line }) => line.id === lineId) ?? lines[0];
  if (fixed || isBilled(plan.category, period)) return fixed?.amountMinor;
  const last = monthsBefore(plan, period).at(-1);
  if (!last) return laterBills(plan, period)[0];
  return countIn(plan.category, last.period) === 1 ? last.amountMinor : undefined;
}

/** As `judgeAgainst`, for one more usual bill. A month is not called low until all of its bills are in. */
export function judgeTyped(plan, period, bill) {
  const { amountMinor } = bill;
  const charge = chargePaidBy(plan, period, bill);
  if (charge?.line) {
    return isPriceKnown(charge.line, period) ? judgeAgainst(charge.amountMinor, amountMinor) : null;
  }
  if (plan.kind === 'fixed' || plan.kind === 'occasional') return null;

  if (monthsBefore(plan, period).length === 0) {
    const later = laterBills(plan, period);
    const expectedMinor = later.length > 0 && median(later);
    const isSlip = expectedMinor > 0 && amountMinor > TIMES_LATER_BILLS * expectedMinor;
    return isSlip ? { direction: 'high', expectedMinor, amountMinor } : null;
  }
  const monthMinor = (usualAmountIn(plan.category, period) ?? 0) + amountMinor;
  const unusual = judgeAmount(plan, period, monthMinor);
  if (!unusual || isBackToNormal(plan, period, monthMinor)) return null;
  return unusual.direction === 'low' && awaitedIn(plan, period).length > 1 ? null : unusual;
}

/** The role that the editor fills in when a bill is called a one-off. */
export const typedOneOffRole = (category, period, currentPeriod) =>
  oneOffRole({
    hasUsualBill: Boolean(category && isBilled(category, period)),
    isFinished: period < currentPeriod,
  });

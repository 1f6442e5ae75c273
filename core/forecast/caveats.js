// Why a forecast may be far off.
import { addMonths } from '../periods';
import { billedMonths, latestBilled } from '../plan/ledger';
import { isPriceKnown } from '../plan/lines';
import { changesOf, isDue, plannedIn } from '../plan/plan';
import { endsUnknown } from '../plan/prices';
import { periodsBetween } from '../plan/timing';
import { isGiven } from './range';
import { isWinter, knowsSeasons } from './seasons';

const MISSED_TO_BE_OLD = 3;

/** The finished months after `period` in which the bill was due. */
export const dueSince = (plan, period) =>
  periodsBetween(period, plan.currentPeriod).filter((each) => isDue(plan, each));

/** Whether a category counts as monthly only because it has had one bill, and no rhythm was chosen. */
export const isMonthlyByDefault = ({ kind, category }) =>
  kind === 'varies' && category.billingMonths === null && billedMonths(category).length === 1;

// The formula reads a bill that is beside or off its lines as it reads any other.
const restsOnStrayBill = (plan, { period, forecastMinor }, { latest, months }) =>
  plan.looksFixed &&
  forecastMinor !== plannedIn(plan, period) &&
  latest.amountMinor !== plannedIn(plan, latest.period) &&
  !('billedMinor' in months.at(-1)) &&
  latest.amountMinor !== months.at(-2)?.amountMinor;

/** A deal that ends by `last`, at a price that neither the user nor a bill has given since. */
function hasUnknownPrice(plan, last) {
  if (plan.kind === 'fixed') return plan.lines.some((line) => !isPriceKnown(line, last));
  const ending = endsUnknown(changesOf(plan, last));
  return ending !== null && !(latestBilled(plan.category) >= ending.period);
}

/** Any of noWinter, oldBills, seenOnce and unknownPrice. */
export function caveatsOf(plan, forecast, target) {
  const { past } = forecast.working;
  const isFromBills = !isGiven(forecast);
  const caveats = {
    noWinter:
      isFromBills && plan.mayHeatHome && !knowsSeasons(past.months) && !past.months.some(isWinter),
    oldBills: isFromBills && dueSince(plan, past.latest.period).length >= MISSED_TO_BE_OLD,
    seenOnce: isFromBills && (isMonthlyByDefault(plan) || restsOnStrayBill(plan, forecast, past)),
    unknownPrice: hasUnknownPrice(plan, addMonths(target, 11)),
  };
  return Object.keys(caveats).filter((name) => caveats[name]);
}

// A fixed bill's forecast: the sum of its lines that are due in the month.
import { prorate } from '../exact';
import { lineCharges, plannedIn } from '../plan/plan';
import { CONFIDENCE_MONTHS } from './confidence';
import { monthsBefore } from './past';

/**
 * Each month as it would stand to this forecast if it were as far from it as it was from its own
 * lines. A planned rise or a yearly line then costs no confidence, and a surprise does.
 */
function againstPlan(plan, billed, minor) {
  const months = billed.slice(-CONFIDENCE_MONTHS).flatMap(({ period, amountMinor }) => {
    const plannedMinor = plannedIn(plan, period);
    return plannedMinor > 0
      ? { period, amountMinor: prorate(amountMinor, minor, plannedMinor) }
      : [];
  });
  return months.length > 0 ? months : [{ period: plan.currentPeriod, amountMinor: minor }];
}

/** An `Estimate` with its `past`, which needs no bill. */
export function fixedEstimate(plan, period) {
  const charges = lineCharges(plan, period);
  const minor = plannedIn(plan, period);
  const billed = monthsBefore(plan, period);
  const past = { months: againstPlan(plan, billed, minor), latest: billed.at(-1), steps: [] };
  return { charges, minor, label: 'lines', baselineMinor: minor, basis: [], past };
}

// Accuracy: how close frozen forecasts came to the bills that followed them.
import { addRatios, ONE, ratio, scale, subtractRatios } from './exact';
import { missOf } from './forecast/replay';
import { isScorable } from './plan/due';

export const SCORED_MONTHS = 6;

export const missPct = (month) => (100 * missOf(month)) / month.actualMinor;

/** `{ score, count }` over the last months that had a bill above zero, or null with none. */
export function scoreOf(months) {
  const scored = months.filter((month) => month.actualMinor > 0).slice(-SCORED_MONTHS);
  if (scored.length === 0) return null;
  const meanMiss = scored
    .map((month) => ratio(missOf(month), month.actualMinor * scored.length))
    .reduce(addRatios);
  return { score: scale(100, subtractRatios(ONE, meanMiss)), count: scored.length };
}

/** Pairs a snapshot with its month's present actual, or with null if that cannot be scored. */
const withActual = (plan, { period, forecastMinor }) => ({
  period,
  forecastMinor,
  actualMinor: isScorable(plan, period) ? plan.category.actuals[period] : null,
});

/**
 * Every forecast whose month has been billed or is over, oldest first. A scored month has the
 * score as of then, and any other has `leftOut`: setAside, noBill or zeroBill. The month in
 * progress is not listed until all of its bills are in.
 */
export function accuracyOverTime(snapshots, plan) {
  const scored = [];
  return snapshots
    .filter(
      ({ period, frozen, dormant }) =>
        isScorable(plan, period) || (period < plan.currentPeriod && (frozen || !dormant)),
    )
    .map((snapshot) => {
      const month = withActual(plan, snapshot);
      if (snapshot.setAside) return { ...month, actualMinor: null, leftOut: 'setAside' };
      if (month.actualMinor === null) return { ...month, leftOut: 'noBill' };
      if (month.actualMinor === 0) return { ...month, leftOut: 'zeroBill' };
      scored.push(month);
      return { ...month, score: scoreOf(scored.slice(-SCORED_MONTHS)).score };
    });
}

/** The score of a category's frozen forecasts, as `scoreOf` gives it. */
export const accuracyOf = (plan) =>
  scoreOf(plan.category.frozen.map((snapshot) => withActual(plan, snapshot)));

/** The month whose bill will give the first score: the next forecast from now on that awaits one. */
export const firstScoredPeriod = (snapshots, plan) =>
  snapshots.find(
    ({ dormant, setAside, period }) =>
      !dormant && !setAside && period >= plan.currentPeriod && !isScorable(plan, period),
  )?.period;

// Accuracy: how close frozen forecasts came to the bills that followed them.
import { addRatios, ONE, ratio, scale, subtractRatios } from './exact';
import { missOf } from './forecast/replay';

const SCORED_MONTHS = 6;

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

const resultOf = ({ period, forecastMinor }, actuals) => ({
  period,
  forecastMinor,
  actualMinor: actuals[period] ?? null,
});

/** Pairs each frozen snapshot, oldest first, with its month's present actual, or null. */
export const frozenResults = (snapshots, actuals) =>
  snapshots.filter((snapshot) => snapshot.frozen).map((snapshot) => resultOf(snapshot, actuals));

/**
 * Every forecast whose month has come, oldest first. A scored month has the score as of then,
 * and any other has `leftOut`: noBill or zeroBill.
 */
export function accuracyOverTime(snapshots, actuals, currentPeriod) {
  const scored = [];
  return snapshots
    .filter(({ frozen, period }) => frozen || period <= currentPeriod)
    .map((snapshot) => {
      const month = resultOf(snapshot, actuals);
      if (month.actualMinor === null) return { ...month, leftOut: 'noBill' };
      if (month.actualMinor === 0) return { ...month, leftOut: 'zeroBill' };
      scored.push(month);
      return { ...month, score: scoreOf(scored.slice(-SCORED_MONTHS)).score };
    });
}

/** The month whose bill will give the first score: the next open forecast from now on. */
export const firstScoredPeriod = (snapshots, currentPeriod) =>
  snapshots.find(({ frozen, period }) => !frozen && period >= currentPeriod)?.period;

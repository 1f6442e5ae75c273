// An unusual month is far from what the adaptive method expected, whichever method is switched on.
import { memoizedPer } from '../memo';
import { plannedIn } from '../plan/plan';
import { figureBy } from './forecast';
import { actualIn, amountsOf } from './history';
import { historyOf, monthsBefore } from './past';
import { likelyRange } from './range';
import { replay } from './replay';
import { knowsSeasons } from './seasons';

// The larger amount, as a percent of the smaller, past which it is unusual.
const PCT_OF_FORECAST = 150;
const PCT_OF_RANGE = 120;
const PCT_WITH_NO_RANGE = 500;
const PCT_OF_ALL_SEEN = 200;
const LEAST_SEEN = 3;

const asJudged = memoizedPer((plan) =>
  plan.mayHeatHome && !plan.heatsHome ? { ...plan, heatsHome: true } : plan,
);

const isBeyond = (amountMinor, pct, reference) =>
  Math.max(amountMinor, reference) * 100 > Math.min(amountMinor, reference) * pct;

/** `{ direction, expectedMinor, amountMinor }` if an amount is far from a known price, or null. */
export function judgeAgainst(expectedMinor, amountMinor) {
  if (!expectedMinor || !isBeyond(amountMinor, PCT_OF_FORECAST, expectedMinor)) return null;
  return { direction: amountMinor > expectedMinor ? 'high' : 'low', expectedMinor, amountMinor };
}

/** Before there is a range, a few bills still show how far a bill goes. */
function isBeyondAllSeen({ direction, amountMinor }, months) {
  const end = (direction === 'high' ? Math.max : Math.min)(...amountsOf(months));
  const isOutside = direction === 'high' ? amountMinor > end : amountMinor < end;
  return months.length >= LEAST_SEEN && isOutside && isBeyond(amountMinor, PCT_OF_ALL_SEEN, end);
}

/** As `judgeAgainst`, for a month's bills coming to `amountMinor`. It reads only the months before. */
export function judgeAmount(plan, period, amountMinor) {
  const judged = asJudged(plan);
  const expected = figureBy(judged, 'adaptive', period);
  const unusual = judgeAgainst(expected?.minor, amountMinor);
  if (!unusual || plan.kind === 'fixed') return unusual;

  // Until a heating bill has had a whole year, its range says nothing of the next season.
  const months = monthsBefore(judged, period);
  const hasRange = !judged.heatsHome || knowsSeasons(months);
  const range = hasRange && likelyRange(expected, replay(judged, 'adaptive', period));
  if (!range) {
    const isSlip = isBeyond(amountMinor, PCT_WITH_NO_RANGE, expected.minor);
    return isSlip || (hasRange && isBeyondAllSeen(unusual, months)) ? unusual : null;
  }
  const isOutside = amountMinor > range.highMinor || amountMinor < range.lowMinor;
  const end = unusual.direction === 'high' ? range.highMinor : range.lowMinor;
  return isOutside && isBeyond(amountMinor, PCT_OF_RANGE, end) ? unusual : null;
}

/** `judgeAmount` for the bills that a month has, one-offs aside, once all of them are in. */
export const unusualMonth = memoizedPer((plan, period) => {
  const month = plan.kind !== 'occasional' && actualIn(historyOf(plan), period);
  const { freshStart } = plan.category;
  // The first bill of a new home is no surprise, and nor is one at a price that the user knows.
  const isFirstAfterMove =
    freshStart !== null &&
    period >= freshStart &&
    monthsBefore(plan, period).at(-1)?.period < freshStart;
  const isKnown =
    plan.learnt.some((change) => change.period === period) ||
    (plan.looksFixed && plannedIn(plan, period) === month?.amountMinor);
  if (!month || isFirstAfterMove || isKnown) return null;
  return judgeAmount(plan, period, month.amountMinor);
});

/** Whether `amountMinor` is odd only beside the last month, which was the odd one itself. */
export function isBackToNormal(plan, period, amountMinor) {
  const last = plan.kind === 'varies' && monthsBefore(plan, period).at(-1)?.period;
  return Boolean(last && unusualMonth(plan, last) && !judgeAmount(plan, last, amountMinor));
}

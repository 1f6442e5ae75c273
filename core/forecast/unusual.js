// An unusual month is far from what the adaptive method expected, whichever method is switched on.
import { rememberedPer } from '../remember';
import { wasAnswered } from './answers';
import { amountBy } from './forecast';
import { actualIn, regularHistory } from './history';
import { pastFor } from './knowledge';
import { isPartlyBilled } from './parts';
import { likelyRange, replay } from './replay';
import { knowsSeasons, mayHeatHome } from './seasons';

// In tenths, to stay in whole numbers.
const TIMES_FORECAST = 15;
const TIMES_RANGE = 12;
const TIMES_WITHOUT_RANGE = 50;

/** Whether the bill heats the home, or is gas and the user has yet to say. */
export const probablyHeats = (category) =>
  category.heatsHome || (mayHeatHome(category) && !wasAnswered(category, 'heating'));

const asJudged = rememberedPer((category) =>
  probablyHeats(category) && !category.heatsHome ? { ...category, heatsHome: true } : category,
);

const exceeds = (larger, tenths, smaller) => larger * 10 > smaller * tenths;

/**
 * `{ direction, expectedMinor, amountMinor }` if a month's bills coming to `amountMinor` would be
 * unusually high or low, or else null. It reads only the months before `period`.
 */
export function judgeAmount(category, period, amountMinor) {
  const judged = asJudged(category);
  const expectedMinor = amountBy(judged, 'adaptive', period);
  if (!expectedMinor) return null;

  const isHigh = amountMinor > expectedMinor;
  const isBeyond = (tenths, reference) =>
    isHigh ? exceeds(amountMinor, tenths, reference) : exceeds(reference, tenths, amountMinor);
  if (!isBeyond(TIMES_FORECAST, expectedMinor)) return null;

  // Until a heating bill has had a whole year, its range says nothing of the next season.
  const hasRange = !judged.heatsHome || knowsSeasons(pastFor(judged, period).months);
  const range = hasRange && likelyRange(expectedMinor, replay(judged, 'adaptive', period));
  const isUnusual = range
    ? isBeyond(TIMES_RANGE, isHigh ? range.highMinor : range.lowMinor)
    : isBeyond(TIMES_WITHOUT_RANGE, expectedMinor);
  return isUnusual ? { direction: isHigh ? 'high' : 'low', expectedMinor, amountMinor } : null;
}

/** `judgeAmount` for the bills that a month has, one-offs aside, once all of them are in. */
export const unusualMonth = rememberedPer((category, period) => {
  const month = actualIn(regularHistory(category), period);
  // The first bill of a new home is no surprise.
  const isFirstAfterMove =
    category.freshStart !== null &&
    period >= category.freshStart &&
    pastFor(category, period)?.latest.period < category.freshStart;
  if (!month || isFirstAfterMove || isPartlyBilled(category, period)) return null;
  return judgeAmount(category, period, month.amountMinor);
});

// A steady bill keeps its amount from one month to the next, apart from a change of price.
import { isWithinPct } from '../exact';
import { amountsOf } from './history';
import { isWinter, knowsSeasons, lastYearOf } from './seasons';

const MOVES_READ = 6;
export const STEADY_WITHIN_PCT = 1;
const SEASONAL_FALLS = { count: 3, pct: 10 };
const LEVEL_WITHIN_PCT = 25;

/** Each step from one actual to the next, as `{ from, to }`. */
export const movesOf = (months) => months.slice(1).map((to, at) => ({ from: months[at], to }));

export const isLevel = ({ from, to }, pct = STEADY_WITHIN_PCT) =>
  isWithinPct(to.amountMinor, from.amountMinor, pct);

// A flat summer is no sign of a flat winter. Prices seldom fall, but a heating bill does each spring.
export function mayBeOutOfSeason(past, heatsHome) {
  if (heatsHome && !knowsSeasons(past) && !past.some(isWinter)) return true;
  const falls = movesOf(lastYearOf(past)).filter(
    (move) => move.to.amountMinor < move.from.amountMinor && !isLevel(move, SEASONAL_FALLS.pct),
  );
  return falls.length >= SEASONAL_FALLS.count;
}

/** The evidence that a bill is steady, as `{ months, levelCount }`, or null if it is not. */
export function steadinessOf(past, heatsHome = false) {
  const months = past.slice(-MOVES_READ - 1);
  const levelCount = movesOf(months).filter((move) => isLevel(move)).length;
  const isSteady = levelCount > 0 && 2 * levelCount >= months.length - 1;
  return isSteady && !mayBeOutOfSeason(past, heatsHome) ? { months, levelCount } : null;
}

/** Whether a bill shows no seasons: it is steady, or its last year's months are all much alike. */
export function hasNoSeasons(past, heatsHome) {
  if (steadinessOf(past, heatsHome)) return true;
  const amounts = amountsOf(lastYearOf(past));
  return !heatsHome && isWithinPct(Math.max(...amounts), Math.min(...amounts), LEVEL_WITHIN_PCT);
}

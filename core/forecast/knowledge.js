// What the user knows and the bills do not show: one-offs, price changes and a fresh start.
// These change the history that either method reads.
import { periodFault } from '../bills';
import { prorate } from '../exact';
import { MAX_PRICE_CHANGES, PRICE_CHANGE_BASIS_POINTS } from '../limits';
import { amountFault } from '../money';
import { LAST_PERIOD } from '../periods';
import { before, regularHistory, since } from './history';

export const BASIS_POINTS_IN_WHOLE = 10_000;

export const isByPercent = (change) => 'basisPoints' in change;

/** What is wrong with a percent in basis points, or null. */
export function basisPointsFault(basisPoints) {
  const { least, most } = PRICE_CHANGE_BASIS_POINTS;
  const isInRange = Number.isInteger(basisPoints) && basisPoints >= least && basisPoints <= most;
  return isInRange ? null : 'outOfRange';
}

const isPriceChange = (change) =>
  !periodFault(change?.period, LAST_PERIOD) &&
  Object.keys(change).length === 2 &&
  !(isByPercent(change) ? basisPointsFault(change.basisPoints) : amountFault(change.amountMinor));

/** What is wrong with a category's list of price changes (invalid or tooMany), or null. */
export function priceChangesFault(changes) {
  if (!Array.isArray(changes) || !changes.every(isPriceChange)) return 'invalid';
  if (changes.some((each, at) => at > 0 && each.period <= changes[at - 1].period)) return 'invalid';
  return changes.length > MAX_PRICE_CHANGES ? 'tooMany' : null;
}

export const withoutPriceChange = ({ priceChanges }, period) => ({
  priceChanges: priceChanges.filter((change) => change.period !== period),
});

/** The settings with one more price change, which replaces any other of the same month. */
export const withPriceChange = (category, change) => ({
  priceChanges: [...withoutPriceChange(category, change.period).priceChanges, change].sort(
    (a, b) => (a.period < b.period ? -1 : 1),
  ),
  // The standard formula would fall back to last year's price after the first new bill.
  ...(!isByPercent(change) && { method: 'adaptive' }),
});

// No month comes near this. It keeps a heap of large rises within exact whole numbers.
const MOST_SCALED_MINOR = 2 ** 46;

/** A month in the prices that `rises` lead to. One that they change keeps its `billedMinor`. */
export function repriced(month, rises) {
  const later = rises.filter((rise) => rise.period > month.period);
  if (later.length === 0) return month;
  const amountMinor = later.reduce(
    (minor, { basisPoints }) =>
      Math.min(
        MOST_SCALED_MINOR,
        prorate(minor, BASIS_POINTS_IN_WHOLE + basisPoints, BASIS_POINTS_IN_WHOLE),
      ),
    month.amountMinor,
  );
  return { period: month.period, amountMinor, billedMinor: month.amountMinor };
}

/** The months that still count once a fresh start has a bill of its own. */
export function sinceFreshStart(months, freshStart) {
  const fresh = freshStart === null ? months : since(months, freshStart);
  return fresh.length > 0 ? fresh : months;
}

/**
 * @typedef {object} Past The history that a forecast for one month reads.
 * @property {import('./history').Month[]} months Oldest first, in that month's prices.
 * @property {import('./history').Month} latest The last of them, as it was billed.
 * @property {object[]} rises The changes by percent that scale any of them.
 * @property {object | undefined} price A change to an amount that no bill has followed yet.
 * @property {string | null} freshStart Set if it has left months out.
 */

/** @returns {Past | null} Null when nothing was billed before `period`. */
export function pastFor(category, period) {
  const billed = before(regularHistory(category), period);
  if (billed.length === 0) return null;

  const kept = sinceFreshStart(billed, category.freshStart);
  const latest = kept.at(-1);
  const begun = category.priceChanges.filter((change) => change.period <= period);
  const rises = begun.filter((change) => isByPercent(change) && change.period > kept[0].period);
  return {
    months: rises.length === 0 ? kept : kept.map((month) => repriced(month, rises)),
    latest,
    rises,
    price: begun.filter((change) => !isByPercent(change) && change.period > latest.period).at(-1),
    freshStart: kept.length < billed.length ? category.freshStart : null,
  };
}

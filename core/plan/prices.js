// Price changes: those that the user typed, and those learnt from a bill. See `PRICE_CHANGES` in fields.js.
import { BASIS_POINTS_IN_WHOLE, prorate } from '../exact';
import { byPeriod } from '../lists';
import { addMonths, monthsBetween } from '../periods';

// No month comes near this. It keeps a heap of large rises within exact whole numbers.
const MOST_SCALED_MINOR = 2 ** 46;

/** `minor` times a factor that is given in ten-thousandths, rounded. */
export const timesFactor = (minor, factor) =>
  Math.min(MOST_SCALED_MINOR, prorate(minor, factor, BASIS_POINTS_IN_WHOLE));

export const isByPercent = (change) => 'basisPoints' in change;
export const factorOf = ({ basisPoints }) => BASIS_POINTS_IN_WHOLE + basisPoints;

export const givesAmount = ({ kind, amountMinor }) =>
  kind !== 'lapsed' && typeof amountMinor === 'number';

export const isUnknownPrice = ({ kind, amountMinor }) =>
  kind === 'dealEnds' && amountMinor === null;

/** The first anniversary of a yearly change that comes after `period`, or the change itself. */
export function movedPast(change, period) {
  const years = Math.max(0, Math.floor(monthsBetween(change.period, period) / 12) + 1);
  return { ...change, period: addMonths(change.period, 12 * years) };
}

export const onlyOnce = (change) =>
  change.kind === 'yearly' ? { ...change, kind: 'percent' } : change;

/** The list with one more change. It replaces any other of its month, but a yearly one only for that year. */
export function withChange(changes, change) {
  const others = changes.filter(({ period }) => period !== change.period);
  const replaced = changes.find(({ period }) => period === change.period);
  const goesOn = replaced?.kind === 'yearly' && change.kind !== 'yearly';
  const next = goesOn && movedPast(replaced, change.period);
  const isFree = next && !others.some(({ period }) => period === next.period);
  return [...others, change, ...(isFree ? [next] : [])].sort(byPeriod);
}

/**
 * The changes up to `period`, with a yearly one for each of its years, until another takes over.
 * A month has one change, so a rise counts once: `learnt` comes before typed, and typed before yearly.
 */
export function changesUpTo(typed, learnt, period) {
  if (typed.length + learnt.length === 0) return [];
  const byMonth = new Map();
  const yearly = typed.filter(({ kind }) => kind === 'yearly');
  yearly.forEach((change, at) => {
    const isInForce = (month) => month <= period && !(month >= yearly[at + 1]?.period);
    for (let month = change.period; isInForce(month); month = addMonths(month, 12)) {
      byMonth.set(month, { ...change, period: month });
    }
  });
  for (const change of [...typed, ...learnt]) {
    if (change.period <= period && change.kind !== 'lapsed') byMonth.set(change.period, change);
  }
  return [...byMonth.values()].sort(byPeriod);
}

/** Whether the last of `changes` to say so is that the bills stop. A later amount starts them again. */
export const hasStopped = (changes) =>
  changes.filter((change) => change.kind === 'stop' || givesAmount(change)).at(-1)?.kind === 'stop';

/** The end of a deal whose new price no later one of `changes` gives, or null. */
export function endsUnknown(changes) {
  const last = changes.filter((change) => givesAmount(change) || isUnknownPrice(change)).at(-1);
  return last && isUnknownPrice(last) ? last : null;
}

/** The price from each of `changes` on, as `{ ...change, fromMinor, toMinor }`. The first gives an amount. */
export function priceSteps(changes) {
  let toMinor = null;
  return changes.map((change) => {
    const fromMinor = toMinor;
    if (givesAmount(change)) toMinor = change.amountMinor;
    else if (isByPercent(change)) toMinor = timesFactor(fromMinor, factorOf(change));
    return { ...change, fromMinor, toMinor };
  });
}

export const learntFrom = ({ id, period }, amountMinor) => ({
  period,
  kind: 'amount',
  amountMinor,
  billId: id,
});

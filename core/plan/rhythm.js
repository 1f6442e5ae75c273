// The rhythm that a bill's months show, such as every third month.
import { ALL_MONTHS, monthOf, monthsBetween, ordinal, periodsFrom } from '../periods';

// How many bills establish each interval. On a tie, the earlier interval wins.
const BILLS_NEEDED = new Map([
  [3, 3],
  [2, 5],
  [4, 3],
  [6, 2],
  [12, 2],
]);
const BILLS_READ = 6;
const LEAST_AFTER_CHANGE = 3;

/** The billing months of a bill that comes every `interval` months, one of them being `month`. */
export const everyNthMonth = (interval, month) =>
  ALL_MONTHS.filter((each) => (each - month) % interval === 0);

export const sameMonths = (a, b) => a.length === b.length && a.every((month) => b.includes(month));

/** 1, 2, 3, 4, 6 or 12 for evenly spaced billing months, or else null. */
export function intervalOf(months) {
  const interval = 12 / months.length;
  const isEven =
    Number.isInteger(interval) && sameMonths(months, everyNthMonth(interval, months[0]));
  return isEven ? interval : null;
}

const monthAt = (position) => (position % 12) + 1;

const isEvenlySpaced = (bills, interval) =>
  bills.every((bill, at) => at === 0 || bill - bills[at - 1] === interval);

/** The bills as they would be without one slip: one a month early or late, extra, or not entered. */
function withoutOneSlip(bills, interval) {
  const replacing = (at, ...others) => [...bills.slice(0, at), ...others, ...bills.slice(at + 1)];
  return bills.flatMap((bill, at) => [
    replacing(at, bill - 1),
    replacing(at, bill + 1),
    ...(bills.length > LEAST_AFTER_CHANGE
      ? [replacing(at), replacing(at, bill, bill + interval)]
      : []),
  ]);
}

/** `bills` are the ordinals of the billed months. */
function regularRhythm(bills) {
  const last = bills.slice(-BILLS_READ);
  // Straight after monthly bills, an uneven run is likelier to be a few months not entered.
  const followsMonthly = last[0] - bills.at(-BILLS_READ - 1) === 1;
  // Of two bills, neither can be called the slip.
  const allowsSlip = !followsMonthly && last.length > 2;
  const readings = [
    () => [last],
    (interval) => (allowsSlip ? withoutOneSlip(last, interval) : []),
    // The rhythm may have changed, which the last few bills then show with no slip.
    (_, needed) => [last.slice(-Math.max(needed, LEAST_AFTER_CHANGE))],
  ];
  for (const readingsOf of readings) {
    for (const [interval, needed] of BILLS_NEEDED) {
      const even = readingsOf(interval, needed).find(
        (each) => Math.min(each.length, last.length) >= needed && isEvenlySpaced(each, interval),
      );
      if (even) return { months: everyNthMonth(interval, monthAt(even[0])), from: even[0] };
    }
  }
  return null;
}

function sameMonthsEachYear(bills) {
  const latest = bills.at(-1);
  const [lastYear, yearBefore] = [latest, latest - 12].map((end) =>
    bills.filter((bill) => bill > end - 12 && bill <= end),
  );
  const months = ALL_MONTHS.filter((month) => lastYear.map(monthAt).includes(month));
  const repeats = months.length < 12 && sameMonths(months, yearBefore.map(monthAt));
  return repeats ? { months, from: yearBefore[0] } : null;
}

/** Too few bills to be sure: all of them are 2, 3 or 4 months apart. */
function hintedRhythm(bills) {
  const interval = bills[1] - bills[0];
  if (!BILLS_NEEDED.has(interval) || !isEvenlySpaced(bills, interval)) return null;
  return { months: everyNthMonth(interval, monthAt(bills[0])), from: bills[0], isHint: true };
}

const isMostlyMonthly = (bills) => bills.length >= 4 && bills.at(-1) - bills.at(-4) === 3;

/**
 * `{ months, isHint, periods }`, with those of the `billed` months that show it, or null for a
 * monthly or irregular bill.
 */
export function rhythmOf(billed) {
  const bills = billed.slice(-24).map(ordinal);
  if (bills.length < 2) return null;
  const regular = isMostlyMonthly(bills) ? null : regularRhythm(bills);
  // Two whole years outweigh a rhythm that the last few bills happen to fit.
  const rhythm = sameMonthsEachYear(bills) ?? regular ?? hintedRhythm(bills);
  if (!rhythm) return null;

  const shown = bills.filter((bill) => bill >= rhythm.from - 1);
  const { months, isHint = false } = rhythm;
  return { months, isHint, periods: billed.slice(-shown.length) };
}

/** The number of months from each of `periods` to the next. */
export const gapsOf = (periods) =>
  periods.slice(1).map((period, at) => monthsBetween(periods[at], period));

export const holdsForMost = (periods, holds) => 2 * periods.filter(holds).length > periods.length;

/** Whether `hasBills` holds for most of the months that a rhythm's bills skip. */
export function fillsMostGaps({ periods }, hasBills) {
  const span = periodsFrom(periods[0], monthsBetween(periods[0], periods.at(-1)));
  return holdsForMost(
    span.filter((period) => !periods.includes(period)),
    hasBills,
  );
}

/** As `rhythmOf`. A rhythm survives a move, and its months then follow the new home's bills. */
export function rhythmAcross(billed, freshStart) {
  const fresh = freshStart === null ? [] : billed.filter((period) => period >= freshStart);
  if (fresh.length === 0) return rhythmOf(billed);
  const [earlier, own] = [billed.slice(0, -fresh.length), fresh].map(rhythmOf);
  if (!earlier || earlier.isHint || (own && !own.isHint)) return own;

  const interval = intervalOf(earlier.months);
  if (!interval) {
    return fresh.every((period) => earlier.months.includes(monthOf(period))) ? earlier : own;
  }
  const months = everyNthMonth(interval, monthOf(fresh.at(-1)));
  return gapsOf(fresh).includes(1) ? own : { ...earlier, months };
}

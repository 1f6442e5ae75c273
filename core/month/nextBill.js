// Where "Save and add another" goes next. It follows what the user is doing, and where that is not
// clear yet it stays put. Nothing else ever moves the editor's month, and the editor says when this does.
import { addMonths, ALL_MONTHS, FIRST_PERIOD, monthOf, periodsFrom } from '../periods';
import { awaitedIn, chargesIn, isComplete } from '../plan/due';
import { isBilled as hasBill } from '../plan/ledger';
import { firstDayOf, recentPeriods } from './overview';

/** @typedef {{ categoryId: string, period: string }} Place */

/** Whether a place has a bill: a stored one, or one of `saved`, which may still be on its way. */
const billedIn = (entries, saved) => (categoryId, period) =>
  saved.some((bill) => bill.categoryId === categoryId && bill.period === period) ||
  entries.some(({ category }) => category.id === categoryId && hasBill(category, period));

/** As This month lists them: by due day, and then in the categories' order. */
const inDueOrder = (entries, period) =>
  [...entries].sort(
    (a, b) => firstDayOf(chargesIn(a.plan, period)) - firstDayOf(chargesIn(b.plan, period)),
  );

/** The first category that a month awaits, going round from the one with `fromId`, or undefined. */
export function firstAwaiting(entries, period, fromId, isPassedOver = () => false) {
  const ordered = inDueOrder(entries, period);
  const from = Math.max(
    0,
    ordered.findIndex(({ category }) => category.id === fromId),
  );
  return [...ordered.slice(from), ...ordered.slice(0, from)].find(
    ({ category, plan }) => !isComplete(plan, period) && !isPassedOver(category.id, period),
  )?.category;
}

/**
 * The `Place` of the next bill. `saved` are the editor's bills so far, and the last of them is not
 * in the household's `entries` yet.
 */
export function nextPlace(saved, entries, currentPeriod) {
  const [last, previous] = [saved.at(-1), saved.at(-2)];
  const { categoryId, period } = last;
  const own = entries.find(({ category }) => category.id === categoryId);
  const here = { categoryId, period };

  const paysOne = last.role !== 'extra';
  if (own && awaitedIn(own.plan, period).length > Number(paysOne)) return here;

  function nextDueIn(month, fromId = categoryId) {
    const due = firstAwaiting(entries, month, fromId, billedIn([], saved));
    return due && { categoryId: due.id, period: month };
  }

  const isBilled = (month) => billedIn(entries, saved)(categoryId, month);
  const rhythm = own?.plan.months ?? last.billingMonths;
  const months = rhythm?.length > 0 ? rhythm : ALL_MONTHS;
  const isDue = (month) => months.includes(monthOf(month));
  const freeIn = (month) =>
    month >= FIRST_PERIOD &&
    month <= currentPeriod &&
    !isBilled(month) && { categoryId, period: month };

  if (previous?.categoryId === categoryId && previous.period !== period) {
    const step = period > previous.period ? 1 : -1;
    let month = addMonths(period, step);
    while (isBilled(month) || !isDue(month)) month = addMonths(month, step);
    return freeIn(month) || nextDueIn(period) || here;
  }
  if (previous?.period === period) {
    // The next month begins as this one did, since the same bills are likely to follow in order.
    const first = saved.find((bill) => bill.period === period).categoryId;
    const onward = period < currentPeriod && nextDueIn(addMonths(period, 1), first);
    return nextDueIn(period) || onward || here;
  }
  const isRecent = period >= recentPeriods(currentPeriod)[0];
  const following = periodsFrom(addMonths(period, 1), 12).find(isDue);
  return (isRecent && nextDueIn(period)) || freeIn(following) || here;
}

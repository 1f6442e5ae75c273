// Where "Save and add another" goes next. It follows what the user is doing, and where that is not
// clear yet it stays put, since a month that moves unasked is how bills land in the wrong one.
import { addMonths, ALL_MONTHS, FIRST_PERIOD, monthOf, periodsFrom } from '../periods';
import { awaitedIn, isComplete } from '../plan/due';
import { isBilled as hasBill } from '../plan/ledger';
import { recentPeriods } from './overview';

/** @typedef {{ categoryId: string, period: string }} Place */

/** Whether a place has a bill: a stored one, or one of `saved`, which may still be on its way. */
const billedIn = (entries, saved) => (categoryId, period) =>
  saved.some((bill) => bill.categoryId === categoryId && bill.period === period) ||
  entries.some(({ category }) => category.id === categoryId && hasBill(category, period));

/**
 * The `Place` of the next bill. `saved` are the editor's bills so far, and the last of them is not
 * in the household's `entries` yet.
 */
export function nextPlace(saved, entries, currentPeriod) {
  const [last, previous] = [saved.at(-1), saved.at(-2)];
  const { categoryId, period } = last;
  const indexOf = (bill) => entries.findIndex(({ category }) => category.id === bill.categoryId);
  const at = indexOf(last);
  const own = entries[at];
  const here = { categoryId, period };

  const paysOne = last.role !== 'extra';
  if (own && awaitedIn(own.plan, period).length > Number(paysOne)) return here;

  function nextDueIn(month, from = at + 1) {
    const wasSaved = billedIn([], saved);
    const due = [...entries.slice(from), ...entries.slice(0, from)].find(
      ({ category, plan }) => !isComplete(plan, month) && !wasSaved(category.id, month),
    );
    return due && { categoryId: due.category.id, period: month };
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
    const first = Math.max(0, indexOf(saved.find((bill) => bill.period === period)));
    const onward = period < currentPeriod && nextDueIn(addMonths(period, 1), first);
    return nextDueIn(period) || onward || here;
  }
  const isRecent = period >= recentPeriods(currentPeriod)[0];
  const following = periodsFrom(addMonths(period, 1), 12).find(isDue);
  return (isRecent && nextDueIn(period)) || freeIn(following) || here;
}

/**
 * The place that the user means by making `choice`, a category or a month, at the `proposed` one.
 * Choosing what the proposal had kept shows that it moved the wrong one, so that move is taken back.
 */
export function placeAfter(choice, proposed, saved, entries) {
  const chosen = { ...proposed, ...choice };
  const { categoryId, period } = saved.at(-1);
  const meant = { categoryId, period, ...choice };
  const isBilled = (place) => billedIn(entries, saved)(place.categoryId, place.period);
  return !isBilled(meant) && ('categoryId' in choice || isBilled(chosen)) ? meant : chosen;
}

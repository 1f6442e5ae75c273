// Where "Save and add another" goes next. It follows what the user is doing, and where that is not
// clear yet it stays put, since a month that moves unasked is how bills land in the wrong one.
import { partsIn } from '../forecast/parts';
import { isDue, nextDuePeriod } from '../forecast/schedule';
import { addMonths, ALL_MONTHS, FIRST_PERIOD } from '../periods';
import { isToCome, recentPeriods } from './overview';
import { fallsShort, usualBills } from './usual';

/** @typedef {{ categoryId: string, period: string }} Place */

/** Whether a place has a bill: a stored one, or one of `saved`, which may still be on its way. */
const billedIn = (entries, saved) => (categoryId, period) =>
  saved.some((bill) => bill.categoryId === categoryId && bill.period === period) ||
  entries.some(({ category }) => category.id === categoryId && period in category.actuals);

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

  const usual = own && usualBills(own.category, period);
  if (usual?.isFixed) {
    const entered = [...partsIn(own.category, period), last.amountMinor];
    if (fallsShort(entered, usual.amounts)) return here;
  }

  function nextDueIn(month, from = at + 1) {
    const wasSaved = billedIn([], saved);
    const due = [...entries.slice(from), ...entries.slice(0, from)].find(
      (entry) => isToCome(entry, month) && !wasSaved(entry.category.id, month),
    );
    return due && { categoryId: due.category.id, period: month };
  }

  const isBilled = (month) => billedIn(entries, saved)(categoryId, month);
  const rhythm = own?.outlook.schedule.months ?? last.billingMonths;
  const months = rhythm?.length > 0 ? rhythm : ALL_MONTHS;
  const freeIn = (month) =>
    month >= FIRST_PERIOD &&
    month <= currentPeriod &&
    !isBilled(month) && { categoryId, period: month };

  if (previous?.categoryId === categoryId && previous.period !== period) {
    const step = period > previous.period ? 1 : -1;
    let month = addMonths(period, step);
    while (isBilled(month) || !isDue({ months }, month)) month = addMonths(month, step);
    return freeIn(month) || nextDueIn(period) || here;
  }
  if (previous?.period === period) {
    // The next month begins as this one did, since the same bills are likely to follow in order.
    const first = Math.max(0, indexOf(saved.find((bill) => bill.period === period)));
    const onward = period < currentPeriod && nextDueIn(addMonths(period, 1), first);
    return nextDueIn(period) || onward || here;
  }
  const isRecent = period >= recentPeriods(currentPeriod)[0];
  const following = nextDuePeriod({ months }, addMonths(period, 1));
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

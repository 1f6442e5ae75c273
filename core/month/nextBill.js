// Where "Save and add another" goes next. It follows what the user is doing, and where that is not
// clear yet it stays put, since a month that moves unasked is how bills land in the wrong one.
import { partsIn } from '../forecast/parts';
import { isDue } from '../forecast/schedule';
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
  const at = entries.findIndex(({ category }) => category.id === categoryId);
  const own = entries[at];
  const here = { categoryId, period };

  const usual = own && usualBills(own.category, period);
  if (usual?.isFixed) {
    const entered = [...partsIn(own.category, period), last.amountMinor];
    if (fallsShort(entered, usual.amounts)) return here;
  }

  function nextDueIn(month) {
    const wasSaved = billedIn([], saved);
    const due = [...entries.slice(at + 1), ...entries.slice(0, at + 1)].find(
      (entry) => isToCome(entry, month) && !wasSaved(entry.category.id, month),
    );
    return due && { categoryId: due.category.id, period: month };
  }

  function nextMonth(step) {
    const isBilled = billedIn(entries, saved);
    const months = own?.outlook.schedule.months ?? last.billingMonths ?? ALL_MONTHS;
    let month = period;
    do month = addMonths(month, step);
    while (isBilled(categoryId, month) || !isDue({ months }, month));
    return month >= FIRST_PERIOD && month <= currentPeriod && { categoryId, period: month };
  }

  if (previous?.categoryId === categoryId && previous.period !== period) {
    return nextMonth(period > previous.period ? 1 : -1) || nextDueIn(period) || here;
  }
  if (previous?.period === period) return nextDueIn(period) || here;
  const isRecent = period >= recentPeriods(currentPeriod)[0];
  return (isRecent && nextDueIn(period)) || nextMonth(1) || here;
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

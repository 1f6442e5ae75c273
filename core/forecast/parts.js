// Categories with several bills a month, such as two subscriptions. A month of theirs is not
// judged until all of its bills are in.
import { sum } from '../exact';
import { actualIn, before, regularHistory } from './history';

/** The amounts of a month's bills that are not one-offs. Very many bills count as one. */
export function partsIn(category, period) {
  const month = actualIn(regularHistory(category), period);
  return month ? (category.parts[period] ?? [month.amountMinor]) : [];
}

/**
 * The bills of the last month before `period`, if the month before that had as many. After a first
 * month, it takes the bills of `period` to repeat some of its own to the cent.
 */
function usualParts(category, period) {
  const [latest = [], earlier] = before(regularHistory(category), period)
    .slice(-2)
    .map((month) => partsIn(category, month.period))
    .reverse();
  const recurs = earlier
    ? earlier.length === latest.length
    : partsIn(category, period).every((minor) => latest.includes(minor));
  return latest.length > 1 && recurs ? latest : [];
}

/** Whether a month has some of its usual bills, but neither all of them nor their sum, so far. */
export function isPartlyBilled(category, period) {
  const parts = partsIn(category, period);
  if (parts.length === 0 || category.noBillMonths.includes(period)) return false;
  const usual = usualParts(category, period);
  return parts.length < usual.length && sum(parts) < sum(usual);
}

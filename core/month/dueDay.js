// Days of the month, as plain numbers with no time zone.
import { monthOf, yearOf } from '../periods';

export const LAST_DUE_DAY = 31;

export function daysIn(period) {
  const [year, month] = [yearOf(period), monthOf(period)];
  if (month !== 2) return [4, 6, 9, 11].includes(month) ? 30 : 31;
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0) ? 29 : 28;
}

/** A bill that is due on the 31st is due on the last day of a shorter month. */
export const dueDayIn = ({ dueDay }, period) => dueDay && Math.min(dueDay, daysIn(period));

// Days of the month, as plain numbers with no time zone.
import { daysInMonth, monthOf, yearOf } from '../periods';

export const LAST_DUE_DAY = 31;

export const daysIn = (period) => daysInMonth(yearOf(period), monthOf(period));

/** A bill that is due on the 31st is due on the last day of a shorter month. */
export const dueDayIn = ({ dueDay }, period) => dueDay && Math.min(dueDay, daysIn(period));

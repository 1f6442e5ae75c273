// Days with no time zone. A date is a 'YYYY-MM-DD' string, so dates compare and sort as text.
import {
  addMonths,
  daysInMonth,
  isPeriod,
  monthOf,
  monthsBetween,
  periodOfDate,
  yearOf,
} from './periods';

export const LAST_DUE_DAY = 31;
export const DAYS_IN_WEEK = 7;

export const daysIn = (period) => daysInMonth(yearOf(period), monthOf(period));

/** A bill that is due on the 31st is due on the last day of a shorter month. Null stays null. */
export const dayIn = (period, day) => day && Math.min(day, daysIn(period));

export const toDate = (period, day) => `${period}-${String(dayIn(period, day)).padStart(2, '0')}`;
export const dayOf = (date) => Number(date.slice(8));

export const periodOf = (date) => date.slice(0, 7);

/** The day that a Date falls on, in local time. */
export const dateOf = (moment) => toDate(periodOfDate(moment), moment.getDate());

export const datesIn = (period) =>
  Array.from({ length: daysIn(period) }, (_, at) => toDate(period, at + 1));

/** The date of a bill that is moved from one month to another. */
export const movedDate = (date, from, to) =>
  toDate(addMonths(periodOf(date), monthsBetween(from, to)), dayOf(date));

export const isDate = (value) =>
  typeof value === 'string' &&
  /^.{7}-\d\d$/.test(value) &&
  isPeriod(value.slice(0, 7)) &&
  dayOf(value) >= 1 &&
  dayOf(value) <= daysIn(value);

// With years counted from March, the leap day comes last and the months' lengths follow a formula.
function dayNumber(date) {
  const month = (monthOf(date) + 9) % 12;
  const year = yearOf(date) - (month >= 10 ? 1 : 0);
  const leapDays = Math.floor(year / 4) - Math.floor(year / 100) + Math.floor(year / 400);
  return 365 * year + leapDays + Math.floor((153 * month + 2) / 5) + dayOf(date);
}

export const daysBetween = (earlier, later) => dayNumber(later) - dayNumber(earlier);

/** From 0 for Sunday. */
export const weekdayOf = (date) => daysBetween('1969-12-28', date) % DAYS_IN_WEEK;

/** The days of `period` that are a whole number of `interval` days before or after `date`. */
export function daysEvery(interval, date, period) {
  const offset = daysBetween(toDate(period, 1), date);
  const days = [];
  const first = ((offset % interval) + interval) % interval;
  for (let day = first + 1; day <= daysIn(period); day += interval) days.push(day);
  return days;
}

// A period is a 'YYYY-MM' string, so periods compare and sort as text and have no time zone.

export const FIRST_PERIOD = '1970-01';
// The clock may be wrong, so it is no limit on what is stored. This keeps years to four digits.
export const LAST_PERIOD = '2999-12';
export const ALL_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export const toPeriod = (year, month) => `${year}-${month < 10 ? '0' : ''}${month}`;

// Read digit by digit, since the engine does this for every month that it looks at.
const twoDigits = (text, at) => (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;
export const yearOf = (period) => twoDigits(period, 0) * 100 + twoDigits(period, 2);
export const monthOf = (period) => twoDigits(period, 5);

export function daysInMonth(year, month) {
  if (month !== 2) return [4, 6, 9, 11].includes(month) ? 30 : 31;
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0) ? 29 : 28;
}

/** The period that a Date falls in, in local time. */
export const periodOfDate = (date) => toPeriod(date.getFullYear(), date.getMonth() + 1);

export const isPeriod = (value) =>
  typeof value === 'string' && /^\d{4}-(0[1-9]|1[0-2])$/.test(value);

/** Months since January of the year 0, so that `ordinal % 12` is the month from 0. */
export const ordinal = (period) => yearOf(period) * 12 + monthOf(period) - 1;

export function addMonths(period, count) {
  const moved = ordinal(period) + count;
  return toPeriod(Math.floor(moved / 12), (moved % 12) + 1);
}

export const monthsBetween = (earlier, later) => ordinal(later) - ordinal(earlier);

export const periodsFrom = (first, count) =>
  Array.from({ length: count }, (_, step) => addMonths(first, step));

export const laterOf = (a, b) => (b > a ? b : a);

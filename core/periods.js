// A period is a 'YYYY-MM' string, so periods compare and sort as text and have no time zone.

export const FIRST_PERIOD = '1970-01';
export const ALL_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export const toPeriod = (year, month) => `${year}-${month < 10 ? '0' : ''}${month}`;
export const yearOf = (period) => Number(period.slice(0, 4));
export const monthOf = (period) => Number(period.slice(5));

/** The period that a Date falls in, in local time. */
export const periodOfDate = (date) => toPeriod(date.getFullYear(), date.getMonth() + 1);

export const isPeriod = (value) =>
  typeof value === 'string' && /^\d{4}-(0[1-9]|1[0-2])$/.test(value);

const ordinal = (period) => yearOf(period) * 12 + monthOf(period) - 1;

export function addMonths(period, count) {
  const moved = ordinal(period) + count;
  return toPeriod(Math.floor(moved / 12), (moved % 12) + 1);
}

export const monthsBetween = (earlier, later) => ordinal(later) - ordinal(earlier);

export const periodsFrom = (first, count) =>
  Array.from({ length: count }, (_, step) => addMonths(first, step));

// A series of payments in the terms of a plan: its due day, its months and its prices.
import { dayOf, daysBetween, toDate } from '../days';
import { lowerMedian } from '../exact';
import { runsOf } from '../lists';
import { addMonths, ALL_MONTHS, monthOf } from '../periods';
import { everyNthMonth } from '../plan/rhythm';

const DAYS_READ = 6;
const MONTH_DAYS = 30;
const DAYS_FROM_DUE = 7;

/** The 30th, the 1st and the 2nd are about the 1st, and so are the 30th and the 1st. */
function usualDay(payments) {
  const days = payments.slice(-DAYS_READ).flatMap(({ date }) => (date ? dayOf(date) : []));
  if (days.length === 0) return null;
  const wraps = Math.max(...days) - Math.min(...days) > MONTH_DAYS / 2;
  const isEarly = (day) => wraps && day <= MONTH_DAYS / 2;
  const order = (a, b) => isEarly(a) - isEarly(b) || a - b;
  return lowerMedian(days, wraps ? (a, b) => order(b, a) : order);
}

/** The month that a payment is for: the one whose due day is within a week of it, or else its own. */
export function duePeriodOf({ date, period }, { dueDay, months = ALL_MONTHS }) {
  if (!date || !dueDay) return period;
  const isFor = (each) =>
    months.includes(monthOf(each)) &&
    Math.abs(daysBetween(toDate(each, dueDay), date)) <= DAYS_FROM_DUE;
  return [addMonths(period, -1), addMonths(period, 1)].find(isFor) ?? period;
}

/** The amounts that held for more than one payment, and the first. */
const settledRuns = (payments) =>
  runsOf(payments, ({ amountMinor }) => amountMinor).filter(
    (run, at) => at === 0 || run.length > 1,
  );

/** `{ months, weekly, dueDay, amountMinor, priceChanges }`, as a line has them. */
export function termsOf({ payments, pace }) {
  const last = payments.at(-1);
  const dueDay = pace.weeks ? null : usualDay(payments);
  const periodOf = (payment) => duePeriodOf(payment, { dueDay });
  const changes = settledRuns(payments).map(([first]) => ({
    period: periodOf(first),
    kind: 'amount',
    amountMinor: first.amountMinor,
  }));
  return {
    months: pace.weeks ? ALL_MONTHS : everyNthMonth(pace.months, monthOf(periodOf(last))),
    weekly: pace.weeks ? { weeks: pace.weeks, date: last.date } : null,
    dueDay,
    amountMinor: changes.at(-1).amountMinor,
    priceChanges: changes.filter(({ period }, at) => period !== changes[at + 1]?.period),
  };
}

// Billing months: the calendar months in which a category is billed. None means it has stopped.
import { lowerMedian } from '../exact';
import { addMonths, ALL_MONTHS, monthOf, monthsBetween, periodsFrom } from '../periods';
import { actualIn } from './history';

const GAPS_CONSIDERED = 4;
const REGULAR_INTERVALS = [2, 3, 4, 6, 12];

export const isDue = (billingMonths, period) => billingMonths.includes(monthOf(period));

export const sameMonths = (a, b) => a.length === b.length && a.every((month) => b.includes(month));

/** The first due month from `period` on, or undefined for a stopped bill. */
export const nextDuePeriod = (billingMonths, period) =>
  periodsFrom(period, 12).find((candidate) => isDue(billingMonths, candidate));

function billingInterval(history) {
  const months = history.slice(-GAPS_CONSIDERED - 1);
  const gaps = months.slice(1).map((month, at) => monthsBetween(months[at].period, month.period));
  if (gaps.length === GAPS_CONSIDERED && gaps.every((gap) => gap >= 2)) return lowerMedian(gaps);
  return gaps.length >= 2 && gaps.every((gap) => gap === gaps[0] && gap >= 3) ? gaps[0] : null;
}

function monthsBilledInYearTo(history, lastPeriod) {
  const billed = periodsFrom(addMonths(lastPeriod, -11), 12).filter((at) => actualIn(history, at));
  return ALL_MONTHS.filter((month) => billed.some((period) => monthOf(period) === month));
}

/** The billing months that the gaps between bills point to, or null. */
export function observedSchedule(history) {
  const latest = history.at(-1).period;
  const interval = billingInterval(history);
  if (REGULAR_INTERVALS.includes(interval)) {
    return ALL_MONTHS.filter((month) => (month - monthOf(latest)) % interval === 0);
  }
  const lastYear = monthsBilledInYearTo(history, latest);
  const yearBefore = monthsBilledInYearTo(history, addMonths(latest, -12));
  return lastYear.length < 12 && sameMonths(lastYear, yearBefore) ? lastYear : null;
}

// Sorts a category's bills into series, each of which is one charge coming again and again.
import { DAYS_IN_WEEK, daysBetween } from '../days';
import { median } from '../exact';
import { groupBy } from '../lists';
import { monthsBetween } from '../periods';
import { pairUp, unpaired } from './pairing';

const LEAST_WEEKLY_BILLS = 4;
const DAYS_EARLY_OR_LATE = 1;
const MONTHS_AWAITED = 13;

/** @typedef {{ bills: object[], weekly?: object }} Series Its bills are oldest first. */

const byDate = (a, b) => (a.date > b.date) - (a.date < b.date);
const isAbout = (days, weeks) => Math.abs(days - weeks * DAYS_IN_WEEK) <= DAYS_EARLY_OR_LATE;

/** 1 or 2, if three in four of these bills came that many weeks after the one before. */
function weeksBetween(bills) {
  if (bills.length < LEAST_WEEKLY_BILLS) return undefined;
  const gaps = bills.slice(1).map((bill, at) => daysBetween(bills[at].date, bill.date));
  const weeks = Math.round(median(gaps) / DAYS_IN_WEEK);
  const onTime = gaps.filter((days) => isAbout(days, weeks));
  return [1, 2].includes(weeks) && 4 * onTime.length >= 3 * gaps.length ? weeks : undefined;
}

function weeklySeries(bills) {
  const free = new Set(bills.filter(({ date }) => date).sort(byDate));
  const found = [];
  for (const equal of groupBy(free, ({ amountMinor }) => amountMinor).values()) {
    const own = equal.filter((bill) => free.has(bill));
    const weeks = weeksBetween(own);
    if (!weeks) continue;
    for (const bill of own) free.delete(bill);
    // Whatever carries on to the same beat is the same charge at another price.
    for (const bill of free) {
      if (!isAbout(daysBetween(own.at(-1).date, bill.date), weeks)) continue;
      own.push(bill);
      free.delete(bill);
    }
    // The last one may have been moved by a holiday.
    const onBeat = own.filter(
      (bill, at) => at > 0 && daysBetween(own[at - 1].date, bill.date) === weeks * DAYS_IN_WEEK,
    );
    found.push({ bills: own, weekly: { weeks, date: (onBeat.at(-1) ?? own.at(-1)).date } });
  }
  return found;
}

/** `lastBilled` are the two billed months before the one that is being sorted. */
function wantedBy({ bills }, lastBilled) {
  const last = bills.at(-1);
  const isNew = bills.length === 1;
  return {
    bills,
    amountMinor: last.amountMinor,
    otherMinor: bills.at(-2)?.amountMinor,
    name: last.note,
    isDoubtful: isNew,
    needsLikeness: !lastBilled.slice(isNew ? -1 : -2).includes(last.period),
  };
}

function monthlySeries(bills, billed) {
  const found = [];
  for (const [period, own] of groupBy(bills, (bill) => bill.period)) {
    const lastBilled = billed.slice(0, billed.indexOf(period)).slice(-2);
    const wanted = found
      .filter((series) => monthsBetween(series.bills.at(-1).period, period) <= MONTHS_AWAITED)
      .map((series) => wantedBy(series, lastBilled));
    const pairs = pairUp(own, wanted);
    for (const [series, bill] of pairs) series.bills.push(bill);
    found.push(...unpaired(own, pairs).map((bill) => ({ bills: [bill] })));
  }
  return found;
}

/**
 * `bills` are oldest first, and `billed` are the months in which their category had any.
 * @returns {Series[]}
 */
export function seriesOf(bills, billed) {
  const weekly = bills.length > billed.length ? weeklySeries(bills) : [];
  const taken = new Set(weekly.flatMap((series) => series.bills));
  const others = bills.filter((bill) => !taken.has(bill));
  return [...weekly, ...monthlySeries(others, billed)];
}

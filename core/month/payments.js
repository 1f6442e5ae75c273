// This month by date: what is paid, what is overdue, and what must be there before payday.
import { daysBetween, periodOf, toDate } from '../days';
import { sum } from '../exact';
import { amountsOf } from '../forecast/history';
import { addMonths } from '../periods';
import { billsIn, countIn } from '../plan/ledger';
import { byDate, chargeOf, duesOf, hasDueDay, hasPaidItself } from './dues';

// Next month's bills that have no due day are taken to come about then.
const MID_MONTH = 15;

/** Someone who has set no due day or payday sees nothing about paying. */
export const runsByDate = (entries, { payday }) =>
  payday !== null ||
  entries.some(({ category, plan }) => hasDueDay(plan) || category.unpaid.length > 0);

/** On payday itself, the money has to last until the next one. */
export function nextPayday(payday, today) {
  const inThisMonth = toDate(periodOf(today), payday);
  return inThisMonth > today ? inThisMonth : toDate(addMonths(periodOf(today), 1), payday);
}

function isBefore({ date, period }, payday, today) {
  if (date !== null) return date < payday;
  return period <= periodOf(today) || toDate(period, MID_MONTH) < payday;
}

const totalOf = (dues) => sum(dues.map(({ expectedMinor }) => expectedMinor));

function dateOfPaid(plan, bill) {
  const day = chargeOf(plan, bill)?.day;
  return bill.date ?? (day ? toDate(bill.period, day) : null);
}

/** A category's paid bills of the month as one row, which has a date if they all share it. */
function paidRow({ category, plan }, period, owed) {
  const unpaid = owed.flatMap((due) =>
    due.bill && due.category === category && due.period === period ? due.bill : [],
  );
  if (countIn(category, period) === unpaid.length) return [];
  const [date = null, ...others] = (billsIn(category, period) ?? [])
    .filter(({ id }) => !unpaid.some((bill) => bill.id === id))
    .map((bill) => dateOfPaid(plan, bill));
  return {
    category,
    plan,
    period,
    date: others.every((other) => other === date) ? date : null,
    amountMinor: category.actuals[period] - sum(amountsOf(unpaid)),
    unpaid,
  };
}

/**
 * Null unless the home `runsByDate`.
 *
 * - `toPay`: each `Due` with its `daysLate`. With a `payday`, those before it, next month's too.
 * - `afterPayday`: the rest of this month's.
 * - `paid`: a row for each category's paid bills, and each `Due` that paid itself but is not entered.
 */
export function monthPayments({ entries }, profile, today, saved) {
  if (!runsByDate(entries, profile)) return null;
  const period = periodOf(today);
  const payday = profile.payday && nextPayday(profile.payday, today);
  const periods = [...new Set([period, periodOf(payday ?? today)])];
  const dues = duesOf(entries, periods, saved);
  const owed = dues
    .filter((due) => !hasPaidItself(due, today))
    .map((due) => ({ ...due, daysLate: due.date && daysBetween(due.date, today) }));

  const toPay = owed.filter((due) => !payday || isBefore(due, payday, today));
  const afterPayday = owed.filter((due) => due.period <= period && !toPay.includes(due));
  const unentered = dues.filter((due) => due.charge && hasPaidItself(due, today));
  const entered = entries.flatMap((entry) => paidRow(entry, period, owed));
  return {
    payday,
    isOwing: toPay.length + afterPayday.length > 0,
    toPay,
    toPayMinor: totalOf(toPay),
    afterPayday,
    overdue: toPay.filter(({ daysLate }) => daysLate > 0),
    paid: [...entered, ...unentered].sort(byDate),
    paidMinor: sum(amountsOf(entered)) + totalOf(unentered),
  };
}

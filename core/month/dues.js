// What has yet to be paid: the charges that a month awaits, and the bills that are in but unpaid.
// This month, the reminders and the calendar file all list these.
import { dayIn, periodOf, toDate } from '../days';
import { awaitedIn, chargesIn, paidIn } from '../plan/due';
import { awaitedRow } from './overview';

/**
 * @typedef {object} Due
 * @property {string} id The same before and after its bill is entered, and whatever its day.
 * @property {object} category
 * @property {import('../plan/plan').Plan} plan
 * @property {string} period The month that it is a bill of.
 * @property {object | null} line
 * @property {string | null} date
 * @property {number} expectedMinor
 * @property {boolean} isExact Whether that is a bill's amount or a known price.
 * @property {boolean} paysItself
 * @property {object} [charge] Until its bill is entered.
 * @property {object} [bill] From then on.
 */

/** Whether the user has said when the bill is due. A weekday that bills only show does not count. */
export const hasDueDay = ({ kind, lines, category }) =>
  kind === 'fixed'
    ? lines.some(({ dueDay, weekly }) => dueDay || weekly)
    : kind === 'varies' && category.dueDay !== null;

/** The due date of a bill that pays `charge`, or none, and whether it starts as unpaid. */
export function paymentFor(plan, period, charge, today) {
  const ownDay = plan.kind === 'varies' ? dayIn(period, plan.category.dueDay) : null;
  const day = hasDueDay(plan) && (charge?.day ?? ownDay);
  const dueDate = day ? toDate(period, day) : null;
  return { dueDate, isUnpaid: dueDate !== null && dueDate > today };
}

/** The charge that a stored bill pays, or undefined. */
export const chargeOf = (plan, { id, period }) =>
  [...paidIn(plan, period)].find(([, bill]) => bill.id === id)?.[0];

function dueFor(plan, period, charge) {
  const { category } = plan;
  const line = charge?.line ?? null;
  return {
    id: `${category.id}-${period}-${chargesIn(plan, period).indexOf(charge)}`,
    category,
    plan,
    period,
    line,
    paysItself: line ? line.paysItself : plan.kind === 'varies' && category.paysItself,
  };
}

/** A `Due` for each charge that a month awaits. `saved` is as for `expectedIn`. */
function awaitedDues(plan, period, saved) {
  const awaited = awaitedIn(plan, period);
  if (awaited.length === 0) return [];
  const { charges, fixed } = awaitedRow(plan, period, awaited, saved);
  return awaited.map((charge, at) => ({
    ...dueFor(plan, period, charge),
    date: charge.day ? toDate(period, charge.day) : null,
    expectedMinor: charges[at].expectedMinor,
    isExact: fixed.includes(charge),
    charge,
  }));
}

/** A `Due` for each bill that is stored as unpaid, in whatever month. */
export const unpaidDues = (plan) =>
  plan.category.unpaid.map((bill) => {
    const charge = chargeOf(plan, bill);
    return {
      ...dueFor(plan, bill.period, charge),
      // An extra bill is no part of a standing order.
      ...(!charge && { id: bill.id, paysItself: false }),
      date: bill.date,
      expectedMinor: bill.amountMinor,
      isExact: true,
      bill,
    };
  });

export const hasPaidItself = ({ paysItself, date }, today) =>
  paysItself && date !== null && date <= today;

const placeInTime = ({ date, period }) => date ?? `${period}-99`;

/** One with no date comes last in its month. */
export function byDate(a, b) {
  const [first, second] = [a, b].map(placeInTime);
  return (first > second) - (first < second);
}

/** Every unpaid bill and all that `periods` await, by date. `saved` is by category id. */
export const duesOf = (entries, periods, saved = {}) =>
  entries
    .flatMap(({ category, plan }) => [
      ...unpaidDues(plan),
      ...periods.flatMap((period) => awaitedDues(plan, period, saved[category.id])),
    ])
    .sort(byDate);

/** Those that are due on a day of `period`. Only a bill that has such a day is forecast for it. */
export const datedIn = (entries, period, saved) =>
  duesOf(
    entries.filter(
      ({ category, plan }) =>
        category.unpaid.length > 0 || chargesIn(plan, period).some(({ day }) => day),
    ),
    [period],
    saved,
  ).filter(({ date }) => date !== null && periodOf(date) === period);

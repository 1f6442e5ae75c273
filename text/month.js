// Wording that This month, the editor and the reminders share.
import { dayOf, periodOf } from '@/core/days';
import { monthOf } from '@/core/periods';
import { partName } from './plan';

/** Such as "10 January". */
export const dayText = (period, day, text) => `${day} ${text.periodMonth(period)}`;

export const dateText = (date, text) => dayText(periodOf(date), dayOf(date), text);

/** An amount, with "about" unless it is exact. */
export const figureText = (minor, isExact, text) =>
  isExact ? text.money(minor) : text.t('month.about', { amount: text.roughMoney(minor) });

/** A `Due` as a line, such as "Gas: about $170". */
export const dueText = ({ category, line, expectedMinor, isExact }, text) =>
  text.t('reminders.bill', {
    name: partName(category, line, text),
    amount: figureText(expectedMinor, isExact, text),
  });

/** What `monthPayments` says is to pay. */
export const toPayText = ({ toPay, toPayMinor }, text) =>
  figureText(
    toPayMinor,
    toPay.every(({ isExact }) => isExact),
    text,
  );

/** A sentence for a bill that is not paid yet, or null. */
export function unpaidText({ isUnpaid, date }, text) {
  if (!isUnpaid) return null;
  return date ? text.t('pay.by', { date: dateText(date, text) }) : text.t('pay.unpaid');
}

/** Such as "10 Jan". */
export const shortDayText = (period, day, text) => `${day} ${text.shortMonthName(monthOf(period))}`;

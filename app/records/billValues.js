// What the editor's fields start with, and the bill that they describe.
import { movedDate } from '@/core/days';
import { paymentFor } from '@/core/month/dues';
import { firstAwaiting } from '@/core/month/nextBill';
import { amountToRepeat, typedOneOffRole } from '@/core/month/typedBill';
import { chargePaidBy } from '@/core/plan/due';
import { isOneOff } from '@/core/plan/ledger';
import { everyNthMonth, intervalOf } from '@/core/plan/rhythm';
import { monthOf } from '@/core/periods';

export const NEW_CATEGORY = 'new';

// What is undefined follows the bill's plan until the user sets it.
export const BLANK = {
  amount: '',
  note: '',
  usage: '',
  usageUnit: undefined,
  isUnpaid: undefined,
  date: undefined,
  newCategoryName: '',
  billingMonths: null,
  isOneOff: false,
  oneOffRole: null,
  lineId: null,
  movedFrom: null,
};

function valuesOf(bill, text) {
  return {
    ...BLANK,
    ...bill,
    amount: text.amount(bill.amountMinor),
    note: bill.note ?? '',
    usage: bill.usageMilli === null ? '' : text.quantity(bill.usageMilli),
    date: bill.date ?? (bill.isUnpaid ? null : undefined),
    ...(isOneOff(bill) && { isOneOff: true, oneOffRole: bill.role }),
  };
}

export function initialValues({ bill, categoryId, period, lineId = null }, household, text) {
  if (bill) return valuesOf(bill, text);
  const { categories, categoriesById, forecast, currentPeriod } = household;
  const category =
    categoriesById.get(categoryId) ??
    firstAwaiting(forecast.entries, currentPeriod) ??
    categories[0];
  return {
    ...BLANK,
    categoryId: category?.id ?? NEW_CATEGORY,
    period: period ?? currentPeriod,
    lineId,
  };
}

/** What choosing a month changes. The bill's day and a new category's rhythm go with it. */
export function changesForPeriod({ date, billingMonths, period: from }, period) {
  const interval = billingMonths && intervalOf(billingMonths);
  return {
    period,
    movedFrom: null,
    date: date && movedDate(date, from, period),
    billingMonths: interval ? everyNthMonth(interval, monthOf(period)) : billingMonths,
  };
}

/** `plan` is that of the chosen category without the `edited` bill. A new category has none. */
export function roleOf(values, plan, edited, currentPeriod) {
  if (values.isOneOff)
    return values.oneOffRole ?? typedOneOffRole(plan?.category, values.period, currentPeriod);
  return edited?.role === 'newPrice' && edited.categoryId === values.categoryId
    ? 'newPrice'
    : 'usual';
}

function plannedPayment({ period, note, lineId }, plan, typedMinor, today) {
  const amountMinor = typedMinor ?? amountToRepeat(plan, period, lineId) ?? 0;
  return paymentFor(plan, period, chargePaidBy(plan, period, { amountMinor, note, lineId }), today);
}

/** The bill's `{ isUnpaid, date }`. */
export function paymentOf(values, { plan, role, amountMinor, today }) {
  const planned = plan && role !== 'extra' ? plannedPayment(values, plan, amountMinor, today) : {};
  const { isUnpaid = planned.isUnpaid ?? false } = values;
  const { date = (isUnpaid && planned.dueDate) || null } = values;
  return { isUnpaid, date };
}

/** What `saveBill` takes. `details` are those that the fields have been read as. */
export function draftOf(values, details) {
  const { id, categoryId, newCategoryName, billingMonths, period, note, lineId } = values;
  const draft = { id, categoryId, period, note, lineId, ...details };
  return categoryId === NEW_CATEGORY ? { ...draft, newCategoryName, billingMonths } : draft;
}

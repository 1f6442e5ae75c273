// Whether a payee is a bill, and where it would be filed. Its payments say more than its name.
import { lowerMedian } from '@/core/exact';
import { amountsOf } from '@/core/forecast/history';
import { monthsBetween } from '@/core/periods';
import { gapsOf, missedBy } from '@/core/statement/recurrence';
import { builtInName } from '../names';
import { isByMandate, isMandateOrInvoice } from './payee';

const ENOUGH = { fixed: 3, varying: 5, amongOthers: 4 };
const MOST_BILLS_A_MONTH = 2.5;
const MONTH = { days: 30, slack: 12 };
const SHARE_STEADY = 0.6;
const SHARE_PUNCTUAL = 0.85;
// Days by which one day of the month strays, since months are not equally long.
const MONTHS_DIFFER = 2;
const VARIES_AT_MOST_TIMES = 4;
// Against the statement's middle payment, since its currency may be any.
const SUBSCRIPTION_AT_MOST_TIMES = 1.5;

/** A few payments are proof only if they are punctual, alike, and none is missing from the statement. */
function fillsStatement(series, span) {
  const { payments, pace, isFixed } = series;
  const amounts = amountsOf(payments);
  return (
    missedBy(series, span.lastAt) === 0 &&
    (isFixed ||
      (payments[0].at - span.firstAt <= pace.days + pace.slack &&
        gapsOf(payments).every((gap) => Math.abs(gap - pace.days) <= pace.slack / 2 + 1) &&
        Math.max(...amounts) <= VARIES_AT_MOST_TIMES * Math.min(...amounts)))
  );
}

/** A bill keeps to its day, or to its gap. Visits that are only about monthly wander from both. */
function keepsTime({ payments, pace }) {
  const gaps = gapsOf(payments);
  const usual = lowerMedian(gaps);
  const even = gaps.filter((gap) => Math.abs(gap - usual) <= pace.slack / 2);
  if (even.length >= SHARE_PUNCTUAL * gaps.length) return true;
  const phases = payments.map(({ at }) => at % pace.days);
  const near = (start) =>
    phases.filter((phase) => (phase - start + pace.days) % pace.days <= pace.slack + MONTHS_DIFFER);
  return phases.some((start) => near(start).length >= SHARE_PUNCTUAL * phases.length);
}

/** Whether a series is more than chance. Weekly shopping is regular too, but not to the cent. */
export function recursAsBill(series, span) {
  const { payments, pace, isFixed } = series;
  if (pace.weeks) return isFixed && payments.length >= ENOUGH.amongOthers;
  if (!keepsTime(series)) return false;
  if (payments.length >= (isFixed ? ENOUGH.fixed : ENOUGH.varying)) return true;
  return payments.length >= (isFixed || pace.months === 12 ? 2 : 3) && fillsStatement(series, span);
}

/** Such as a shop's membership among its other payments. */
export const standsApart = ({ payments, pace, isFixed }) =>
  isFixed && !pace.weeks && payments.length >= ENOUGH.amongOthers;

export const isFrequent = (payments) =>
  payments.length > MOST_BILLS_A_MONTH * Math.max(1, (payments.at(-1).at - payments[0].at) / 30);

const lastText = (payments) => String(payments.at(-1).text ?? '');

const isBilled = (payments) => isMandateOrInvoice(lastText(payments));

export const hasMandate = ({ history }) => isByMandate(lastText(history));

/** A category that has one payment in each month is the user's own word for a bill. */
const isInEachMonth = (payments, { first, last }) =>
  payments.length === monthsBetween(first, last) + 1 &&
  payments.length > 1 &&
  new Set(payments.map(({ period }) => period)).size === payments.length;

/** A utility that is paid by hand comes loosely by the month, or two do. A filling station does not. */
function isSteady(payments) {
  const monthly = (step) =>
    payments
      .slice(step)
      .filter(({ at }, before) => Math.abs(at - payments[before].at - MONTH.days) <= MONTH.slack);
  return [1, 2].some((step) => monthly(step).length >= SHARE_STEADY * (payments.length - step));
}

/** Whether it starts ticked. `series` are those that hold most of its payments. */
export function isBill({ history: payments, series, says, span }) {
  if (says.moved || says.shop) return false;
  if (series.some((each) => recursAsBill(each, span))) return true;
  if (span.isByCategory && isInEachMonth(payments, span)) return true;
  const isNamed = says.namesBill && (says.isSure || series.length > 0 || isSteady(payments));
  return !isFrequent(payments) && Boolean(says.subscription || isNamed || isBilled(payments));
}

/** The name of the category that it would be filed under, or null for one of its own. */
export function proposedCategory({ history: payments, series, says, span }) {
  if (span.isByCategory) return null;
  if (says.builtIn) return builtInName(says.builtIn);
  if (says.category) return says.category;
  const areSmallLines = series.every(
    ({ isFixed, pace, terms }) =>
      isFixed &&
      !pace.weeks &&
      (says.subscription || terms.amountMinor <= SUBSCRIPTION_AT_MOST_TIMES * span.middleMinor),
  );
  const mayBeSubscription = series.length > 0 && !says.namesBill && !isBilled(payments);
  return areSmallLines && (says.subscription || mayBeSubscription)
    ? builtInName('subscriptions')
    : null;
}

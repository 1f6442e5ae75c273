// What a category's history says about a bill that is being typed.
import { median, sum } from '../exact';
import { amountsOf, regularHistory, since } from '../forecast/history';
import { partsIn } from '../forecast/parts';
import { judgeAmount } from '../forecast/unusual';
import {
  asBills,
  fixedBillsToCome,
  isAwaited,
  isBackToNormal,
  unmatched,
  usualBills,
} from './usual';

const LATER_BILLS_READ = 3;
// More than any winter is to its summer, and less than a lost decimal mark.
const TIMES_LATER_BILLS = 30;

/** The category as the forecast would read it without `bill`, which is being edited. */
export function withoutBill(category, bill) {
  if (bill?.categoryId !== category.id || bill.isOneOff) return category;
  const { period, amountMinor } = bill;
  const restMinor = sum(partsIn(category, period)) - amountMinor;
  const parts = category.parts[period];
  const others = parts && amountsOf(unmatched(asBills(parts), [bill]));
  const isAlone = restMinor <= 0 && !others?.length;
  return {
    ...category,
    withoutOneOffs: { ...category.withoutOneOffs, [period]: isAlone ? null : restMinor },
    parts: parts ? { ...category.parts, [period]: others } : category.parts,
  };
}

const laterBills = (category, period) =>
  amountsOf(since(regularHistory(category), period).slice(0, LATER_BILLS_READ));

/** The amount to offer for an empty field, or undefined. A month that has its bills needs none. */
export function amountToRepeat(category, period) {
  if (partsIn(category, period).length > 0 && !isAwaited(category, period)) return undefined;
  const usual = usualBills(category, period);
  if (!usual) return laterBills(category, period)[0];
  if (usual.amounts.length > 1) return fixedBillsToCome(category, period)[0]?.amountMinor;
  return category.parts[usual.period] === null ? undefined : usual.amounts[0];
}

/** As `judgeAmount`, for the month with one more bill. It is not called low until all are in. */
export function judgeTyped(category, period, amountMinor) {
  const usual = usualBills(category, period);
  if (!usual) {
    const later = laterBills(category, period);
    const expectedMinor = later.length > 0 && median(later);
    const isSlip = expectedMinor > 0 && amountMinor > TIMES_LATER_BILLS * expectedMinor;
    return isSlip ? { direction: 'high', expectedMinor, amountMinor } : null;
  }
  const parts = [...partsIn(category, period), amountMinor];
  const unusual = judgeAmount(category, period, sum(parts));
  if (unusual && isBackToNormal(category, period, sum(parts))) return null;
  const awaitsMore = parts.length < usual.amounts.length || category.parts[usual.period] === null;
  return unusual?.direction === 'low' && awaitsMore ? null : unusual;
}

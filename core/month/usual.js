// The bills that a category usually has in a month, and those of them that are still to come.
import { sum } from '../exact';
import { pastFor, repriced } from '../forecast/knowledge';
import { isPartlyBilled, partsIn } from '../forecast/parts';
import { movesOf, steadinessOf } from '../forecast/steady';
import { judgeAmount, probablyHeats, unusualMonth } from '../forecast/unusual';
import { rememberedPer } from '../remember';

export const isClosed = (category, period) => category.noBillMonths.includes(period);

// Two bills that merely came close are no reason to enter an amount unread.
const repeatsExactly = ({ months }) =>
  movesOf(months).some(({ from, to }) => from.amountMinor === to.amountMinor);

/**
 * `{ period, amounts, isFixed }`: the last whole month before `period`, and its bills, largest
 * first, at the prices of `period`. Fixed bills can be entered as they are. Null with no history.
 */
export const usualBills = rememberedPer((category, period) => {
  const past = pastFor(category, period);
  if (!past) return null;

  const latest = past.latest.period;
  const isUnfinished = isPartlyBilled(category, latest);
  const months = isUnfinished && past.months.length > 1 ? past.months.slice(0, -1) : past.months;
  const model = months.at(-1).period;
  const parts = partsIn(category, model);
  const steadiness = steadinessOf(months, probablyHeats(category));
  // A new total does not say which of several bills it changes.
  const areKnown = category.parts[model] !== null && !(past.price && parts.length > 1);
  const bills =
    past.price && areKnown
      ? [past.price]
      : parts.map((amountMinor) => ({ period: model, amountMinor }));
  return {
    period: model,
    amounts: bills.map((bill) => repriced(bill, past.rises).amountMinor),
    isFixed: areKnown && steadiness !== null && repeatsExactly(steadiness),
  };
});

/** Whether `amountMinor` is odd only beside the last month, which was the odd one itself. */
export function isBackToNormal(category, period, amountMinor) {
  const last = usualBills(category, period)?.period;
  return Boolean(last && unusualMonth(category, last) && !judgeAmount(category, last, amountMinor));
}

const gapBetween = (a, b) => Math.abs(a.amountMinor - b.amountMinor);
const shareNote = (a, b) => Boolean(a.note) && a.note === b.note;

/** The `bills` that are left once each of `others` has taken the one most like it. */
export function unmatched(bills, others) {
  const pairs = bills
    .flatMap((bill) => others.map((other) => [bill, other]))
    .sort((a, b) => shareNote(...b) - shareNote(...a) || gapBetween(...a) - gapBetween(...b));
  const taken = new Set();
  for (const [bill, other] of pairs) {
    if (!taken.has(bill) && !taken.has(other)) taken.add(bill).add(other);
  }
  return bills.filter((bill) => !taken.has(bill));
}

export const asBills = (amounts) => amounts.map((amountMinor) => ({ amountMinor }));

/** Whether `entered` are fewer than the `usual` amounts, and do not add up to them either. */
export const fallsShort = (entered, usual) =>
  entered.length < usual.length && sum(entered) < sum(usual);

/** Whether a month still awaits its bill, or one of its several. */
export function isAwaited(category, period) {
  if (isClosed(category, period)) return false;
  if (!(period in category.actuals)) return true;
  const entered = partsIn(category, period);
  if (entered.length === 0) return false;
  const usual = usualBills(category, period);
  return usual?.isFixed ? fallsShort(entered, usual.amounts) : isPartlyBilled(category, period);
}

/** The fixed bills that a month awaits, each `{ amountMinor }`. A varying bill has none. */
export function fixedBillsToCome(category, period) {
  const usual = usualBills(category, period);
  if (!usual?.isFixed || !isAwaited(category, period)) return [];
  return unmatched(asBills(usual.amounts), asBills(partsIn(category, period)));
}

// Which of a workbook's sheets are read when the user has not said: by the bills that each gives.
import { sum } from '@/core/exact';
import { groupBy } from '@/core/lists';
import { oncePerValue } from './cells';
import { labelKey } from './labels';
import { readTitle } from './layout/titles';
import { defaultInHeader, isKnownBill } from './names';
import { meaningsOf } from './words';

// These are as open for one sheet as for all of them.
const SHARED_DOUBTS = ['firstMonth', 'firstYear', 'order', 'decimal', 'currency'];

const billKey = (label) => (isKnownBill(label) ? labelKey(defaultInHeader(label) ?? label) : '');

/** `months` maps each period to the sheet's `{ bill, amountMinor }` there, other than 0. */
function summaryOf(sheet, { bills, doubts }) {
  const keyOf = oncePerValue(billKey);
  const paid = bills.flatMap((each) =>
    each.amountMinor > 0 ? { ...each, bill: keyOf(each.category) } : [],
  );
  const months = groupBy(paid, ({ period }) => period);
  const isSure = doubts.every(({ kind }) => SHARED_DOUBTS.includes(kind));
  const { bill, isUsage } = readTitle([sheet.name]);
  // A sheet with a name of its own, such as "Cottage", may be another home's.
  const hasOwnName = Boolean(
    isUsage || (bill && !isKnownBill(bill)) || meaningsOf(sheet.name).derived,
  );
  const isNamed = paid.some((each) => each.bill);
  const merit = (isSure ? 4 : 0) + (isNamed ? 2 : 0) + (hasOwnName ? 0 : 1);
  return { sheet, months, isSure, hasOwnName, merit, count: bills.length };
}

const mayBeOne = (a, b) => !a.bill || !b.bill || a.bill === b.bill;

/** True if each of the sheet's amounts is one that the others have that month, or their sum. */
const repeats = ({ months }, others) =>
  [...months].every(([period, own]) => {
    const theirs = others.flatMap((other) => other.months.get(period) ?? []);
    const amounts = new Map(theirs.map((each) => [`${each.amountMinor} ${each.bill}`, each]));
    for (const each of theirs) amounts.set(each.amountMinor, each);
    const total = (some) => sum(some.map(({ amountMinor }) => amountMinor));
    const isThere = (each) =>
      amounts.has(`${each.amountMinor} ${each.bill}`) ||
      (amounts.has(each.amountMinor) && mayBeOne(each, amounts.get(each.amountMinor)));
    return own.every(isThere) || (theirs.length > own.length && total(own) === total(theirs));
  });

const overlaps = (a, b) =>
  [...a.months].some(([period, own]) => {
    const [ours, theirs] = [own, b.months.get(period) ?? []].map(
      (some) => new Set(some.map(({ bill }) => bill)),
    );
    return (
      theirs.size > 0 &&
      (ours.has('') || theirs.has('') || [...ours].some((bill) => theirs.has(bill)))
    );
  });

/**
 * The `chosen` sheets and a map of the others to their `reasons`. `read(sheet)` gives a sheet's own
 * reading. A sheet for each year, month or bill is one history. Any other with bills is 'notChosen'.
 */
export function chooseSheets(sheets, read) {
  const all = sheets.map((sheet) => summaryOf(sheet, read(sheet)));
  const withBills = all.filter(({ months }) => months.size > 0);
  const visible = withBills.filter(({ sheet }) => !sheet.isHidden);
  const ranked = (visible.length > 0 ? visible : withBills).sort(
    (a, b) => b.merit - a.merit || b.count - a.count,
  );
  const reasons = new Map(all.map(({ sheet }) => [sheet, sheet.isHidden ? 'hidden' : 'noBills']));

  let distinct = ranked;
  for (const each of [...ranked].reverse()) {
    const others = distinct.filter((other) => other !== each);
    if (!repeats(each, others)) continue;
    distinct = others;
    reasons.set(each.sheet, 'repeats');
  }
  const chosen = distinct.slice(0, 1);
  for (const each of distinct.slice(1)) {
    const isOfSeries =
      !each.hasOwnName && !chosen[0].hasOwnName && (each.isSure || !chosen[0].isSure);
    if (isOfSeries && !chosen.some((other) => overlaps(each, other))) chosen.push(each);
    else reasons.set(each.sheet, 'notChosen');
  }
  // Dated figures that gave no bill, such as a sheet with every row in error.
  for (const { sheet, months } of all) {
    if (months.size === 0 && !sheet.isHidden && read(sheet).errors.length > 1)
      reasons.set(sheet, 'notChosen');
  }
  const first = sheets.find(({ isHidden, blocks }) => !isHidden && blocks.length > 0) ?? sheets[0];
  const isChosen = (sheet) => chosen.some((each) => each.sheet === sheet);
  return { chosen: chosen.length > 0 ? sheets.filter(isChosen) : [first], reasons };
}

// The tests that set a column of figures beside the others, once each has a verdict of its own.
import { sum } from '@/core/exact';
import { withoutBrackets } from '../names';
import { meaningsOf } from '../words';
import { looksLikeMoney, saysMoney, saysQuantity } from './describe';
import { correlation, isProportional, isSame, sharedRows } from './relations';
import { HINT } from './sums';

export const BILL = 'bill';

const [TRACKS, FOLLOWS_LOOSELY] = [0.97, 0.5];
const LIKE_SIZE = 50;

const mayBeBill = (column, { verdicts }) => [BILL, null].includes(verdicts.get(column).shows);
const otherBills = (column, sheet) =>
  sheet.figures.filter((other) => other !== column && mayBeBill(other, sheet));
const namedBills = (column, sheet) => otherBills(column, sheet).filter(({ says }) => says.bill);

const isDetailOf = (column, other) => !other.subject && saysMoney(other) && !column.says.bill;

// "Oil (barrels)" beside "Oil".
const isQuantityOf = (column, other) =>
  other.subject !== '' &&
  column.subject !== other.subject &&
  !looksLikeMoney(column) &&
  !column.isSteady &&
  meaningsOf(withoutBrackets(column.header)).subject === other.subject;

// "Gas" and "Gas cost" are one bill, but "Gas" and "Natural gas" may be two.
const isSameBill = (column, other) =>
  column.subject === other.subject &&
  (column.header === other.header
    ? other.header !== ''
    : saysMoney(other) || other.hasCurrency || other.says.price || other.says.total);

// Only one of two rivals can be the amount of a bill.
const areRivals = (a, b) =>
  [isSameBill, isDetailOf, isQuantityOf].some((test) => test(a, b) || test(b, a)) &&
  sharedRows(a, b).length > 0;

export function isOutranked(column, sheet) {
  const { verdicts, hasCategory } = sheet;
  if (!mayBeBill(column, sheet)) return false;
  const rivals = otherBills(column, sheet).filter((each) => hasCategory || areRivals(column, each));
  const isPlainAmount = ({ subject, says }) => !subject && (says.amount || says.spent);
  const rank = (each) => verdicts.get(each).weight + (hasCategory && isPlainAmount(each) ? 0.5 : 0);
  const merit = (each) =>
    (verdicts.get(each).isSure ? 4 : 0) +
    (each.says.total ? 2 : 0) +
    (each.hasCents ? 1 : 0) -
    each.index / 1000;
  const betters = rivals.filter((rival) => rank(rival) > rank(column));
  const equals = rivals.filter(
    (each) => rank(each) === rank(column) && merit(each) > merit(column),
  );
  // Beside a bill's plain "Amount", other money may be a part of it, or a bill of its own.
  const mayBeMoney = looksLikeMoney(column) || column.isFixed;
  const isClear = (rival) =>
    hasCategory ? !column.says.bill : rival.subject === column.subject || !mayBeMoney;
  if (betters.some(isClear) || equals.some((rival) => isSame(rival, column))) return true;
  return betters.length + equals.length > 0 && HINT;
}

// A "Total" that the bills do not add up to is then asked about, by the check of the rows.
export function mayTotalOthers(column, sheet) {
  const { says, subject } = column;
  if (sheet.hasCategory || says.bill || !mayBeBill(column, sheet)) return false;
  const isOwnBill = (other) =>
    other.says.bill || (says.total && other.subject && looksLikeMoney(other));
  const isPlainMoney = !subject && saysMoney(column);
  return otherBills(column, sheet).some(isOwnBill) && (says.total || (isPlainMoney && HINT));
}

// A flatmate's part keeps one ratio to the bills together, with or without a column for their total.
export function isShareOfTotal(column, sheet) {
  if (column.says.bill) return false;
  const named = namedBills(column, sheet);
  const together = {
    series: column.series.map((_, at) => sum(named.map(({ series }) => series[at] ?? 0))),
  };
  const totals = sheet.figures.filter(
    (each) => sheet.verdicts.get(each).shows === 'total' && each.size > column.size,
  );
  return [...totals, ...(named.length > 1 ? [together] : [])].some((total) =>
    isProportional(column, total),
  );
}

export const tracksBill = (column, sheet) =>
  namedBills(column, sheet).some(
    (bill) => isProportional(column, bill) || correlation(column, bill) > TRACKS,
  ) && HINT;

// What a quantity cost rises and falls with it. Its price does not.
export function isPriceOfQuantity(column, { figures }) {
  const quantities =
    column.says.price && column.numbers.length > 3 ? figures.filter(saysQuantity) : [];
  const follows = (quantity) => correlation(column, quantity) > FOLLOWS_LOOSELY;
  return quantities.length > 0 && !quantities.some(follows) && HINT;
}

export function isLikeNamedBills(column, sheet) {
  const named = namedBills(column, sheet);
  const isOfLikeSize = ({ size }) =>
    column.size < LIKE_SIZE * size && size < LIKE_SIZE * column.size;
  if (!column.subject || !named.some(isOfLikeSize)) return false;
  const isAlike = column.isFixed || (column.isWhole && named.every(({ isWhole }) => isWhole));
  // Beside a single bill, other figures are as likely to be about it.
  const isMoney = looksLikeMoney(column) && (named.length > 1 || column.isFixed);
  return isMoney || (isAlike && !sheet.figures.some(saysQuantity));
}

export const isOnlyMoney = (column, sheet) =>
  otherBills(column, sheet).length === 0 &&
  (looksLikeMoney(column) || (!column.subject && (sheet.hasCategory || sheet.titleBill)));

// "Budget Insurance" is a bill, where "Gas budget" stands beside the bill that it plans.
export function isOnlyOneOfItsBill(column, sheet) {
  const { says, subject, size } = column;
  const isQualified = says.derived || says.rate || says.running || says.received || says.transfer;
  const isOfItsBill = (other) => !other.subject || other.subject === subject;
  return (
    says.bill && isQualified && size > 1 && !otherBills(column, sheet).some(isOfItsBill) && HINT
  );
}

// A column of figures is a bill unless it, or the columns beside it, show otherwise.
import { nameKey } from '@/core/names';
import { isAmount } from '../amounts';
import { remembering } from '../cells';
import { defaultNamedBy, isGeneric, nameInHeader } from '../names';
import { wordsOf } from '../words';
import { holdsFigures, moneyRank, ownReason } from './ownReason';
import { findSums } from './sums';

const billNamedBy = (header) =>
  nameKey(defaultNamedBy(header) ?? wordsOf(nameInHeader(header)).join(' '));

/** The bill that a column is about, whatever aspect of it the column holds. */
const billOf = ({ header }) =>
  billNamedBy(header.replace(/[([].*[)\]]|price|fiyat[ıi]?|miktar[ıi]?/gi, ''));

// Of "Oil (barrels)" and "Oil (£)" in the same rows, the one more surely money is the bill.
function twinFinder(rows) {
  const [billIn, rankOf] = [billOf, moneyRank].map(remembering);
  const nameOf = remembering(({ header }) => billNamedBy(header));
  const isSameBill = (a, b) => (rankOf(a) > 0 ? nameOf(a) : billIn(a)) === nameOf(b);
  const shareRows = (a, b) =>
    rows.some(({ cells }) => isAmount(cells[a.index]) && isAmount(cells[b.index]));
  return (column, money) =>
    money.some(
      (other) =>
        rankOf(other) > rankOf(column) &&
        !other.says.total &&
        isSameBill(column, other) &&
        shareRows(column, other),
    );
}

// "Gas total" is the bill, unless other columns are its parts.
function isTotal(column, money) {
  if (!column.says.total) return false;
  const bill = defaultNamedBy(column.header);
  const isPart = (other) => !other.says.total && (!bill || billOf(other) === nameKey(bill));
  return (
    money.some(isPart) ||
    (isGeneric(column.header) && money.some((other) => !isGeneric(other.header)))
  );
}

/** Splits the columns of figures into `money`, and a map of the others to their `reasons`. */
export function judgeFigures(columns, rows) {
  const figures = columns.filter(holdsFigures);
  const reasons = new Map();
  const remaining = () => figures.filter((column) => !reasons.has(column));
  function leaveOut(reasonFor) {
    const money = remaining();
    for (const column of money) {
      const reason = reasonFor(column, money);
      if (reason) reasons.set(column, reason);
    }
  }

  const hasTwin = twinFinder(rows);
  leaveOut(ownReason);
  leaveOut((column, money) => !column.header && money.some(({ header }) => header) && 'noHeader');
  leaveOut((column, money) => isTotal(column, money) && 'total');
  leaveOut((column, money) => hasTwin(column, money) && 'twin');
  const totals = figures.filter((column) => reasons.get(column) === 'total');
  for (const [column, reason] of findSums(remaining(), totals, rows)) reasons.set(column, reason);
  return { money: remaining(), reasons };
}

// What a sum of columns means. Its arithmetic is the same for a total, a budget and a meter.
import { looksLikeMoney, saysIncome, saysMoney, saysQuantity } from './describe';
import { findSums } from './relations';

/** What a test gives for a finding that is too slight to be sure of by itself. */
export const HINT = 'hint';

const isOfMoney = (column) => looksLikeMoney(column) || column.says.bill || saysMoney(column);

// What is left of an income varies with the bills, and comes last.
function remainderOf({ whole, parts }, all) {
  const last = parts.findLast((part) => !all.some((each) => each.whole === part)) ?? parts.at(-1);
  const mayBeLeft = last.index > whole.index && !last.says.bill && !saysIncome(last);
  const isFixedPot = whole.isSteady && !last.isSteady && !whole.says.total && !whole.says.bill;
  const isSpent = saysIncome(whole) && parts.some(({ says }) => says.bill || says.total);
  return parts.find(({ says }) => says.remainder) ?? (mayBeLeft && (isFixedPot || isSpent) && last);
}

// Among many fixed bills, some add up to another by chance. A real sum stands beside its parts.
function isPlausible({ whole, parts, isProven }) {
  const places = [whole, ...parts].map(({ index }) => index);
  const isCompact = Math.max(...places) - Math.min(...places) <= parts.length + 1;
  return isProven || isCompact || whole.says.total || !whole.subject;
}

function explain(found, all, { hasCategory, titleBill }) {
  const { whole, parts } = found;
  const members = [whole, ...parts];
  const isProven = found.isProven || Boolean(whole.says.total);
  if (parts.every(saysQuantity)) return { kind: 'quantity', isSure: isProven };
  const isOfMeter = members.some((each) => saysQuantity(each) || each.climb === 'long');
  if (saysQuantity(whole) || (isOfMeter && !whole.says.total)) return { kind: 'other' };
  const remainder = remainderOf(found, all);
  if (remainder) {
    const isSpentToo = all.some((each) => each.parts.includes(whole));
    const mayBeBill = isSpentToo || ((saysMoney(whole) || whole.says.bill) && !whole.says.derived);
    return { kind: 'pot', remainder, isSure: (isProven || remainder.says.remainder) && !mayBeBill };
  }
  if (whole.says.derived) return { kind: 'other' };
  if (saysIncome(whole)) return { kind: 'income', isSure: isProven };
  if (members.some(({ says }) => says.running)) return { kind: 'carried', isSure: isProven };

  const others = new Set(parts.map(({ says }) => says.builtIn).filter(Boolean));
  others.delete(whole.says.builtIn);
  const areAspects = parts.every(({ subject, says }) => !subject || says.tax || says.percent);
  const isOneBill = whole.says.bill || titleBill || areAspects;
  const isSure = isProven && members.some(isOfMoney);
  if (hasCategory || (isOneBill && others.size === 0)) {
    // What the plain "Gas" adds up to under another name may be last year's, or a plan.
    const isPlainer = ({ subject, says }) => subject === says.builtIn && subject !== whole.subject;
    return { kind: 'bill', isSure: isSure && !parts.some(isPlainer) };
  }
  // A first column that nothing names may be an income, and the last one what is left of it.
  const isNamed = whole.says.total || saysMoney(whole);
  const mayBePot = whole.index < parts.at(-1).index && !parts.at(-1).says.bill;
  return { kind: 'total', isSure: isSure && Boolean(isNamed || !(mayBePot || whole.says.bill)) };
}

/**
 * Each `{ whole, parts, kind, isSure }`. The whole is a `total` of bills, one `bill` in parts, a
 * `pot` with its `remainder`, an `income`, a `quantity`, has a balance `carried` into it, or is any `other`.
 */
export const explainSums = (figures, setting) =>
  findSums(figures)
    .filter(isPlausible)
    .map((found, _, all) => ({
      ...found,
      ...explain(found, all, setting),
    }));

function roleIn({ whole, parts, remainder }, column, sums) {
  if (column === remainder) return 'remainder';
  const isPartOfBill = sums.some((each) => each.kind === 'bill' && each.parts.includes(column));
  if (column === whole) return isPartOfBill ? null : 'whole';
  if (!parts.includes(column)) return null;
  return sums.some((each) => each.whole === column) ? 'subtotal' : 'part';
}

/** The test that a column has one of `roles` in a sum of one `kind`. */
export function inSum(kind, ...roles) {
  return (column, { sums }) => {
    const own = sums.filter(
      (each) => each.kind === kind && roles.includes(roleIn(each, column, sums)),
    );
    return own.length > 0 && (own.some(({ isSure }) => isSure) || HINT);
  };
}

export const isOutsideTotal = (column, { sums }) =>
  sums.some(({ kind, isSure }) => isSure && ['total', 'bill'].includes(kind)) &&
  !sums.some(({ whole, parts }) => [whole, ...parts].includes(column));

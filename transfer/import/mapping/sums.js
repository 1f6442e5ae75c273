// Finds the columns that are worked out from others, whatever their headers say.
import { sum } from '@/core/exact';
import { roughAmount } from '../amounts';
import { isTotalLabel } from '../words';
import { defaultNamedBy } from '../names';

const SAMPLED_ROWS = 40;
const SURE_PARTS = 4;
const LEAST_AGREEING = 0.75;
// Each part may have been rounded on its own.
const TOLERANCE_MINOR = 2;

export const isClose = (a, b) => Math.abs(a - b) <= TOLERANCE_MINOR;

const mostlyTrue = (checks, fewest) =>
  checks.length >= fewest && checks.filter(Boolean).length >= LEAST_AGREEING * checks.length;

// Two bills of 10 beside one of 20 are no sum, so a sum must vary or have more parts.
function isSumOf(whole, parts) {
  const rows = whole.flatMap((amount, at) => {
    const own = parts.map((part) => part[at]).filter(Boolean);
    return amount && own.length > 0 ? { amount, own } : [];
  });
  return (
    (new Set(rows.map(({ amount }) => amount)).size > 1 || parts.length >= SURE_PARTS) &&
    rows.some(({ own }) => own.length > 1) &&
    mostlyTrue(
      rows.map(({ amount, own }) => isClose(amount, sum(own))),
      2,
    )
  );
}

// A running total may begin again each year, and the newest row may come first.
function runsOn(running, amounts) {
  const steps = (before) =>
    running.flatMap((amount, at) =>
      amount && amounts[at] && running[at + before] && amount !== amounts[at]
        ? isClose(amount, running[at + before] + amounts[at])
        : [],
    );
  const startsEqual = running.some((amount, at) => amount && amount === amounts[at]);
  return [-1, 1].some((before) => mostlyTrue(steps(before), startsEqual ? 1 : 3));
}

// "My half" keeps one ratio to the total. A bill can too, but only if the total never changes.
function isShareOf(amounts, total) {
  const rows = total.flatMap((whole, at) =>
    whole && amounts[at] ? { whole, part: amounts[at] } : [],
  );
  const ratio = rows[0]?.part / rows[0]?.whole;
  return (
    ratio < 1 &&
    new Set(rows.map(({ whole }) => whole)).size > 2 &&
    rows.every(({ whole, part }) => isClose(part, whole * ratio))
  );
}

/** The columns beside `at` that add up to it: all the others, or a run on either side. */
function partsOf(at, series) {
  const others = series.map((_, index) => index).filter((index) => index !== at);
  const near = [2, 3, 4, 5, 6].flatMap((count) => [
    others.slice(Math.max(0, at - count), at),
    others.slice(at, at + count),
  ]);
  const adds = (parts) =>
    parts.length > 1 &&
    isSumOf(
      series[at],
      parts.map((each) => series[each]),
    );
  return [others, others.slice(0, at), ...near].find(adds);
}

const MOST_COLUMNS = 40;

/** A map from each such column of `money` to its reason. `totals` are already known as sums. */
export function findSums(money, totals, allRows) {
  const reasons = new Map();
  if (money.length < 2 || money.length > MOST_COLUMNS) return reasons;
  const rows = allRows
    .slice(0, SAMPLED_ROWS)
    .filter(({ cells }) => !cells.some((cell) => isTotalLabel(cell)));
  const seriesOf = ({ index }) => rows.map(({ cells }) => roughAmount(cells[index]));
  const all = [...money, ...totals].map(seriesOf);
  const monthTotals = rows.map((_, row) =>
    all.slice(0, money.length).map((each) => each[row] ?? 0),
  );

  money.forEach((column, at) => {
    const rest = monthTotals.map((amounts) => sum(amounts) - amounts[at]);
    const sources = [...all.filter((_, index) => index !== at), rest];
    if (!defaultNamedBy(column.header) && sources.some((amounts) => runsOn(all[at], amounts))) {
      reasons.set(column, 'running');
    } else if (
      !column.says.bill &&
      all.slice(money.length).some((total) => isShareOf(all[at], total))
    ) {
      reasons.set(column, 'part');
    }
  });
  for (const column of money) {
    const kept = money.filter((each) => !reasons.has(each));
    if (reasons.has(column)) continue;
    const parts = partsOf(
      kept.indexOf(column),
      kept.map((each) => all[money.indexOf(each)]),
    );
    // "Electricity" beside its standing charge and its energy charge is the bill itself.
    if (parts && defaultNamedBy(column.header))
      for (const at of parts) reasons.set(kept[at], 'part');
    else if (parts) reasons.set(column, 'total');
  }
  return reasons;
}

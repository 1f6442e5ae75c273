// A category's bills in the groups that can be moved together.
import { recordOf } from '../fields';
import { groupBy } from '../lists';
import { PLAN } from '../plan/fields';
import { ledgerOf } from '../plan/ledger';
import { priceIn, storedLine } from '../plan/lines';

const lineOf = (lines, { lineId, note, period, amountMinor }) =>
  lines.find(({ id }) => id === lineId) ??
  lines.find((line) =>
    note && line.name ? line.name === note : priceIn(line, period) === amountMinor,
  );

function keyOf(lines, bill) {
  const line = lineOf(lines, bill);
  if (line) return `line ${line.id}`;
  return bill.note ? `note ${bill.note}` : `amount ${bill.amountMinor}`;
}

/**
 * Each `{ key, line, bills }`: the bills of one line, or else with one note, or else of one amount.
 * `bills` are oldest first. The largest groups come first, and of those the latest.
 */
export function groupsOf(plan, bills) {
  const lines = plan.kind === 'fixed' ? plan.lines : [];
  return [...groupBy(bills, (bill) => keyOf(lines, bill))]
    .map(([key, own]) => ({ key, line: lineOf(lines, own[0]), bills: own }))
    .reverse()
    .sort((a, b) => b.bills.length - a.bills.length);
}

/** The category that these groups would be by themselves. */
export function categoryOfGroups(category, groups) {
  const lines = groups.flatMap(({ line }) => (line ? storedLine(line) : []));
  return {
    ...category,
    ...recordOf(PLAN, lines.length > 0 ? { kind: 'fixed', lines } : {}),
    ...ledgerOf(groups.flatMap(({ bills }) => bills)),
  };
}

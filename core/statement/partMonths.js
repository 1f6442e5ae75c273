// The months at a statement's two ends, which it may cover only in part.
import { groupBy } from '../lists';
import { hasFewerThanUsual } from '../plan/ledger';

/** A category's `partMonths` once it has these `bills`, after a statement from `first` to `last`. */
export function partMonthsOf({ partMonths }, bills, { first, last }) {
  const months = [...groupBy(bills, ({ period }) => period)];
  const counts = new Map(months.map(([period, own]) => [period, own.length]));
  const outside = partMonths.filter((period) => period < first || period > last);
  const edges = [...new Set([...outside, first, last])].sort();
  return edges.filter((period) => counts.has(period) && hasFewerThanUsual(counts, period, edges));
}

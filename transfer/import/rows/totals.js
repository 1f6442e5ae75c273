// Whether the chosen columns add up to the sheet's own total.
import { sum } from '@/core/exact';
import { roughAmount } from '../amounts';
import { isClose } from '../mapping/sums';
import { meaningsOf } from '../words';

const sumIn = ({ cells }, sources) =>
  Math.abs(sum(sources.map(({ column }) => roughAmount(cells[column]) ?? 0)));

function checkColumn({ rows, periods }, sources, { name, number }) {
  const differing = rows.filter((row) => {
    const total = roughAmount(row.cells[number - 1]);
    return total !== null && !isClose(Math.abs(total), sumIn(row, sources));
  });
  const [first] = differing;
  return {
    name,
    differing: differing.length,
    row: first?.number,
    period: periods[rows.indexOf(first)],
  };
}

// The total rows are either each a part's sum, or end with the sum of everything.
function checkRows(rows, sources, totals) {
  const sums = totals.filter(({ label }) => meaningsOf(label).total);
  const amounts = sums.map(({ row }) => sumIn(row, sources));
  if (!amounts.some(Boolean)) return null;
  const whole = sum(rows.map((row) => sumIn(row, sources)));
  const addsUp = [sum(amounts), ...amounts].some((total) => isClose(total, whole));
  const { label, row } = sums.at(-1);
  return { name: label, differing: addsUp ? 0 : 1, row: row.number };
}

/** `{ name, differing, row, period }`: how many rows do not add up, and the first. Or null. */
export function checkTotal({ rows, periods, totals }, sources, unusedColumns) {
  const columns = unusedColumns.filter(({ reason }) => reason === 'total');
  const checks = columns.map((column) => checkColumn({ rows, periods }, sources, column));
  return (
    checks.find(({ differing }) => differing === 0) ??
    checks.at(-1) ??
    checkRows(rows, sources, totals)
  );
}

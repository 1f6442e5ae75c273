// Sets apart the rows that are no bills and no errors: totals, remarks, income and transfers.
import { sum } from '@/core/exact';
import { isAmount, roughAmount } from '../amounts';
import { excerpt, isChosen, isFilled, isNoBill, remembering } from '../cells';
import { monthNamed } from '../dates';
import { namesMonth, startsAsDate } from '../layout/kinds';
import { isClose } from '../mapping/sums';
import { directionOf, isTotalLabel } from '../words';
import { isOwnExport } from './fields';

/** What the report says of a row that is left out. */
export const leftOutRow = ({ number, context }, reason, cell) => ({
  kind: 'row',
  row: number,
  sheet: context.sheet,
  reason,
  value: excerpt(cell),
});

const hasValue = (cell) => isFilled(cell) && roughAmount(cell) !== 0;

function isRemark(cells, when) {
  const filled = cells.filter((cell) => !isNoBill(cell));
  if (filled.length !== 1) return filled.length === 0;
  return !isAmount(filled[0]) && !namesMonth(filled[0]) && !/^\d[\d./-]*$/.test(when);
}

/** True for a row of nothing but figures that are the sums of the rows `above`. */
function sumsUp(cells, above, sources) {
  const amountsIn = (row) => sum(sources.map(({ column }) => roughAmount(row[column]) ?? 0));
  return (
    above.length > 1 &&
    cells.every((cell) => isNoBill(cell) || isAmount(cell)) &&
    isClose(amountsIn(cells), sum(above.map((row) => amountsIn(row.cells))))
  );
}

/** Returns the `rows` that may be bills, the sheet's own `totals`, and all that are `leftOut`. */
export function siftRows(table, mapping, sources) {
  const timeColumn = mapping.date ?? mapping.month;
  const isTotal = remembering((cell) => isTotalLabel(cell, monthNamed));
  const direction = remembering(directionOf);
  const labelColumn = isOwnExport(table) ? null : mapping.category;
  const [hasDirection, hasMoneyIn] = [mapping.direction, mapping.moneyIn].map(isChosen);
  const [rows, totals, leftOut] = [[], [], []];
  let partStart = 0;

  function reasonWithoutDate(cells, when) {
    const total = (isFilled(when) ? [when] : cells).find(isTotal);
    if (total) return ['total', total];
    if (isRemark(cells, when)) return ['remark', cells.find(isFilled)];
    if (isFilled(when)) return null;
    const above = rows.slice(partStart);
    partStart = rows.length + 1;
    return sumsUp(cells, above, sources) ? ['total', cells.find(isFilled)] : null;
  }

  function reasonFor(cells) {
    if (labelColumn !== null && isTotal(cells[labelColumn])) return ['total', cells[labelColumn]];
    const reason = !startsAsDate(cells[timeColumn]) && reasonWithoutDate(cells, cells[timeColumn]);
    if (reason) return reason;
    const type = hasDirection ? direction(cells[mapping.direction]) : null;
    if (type === 'income' || type === 'transfer') return [type, cells[mapping.direction]];
    if (hasMoneyIn && hasValue(cells[mapping.moneyIn]) && !hasValue(cells[sources[0].column])) {
      return ['income', cells[mapping.moneyIn]];
    }
    return null;
  }

  for (let at = 0; at < table.rows.length; at += 1) {
    const row = table.rows[at];
    const reason = reasonFor(row.cells);
    if (reason === null) {
      rows.push(row);
      continue;
    }
    leftOut.push(leftOutRow(row, ...reason));
    if (reason[0] === 'total') {
      totals.push({ row, label: reason[1] });
      partStart = rows.length;
    }
  }
  return { rows, totals, leftOut };
}

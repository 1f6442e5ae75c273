// Sets apart the rows that are no bills and no errors: totals, remarks, income and transfers.
import { isAmount, roughAmount } from '../amounts';
import { excerpt, isChosen, isFilled, remembering } from '../cells';
import { monthNamed } from '../dates';
import { namesMonth } from '../layout/kinds';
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

/** Returns the `rows` that may be bills, the sheet's own `totals`, and all that are `leftOut`. */
export function siftRows(table, mapping, sources) {
  const timeColumn = mapping.date ?? mapping.month;
  const isTotal = remembering((cell) => isTotalLabel(cell, monthNamed));
  const direction = remembering(directionOf);
  const labelColumn = isOwnExport(table) ? null : mapping.category;
  const [hasDirection, hasMoneyIn] = [mapping.direction, mapping.moneyIn].map(isChosen);

  function reasonFor(cells) {
    const when = cells[timeColumn];
    if (labelColumn !== null && isTotal(cells[labelColumn])) return ['total', cells[labelColumn]];
    // Nearly every row starts its date with a digit, and then needs no closer look.
    if (!(when?.length > 5 && when[0] <= '9' && when[0] >= '0' && when[when.length - 1] <= '9')) {
      const total = (isFilled(when) ? [when] : cells).find(isTotal);
      if (total) return ['total', total];
      const filled = cells.filter(isFilled);
      const isRemark = filled.length === 1 && !isAmount(filled[0]) && !namesMonth(filled[0]);
      if (isRemark && !/^\d[\d./-]*$/.test(when)) return ['remark', filled[0]];
    }
    const type = hasDirection ? direction(cells[mapping.direction]) : null;
    if (type === 'income' || type === 'transfer') return [type, cells[mapping.direction]];
    if (hasMoneyIn && hasValue(cells[mapping.moneyIn]) && !hasValue(cells[sources[0].column])) {
      return ['income', cells[mapping.moneyIn]];
    }
    return null;
  }

  const [rows, totals, leftOut] = [[], [], []];
  for (let at = 0; at < table.rows.length; at += 1) {
    const row = table.rows[at];
    const reason = reasonFor(row.cells);
    if (reason === null) rows.push(row);
    else leftOut.push(leftOutRow(row, ...reason));
    if (reason?.[0] === 'total') totals.push({ row, label: reason[1] });
  }
  return { rows, totals, leftOut };
}

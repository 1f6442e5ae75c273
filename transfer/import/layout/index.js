// Turns any layout into one plain table: a header for each column, and months running down.
import { excerpt, isFilled } from '../cells';
import { checkRowCount } from '../file/grid';
import { turnMonthsDown } from './across';
import { splitSheet } from './blocks';
import { chooseSheets } from './sheets';
import { splitSideBySide, splitYearColumns } from './splits';
import { stack } from './stack';
import { addTitleMonth, fillWrittenOnce, nameAmounts } from './writtenOnce';

function layOutSheet(sheet, hasHeader) {
  const leftOut = [];
  const leaveOut = {
    row: ({ number, cells }, reason) =>
      leftOut.push({ kind: 'row', row: number, value: excerpt(cells.find(isFilled)), reason }),
    column: (name, at, reason) => leftOut.push({ kind: 'column', name, number: at + 1, reason }),
  };
  const { blocks: found, titleRows } = splitSheet(sheet, hasHeader);
  for (const row of titleRows) leaveOut.row(row, 'title');

  const plain = found
    .flatMap((block) => (block.isAcross ? turnMonthsDown(block, leaveOut) : splitSideBySide(block)))
    .flatMap((block) => splitYearColumns(block, leaveOut))
    .map((block) => nameAmounts(fillWrittenOnce(addTitleMonth(block))));
  // Beside tables of bills, one that has no months is a summary of them.
  const hasMonths = plain.some(({ timeColumn }) => timeColumn >= 0);
  const blocks = plain.filter(({ timeColumn, rows }) => {
    if (timeColumn >= 0 || !hasMonths) return true;
    for (const row of rows) leaveOut.row(row, 'otherTable');
    return false;
  });
  return { ...sheet, found, blocks, leftOut };
}

// A row may run past its header, and a column of figures there must not go unseen.
function withEveryColumn(headers, rows) {
  let width = headers.findLastIndex(isFilled) + 1;
  for (let at = 0; at < rows.length; at += 1) {
    const { cells } = rows[at];
    if (cells.length > width) width = Math.max(width, cells.findLastIndex(isFilled) + 1);
  }
  return Array.from({ length: width }, (_, at) => headers[at] ?? '');
}

/** A `Table`, but for its `columns`. */
export function layOut({ kind, date1904, sheets }, { sheets: names, hasHeader } = {}) {
  const all = sheets.map((sheet) => layOutSheet(sheet, hasHeader));
  const { chosen, others } = chooseSheets(all, names);
  const found = chosen.flatMap((sheet) => sheet.found);
  checkRowCount(found.reduce((count, { rows }) => count + rows.length, 0));

  const onSheet = (part) =>
    chosen.flatMap((sheet) =>
      sheet[part].map((each) => (chosen.length > 1 ? { ...each, sheet: sheet.name } : each)),
    );
  const blocks = onSheet('blocks');
  const { headers, rows } = stack(blocks);
  return {
    kind,
    date1904,
    sheetNames: all.filter((sheet) => sheet.rows.length > 0).map(({ name }) => name),
    sheets: chosen.map(({ name }) => name),
    isAcross: found.length > 0 && found.every(({ isAcross }) => isAcross),
    hasHeader: found.some(({ headerRows }) => headerRows.length > 0),
    headers: withEveryColumn(headers, rows),
    rows,
    leftOut: [...others, ...onSheet('leftOut')],
  };
}

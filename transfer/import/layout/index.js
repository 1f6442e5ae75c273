// Turns any layout into one plain table: a header for each column, and months running down.
import { sum } from '@/core/exact';
import { excerpt, isFilled } from '../cells';
import { checkRowCount } from '../file/grid';
import { meaningsOf } from '../words';
import { turnMonthsDown } from './across';
import { splitSheet } from './blocks';
import { isFigure, looksLikeBill } from './kinds';
import { splitSideBySide, splitYearColumns } from './splits';
import { stack } from './stack';
import { readFileName } from './titles';
import { addTitleMonth, fillWrittenOnce } from './writtenOnce';

// A bank's opening and closing balance are dated figures too.
const FEWEST_TABLE_ROWS = 3;

/** A sheet's plain `blocks`, what is `leftOut` of them, and whether dated figures are `unread`. */
export function layOutSheet(sheet, choices) {
  const { blocks: all, titleRows } = splitSheet(sheet, choices);
  const leftOut = [];
  let unread = false;
  function leaveOutColumn({ headers, places }, at, reason) {
    const entry = { kind: 'column', name: headers[at], number: places[at] + 1, reason };
    const { subject, statistic, derived } = meaningsOf(entry.name);
    leftOut.push(entry);
    if (reason !== 'total' && subject && !statistic && !derived) unread = true;
  }
  function leaveOutRows(rows, reason) {
    const withFigures = rows.filter(({ cells }) => cells.some(isFigure));
    for (const { number, cells } of withFigures) {
      leftOut.push({ kind: 'row', row: number, value: excerpt(cells.find(isFilled)), reason });
    }
    const dated = withFigures.filter(looksLikeBill);
    if (dated.length >= (reason === 'title' ? FEWEST_TABLE_ROWS : 1)) unread = true;
  }

  const [first] = all;
  const isPreamble = !first?.main && all.at(-1)?.main && first.rows.length < FEWEST_TABLE_ROWS;
  const found = isPreamble && !choices.startRow ? all.slice(1) : all;
  leaveOutRows(found === all ? titleRows : titleRows.concat(first.rows), 'title');

  const plain = found
    .flatMap((block) =>
      block.isAcross ? turnMonthsDown(block, leaveOutColumn) : splitSideBySide(block),
    )
    .flatMap((block) => splitYearColumns(block, leaveOutColumn))
    .map((block) => fillWrittenOnce(addTitleMonth(block)));
  // Beside tables of bills, one that has no months is a summary of them.
  const dated = plain.filter(({ timeColumn }) => timeColumn >= 0);
  const blocks = dated.length > 0 ? dated : plain;
  const startRow = (found[0]?.main ?? found[0]?.rows[0])?.number;
  for (const { rows } of plain.filter((each) => !blocks.includes(each))) {
    leaveOutRows(rows, 'otherTable');
  }
  return {
    ...sheet,
    found,
    blocks: blocks.map((block) => ({ ...block, startRow })),
    leftOut,
    unread,
  };
}

/** One table of a book's laid-out `sheets`: see the `Table` in ../index.js. */
export function joinSheets({ kind, date1904, name }, sheets) {
  const found = sheets.flatMap((sheet) => sheet.found);
  checkRowCount(sum(found.map(({ rows }) => rows.length)));
  const onSheet = (part) =>
    sheets.flatMap((sheet) =>
      sheet[part].map((each) => (sheets.length > 1 ? { ...each, sheet: sheet.name } : each)),
    );
  return {
    ...stack(onSheet('blocks')),
    kind,
    date1904,
    fileTitle: readFileName(name),
    isAcross: found.length > 0 && found.every(({ isAcross }) => isAcross),
    hasHeader: found.some(({ main }) => main),
    leftOut: onSheet('leftOut'),
    unread: sheets.some(({ unread }) => unread),
  };
}

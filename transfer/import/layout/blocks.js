// Splits a sheet into blocks: tables with one header each, and one title that holds for all their
// rows. A block is `{ headers, headerRows, main, isAcross, rows, title }`.
import { cellText, remembering } from '../cells';
import { monthNumber } from '../dates';
import { MAX_TITLE_ROWS } from '../file/grid';
import { isTotalLabel } from '../words';
import { findHeader, headsMonths } from './header';
import {
  filledCells,
  findTimeColumn,
  isFigure,
  isWording,
  namesMonth,
  startsAsDate,
} from './kinds';
import { joinHeaderRows } from './labels';
import { combineTitles, isKnownBill, readTitle } from './titles';

const MAX_TABLES = 600;
const HEAD_ROWS = MAX_TITLE_ROWS + 6;

function widthOf(rows, start) {
  let width = 0;
  for (let at = start; at < rows.length; at += 1) {
    if (rows[at].cells.length > width) width = rows[at].cells.length;
  }
  return width;
}

/** The rows from `start` up to the next table, and the places among them of lone headings. */
function scanTable(rows, start, { headerRows, isAcross, timeColumn }, maySplit) {
  const isMonth = remembering((cell) => Boolean(monthNumber(cell)) || namesMonth(cell));
  const labels = new Set(headerRows.flatMap(filledCells).map(cellText));
  const repeatsHeader = (row, at) =>
    isAcross
      ? headsMonths(rows, at, 2)
      : isWording(row) && filledCells(row).some((cell) => labels.has(cellText(cell)));
  const isHeading = (row) =>
    isWording(row) || (timeColumn < 0 && !isAcross && filledCells(row).length === 1);

  const headings = [];
  // A table with no months of its own is repeated only under the next month's heading.
  const mayStartTable = (at) => isAcross || timeColumn >= 0 || headings.at(-1) === at - 1;
  let end = start;
  for (; end < rows.length; end += 1) {
    const row = rows[end];
    const when = row.cells[timeColumn];
    if (startsAsDate(when) || isMonth(when)) continue;
    if (filledCells(row).length === 1) {
      if (isHeading(row)) headings.push(end);
    } else if (maySplit && end > start && mayStartTable(end) && repeatsHeader(row, end)) {
      while (end - 1 > start && isHeading(rows[end - 1])) end -= 1;
      break;
    }
  }
  return { end, headings: headings.filter((at) => at < end) };
}

// A lone year, month or bill between rows holds for those below it. Any other remark does not.
function headingIn(row) {
  const title = readTitle(row.cells);
  if (filledCells(row).some((cell) => isTotalLabel(cell))) return null;
  const says = title.bill ? isKnownBill(title.bill) : (title.years ?? title.month);
  return says ? title : null;
}

function splitAtHeadings(block, rows, start, { end, headings }) {
  const blocks = [];
  let [from, title] = [start, block.title];
  for (const at of block.isAcross ? [] : headings) {
    const heading = headingIn(rows[at]);
    if (!heading) continue;
    blocks.push({ ...block, title, rows: rows.slice(from, at) });
    [from, title] = [at + 1, { ...title, ...heading }];
  }
  return [...blocks, { ...block, title, rows: rows.slice(from, end) }];
}

/** `titleRows` are the rows above a header that hold figures, and so must be accounted for. */
export function splitSheet({ name, rows }, hasHeader) {
  const sheetTitle = readTitle([name]);
  const [blocks, titleRows] = [[], []];
  let inherited = {};
  for (let start = 0, count = 1; start < rows.length; count += 1) {
    const head = rows.slice(start, start + HEAD_ROWS);
    const { top, main, bottom, isAcross } = findHeader(head, hasHeader);
    const [above, headerRows] = [head.slice(0, top), head.slice(top, bottom)];
    titleRows.push(...above.filter(({ cells }) => cells.some(isFigure)));

    const headers = joinHeaderRows(headerRows, widthOf(head, top));
    const timeColumn = isAcross ? -1 : findTimeColumn(headers, head.slice(bottom));
    const table = { headers, headerRows, main: head[main], isAcross, timeColumn };
    const scan = scanTable(rows, start + bottom, table, count < MAX_TABLES);

    const own = combineTitles(above.map(({ cells }) => readTitle(cells)));
    // A sheet copied from last year's often keeps that year's title, so its name counts for more.
    const isWholeSheet = start === 0 && scan.end === rows.length;
    inherited = { ...inherited, ...own };
    const title = combineTitles(isWholeSheet ? [own, sheetTitle] : [sheetTitle, inherited]);
    blocks.push(...splitAtHeadings({ ...table, title }, rows, start + bottom, scan));
    start = scan.end;
  }
  const filled = blocks.filter((block) => block.rows.length > 0);
  return { blocks: filled.length > 0 ? filled : blocks.slice(0, 1), titleRows };
}

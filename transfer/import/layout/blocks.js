// Splits a sheet into blocks: tables with one header each, and one title that holds for all their
// rows. `places` says which of the sheet's columns each of a block's `headers` stands over.
import { cellText, oncePerValue } from '../cells';
import { monthNumber } from '../dates';
import { MAX_TITLE_ROWS } from '../file/grid';
import { isKnownBill } from '../names';
import { onlySays } from '../words';
import { findHeader, headsMonths } from './header';
import {
  filledCells,
  findTimeColumn,
  isBareYear,
  isFigure,
  isWording,
  looksLikeBill,
  namesMonth,
  startsAsDate,
} from './kinds';
import { joinHeaderRows } from './labels';
import { combineTitles, readTitle } from './titles';

const MAX_TABLES = 600;
const HEAD_ROWS = MAX_TITLE_ROWS + 6;

const followsGap = (rows, at) => rows[at].number > rows[at - 1]?.number + 1;

/** The rows from `start` up to the next table, and the places among them of lone headings. */
function scanTable(rows, start, { headerRows, isAcross, timeColumn }, maySplit) {
  const isMonth = oncePerValue((cell) => Boolean(monthNumber(cell)) || namesMonth(cell));
  const labels = new Set(headerRows.flatMap(filledCells).map(cellText));
  const hasMonths = isAcross || timeColumn >= 0;
  const isHeading = (row) => isWording(row) || (!hasMonths && filledCells(row).length === 1);
  const headings = [];

  function startsTable(at) {
    const [row, next] = [rows[at], rows[at + 1]];
    const followsHeading = headings.at(-1) === at - 1;
    const isSetApart = followsHeading || followsGap(rows, at);
    const [corner] = filledCells(row);
    if (headsMonths(rows, at)) {
      return isSetApart || labels.has(cellText(corner)) || isBareYear(corner) || !row.cells[0];
    }
    if (!isWording(row) || !next) return false;
    // A table with no months of its own is repeated only under the next month's heading.
    const repeats = filledCells(row).some((cell) => labels.has(cellText(cell)));
    if (repeats && !isAcross) return hasMonths || followsHeading;
    return isSetApart && (isAcross ? looksLikeBill(next) : hasMonths && next.cells.some(isFigure));
  }

  let end = start;
  for (; end < rows.length; end += 1) {
    const when = rows[end].cells[timeColumn];
    if (startsAsDate(when) || isMonth(when)) continue;
    if (filledCells(rows[end]).length === 1) {
      if (isHeading(rows[end])) headings.push(end);
    } else if (maySplit && end > start && startsTable(end)) {
      while (end - 1 > start && isHeading(rows[end - 1])) end -= 1;
      break;
    }
  }
  return { end, headings: headings.filter((at) => at < end) };
}

// A lone year, month or bill between rows holds for those below it. Other words do only where they
// are set apart, since they may be a remark.
function headingAt(rows, at, isFirst) {
  const title = readTitle(rows[at].cells);
  if (onlySays(filledCells(rows[at])[0], 'total')) return null;
  if (title.bill && !isKnownBill(title.bill)) return isFirst || followsGap(rows, at) ? title : null;
  return title.bill || title.years || title.month || title.isIncome ? title : null;
}

function splitAtHeadings(block, rows, start, { end, headings }) {
  const blocks = [];
  let [from, title] = [start, block.title];
  for (const at of block.isAcross ? [] : headings) {
    const heading = at + 1 < end && headingAt(rows, at, at === start);
    if (!heading) continue;
    blocks.push({ ...block, title, rows: rows.slice(from, at) });
    [from, title] = [at + 1, { ...title, ...heading }];
  }
  return [...blocks, { ...block, title, rows: rows.slice(from, end) }];
}

/** Returns the `blocks`, and the `titleRows` above their headers. */
export function splitSheet({ name, rows }, { startRow, ...choices }) {
  const sheetTitle = readTitle([name]);
  const first = startRow ? rows.findIndex(({ number }) => number >= startRow) : 0;
  if (first < 0) return { blocks: [], titleRows: rows };
  const blocks = [];
  let [titleRows, inherited] = [rows.slice(0, first), {}];

  for (let start = first, count = 1; start < rows.length; count += 1) {
    const head = rows.slice(start, start + HEAD_ROWS);
    const startsHere = Boolean(startRow) && count === 1;
    const { top, main, bottom, isAcross } = findHeader(head, { ...choices, startsHere });
    titleRows = titleRows.concat(head.slice(0, top));
    const above = count === 1 ? titleRows.slice(0, MAX_TITLE_ROWS) : head.slice(0, top);
    const own = combineTitles(above.map(({ cells }) => readTitle(cells)));

    const headerRows = head.slice(top, bottom);
    const headers = joinHeaderRows(headerRows, head.slice(top));
    const timeColumn = isAcross ? -1 : findTimeColumn(headers, head.slice(bottom));
    const table = { headers, headerRows, main: head[main], isAcross, timeColumn };
    const scan = scanTable(rows, start + bottom, table, count < MAX_TABLES);

    // A sheet copied from last year's often keeps that year's title, so its name counts for more.
    const isWholeSheet = count === 1 && scan.end === rows.length;
    inherited = { ...inherited, ...own };
    const title = combineTitles(isWholeSheet ? [own, sheetTitle] : [sheetTitle, inherited]);
    const places = headers.map((_, at) => at);
    blocks.push(...splitAtHeadings({ ...table, title, above, places }, rows, start + bottom, scan));
    start = scan.end;
  }
  const filled = blocks.filter((block) => block.rows.length > 0);
  return { blocks: filled.length > 0 ? filled : blocks.slice(0, 1), titleRows };
}

// Splits a block that holds several tables, or several years, side by side.
import { tidyName } from '@/core/names';
import { cellText, firstValues, isFilled, isNoBill, mostly, remembering } from '../cells';
import { isDate } from '../dates';
import { checkBillCount } from '../file/grid';
import { isName } from '../names';
import { meaningsOf } from '../words';
import { findTimeColumn, holdsAmounts, placesOf } from './kinds';
import { readTitle, yearsIn } from './titles';

function onlyColumns(block, columns, headerOf = (at) => block.headers[at]) {
  const only = (values) => columns.map((at) => values[at]);
  const rows = block.rows
    .map((row) => ({
      number: row.number,
      cells: only(row.cells),
      numbers: row.numbers && only(row.numbers),
    }))
    .filter(({ cells }) => cells.some(isFilled));
  const headers = columns.map(headerOf);
  return { title: block.title, headers, rows, timeColumn: findTimeColumn(headers, rows) };
}

/** Tables that stand side by side, each with a month's column of the same name. */
export function splitSideBySide(block) {
  const { main, headerRows, headers, timeColumn } = block;
  const name = cellText(main?.cells[timeColumn]);
  const starts = name ? placesOf(main.cells, (cell) => cellText(cell) === name) : [];
  const isTable = (start) => findTimeColumn([name], onlyColumns(block, [start]).rows) === 0;
  if (starts.length < 2 || !starts.every(isTable)) return [block];

  const [first] = starts;
  const lead = first - main.cells.findIndex(isFilled);
  return starts.map((start, at) => {
    const end = at + 1 < starts.length ? starts[at + 1] - lead : headers.length;
    const columns = placesOf(headers, (_, each) => each >= start - lead && each < end);
    const above = headerRows.slice(0, headerRows.indexOf(main));
    const own = readTitle(above.flatMap(({ cells }) => columns.map((each) => cells[each])));
    return { ...onlyColumns(block, columns), title: { ...block.title, ...own } };
  });
}

const YEAR_IN_HEADER =
  /\(?(?:19|20)\d\d(?: ?[-–/] ?\d{2,4})?\)?|\byears?\b|\by[ıi]l(?:[ıi]|lar)?(?= |$)/gi;

/** A column for each year, beside months that have none. */
export function splitYearColumns(block, leaveOut) {
  const { headers, timeColumn, rows } = block;
  if (timeColumn < 0 || mostly(firstValues(rows, timeColumn), isDate)) return [block];
  const years = headers.map((header, at) => (at === timeColumn ? undefined : yearsIn(header)));
  const writtenYear = (at) => (meaningsOf(headers[at]).derived ? undefined : years[at]?.join());
  if (!years.some((_, at) => writtenYear(at))) {
    const corner = yearsIn(headers[timeColumn]);
    return [corner ? { ...block, title: { ...block.title, years: corner } } : block];
  }

  // Under "Bills 2026", a plain "Gas" beside "Gas 2025" is the title's year.
  const isBill = (at) => isName(headers[at]) && holdsAmounts(block, at);
  const yearOf = remembering(
    (at) => writtenYear(at) ?? ((isBill(at) && block.title.years?.join()) || null),
  );
  const distinct = [...new Set(headers.map((_, at) => yearOf(at)))].filter(Boolean);
  const isUndated = (at) =>
    distinct.length > 1 && at !== timeColumn && !yearOf(at) && holdsAmounts(block, at);
  for (const at of placesOf(headers, (_, each) => isUndated(each))) {
    leaveOut.column(headers[at], at, 'noYear');
  }
  const withoutYear = (at) => tidyName(headers[at].replace(YEAR_IN_HEADER, ''));
  let billCount = 0;
  return distinct.map((year) => {
    const columns = placesOf(headers, (_, at) => (yearOf(at) ?? year) === year && !isUndated(at));
    const title = { ...block.title, years: year.split(',').map(Number) };
    const own = columns.filter((at) => yearOf(at));
    const billed = rows.filter(({ cells }) => !own.every((at) => isNoBill(cells[at])));
    checkBillCount((billCount += billed.length));
    return { ...onlyColumns({ ...block, rows: billed }, columns, withoutYear), title };
  });
}

// Steps that each take a block with months down, and give plainer blocks.
import { tidyName } from '@/core/names';
import { isAmount } from '../amounts';
import { cellText, firstValues, isFilled, isNoBill, mostly } from '../cells';
import { isDate } from '../dates';
import { checkBillCount } from '../file/grid';
import { isGeneric, isName } from '../names';
import { isTotalLabel, meaningsOf } from '../words';
import { findTimeColumn, placesOf } from './kinds';
import { isKnownBill, readTitle, yearsIn } from './titles';

const holdsAmounts = (block, column) => mostly(firstValues(block.rows, column), isAmount);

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
  const yearOf = (at) => (meaningsOf(headers[at]).derived ? undefined : years[at]?.join());
  const distinct = [...new Set(headers.map((_, at) => yearOf(at)))].filter(Boolean);
  if (distinct.length === 0) {
    const corner = yearsIn(headers[timeColumn]);
    return [corner ? { ...block, title: { ...block.title, years: corner } } : block];
  }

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
    const own = columns.filter(yearOf);
    const billed = rows.filter(({ cells }) => !own.every((at) => isNoBill(cells[at])));
    checkBillCount((billCount += billed.length));
    return { ...onlyColumns({ ...block, rows: billed }, columns, withoutYear), title };
  });
}

/** A sheet or a heading for each month, over rows that have no date. */
export function addTitleMonth(block) {
  const { headers, rows, timeColumn, title } = block;
  if (timeColumn >= 0 || !title.month) return block;
  return {
    title,
    timeColumn: 0,
    headers: ['', ...headers],
    rows: rows.map(({ number, cells }) => ({ number, cells: [title.month, ...cells] })),
  };
}

/** A column headed only "Amount" belongs to the bill in its title, or in the header to its left. */
export function nameAmounts(block) {
  const { bill } = block.title;
  const says = block.headers.map(meaningsOf);
  const hasCategories = says.some(
    ({ category, kind, payee, description }, at) =>
      (category || kind || payee || (description && !isKnownBill(bill))) &&
      at !== block.timeColumn &&
      mostly(firstValues(block.rows, at), (cell) => !isAmount(cell) && !isDate(cell)),
  );
  if (hasCategories) return block;

  const figures = placesOf(says, (_, at) => at !== block.timeColumn && holdsAmounts(block, at));
  const isNamed = (at) => isName(block.headers[at]) && !says[at].unit;
  const titled = isKnownBill(bill) || !figures.some(isNamed) ? bill : undefined;
  let usesTitle = false;
  const headers = block.headers.map((header, at) => {
    if (!figures.includes(at) || !isGeneric(header) || says[at].usage) return header;
    if (says[at].total && figures.some(isNamed)) return header;
    const left = says[at - 1]?.unit || says[at - 1]?.usage ? block.headers[at - 1] : '';
    const neighbour = left.split(/[ (_]/).filter(isKnownBill).join(' ');
    usesTitle ||= Boolean(titled && !neighbour);
    return tidyName(`${neighbour || titled || ''} ${header}`);
  });
  return { ...block, headers, usesTitle };
}

const LEAST_BLANK_SHARE = 1 / 3;

// A date or a category is written once when many rows leave it out. A few such rows are slips.
function fillColumn(rows, column, needs) {
  const blanks = rows.filter((row) => !isFilled(row.cells[column]) && needs(row));
  if (blanks.length < LEAST_BLANK_SHARE * rows.length) return rows;
  const isBlank = new Set(blanks);
  let last;
  return rows.map((row) => {
    if (isFilled(row.cells[column]))
      last = isTotalLabel(row.cells[column]) ? undefined : row.cells[column];
    return isBlank.has(row)
      ? { ...row, cells: Object.assign([...row.cells], { [column]: last }) }
      : row;
  });
}

const SAMPLED_ROWS = 40;

/** Copies down a date or a category that is written once for several rows. */
export function fillWrittenOnce(block) {
  const { headers, timeColumn } = block;
  const sample = block.rows.slice(0, SAMPLED_ROWS);
  const labelColumn = headers.findIndex((header, at) => {
    const { category, kind, payee, description } = meaningsOf(header);
    const values = firstValues(sample, at);
    if (at === timeColumn || !mostly(values, (cell) => !isAmount(cell) && !isDate(cell)))
      return false;
    return category || kind || payee || description || mostly(values, isKnownBill);
  });
  if (timeColumn < 0 || labelColumn < 0) return block;

  const filledIn = (column) => sample.map(({ cells }) => cells[column]).filter(isFilled);
  const [dates, labels] = [timeColumn, labelColumn].map(filledIn);
  const has = (column) => (row) => isFilled(row.cells[column]) && !isTotalLabel(row.cells[column]);
  if (dates.length < labels.length) {
    return { ...block, rows: fillColumn(block.rows, timeColumn, has(labelColumn)) };
  }
  // In a bank's export an empty category means none. There the others repeat, or follow the date.
  const isGrouped = labelColumn < timeColumn && new Set(labels).size === labels.length;
  if (labels.length === dates.length || !isGrouped) return block;
  return { ...block, rows: fillColumn(block.rows, labelColumn, has(timeColumn)) };
}

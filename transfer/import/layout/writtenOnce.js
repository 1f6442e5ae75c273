// Gives each row and column what the sheet writes only once: a month, a bill's name or a date.
import { tidyName } from '@/core/names';
import { firstValues, isFilled, mostly } from '../cells';
import { isGeneric, isName } from '../names';
import { isTotalLabel, meaningsOf } from '../words';
import { holdsAmounts, isWord, placesOf } from './kinds';
import { isKnownBill } from './titles';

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

/** A column headed only "Amount" belongs to the bill in its title, the header to its left or its unit. */
export function nameAmounts(block) {
  const isGas = block.headers.some((header) => /\b(?:therms?|sm[3³])(?!\w)/i.test(header));
  const bill = isGas && !isKnownBill(block.title.bill) ? 'Gas' : block.title.bill;
  const says = block.headers.map(meaningsOf);
  const hasCategories = says.some(
    ({ category, kind, payee, description }, at) =>
      (category || kind || payee || (description && !isKnownBill(bill))) &&
      at !== block.timeColumn &&
      mostly(firstValues(block.rows, at), isWord),
  );
  if (hasCategories) return block;

  const figures = placesOf(says, (_, at) => at !== block.timeColumn && holdsAmounts(block, at));
  const isNamed = (at) => isName(block.headers[at]) && !says[at].unit;
  const titled = isKnownBill(block.title.bill) || !figures.some(isNamed) ? bill : undefined;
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
    if (at === timeColumn || !mostly(values, isWord)) return false;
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

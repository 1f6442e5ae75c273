// What kind of thing a cell, a row or a column is, before anything is known of its table.
import { MAX_IMPORT_COLUMNS } from '@/core/limits';
import { isAmount } from '../amounts';
import { cellText, firstValues, isFilled, mostly, placesOf } from '../cells';
import { isDate, looseMonth, monthNumber, rangeIn, yearNumber } from '../dates';
import { meaningsOf } from '../words';

const SAMPLED_ROWS = 30;

export const filledCells = ({ cells }) => cells.slice(0, MAX_IMPORT_COLUMNS).filter(isFilled);

export const isBareYear = (cell) => /^(?:19|20)\d\d$/.test(cellText(cell));

/** A date or a month that could not be taken for an amount, as a serial number could. */
export const namesMonth = (cell) =>
  isAmount(cell)
    ? /^\d\d?\.(?:19|20)\d\d$/.test(cellText(cell))
    : isDate(cell) || Boolean(looseMonth(cell) ?? rangeIn(cell));

/** A quick test that passes nearly every row of a long table, which then needs no closer look. */
export const startsAsDate = (cell) => /^\d+[-./]\d+[-./]\d|^\d{4}-(?:0\d|1[0-2])$/.test(cell);

export const isFigure = (cell) => isAmount(cell) && !isBareYear(cell) && !namesMonth(cell);

export const isWord = (cell) => isFilled(cell) && !isAmount(cell) && !namesMonth(cell);

export const holds = (rows, column, test) => mostly(firstValues(rows, column), test);

/** True for a row of words and years, as a header or a title is. */
export const isWording = (row) =>
  !filledCells(row).some((cell) => isFigure(cell) || namesMonth(cell));

/** True for a row with a month, and beside it something that could be an amount. */
export function looksLikeBill(row) {
  const cells = filledCells(row);
  const hasAmountBeside = (...taken) =>
    !taken.includes(-1) && cells.some((cell, at) => !taken.includes(at) && isAmount(cell));
  return (
    hasAmountBeside(cells.findIndex(namesMonth)) ||
    hasAmountBeside(cells.findIndex(isDate)) ||
    hasAmountBeside(cells.findIndex(yearNumber), cells.findIndex(monthNumber))
  );
}

const countsMonths = (cells) =>
  cells.length >= 3 && cells.every((cell, at) => monthNumber(cell) === at + 1);

/** The columns that a row heads with months, if it has no figures of its own. */
export function monthColumns({ cells }) {
  const figures = placesOf(cells, isFigure);
  if (figures.length === 0) return placesOf(cells, namesMonth);
  return countsMonths(figures.map((at) => cells[at])) ? figures : [];
}

/** The first column that says when each row is, or -1. A figure does so only under such a header. */
export function findTimeColumn(headers, rows) {
  // The rows may run on into the next table's title and header.
  const filled = rows.slice(0, 2 * SAMPLED_ROWS).filter(({ cells }) => cells.some(isAmount));
  const sample = (filled.length > 0 ? filled : rows).slice(0, SAMPLED_ROWS);
  const columns = headers.map((header, at) => [meaningsOf(header), firstValues(sample, at)]);
  const tests = [
    ([says, values]) => !says.note && mostly(values, namesMonth),
    ([says, values]) => says.month && mostly(values, monthNumber),
    ([says, values]) => (says.date || says.month) && mostly(values, isDate),
  ];
  return tests.map((test) => columns.findIndex(test)).find((at) => at >= 0) ?? -1;
}

// Finds where a table starts under any title, and whether its first row is a header.
import { isAmount } from './amounts';
import { isFilled } from './cells';
import { isDate, monthNumber, yearNumber } from './dates';
import { meaningsOf } from './words';

export const MAX_TITLE_ROWS = 50;
export const MAX_COLUMNS = 256;

const filledCells = ({ cells }) => cells.slice(0, MAX_COLUMNS).filter(isFilled);

/** True for a row with a month, and beside it something that could be an amount. */
export function looksLikeBill(row) {
  const cells = filledCells(row);
  const hasAmountBeside = (...taken) =>
    !taken.includes(-1) && cells.some((cell, at) => !taken.includes(at) && isAmount(cell));
  return (
    hasAmountBeside(cells.findIndex((cell) => isDate(cell) && !isAmount(cell))) ||
    hasAmountBeside(cells.findIndex(isDate)) ||
    hasAmountBeside(cells.findIndex(yearNumber), cells.findIndex(monthNumber))
  );
}

// A header names the month's column. Of several such rows, it is the one with most known words.
function namedHeaderScore(row) {
  const cells = filledCells(row);
  if (cells.length < 2 || cells.some(isDate) || looksLikeBill(row)) return 0;
  const meanings = cells.map(meaningsOf);
  if (!meanings.some(({ date, month, year }) => date || month || year)) return 0;
  return (
    meanings.filter((each) => Object.keys(each).length > 0).length * MAX_COLUMNS + cells.length
  );
}

// Any row of labels will do otherwise. A lone label in the first column is a title.
function labelScore(row) {
  const cells = filledCells(row);
  const isTitle = cells.length === 1 && isFilled(row.cells[0]);
  return isTitle || cells.some((cell) => isAmount(cell) || isDate(cell)) ? 0 : cells.length;
}

function bestRow(rows, scoreOf) {
  const scores = rows.map(scoreOf);
  const best = Math.max(0, ...scores);
  return best > 0 ? scores.indexOf(best) : null;
}

/** `top` is the index of the header, or of the first data row when there is none. */
export function findLayout(rows) {
  const head = rows.slice(0, MAX_TITLE_ROWS + 1);
  const [firstBill, secondBill] = head.flatMap((row, at) => (looksLikeBill(row) ? at : []));
  // One line of a title can pass for a bill, as "Printed, 2026-04-01, page, 1" does.
  const header =
    bestRow(head.slice(0, secondBill), namedHeaderScore) ??
    bestRow(head.slice(0, firstBill), labelScore);
  const firstData = head.findIndex((row) => filledCells(row).length > 1);
  return {
    top: header ?? Math.max(0, firstData),
    hasHeader: header !== null,
    hasBills: firstBill !== undefined,
  };
}

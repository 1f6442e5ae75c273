// Finds where a table starts under any title, and which rows make its header.
import { currencyIn, isAmount } from '../amounts';
import { cellText, isFilled } from '../cells';
import { isName } from '../names';
import { meaningsOf } from '../words';
import {
  filledCells,
  isBareYear,
  isFigure,
  isWording,
  looksLikeBill,
  monthColumns,
  namesMonth,
  placesOf,
} from './kinds';

const ROWS_BESIDE_HEADER = 2;

const namesTime = ({ date, month, year, start }) => date || month || year || start;
const isTitle = (row) => filledCells(row).length === 1 && isFilled(row.cells[0]);

// A header names the month's column. Of several such rows, it is the one with most known words.
function namedHeaderScore(row) {
  const cells = filledCells(row);
  if (cells.length < 2 || !isWording(row)) return 0;
  const meanings = cells.map(meaningsOf);
  if (!meanings.some(namesTime)) return 0;
  return meanings.filter((each) => Object.keys(each).length > 0).length + cells.length;
}

// Any row of labels will do otherwise.
const labelScore = (row) => (isTitle(row) || !isWording(row) ? 0 : filledCells(row).length);

function bestRow(rows, scoreOf) {
  const scores = rows.map(scoreOf);
  const best = Math.max(0, ...scores);
  return best > 0 ? scores.lastIndexOf(best) : null;
}

// One line of a title can pass for a bill, as "Printed, 2026-04-01, page, 1" does.
function firstBillAt(rows) {
  const isSure = (at) =>
    at === rows.length - 1 ||
    looksLikeBill(rows[at + 1]) ||
    (at > 0 && namedHeaderScore(rows[at - 1]) > 0);
  const sure = rows.findIndex((row, at) => looksLikeBill(row) && isSure(at));
  return sure >= 0 ? sure : rows.findIndex(looksLikeBill);
}

/** True where `rows[at]` has months across, with figures and no more months beneath them. */
export function headsMonths(rows, at, fewest = 1) {
  const columns = monthColumns(rows[at]);
  if (columns.length < fewest) return false;
  const below = rows.slice(at + 1, at + 5);
  const under = (row) => ({ cells: columns.map((column) => row.cells[column]) });
  const first = below.find((row) => !isWording(under(row)) || under(row).cells.some(isAmount));
  if (!first || !under(first).cells.some(isAmount)) return false;
  const runsDown = (row) =>
    namedHeaderScore(row) || (row.cells.some(namesMonth) && row.cells.some(isFigure));
  return columns.length >= 3 || !below.some(runsDown);
}

const isUnit = (cell) => meaningsOf(cell).unit || currencyIn(cellText(cell));

// A row above or below belongs to the header unless it says something else over the month's column.
function extendsHeader(row, main, isAbove) {
  if (!row || !isWording(row)) return false;
  const labels = filledCells(main).map(cellText);
  if (isTitle(row)) return false;
  const lead = placesOf(main.cells, (cell) => namesTime(meaningsOf(cell)))[0] ?? 0;
  const own = cellText(row.cells[lead]);
  if (own === '' || own === cellText(main.cells[lead]) || namesTime(meaningsOf(own))) return true;
  if (isAbove) return new Set(labels).size < labels.length;
  return filledCells(row).some(isUnit);
}

const isYearHeading = (row) => filledCells(row).length === 1 && filledCells(row).some(isBareYear);

function withNeighbours(rows, at, isAcross) {
  let [top, bottom] = [at, at + 1];
  const touches = (above) => rows[above]?.number === rows[above + 1].number - 1;
  const fitsAbove = (row) =>
    isAcross
      ? !isTitle(row) && filledCells(row).filter(isBareYear).length > 0 && isWording(row)
      : extendsHeader(row, rows[at], true);
  const fitsBelow = (row) =>
    isAcross
      ? row && isWording(row) && monthColumns(rows[at]).some((each) => isLabel(row.cells[each]))
      : extendsHeader(row, rows[at], false) && !isYearHeading(row);
  while (at - top < ROWS_BESIDE_HEADER && touches(top - 1) && fitsAbove(rows[top - 1])) top -= 1;
  while (bottom - at <= ROWS_BESIDE_HEADER && fitsBelow(rows[bottom])) bottom += 1;
  return { top, main: at, bottom, isAcross };
}

const isLabel = (cell) =>
  isFilled(cell) && !isAmount(cell) && !isName(cell) && /\w|[$€£₺]/.test(cell);

/**
 * The header is `rows` from `top` up to `bottom`, around the `main` one, and the title is what
 * comes before. `hasHeader` overrules what is found.
 */
export function findHeader(rows, hasHeader) {
  const firstBill = firstBillAt(rows);
  const across = rows.findIndex(
    (_, at) => (firstBill < 0 || at <= firstBill) && headsMonths(rows, at),
  );
  if (across >= 0 && hasHeader !== false) return withNeighbours(rows, across, true);

  const firstData =
    firstBill >= 0 ? firstBill : rows.findIndex((row) => filledCells(row).some(isFigure));
  const before = firstData < 0 ? rows : rows.slice(0, firstData);
  const found =
    bestRow(before, namedHeaderScore) ??
    (firstBill < 0 ? bestRow(rows, namedHeaderScore) : null) ??
    bestRow(before, labelScore);
  const start =
    found ??
    Math.max(
      0,
      rows.findIndex((row) => filledCells(row).length > 1),
    );
  if (!(hasHeader ?? found !== null)) {
    return { top: start, main: null, bottom: start, isAcross: false };
  }
  return withNeighbours(rows, start, false);
}

// Finds where a table starts under any title, and which rows make its header.
import { isAmount } from '../amounts';
import { cellText, isFilled, isNoBill, mostly, placesOf } from '../cells';
import {
  filledCells,
  isBareYear,
  isFigure,
  isWord,
  isWording,
  looksLikeBill,
  monthColumns,
  namesMonth,
} from './kinds';

const ROWS_BESIDE_HEADER = 2;
const SAMPLED_ROWS = 20;
const LEAST_WORDS = 0.85;
const SURE_MONTHS = 3;

const isTitle = (row) => filledCells(row).length === 1 && isFilled(row.cells[0]);
const labelsIn = (row) => filledCells(row).filter((cell) => !isNoBill(cell));
const areLabels = (row) =>
  mostly(labelsIn(row), (cell) => isWord(cell) || isBareYear(cell), LEAST_WORDS);
const hasFigure = (row) => row.cells.some(isFigure) && !areLabels(row);
const only = ({ cells }, columns) => ({ cells: columns.map((at) => cells[at]) });

/** True where `rows[at]` has months across, with figures and no more months beneath them. */
export function headsMonths(rows, at) {
  const columns = monthColumns(rows[at]);
  if (columns.length === 0 || isTitle(rows[at])) return false;
  const below = rows.slice(at + 1, at + SAMPLED_ROWS);
  const under = below.map((row) => filledCells(only(row, columns))).filter(({ length }) => length);
  const first = under.findIndex((cells) => cells.some(isAmount));
  if (first < 0 || first > ROWS_BESIDE_HEADER) return false;
  return columns.length >= SURE_MONTHS || !below.slice(0, 4).some(isDatedFigure);
}

const isDatedFigure = (row) => row.cells.some(namesMonth) && row.cells.some(isFigure);

// One line of a title can pass for a bill, as "Printed, 2026-04-01, page, 1" does.
function firstDataAt(rows) {
  const isHeaded = (at) =>
    at > 0 &&
    isWording(rows[at - 1]) &&
    rows[at].cells.every((cell, column) => !isFilled(cell) || isFilled(rows[at - 1].cells[column]));
  const isSure = (at) => at === rows.length - 1 || looksLikeBill(rows[at + 1]) || isHeaded(at);
  const tests = [
    (row, at) => looksLikeBill(row) && isSure(at),
    (row, at) => hasFigure(row) && isHeaded(at),
    looksLikeBill,
    hasFigure,
  ];
  return tests.map((test) => rows.findIndex(test)).find((at) => at >= 0) ?? rows.length;
}

/** The row above the data that has words over most of its columns. Or -1. */
function labelRowAt(rows, firstData) {
  const data = firstData < rows.length ? rows.slice(firstData, firstData + SAMPLED_ROWS) : rows;
  const columns = [...new Set(data.flatMap(({ cells }) => placesOf(cells, isFilled)))];
  const scores = rows.slice(0, firstData).map((row) => {
    const over = only(row, columns);
    return areLabels(over) && !isTitle(row) ? labelsIn(over).length : 0;
  });
  const best = Math.max(0, ...scores);
  return best > 0 ? scores.lastIndexOf(best) : -1;
}

// A row beside the header belongs to it, unless it says something else over the first column.
function withNeighbours(rows, main, isAcross) {
  const labels = filledCells(rows[main]).map(cellText);
  const lead = rows[main].cells.findIndex(isFilled);
  const isLabels = (row) => row && isWording(row) && !isTitle(row);
  const sharesLead = ({ cells }) => !isFilled(cells[lead]) || cellText(cells[lead]) === labels[0];
  const fitsAbove = (row) =>
    isAcross
      ? row.cells.some(isBareYear)
      : sharesLead(row) || lead > 0 || new Set(labels).size < labels.length;
  const fitsBelow = (row) =>
    isAcross
      ? only(row, monthColumns(rows[main])).cells.some((cell) => isWord(cell) && !isNoBill(cell))
      : sharesLead(row) && !(filledCells(row).length === 1 && row.cells.some(isBareYear));

  let [top, bottom] = [main, main + 1];
  const touches = (at) => isLabels(rows[at]) && rows[at].number === rows[at + 1].number - 1;
  while (main - top < ROWS_BESIDE_HEADER && touches(top - 1) && fitsAbove(rows[top - 1])) top -= 1;
  while (bottom - main <= ROWS_BESIDE_HEADER && isLabels(rows[bottom]) && fitsBelow(rows[bottom])) {
    bottom += 1;
  }
  return { top, main, bottom, isAcross };
}

// Under each month stands a table of its own, with names beside its amounts.
function headsTables(rows, at) {
  const columns = monthColumns(rows[at]);
  const cells = rows.slice(at + 2, at + SAMPLED_ROWS).flatMap((row) => only(row, columns).cells);
  return mostly(
    cells.filter((cell) => !isNoBill(cell)),
    isWord,
    0.75,
  );
}

/**
 * The header is `rows` from `top` up to `bottom`, around the `main` one, and the title is what
 * comes before. `isAcross` and `hasHeader` overrule what is found. With `startsHere`, the first row
 * is the header, or else the first bill.
 */
export function findHeader(rows, { isAcross, hasHeader, startsHere }) {
  const firstData = firstDataAt(rows);
  const last = startsHere ? 0 : rows.findIndex((row, at) => at >= firstData && looksLikeBill(row));
  const across = rows.findIndex(
    (_, at) => (last < 0 || at <= last) && headsMonths(rows, at) && !headsTables(rows, at),
  );
  if (across >= 0 && (isAcross ?? hasHeader ?? true)) return withNeighbours(rows, across, true);

  const isDataRow = (looksLikeBill(rows[0]) || hasFigure(rows[0])) && !isAcross;
  const found = startsHere ? (isDataRow ? -1 : 0) : labelRowAt(rows, firstData);
  const firstFull = startsHere ? 0 : rows.findIndex((row) => filledCells(row).length > 1);
  const start = found >= 0 ? found : Math.max(0, firstFull);
  if (isAcross || (hasHeader ?? found >= 0)) return withNeighbours(rows, start, Boolean(isAcross));
  return { top: start, main: null, bottom: start, isAcross: false };
}

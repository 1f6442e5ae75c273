// Gives each row what the sheet writes only once: a month, a date or a category.
import { firstValues, isFilled, mostly } from '../cells';
import { onlySays } from '../words';
import { holds, isFigure, isWord } from './kinds';

const SAMPLED_ROWS = 40;
const LEAST_BLANK_SHARE = 1 / 3;

/** A sheet or a heading for each month, over rows that have no date, or few. */
export function addTitleMonth(block) {
  const { headers, places, rows, timeColumn, title } = block;
  if (!title.month || mostly(rows, ({ cells }) => isFilled(cells[timeColumn]), LEAST_BLANK_SHARE)) {
    return block;
  }
  return {
    title,
    timeColumn: 0,
    headers: ['', ...headers],
    places: [null, ...places],
    rows: rows.map(({ number, cells }) => ({ number, cells: [title.month, ...cells] })),
  };
}

// A date or a category is written once when many rows leave it out. A few such rows are slips.
function fillColumn(rows, column, beside) {
  const isPlain = (cell) => isFilled(cell) && !onlySays(cell, 'total', 'statistic');
  const blanks = new Set(
    rows.filter(({ cells }) => !isFilled(cells[column]) && isPlain(cells[beside])),
  );
  if (blanks.size < LEAST_BLANK_SHARE * rows.length) return rows;
  let last;
  return rows.map((row) => {
    if (isFilled(row.cells[column]))
      last = isPlain(row.cells[column]) ? row.cells[column] : undefined;
    if (!blanks.has(row)) return row;
    return { ...row, cells: Object.assign([...row.cells], { [column]: last }) };
  });
}

/** Copies down a date or a category that is written once for several rows. */
export function fillWrittenOnce(block) {
  const { headers, timeColumn, rows } = block;
  const sample = rows.slice(0, SAMPLED_ROWS).filter(({ cells }) => cells.some(isFigure));
  const labelColumn = headers.findIndex((_, at) => at !== timeColumn && holds(sample, at, isWord));
  if (timeColumn < 0 || labelColumn < 0) return block;

  const [dates, labels] = [timeColumn, labelColumn].map((at) => firstValues(sample, at));
  if (dates.length < labels.length) {
    return { ...block, rows: fillColumn(rows, timeColumn, labelColumn) };
  }
  // In a bank's export an empty category means none. There the others repeat, or follow the date.
  const isGrouped = labelColumn < timeColumn && new Set(labels).size === labels.length;
  if (labels.length === dates.length || !isGrouped) return block;
  return { ...block, rows: fillColumn(rows, labelColumn, timeColumn) };
}

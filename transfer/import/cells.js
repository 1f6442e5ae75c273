// A cell is text, a workbook's number, or undefined where a row has none.
import { tidyName } from '@/core/names';

const QUOTED_LENGTH = 40;

export const isFilled = (cell) =>
  typeof cell === 'string' ? cell.trim() !== '' : cell !== undefined;

export const cellText = (cell) => String(cell ?? '').trim();

/** A cell as a message quotes it: short, and on one line. */
export function excerpt(cell) {
  const letters = [...tidyName(cellText(cell).slice(0, 4 * QUOTED_LENGTH))];
  return letters.slice(0, QUOTED_LENGTH).join('') + (letters.length > QUOTED_LENGTH ? '…' : '');
}

/** Bill files repeat their dates, names and amounts, so each distinct cell is read once. */
export function remembering(read) {
  const results = new Map();
  return (cell) => {
    let result = results.get(cell);
    if (result === undefined) results.set(cell, (result = read(cell)));
    return result;
  };
}

/** The cell count that most rows have, or 0 with no rows. */
export function usualWidth(rows) {
  const counts = new Map();
  let usual = 0;
  for (const { cells } of rows) {
    counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
    if (counts.get(cells.length) > (counts.get(usual) ?? 0)) usual = cells.length;
  }
  return usual;
}

/** Stands for a formula's result of 0, which a template shows in every month not yet billed. */
export const FORMULA_ZERO = '=0';

export const isChosen = (column) => Number.isInteger(column);

/** True if there are values, and at least half of them pass. */
export const mostly = (values, test) =>
  values.length > 0 && 2 * values.filter(test).length >= values.length;

const SAMPLED_VALUES = 60;

/** A column can begin years into the file, so its values are counted and not the rows. */
export function firstValues(rows, column) {
  const values = [];
  for (let at = 0; at < rows.length && values.length < SAMPLED_VALUES; at += 1) {
    const cell = rows[at].cells[column];
    if (cell !== undefined && cell !== '' && !isNoBill(cell)) values.push(cell);
  }
  return values;
}

/** True for the ways a column-per-bill sheet says that there was no bill. */
export const isNoBill = (cell) =>
  /^(?:|#?n\/?a|null|none|yok|[$€£₺]? *[-–—]+ *(?:[$€£₺]|tl)?)$/i.test(cellText(cell));

// A cell is text, a workbook's number, or undefined where a row has none.
import { tidyName } from '@/core/names';
import { wordsFor } from './words';

const QUOTED_LENGTH = 40;
const SAMPLED_VALUES = 60;
const NO_BILL = new RegExp(
  `^(?:|${wordsFor('nothing').join('|')}|[$€£₺]? *[-–—]+ *(?:[$€£₺]|tl)?)$`,
  'i',
);

/** Stands for a formula's result of 0, which a template shows in every month not yet billed. */
export const FORMULA_ZERO = '=0';

export const isFilled = (cell) =>
  typeof cell === 'string' ? cell.trim() !== '' : cell !== undefined;

export const cellText = (cell) => String(cell ?? '').trim();

/** True for the ways a column-per-bill sheet says that there was no bill. */
export const isNoBill = (cell) => NO_BILL.test(cellText(cell));

/** A cell as a message quotes it: short, and on one line. */
export function excerpt(cell) {
  const letters = [...tidyName(cellText(cell).slice(0, 4 * QUOTED_LENGTH))];
  return letters.slice(0, QUOTED_LENGTH).join('') + (letters.length > QUOTED_LENGTH ? '…' : '');
}

/** Bill files repeat their dates, names and amounts, so each distinct one is read once. */
export function oncePerValue(read) {
  const results = new Map();
  return (value) => {
    let result = results.get(value);
    if (result === undefined) results.set(value, (result = read(value)));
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

/** True if there are values, and at least `share` of them pass. */
export const mostly = (values, test, share = 0.5) =>
  values.length > 0 && values.filter(test).length >= share * values.length;

/** The indexes of the values that pass. */
export const placesOf = (values, test) =>
  [...values.keys()].filter((at) => at in values && test(values[at], at));

/** A column can begin years into the file, so its values are counted and not the rows. */
export function firstValues(rows, column) {
  const values = [];
  for (let at = 0; at < rows.length && values.length < SAMPLED_VALUES; at += 1) {
    const cell = rows[at].cells[column];
    if (cell !== undefined && cell !== '' && !isNoBill(cell)) values.push(cell);
  }
  return values;
}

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

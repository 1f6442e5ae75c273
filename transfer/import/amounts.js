// Reads an amount cell into minor units, rounding the digits past the cent.
import { bareAmount, ungroup } from '@/core/money';
import { cellText } from './cells';

export const DECIMAL_MARKS = ['.', ','];

// Every negative amount is refused alike, so its size never needs a decimal mark chosen.
const NEGATIVE = -1;
// A spreadsheet keeps 15 digits. Past them is noise: 1.005 * 100 is 100.49999999999999.
const SPREADSHEET_DIGITS = 15;
const SCIENTIFIC = /^-?\d(?:[.,]\d+)?e[+-]\d\d?$/i;

function minorOfNumber(value) {
  if (value < 0) return NEGATIVE;
  return Math.round(Number((value * 100).toPrecision(SPREADSHEET_DIGITS)));
}

function minorOfFigure(figure, mark) {
  const at = figure.indexOf(mark);
  const whole = ungroup(at < 0 ? figure : figure.slice(0, at));
  const fraction = at < 0 ? '' : figure.slice(at + 1);
  if (whole === null || !/^\d+$/.test(whole + fraction)) return null;
  return Number(whole + fraction.slice(0, 2).padEnd(2, '0')) + (fraction[2] >= '5' ? 1 : 0);
}

/** The cell's minor units if a dot is its decimal mark, and if a comma is. Null where it has none. */
export function amountReadings(cell) {
  if (typeof cell === 'number') {
    const minor = minorOfNumber(cell);
    return [minor, minor];
  }
  const text = cellText(cell);
  // Most cells are bare figures, and looking for a currency and a sign is the slow part.
  if (/^[\d.,]*$/.test(text)) return [minorOfFigure(text, '.'), minorOfFigure(text, ',')];

  if (SCIENTIFIC.test(text)) return amountReadings(Number(text.replace(',', '.')));

  const { figure, negative } = bareAmount(text.replace(/^'?\+?/, ''));
  const readings = DECIMAL_MARKS.map((mark) => minorOfFigure(figure, mark));
  return negative ? readings.map((minor) => (minor === null ? null : NEGATIVE)) : readings;
}

export const isAmount = (cell) => amountReadings(cell).some((minor) => minor !== null);

export function hasCurrency(cell) {
  const { figure, negative } = bareAmount(cellText(cell));
  return !negative && figure.length < cellText(cell).length;
}

/** True for the ways a column-per-bill sheet says that there was no bill. */
export const isNoBill = (cell) => /^(?:|#?n\/?a|[-–—])$/i.test(cellText(cell));

// Reads an amount cell into minor units, rounding the digits past the cent.
import { bareAmount, CURRENCY_BY_MARK, ungroup } from '@/core/money';
import { cellText, FORMULA_ZERO } from './cells';

export const DECIMAL_MARKS = ['.', ','];

const LONGEST_AMOUNT = 40;
// A spreadsheet keeps 15 digits. Past them is noise: 1.005 * 100 is 100.49999999999999.
const SPREADSHEET_DIGITS = 15;
const SCIENTIFIC = /^-?\d(?:[.,]\d+)?e[+-]\d\d?$/i;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const DOT_AND_CENTS = /^\d{1,12}\.\d\d$/;

/** The code of the first currency that a header or a cell shows, or null. */
export function currencyIn(text) {
  const marks = text.toUpperCase().match(/[A-ZÀ-ž]+|\S/g) ?? [];
  return CURRENCY_BY_MARK.get(marks.find((mark) => CURRENCY_BY_MARK.has(mark))) ?? null;
}

export function minorOfNumber(value) {
  const cents = Math.abs(value) * 100;
  const rounded = Math.round(cents);
  const isNearHalf = Math.abs(cents - rounded) > 0.49;
  const minor = isNearHalf ? Math.round(Number(cents.toPrecision(SPREADSHEET_DIGITS))) : rounded;
  return value < 0 ? 0 - minor : minor;
}

function minorOfFigure(figure, mark, negative) {
  const at = figure.indexOf(mark);
  const whole = ungroup(at < 0 ? figure : figure.slice(0, at));
  const fraction = at < 0 ? '' : figure.slice(at + 1);
  if (whole === null || !/^\d+$/.test(whole + fraction)) return null;
  const minor = Number(whole + fraction.slice(0, 2).padEnd(2, '0')) + (fraction[2] >= '5' ? 1 : 0);
  return negative ? 0 - minor : minor;
}

function readingsOfFigure(figure, negative, currency) {
  const dot = minorOfFigure(figure, '.', negative);
  const comma = minorOfFigure(figure, ',', negative);
  return dot === null && comma === null ? null : { dot, comma, currency };
}

/**
 * `{ dot, comma, currency }`: the cell's signed minor units with each decimal mark, or null where
 * it has none. Null for a cell that is no amount either way.
 */
export function amountReadings(cell) {
  if (typeof cell === 'number') {
    const minor = minorOfNumber(cell);
    return { dot: minor, comma: minor, currency: null };
  }
  if (!cell || cell.length > LONGEST_AMOUNT) return null;
  // Most cells are bare figures, and looking for a currency and a sign is the slow part.
  if (DOT_AND_CENTS.test(cell)) return { dot: Math.round(cell * 100), comma: null, currency: null };
  if (/^[\d.,]*$/.test(cell)) return readingsOfFigure(cell, false, null);
  const text = cellText(cell).replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'));
  if (!/\d/.test(text)) return null;
  if (text === FORMULA_ZERO) return amountReadings(0);
  if (SCIENTIFIC.test(text)) return amountReadings(Number(text.replace(',', '.')));

  const { figure, negative } = bareAmount(text.replace(/^'?\+?/, ''));
  return readingsOfFigure(figure, negative, currencyIn(text));
}

export const isAmount = (cell) => amountReadings(cell) !== null;

/** The likelier reading, for judging what a column is. No bill is made from it. */
export function roughAmount(cell) {
  const { dot = null, comma = null } = amountReadings(cell) ?? {};
  if (dot === null || comma === null) return dot ?? comma;
  return Math.abs(dot) > Math.abs(comma) ? dot : comma;
}

// Reads a typed percent as basis points, by the same rules as a typed amount.
import { MAX_INFLATION_BASIS_POINTS, PRICE_CHANGE_BASIS_POINTS } from './limits';
import { parseTypedAmount } from './money';

const FAULTS = { tooLarge: 'outOfRange', decimals: 'invalid' };

/**
 * `sign` is 1 for a rise and −1 for a fall, since a phone's keypad may have no minus.
 * Returns `{ basisPoints }`, or `{ fault }`: empty, invalid, negative, zero or outOfRange.
 */
export function parseTypedPercent(
  typed,
  sign,
  language,
  { least, most } = PRICE_CHANGE_BASIS_POINTS,
) {
  const figure = typed.replace('%', '').trim();
  const unsigned = figure.replace(sign > 0 ? /^\+/ : /^[-−]/, '');
  if (/[^\d\s.,−-]/.test(unsigned)) return { fault: 'invalid' };
  const { minor, fault } = parseTypedAmount(unsigned, language);
  if (fault) return { fault: FAULTS[fault] ?? fault };

  const basisPoints = sign * minor;
  if (minor === 0) return { fault: 'zero' };
  return basisPoints >= least && basisPoints <= most ? { basisPoints } : { fault: 'outOfRange' };
}

/** How much a home's prices rise in a year. Returns `{ basisPoints }`, or `{ fault }`: empty or invalid. */
export function parseTypedInflation(typed, language) {
  const range = { least: 0, most: MAX_INFLATION_BASIS_POINTS };
  const { basisPoints = 0, fault } = parseTypedPercent(typed, 1, language, range);
  if (fault && fault !== 'zero') return { fault: fault === 'empty' ? fault : 'invalid' };
  return { basisPoints };
}

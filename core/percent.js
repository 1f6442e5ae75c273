// Reads a typed percent as basis points, by the same rules as a typed amount.
import { basisPointsFault } from './forecast/knowledge';
import { parseTypedAmount } from './money';

const FAULTS = { tooLarge: 'outOfRange', decimals: 'invalid' };

/**
 * `sign` is 1 for a rise and −1 for a fall, since a phone's keypad may have no minus.
 * Returns `{ basisPoints }`, or `{ fault }`: empty, invalid, negative, zero or outOfRange.
 */
export function parseTypedPercent(typed, sign, language) {
  const figure = typed.replace('%', '').trim();
  const unsigned = figure.replace(sign > 0 ? /^\+/ : /^[-−]/, '');
  if (/[^\d\s.,−-]/.test(unsigned)) return { fault: 'invalid' };
  const { minor, fault } = parseTypedAmount(unsigned, language);
  if (fault) return { fault: FAULTS[fault] ?? fault };

  const basisPoints = sign * minor;
  const rangeFault = minor === 0 ? 'zero' : basisPointsFault(basisPoints);
  return rangeFault ? { fault: rangeFault } : { basisPoints };
}

// Bills as CSV, written the way that Excel expects it in each language.
import Papa from 'papaparse';
import { guardText } from '../textGuard';
import { columnHeaders } from './columns';

const DIALECTS = {
  en: { delimiter: ',', decimalMark: '.' },
  tr: { delimiter: ';', decimalMark: ',' },
};

// Without it, Excel reads the file in the system's code page and garbles Turkish letters.
const BYTE_ORDER_MARK = '\uFEFF';

const plainAmount = (minor, decimalMark) =>
  Math.floor(minor / 100) + decimalMark + String(minor % 100).padStart(2, '0');

export function billsAsCsv(rows, text) {
  const { delimiter, decimalMark } = DIALECTS[text.language];
  const data = rows.map(({ period, category, amountMinor, note }) => [
    period,
    guardText(category),
    plainAmount(amountMinor, decimalMark),
    guardText(note ?? ''),
  ]);
  return BYTE_ORDER_MARK + Papa.unparse([columnHeaders(text), ...data], { delimiter });
}

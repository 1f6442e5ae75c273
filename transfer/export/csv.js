// Bills as CSV, written the way that Excel expects it in each language.
import Papa from 'papaparse';
import { LANGUAGE } from '@/core/languages';
import { guardText } from '../textGuard';
import { cellsOf, columnHeaders } from './columns';

// Without it, Excel reads the file in the system's code page and garbles Turkish letters.
const BYTE_ORDER_MARK = '\uFEFF';

const plainAmount = (minor, decimalMark) =>
  Math.floor(minor / 100) + decimalMark + String(minor % 100).padStart(2, '0');

// Import takes U+FFFD for text that did not decode, and would refuse the whole file.
const textCell = (value) => guardText(value.replaceAll('\ufffd', '?'));

export function billsAsCsv(rows, text) {
  const { csvDelimiter: delimiter, decimalMark } = LANGUAGE[text.language];
  const as = {
    text: textCell,
    amount: (minor) => plainAmount(minor, decimalMark),
    number: (value) => String(value).replace('.', decimalMark),
  };
  const data = rows.map((bill) => cellsOf(bill, text, as));
  return BYTE_ORDER_MARK + Papa.unparse([columnHeaders(text), ...data], { delimiter });
}

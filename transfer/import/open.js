// Opens a picked file as a table, or refuses it with the reason.
import { MAX_IMPORT_BYTES, MEGABYTE } from '@/core/limits';
import { Refusal } from '@/core/refusal';
import { checkRowCount, dataRows } from './table';
import { ENCODINGS, openText } from './text';
import { openWorkbook } from './workbook';

const SIGNATURE_BYTES = 32;
const SIGNATURES = {
  xlsx: /^PK[\x03\x05\x07]/,
  xls: /^\xd0\xcf\x11\xe0/,
  // PDFs, pictures, archives, and the web pages and JSON that some banks name .xls or .csv.
  foreign:
    /^(?:%PDF|\x89PNG|\xff\xd8\xff|GIF8|\x1f\x8b|(?:\xef\xbb\xbf)?\s*(?:<[?!a-z]|\[?\s*\{))/i,
};

export function checkImportSize(byteLength) {
  if (byteLength > MAX_IMPORT_BYTES) {
    throw new Refusal('importing.tooLarge', { limit: MAX_IMPORT_BYTES / MEGABYTE });
  }
}

function formatOf(name, bytes) {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  const format = Object.keys(SIGNATURES).find((each) => SIGNATURES[each].test(start)) ?? 'csv';
  if (format === 'foreign') throw new Refusal('importing.notSpreadsheet');
  if (format === 'csv' && /\.xlsx?$/i.test(name)) throw new Refusal('importing.notWorkbook');
  if (format !== 'csv' && /\.csv$/i.test(name)) throw new Refusal('importing.notCsv', { format });
  return format;
}

export async function openTable({ name, bytes }, { encoding, sheet } = {}) {
  checkImportSize(bytes.length);
  if (bytes.length === 0) throw new Refusal('importing.empty');

  const format = formatOf(name, bytes);
  const table =
    format === 'csv'
      ? openText(bytes, encoding ?? ENCODINGS[0])
      : openWorkbook(bytes, format, sheet);
  // An empty sheet that was chosen still opens, so that another can be chosen instead.
  if (table.rows.length === 0 && !sheet) throw new Refusal('importing.empty');
  checkRowCount(dataRows(table, table).length);
  return table;
}

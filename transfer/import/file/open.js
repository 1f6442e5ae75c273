// Opens a picked file as sheets of rows, or refuses it with the reason.
import { MAX_IMPORT_BYTES, MEGABYTE } from '@/core/limits';
import { Refusal } from '@/core/refusal';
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

/** `{ kind, date1904, sheets }`, where a sheet is `{ name, isHidden, rows }`. Text has one sheet. */
export function openBook({ name, bytes }, encoding = ENCODINGS[0]) {
  checkImportSize(bytes.length);
  if (bytes.length === 0) throw new Refusal('importing.empty');

  const format = formatOf(name, bytes);
  const book = format === 'csv' ? openText(bytes, encoding) : openWorkbook(bytes, format);
  if (book.sheets.every(({ rows }) => rows.length === 0)) throw new Refusal('importing.empty');
  return book;
}

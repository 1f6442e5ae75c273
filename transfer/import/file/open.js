// Opens a picked file as sheets of rows, or refuses it with the reason.
import { MAX_IMPORT_BYTES, MEGABYTE } from '@/core/limits';
import { Refusal } from '@/core/refusal';
import { ENCODINGS, openText } from './text';
import { openWebPage, openWorkbook } from './workbook';

const SIGNATURE_BYTES = 256;
const SIGNATURES = {
  xlsx: /^PK[\x03\x05\x07]/,
  xls: /^\xd0\xcf\x11\xe0/,
  // Banks name their web pages .xls.
  html: /^(?:\xef\xbb\xbf|\xff\xfe|\xfe\xff)?[\s\0]*<\0?[?!a-z]/i,
  // PDFs, pictures, archives and JSON.
  foreign: /^(?:%PDF|\x89PNG|\xff\xd8\xff|GIF8|\x1f\x8b|(?:\xef\xbb\xbf)?\s*\[?\s*\{)/i,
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
  if (format === 'csv' && /\.(?:xlsx?|ods)$/i.test(name))
    throw new Refusal('importing.notWorkbook');
  if (format.startsWith('xls') && /\.csv$/i.test(name))
    throw new Refusal('importing.notCsv', { format });
  return format;
}

/** `{ name, kind, date1904, sheets }`, where a sheet is `{ name, isHidden, rows }`. */
export function openBook({ name, bytes }, encoding = ENCODINGS[0]) {
  checkImportSize(bytes.length);
  if (bytes.length === 0) throw new Refusal('importing.empty');

  const format = formatOf(name, bytes);
  const openAsText = { csv: openText, html: openWebPage }[format];
  const book = openAsText ? openAsText(bytes, encoding) : openWorkbook(bytes, format);
  if (book.sheets.every(({ rows }) => rows.length === 0)) throw new Refusal('importing.empty');
  return { ...book, name };
}

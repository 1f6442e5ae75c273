// Reads a CSV or other separated text file into one sheet.
import Papa from 'papaparse';
import { Refusal } from '@/core/refusal';
import { Doubt } from '../doubts';
import { createGrid } from './grid';
import { findSeparator } from './separator';

export const ENCODINGS = ['utf-8', 'windows-1254', 'windows-1252'];

// Parsed in pieces, so that a file of far too many rows is refused before they are all in memory.
const CHUNK_CHARACTERS = 512 * 1024;

export function decode(bytes, encoding) {
  // Required on first use, to keep its code pages out of start-up.
  const { legacyHookDecode } = require('@exodus/bytes/encoding-lite.js');
  const text = legacyHookDecode(bytes, encoding);
  if (text.includes('\0')) throw new Refusal('importing.notText');
  if (text.includes('\ufffd')) throw new Doubt('encoding', {}, ENCODINGS.slice(1));
  return text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}

function splitRows(text, delimiter) {
  const grid = createGrid();
  let count = 0;
  let piecesInRow = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    chunkSize: CHUNK_CHARACTERS,
    chunk({ data, errors }) {
      // A fault in the row that the piece cuts through is judged again with the next piece.
      const fault = errors.find(({ row }) => row < data.length);
      if (fault) throw new Refusal('importing.openQuote', { row: count + fault.row + 1 });
      piecesInRow = data.length === 0 ? piecesInRow + 1 : 0;
      if (piecesInRow > 1) throw new Refusal('importing.rowTooLong', { row: count + 1 });
      for (let at = 0; at < data.length; at += 1) grid.add((count += 1), data[at]);
      // Papa holds on to every piece until the last, empty rows and all.
      data.length = 0;
    },
    complete() {},
  });
  return grid.rows;
}

export function openText(bytes, encoding) {
  const { separator, body } = findSeparator(decode(bytes, encoding));
  const rows = splitRows(body, separator);
  if (rows.length > 0 && rows.every(({ cells }) => cells.length === 1)) {
    throw new Refusal('importing.oneColumn');
  }
  return { kind: 'text', date1904: false, sheets: [{ name: '', isHidden: false, rows }] };
}

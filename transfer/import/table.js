// A table is a file's non-empty rows, each `{ number, cells }` with the number a spreadsheet shows.
import { MAX_IMPORT_ROWS } from '@/core/limits';
import { Refusal } from '@/core/refusal';
import { cellText, isFilled } from './cells';
import { findLayout, MAX_COLUMNS, MAX_TITLE_ROWS } from './layout';

export function checkRowCount(count) {
  if (count > MAX_IMPORT_ROWS)
    throw new Refusal('importing.tooManyRows', { limit: MAX_IMPORT_ROWS });
}

/** Keeps a row unless it is empty, and refuses the file as soon as it must be over the limit. */
export function addRow(rows, number, cells) {
  if (!cells.some(isFilled)) return;
  rows.push({ number, cells });
  checkRowCount(rows.length - MAX_TITLE_ROWS - 1);
}

/** `source` says where the rows came from: its kind, and its sheet. */
export function tableOf(rows, source) {
  const defaults = { sheetNames: [], sheet: null, date1904: false };
  return { ...defaults, ...source, rows, ...findLayout(rows) };
}

export const headerCells = ({ rows, top }, { hasHeader }) => (hasHeader && rows[top]?.cells) || [];

export const dataRows = ({ rows, top }, { hasHeader }) => rows.slice(hasHeader ? top + 1 : top);

/** Every column up to the last one that holds anything, with its header and first value. */
export function columnsOf(table, mapping) {
  const headers = headerCells(table, mapping).slice(0, MAX_COLUMNS);
  const samples = [];
  for (const { cells } of dataRows(table, mapping)) {
    const width = Math.min(cells.length, MAX_COLUMNS);
    for (let index = 0; index < width; index += 1) {
      if (samples[index] === undefined && isFilled(cells[index])) samples[index] = cells[index];
    }
  }
  const length = Math.max(samples.length, headers.findLastIndex(isFilled) + 1);
  return Array.from({ length }, (_, index) => ({
    index,
    header: cellText(headers[index]),
    sample: cellText(samples[index]),
  }));
}

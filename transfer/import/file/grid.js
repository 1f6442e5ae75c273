// Collects a file's non-empty rows, each `{ number, cells }` with the number a spreadsheet shows,
// and refuses the file as soon as it must be past a limit.
import {
  MAX_CELL_LENGTH,
  MAX_IMPORT_BILLS,
  MAX_IMPORT_CELLS,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
} from '@/core/limits';
import { Refusal } from '@/core/refusal';
import { isFilled } from '../cells';

export const MAX_TITLE_ROWS = 50;
const MAX_HEADER_ROWS = 3;

function refusePast(limit, count, code) {
  if (count > limit) throw new Refusal(code, { limit });
}

export const checkRowCount = (count) => refusePast(MAX_IMPORT_ROWS, count, 'importing.tooManyRows');
export const checkSheetLength = (count) => checkRowCount(count - MAX_TITLE_ROWS - MAX_HEADER_ROWS);
export const checkBillCount = (count) =>
  refusePast(MAX_IMPORT_BILLS, count, 'importing.tooManyBills');
export const checkCellCount = (count) =>
  refusePast(MAX_IMPORT_CELLS, count, 'importing.tooManyCells');
export const checkColumnCount = (count) =>
  refusePast(MAX_IMPORT_COLUMNS, count, 'importing.tooManyColumns');

export function createGrid() {
  const rows = [];
  let cellCount = 0;

  function add(number, cells) {
    if (cells.length > MAX_IMPORT_COLUMNS) {
      cells.length = cells.findLastIndex(isFilled) + 1;
      checkColumnCount(cells.length);
    }
    let isEmpty = true;
    for (let at = 0; at < cells.length; at += 1) {
      const cell = cells[at];
      if (!cell && cell !== 0) continue;
      if (cell.length > MAX_CELL_LENGTH) {
        throw new Refusal('importing.cellTooLong', { row: number, limit: MAX_CELL_LENGTH });
      }
      if (isEmpty) isEmpty = !isFilled(cell);
    }
    if (isEmpty) return;
    cellCount += cells.length;
    rows.push({ number, cells });
    if (cellCount > MAX_IMPORT_CELLS) checkCellCount(cellCount);
    if (rows.length > MAX_IMPORT_ROWS) checkSheetLength(rows.length);
  }

  return { rows, add };
}

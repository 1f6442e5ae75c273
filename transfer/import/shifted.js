// An unquoted separator inside a value shifts the cells after it: 12,50 would be read as 12.
import { cellText, isFilled, usualWidth } from './cells';
import { RowFault } from './fields';
import { headerCells } from './table';

const isSplitAt = (cells, column) =>
  /^\D*\d+$/.test(cellText(cells[column])) && /^\d/.test(cells[column + 1] ?? '');

/** Returns a function that gives the fault of a text row with too many cells, or null. */
export function shiftFinder(table, mapping, rows, amounts) {
  if (table.kind !== 'text') return () => null;
  const width = headerCells(table, mapping).length || usualWidth(rows);
  return (cells) => {
    if (cells.length <= width) return null;
    // Spare separators at the end of a row are harmless, unless an amount looks cut in two.
    const split = amounts.find(({ column }) => isSplitAt(cells, column));
    const surplus = cells.slice(width).find(isFilled) ?? (split && cells[split.column + 1]);
    return surplus === undefined ? null : new RowFault('extraCell', surplus);
  };
}

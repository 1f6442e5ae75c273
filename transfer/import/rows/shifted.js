// An unquoted separator inside a value shifts the cells after it: 12,50 would be read as 12.
import { cellText, isFilled } from '../cells';
import { RowFault } from './fields';

const isSplitAt = (cells, column) =>
  /^\D*\d+$/.test(cellText(cells[column])) && /^\d/.test(cells[column + 1] ?? '');

/** The fault of a text row with more cells than its header, or null. */
export function shiftIn({ cells, context }, sources) {
  // Spare separators at the end of a row are harmless, unless an amount looks cut in two.
  const split = sources.find(({ column }) => isSplitAt(cells, column));
  const surplus = cells.slice(context.width).find(isFilled) ?? (split && cells[split.column + 1]);
  return surplus === undefined ? null : new RowFault('extraCell', surplus);
}

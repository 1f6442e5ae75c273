// Puts blocks one under another, matching their columns by header.
import { currencyIn } from '../amounts';
import { isFilled, usualWidth } from '../cells';
import { checkCellCount, checkColumnCount } from '../file/grid';
import { meaningsOf, onlySays, wordsOf } from '../words';

// One year's sheet may say "Cost" where the next says "Amount".
function keyOf(header) {
  const says = meaningsOf(header);
  const isPlain = wordsOf(header).length === 1 && onlySays(header, 'amount');
  const name = says.category ? 'category' : isPlain ? 'amount' : wordsOf(header).join(' ');
  return `${name} ${currencyIn(header)}`;
}

function keysOf({ headers, timeColumn }) {
  const seen = new Map();
  return headers.map((header, at) => {
    const name = at === timeColumn ? '' : keyOf(header);
    seen.set(name, (seen.get(name) ?? 0) + 1);
    return `${name}/${seen.get(name)}`;
  });
}

// A block that has been reshaped has no header rows, and no row of it can be too long.
const writtenWidth = ({ headerRows, rows }) =>
  headerRows
    ? Math.max(0, ...headerRows.map(({ cells }) => cells.length)) || usualWidth(rows)
    : Infinity;

/**
 * Each row gets its block's `context`: what its title says, its `sheet` and that sheet's `startRow`, its proper `width`, and
 * each column's place in the sheet, which is a row's number where the months run across.
 */
export function stack(blocks) {
  const [headers, keys, rows] = [[], [], []];
  const columnsOf = blocks.map((block) =>
    keysOf(block).map((key, at) => {
      if (keys.includes(key)) return keys.indexOf(key);
      checkColumnCount(keys.length);
      headers.push(block.headers[at]);
      return keys.push(key) - 1;
    }),
  );

  let [cellCount, width] = [0, headers.findLastIndex(isFilled) + 1];
  const contexts = blocks.map((block, index) => {
    const columns = columnsOf[index];
    const isInPlace = columns.every((column, at) => column === at);
    function move(values) {
      const moved = [];
      values.forEach((value, at) => {
        if (isFilled(value)) moved[columns[at] ?? headers.length + at] = value;
      });
      checkCellCount((cellCount += moved.length));
      return moved;
    }
    const { title, sheet, startRow, isAcross, places } = block;
    const context = { ...title, sheet, startRow, isAcross, places: move(places) };
    context.width = isInPlace ? writtenWidth(block) : headers.length;
    for (let at = 0; at < block.rows.length; at += 1) {
      const row = block.rows[at];
      const cells = isInPlace ? row.cells : move(row.cells);
      // A row may run past its header, and a column of figures there must not go unseen.
      if (cells.length > width) width = Math.max(width, cells.findLastIndex(isFilled) + 1);
      rows.push({ number: row.number, cells, context });
    }
    return context;
  });
  return { headers: Array.from({ length: width }, (_, at) => headers[at] ?? ''), rows, contexts };
}

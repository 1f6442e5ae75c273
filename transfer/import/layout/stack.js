// Puts blocks one under another, matching their columns by header.
import { currencyIn } from '../amounts';
import { isFilled, usualWidth } from '../cells';
import { checkCellCount, checkColumnCount } from '../file/grid';
import { isGeneric } from '../names';
import { meaningsOf, wordsOf } from '../words';

// One year's sheet may say "Cost" where the next says "Amount".
function keyOf(header) {
  const says = meaningsOf(header);
  const isPlainAmount =
    (says.amount || says.cost) && isGeneric(header) && !says.total && !says.deadline;
  const name = says.category ? 'category' : isPlainAmount ? 'amount' : wordsOf(header).join(' ');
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

/** Each row gets its block's `context`: its `sheet`, what its title says, and its proper `width`. */
export function stack(blocks) {
  const [headers, keys, rows] = [[], [], []];
  const places = blocks.map((block) =>
    keysOf(block).map((key, at) => {
      if (keys.includes(key)) return keys.indexOf(key);
      checkColumnCount(keys.length);
      headers.push(block.headers[at]);
      return keys.push(key) - 1;
    }),
  );

  let cellCount = 0;
  blocks.forEach((block, index) => {
    const isInPlace = places[index].every((place, at) => place === at);
    const width = isInPlace ? writtenWidth(block) : headers.length;
    const { years, month } = block.title;
    const context = { sheet: block.sheet, years, isOneMonth: Boolean(month), width };
    const move = (values) => {
      const moved = [];
      values.forEach((value, at) => {
        if (isFilled(value)) moved[places[index][at] ?? headers.length + at] = value;
      });
      checkCellCount((cellCount += moved.length));
      return moved;
    };
    for (let at = 0; at < block.rows.length; at += 1) {
      const { number, cells, numbers } = block.rows[at];
      if (isInPlace) rows.push({ number, cells, numbers, context });
      else rows.push({ number, cells: move(cells), numbers: numbers && move(numbers), context });
    }
  });
  return { headers, rows };
}

// xlsx gives a row room for every column up to its last, and a small file can ask for billions of
// cells. So that room is counted before a file is parsed.
import { sum } from '@/core/exact';
import { checkCellCount, checkColumnCount, checkSheetLength } from './grid';

const CELL_WITH_VALUE = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>/]*>/g;
// Past column Z or row 59,999. A sheet with none is small enough to parse first.
const FAR_CELL = /r=["'][A-Z](?:[A-Z]|\d{6}|[6-9]\d{4})/;
const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

export function roomInSheet(xml) {
  if (!FAR_CELL.test(xml)) return 0;
  const widths = new Map();
  for (const [, letters, row] of xml.matchAll(CELL_WITH_VALUE)) {
    widths.set(row, Math.max(widths.get(row) ?? 0, columnNumber(letters)));
    checkColumnCount(widths.get(row));
    checkSheetLength(widths.size);
  }
  return sum([...widths.values()]);
}

const countIn = (tag, name) => Number(new RegExp(`${name}=["']?(\\d+)`, 'i').exec(tag)?.[1] ?? 1);

/** Each `[tag, isRow, isEmpty]` of `tags` is a row, or a cell that `spans` some columns. */
function checkRows(tags, { spans, repeats }) {
  let [room, rowCount, rows, column, width] = [0, 0, 1, 0, 0];
  for (const [tag, isRow, isEmpty] of tags) {
    if (isRow) [rows, column, width] = [tag.includes(repeats) ? countIn(tag, repeats) : 1, 0, 0];
    else column += /span|repeated/i.test(tag) ? countIn(tag, spans) : 1;
    if (isRow || isEmpty) continue;
    checkColumnCount(column);
    checkSheetLength((rowCount += width === 0 ? rows : 0));
    checkCellCount((room += rows * (column - width)));
    width = column;
  }
}

export const checkOpenDocument = (xml) =>
  checkRows(xml.matchAll(/<(?:\w+:)?(?:covered-)?table-(?:(row)|cell)(?=[\s/>])[^<>]*?(\/)?>/g), {
    spans: 'number-columns-repeated',
    repeats: 'number-rows-repeated',
  });

export const checkWebPage = (html) =>
  checkRows(html.matchAll(/<t(?:(r)|[dh])(?=[\s>])[^<>]*>/gi), { spans: 'colspan' });

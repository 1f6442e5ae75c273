// Chooses what separates the cells of a text file.
import Papa from 'papaparse';
import { usualWidth } from '../cells';
import { looksLikeBill } from '../layout/kinds';
import { MAX_TITLE_ROWS } from './grid';

const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE = { characters: 64_000, rows: 2 * MAX_TITLE_ROWS };
const DECLARATION = /^"?sep=([^"\n])"?[\t;, ]*\n/i;

// Rows that split into a bill count first, so that commas in a title or in amounts cannot win.
function evenness(sample, delimiter) {
  const rows = Papa.parse(sample, { delimiter, newline: '\n', preview: SAMPLE.rows })
    .data.filter((cells) => cells.length > 1)
    .map((cells) => ({ cells }));
  const width = usualWidth(rows);
  const even = rows.filter(({ cells }) => cells.length === width);
  return rows.filter(looksLikeBill).length * (SAMPLE.rows + 1) + even.length;
}

/** The separator, and the text without its `sep=` line, which a spreadsheet does not show. */
export function findSeparator(text) {
  const declared = DECLARATION.exec(text);
  if (declared) return { separator: declared[1], body: text.slice(declared[0].length) };

  const sample = text
    .trimStart()
    .slice(0, SAMPLE.characters)
    .replace(/\n{2,}/g, '\n');
  // A quote opens a cell only straight after the separator, so in `a, "b"` the space is part of it.
  const candidates = SEPARATORS.flatMap((mark) =>
    sample.includes(`${mark} "`) ? [`${mark} `, mark] : mark,
  );
  const scores = candidates.map((separator) => evenness(sample, separator));
  return { separator: candidates[scores.indexOf(Math.max(...scores))], body: text };
}

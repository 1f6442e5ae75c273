/** Rows of text as aligned columns: the first `textColumns` to the left, figures to the right. */
export function alignColumns(rows, textColumns = 1) {
  const widths = rows[0].map((_, at) => Math.max(...rows.map((row) => row[at].length)));
  const pad = (cell, at) =>
    at < textColumns ? cell.padEnd(widths[at]) : cell.padStart(widths[at]);
  return rows.map((row) => row.map(pad).join('  ').trimEnd()).join('\n');
}

// What each column's header says, and what its values look like.
import { cellText, firstValues, isFilled, mostly } from '../cells';
import { meaningsOf } from '../words';

const SAMPLED_ROWS = 60;

/** `says` has the meanings of the header, and `holds(test)` is true if most values pass. */
export const describeColumns = ({ headers, rows }) =>
  headers.map((header, index) => {
    const values = firstValues(rows, index);
    const says = meaningsOf(header);
    return {
      index,
      header,
      values,
      sample: cellText(values[0]),
      says,
      isMostlyFilled: mostly(rows.slice(0, SAMPLED_ROWS), ({ cells }) => isFilled(cells[index])),
      isUnnamed: Object.keys(says).length === 0,
      holds: (test) => mostly(values, test),
    };
  });

/** The first column that passes the first test that any column passes. */
export function pick(columns, ...tests) {
  for (const test of tests) {
    const column = columns.find(test);
    if (column) return column;
  }
  return undefined;
}

// Some cells read two ways, as 04/09/2026 and 3.250 do. The rest of their column decides.
import { Refusal } from '@/core/refusal';
import { excerpt, remembering } from './cells';

function provenSide(rows, column, readingsOf, question) {
  const proven = [false, false];
  let doubtful;
  for (const row of rows) {
    const readings = readingsOf(row.cells[column]);
    if (readings[0] === readings[1]) continue;
    if (readings[1] === null) proven[0] = true;
    else if (readings[0] === null) proven[1] = true;
    else doubtful ??= row;
  }
  if (doubtful && proven[0] === proven[1]) {
    throw new Refusal(question, { row: doubtful.number, value: excerpt(doubtful.cells[column]) });
  }
  return proven[0] ? 0 : 1;
}

/**
 * Returns the function that reads one cell of the column. `read` gives a cell's value for each of
 * the two `choices`. With none `chosen`, `question` is thrown if the column proves neither or both.
 */
export function columnReader(rows, column, { read, choices, chosen, question }) {
  const readingsOf = remembering(read);
  if (choices.includes(chosen)) {
    const side = choices.indexOf(chosen);
    return (cell) => readingsOf(cell)[side];
  }
  const side = provenSide(rows, column, readingsOf, question);
  return (cell) => {
    const readings = readingsOf(cell);
    return readings[side] ?? readings[1 - side];
  };
}

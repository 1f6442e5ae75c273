// Ids sort in the order they were made, which orders a month's bills and keeps inserts cheap.
const SEQUENCE_DIGITS = 5;
const base36 = (number, digits) => number.toString(36).padStart(digits, '0');

const launch = base36(Math.floor(Math.random() * 36 ** 4), 4);
let sequence = 0;

export function newId() {
  sequence = (sequence + 1) % 36 ** SEQUENCE_DIGITS;
  return base36(Date.now(), 9) + base36(sequence, SEQUENCE_DIGITS) + launch;
}

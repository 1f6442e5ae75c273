// The quantity that each bill was for.
import { MAX_UNIT_LENGTH, MAX_USAGE_MILLI } from '@/core/limits';
import { nameFault, tidyName } from '@/core/names';
import { amountReadings, likelierOf, quantityIn } from '../amounts';
import { isMeter, unitOf } from '../columns/usage';
import { oncePerValue } from '../cells';
import { meaningsOf } from '../words';
import { textOf } from './fields';

const MILLI_DIGITS = 3;

// What a meter shows is no usage, but its rise since the reading before is.
function risesOf(readings, periods) {
  const inOrder = [...readings.keys()].filter((at) => readings[at] !== null && periods[at]);
  if (periods[inOrder[0]] > periods[inOrder.at(-1)]) inOrder.reverse();
  const rises = readings.map(() => null);
  inOrder.slice(1).forEach((at, before) => (rises[at] = readings[at] - readings[inOrder[before]]));
  return rises;
}

/** Returns the function that gives a row's `{ usageMilli, usageUnit }`, or null. */
export function usageReader(table, rows, columns, { periods, unitColumn, amountSide }) {
  const read = columns.map((column) => {
    const cells = rows.map((row) => row.cells[column.index]);
    const readings = cells.map((cell) =>
      amountReadings(quantityIn(cell)?.figure ?? cell, MILLI_DIGITS),
    );
    const side = column.side ?? amountSide;
    const millis = readings.map((reading) => reading && likelierOf(reading, side));
    return {
      millis: isMeter(column) && !table.isOwnExport ? risesOf(millis, periods) : millis,
      unit: unitOf(column).unit,
    };
  });
  const unitIn = oncePerValue((cell) => {
    const written = tidyName(textOf(table, cell));
    const known = !table.isOwnExport && meaningsOf(written).unit;
    return known || (nameFault(written, MAX_UNIT_LENGTH) ? null : written);
  });
  return (at) => {
    const { millis, unit } = read.find((each) => each.millis[at] !== null) ?? {};
    if (!(millis?.[at] >= 0 && millis[at] <= MAX_USAGE_MILLI)) return null;
    return {
      usageMilli: millis[at],
      usageUnit: unitIn(rows[at].cells[unitColumn]) || unit || null,
    };
  };
}

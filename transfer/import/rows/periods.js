// The month of every row, or null. A column is read as a whole, since its cells explain each other.
import { cellText, isChosen, isFilled, remembering } from '../cells';
import {
  fullYear,
  looseMonth,
  monthNumber,
  monthOfDay,
  periodOfDay,
  rangeIn,
  yearNumber,
  yearOfDay,
} from '../dates';
import { readDays } from './order';
import { periodsOfRanges } from './ranges';
import { placeMonths } from './years';

const SAMPLED_ROWS = 30;
// A stray "March" among full dates is a slip, not a layout.
const LEAST_YEARLESS_SHARE = 1 / 3;

function withYears(periods, entries, job) {
  placeMonths(entries, job).forEach((period, index) => (periods[entries[index].at] = period));
  return { periods };
}

function fromYearAndMonth(rows, mapping, job) {
  const readMonth = remembering((cell) => looseMonth(cell) ?? { month: monthNumber(cell) });
  const readYear = remembering((cell) =>
    /^\d\d$/.test(cellText(cell)) ? fullYear(cellText(cell)) : yearNumber(cell),
  );
  const entries = [];
  let pending;
  rows.forEach((row, at) => {
    const [cell, yearCell] = [row.cells[mapping.month], row.cells[mapping.year]];
    const { month, shortYear } = readMonth(cell);
    // A year that cannot be read spoils the rows that rely on it too.
    if (isFilled(yearCell)) pending = readYear(yearCell) ?? (month ? null : pending);
    if (!month || pending === null) return;
    entries.push({
      at,
      row,
      cell,
      month,
      shortYear,
      year: pending,
      bill: row.cells[mapping.category],
    });
    pending = undefined;
  });
  return withYears(
    rows.map(() => null),
    entries,
    job,
  );
}

function fromDates(rows, mapping, job) {
  const cells = rows.map((row) => row.cells[mapping.date]);
  const days = readDays(cells, { ...job, rowOf: (cell) => rows[cells.indexOf(cell)] });
  const periodOf = remembering(periodOfDay);
  const periods = cells.map((cell) => periodOf(days.get(cell)));

  const readMonth = remembering(looseMonth);
  const yearless = cells.filter((cell, at) => periods[at] === null && readMonth(cell));
  const daysOfMonth = cells.map((cell) => days.get(cell) % 100 || null);
  if (yearless.length < LEAST_YEARLESS_SHARE * rows.length) return { periods, days: daysOfMonth };
  const entries = rows.flatMap((row, at) => {
    const [cell, day] = [cells[at], days.get(cells[at])];
    const written = day ? { month: monthOfDay(day), year: yearOfDay(day) } : readMonth(cell);
    return written ? { at, row, cell, ...written, bill: row.cells[mapping.category] } : [];
  });
  return { days: daysOfMonth, ...withYears(periods, entries, job) };
}

function fromRanges(rows, mapping, job) {
  const written = rows.map(({ cells }) => {
    const [start, end] = [cells[mapping.date], cells[mapping.end]];
    return isChosen(mapping.end) ? [start, end] : (rangeIn(start) ?? [start, start]);
  });
  const rowOf = (cell) => rows[written.findIndex((range) => range.includes(cell))];
  const days = readDays(written.flat(), {
    ...job,
    rowOf,
    starts: new Set(written.map(([start]) => start)),
  });
  const periods = periodsOfRanges(
    written.map((range) => range.map((cell) => days.get(cell))),
    rows.map(({ cells }) => cells[mapping.category]),
  );
  return { periods };
}

/** `{ periods, days }`. A plain month or a billing period has no day. */
export function readPeriods({ date1904 }, rows, mapping, currentPeriod) {
  const job = { order: mapping.order, firstYear: mapping.firstYear, date1904, currentPeriod };
  if (!isChosen(mapping.date)) return fromYearAndMonth(rows, mapping, job);
  const hasRanges =
    isChosen(mapping.end) ||
    rows.slice(0, SAMPLED_ROWS).some(({ cells }) => rangeIn(cells[mapping.date]));
  return (hasRanges ? fromRanges : fromDates)(rows, mapping, job);
}

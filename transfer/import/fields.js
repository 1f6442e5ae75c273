// Reads each field of a bill from a row's cells. A field that cannot be read gives a RowFault.
import { noteFault, periodFault, tidyNote } from '@/core/bills';
import { MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { amountFault } from '@/core/money';
import { LANGUAGES } from '@/core/languages';
import { nameFault } from '@/core/names';
import { toPeriod } from '@/core/periods';
import { textFor } from '@/text';
import { columnHeaders } from '../export/columns';
import { unguardText } from '../textGuard';
import { amountReadings, DECIMAL_MARKS } from './amounts';
import { cellText, excerpt, isFilled, remembering } from './cells';
import { columnReader } from './column';
import { DATE_ORDERS, dateReadings, monthNumber, yearNumber } from './dates';
import { headerCells } from './table';
import { isTotalLabel } from './words';

/** Returned and not thrown, since a wrong mapping makes one for each of 50,000 rows. */
export class RowFault {
  constructor(key, cell) {
    this.code = `importing.row.${key}`;
    this.details = { value: excerpt(cell) };
  }
}

const textOf = ({ kind }, cell) =>
  (kind === 'text' ? unguardText(cell ?? '') : cellText(cell)).trim();

function dateReader(table, rows, column, order) {
  const read = columnReader(rows, column, {
    read: (cell) => dateReadings(cell, table.date1904),
    choices: DATE_ORDERS,
    chosen: order,
    question: 'importing.askOrder',
  });
  return (cells) => read(cells[column]);
}

function yearAndMonthReader(yearColumn, monthColumn) {
  const [readYear, readMonth] = [yearNumber, monthNumber].map(remembering);
  return (cells) => {
    const [year, month] = [readYear(cells[yearColumn]), readMonth(cells[monthColumn])];
    return year && month && toPeriod(year, month);
  };
}

/** `columns` is the date column, or the year and the month column. */
export function periodReader(table, rows, { columns, order, currentPeriod }) {
  const read =
    columns.length === 1
      ? dateReader(table, rows, columns[0], order)
      : yearAndMonthReader(...columns);
  const faultOf = remembering((period) => periodFault(period, currentPeriod));
  const isTotal = remembering(isTotalLabel);
  return (cells) => {
    const period = read(cells);
    const fault = faultOf(period);
    if (!fault) return period;
    const total = period ? undefined : cells.slice(0, Math.max(...columns) + 2).find(isTotal);
    if (total) return new RowFault('total', total);
    const written = columns.map((column) => cellText(cells[column])).join(' ');
    if (!isFilled(written)) return new RowFault('date.empty');
    const lacksYear = !isFilled(cells[columns[0]]);
    return new RowFault(lacksYear ? 'date.noYear' : `date.${fault}`, written);
  };
}

export function amountReader(rows, column, decimal) {
  const read = columnReader(rows, column, {
    read: amountReadings,
    choices: DECIMAL_MARKS,
    chosen: decimal,
    question: 'importing.askDecimal',
  });
  return (cell) => {
    const minor = read(cell);
    if (minor === null)
      return new RowFault(isFilled(cell) ? 'amount.invalid' : 'amount.empty', cell);
    const fault = amountFault(minor);
    return fault ? new RowFault(`amount.${fault}`, cell) : minor;
  };
}

function isOwnExport(table) {
  const header = headerCells(table, table).join();
  return LANGUAGES.some((language) => columnHeaders(textFor(language)).join() === header);
}

export function categoryReader(table) {
  // An export has no summary rows, so there "Total" is a category that the user made.
  const mayHaveTotals = !isOwnExport(table);
  return remembering((cell) => {
    const name = textOf(table, cell);
    if (mayHaveTotals && isTotalLabel(name)) return new RowFault('total', name);
    const fault = nameFault(name, MAX_CATEGORY_NAME_LENGTH);
    return fault ? new RowFault(`category.${fault}`, name) : name;
  });
}

export function readNote(table, cell) {
  if (cell === undefined || cell === '') return null;
  const note = tidyNote(textOf(table, cell));
  return noteFault(note) ? new RowFault('note.tooLong', note) : note;
}

// Turns a plain table's rows into bills by a mapping, and accounts for everything else.
import { amountFault } from '@/core/money';
import { Refusal } from '@/core/refusal';
import { FORMULA_ZERO, isChosen, isFilled, isNoBill, remembering } from '../cells';
import { unnamedLabel } from '../filing';
import { checkMapping } from '../mapping/check';
import { unusedFigures } from '../mapping/unused';
import { categoryReader, isOwnExport, isYes, periodChecker, readNote, RowFault } from './fields';
import { readMoney } from './money';
import { readPeriods } from './periods';
import { shiftIn } from './shifted';
import { leftOutRow, siftRows } from './sift';
import { checkTotal } from './totals';

// A template shows 0 in the months to come. Saved as text, nothing marks it as a formula's.
function unbilledZeroTest({ periods, money, sources }, hasCategory, currentPeriod) {
  if (hasCategory) return (period) => period > currentPeriod;
  const billed = periods.filter(
    (period, at) => period && sources.some((_, source) => money.minorAt(source, at)),
  );
  const latest = billed.reduce((a, b) => (a > b ? a : b), '');
  return (period) => period >= currentPeriod || (latest !== '' && period > latest);
}

function isStatement({ columns }, mapping, money) {
  const { payee, description } = columns[mapping.category]?.says ?? {};
  const hasMarks = isChosen(mapping.direction) || isChosen(mapping.moneyIn);
  return (
    isChosen(mapping.category) &&
    Boolean(payee || description || hasMarks || money.isMostlyNegative)
  );
}

function readRows(table, mapping, columns, currentPeriod) {
  const { rows, periods, days, money, sources } = columns;
  const hasCategory = isChosen(mapping.category);
  const readCategory = categoryReader(table, isStatement(table, mapping, money));
  const checkPeriod = periodChecker(mapping, currentPeriod);
  const isUnbilledZero = unbilledZeroTest(columns, hasCategory, currentPeriod);
  const [isUnbilled, isOneOff] = [isNoBill, isYes].map(remembering);
  const [hasNote, hasOneOff] = [mapping.note, mapping.oneOff].map(isChosen);
  const [isText, hasCurrencies] = [table.kind === 'text', money.currencies.length > 1];
  const [bills, errors, leftOut] = [[], [], []];

  /** Why a cell is no bill and no error, or null. */
  function reasonToLeave(cell, minor, source, at) {
    if (minor === 0 && (cell === FORMULA_ZERO || isUnbilledZero(periods[at]))) return 'notBilled';
    if (minor < 0 && money.payments === 'negative') return 'income';
    return hasCurrencies && money.foreignCurrency(source, at) ? 'currency' : null;
  }

  function amountFaultIn(cell, minor) {
    const fault = minor === null ? (isFilled(cell) ? 'invalid' : 'empty') : amountFault(minor);
    return fault && new RowFault(`amount.${fault}`, cell);
  }

  for (let at = 0; at < rows.length; at += 1) {
    const row = rows[at];
    const { cells, context } = row;
    const period = checkPeriod(periods[at], cells);
    const named = hasCategory ? readCategory(cells[mapping.category]) : null;
    const note = hasNote ? readNote(table, cells[mapping.note]) : null;
    const rowFault =
      (isText && cells.length > context.width && shiftIn(row, sources)) ||
      (period instanceof RowFault && period) ||
      (named instanceof RowFault && named) ||
      (note instanceof RowFault && note);

    for (let source = 0; source < sources.length; source += 1) {
      const { column } = sources[source];
      const cell = cells[column];
      const minor = money.minorAt(source, at);
      if (minor === null && !hasCategory && isUnbilled(cell)) continue;
      const number = row.numbers?.[column] ?? row.number;
      const reason = reasonToLeave(cell, minor, source, at);
      if (reason) {
        leftOut.push(leftOutRow({ number, context }, reason, minor === 0 ? 0 : cell));
        continue;
      }
      const category = named ?? (sources[source].category || unnamedLabel(column));
      const fault = rowFault || amountFaultIn(cell, minor);
      const { sheet } = context;
      if (fault) {
        // A fault of the whole row is reported once, and holds for each of its bills.
        const isOfOneBill = (hasCategory || !rowFault) && !(category instanceof RowFault);
        const where = { row: rowFault ? row.number : number, sheet, period: periods[at] };
        errors.push({ ...where, ...fault, category: isOfOneBill ? category : null });
        if (rowFault) break;
      } else {
        const day = days?.[at] ?? null;
        const bill = { row: number, sheet, period, day, category, amountMinor: minor, note };
        if (hasOneOff && isOneOff(cells[mapping.oneOff])) bill.isOneOff = true;
        bills.push(bill);
      }
    }
  }
  return { bills, errors, leftOut };
}

// One row of a sheet can come by for each month or year, and one column for each sheet.
function listedOnce(entries) {
  const keyOf = ({ kind, row, sheet, name, number, reason }) =>
    kind === 'row' ? `${row} ${sheet} ${reason}` : `${kind} ${name || number} ${reason}`;
  return [...new Map(entries.map((entry) => [keyOf(entry), entry])).values()];
}

/**
 * Returns `bills`, `errors`, and what is `leftOut` with its reason, beside what was found of the
 * file as a whole. A bill's `category` is its label as written: `fileBills` finds its place.
 */
export function readBills(table, mapping, currentPeriod) {
  if (table.rows.length === 0) throw new Refusal('importing.noRows');
  const sources = checkMapping(mapping);
  const sifted = siftRows(table, mapping, sources);
  const { rows } = sifted;
  const money = readMoney(table, rows, sources, mapping);
  const { periods, days } = readPeriods(table, rows, mapping, currentPeriod);
  const read = readRows(table, mapping, { rows, periods, days, money, sources }, currentPeriod);

  const unused = unusedFigures(table, mapping);
  return {
    bills: read.bills,
    errors: read.errors,
    leftOut: listedOnce(table.leftOut.concat(unused, sifted.leftOut, read.leftOut)),
    total: checkTotal({ ...sifted, periods }, sources, unused),
    payments: money.payments,
    currency: money.currency,
    currencies: money.currencies,
    hasCategoryColumn: isChosen(mapping.category),
    isStatement: isStatement(table, mapping, money),
    isOwnExport: isOwnExport(table),
  };
}

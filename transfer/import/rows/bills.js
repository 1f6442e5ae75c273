// Turns a plain table's rows into bills by its columns' jobs, and accounts for every other row.
import { periodFault } from '@/core/bills';
import { MAX_AMOUNT_MINOR } from '@/core/limits';
import { amountFault } from '@/core/money';
import { FORMULA_ZERO, isFilled, isNoBill, oncePerValue } from '../cells';
import { isStatement } from '../statement';
import { categoryReader, dateFault, marksIn, readNote, RowFault, shiftFault } from './fields';
import { readMoney, rowNumber } from './money';
import { readPeriods } from './periods';
import { repeatingTables } from './repeats';
import { leftOutRow, siftRows } from './sift';
import { usageReader } from './usage';

// A template shows 0 in the months to come. Saved as text, nothing marks it as a formula's.
function unbilledZeroTest({ periods, money }, hasCategory, currentPeriod) {
  if (hasCategory) return (period) => period > currentPeriod;
  const billed = periods.filter(
    (period, at) => period && money.minorsOf.some((minors) => minors[at]),
  );
  const latest = billed.reduce((a, b) => (a > b ? a : b), '');
  return (period) => period >= currentPeriod || (latest !== '' && period > latest);
}

function amountFaultIn(cell, minor) {
  const fault = minor === null ? (isFilled(cell) ? 'invalid' : 'empty') : amountFault(minor);
  return fault && new RowFault(`amount.${fault}`, cell);
}

function billsIn(table, sources, read, { at, currentPeriod, included = [] }) {
  const { rows, periods, days, money, repeating } = read;
  const [hasCategory, hasNote] = [at.category, at.note].map(Number.isInteger);
  const readCategory = categoryReader(table, read.isStatement && !read.isByCategory);
  const faults = new Map(
    [...new Set(periods)].map((each) => [each, periodFault(each, currentPeriod)]),
  );
  const isUnbilledZero = unbilledZeroTest(read, hasCategory, currentPeriod);
  const [isUnbilled, marksOf] = [isNoBill, marksIn].map(oncePerValue);
  const mayLeaveAny = money.isForeign || repeating.size > 0;
  const mayBeEmpty = !hasCategory || sources.length > 1;
  const usageReaders = sources.map(({ usage }, source) => {
    const setting = { periods, unitColumn: at.unit, amountSide: money.sides[source].side };
    return usage && usageReader(table, rows, usage, setting);
  });
  const typeAt = at.direction ?? table.columns.find(({ says }) => says.direction)?.index;
  const [bills, errors, leftOut] = [[], [], []];

  /** Why a cell is no bill and no error, or null. */
  function reasonToLeave(cell, minor, source, place) {
    if (repeating.has(rows[place].context)) return 'repeated';
    if (minor === 0 && (cell === FORMULA_ZERO || isUnbilledZero(periods[place])))
      return 'notBilled';
    if (minor < 0 && (money.payments === 'negative' || read.isStatement)) return 'positive';
    return money.isForeign?.(source, place) ? 'currency' : null;
  }

  for (let place = 0; place < rows.length; place += 1) {
    const row = rows[place];
    const { cells, context } = row;
    const period = periods[place];
    const named = hasCategory ? readCategory(cells[at.category]) : null;
    const note = hasNote && cells[at.note] ? readNote(table, cells[at.note]) : null;
    const badPeriod = faults.get(period);
    const rowFault =
      (cells.length > context.width && table.kind === 'text' && shiftFault(row, sources)) ||
      (badPeriod && dateFault(badPeriod, cells, at)) ||
      (named instanceof RowFault && named) ||
      (note instanceof RowFault && note);

    for (let source = 0; source < sources.length; source += 1) {
      const { index, labelIn } = sources[source];
      const cell = cells[index];
      const amountMinor = money.minorsOf[source][place];
      if (amountMinor === null && mayBeEmpty && isUnbilled(cell)) continue;
      const number = context.isAcross ? rowNumber(row, index) : row.number;
      const reason =
        (amountMinor <= 0 || mayLeaveAny) && reasonToLeave(cell, amountMinor, source, place);
      if (reason && !included.includes(reason)) {
        leftOut.push(leftOutRow(number, context, reason, amountMinor === 0 ? 0 : cell));
        continue;
      }
      const category = named ?? labelIn(context);
      const isInRange = amountMinor > 0 && amountMinor <= MAX_AMOUNT_MINOR;
      const fault = rowFault || (!isInRange && amountFaultIn(cell, amountMinor));
      const { sheet } = context;
      if (fault) {
        // A fault of the whole row is reported once, and holds for each of its bills.
        const isOfOneBill =
          (!rowFault || hasCategory || sources.length === 1) && !(category instanceof RowFault);
        const known = {
          period: badPeriod ? null : period,
          category: isOfOneBill ? category : null,
        };
        errors.push({
          row: rowFault ? row.number : number,
          sheet,
          ...known,
          amountMinor,
          ...fault,
        });
        if (rowFault) break;
        continue;
      }
      const day = days[place];
      const bill = {
        row: number,
        sheet,
        period,
        day,
        category,
        amountMinor,
        note,
        usageMilli: null,
        usageUnit: null,
      };
      if (usageReaders[source]) Object.assign(bill, usageReaders[source](place));
      if (at.oneOff !== undefined) Object.assign(bill, marksOf(cells[at.oneOff]));
      if (read.isStatement)
        bill.text =
          typeAt === undefined ? cells[at.category] : `${cells[at.category]} ${cells[typeAt]}`;
      bills.push(bill);
    }
  }
  return { bills, errors, leftOut };
}

/**
 * `sources` are the columns of bills, each with its `usage` and its `labelIn` a row's context.
 * A bill's `category` is its label as written: filing.js finds its place.
 */
export function readRows(table, jobs, sources, job) {
  const sifted = siftRows(table, job.at, sources, job.included);
  const money = readMoney(sifted.rows, sources, job);
  const read = { ...sifted, ...readPeriods(sifted.rows, job.at, job), money };
  read.isStatement = isStatement(table, jobs, money);
  // A category is the user's own word, and is kept as it is written.
  read.isByCategory = Boolean(table.columns[job.at.category]?.says.category);
  const mayRepeat =
    table.contexts.length > 1 && !read.isStatement && !job.included?.includes('repeated');
  read.repeating = mayRepeat ? repeatingTables(read, sources, job.at.category) : new Set();
  const { bills, errors, leftOut } = billsIn(table, sources, read, job);
  return { ...read, bills, errors, leftOut: sifted.leftOut.concat(leftOut) };
}

// What the amount columns say as a whole: which sign is a payment, and in which currency.
import { amountReadings, currencyIn, DECIMAL_MARKS } from '../amounts';
import { cellText, excerpt, isNoBill, oncePerValue } from '../cells';
import { checkBillCount } from '../file/grid';
import { decimalSides } from './decimals';

const MOST_CURRENCIES = 12;

/** The row that a spreadsheet shows a cell in. */
export const rowNumber = ({ number, context }, column) =>
  (context.isAcross && context.places[column]) || number;

function readColumns(rows, sources) {
  const isUnbilled = oncePerValue(isNoBill);
  let [count, balance, hasCurrency] = [0, 0, false];
  const columns = sources.map(({ index }) => {
    const readings = [];
    for (let at = 0; at < rows.length; at += 1) {
      const cell = rows[at].cells[index];
      const reading = amountReadings(cell);
      readings.push(reading);
      // Cells in error count too, since each becomes a line of the report.
      if (reading !== null || !isUnbilled(cell)) count += 1;
      if (reading === null) continue;
      const minor = reading.dot ?? reading.comma;
      if (minor !== 0) balance += minor > 0 ? 1 : -1;
      if (reading.currency) hasCurrency = true;
    }
    checkBillCount(count);
    return readings;
  });
  return { columns, isMostlyNegative: balance < 0, hasCurrency };
}

/** Returns the file's `currency` if it shows one, and of several, `isForeign(source, row)`. */
function judgeCurrency(rows, sources, { columns, hasCurrency }, { at: jobAt, ask }) {
  const inHeaders = sources.map(({ header }) => currencyIn(header));
  if (!hasCurrency && jobAt.currency === undefined && !inHeaders.some(Boolean)) return {};
  const named = oncePerValue((cell) => currencyIn(cellText(cell)) ?? excerpt(cell).toUpperCase());
  const currencyAt = (source, at) =>
    named(rows[at].cells[jobAt.currency]) || columns[source][at]?.currency || inHeaders[source];

  const counts = new Map();
  columns.forEach((readings, source) =>
    readings.forEach((reading, at) => {
      const currency = reading && currencyAt(source, at);
      if (currency) counts.set(currency, (counts.get(currency) ?? 0) + 1);
    }),
  );
  const all = [...counts.keys()]
    .sort((a, b) => counts.get(b) - counts.get(a))
    .slice(0, MOST_CURRENCIES);
  if (all.length < 2) return { currency: all[0] };
  const currency = ask('currency', all, { cell: all.join(', ') });
  return { currency, isForeign: (source, at) => (currencyAt(source, at) || currency) !== currency };
}

/** `minorsOf[source][row]` is an amount with payments positive, or null if it cannot be read. */
export function readMoney(rows, sources, job) {
  const read = readColumns(rows, sources);
  const { columns, isMostlyNegative } = read;
  const payments = job.payments ?? (isMostlyNegative ? 'negative' : 'positive');
  const sides = decimalSides(columns, job.decimal, (source, at) => {
    const { index } = sources[source];
    const place = { row: rowNumber(rows[at], index), cell: rows[at].cells[index] };
    return job.ask('decimal', DECIMAL_MARKS, place);
  });
  const minorsOf = sides.map(({ side, other }, source) =>
    columns[source].map((reading) => {
      const minor = reading && (reading[side] ?? reading[other] ?? null);
      return minor && payments === 'negative' ? -minor : minor;
    }),
  );
  return {
    ...judgeCurrency(rows, sources, read, job),
    payments,
    isMostlyNegative,
    sides,
    minorsOf,
  };
}

// What the amount columns say as a whole: which sign is a payment, and in which currency.
import { amountReadings, currencyIn } from '../amounts';
import { cellText, excerpt, isChosen, isNoBill, remembering } from '../cells';
import { checkBillCount } from '../file/grid';
import { question } from '../questions';
import { decimalReaders } from './decimals';

const MOST_CURRENCIES = 12;

function readColumns(rows, sources) {
  const isUnbilled = remembering(isNoBill);
  let count = 0;
  return sources.map(({ column }) => {
    const readings = rows.map(({ cells }) => amountReadings(cells[column]));
    // Cells in error count too, since each becomes a line of the report.
    for (let at = 0; at < rows.length; at += 1)
      if (readings[at] !== null || !isUnbilled(rows[at].cells[column])) count += 1;
    checkBillCount(count);
    return readings;
  });
}

function survey(columns) {
  let [negative, positive, hasCurrency] = [0, 0, false];
  for (const readings of columns) {
    for (let at = 0; at < readings.length; at += 1) {
      const reading = readings[at];
      if (reading === null) continue;
      const minor = reading.dot ?? reading.comma;
      if (minor < 0) negative += 1;
      else if (minor > 0) positive += 1;
      if (reading.currency) hasCurrency = true;
    }
  }
  return { isMostlyNegative: negative > positive, hasCurrency };
}

/** Returns the file's `currency` if it shows one, and `foreignCurrency(source, row)`. */
function judgeCurrency({ headers }, rows, { sources, columns, hasCurrency }, mapping) {
  const inHeaders = sources.map(({ column }) => currencyIn(headers[column]));
  if (!hasCurrency && !isChosen(mapping.currencyColumn) && !inHeaders.some(Boolean)) {
    return { currencies: [], currency: null, foreignCurrency: () => null };
  }
  const named = remembering((cell) => currencyIn(cellText(cell)) ?? excerpt(cell).toUpperCase());
  const currencyAt = (source, at) =>
    columns[source][at]?.currency ||
    named(rows[at].cells[mapping.currencyColumn]) ||
    inHeaders[source];

  const counts = new Map();
  columns.forEach((readings, source) =>
    readings.forEach((reading, at) => {
      const currency = reading && currencyAt(source, at);
      if (currency) counts.set(currency, (counts.get(currency) ?? 0) + 1);
    }),
  );
  const currencies = [...counts.keys()]
    .sort((a, b) => counts.get(b) - counts.get(a))
    .slice(0, MOST_CURRENCIES);
  if (currencies.length > 1 && !currencies.includes(mapping.currency)) {
    throw question('currency', currencies, { cell: currencies.join(', ') });
  }
  const currency = currencies.length > 1 ? mapping.currency : (currencies[0] ?? null);
  function foreignCurrency(source, at) {
    const own = currencyAt(source, at);
    return own && own !== currency ? own : null;
  }
  return { currencies, currency, foreignCurrency };
}

/** `minorAt(source, row)` gives an amount with payments positive, or null if it cannot be read. */
export function readMoney(table, rows, sources, mapping) {
  const columns = readColumns(rows, sources);
  const { isMostlyNegative, hasCurrency } = survey(columns);
  const payments = mapping.payments ?? (isMostlyNegative ? 'negative' : 'positive');
  const currencies = judgeCurrency(table, rows, { sources, columns, hasCurrency }, mapping);
  const readers = decimalReaders(columns, mapping.decimal, (source, at) => ({
    row: { number: rows[at].numbers?.[sources[source].column] ?? rows[at].number },
    cell: rows[at].cells[sources[source].column],
  }));

  function minorAt(source, at) {
    const reading = columns[source][at];
    const minor = reading && readers[source](reading);
    return minor && payments === 'negative' ? -minor : minor;
  }
  return { ...currencies, payments, isMostlyNegative, minorAt };
}

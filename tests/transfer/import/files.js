// Bill files made in memory, and the reader's whole path over one.
import { strToU8, unzipSync, zipSync } from 'fflate';
import { utils, write } from 'xlsx';
import { DEFAULT_CATEGORIES, displayName, nameKey } from '@/core/names';
import { allDoubts, fileBills, labelsOf, openBook, readTable, tableOf } from '@/transfer/import';

const CURRENT_PERIOD = '2027-01';
export const HEADER = ['Date', 'Category', 'Amount'];

export const csv = (...lines) => ({ name: 'bills.csv', bytes: strToU8(lines.join('\n')) });

/** Rows are parted by " / ", to keep a file on one line. */
export const text = (rows, name = 'bills.csv') => ({ ...csv(...rows.split(' / ')), name });

export const dateCell = (serial) => ({ t: 'n', v: serial, z: 'm/d/yy' });

/** `sheets` is `{ name: rows }`, and `merges` are ranges such as 'B1:C1' on every sheet. */
export function workbook(
  sheets,
  { bookType = 'xlsx', date1904 = false, hidden = [], merges = [] } = {},
) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    const sheet = { ...utils.aoa_to_sheet(rows), '!merges': merges.map(utils.decode_range) };
    utils.book_append_sheet(book, sheet, name);
  }
  const Sheets = book.SheetNames.map((name) => ({ name, Hidden: hidden.includes(name) ? 1 : 0 }));
  book.Workbook = { WBProps: { date1904 }, Sheets };
  const bytes = new Uint8Array(write(book, { type: 'array', bookType, compression: true }));
  return { name: `bills.${bookType}`, bytes };
}

/** The same .xlsx with its first sheet's XML rewritten. */
export function withSheetXml({ name, bytes }, rewrite) {
  const parts = unzipSync(bytes);
  const part = 'xl/worksheets/sheet1.xml';
  parts[part] = strToU8(rewrite(Buffer.from(parts[part]).toString()));
  return { name, bytes: zipSync(parts) };
}

export const openTable = async (file, { encoding, sheets, startRow, isAcross, hasHeader } = {}) =>
  tableOf(openBook(file, encoding), { sheets, startRow, isAcross, hasHeader }, CURRENT_PERIOD);

/** A file's reading with its doubts. `choices` are those of the layout and of the table. */
export const guess = async (file, choices = {}) =>
  readTable(await openTable(file, choices), choices, CURRENT_PERIOD);

/** A reading that is sure. It rejects with the first doubt, as the command does. */
export async function read(file, choices) {
  const reading = await guess(file, choices);
  if (reading.doubts.length > 0) throw reading.doubts[0];
  return reading;
}

/** One short line for each bill, then one for each error. */
export async function outcome(file, choices) {
  const { bills, errors } = await read(file, {
    settled: ['errors', 'noBills', 'sheets'],
    ...choices,
  });
  return [
    ...bills.map(({ period, category, amountMinor }) => `${period} ${category} ${amountMinor}`),
    ...errors.map(({ row, code }) => `row ${row} ${code.replace('importing.row.', '')}`),
  ];
}

function englishName(name) {
  const known = DEFAULT_CATEGORIES.find((each) => nameKey(each.name) === nameKey(name));
  return known ? displayName(known, 'en') : name;
}

/**
 * The reading with the kinds of doubt that it `asks`, and its bills filed as in a new home and
 * summed as `{ name: { period: minor } }`.
 */
export async function filed(file, { filing = {}, ...choices } = {}) {
  const reading = await guess(file, choices);
  const result = fileBills(reading, labelsOf(reading, { categories: DEFAULT_CATEGORIES }), filing);
  const actuals = {};
  for (const { category, period, amountMinor } of result.bills) {
    const months = (actuals[englishName(category)] ??= {});
    months[period] = (months[period] ?? 0) + amountMinor;
  }
  const asks = allDoubts(reading, result.groups).map(({ kind }) => kind);
  return { ...reading, ...result, actuals, asks };
}

/** One short line for each sheet, column and row that is left out. */
export const leftOutOf = ({ leftOut }) =>
  leftOut.map(({ kind, name, row, reason }) => `${kind} ${row ?? name}: ${reason}`);

export const refusal = (key, { answers, ...details } = {}) => ({
  name: 'Refusal',
  code: `importing.${key}`,
  details,
  ...(answers && { answers }),
});

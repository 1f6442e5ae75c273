// The import screen's choices, given as options.
import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { foldText } from '@/core/names';
import { columnsOf, suggestMapping } from '@/transfer/import';
import { DECIMAL_MARKS } from '@/transfer/import/amounts';
import { DATE_ORDERS } from '@/transfer/import/dates';
import { checkChoice, UsageError } from './command';

const ROLES = ['date', 'year', 'month', 'category', 'note'];
const READABLE_ENCODING = /^(?:utf-|windows-|iso-8859-|macintosh)/;

export const READING_OPTIONS = {
  ...Object.fromEntries(
    [...ROLES, 'sheet', 'encoding', 'order', 'decimal'].map((name) => [name, { type: 'string' }]),
  ),
  amount: { type: 'string', multiple: true },
};

export const OPTIONS_HELP = `  --today YYYY-MM-DD        the date to run on
  --language en|tr          the language of names and messages
  --json                    JSON instead of a table
  --date COL                the date column: a header, or a number from 1
  --year COL --month COL    a year and a month column instead
  --category COL            the category column
  --note COL                the note column
  --amount COL[=CATEGORY]   an amount column; repeat it for a column per bill
  --sheet NAME              the workbook's sheet
  --encoding NAME           such as windows-1254 or windows-1252
  --order dmy|mdy           for dates such as 04/09/2026
  --decimal .|,             for amounts such as 3.250`;

export function checkChoices({ date, year, month, encoding, order, decimal }) {
  checkChoice('order', order, DATE_ORDERS);
  checkChoice('decimal', decimal, DECIMAL_MARKS);
  if (date !== undefined && (year ?? month) !== undefined) {
    throw new UsageError('Give --date, or --year and --month, but not both.');
  }
  if (encoding !== undefined && !READABLE_ENCODING.test(normalizeEncoding(encoding))) {
    throw new UsageError(`The encoding "${encoding}" is not supported. Try windows-1254.`);
  }
}

const headed = (columns, name) =>
  columns.filter(({ header }) => header !== '' && foldText(header) === foldText(name));

function findColumn(columns, name) {
  const named = headed(columns, name);
  if (named.length > 1) throw new UsageError(`Several columns are "${name}". Give its number.`);
  const column = named[0] ?? (/^\d+$/.test(name) ? columns[name - 1] : undefined);
  if (column) return column;
  const known = columns.map(({ index, header }) => header || index + 1).join(', ');
  throw new UsageError(`There is no column "${name}". The columns are: ${known}.`);
}

function amountChoice(columns, option) {
  const at = headed(columns, option).length > 0 ? -1 : option.indexOf('=');
  const { index, header } = findColumn(columns, at < 0 ? option : option.slice(0, at));
  return { column: index, category: at < 0 ? header : option.slice(at + 1), isNamed: at >= 0 };
}

/** The mapping that the options give, with the rest prefilled as on the import screen. */
export function mappingFrom(table, values) {
  const columns = columnsOf(table, table);
  const given = { order: values.order ?? null, decimal: values.decimal ?? null };
  for (const role of ROLES) {
    if (values[role] !== undefined) given[role] = findColumn(columns, values[role]).index;
  }
  if (values.amount) {
    given.amounts = values.amount.map((option) => amountChoice(columns, option));
    // Naming a category, or several amounts, says that the file has a column per bill.
    if (given.amounts.length > 1 || given.amounts[0].isNamed) given.category ??= null;
  }
  return suggestMapping(table, given);
}

// The import screen's choices, given as options.
import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { foldText, nameFault } from '@/core/names';
import { refuseFault } from '@/core/refusal';
import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  labelKey,
  nameInHeader,
  ROLES,
  suggestMapping,
} from '@/transfer/import';
import { checkChoice, UsageError } from './command';

const READABLE_ENCODING = /^(?:utf-|windows-|iso-8859-|macintosh)/;
const NO_COLUMN = 'none';

const optionOf = (role) => role.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const strings = (names, settings) =>
  Object.fromEntries(names.map((name) => [name, { type: 'string', ...settings }]));

export const READING_OPTIONS = {
  ...strings(ROLES.map(optionOf)),
  ...strings(['encoding', 'header', 'order', 'decimal', 'first-year', 'currency', 'payments']),
  ...strings(['amount', 'sheet', 'only', 'leave-out', 'merge'], { multiple: true }),
};

export const OPTIONS_HELP = `  --today YYYY-MM-DD        the date to run on
  --language en|tr          the language of names and messages
  --json                    JSON instead of a table
  --date COL                the date column: a header, a number from 1, or "none"
  --end COL                 the end of a billing period that starts on --date
  --year COL --month COL    a year and a month column instead
  --category COL            the category or payee column
  --amount COL[=CATEGORY]   an amount column; repeat it for a column per bill
  --note COL                the note column
  --one-off COL             the column that marks one-off bills
  --direction COL           the column that marks income and transfers
  --money-in COL            the column of money coming in
  --currency-column COL     the column that names each row's currency
  --sheet NAME              a sheet to read; repeat it for several
  --header yes|no           whether the file has a header
  --encoding NAME           such as windows-1254 or windows-1252
  --order dmy|mdy|ymd       for dates such as 04/09/26
  --decimal .|,             for amounts such as 3.250
  --first-year YYYY         the year of the first month that is written without one
  --currency CODE           the one to import, of several
  --payments negative|positive
                            the sign of a payment
  --only LABEL[=CATEGORY]   import just this payee or category; repeatable
  --leave-out LABEL         leave out a payee or category; repeatable
  --merge LABEL=CATEGORY    file a payee or category under another; repeatable`;

export function checkChoices(values) {
  const { date, year, month, encoding, 'first-year': firstYear } = values;
  checkChoice('order', values.order, DATE_ORDERS);
  checkChoice('decimal', values.decimal, DECIMAL_MARKS);
  checkChoice('header', values.header, ['yes', 'no']);
  checkChoice('payments', values.payments, ['negative', 'positive']);
  if (date !== undefined && date !== NO_COLUMN && (year ?? month) !== undefined) {
    throw new UsageError('Give --date, or --year and --month, but not both.');
  }
  if (firstYear !== undefined && !/^[12]\d{3}$/.test(firstYear)) {
    throw new UsageError(`--first-year must be a year such as 2026, not "${firstYear}".`);
  }
  if (encoding !== undefined && !READABLE_ENCODING.test(normalizeEncoding(encoding))) {
    throw new UsageError(`The encoding "${encoding}" is not supported. Try windows-1254.`);
  }
}

export const layoutFrom = ({ encoding, sheet, header }) => ({
  encoding,
  sheets: sheet,
  hasHeader: header && header === 'yes',
});

const headed = (columns, name) =>
  columns.filter(({ header }) => header !== '' && foldText(header) === foldText(name));

function findColumn(columns, name) {
  let named = headed(columns, name);
  // The reader puts a title's bill before a bare "Amount", which is still found by its own words.
  if (named.length === 0 && !/^\d*$/.test(name)) {
    named = columns.filter(({ header }) => foldText(header).endsWith(` ${foldText(name)}`));
  }
  if (named.length > 1) throw new UsageError(`Several columns are "${name}". Give its number.`);
  const column = named[0] ?? (/^\d+$/.test(name) ? columns[name - 1] : undefined);
  if (column) return column;
  const known = columns.map(({ index, header }) => header || index + 1).join(', ');
  throw new UsageError(`There is no column "${name}". The columns are: ${known}.`);
}

/** Splits NAME=CATEGORY, unless the whole of it `isName`. */
function splitOption(option, isName) {
  const at = isName(option) ? -1 : option.indexOf('=');
  if (at < 0) return [option];
  const category = option.slice(at + 1);
  refuseFault('categoryName', nameFault(category, MAX_CATEGORY_NAME_LENGTH));
  return [option.slice(0, at), category];
}

function amountChoice(columns, option) {
  const [name, category] = splitOption(option, (whole) => headed(columns, whole).length > 0);
  const { index, header } = findColumn(columns, name);
  return { column: index, category: category ?? nameInHeader(header), isNamed: Boolean(category) };
}

/** The mapping that the options give, with the rest prefilled as on the import screen. */
export function mappingFrom(table, values) {
  const { columns } = table;
  const { order = null, decimal = null, payments = null } = values;
  const given = { order, decimal, payments, currency: values.currency?.toUpperCase() ?? null };
  given.firstYear = Number(values['first-year']) || null;
  for (const role of ROLES) {
    const name = values[optionOf(role)];
    const isNone = name === NO_COLUMN && headed(columns, name).length === 0;
    if (name !== undefined) given[role] = isNone ? null : findColumn(columns, name).index;
  }
  if (values.amount) {
    given.amounts = values.amount.map((option) => amountChoice(columns, option));
    // Naming a category, or several amounts, says that the file has a column per bill.
    if (given.amounts.length > 1 || given.amounts[0].isNamed) given.category ??= null;
  }
  return suggestMapping(table, given);
}

/** The ticks and merges that the options give. */
export function filingFrom(labels, { amounts }, values) {
  const findLabel = (name) =>
    labels.find(({ key }) => key === labelKey(name)) ??
    labels.find(({ suggestedName }) => labelKey(suggestedName) === labelKey(name));
  function choice(option) {
    const [name, category] = splitOption(option, findLabel);
    const label = findLabel(name);
    if (!label) throw new UsageError(`There is no payee or category "${name}" in the file.`);
    return [label.key, category ?? label.suggestedName];
  }
  const named = amounts.filter(({ isNamed }) => isNamed);
  return Object.fromEntries([
    ...named.map(({ category }) => [labelKey(category), category]),
    ...(values.only ? labels.map(({ key }) => [key, null]) : []),
    ...[...(values.only ?? []), ...(values.merge ?? [])].map(choice),
    ...(values['leave-out'] ?? []).map((option) => [choice(option)[0], null]),
  ]);
}

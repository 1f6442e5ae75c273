// The import screen's choices, given as options.
import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { foldText, nameFault } from '@/core/names';
import { ALL_MONTHS } from '@/core/periods';
import { refuseFault } from '@/core/refusal';
import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  INCLUDABLE,
  labelKey,
  payeeReader,
  SETTLEABLE,
} from '@/transfer/import';
import { checkChoice, UsageError } from './command';

const READABLE_ENCODING = /^(?:utf-|windows-|iso-8859-|macintosh)/;
const NO_COLUMN = 'none';

// The job that each option gives to its column.
const JOB_OF = {
  date: 'date',
  month: 'date',
  year: 'year',
  day: 'day',
  end: 'end',
  category: 'category',
  unit: 'unit',
  'one-off': 'oneOff',
  direction: 'direction',
  'money-in': 'moneyIn',
  'currency-column': 'currency',
  usage: 'usage',
  skip: 'skip',
};

// The doubts that giving an option settles.
const SETTLED_BY = {
  amount: ['columns', 'total', 'repeats'],
  sheet: ['sheets'],
  'start-row': ['unread'],
  'as-guessed': SETTLEABLE,
};

const strings = (names, settings) =>
  Object.fromEntries(names.map((name) => [name, { type: 'string', ...settings }]));

export const READING_OPTIONS = {
  ...strings([...Object.keys(JOB_OF), 'note', 'header', 'start-row', 'months']),
  ...strings(['encoding', 'order', 'decimal', 'first-year', 'first-month', 'currency', 'payments']),
  ...strings(['amount', 'usage', 'skip', 'sheet', 'include'], { multiple: true }),
  ...strings(['only', 'leave-out', 'merge'], { multiple: true }),
  'as-guessed': { type: 'boolean' },
};

export const OPTIONS_HELP = `  --today YYYY-MM-DD        the date to run on
  --language en|tr          the language of names and messages
  --json                    JSON instead of a table
  --as-guessed              take the reader's guess where the screen would ask "Is this right?"
  --date COL                the date column: a header, a number from 1, or "none"
  --end COL                 the end of a billing period that starts on --date
  --year COL --month COL    a year and a month column instead, with any --day COL
  --category COL            the category or payee column
  --amount COL[=CATEGORY]   an amount column; repeat it for a column per bill
  --usage COL               a column of quantities used; repeatable
  --unit COL                the column that names each quantity's unit
  --skip COL                a column to leave out; repeatable
  --note COL                the note column
  --one-off COL             the column that marks one-off bills
  --direction COL           the column that marks income and transfers
  --money-in COL            the column of money coming in
  --currency-column COL     the column that names each row's currency
  --sheet NAME              a sheet to read; repeat it for several
  --start-row N             the row where the table starts
  --months down|across      the direction in which the months run
  --header yes|no           whether the file has a header
  --encoding NAME           such as windows-1254 or windows-1252
  --order dmy|mdy|ymd       for dates such as 04/09/26
  --decimal .|,             for amounts such as 3.250
  --first-year YYYY         the year of the first month that is written without one
  --first-month 1-12        the first month, where months are in an unknown language
  --currency CODE           the one to import, of several
  --payments negative|positive
                            the sign of a payment
  --include KIND            take rows that are left out as ${INCLUDABLE.join(', ')}; repeatable
  --only LABEL[=CATEGORY]   import just this payee or category; repeatable
  --leave-out LABEL         leave out a payee or category; repeatable
  --merge LABEL=CATEGORY    file a payee or category under another; repeatable`;

export function checkChoices(values) {
  const { date, year, month, encoding, 'first-year': firstYear, 'start-row': startRow } = values;
  checkChoice('order', values.order, DATE_ORDERS);
  checkChoice('decimal', values.decimal, DECIMAL_MARKS);
  checkChoice('first-month', values['first-month'], ALL_MONTHS.map(String));
  checkChoice('header', values.header, ['yes', 'no']);
  checkChoice('months', values.months, ['down', 'across']);
  checkChoice('payments', values.payments, ['negative', 'positive']);
  for (const reason of values.include ?? []) checkChoice('include', reason, INCLUDABLE);
  if (date !== undefined && date !== NO_COLUMN && (year ?? month) !== undefined) {
    throw new UsageError('Give --date, or --year and --month, but not both.');
  }
  if (firstYear !== undefined && !/^[12]\d{3}$/.test(firstYear)) {
    throw new UsageError(`--first-year must be a year such as 2026, not "${firstYear}".`);
  }
  if (startRow !== undefined && !/^[1-9]\d*$/.test(startRow)) {
    throw new UsageError(`--start-row must be a row's number from 1, not "${startRow}".`);
  }
  if (encoding !== undefined && !READABLE_ENCODING.test(normalizeEncoding(encoding))) {
    throw new UsageError(`The encoding "${encoding}" is not supported. Try windows-1254.`);
  }
}

export const layoutFrom = ({ sheet, header, months, 'start-row': startRow }) => ({
  sheets: sheet,
  startRow: startRow && Number(startRow),
  isAcross: months && months === 'across',
  hasHeader: header && header === 'yes',
});

const headed = (columns, name) =>
  columns.filter(({ header }) => header !== '' && foldText(header) === foldText(name));

function findColumn(columns, name) {
  let named = headed(columns, name);
  // A header of several rows is still found by its last one.
  if (named.length === 0 && !/^\d*$/.test(name)) {
    named = columns.filter(({ header }) => foldText(header).endsWith(` ${foldText(name)}`));
  }
  if (named.length > 1) throw new UsageError(`Several columns are "${name}". Give its number.`);
  const column = named[0] ?? (/^\d+$/.test(name) ? columns[name - 1] : undefined);
  if (column) return column.index;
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

/** The choices that the options give. The reader fills in the rest, as on the import screen. */
export function choicesFrom({ columns }, values) {
  const [jobs, labels, without] = [{}, {}, []];
  const isNone = (name) => name === NO_COLUMN && headed(columns, name).length === 0;
  function give(job, name) {
    const column = findColumn(columns, name);
    if (column in jobs)
      throw new UsageError(`Column ${column + 1} is chosen twice. Give it one job.`);
    jobs[column] = job;
    return column;
  }

  for (const [option, job] of Object.entries(JOB_OF)) {
    for (const name of [values[option] ?? []].flat()) {
      if (!isNone(name)) give(job, name);
      else if (job !== 'date') without.push(job);
    }
  }
  for (const option of values.amount ?? []) {
    const [name, category] = splitOption(option, (whole) => headed(columns, whole).length > 0);
    labels[give('bill', name)] = category;
    // Naming a category, or several amounts, says that the file has a column per bill.
    without.push('bill', ...(category || values.amount.length > 1 ? ['category'] : []));
  }
  if (values.usage) without.push('usage');
  if (values.note !== undefined) without.push('note');
  // A date that is named is the whole of it.
  if (values.date && !isNone(values.date)) without.push('end');

  const options = Object.keys(SETTLED_BY).filter((option) => values[option]);
  return {
    jobs,
    labels,
    without,
    // The note may be a column that has another job too, such as the payee's.
    note:
      values.note === undefined || isNone(values.note)
        ? undefined
        : findColumn(columns, values.note),
    looked: Object.keys(jobs).map(Number),
    settled: options.flatMap((option) => SETTLED_BY[option]),
    included: values.include,
    order: values.order,
    decimal: values.decimal,
    payments: values.payments,
    currency: values.currency?.toUpperCase(),
    firstMonth: Number(values['first-month']) || undefined,
    firstYear: Number(values['first-year']) || undefined,
  };
}

/** The ticks and merges that the options give. */
export function filingFrom(labels, { columns }, choices, values) {
  const payeeIn = payeeReader();
  const findLabel = (name) =>
    labels.find(({ key }) => key === labelKey(name)) ??
    labels.find(({ key, payments }) => payments && key === labelKey(payeeIn(name))) ??
    labels.find(({ suggestedName }) => labelKey(suggestedName) === labelKey(name));
  function choice(option) {
    const [name, category] = splitOption(option, findLabel);
    const label = findLabel(name);
    if (!label) throw new UsageError(`There is no payee or category "${name}" in the file.`);
    return [label.key, category ?? label.suggestedName];
  }
  // An amount that is chosen and that nothing else names goes by its header.
  const byHeader = labels
    .filter(({ unnamedColumn }) => unnamedColumn in choices.labels && columns[unnamedColumn].header)
    .map(({ key, unnamedColumn }) => [
      key,
      columns[unnamedColumn].header.slice(0, MAX_CATEGORY_NAME_LENGTH),
    ]);
  const named = Object.values(choices.labels).filter(Boolean);
  return Object.fromEntries([
    ...byHeader,
    ...named.map((category) => [labelKey(category), category]),
    ...(values.only ? labels.map(({ key }) => [key, null]) : []),
    ...[...(values.only ?? []), ...(values.merge ?? [])].map(choice),
    ...(values['leave-out'] ?? []).map((option) => [choice(option)[0], null]),
  ]);
}

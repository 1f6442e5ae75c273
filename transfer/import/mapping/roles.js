// Which column is likeliest to hold the month, the category, the direction or the currency.
import { currencyIn, isAmount } from '../amounts';
import { cellText } from '../cells';
import { isDate, looseMonth, monthNumber, rangeIn, yearNumber } from '../dates';
import { isWord } from '../layout/kinds';
import { directionOf, meaningsOf, wordsOf } from '../words';
import { pick } from './columns';

const isSerial = (cell) => isDate(cell) && isAmount(cell);
const isMonthName = (cell) => Boolean(looseMonth(cell));
const isDated = (cell) => isDate(cell) || isMonthName(cell) || Boolean(rangeIn(cell));
const namesTime = ({ date, month, start, end }) => date || month || start || end;

// An amount such as 2026.03 or 46082 is a date only under a header that says so.
const holdsDates = ({ says, holds }) =>
  holds(isDated) && (namesTime(says) || says.deadline || !holds(isAmount));

const holdsMonthsOnly = ({ values, holds }) => holds(isMonthName) && !values.some(isDate);

const isYear = (cell) => yearNumber(cell) || /^\d\d$/.test(cellText(cell));

function suggestYear(columns, month) {
  return pick(
    columns.filter((column) => column !== month),
    ({ says, holds }) => says.year && !says.month && !says.running && holds(isYear),
    ({ isUnnamed, header, index, holds }) =>
      isUnnamed && holds(yearNumber) && (index < month.index || /^y*$/i.test(header)),
  );
}

function suggestMonth(columns) {
  const besideYear = (index) => [-1, 1].some((step) => columns[index + step]?.holds(yearNumber));
  return pick(
    columns,
    ({ says, holds }) => says.month && holds(monthNumber) && !holds(isDate),
    ({ holds }) => holds((cell) => isMonthName(cell) && !isDate(cell)),
    ({ isUnnamed, holds }, at) => isUnnamed && besideYear(at) && holds(monthNumber),
  );
}

export function suggestPeriod(columns) {
  const dated = columns.filter((column) => holdsDates(column) && !holdsMonthsOnly(column));
  const start = dated.find(({ says }) => says.start && !says.end);
  const end = dated.find(({ says }) => says.end && !says.start);
  const billingMonth = dated.find(({ says }) => says.month && !says.start && !says.end);
  if (billingMonth) return { date: billingMonth };
  if (start && end) return { date: start, end };

  const month = suggestMonth(columns);
  const year = month && suggestYear(columns, month);
  if (year?.says.year && month.says.month) return { year, month };
  const date = pick(
    dated,
    ({ holds }) => holds(rangeIn),
    ({ says }) => says.date && !says.deadline,
    ({ says }) => says.date,
    ({ holds }) => !holds(isAmount),
  );
  if (date && !(month && date.says.deadline)) return { date };
  if (month) return { year, month };
  return {
    date:
      columns.find(({ says }) => says.date || says.month) ??
      columns.find(({ isUnnamed, holds }) => isUnnamed && holds(isSerial)),
  };
}

const holdsWords = ({ holds }) => holds(isWord);
const isBillName = (cell) => wordsOf(cell).length <= 3 && meaningsOf(cell).bill;
const isDirection = (cell) => wordsOf(cell).length <= 2 && directionOf(cell);

// "Credit" or "Transfer" under "Paid via" is how a bill was paid, and no income.
function mayBeDirection({ says, values }) {
  if (says.category || says.note || says.payee) return false;
  if (says.description) return values.every(isDirection);
  return !(says.method || says.deadline) || values.some((cell) => /^(?:income|gelir)$/i.test(cell));
}

export const suggestDirection = (columns) =>
  pick(
    columns.filter(mayBeDirection),
    ({ holds }) => holds(isDirection),
    ({ says, values, holds }) =>
      says.direction &&
      values.some(isDirection) &&
      !holds(isBillName) &&
      columns.some((other) => other.says.category || other.says.payee || other.says.description),
  );

const isCurrency = (cell) => cellText(cell).length <= 3 && currencyIn(cellText(cell));

export const suggestCurrency = (columns) =>
  pick(
    columns.filter(holdsWords),
    ({ says }) => says.currency,
    ({ says, holds }) => !says.category && !says.note && holds(isCurrency),
  );

// Beside a balance, "Type" is the bank's own kind of transaction.
const namesKind = (says, columns) =>
  says.kind &&
  !says.deadline &&
  !says.id &&
  !(says.direction && columns.some((each) => each.says.running));

/** A column that is headed as the category, or whose values are bills' names. */
export const suggestCategory = (columns) =>
  pick(
    columns,
    ({ says, values }) => says.category && values.length > 0,
    (column) => holdsWords(column) && column.holds(isBillName) && !column.says.note,
    (column) => holdsWords(column) && namesKind(column.says, columns),
  );

/** Where nothing else names the bills, whoever was paid does. */
export const suggestPayee = (columns) =>
  pick(
    columns.filter((column) => holdsWords(column) && column.isMostlyFilled),
    ({ says }) => says.payee && !says.id,
    ({ says }) => says.description,
    ({ header }) => header === '',
  );

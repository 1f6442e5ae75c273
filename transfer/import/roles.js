// Which column is likeliest to hold the month, the category or an amount. Each column has `says`,
// the meanings of its header, and `holds`, which tests its values.
import { hasCurrency, isAmount } from './amounts';
import { isDate, monthNumber, yearNumber } from './dates';
import { meaningsOf, wordsOf } from './words';

/** The first column that passes the first test that any column passes. */
const pick = (columns, ...tests) => tests.map((test) => columns.find(test)).find(Boolean);

const isSerial = (cell) => isDate(cell) && isAmount(cell);

export function suggestPeriod(columns) {
  const dated = columns.filter(({ holds }) => holds(isDate));
  const year = pick(
    columns,
    ({ says }) => says.year && !says.month,
    ({ isUnnamed, header, holds }) => isUnnamed && !yearNumber(header) && holds(yearNumber),
  );
  const month = pick(
    columns,
    ({ says, holds }) => says.month && holds(monthNumber),
    ({ isUnnamed, holds }) => isUnnamed && holds((cell) => monthNumber(cell) && !isAmount(cell)),
    ({ isUnnamed, holds, index }) =>
      isUnnamed && Math.abs(index - year?.index) === 1 && holds(monthNumber),
  );
  const billingPeriod = dated.find(({ says }) => says.month);
  if (!billingPeriod && year?.says.year && month?.says.month) return { year, month };

  const date = pick(
    dated,
    ({ says }) => says.month,
    ({ says }) => says.date && !says.deadline,
    ({ says }) => says.date,
    ({ holds }) => !holds(isAmount),
  );
  if (date) return { date };
  if (month && (year || month.says.month)) return { year, month };
  return {
    date:
      columns.find(({ says }) => says.date || says.month) ??
      dated.find(({ isUnnamed, holds }) => isUnnamed && holds(isSerial)),
  };
}

const isBillName = (cell) => wordsOf(cell).length <= 2 && meaningsOf(cell).bill;

export const suggestCategory = (columns) =>
  pick(
    columns.filter(({ says, holds }) => says.category || !(holds(isAmount) || holds(isDate))),
    ({ says }) => says.category,
    ({ says }) => says.kind && !says.measure && !says.amount && !says.deadline,
    ({ holds }) => holds(isBillName),
    ({ header, holds }) => header === '' && holds(Boolean),
  );

const onlyOne = (columns) => (columns.length === 1 ? columns[0] : undefined);

export function suggestAmount(columns) {
  const money = columns.filter(({ says }) => !says.measure);
  const figures = money.filter(({ holds }) => holds(isAmount));
  return (
    pick(
      money,
      ({ says }) => says.amount && Object.keys(says).length === 1,
      ({ says }) => says.amount && !says.date,
    ) ??
    pick(
      figures,
      ({ says }) => says.price && !says.bill,
      ({ says }) => says.total,
    ) ??
    onlyOne(figures)
  );
}

// A bill's column is kept even if its figures cannot be read, so that they are reported.
const hasDigits = (cell) => /\d/.test(cell) && (isAmount(cell) || !isDate(cell));

const isMoney = (cell) => isAmount(cell) && hasCurrency(cell);

export const suggestBills = (columns) =>
  columns.filter(
    ({ says, isUnnamed, holds }) =>
      !(says.measure || says.tariff || says.note) &&
      (says.bill ? holds(hasDigits) : isUnnamed && holds(isMoney)),
  );

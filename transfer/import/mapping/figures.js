// A column of figures is a bill unless its header or its values show otherwise.
import { nameKey } from '@/core/names';
import { currencyIn, isAmount, roughAmount } from '../amounts';
import { cellText } from '../cells';
import { isDate, yearNumber } from '../dates';
import { defaultNamedBy, isGeneric, nameInHeader } from '../names';
import { meaningsOf, wordsOf } from '../words';
import { findSums } from './sums';

const LAST_DAY = 31;

const isMarkedMoney = ({ says, header, holds }) =>
  Boolean(
    says.amount ||
    (says.cost && !says.price) ||
    currencyIn(header) ||
    holds((cell) => currencyIn(cellText(cell))),
  );

const isDayNumber = (cell) =>
  /^\d\d?(?:\.0?|st|nd|rd|th)?$/.test(cell) && parseInt(cell, 10) <= LAST_DAY;
const hasUnit = (cell) =>
  /^\W*\d/.test(cell) && meaningsOf(String(cell).replace(/[\d.,]+/, ' ')).unit;
const countsRows = ({ values }) =>
  values.length > 2 && values.every((cell, at) => Number(cell) === at + 1);

const billOf = ({ header }) => {
  const outside = header.replace(/[([].*[)\]]|price|fiyat[ıi]?/gi, '');
  return nameKey(defaultNamedBy(outside) ?? wordsOf(nameInHeader(outside)).join(' '));
};

// Of "Oil (barrels)" and "Oil (£)", the one that is marked as money is the bill.
const hasMoneyTwin = (column, figures) =>
  !isMarkedMoney(column) &&
  figures.some(
    (other) =>
      other !== column &&
      !other.says.total &&
      !reasonInHeader(other) &&
      billOf(other) === billOf(column) &&
      (isMarkedMoney(other) || (column.says.price && !other.says.price)),
  );

function reasonInHeader(column) {
  const { says, holds, values } = column;
  // Under "Amount", a value that is no money is an error to report.
  const shows = (test) => !says.amount && holds(test);
  if (says.percent || shows((cell) => /%/.test(cell))) return 'percent';
  if (says.rate || (says.unit && currencyIn(column.header) && /\//.test(column.header)))
    return 'rate';
  if (says.unit || shows(hasUnit) || (says.usage && !isMarkedMoney(column))) return 'unit';
  if (says.running) return 'running';
  if (says.derived) return 'derived';
  if (says.received || says.transfer) return 'income';
  const isDue = says.day || says.date || says.month || (says.deadline && !says.amount);
  if (isDue && values.every(isDayNumber)) return 'day';
  if (says.date || ((says.start || says.end || says.deadline) && holds(isDate))) return 'date';
  if (says.year && holds(yearNumber)) return 'date';
  if ((says.id && !isMarkedMoney(column) && !holds(hasCents)) || countsRows(column)) return 'id';
  return says.tax ? 'part' : null;
}

const hasCents = (cell) => roughAmount(cell) % 100 !== 0;

// A bill's column is kept even if its figures cannot be read, so that they are reported.
function holdsFigures({ says, holds, values }) {
  const hasDigits = (cell) => /\d/.test(cell) && (isAmount(cell) || !isDate(cell));
  if (
    holds(
      (cell) =>
        isAmount(cell) || hasUnit(cell) || (/^\W*\d[\d.,]*\s?%?$/.test(cell) && !isDate(cell)),
    )
  )
    return true;
  return Boolean(
    (says.bill || says.amount) && !says.note && values.some(hasDigits) && !holds(isDate),
  );
}

// "Gas total" is the bill, unless other columns are its parts.
function isTotal(column, money) {
  if (!column.says.total) return false;
  const bill = defaultNamedBy(column.header);
  const isPart = (other) => other !== column && (!bill || billOf(other) === nameKey(bill));
  return (
    money.some((other) => isPart(other) && !other.says.total) ||
    (isGeneric(column.header) && money.some((other) => !isGeneric(other.header)))
  );
}

/** Splits the columns of figures into `money`, and a map of the others to their `reasons`. */
export function judgeFigures(columns, rows) {
  const figures = columns.filter(holdsFigures);
  const reasons = new Map();
  const remaining = () => figures.filter((column) => !reasons.has(column));
  function leaveOut(reasonFor) {
    const money = remaining();
    for (const column of money) {
      const reason = reasonFor(column, money);
      if (reason) reasons.set(column, reason);
    }
  }

  leaveOut(reasonInHeader);
  leaveOut((column, money) => !column.header && money.some(({ header }) => header) && 'noHeader');
  leaveOut((column, money) => hasMoneyTwin(column, money) && (column.says.price ? 'rate' : 'unit'));
  leaveOut((column, money) => isTotal(column, money) && 'total');
  const totals = figures.filter((column) => reasons.get(column) === 'total');
  for (const [column, reason] of findSums(remaining(), totals, rows)) reasons.set(column, reason);
  return { money: remaining(), reasons };
}

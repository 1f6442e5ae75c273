// What a column's own header and values show it to be, if not a bill.
import { currencyIn, isAmount, roughAmount } from '../amounts';
import { cellText } from '../cells';
import { isDate, yearNumber } from '../dates';
import { meaningsOf } from '../words';

const LAST_DAY = 31;

const isDayNumber = (cell) =>
  /^\d\d?(?:\.0?|st|nd|rd|th)?$/.test(cell) && parseInt(cell, 10) <= LAST_DAY;
const isPercent = (cell) => /^\W*\d[\d.,]* ?%?$/.test(cell) && /%/.test(cell);
const hasUnit = (cell) =>
  /^\W*\d/.test(cell) && meaningsOf(String(cell).replace(/[\d.,]+/, ' ')).unit;
const hasCents = (cell) => roughAmount(cell) % 100 !== 0;
const countsRows = (values) =>
  values.length > 2 && values.every((cell, at) => Number(cell) === at + 1);

/** How surely a column is money: above 0 if it is marked so, and below if it may be something else. */
export function moneyRank({ says, header, holds, values }) {
  if (says.price || says.deadline) return -1;
  if (currencyIn(header) || holds((cell) => currencyIn(cellText(cell)))) return 3;
  if (says.cost) return 2;
  if (says.amount) return 1;
  // Changing whole numbers under a word in brackets are most likely in a unit not known here.
  return /[([]/.test(header) && !values.some(hasCents) && new Set(values).size > 1 ? -1 : 0;
}

// A bill's column counts even if its figures cannot be read, so that they are reported.
export function holdsFigures({ says, holds, values }) {
  if (holds((cell) => isAmount(cell) || hasUnit(cell) || isPercent(cell))) return true;
  const isNamed = (says.bill || says.amount) && !says.note;
  return Boolean(isNamed && values.some((cell) => /\d/.test(cell)) && !holds(isDate));
}

export function ownReason(column) {
  const { says, holds, values, header } = column;
  const isMoney = moneyRank(column) > 0;
  // Under "Amount", a value that is no money is an error to report.
  const shows = (test) => !says.amount && holds(test);
  if (says.percent || shows(isPercent)) return 'percent';
  if (says.rate || (says.unit && currencyIn(header) && header.includes('/'))) return 'rate';
  if (says.unit || shows(hasUnit) || (says.usage && !isMoney)) return 'unit';
  if (says.running) return 'running';
  if (says.derived) return 'derived';
  if (says.received || says.transfer) return 'income';

  const isDue = says.day || says.date || (says.deadline && !says.amount);
  if (isDue && values.every(isDayNumber)) return 'day';
  if (says.date || (isDue && holds(isDate)) || (says.year && holds(yearNumber))) {
    return 'date';
  }
  if (says.month && !says.bill && !isMoney && values.every(isDayNumber)) return 'date';
  // A meter's reading at the start or the end of a period.
  if ((says.start || says.end) && !isMoney && !holds(hasCents)) return 'unit';
  if ((says.id && !isMoney && !holds(hasCents)) || (!says.bill && countsRows(values))) return 'id';
  return says.tax ? 'part' : null;
}

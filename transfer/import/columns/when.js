// Which columns say when each bill is.
import { isAmount } from '../amounts';
import { cellText, mostly } from '../cells';
import { dateReadings, isDate, looseMonth, monthNumber, rangeIn, yearNumber } from '../dates';
import { pick } from './describe';

const SAMPLED_ROWS = 40;
const MOST_ALIKE = 0.75;
// Serial dates from 1995 to 2050.
const SERIALS = { least: 34_700, most: 54_800 };

const isDated = (cell) => isDate(cell) || Boolean(looseMonth(cell) ?? rangeIn(cell));
const isYear = (cell) => yearNumber(cell) || /^\d\d$/.test(cellText(cell));
const isDay = (cell) => /^(?:0?[1-9]|[12]\d|3[01])$/.test(cellText(cell));
const namesTime = ({ date, month, start, end }) => date || month || start || end;
const isDeadline = ({ says }) => says.due || says.paid;
const mayBeTime = ({ says }) => !says.bill && !says.amount && !says.charge && !says.unit;

// An amount such as 2026.03 or 46082 is a date only under a header that says so.
const holdsDates = (column) =>
  column.holds(isDated) &&
  !column.says.note &&
  (namesTime(column.says) || isDeadline(column) || !column.holds(isAmount));

const holdsBareMonths = ({ values, holds }) => holds(looseMonth) && !values.some(isDate);

function monthAndYear(columns) {
  const isNear = (a, b) => a !== b && Math.abs(a.index - b.index) <= 2;
  const years = columns.filter((each) => mayBeTime(each) && each.holds(yearNumber, MOST_ALIKE));
  const month = pick(
    columns,
    ({ says, holds }) => says.month && holds(monthNumber) && !holds(isDate),
    holdsBareMonths,
    (each) =>
      mayBeTime(each) &&
      !each.says.day &&
      each.holds(monthNumber, 1) &&
      years.some((year) => isNear(year, each)),
  );
  return { date: month, ...(month && yearAndDayBeside(month, columns)) };
}

/** The columns that complete one of bare months. */
export function yearAndDayBeside(month, columns) {
  const others = columns.filter((column) => column !== month);
  const changes = ({ values }) => new Set(values).size > 1;
  const year = pick(
    others,
    ({ says, holds }) => says.year && !says.month && !says.running && holds(isYear),
    // After the month, one that never changes may as well be a rent of 2000.
    (each) =>
      mayBeTime(each) && each.holds(yearNumber, 1) && (each.index < month.index || changes(each)),
  );
  const isPlainDay = ({ says, subject = says.subject }) => says.day && !says.due && !subject;
  return { year, day: others.find((each) => isPlainDay(each) && each.holds(isDay, 1)) };
}

/** How two columns of dates go together: `isChain` if each period ends where another starts. */
function compareDates(a, b, rows) {
  const sample = rows.slice(0, SAMPLED_ROWS);
  const [own, other] = [a, b].map(({ index }) =>
    sample.map(({ cells }) => dateReadings(cells[index])),
  );
  const isWithin = (days, others, most) =>
    days.some((day, order) => day && others?.[order] && Math.abs(day - others[order]) <= most);
  const inMonth = (days) => days.map((day) => day && day - (day % 100));
  return {
    isChain:
      !mostly(own, (days, at) => isWithin(days, other[at], 1)) &&
      [1, -1].some((step) =>
        mostly(other.slice(1, -1), (days, at) => isWithin(days, own[at + 1 + step], 1), MOST_ALIKE),
      ),
    isAlike: mostly(
      own,
      (days, at) => !other[at].some(Boolean) || isWithin(inMonth(days), inMonth(other[at]), 0),
      MOST_ALIKE,
    ),
  };
}

/** `{ date, end, year, day }`, and the `rival` of a date that nothing but its place prefers. */
export function findWhen(columns, rows) {
  const dated = columns.filter((column) => holdsDates(column) && !holdsBareMonths(column));
  const start = dated.find(({ says }) => says.start && !says.end);
  const end = dated.find(({ says }) => says.end && !says.start);
  const billingMonth = dated.find(({ says }) => says.month && !says.start && !says.end);
  if (billingMonth) return { date: billingMonth, day: yearAndDayBeside(billingMonth, columns).day };
  if (start && end) return { date: start, end };

  const parts = monthAndYear(columns);
  if (parts.year?.says.year && parts.date.says.month) return parts;
  const rank = (each) =>
    (each.holds(rangeIn) ? 8 : 0) +
    (isDeadline(each) ? 0 : 4) +
    (each.isMostlyFilled ? 2 : 0) +
    (each.says.date ? 1 : 0);
  const [date, next] = [...dated].sort((a, b) => rank(b) - rank(a));
  if (date && !(parts.date && isDeadline(date))) {
    const isTie = next && rank(next) === rank(date);
    const { isChain, isAlike = true } = isTie ? compareDates(date, next, rows) : {};
    return { date, end: isChain ? next : undefined, rival: !isAlike && next };
  }
  if (parts.date) return parts;
  const isSerial = (cell) => /^\d{5}$/.test(cell) && cell >= SERIALS.least && cell <= SERIALS.most;
  return {
    date: pick(
      columns,
      ({ says }) => (says.date || says.month) && !says.amount && !says.charge,
      (each) => mayBeTime(each) && each.holds(isSerial, 1),
    ),
  };
}

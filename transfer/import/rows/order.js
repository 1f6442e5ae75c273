// Dates such as 04/09/2026 read several ways. The rest of their column decides, or the user does.
import { addMonths, monthsBetween } from '@/core/periods';
import { cellText } from '../cells';
import { DATE_ORDERS, dateReadings, periodOfDay } from '../dates';

const [DMY, MDY, YMD] = [0, 1, 2];
// An order stands against the cells that contradict it if this many times more need it.
const CLEAR_MAJORITY = 5;

const isDotted = ({ cell }) => /^\d\d?\.\d\d?\.\d/.test(cellText(cell));
const isDoubtful = ({ days }) => days[DMY] && days[MDY] && days[DMY] !== days[MDY];
const periodsIn = (dates, order) =>
  [...new Set(dates.map(({ days }) => periodOfDay(days[order])))].filter(Boolean).sort();

const links = (periods) =>
  periods.filter((each, at) => periods[at + 1] === addMonths(each, 1)).length;

// Within one year, the first of each month reads as well as the first days of January.
function runsOverAYear(dates, order) {
  const [own, other] = [order, 1 - order].map((each) => links(periodsIn(dates, each)));
  return own >= 12 && own > 2 * other;
}

function fitsBetter(dates, order, than) {
  const [own, other] = [order, than].map((each) => periodsIn(dates, each));
  return links(own) > links(other) || (other.length === 1 && own.length > 2);
}

/** Day first or month first, or null if the column cannot say. */
function dayOrMonthFirst(dates) {
  const doubtful = dates.filter(isDoubtful);
  const proofs = [DMY, MDY].map(
    (order) => dates.filter(({ days }) => days[order] && !days[1 - order]).length,
  );
  const [order, other] = proofs[MDY] > proofs[DMY] ? [MDY, DMY] : [DMY, MDY];
  if (doubtful.length === 0) return order;
  if (proofs[order] === 0) {
    const running = [DMY, MDY].find((each) => runsOverAYear(dates, each));
    return running ?? (doubtful.every(isDotted) ? DMY : null);
  }
  if (proofs[order] < CLEAR_MAJORITY * proofs[other]) return null;
  const isOddCell = proofs[order] === 1 && doubtful.length > 1;
  return isOddCell && fitsBetter(doubtful, other, order) ? null : order;
}

function fitOf(dates, order, currentPeriod) {
  const periods = periodsIn(dates, order).filter((period) => period <= currentPeriod);
  const isPast = ({ days }) => days[order] && periodOfDay(days[order]) <= currentPeriod;
  const [months, latest] = [periods.length, periods.at(-1)];
  const density = months && months / (monthsBetween(periods[0], latest) + 1);
  return { count: dates.filter(isPast).length, months, latest, density };
}

// Few people write 26/08/14 for 2026, so that is suspected only where it fits better: as a less
// broken run of months, or a longer one, or a more recent one.
function judgeYearFirst(dates, order, currentPeriod) {
  const [last, first] = [order, YMD].map((each) => fitOf(dates, each, currentPeriod));
  if (first.count === 0 || first.count < last.count - 1) return 'no';
  if (first.count > last.count + 1 || last.count === 0) return 'yes';
  if (first.months < last.months) return 'no';
  const measure = ['density', 'months', 'latest'].find((name) => first[name] !== last[name]);
  return first[measure] > last[measure] ? 'maybe' : 'no';
}

function orderOf(dates, currentPeriod, ask) {
  const slashed = dates.filter((date) => !isDotted(date));
  const order = dayOrMonthFirst(slashed.length > 0 ? slashed : dates);
  const hasShortYears = dates.some(({ days }) => days[YMD]);
  const yearFirst = hasShortYears
    ? judgeYearFirst(
        dates.filter(({ isEnd }) => !isEnd),
        order ?? DMY,
        currentPeriod,
      )
    : 'no';
  if (yearFirst === 'yes') return YMD;
  if (order !== null && yearFirst === 'no') return order;

  const orders = order === null ? [DMY, MDY] : [order];
  const answers = [...orders, ...(yearFirst === 'no' ? [] : [YMD])].map((at) => DATE_ORDERS[at]);
  const { cell } = slashed.find(isDoubtful) ?? dates.find(isDoubtful) ?? dates[0];
  return DATE_ORDERS.indexOf(ask(answers, cell));
}

/**
 * A map from each distinct one of `cells` to its day, or to null. `rowOf` finds a cell's row.
 * Of billing periods, only the `starts` make a run of months.
 */
export function readDays(cells, { order: chosen, date1904, currentPeriod, rowOf, starts, ask }) {
  const daysByCell = new Map();
  const open = [];
  for (const cell of new Set(cells)) {
    const days = dateReadings(cell, date1904);
    daysByCell.set(cell, days[DMY]);
    if (days[DMY] !== days[MDY] || days[DMY] !== days[YMD])
      open.push({ cell, days, isEnd: starts?.has(cell) === false });
  }
  if (open.length === 0) return daysByCell;

  const askOrder = (answers, cell) => ask('order', answers, { row: rowOf(cell).number, cell });
  const order = chosen ? DATE_ORDERS.indexOf(chosen) : orderOf(open, currentPeriod, askOrder);
  const isAllDotted = open.every(isDotted);
  // With no cell in doubt, each is read the one way that it can be.
  const isEachClear = !chosen && order !== YMD && !open.some(({ days }) => days[DMY] && days[MDY]);
  for (const date of open) {
    const own = isDotted(date) && !isAllDotted ? DMY : order;
    daysByCell.set(date.cell, date.days[own] ?? (isEachClear ? date.days[1 - own] : null));
  }
  return daysByCell;
}

// The rows by which a table's columns are judged, and what their dates and titles say of it.
import { sum } from '@/core/exact';
import { isFilled } from '../cells';
import {
  dateReadings,
  looseMonth,
  monthNumber,
  monthOfDay,
  periodOfDay,
  yearOfDay,
} from '../dates';
import { isKnownBill } from '../names';
import { onlySays } from '../words';

const [FIRST_ROWS, LAST_ROWS] = [48, 24];
const SEARCHED_ROWS = 500;
const CROWDED = 1.4;

/** Rows of bills from both ends of a long table, since a column may begin years into it. */
export function sampleOf(rows, dateColumn, figures) {
  const isBillRow = ({ cells }) =>
    figures.some(({ index }) => isFilled(cells[index])) &&
    (dateColumn < 0 ||
      (isFilled(cells[dateColumn]) && !onlySays(cells[dateColumn], 'total', 'statistic')));
  const ends = [
    ...rows.slice(0, SEARCHED_ROWS),
    ...rows.slice(Math.max(SEARCHED_ROWS, rows.length - SEARCHED_ROWS)),
  ];
  const sample = [];
  while (ends.length > 0 && sample.length < FIRST_ROWS)
    sample.push(...[ends.shift()].filter(isBillRow));
  const last = [];
  while (ends.length > 0 && last.length < LAST_ROWS)
    last.unshift(...[ends.pop()].filter(isBillRow));
  return [...sample, ...last];
}

// Of day first and month first, the order that reads more of the dates, or gives more months.
function likelyDays(cells, date1904) {
  const readings = cells.map((cell) => dateReadings(cell, date1904));
  const [dmy, mdy] = [0, 1].map((order) => readings.map((days) => days[order]));
  const lead = (count) => count(mdy) - count(dmy);
  const isMonthFirst =
    lead((days) => days.filter(Boolean).length) ||
    lead((days) => new Set(days.map(periodOfDay)).size);
  return isMonthFirst > 0 ? mdy : dmy;
}

/** The `setting` of verdicts.js, and whether the table `isCrowded` with several rows a month. */
export function settingOf(table, sample, dateColumn, yearColumn) {
  const days = likelyDays(
    sample.map(({ cells }) => cells[dateColumn]),
    table.date1904,
  );
  const [years, months] = [yearOfDay, monthOfDay].map((partOf) =>
    days.map((day) => day && partOf(day)),
  );
  const when = sample.map(({ cells, context }, at) => {
    const month =
      months[at] ?? looseMonth(cells[dateColumn])?.month ?? monthNumber(cells[dateColumn]);
    return (years[at] ?? (Number(cells[yearColumn]) || context.years?.[0] || 0)) * 12 + month;
  });
  const steps = when.slice(1).map((each, at) => Math.sign(each - when[at]));
  const monthCount = new Set(when.map((each, at) => `${each} ${sample[at].context.bill}`)).size;
  const hasYears = when[0] > 12;
  const titles = [table.fileTitle, ...table.contexts];
  return {
    isNewestFirst: sum(steps) < 0,
    isCrowded: hasYears ? sample.length >= CROWDED * monthCount : steps.includes(0),
    dateParts: [years, months],
    titleBill: titles.some(({ bill }) => isKnownBill(bill)),
    isUsage: titles.some(({ isUsage }) => isUsage),
  };
}

// Months across the top become months down, with a column for each row's label.
import { textFor } from '@/text';
import { cellText, firstValues, isNoBill, mostly } from '../cells';
import { monthNumber } from '../dates';
import { checkColumnCount } from '../file/grid';
import { meaningsOf } from '../words';
import { filledCells, isBareYear, isFigure, isWord, monthColumns, placesOf } from './kinds';
import { joinLabels, spreadRight } from './labels';
import { isKnownBill, readTitle } from './titles';

/** Each column under a month. A month that spans several from `start` has an `aspect` in each. */
function monthsOf({ headers, headerRows, main }) {
  const at = headerRows.indexOf(main);
  const [above, below] = [headerRows.slice(0, at), headerRows.slice(at + 1)];
  const aspectOf = (column) => joinLabels(below.map(({ cells }) => cells[column]));
  const years = above.map(({ cells }) => spreadRight(cells, headers.length));
  const named = monthColumns(main);
  const spread = spreadRight(main.cells, headers.length, (column) => !aspectOf(column));
  return spread.flatMap((label, column) => {
    const start = named.findLast((each) => each <= column && spread[each] === label);
    if (start === undefined) return [];
    const month = isFigure(label) ? textFor('en').monthName(monthNumber(label)) : label;
    const year = years.map((level) => level[column]).find(isBareYear);
    return { column, start, month, year, aspect: aspectOf(column) };
  });
}

// Of several columns of words, the one headed as the bill or category names the row.
function labelColumns(block, columns) {
  const worded = columns.filter((column) => {
    const values = firstValues(block.rows, column);
    const { note, deadline } = meaningsOf(block.headers[column]);
    return !note && !deadline && mostly(values, isWord);
  });
  const headedAs = (meaning) => worded.filter((at) => meaningsOf(block.headers[at])[meaning]);
  const units = headedAs('unit');
  const named = [...headedAs('category'), ...headedAs('kind')].sort((a, b) => a - b);
  const bills = worded.filter((column) =>
    mostly(firstValues(block.rows, column), (cell) => meaningsOf(cell).bill),
  );
  const last = named.at(-1) ?? bills[0];
  return worded.filter(
    (at) =>
      last === undefined ||
      at <= last ||
      units.includes(at) ||
      firstValues(block.rows, at).some((cell) => meaningsOf(cell).unit),
  );
}

/** Returns `{ row, year, label }` for each row with anything under a month. */
function labelRows(block, months, others) {
  const yearColumn = others.find((at) => mostly(firstValues(block.rows, at), isBareYear));
  const before = others.filter((at) => at < months[0].column && at !== yearColumn);
  const columns = labelColumns(block, before);
  let [year, group, outer] = [undefined, '', []];
  return block.rows.flatMap((row) => {
    const { cells } = row;
    const isHeading = filledCells(row).length === 1;
    year = (isHeading ? filledCells(row) : [cells[yearColumn]]).find(isBareYear) ?? year;
    const own = columns.map((at) => (isBareYear(cells[at]) ? '' : cellText(cells[at])));
    // An outer label that is written once holds until the next.
    const first = own.findIndex(Boolean);
    outer = own.map((label, at) => (at < first ? outer[at] : label));
    if (months.every(({ column }) => isNoBill(cells[column]))) {
      if (isHeading) group = joinLabels(own);
      return [];
    }
    const isSum = meaningsOf(joinLabels(own)).total;
    const label = joinLabels(isSum ? own : [group, ...outer]);
    // Under named rows, one with no name is most often their sum.
    return { row, year, label: label || (columns.length > 0 ? null : '') };
  });
}

/** Returns blocks with months down: one for each year that the sheet gives apart from its months. */
export function turnMonthsDown(block, leaveOut) {
  const months = monthsOf(block);
  const others = placesOf(block.headers, (_, at) => !months.some(({ column }) => column === at));
  for (const at of others) {
    if (!mostly(firstValues(block.rows, at), isFigure)) continue;
    leaveOut.column(
      block.headers[at],
      at,
      meaningsOf(block.headers[at]).total ? 'total' : 'noMonth',
    );
  }
  const { years, bill } = readTitle(others.map((at) => block.main.cells[at]));
  const title = { ...block.title, ...(years && { years }), ...(isKnownBill(bill) && { bill }) };

  const byYear = new Map();
  for (const { row, year: rowYear, label } of labelRows(block, months, others)) {
    if (label === null) {
      leaveOut.row(row, 'noLabel');
      continue;
    }
    const places = new Map();
    for (const { column, start, month, year = rowYear, aspect } of months) {
      const key = cellText(year);
      if (!byYear.has(key)) byYear.set(key, { headers: [''], rows: new Map() });
      const { headers, rows } = byYear.get(key);
      const place = `${key} ${aspect}`;
      if (!places.has(place)) places.set(place, headers.push(joinLabels([label, aspect])) - 1);
      checkColumnCount(headers.length - 1);

      if (!rows.has(start))
        rows.set(start, { number: block.main.number, cells: [month], numbers: [] });
      rows.get(start).cells[places.get(place)] = row.cells[column];
      rows.get(start).numbers[places.get(place)] = row.number;
    }
  }
  return [...byYear].map(([year, { headers, rows }]) => ({
    headers,
    timeColumn: 0,
    rows: [...rows.values()],
    title: year ? { ...title, years: [Number(year)] } : title,
  }));
}

// Splits a block that holds several tables, or several years, side by side.
import { tidyName } from '@/core/names';
import { isAmount } from '../amounts';
import { cellText, firstValues, isFilled, isNoBill, placesOf } from '../cells';
import { isDate } from '../dates';
import { checkBillCount } from '../file/grid';
import { meaningsOf, onlySays } from '../words';
import { findTimeColumn, holds, isFigure, isWord, namesMonth } from './kinds';
import { combineTitles, readTitle, yearsIn } from './titles';

const SAMPLED_ROWS = 60;
const WRITTEN_YEAR = /\(?(?:19|20)\d\d(?: ?[-–/] ?\d{2,4})?\)?/g;

function onlyColumns(block, columns, headerOf = (at) => block.headers[at]) {
  const rows = block.rows
    .map(({ number, cells }) => ({ number, cells: columns.map((at) => cells[at]) }))
    .filter(({ cells }) => cells.some(isFilled));
  const [headers, places] = [columns.map(headerOf), columns.map((at) => block.places[at])];
  const { title, isAcross } = block;
  const timeColumn = isAcross ? 0 : findTimeColumn(headers, rows);
  return { title, isAcross, headers, places, rows, timeColumn };
}

/**
 * Another table starts where the first one's label comes again, or at dates that are set apart by
 * an empty column or by a bill's name, and have figures after them.
 */
function tableStarts({ main, headers, rows }) {
  const sample = rows.slice(0, SAMPLED_ROWS);
  const first = main?.cells.findIndex(isFilled);
  const label = cellText(main?.cells[first]);
  const isEmpty = (at) => !headers[at] && firstValues(sample, at).length === 0;
  const [dates, figures] = [namesMonth, isFigure].map((test) =>
    placesOf(headers, (_, at) => holds(sample, at, test)),
  );
  const isLead = (at) => dates.includes(at) || holds(sample, at, isWord);
  const hasOwnDates = (at) =>
    isEmpty(at - 1) ? dates.some((date) => date >= at) : isNamedDate(at);
  const isNamedDate = (at) =>
    dates.includes(at) && meaningsOf(headers[at]).bill && meaningsOf(headers[dates[0]]).bill;
  const starts = [0];
  headers.forEach((_, at) => {
    const isRepeat = label !== '' && cellText(main.cells[at]) === label;
    const isBetweenFigures =
      figures.some((each) => each >= starts.at(-1) && each < at) && figures.at(-1) > at;
    if (isBetweenFigures && (isRepeat || hasOwnDates(at)) && isLead(at)) starts.push(at);
  });
  return starts;
}

/** Tables that stand side by side, each under its own part of the rows `above`. */
export function splitSideBySide(block) {
  const starts = tableStarts(block);
  if (starts.length < 2) return [block];
  const { main, headerRows, headers, above } = block;
  const titles = [...above.slice(-1), ...headerRows.slice(0, headerRows.indexOf(main))];
  return starts.map((start, at) => {
    const columns = placesOf(headers, (_, each) => each >= start && !(each >= starts[at + 1]));
    const own = combineTitles(
      titles.map(({ cells }) => readTitle(columns.map((each) => cells[each]))),
    );
    const headerOf = (each) =>
      own.bill || own.years ? cellText(main?.cells[each]) : headers[each];
    return { ...onlyColumns(block, columns, headerOf), title: { ...block.title, ...own } };
  });
}

// "2026 YTD" is this year's column, like the others.
function withoutYear(header) {
  const rest = tidyName(header.replace(WRITTEN_YEAR, ''));
  return onlySays(rest, 'year', 'running') && !meaningsOf(rest).unit ? '' : rest;
}

/** A column for each year, beside months that have none. */
export function splitYearColumns(block, leaveOut) {
  const { headers, timeColumn, rows } = block;
  if (timeColumn < 0 || holds(rows, timeColumn, isDate)) return [block];
  const { bill, ...corner } = readTitle([headers[timeColumn]]);
  const title = combineTitles([{ bill }, block.title, corner]);
  const says = headers.map(meaningsOf);
  const written = headers.map((header, at) =>
    at === timeColumn || says[at].derived || says[at].remainder ? null : yearsIn(header)?.join(),
  );
  if (!written.some(Boolean)) return [{ ...block, title }];

  // Under "Bills 2026", a plain "Gas" beside "Gas 2025" is the title's year.
  const isFigures = (at) => at !== timeColumn && holds(rows, at, isAmount);
  const years = written.map(
    (year, at) => year ?? (says[at].bill && isFigures(at) ? title.years?.join() : undefined),
  );
  const distinct = [...new Set(years)].filter(Boolean);
  const undated = placesOf(years, (year, at) => distinct.length > 1 && !year && isFigures(at));
  for (const at of undated) leaveOut(block, at, 'noYear');

  let billCount = 0;
  return distinct.map((year) => {
    const columns = placesOf(years, (own, at) => (own ?? year) === year && !undated.includes(at));
    const own = columns.filter((at) => years[at]);
    const billed = rows.filter(({ cells }) => !own.every((at) => isNoBill(cells[at])));
    checkBillCount((billCount += billed.length));
    return {
      ...onlyColumns({ ...block, rows: billed }, columns, (at) => withoutYear(headers[at])),
      title: { ...title, years: year.split(',').map(Number), yearSetting: 'words' },
    };
  });
}

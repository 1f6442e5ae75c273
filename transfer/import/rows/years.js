// Gives a year to months that are written without one. Each entry is
// `{ row, cell, month, year, shortYear, bill }`, where `year` is the one that its own row states.
import { toPeriod, yearOf } from '@/core/periods';

const OFFERED_YEARS = 30;
const RECENT_YEARS = 2;
// Among words that are not known, a year further back than this may be a house number.
const LIKELY_YEARS = 8;

const recentYears = (currentPeriod) =>
  Array.from({ length: OFFERED_YEARS }, (_, back) => yearOf(currentPeriod) - back);

const crossesNewYear = (from, to) => from >= 10 && to <= 3;

/** How many years each month is from the first, if the months run on through December. */
function yearsFromFirst(months) {
  const steps = months.slice(1).map((month, at) => [months[at], month]);
  const turnsWhen = (direction) => {
    const isTurn = ([from, to]) =>
      direction > 0 ? crossesNewYear(from, to) : crossesNewYear(to, from);
    const runs = steps.every((step) => isTurn(step) || (step[1] - step[0]) * direction >= 0);
    let turns = 0;
    return runs ? [0, ...steps.map((step) => (turns += isTurn(step) ? direction : 0))] : null;
  };
  return turnsWhen(1) ?? turnsWhen(-1) ?? months.map(() => 0);
}

function splitWhere(entries, startsAnew) {
  const runs = [];
  entries.forEach((entry, at) => {
    if (at === 0 || startsAnew(entry, entries[at - 1])) runs.push([]);
    runs.at(-1).push(entry);
  });
  return runs;
}

// Where the rows go bill by bill, each bill's months start over in the same year.
function offsetsOf(entries) {
  const byBill = splitWhere(entries, (entry, previous) => entry.bill !== previous.bill);
  const isBillByBill =
    new Set(entries.map(({ bill }) => bill)).size === byBill.length &&
    byBill.length < entries.length;
  return (isBillByBill ? byBill : [entries]).flatMap((run) =>
    yearsFromFirst(run.map(({ month }) => month)),
  );
}

/** The year of a run's first row, where its title leaves no doubt. */
function yearByTitle({ years = [], yearSetting }, offsets, currentYear) {
  const isUnlikely = Math.abs(currentYear - years[0]) > LIKELY_YEARS;
  if (yearSetting === 'street' || (yearSetting === 'unknown' && isUnlikely)) return undefined;
  const [earliest, count] = [offsets.reduce((a, b) => Math.min(a, b)), new Set(offsets).size];
  return count === years.length ? years[0] - earliest : undefined;
}

// In "Aug 26" the number is the year if it moves as a year does, and is recent or turns over.
function shortYearsFit(entries, currentYear) {
  if (!entries.every(({ shortYear }) => shortYear && shortYear <= currentYear + 1)) return false;
  const years = [...new Set(entries.map(({ shortYear }) => shortYear))].sort();
  const [stated] = entries[0].row.context.years ?? [];
  if (stated) return years.includes(stated);
  const ordinals = entries.map(({ shortYear, month }) => shortYear * 12 + month);
  const months = [...new Set(ordinals)].sort((a, b) => a - b);
  const isUnbroken = months.every((month, at) => at === 0 || month - months[at - 1] <= 6);
  return isUnbroken && (years.length > 1 || years[0] >= currentYear - RECENT_YEARS);
}

// Tables of one month each run on as one, unless their titles give them different years.
const isSameTable = ({ context: a }, { context: b }) =>
  a === b || (a.month && b.month && String(a.years) === String(b.years));

/** A period for each entry. The user is asked for the year of the first row that has none. */
export function placeMonths(entries, { ask, firstYear: chosen, fileYears = [], currentPeriod }) {
  const currentYear = yearOf(currentPeriod);
  if (entries.length === 0) return [];
  if (!entries.some(({ year }) => year) && shortYearsFit(entries, currentYear)) {
    return entries.map(({ shortYear, month }) => toPeriod(shortYear, month));
  }

  const runs = splitWhere(
    entries,
    (entry, last) => entry.year || !isSameTable(entry.row, last.row),
  );
  let [firstYear, answered] = [];
  function askedYear(run, offsets) {
    const [{ row, cell }] = run;
    // The likeliest year is the last in which all these months have begun.
    const span = Math.max(...new Set(offsets));
    const last = run.findLast((_, at) => offsets[at] === span);
    const latest = currentYear - span - (toPeriod(currentYear, last.month) > currentPeriod ? 1 : 0);
    const likely = [
      ...fileYears,
      latest,
      ...recentYears(currentPeriod),
      ...(row.context.years ?? []),
      chosen ?? latest,
    ];
    firstYear ??= ask('firstYear', [...new Set(likely)], { row: row.number, cell });
    // Sheets that each span New Year keep the distance between their titles.
    const title = row.context.years?.[0];
    answered ??= title;
    return firstYear + (title ? title - answered : 0);
  }

  return runs.flatMap((run) => {
    const offsets = run.length > 1 ? offsetsOf(run) : [0];
    const [first] = run;
    const year =
      first.year ?? yearByTitle(first.row.context, offsets, currentYear) ?? askedYear(run, offsets);
    return run.map(({ month }, at) => toPeriod(year + offsets[at], month));
  });
}

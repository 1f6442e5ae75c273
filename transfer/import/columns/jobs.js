// Gives each column of a table its job: the one that the user chose, or else the likeliest.
import { currencyIn } from '../amounts';
import { cellText, isFilled } from '../cells';
import { dateReadings, looseMonth, monthNumber, monthOfDay, yearOfDay } from '../dates';
import { isWord } from '../layout/kinds';
import { isKnownBill } from '../names';
import { findDirection } from '../statement';
import { onlySays } from '../words';
import { BILL } from './comparisons';
import { holdsFigures, pick, saysIncome, saysMoney } from './describe';
import { findCategory } from './labels';
import { mayBeUsage, pairUsage } from './usage';
import { judgeFigures } from './verdicts';
import { findWhen, yearAndDayBeside } from './when';

/** `date` may hold bare months beside a `year`, or a billing period's start beside an `end`. */
export const JOBS = [
  ...['date', 'bill', 'usage', 'category', 'note', 'skip'],
  ...['year', 'day', 'end', 'unit', 'oneOff', 'direction', 'moneyIn', 'currency'],
];
const SHARED_JOBS = ['bill', 'usage', 'skip'];

const SAMPLED_ROWS = 48;
const CROWDED = 1.4;

/** The `jobs`, by column, once one of them has another. Most jobs are for one column at a time. */
export function withJob(jobs, column, job) {
  const isSole = !SHARED_JOBS.includes(job) || (job === 'bill' && jobs.includes('category'));
  return jobs.map((own, at) => (at === column ? job : isSole && own === job ? 'skip' : own));
}

// Both ends of a long table, since a column may begin years into it.
function sampleOf(rows, { date }, figures) {
  const isBillRow = ({ cells }) =>
    figures.some(({ index }) => isFilled(cells[index])) &&
    (!date || (isFilled(cells[date.index]) && !onlySays(cells[date.index], 'total', 'statistic')));
  const reach = 10 * SAMPLED_ROWS;
  const ends = rows.length > 2 * reach ? [...rows.slice(0, reach), ...rows.slice(-reach)] : rows;
  const [first, last] = [[], []];
  let at = 0;
  for (; at < ends.length && first.length < SAMPLED_ROWS; at += 1) {
    if (isBillRow(ends[at])) first.push(ends[at]);
  }
  for (let back = ends.length - 1; back >= at && last.length < SAMPLED_ROWS / 2; back -= 1) {
    if (isBillRow(ends[back])) last.unshift(ends[back]);
  }
  return [...first, ...last];
}

/** What the sample's dates and titles say of the table as a whole. */
function settingOf(table, sample, { date, year }) {
  const cells = sample.map((row) => row.cells[date?.index]);
  const readings = cells.map((cell) => dateReadings(cell, table.date1904));
  const [dmy, mdy] = [0, 1].map((order) => readings.map((days) => days[order]));
  const months = (days) => new Set(days.map((day) => day && day - (day % 100))).size;
  const isMonthFirst =
    mdy.filter(Boolean).length - dmy.filter(Boolean).length || months(mdy) - months(dmy);
  const days = isMonthFirst > 0 ? mdy : dmy;
  const when = sample.map(({ cells: own, context }, at) => {
    const month = days[at]
      ? monthOfDay(days[at])
      : (looseMonth(cells[at])?.month ?? monthNumber(cells[at]));
    return (
      (days[at] ? yearOfDay(days[at]) : Number(own[year?.index]) || context.years?.[0] || 0) * 12 +
      month
    );
  });
  const falls = when.filter((each, at) => each < when[at - 1]).length;
  const titles = [table.fileTitle, ...table.contexts];
  const monthCount = new Set(when.map((each, at) => `${each} ${sample[at].context.bill}`)).size;
  const isRepeat = (each, at) => each === when[at - 1];
  return {
    isNewestFirst: falls > when.filter((each, at) => each > when[at - 1]).length,
    isCrowded: when[0] > 12 ? sample.length >= CROWDED * monthCount : when.some(isRepeat),
    dateParts: [
      days.map((day) => day && yearOfDay(day)),
      days.map((day) => day && monthOfDay(day)),
    ],
    titleBill: titles.some(({ bill }) => isKnownBill(bill)),
    isUsage: titles.some(({ isUsage }) => isUsage),
  };
}

const isUnit = (cell) => /^\D/.test(cell) && onlySays(cell, 'unit');
const isCurrency = (cell) => cellText(cell).length <= 3 && currencyIn(cellText(cell));

// With nothing that is surely a bill, the columns that may be one are taken, and asked about.
function likeliestBills(figures) {
  const showing = (...kinds) => figures.filter(({ verdict }) => kinds.includes(verdict.shows));
  const hinted = figures.filter(({ verdict }) => !verdict.isSure || verdict.shows === 'meter');
  return [showing(BILL), showing(null), hinted].find(({ length }) => length > 0) ?? [];
}

/**
 * `given` has jobs by column, and no other column gets a job that the table is `without`. Returns
 * the `jobs`, the `figures` with their verdicts, each bill's `usage`, and what is `unsure`.
 */
export function assignJobs(table, given = {}, without = []) {
  const { columns, rows } = table;
  const jobs = columns.map(({ index }) => given[index]);
  const free = () => columns.filter(({ index }) => !jobs[index]);
  const holder = (job) => columns[jobs.indexOf(job)];
  function offer(suggested) {
    for (const [job, column] of Object.entries(suggested)) {
      if (column && !jobs.includes(job) && !without.includes(job)) jobs[column.index] ??= job;
    }
  }

  const chosenDate = holder('date');
  const { rival, ...when } = chosenDate ? {} : findWhen(free(), rows);
  offer(
    chosenDate && !chosenDate.holds((cell) => dateReadings(cell).some(Boolean))
      ? yearAndDayBeside(chosenDate, free())
      : when,
  );
  offer({
    oneOff: free().find(({ says }) => says.oneOff),
    unit: free().find(({ holds, says }) => !says.category && !says.note && holds(isUnit)),
    direction: findDirection(free()),
    currency: pick(
      free().filter(({ holds }) => holds(isWord)),
      ({ says }) => says.currency,
      ({ says, holds }) => !says.category && !says.note && holds(isCurrency),
    ),
  });

  const isMeasured = (column) => ['bill', 'usage'].includes(jobs[column.index]);
  const candidates = columns.filter(
    (column) =>
      isMeasured(column) || ((jobs[column.index] ?? 'skip') === 'skip' && holdsFigures(column)),
  );
  const timing = { date: holder('date'), year: holder('year') };
  const sample = sampleOf(rows, timing, candidates);
  const setting = settingOf(table, sample, timing);
  let figures = judgeFigures(candidates, sample, {
    ...setting,
    hasCategory: jobs.includes('category'),
  });

  const bills = likeliestBills(figures);
  const named = bills.filter(({ subject }) => subject);
  const { category, isSure } = findCategory(
    free().filter((column) => !candidates.includes(column)),
    {
      hasNamedBills:
        named.some(({ says, namedBy }) => says.bill || namedBy) ||
        (named.length > 1 && !bills.some(saysMoney) && !setting.isCrowded),
      isOfOneBill: setting.titleBill || figures.some(({ says }) => says.implies),
      isCrowded: setting.isCrowded,
      hasBalance: figures.some(({ verdict }) => verdict.shows === 'running'),
    },
  );
  const hadCategory = jobs.includes('category');
  offer({ category });
  const hasCategory = jobs.includes('category');
  if (hasCategory !== hadCategory)
    figures = judgeFigures(candidates, sample, { ...setting, hasCategory });

  const isOpen = ({ index }) => !given[index];
  const likeliest = without.includes('bill') ? [] : likeliestBills(figures).filter(isOpen);
  const room = hasCategory ? Number(!jobs.includes('bill')) : Infinity;
  for (const { index } of likeliest.slice(0, room)) jobs[index] = 'bill';

  const isChosenUsage = ({ index }) => given[index] === 'usage';
  const usages = figures.filter(
    (each) =>
      isChosenUsage(each) || (!jobs[each.index] && !without.includes('usage') && mayBeUsage(each)),
  );
  const usage = pairUsage(
    usages,
    figures.filter(({ index }) => jobs[index] === 'bill'),
    isChosenUsage,
  );
  for (const { index } of [...usage.values()].flat()) jobs[index] = 'usage';

  const words = free().filter((column) => !holdsFigures(column));
  offer({
    moneyIn: hasCategory && figures.find(saysIncome),
    note: pick(
      words,
      ({ says }) => says.note,
      ({ says }) => says.description,
    ),
  });
  const isDoubtful = ({ index, verdict }) =>
    !verdict.isSure || (jobs[index] === 'bill') !== (verdict.shows === BILL);
  return {
    jobs: Array.from(jobs, (job) => job ?? 'skip'),
    figures,
    usage,
    unsure: {
      columns: figures.filter(isDoubtful),
      dates: rival ? [holder('date'), rival] : [],
      labels: hasCategory && !hadCategory && !isSure ? [category] : [],
    },
  };
}

// Gives each column of a table its job: the one that the user chose, or else the likeliest.
import { currencyIn, roughAmount } from '../amounts';
import { cellText, oncePerValue } from '../cells';
import { isDate } from '../dates';
import { isWord } from '../layout/kinds';
import { findDirection } from '../statement';
import { onlySays } from '../words';
import { BILL } from './comparisons';
import { holdsFigures, pick, saysIncome, saysMoney } from './describe';
import { findCategory } from './labels';
import { sampleOf, settingOf } from './sample';
import { mayBeUsage, pairUsage } from './usage';
import { judgeFigures } from './verdicts';
import { findWhen, yearAndDayBeside } from './when';

/** `date` may hold bare months beside a `year`, or a billing period's start beside an `end`. */
export const JOBS = [
  ...['date', 'bill', 'usage', 'category', 'note', 'skip'],
  ...['year', 'day', 'end', 'unit', 'oneOff', 'direction', 'moneyIn', 'currency'],
];
const SHARED_JOBS = ['bill', 'usage', 'skip'];

/** The `jobs`, by column, once one of them has another. Most jobs are for one column at a time. */
export function withJob(jobs, column, job) {
  const isSole = !SHARED_JOBS.includes(job) || (job === 'bill' && jobs.includes('category'));
  return jobs.map((own, at) => (at === column ? job : isSole && own === job ? 'skip' : own));
}

const isUnit = (cell) => /^\D/.test(cell) && onlySays(cell, 'unit');
const isCurrency = (cell) => cellText(cell).length <= 3 && currencyIn(cellText(cell));

const isNegative = (cell) => roughAmount(cell) < 0;

/** Whether a table has money going both ways, or only out. */
const isFromBank = (jobs, figures, bills, hasBalance) =>
  jobs.includes('direction') ||
  (bills.length === 1 && (hasBalance || figures.some(saysIncome))) ||
  bills.some(({ values }) => 2 * values.filter(isNegative).length > values.length);

// With nothing that is surely a bill, the columns that may be one are taken, and asked about.
function likeliestBills(figures) {
  const showing = (...kinds) => figures.filter(({ verdict }) => kinds.includes(verdict.shows));
  const hinted = figures.filter(({ verdict }) => !verdict.isSure || verdict.shows === 'meter');
  return [showing(BILL), showing(null), hinted].find(({ length }) => length > 0) ?? [];
}

/** The `jobs` so far. `offer` gives each job to its column, if both are still free. */
function rosterOf(columns, given, without) {
  const jobs = columns.map(({ index }) => given[index]);
  return {
    jobs,
    free: () => columns.filter(({ index }) => !jobs[index]),
    wants: (job) => !without.includes(job) && (SHARED_JOBS.includes(job) || !jobs.includes(job)),
    offer(suggested) {
      for (const [job, column] of Object.entries(suggested)) {
        if (column && this.wants(job)) jobs[column.index] ??= job;
      }
    },
  };
}

/** Returns the columns of dates that are in doubt. */
function offerWhen(roster, { columns, rows }) {
  const chosen = columns[roster.jobs.indexOf('date')];
  if (chosen && !chosen.holds(isDate)) roster.offer(yearAndDayBeside(chosen, roster.free()));
  const { rival, ...when } = chosen ? {} : findWhen(roster.free(), rows);
  roster.offer(when);
  return rival ? [when.date, rival] : [];
}

function offerMarks(roster) {
  const free = roster.free();
  const plain = free.filter(({ says }) => !says.category && !says.note);
  roster.offer({
    oneOff: free.find(({ says }) => says.oneOff),
    unit: plain.find(({ holds }) => holds(isUnit)),
    direction: findDirection(free),
    currency: pick(
      plain.filter(({ holds }) => holds(isWord)),
      ({ says }) => says.currency,
      ({ holds }) => holds(isCurrency),
    ),
  });
}

/** Returns the category's column if it is in doubt. */
function offerCategory(roster, figures, { titleBill, isCrowded }) {
  const bills = likeliestBills(figures);
  const named = bills.filter(({ subject }) => subject);
  const words = roster.free().filter((column) => !holdsFigures(column));
  const hasBalance = figures.some(({ verdict }) => verdict.shows === 'running');
  const { category, isSure } = findCategory(words, {
    hasNamedBills:
      named.some(({ says, namedBy }) => says.bill || namedBy) ||
      (named.length > 1 && !bills.some(saysMoney) && !isCrowded),
    isOfOneBill: titleBill || figures.some(({ says }) => says.implies),
    isCrowded,
    hasBalance,
    isFromBank: isFromBank(roster.jobs, figures, bills, hasBalance),
  });
  roster.offer({ category });
  return isSure ? [] : [category];
}

/** Returns each bill's usage. Beside a category, one column has all the amounts. */
function offerFigures(roster, figures) {
  const { jobs } = roster;
  const having = (job) => figures.filter(({ index }) => jobs[index] === job);
  for (const bill of likeliestBills(figures)) {
    if (!(jobs.includes('category') && jobs.includes('bill'))) roster.offer({ bill });
  }
  const chosen = having('usage');
  const likely = roster.wants('usage') ? having(undefined).filter(mayBeUsage) : [];
  const paired = pairUsage([...chosen, ...likely], having('bill'), (each) => chosen.includes(each));
  for (const usage of [...paired.values()].flat()) roster.offer({ usage });
  if (jobs.includes('category')) roster.offer({ moneyIn: figures.find(saysIncome) });
  return paired;
}

/**
 * `given` has jobs by column, and no other column gets a job that the table is `without`. Returns
 * the `jobs`, the `figures` with their verdicts, each bill's `usage`, and what is `unsure`.
 */
export function assignJobs(table, given = {}, without = []) {
  const roster = rosterOf(table.columns, given, without);
  const { jobs } = roster;
  const dates = offerWhen(roster, table);
  offerMarks(roster);

  const isFigures = (column, job = jobs[column.index] ?? 'skip') =>
    job === 'skip' ? holdsFigures(column) : SHARED_JOBS.includes(job);
  const candidates = table.columns.filter((column) => isFigures(column));
  const sample = sampleOf(table.rows, jobs.indexOf('date'), candidates);
  const setting = settingOf(table, sample, jobs.indexOf('date'), jobs.indexOf('year'));
  const judge = oncePerValue((hasCategory) =>
    judgeFigures(candidates, sample, { ...setting, hasCategory }),
  );
  const labels = roster.wants('category') ? offerCategory(roster, judge(false), setting) : [];
  const figures = judge(jobs.includes('category'));
  const usage = offerFigures(roster, figures);

  const words = roster.free().filter((column) => !holdsFigures(column));
  const headedAs = (meaning) => words.find(({ says }) => says[meaning]);
  roster.offer({ note: headedAs('note') ?? headedAs('description') });
  const columns = figures.filter(
    ({ index, verdict }) =>
      !verdict.isSure || (jobs[index] === 'bill') !== (verdict.shows === BILL),
  );
  return {
    jobs: Array.from(jobs, (job) => job ?? 'skip'),
    figures,
    usage,
    unsure: { dates, labels, columns },
  };
}

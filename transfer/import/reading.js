// Reads a table by the user's choices, and gathers all that the reading is not sure of.
import { COLUMN_JOBS } from '../export/columns';
import { isAmount } from './amounts';
import { excerpt, oncePerValue } from './cells';
import { assignJobs } from './columns/jobs';
import { BILL } from './columns/comparisons';
import { unitOf } from './columns/usage';
import { collectDoubts } from './doubts';
import { unnamedLabel } from './filing';
import { builtInName, isKnownBill, nameInHeader } from './names';
import { readRows } from './rows/bills';
import { checkTotal } from './rows/totals';

const CROWDED = 1.5;
const MOST_NAMED = 4;

/**
 * A column that does not name its bill takes a known bill from its title, its unit or the file's
 * name, in that order, and failing those their own words.
 */
function labelReader(column, bills, { fileTitle }, given) {
  const own = nameInHeader((column.namedBy ?? column).header);
  const isNamesake = (other) => other !== column && nameInHeader(other.header) === own;
  if (given || (own && bills.some(isNamesake))) return () => given ?? column.header;
  if (own && (bills.length > 1 || isKnownBill(own))) return () => own;
  const isAlone = bills.filter(({ subject }) => !subject).length <= 1;
  const nameOf = (usage) =>
    usage.says.bill ? nameInHeader(usage.header) : builtInName(unitOf(usage).implies);
  return oncePerValue(({ bill, places }) => {
    const byUnit = column.usage?.filter(({ index }) => index in places).map(nameOf)[0];
    const names = isAlone ? [bill, byUnit, fileTitle.bill] : [byUnit];
    return names.find(isKnownBill) ?? (own || names.find(Boolean) || unnamedLabel(column.index));
  });
}

/** Where a column is, for a report. With months across it is a row of the sheet. */
function placeOf({ index, header }, { contexts, isAcross }) {
  const place = contexts.map(({ places }) => places[index]).find(Number.isInteger) ?? index;
  const number = isAcross ? place : place + 1;
  return { kind: 'column', name: excerpt(header), column: index, number, isAcross };
}

const unusedColumns = (table, { jobs, figures }) =>
  table.columns.flatMap((column) => {
    const { verdict } = figures.find(({ index }) => index === column.index) ?? {};
    if (jobs[column.index] !== 'skip' || !(verdict || column.values.some(isAmount))) return [];
    const shows = verdict ? (verdict.shows ?? BILL) : 'words';
    return { ...placeOf(column, table), reason: shows === BILL ? 'notChosen' : shows };
  });

// One row of a sheet can come by for each month or year, and one column for each sheet.
function listedOnce(entries) {
  const keyOf = ({ kind, row, sheet, name, number, reason }) =>
    kind === 'row' ? `${row} ${sheet} ${reason}` : `${kind} ${name || number} ${reason}`;
  return [...new Map(entries.map((entry) => [keyOf(entry), entry])).values()];
}

// Without a category, several rows a month may be days or weeks of one bill, or several homes.
const isCrowded = (bills) =>
  bills.length > 2 &&
  bills.length >= CROWDED * new Set(bills.map(({ period, category }) => period + category)).size;

const inBrief = (names) => names.slice(0, MOST_NAMED).join(', ') + (names[MOST_NAMED] ? ', …' : '');

/**
 * Returns the `jobs`, the `bills`, the `errors`, each bill column's `labels`, what is `leftOut` with its reason, and the `doubts`,
 * beside what was found of the file as a whole. The `choices` are described in index.js, and what
 * is `kept` comes from keptChoices.js.
 */
export function readTable(table, choices, currentPeriod, kept = {}) {
  const { doubts, asked, add, ask } = collectDoubts(choices, kept.answers);
  // An export's columns are known, unless the user points at others.
  const isExact = table.isOwnExport && Object.keys(choices.jobs ?? {}).length === 0;
  const known = { ...(isExact && COLUMN_JOBS), ...kept.jobs };
  const given = { ...(table.isAcross && { 0: 'date' }), ...known, ...choices.jobs };
  const { jobs, figures, usage, unsure } = assignJobs(table, given, choices.without);
  const at = Object.fromEntries(jobs.map((job, index) => [job, index]));
  at.note = choices.note ?? at.note;
  const leftOut = [...table.leftOut, ...unusedColumns(table, { jobs, figures })];
  const hasCategory = 'category' in at;
  const found = { jobs, doubts, asked, hasCategory, isOwnExport: table.isOwnExport };

  if (table.otherSheets.length > 0) add('sheets', { names: inBrief(table.otherSheets) });
  if (!('date' in at && 'bill' in at)) {
    add('date' in at ? 'noAmount' : 'noDate');
    return { ...found, bills: [], errors: [], labels: {}, leftOut };
  }
  const isLookedAt = (index) => known[index] || choices.looked?.includes(index);
  for (const [kind, columns] of Object.entries(unsure)) {
    const open = columns.filter(({ index }) => !isLookedAt(index));
    const places = open.map((column) => placeOf(column, table));
    const names = inBrief(places.map(({ name, number }) => name || number));
    if (places.length > 0) add(kind, { places, names });
  }

  const chosen = figures.filter(({ index }) => jobs[index] === 'bill');
  for (const column of chosen) column.usage = usage.get(column.index);
  for (const column of chosen) {
    column.labelIn = labelReader(column, chosen, table, choices.labels?.[column.index]);
  }
  const { date1904, fileTitle } = table;
  const job = { ...choices, at, ask, currentPeriod, date1904, fileYears: fileTitle.years };
  const read = readRows(table, jobs, chosen, { ...job, isDateChosen: at.date in given });
  const { bills, errors, isStatement } = read;
  const isTotal = ({ index, verdict }) => jobs[index] === 'skip' && verdict.shows === 'total';
  const total = checkTotal(read, chosen, figures.filter(isTotal));

  const repeated = read.leftOut.find(({ reason }) => reason === 'repeated');
  if (table.unread) add('unread');
  if (repeated) add('tables', { row: repeated.row });
  if (!isStatement && total?.differing > total?.checked / 2) add('total');
  if (!hasCategory && !kept.jobs && isCrowded(bills)) add('repeats');
  if (errors.length > bills.length || bills.length === 0) {
    const all = errors.length + bills.length;
    add(bills.length > 0 ? 'errors' : 'noBills', { errors: errors.length, all });
  }
  const { payments, currency } = read.money;
  const listed = listedOnce(leftOut.concat(read.leftOut));
  const labels = Object.fromEntries(
    chosen.map(({ index, labelIn }) => [index, labelIn(table.contexts[0])]),
  );
  return {
    ...found,
    bills,
    errors,
    labels,
    leftOut: listed,
    total,
    payments,
    currency,
    isStatement,
    isByCategory: read.isByCategory,
  };
}

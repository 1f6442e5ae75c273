// This month at a glance: what is entered, what is to come, and what recent months still lack.
import { sum } from '../exact';
import { forecastFor } from '../forecast/forecast';
import { amountsOf, fullHistory } from '../forecast/history';
import { partsIn } from '../forecast/parts';
import { isDue, isLongSilent, latestBilled } from '../forecast/schedule';
import { addMonths, periodsFrom } from '../periods';
import { fixedBillsToCome, isAwaited, isClosed, usualBills } from './usual';

const MONTHS_LOOKED_BACK = 3;

/** The finished months in which a missing bill is still worth a mention, oldest first. */
export const recentPeriods = (currentPeriod) =>
  periodsFrom(addMonths(currentPeriod, -MONTHS_LOOKED_BACK), MONTHS_LOOKED_BACK);

const isExpected = ({ category, outlook }, period) =>
  isDue(outlook.schedule, period) && usualBills(category, period) !== null;

/** Whether a household entry's bill is due in `period`, after its first bill, and not in yet. */
export const isToCome = (entry, period) =>
  isExpected(entry, period) && isAwaited(entry.category, period);

/** A quarterly bill that came a month early or late is not missing. */
function cameBeside({ category, outlook: { schedule } }, period) {
  const isBilled = (step) => partsIn(category, addMonths(period, step)).length > 0;
  const isStray = (step) => isBilled(step) && !isDue(schedule, addMonths(period, step));
  const wasLateForEarlier = isDue(schedule, addMonths(period, -2)) && !isBilled(-2);
  return isStray(1) || (isStray(-1) && !wasLateForEarlier);
}

/** Whether a category counts as monthly only because it has had one bill, and no rhythm was chosen. */
export const isMonthlyByDefault = (category) =>
  category.billingMonths === null && fullHistory(category).length === 1;

/** Such a bill may be yearly, so while the others keep coming it is missed only once. */
const wasMissedOnce = ({ category }, period, entries) =>
  isMonthlyByDefault(category) &&
  period > addMonths(latestBilled(category), 1) &&
  entries.some((other) => period in other.category.actuals);

/** As `isToCome`, for a month that is over. A bill that was given up long ago is not missed. */
export const isMissing = (entry, period, currentPeriod, entries) =>
  isToCome(entry, period) &&
  !cameBeside(entry, period) &&
  !wasMissedOnce(entry, period, entries) &&
  !isLongSilent(entry.category, { currentPeriod });

/** The figure that a month is scored against. `snapshots` is `{ period: frozenMinor | null }`. */
export const expectedIn = (category, period, snapshots) =>
  snapshots?.[period] ?? forecastFor(category, period)?.forecastMinor ?? null;

/**
 * @typedef {object} Awaited One category's month that lacks a bill.
 * @property {object} category
 * @property {import('../forecast/schedule').Schedule} schedule
 * @property {string} period
 * @property {number} expectedMinor The whole month's forecast.
 * @property {number | undefined} enteredMinor Set once the first of several bills is in.
 * @property {number} restMinor What is expected still.
 * @property {{ amountMinor: number }[]} fixed The bills that one tap can enter.
 * @property {boolean} isScored Whether the forecast has a snapshot.
 */

/** @returns {Awaited} */
export function awaitedIn({ category, outlook }, period, snapshots = {}) {
  const expectedMinor = expectedIn(category, period, snapshots);
  const enteredMinor = category.actuals[period];
  const fixed = fixedBillsToCome(category, period);
  const restMinor =
    enteredMinor !== undefined && fixed.length > 0
      ? sum(amountsOf(fixed))
      : Math.max(0, expectedMinor - sum(partsIn(category, period)));
  const { schedule } = outlook;
  const isScored = period in snapshots;
  return { category, schedule, period, expectedMinor, enteredMinor, restMinor, fixed, isScored };
}

export const countBills = (rows) => sum(rows.map(({ fixed }) => Math.max(1, fixed.length)));

const byDueDay = (a, b) => (a.category.dueDay ?? 32) - (b.category.dueDay ?? 32);

/** `entries` are the household forecast's, and `snapshots` holds `expectedIn`'s by category id. */
export function monthOverview(entries, currentPeriod, snapshots = {}) {
  const rowsOf = (period, isListed) =>
    entries
      .filter((entry) => isListed(entry, period, currentPeriod, entries))
      .map((entry) => awaitedIn(entry, period, snapshots[entry.category.id]))
      .sort(byDueDay);

  const recent = recentPeriods(currentPeriod);
  const toCome = rowsOf(currentPeriod, isToCome);
  const entered = entries
    .filter(({ category }) => currentPeriod in category.actuals)
    .map(({ category }) => ({ category, amountMinor: category.actuals[currentPeriod] }));
  return {
    period: currentPeriod,
    missing: recent
      .map((period) => ({ period, rows: rowsOf(period, isMissing) }))
      .filter(({ rows }) => rows.length > 0),
    toCome,
    entered,
    closed: recent.flatMap((period) =>
      entries
        .filter(({ category }) => isClosed(category, period))
        .filter(({ category }) => isAwaited({ ...category, noBillMonths: [] }, period))
        .map(({ category }) => ({ category, period })),
    ),
    enteredMinor: sum(amountsOf(entered)),
    toComeMinor: sum(toCome.map(({ restMinor }) => restMinor)),
  };
}

/** The settings with a month marked as having had no bill, or with that mark taken off. */
export function closingMonth({ noBillMonths }, period, isMarked) {
  const others = noBillMonths.filter((each) => each !== period);
  return { noBillMonths: isMarked ? [...others, period].sort() : others };
}

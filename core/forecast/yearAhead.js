// The next twelve months of one home or several, beside the last twelve.
import { percentChange, ratio, sum } from '../exact';
import { addMonths, monthOf, periodsFrom } from '../periods';
import { isComplete } from '../plan/due';
import { isBilled, usualHistory } from '../plan/ledger';
import { combinedConfidence } from './confidence';
import { amountsOf, before, since } from './history';
import { sumOfForecasts } from './household';
import { outlookFor } from './outlook';

const MINOR_IN_UNIT = 100;

const largestFirst = (a, b) => b.forecastMinor - a.forecastMinor;

const yearUpTo = (history, last) =>
  since(before(history, addMonths(last, 1)), addMonths(last, -11));

/** What a bill that comes now and then is expected to cost in a year: its last twelve months, once. */
export function allowanceOf({ kind, category, currentPeriod }) {
  if (kind !== 'occasional') return 0;
  const last = addMonths(currentPeriod, isBilled(category, currentPeriod) ? 0 : -1);
  return sum(amountsOf(yearUpTo(usualHistory(category), last)));
}

/** A category with fewer bills behind it than ahead is compared only in the months that it has. */
function likeForLike({ plan, outlook: { history, projection } }, last) {
  const billed = yearUpTo(history, last);
  const isWhole = billed.length >= projection.length;
  const alsoIn = (others) => (month) =>
    isWhole || others.some(({ period }) => monthOf(period) === monthOf(month.period));
  return {
    isWhole,
    aheadMinor: sumOfForecasts(projection.filter(alsoIn(billed))) + allowanceOf(plan),
    billedMinor: sum(amountsOf(billed.filter(alsoIn(projection)))),
  };
}

function comparisonOf(entries, currentPeriod) {
  // The month in progress counts as one of the last twelve once all of its bills are in.
  const isOver = entries.every(({ plan }) => isComplete(plan, currentPeriod));
  const pairs = entries.map((entry) =>
    likeForLike(entry, addMonths(currentPeriod, isOver ? 0 : -1)),
  );
  const [aheadMinor, billedMinor] = ['aheadMinor', 'billedMinor'].map((side) =>
    sum(pairs.map((pair) => pair[side])),
  );
  if (billedMinor === 0) return null;
  return {
    aheadMinor,
    billedMinor,
    changePct: percentChange(ratio(aheadMinor, billedMinor)),
    isWhole: pairs.every((pair) => pair.isWhole),
  };
}

const roundedUp = (minor) => Math.ceil(minor / MINOR_IN_UNIT) * MINOR_IN_UNIT;

/** `{ amountMinor, period }`: the most by which the bills get ahead of what is saved for them, and when they first do. */
function inHandFor(months, savedMinor) {
  let [shortMinor, worst] = [0, null];
  for (const { period, forecastMinor } of months) {
    shortMinor += forecastMinor - savedMinor;
    if (roundedUp(shortMinor) > (worst?.amountMinor ?? 0))
      worst = { amountMinor: roundedUp(shortMinor), period: worst?.period ?? period };
  }
  return worst;
}

/**
 * `entries` may come from several homes. `shares` are the categories, each month's `bills` its due
 * ones, and `occasional` the bills that belong to no month, all largest first. `setAsideMinor` is
 * rounded up to a whole unit, to cover the year. `inHand` is what it takes at the start for that
 * never to run dry, or null if it never does.
 */
export function yearAhead(homeEntries, { target, currentPeriod }) {
  const entries = homeEntries.map((entry) => ({
    ...entry,
    outlook: outlookFor(entry.plan, target),
  }));
  const due = entries.flatMap(({ category, plan, outlook }) =>
    outlook.projection.map((month) => ({ ...month, category, plan })),
  );
  const months = periodsFrom(target, 12).map((period) => {
    const bills = due.filter((bill) => bill.period === period).sort(largestFirst);
    const confidence = bills.length > 0 ? combinedConfidence(bills) : null;
    return { period, bills, forecastMinor: sumOfForecasts(bills), confidence };
  });
  const occasional = entries
    .map(({ category, plan }) => ({ category, forecastMinor: allowanceOf(plan) }))
    .filter(({ forecastMinor }) => forecastMinor > 0)
    .sort(largestFirst);
  const totalMinor = sumOfForecasts(months) + sumOfForecasts(occasional);
  const setAsideMinor = roundedUp(totalMinor / 12);
  return {
    months,
    occasional,
    totalMinor,
    setAsideMinor,
    inHand: inHandFor(months, setAsideMinor - sumOfForecasts(occasional) / 12),
    shares: entries
      .filter(({ outlook }) => outlook.projection.length > 0)
      .map(({ category, outlook }) => ({
        category,
        forecastMinor: sumOfForecasts(outlook.projection),
        caveats: outlook.caveats,
      }))
      .sort(largestFirst),
    comparison: comparisonOf(entries, currentPeriod),
  };
}

/** The homes whose forecasts can be added to this one's, itself included. */
export const homesCountedWith = (home, homes) =>
  home.isSample
    ? [home]
    : homes.filter((each) => each.currency === home.currency && !each.isSample);

// The next twelve months of one home or several, beside the last twelve.
import { percentChange, ratio, sum } from '../exact';
import { addMonths, monthOf, periodsFrom } from '../periods';
import { combinedConfidence } from './confidence';
import { amountsOf, before, since } from './history';
import { sumOfForecasts } from './household';
import { outlookFor } from './outlook';
import { isPartlyBilled } from './parts';
import { isDue } from './schedule';

const MINOR_IN_UNIT = 100;

const largestFirst = (a, b) => b.forecastMinor - a.forecastMinor;

/** The month in progress counts as one of the last twelve once all of its bills are in. */
function lastWholeMonth(entries, currentPeriod) {
  const isWhole = entries.every(({ category, outlook }) =>
    currentPeriod in category.actuals
      ? !isPartlyBilled(category, currentPeriod)
      : !isDue(outlook.schedule, currentPeriod),
  );
  return isWhole ? currentPeriod : addMonths(currentPeriod, -1);
}

/** A category with fewer bills behind it than ahead is compared only in the months that it has. */
function likeForLike({ history, projection }, last) {
  const billed = since(before(history, addMonths(last, 1)), addMonths(last, -11));
  const isWhole = billed.length >= projection.length;
  const alsoIn = (others) => (month) =>
    isWhole || others.some(({ period }) => monthOf(period) === monthOf(month.period));
  return {
    isWhole,
    aheadMinor: sumOfForecasts(projection.filter(alsoIn(billed))),
    billedMinor: sum(amountsOf(billed.filter(alsoIn(projection)))),
  };
}

function comparisonOf(entries, currentPeriod) {
  const last = lastWholeMonth(entries, currentPeriod);
  const pairs = entries.map(({ outlook }) => likeForLike(outlook, last));
  const billedMinor = sum(pairs.map((pair) => pair.billedMinor));
  if (billedMinor === 0) return null;
  return {
    billedMinor,
    changePct: percentChange(ratio(sum(pairs.map((pair) => pair.aheadMinor)), billedMinor)),
    isWhole: pairs.every((pair) => pair.isWhole),
  };
}

/**
 * `entries` may come from several homes. `shares` are the categories and each month's `bills` its
 * due ones, both largest first. `setAsideMinor` is rounded up to a whole unit, to cover the year.
 */
export function yearAhead(homeEntries, calendar) {
  const entries = homeEntries.map(({ category, outlook }) => ({
    category,
    outlook: outlookFor(category, outlook.schedule, calendar),
  }));
  const due = entries.flatMap(({ category, outlook }) =>
    outlook.projection.map((month) => ({ ...month, category })),
  );
  const months = periodsFrom(calendar.target, 12).map((period) => {
    const bills = due.filter((bill) => bill.period === period).sort(largestFirst);
    const confidence = bills.length > 0 ? combinedConfidence(bills) : null;
    return { period, bills, forecastMinor: sumOfForecasts(bills), confidence };
  });
  const totalMinor = sumOfForecasts(months);
  return {
    months,
    totalMinor,
    setAsideMinor: Math.ceil(totalMinor / (12 * MINOR_IN_UNIT)) * MINOR_IN_UNIT,
    shares: entries
      .filter(({ outlook }) => outlook.projection.length > 0)
      .map(({ category, outlook }) => ({
        category,
        forecastMinor: sumOfForecasts(outlook.projection),
        caveats: outlook.caveats,
      }))
      .sort(largestFirst),
    comparison: comparisonOf(entries, calendar.currentPeriod),
  };
}

/** The homes whose forecasts can be added to this one's, itself included. */
export const homesCountedWith = (home, homes) =>
  home.isSample
    ? [home]
    : homes.filter((each) => each.currency === home.currency && !each.isSample);

// The history that a forecast reads, after what the user has said: one-offs, a fresh start, price
// changes and rising prices.
import { BASIS_POINTS_IN_WHOLE as WHOLE, prorate, sum } from '../exact';
import { byPeriod } from '../lists';
import { memoizedPer } from '../memo';
import { addMonths } from '../periods';
import { partlyBilledPeriods } from '../plan/due';
import { usualHistory } from '../plan/ledger';
import { changesOf, nextDuePeriod } from '../plan/plan';
import { factorOf, givesAmount, isByPercent, timesFactor } from '../plan/prices';
import { actualIn, amountsOf, before, since, sinceFreshStart } from './history';
import { METHODS } from './methods';
import { allRepriced } from './repricing';
import { hasNoSeasons, steadinessOf } from './steady';

const MONTHS_SHOWING_A_RISE = 3;

/** The months that a plan's forecasts can use. */
export const historyOf = memoizedPer((plan) => {
  const leftOut = partlyBilledPeriods(plan);
  const history = usualHistory(plan.category);
  return leftOut.length > 0 ? history.filter(({ period }) => !leftOut.includes(period)) : history;
});

export const monthsBefore = (plan, period) =>
  sinceFreshStart(before(historyOf(plan), period), plan.category.freshStart);

/** The month that a change to an amount names the bill of. */
const billedPeriodOf = (plan, { period, billId }) =>
  billId ? period : (nextDuePeriod(plan, period) ?? period);

function stepsForAmount(plan, change, billed, earlierSteps) {
  const period = billedPeriodOf(plan, change);
  const months = allRepriced(billed, period, earlierSteps, plan.inflationBasisPoints);
  const expectedMinor = METHODS[plan.method].estimate(months, period, plan.heatsHome).minor;
  const step = { period: change.period, change };
  if (expectedMinor === 0 || hasNoSeasons(months, plan.mayHeatHome)) {
    return [{ ...step, levelMinor: change.amountMinor }];
  }
  return [{ ...step, expectedMinor, factor: prorate(change.amountMinor, WHOLE, expectedMinor) }];
}

/**
 * A bill that rose three quarters as much or more a year before `change` has that rise in its trend, which would
 * repeat it on top of this one. Scaling the months before it takes it out of the trend.
 */
function stepForLastYearsRise(change, months) {
  const period = addMonths(change.period, -12);
  const pairs = since(months, period)
    .map((month) => [actualIn(months, addMonths(month.period, -12)), month])
    .filter(([earlier]) => earlier);
  const [fromMinor, toMinor] = [0, 1].map((side) =>
    sum(amountsOf(pairs.map((pair) => pair[side]))),
  );
  if (pairs.length < MONTHS_SHOWING_A_RISE || fromMinor === 0) return [];
  const factor = Math.min(factorOf(change), prorate(toMinor, WHOLE, fromMinor));
  const isAboutAsMuch = 4 * (factor - WHOLE) >= 3 * change.basisPoints;
  return isAboutAsMuch ? [{ period, change, factor, isRise: true, isLastYears: true }] : [];
}

function stepsForPercent(plan, change, billed, earlierSteps) {
  const months = allRepriced(billed, change.period, earlierSteps, 0);
  const step = { period: change.period, change };
  // The percent is of what the bill costs now, which for a steady or a yearly bill is known.
  if (plan.months.length === 1 || steadinessOf(months, plan.mayHeatHome)) {
    const fromMinor = months.at(-1).amountMinor;
    return [{ ...step, fromMinor, levelMinor: timesFactor(fromMinor, factorOf(change)) }];
  }
  const isRise = change.basisPoints > 0;
  const lastYears =
    isRise && plan.method === 'standard' ? stepForLastYearsRise(change, months) : [];
  return [...lastYears, { ...step, factor: factorOf(change), isRise }];
}

/** The steps of all changes up to the one of `period`. Each rests on those before it. */
const stepsThrough = memoizedPer((plan, period) => {
  const [change, previous] = changesOf(plan, period).slice(-2).reverse();
  const earlier = previous ? stepsThrough(plan, previous.period) : [];
  const billed = monthsBefore(plan, period);
  const stepsFor = givesAmount(change) ? stepsForAmount : isByPercent(change) && stepsForPercent;
  if (billed.length === 0 || !stepsFor) return earlier;
  return [...earlier, ...stepsFor(plan, change, billed, earlier)].sort(byPeriod);
});

/**
 * @typedef {object} Past
 * @property {import('./history').Month[]} months Oldest first, in the prices of the month forecast.
 * @property {import('./history').Month} latest The last of them, as it was billed.
 * @property {import('./repricing').Step[]} steps Those that change any of them.
 * @property {object | undefined} price A change to an amount that is for this very month.
 * @property {string | null} freshStart Set if it has left months out.
 */

/** @returns {Past | null} Null when nothing was billed before `period`. */
export function pastFor(plan, period) {
  const billed = monthsBefore(plan, period);
  if (billed.length === 0) return null;

  // A price that is learnt from a month's bill was not known before that bill.
  const last = changesOf(plan, period)
    .filter((change) => !change.billId || change.period < period)
    .at(-1);
  const steps = last
    ? stepsThrough(plan, last.period).filter((step) => step.period > billed[0].period)
    : [];
  return {
    months: allRepriced(billed, period, steps, plan.inflationBasisPoints),
    latest: billed.at(-1),
    steps,
    price: last && givesAmount(last) && billedPeriodOf(plan, last) === period ? last : undefined,
    freshStart: billed[0].period > historyOf(plan)[0].period ? plan.category.freshStart : null,
  };
}

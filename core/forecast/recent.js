// "Follow recent bills": the middle of three figures, for prices that jump.
import { compareRatios, lowerMedian, ONE, ratio, scale } from '../exact';
import { addMonths } from '../periods';
import { actualIn } from './history';

const YEARS_BACK = [1, 2, 3, 4, 5];
const MIN_YEARS = 2;

const factorOf = ({ from, to }) => ratio(to.amountMinor, from.amountMinor);

export function recentForecast(past, period, standardMinor) {
  const latest = past.at(-1);
  const steps = YEARS_BACK.map((years) => ({
    from: actualIn(past, addMonths(latest.period, -12 * years)),
    to: actualIn(past, addMonths(period, -12 * years)),
  })).filter(({ from, to }) => from?.amountMinor > 0 && to?.amountMinor > 0);

  const usualStep =
    steps.length < MIN_YEARS
      ? null
      : lowerMedian(steps, (a, b) => compareRatios(factorOf(a), factorOf(b)));
  const steppedMinor = scale(latest.amountMinor, usualStep ? factorOf(usualStep) : ONE);
  const minor = lowerMedian([standardMinor, latest.amountMinor, steppedMinor]);
  return { steps, usualStep, steppedMinor, minor };
}

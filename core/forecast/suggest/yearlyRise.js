// The suggestion that a steady bill will rise again in the month that it rose in twice.
import { prorate } from '../../exact';
import { addMonths } from '../../periods';
import { answerKey, wasAnswered } from '../answers';
import { regularHistory } from '../history';
import {
  BASIS_POINTS_IN_WHOLE,
  priceChangesFault,
  sinceFreshStart,
  withPriceChange,
} from '../knowledge';
import { isLevel, movesOf, steadinessOf } from '../steady';

const MONTHS_READ = 26;

const basisPointsOf = ({ from, to }) =>
  prorate(to.amountMinor - from.amountMinor, BASIS_POINTS_IN_WHOLE, from.amountMinor);

/** The moves up that lasted: the next bill, if there is one, did not fall back. */
const lastingRises = (months) =>
  movesOf(months).filter(
    (move, at, moves) =>
      move.from.amountMinor > 0 &&
      move.to.amountMinor > move.from.amountMinor &&
      !isLevel(move) &&
      (at === moves.length - 1 || isLevel(moves[at + 1])),
  );

export function suggestYearlyRise(category, _, { currentPeriod }) {
  const months = sinceFreshStart(regularHistory(category), category.freshStart).slice(-MONTHS_READ);
  if (months.length === 0 || !steadinessOf(months, category.heatsHome)) return null;

  const rises = lastingRises(months);
  for (const last of rises) {
    const first = rises.find(({ to }) => to.period === addMonths(last.to.period, -12));
    const period = addMonths(last.to.period, 12);
    const isOpen =
      period > months.at(-1).period &&
      period >= currentPeriod &&
      !wasAnswered(category, 'yearlyRise', period) &&
      !category.priceChanges.some((change) => change.period === period);
    if (!first || !isOpen) continue;

    const earlier = [first, last].map(basisPointsOf);
    const change = { period, basisPoints: Math.min(...earlier) };
    const settings = (each) => withPriceChange(each, change);
    if (priceChangesFault(settings(category).priceChanges)) continue;
    return {
      kind: 'yearlyRise',
      key: answerKey('yearlyRise', period),
      evidence: { ...change, earlier },
      options: { rise: { settings }, keep: {} },
      answer: 'rise',
    };
  }
  return null;
}
